import {withKeptTitles} from '../../../domain/keptTitles';
import type {Kind} from '../../../model/entities';
import type {Reader} from './reader';
import {withDirty, type StoredRow} from './tables';
import type {WrittenRow} from './writer';

/** The entries that take the title of a task that is gone, ready to be sent. */
export const titledEntries = (
  entries: readonly StoredRow<'timeEntry'>[],
  tasks: readonly StoredRow<'task'>[],
) =>
  withKeptTitles(entries, tasks).map(entry => ({
    ...entry,
    dirty: withDirty(entry, ['keptTitle']),
  }));

const ofKind = <K extends Kind>(written: readonly WrittenRow[], kind: K) =>
  written.filter(each => each.kind === kind) as unknown as WrittenRow<K>[];

const byId = <T extends StoredRow>(rows: T[]) =>
  new Map(rows.map(stored => [stored.row.id, stored]));

/**
 * Adds to a batch the titles that its time entries must keep. Every write
 * passes here, so no code that deletes or hides a task has to think of it.
 */
export async function keepTitles(
  read: Reader,
  written: WrittenRow[],
): Promise<WrittenRow[]> {
  const tasks = ofKind(written, 'task');
  const entries = ofKind(written, 'timeEntry');
  const gone = tasks.filter(
    ({before, after}) => after.row.deleted && !before?.row.deleted,
  );
  const untitled = entries.filter(({after}) => after.row.keptTitle === null);
  const [theirEntries, theirTasks] = await Promise.all([
    read.storedIn(
      'timeEntry',
      'taskId',
      gone.map(({after}) => after.row.id),
    ),
    read.storedIn(
      'task',
      'id',
      untitled.map(({after}) => after.row.taskId),
    ),
  ]);
  const latest = <K extends Kind>(
    stored: StoredRow<K>[],
    rows: WrittenRow<K>[],
  ) => [...byId([...stored, ...rows.map(({after}) => after)]).values()];
  const titled = byId(
    titledEntries(latest(theirEntries, entries), latest(theirTasks, tasks)),
  );
  const inBatch = new Set(entries.map(({after}) => after.row.id));
  const further = theirEntries
    .filter(({row}) => titled.has(row.id) && !inBatch.has(row.id))
    .map((before): WrittenRow => ({kind: 'timeEntry', before, after: before}));
  return [...written, ...further].map(each => {
    const after = each.kind === 'timeEntry' && titled.get(each.after.row.id);
    return after ? {...each, after} : each;
  });
}
