import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Sheet} from '../../components/sheets/Sheet';
import {useTranslation} from '../../i18n/useTranslation';

interface RefusalSheetProps {
  cause: string;
  onClose(): void;
}

export function RefusalSheet({cause, onClose}: RefusalSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('backup.refused')} onClose={onClose}>
      <Banner kind="error" text={cause} />
      <AppText>{t('backup.unchanged')}</AppText>
    </Sheet>
  );
}
