import {slotHolders} from '../../../domain/backup/links';
import {SENT_KINDS} from '../../../model/api/sync';
import {type BackupData, type BackupEntry} from '../../../model/backup';
import {perKind, KINDS, type Kind} from '../../../model/entities';
import type {Statement} from '../engine/database';
import type {Reader} from '../engine/reader';
import {CLEAR_SEARCH_INDEX, indexTasks} from '../engine/searchIndex';
import {insertRows} from '../engine/tables';

/** Android runs a query again for every 2 MB of its result. */
const PAGE = 1000;

/** Every stored row with its stamps, in the order in which they were made. */
export async function loadEverything(read: Reader): Promise<BackupData> {
  const data = perKind<BackupEntry[]>(() => []);
  for (const kind of KINDS) {
    const entries = data[kind];
    for (let full = true; full;) {
      const last = entries.at(-1);
      const after =
        last && `WHERE seq > (SELECT seq FROM ${kind} WHERE id = ?)`;
      const page = await read.selectStored(
        kind,
        `${after ?? ''} ORDER BY seq LIMIT ${PAGE}`,
        last ? [last.id] : [],
      );
      page.forEach(({row, stamps}) =>
        entries.push(Object.assign(row, {stamps})),
      );
      full = page.length === PAGE;
    }
  }
  return data as BackupData;
}

export async function countRows(read: Reader): Promise<Record<Kind, number>> {
  const counts = KINDS.map(
    kind => `(SELECT count(*) FROM ${kind} WHERE deleted = 0) AS ${kind}`,
  );
  const [row] = await read.query(`SELECT ${counts}`);
  return perKind(kind => Number(row?.[kind]));
}

/**
 * Puts the data in place of all rows, and makes sync start afresh. Rows wait to
 * be sent with their old stamps, which outrank no later edit. The only
 * tombstones that are sent are those that hold a slot in a private series.
 */
export function replaceEverything(data: BackupData): Statement[] {
  const shared = new Set<string | null>(
    data.project.filter(each => each.shared).map(each => each.id),
  );
  const privateSlots = new Set<BackupEntry>(
    slotHolders(data.task).filter(task => !shared.has(task.projectId)),
  );
  const inserts = KINDS.flatMap(kind => {
    const mark = SENT_KINDS.includes(kind) ? ['*'] : [];
    const rows = data[kind].map(row => ({
      row,
      stamps: row.stamps,
      unsent: !row.deleted || privateSlots.has(row) ? mark : [],
    }));
    return insertRows(kind, rows);
  });
  return [
    ["DELETE FROM meta WHERE key LIKE 'sync.%'"],
    ...CLEAR_SEARCH_INDEX,
    ...KINDS.map((table): Statement => [`DELETE FROM ${table}`]),
    ...inserts,
    ...indexTasks(data),
  ];
}
