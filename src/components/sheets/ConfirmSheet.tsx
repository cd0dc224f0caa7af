import {useTranslation} from '../../i18n/useTranslation';
import {AppText} from '../basics/AppText';
import {Button} from '../basics/Button';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Closes itself, then calls `onConfirm`. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      {text ? <AppText>{text}</AppText> : null}
      <Button
        label={confirmLabel}
        look={danger ? 'danger' : 'filled'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        look="plain"
        onPress={onClose}
      />
    </Sheet>
  );
}
