import type {Kind, Row} from '../../../model/entities';
import type {SqlRow, SqlValue} from './database';
import type {Reader} from './reader';
import {TABLES} from './tables';

/*
 * A pack is many values in one string. The browser's and the phones' drivers
 * pay for each cell that they hand over, far more than SQLite does.
 */

const SEPARATOR = '\u001F';
/** Keeps a pack well under the 2 MB that Android allows a result row. */
const ROWS_A_PACK = 1000;

/** A column of users' text or of ids, which must not hold the separator. */
export const asText = (column: string) => `replace(${column}, char(31), ' ')`;

/** A NULL becomes the empty string. A text ends at a NUL, where a driver might end the pack. */
export const packOf = (columns: readonly string[]) =>
  `printf('${columns.map(() => '%s').join(SEPARATOR)}', ${columns})`;

/** Builds a row. Each call of `next` gives the following column. */
type Build<T> = (next: () => string) => T;

/** Reads the rows out of a result's column `pack`. */
export function unpack<T>(packs: SqlRow[], build: Build<T>): T[] {
  const rows: T[] = [];
  let cells: string[] = [];
  let at = 0;
  const next = () => cells[at++] ?? '';
  for (const {pack} of packs) {
    cells = String(pack).split(SEPARATOR);
    for (at = 0; at < cells.length;) {
      rows.push(build(next));
    }
  }
  return rows;
}

interface PackedQuery<T> {
  /** SQL expressions. A NULL arrives as the empty string. */
  columns: readonly string[];
  /** The SQL after FROM. Its rows must have a `seq`. */
  from: string;
  params: SqlValue[];
  build: Build<T>;
}

/** Reads thousands of rows as a few strings. */
export async function queryPacked<T>(
  read: Reader,
  {columns, from, params, build}: PackedQuery<T>,
): Promise<T[]> {
  const packs = await read.query(
    `SELECT group_concat(${packOf(columns)}, char(31)) AS pack FROM ${from}
      GROUP BY seq / ${ROWS_A_PACK}`,
    params,
  );
  return unpack(packs, build);
}

function decoderOf(kind: Kind, name: string): (cell: string) => unknown {
  const {flags, nested, numbers} = TABLES[kind];
  if (flags.includes(name)) {
    return cell => cell === '1';
  }
  if (nested.includes(name)) {
    return JSON.parse;
  }
  return numbers.includes(name) ? Number : String;
}

/**
 * The columns for some or all fields of a kind, and their reader. Packing drops
 * two control characters, so these rows are for showing and not for storing.
 */
export function packedFields<
  K extends Kind,
  Field extends keyof Row<K> & string,
>(
  kind: K,
  fields = TABLES[kind].fields as readonly string[] as readonly Field[],
) {
  const {texts, nullable} = TABLES[kind];
  const blank = Object.fromEntries<unknown>(fields.map(name => [name, null]));
  const readers = fields.map(name => ({
    name,
    decode: decoderOf(kind, name),
    isNullable: nullable.includes(name),
  }));
  const build: Build<Pick<Row<K>, Field>> = next => {
    const row = {...blank};
    for (const {name, decode, isNullable} of readers) {
      const cell = next();
      if (cell !== '' || !isNullable) {
        row[name] = decode(cell);
      }
    }
    return row as Pick<Row<K>, Field>;
  };
  const columns = fields.map(name =>
    (texts.includes(name) ? asText : String)(`${kind}."${name}"`),
  );
  return {columns, build};
}
