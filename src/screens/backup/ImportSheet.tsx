import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {useTranslation} from '../../i18n/useTranslation';
import {ExportBackupButton} from './ExportBackupButton';
import {Sheet} from '../../components/sheets/Sheet';
import {dateAt} from '../../domain/time/zones';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {KINDS} from '../../model/entities';
import {exportBackup} from '../../store/backup/exportBackup';
import {importBackup, type ImportOffer} from '../../store/backup/importBackup';
import {CountTable} from './CountTable';

interface ImportSheetProps extends ImportOffer {
  onImported?(): void;
  onClose(): void;
}

/** Shows what a checked backup holds beside what it would replace, and asks. */
export function ImportSheet({
  backup,
  onDevice,
  onImported,
  onClose,
}: ImportSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector(state => state.account.account !== null);
  const [busy, setBusy] = useState(false);
  const hasData = KINDS.some(kind => onDevice[kind] > 0);
  const madeAt = t('backup.madeAt', {
    date: format.date(dateAt(backup.exportedAt, format.timeZone), 'year'),
    time: format.time(backup.exportedAt),
  });

  async function confirm() {
    setBusy(true);
    const imported = await dispatch(importBackup(backup));
    setBusy(false);
    if (imported) {
      onClose();
      onImported?.();
    }
  }

  return (
    <Sheet
      title={t('backup.confirmTitle')}
      subtitle={madeAt}
      onClose={() => busy || onClose()}>
      <CountTable inFile={backup.counts} onDevice={onDevice} />
      {hasData && <Banner kind="warning" text={t('backup.replaces')} />}
      {signedIn && (
        <AppText variant="small" tone="muted">
          {t('backup.synced')}
        </AppText>
      )}
      {hasData && (
        <ExportBackupButton
          label={t('backup.exportFirst')}
          disabled={busy}
          collect={() => dispatch(exportBackup())}
        />
      )}
      <Button
        look={hasData ? 'danger' : 'filled'}
        label={t(hasData ? 'backup.replace' : 'backup.restore')}
        busy={busy}
        onPress={confirm}
      />
      <Button
        look="plain"
        label={t('common.cancel')}
        disabled={busy}
        onPress={onClose}
      />
    </Sheet>
  );
}
