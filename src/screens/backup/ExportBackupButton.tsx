import {useState, type ComponentProps} from 'react';
import {Platform} from 'react-native';
import {describeBackupProblem} from '../../i18n/describeBackupProblem';
import type {BackupProblem} from '../../domain/backup/checkEntries';
import {useTranslation} from '../../i18n/useTranslation';
import type {BackupExport} from '../../store/backup/exportBackup';
import {saveTextFile} from '../../services/device/files';
import {reportError} from '../../services/errorLog';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';

interface ExportBackupButtonProps {
  collect(): Promise<BackupExport>;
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
    const {name, write} = await collect();
    const found: {problem?: BackupProblem} = {};
    const saved = await saveTextFile({
      name,
      mimeType: 'application/json',
      text: async append => {
        found.problem = await write(append);
      },
    });
    const {problem} = found;
    if (!saved) {
      return null;
    }
    if (problem) {
      const cause = describeBackupProblem(problem);
      return {kind: 'warning', text: t('backup.exportFlawed', {cause})};
    }
    // Android cannot tell whether the user saved it or left the share sheet.
    return {
      text: t(
        Platform.OS === 'android' ? 'backup.handedOver' : 'backup.exported',
        {name},
      ),
    };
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
