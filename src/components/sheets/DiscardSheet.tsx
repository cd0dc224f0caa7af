import {useTranslation} from '../../i18n/useTranslation';
import {ConfirmSheet} from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard(): void;
  onClose(): void;
}

/** The question before a form with changes is left. */
export function DiscardSheet({onDiscard, onClose}: DiscardSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('naming.discardQuestion')}
      confirmLabel={t('naming.discard')}
      cancelLabel={t('naming.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
