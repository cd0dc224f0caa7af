import {
  BACKUP_APP,
  MAX_BACKUP_BYTES,
  type BackupEntry,
  type BackupOutline,
} from '../../model/backup';
import {KINDS, type Kind} from '../../model/entities';
import {FORMAT_VERSION} from '../../model/kind';
import {dateAt} from '../time/zones';
import {
  createEntryCheck,
  parentKeyOf,
  type BackupProblem,
  type BadBackup,
} from './checkEntries';
import {mayHoldSlots, slotHolders} from './slots';

export type BackupHead = Pick<BackupOutline, 'exportedAt' | 'settings'>;

/** Goes through a kind's stored rows, a page at a time. */
type ReadEntries = (
  kind: Kind,
  onPage: (entries: BackupEntry[]) => Promise<void>,
) => Promise<void>;

export function backupFileName({exportedAt, settings}: BackupHead): string {
  const date = dateAt(exportedAt, settings.place?.timeZone ?? 'UTC');
  return `${BACKUP_APP}-${date}.json`;
}

/** The bytes of a text in UTF-8. Each half of a surrogate pair counts for two. */
const bytesOf = (text: string) =>
  text.length +
  (text.match(/[\u0080-\uffff]/g)?.length ?? 0) +
  (text.match(/[\u0800-\ud7ff\ue000-\uffff]/g)?.length ?? 0);

/**
 * What the user deleted stays out of a backup, unless it holds a slot or a
 * remaining entry belongs to it. Children are therefore written before parents.
 */
async function writeList(
  kind: Kind,
  read: ReadEntries,
  needed: Set<string>,
  write: (entries: BackupEntry[]) => Promise<void>,
) {
  const isKept = (entry: BackupEntry) =>
    !entry.deleted || needed.has(`${kind}/${entry.id}`);
  const undecided: BackupEntry<'task'>[] = [];
  await read(kind, entries => {
    const tasks = kind === 'task' ? (entries as BackupEntry<'task'>[]) : [];
    tasks
      .filter(task => mayHoldSlots(task) && !(task.deleted && isKept(task)))
      .forEach(task => undecided.push(task));
    return write(entries.filter(isKept));
  });
  await write(slotHolders(undecided));
}

/**
 * Writes JSON with one entry a line, so that it can be read and compared. Gives
 * what an import would refuse it for, which is better known now than then.
 */
export async function writeBackup(
  {exportedAt, settings}: BackupHead,
  read: ReadEntries,
  append: (text: string) => Promise<void>,
): Promise<BackupProblem | undefined> {
  const {check} = createEntryCheck(FORMAT_VERSION);
  /** The parents that entries name, and that have not been written yet. */
  const needed = new Set<string>();
  let problem: BackupProblem | undefined;
  let bytes = 0;

  function write(text: string) {
    // A bare replacement character then always means a wrongly decoded file.
    const escaped = text.replace(/\ufffd/g, '\\ufffd');
    bytes += bytesOf(escaped);
    return append(escaped);
  }

  function lineOf(kind: Kind, entry: BackupEntry) {
    const parent = parentKeyOf(kind, entry);
    needed.delete(`${kind}/${entry.id}`);
    if (parent) {
      needed.add(parent);
    }
    try {
      check(kind, entry);
    } catch (error) {
      problem ??= (error as BadBackup).problem;
    }
    return `\n${JSON.stringify(entry)}`;
  }

  const head = {
    app: BACKUP_APP,
    schemaVersion: FORMAT_VERSION,
    exportedAt,
    settings,
  };
  const lines = Object.entries(head).map(
    ([key, value]) => `"${key}": ${JSON.stringify(value)},\n`,
  );
  await write(`{\n${lines.join('')}"data": {`);
  for (const [index, kind] of [...KINDS].reverse().entries()) {
    await write(`${index > 0 ? ',' : ''}\n"${kind}": [`);
    let comma = '';
    await writeList(kind, read, needed, async entries => {
      if (entries.length > 0) {
        await write(
          comma + entries.map(entry => lineOf(kind, entry)).join(','),
        );
        comma = ',';
      }
    });
    await write('\n]');
  }
  await write(`\n},\n"absent": ${JSON.stringify([...needed])}\n}\n`);
  return bytes > MAX_BACKUP_BYTES ? {cause: 'tooLarge'} : problem;
}
