import type {BackupEntry} from '../../../model/backup';
import {KINDS, perKind, type Kind} from '../../../model/entities';
import type {Reader} from '../engine/reader';
import {eachPage, formatOf} from '../engine/wholeTables';

/**
 * Goes through a kind's rows with their stamps, in the order in which they were
 * made. It also reads a database that could not be migrated.
 */
export const entriesIn =
  (read: Reader) =>
  async (kind: Kind, onPage: (entries: BackupEntry[]) => Promise<void>) =>
    eachPage(read, kind, {version: await formatOf(read)}, page =>
      onPage(page.map(({row, stamps}) => ({...row, stamps}))),
    );

export async function countRows(read: Reader): Promise<Record<Kind, number>> {
  const counts = KINDS.map(
    kind => `(SELECT count(*) FROM ${kind} WHERE deleted = 0) AS ${kind}`,
  );
  const [row] = await read.query(`SELECT ${counts}`);
  return perKind(kind => Number(row?.[kind]));
}
