import type {Kind, Row} from '../../../model/entities';
import type {SqlValue} from './database';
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
const packOf = (columns: readonly string[]) =>
  `printf('${columns.map(() => '%s').join(SEPARATOR)}', ${columns})`;

/** The packs of all rows as one, or NULL if there is no row. */
export const joined = (pack: string) => `group_concat(${pack}, char(31))`;

/** Builds a row. Each call of `next` gives the following column. */
type Build<T> = (next: () => string) => T;

function unpack<T>(pack: SqlValue | undefined, build: Build<T>): T[] {
  const cells = typeof pack === 'string' ? pack.split(SEPARATOR) : [];
  const rows: T[] = [];
  let at = 0;
  const next = () => cells[at++] ?? '';
  while (at < cells.length) {
    rows.push(build(next));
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
    `SELECT ${joined(packOf(columns))} AS pack FROM ${from}
      GROUP BY seq / ${ROWS_A_PACK}`,
    params,
  );
  return packs.flatMap(({pack}) => unpack(pack, build));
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

function describePack<K extends Kind>(kind: K) {
  const {fields, texts, nullable, blank} = TABLES[kind];
  const columns = fields.map(name => ({
    name,
    decode: decoderOf(kind, name),
    isNullable: nullable.includes(name),
  }));
  const build: Build<Row<K>> = next => {
    const row: Record<string, unknown> = {...blank};
    for (const {name, decode, isNullable} of columns) {
      const cell = next();
      if (cell !== '' || !isNullable) {
        row[name] = decode(cell);
      }
    }
    return row as Row<K>;
  };
  return {
    pack: packOf(
      fields.map(name =>
        (texts.includes(name) ? asText : String)(`${kind}."${name}"`),
      ),
    ),
    unpack: (pack: SqlValue | undefined) => unpack(pack, build),
  };
}

/**
 * The SQL that makes a whole row one cell, and its reader. Packing drops two
 * control characters, so these rows are for showing and not for storing.
 */
export const PACKED = {
  task: describePack('task'),
  checklistItem: describePack('checklistItem'),
};
