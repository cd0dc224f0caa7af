import {AppText} from '../../components/basics/AppText';
import {useTranslation} from '../../i18n/useTranslation';
import {ExportBackupButton} from './ExportBackupButton';
import {Section} from '../../components/layout/Section';
import {useAppDispatch} from '../../queries/useStore';
import {exportBackup} from '../../store/backup/exportBackup';
import {ImportBackupButton} from './ImportBackupButton';

export function BackupSection() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Section title={t('backup.title')}>
      <AppText variant="small" tone="muted">
        {t('backup.about')}
      </AppText>
      <ExportBackupButton collect={() => dispatch(exportBackup())} />
      <ImportBackupButton look="outlined" />
    </Section>
  );
}
