import {slotHolders} from '../../../domain/backup/links';
import {SENT_KINDS} from '../../../model/api/sync';
import {type BackupData, type BackupEntry} from '../../../model/backup';
import {perKind, KINDS, type Kind} from '../../../model/entities';
import type {Statement} from '../engine/database';
import type {Reader} from '../engine/reader';
import type {StoredRow} from '../engine/tables';
import {
  EMPTY_TABLES,
  fillTables,
  formatOf,
  readTables,
  type StoredRows,
} from '../engine/wholeTables';

/**
 * Every stored row with its stamps, in the order in which they were made. It
 * also reads a database that could not be migrated.
 */
export async function loadEverything(read: Reader): Promise<BackupData> {
  const stored = await readTables(read, await formatOf(read));
  return perKind<BackupEntry[]>(kind =>
    stored[kind].map(({row, stamps}) => Object.assign(row, {stamps})),
  ) as BackupData;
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
  const stored = perKind<StoredRow[]>(kind =>
    data[kind].map(row => ({
      row,
      stamps: row.stamps,
      resend:
        SENT_KINDS.includes(kind) && (!row.deleted || privateSlots.has(row)),
    })),
  );
  return [
    ["DELETE FROM meta WHERE key LIKE 'sync.%'"],
    ...EMPTY_TABLES,
    ...fillTables(stored as StoredRows),
  ];
}
