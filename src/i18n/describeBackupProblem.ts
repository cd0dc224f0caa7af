import type {BackupProblem, EntryRef} from '../domain/backup/checkEntries';
import {MAX_BACKUP_MB} from '../model/backup';
import {i18n} from './index';

const {t} = i18n;

function describeEntry({kind, number, name}: EntryRef): string {
  const values = {kind: t(`backup.kinds.${kind}`), number, name};
  return t(name ? 'backup.namedEntry' : 'backup.entry', values);
}

/** Why a backup cannot be imported, in the user's language. */
export function describeBackupProblem(problem: BackupProblem): string {
  const values = {
    ...problem,
    entry: 'entry' in problem ? describeEntry(problem.entry) : '',
    limit: MAX_BACKUP_MB,
  };
  return problem.cause === 'orphan'
    ? t(`backup.orphanOf.${problem.parent}`, values)
    : t(`backup.problems.${problem.cause}`, values);
}
