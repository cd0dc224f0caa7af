import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {readBackup, type BackupReading} from '../../domain/backup/readBackup';
import {useAppDispatch} from '../../queries/useStore';
import {describeBackupProblem} from '../../i18n/describeBackupProblem';
import {MAX_BACKUP_MB} from '../../model/backup';
import {pickTextFile} from '../../services/device/files';
import {reportError} from '../../services/errorLog';
import {countStoredRows} from '../../store/backup/collectBackup';
import {ImportSheet, type ImportOffer} from './ImportSheet';
import {RefusalSheet} from './RefusalSheet';

interface ImportBackupButtonProps {
  look: 'outlined' | 'plain';
  onImported?(): void;
}

type Result = ImportOffer | {refusal: string} | null;

export function ImportBackupButton({
  look,
  onImported,
}: ImportBackupButtonProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [result, setResult] = useState<Result>(null);
  const close = () => setResult(null);

  async function choose(): Promise<Result> {
    const file = await pickTextFile(MAX_BACKUP_MB * 1_000_000);
    if (file === 'cancelled') {
      return null;
    }
    const {backup, problem}: BackupReading =
      file === 'tooLarge' ? {problem: {cause: file}} : readBackup(file.text);
    return problem
      ? {refusal: describeBackupProblem(problem)}
      : {backup, onDevice: await dispatch(countStoredRows())};
  }

  async function start() {
    setBusy(true);
    setResult(
      await choose().catch(error => {
        reportError('read a backup', error);
        return {refusal: t('backup.unreadable')};
      }),
    );
    setBusy(false);
  }

  return (
    <>
      <Button
        look={look}
        icon="tray-arrow-down"
        label={t('backup.import')}
        busy={busy}
        onPress={start}
      />
      {result &&
        ('refusal' in result ? (
          <RefusalSheet cause={result.refusal} onClose={close} />
        ) : (
          <ImportSheet {...result} onImported={onImported} onClose={close} />
        ))}
    </>
  );
}
