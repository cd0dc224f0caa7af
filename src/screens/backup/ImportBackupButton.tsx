import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {describeBackupProblem} from '../../i18n/describeBackupProblem';
import {useTranslation} from '../../i18n/useTranslation';
import {MAX_BACKUP_BYTES} from '../../model/backup';
import {useAppDispatch} from '../../queries/useStore';
import {withPickedFile} from '../../services/device/files';
import {textInPieces} from '../../services/device/textFile';
import {reportError} from '../../services/errorLog';
import {
  discardImport,
  prepareImport,
  type ImportOffer,
} from '../../store/backup/importBackup';
import {ImportSheet} from './ImportSheet';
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

  async function choose(): Promise<Result> {
    const read = await withPickedFile(MAX_BACKUP_BYTES, file =>
      dispatch(prepareImport(textInPieces(file))),
    );
    if (read === 'cancelled') {
      return null;
    }
    if (read === 'tooLarge') {
      return {refusal: describeBackupProblem({cause: read})};
    }
    return 'problem' in read
      ? {refusal: describeBackupProblem(read.problem)}
      : read;
  }

  function failed(error: unknown): Result {
    reportError('read a backup', error);
    return {refusal: t('backup.unreadable')};
  }

  async function start() {
    setBusy(true);
    setResult(await choose().catch(failed));
    setBusy(false);
  }

  function close() {
    setResult(null);
    dispatch(discardImport());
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
