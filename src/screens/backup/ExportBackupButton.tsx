import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {checkBackup} from '../../domain/backup/readBackup';
import {backupFileName, writeBackup} from '../../domain/backup/writeBackup';
import {describeBackupProblem} from '../../i18n/describeBackupProblem';
import type {Backup} from '../../model/backup';
import {saveTextFile} from '../../services/device/files';
import {reportError} from '../../services/errorLog';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';

interface ExportBackupButtonProps {
  collect(): Promise<Backup>;
  label?: string;
  disabled?: boolean;
}

type Outcome = ComponentProps<typeof Banner> | null;

/** It needs no store, so that it also works when the app cannot start. */
export function ExportBackupButton({
  collect,
  label,
  disabled,
}: ExportBackupButtonProps) {
  const {t} = useTranslation();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>(null);

  async function save(): Promise<Outcome> {
    const backup = await collect();
    const name = backupFileName(backup);
    const text = writeBackup(backup);
    if (!(await saveTextFile({name, mimeType: 'application/json', text}))) {
      return null;
    }
    // A damaged row is better found now than when the backup is needed.
    const {problem} = checkBackup(backup);
    if (problem) {
      const cause = describeBackupProblem(problem);
      return {kind: 'warning', text: t('backup.exportFlawed', {cause})};
    }
    return {text: t('backup.exported', {name})};
  }

  async function start() {
    setBusy(true);
    setOutcome(null);
    const failed: Outcome = {kind: 'error', text: t('backup.exportFailed')};
    setOutcome(
      await save().catch(error => {
        reportError('export', error);
        return failed;
      }),
    );
    setBusy(false);
  }

  return (
    <>
      <Button
        look="outlined"
        icon="tray-arrow-up"
        label={label ?? t('backup.export')}
        busy={busy}
        disabled={disabled}
        onPress={start}
      />
      {outcome && <Banner {...outcome} />}
    </>
  );
}
