import type {SqlValue} from './database';
import type {Reader} from './reader';

const SEPARATOR = '\u001F';
/** Keeps a pack well under the 2 MB that Android allows a result row. */
const ROWS_A_PACK = 1000;

/**
 * A column of users' text or of ids, made safe to pack: it cannot hold the
 * separator, and `substr` ends it at a NUL, where a driver might end the pack.
 */
export const asText = (column: string) =>
  `replace(substr(${column}, 1), char(31), ' ')`;

interface PackedQuery<T> {
  /** SQL expressions. A NULL arrives as the empty string. */
  columns: readonly string[];
  /** The SQL after FROM. Its rows must have a `seq`. */
  from: string;
  params: SqlValue[];
  /** Builds a row. Each call of `next` gives the following column. */
  build(next: () => string): T;
}

/**
 * Reads thousands of rows as a few strings. The browser's and the phones'
 * drivers pay for each cell that they hand over, far more than SQLite does.
 */
export async function queryPacked<T>(
  read: Reader,
  {columns, from, params, build}: PackedQuery<T>,
): Promise<T[]> {
  const row = columns
    .map(column => `ifnull(${column}, '')`)
    .join(' || char(31) || ');
  const packs = await read.query(
    `SELECT group_concat(${row}, char(31)) AS pack FROM ${from}
      GROUP BY seq / ${ROWS_A_PACK}`,
    params,
  );
  const rows: T[] = [];
  for (const {pack} of packs) {
    const cells = String(pack).split(SEPARATOR);
    let at = 0;
    const next = () => cells[at++] ?? '';
    while (at < cells.length) {
      rows.push(build(next));
    }
  }
  return rows;
}
