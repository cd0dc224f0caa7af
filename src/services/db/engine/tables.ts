import {z} from 'zod';
import {foldText} from '../../../domain/fold';
import {isHidden, latestStamp, stampOf} from '../../../domain/stamps';
import {
  FIELD_SCHEMAS,
  perKind,
  type DirtyFields,
  type Kind,
  type Row,
  type StampedRow,
} from '../../../model/entities';
import {
  MAX_PARAMS,
  inChunks,
  placeholders,
  type SqlRow,
  type SqlValue,
  type Statement,
} from './database';

/** A row as its table holds it, with what is still to be sent of it. */
export interface StoredRow<K extends Kind = Kind> extends StampedRow<K> {
  dirty?: DirtyFields;
  /** Whether the server may lack it, so that all of it has to be sent. */
  resend?: boolean;
}

export const isUnsent = ({dirty = {}, resend}: StoredRow) =>
  Boolean(resend) || Object.keys(dirty).length > 0;

/** A row's dirty fields once these are edited too. */
export function withDirty(
  {dirty, stamps}: StoredRow,
  fields: readonly string[],
): DirtyFields {
  const replaced = fields.map(field => [field, stampOf(stamps, field)]);
  return dirty && '*' in dirty
    ? dirty
    : {...Object.fromEntries(replaced), ...dirty};
}

/** The columns beside a kind's fields, in the order in which they are written. */
const BOOKKEEPING = {
  updatedAt: 'INTEGER NOT NULL',
  stamps: 'TEXT NOT NULL',
  dirty: 'TEXT',
  resend: 'INTEGER NOT NULL',
  hidden: 'INTEGER NOT NULL',
};

/** How a kind's fields map to columns, read off its schema. */
function describe(kind: Kind) {
  const shape = FIELD_SCHEMAS[kind];
  const fields = Object.keys(shape);
  const typeOf = (name: string) => {
    const schema = shape[name];
    return (
      (schema instanceof z.ZodNullable
        ? (schema.unwrap() as z.ZodType)
        : schema
      )?.type ?? ''
    );
  };
  const ofType = (...types: string[]) =>
    fields.filter(name => types.includes(typeOf(name)));
  const flags = ofType('boolean');
  const nested = ofType('array', 'object', 'record', 'union');
  const numbers = ofType('boolean', 'number', 'literal');
  const nullable = fields.filter(name => shape[name] instanceof z.ZodNullable);
  const derived = kind === 'task' ? ['titleKey'] : [];
  const written = [...fields, ...Object.keys(BOOKKEEPING), ...derived];
  return {
    fields,
    flags,
    nested,
    numbers,
    texts: ofType('string'),
    nullable,
    blank: Object.fromEntries<SqlValue>(fields.map(name => [name, null])),
    declared: [...fields, ...derived].map(name => {
      const type = numbers.includes(name) ? 'INTEGER' : 'TEXT';
      return `"${name}" ${type}${nullable.includes(name) ? '' : ' NOT NULL'}`;
    }),
    written: written.map(name => `"${name}"`),
    selected: fields.map(name => `${kind}."${name}" AS "${name}"`).join(','),
  };
}

export const TABLES = perKind(describe);

/** `seq` is a rowid that survives VACUUM. `dirty` is null once all is sent. */
export function createTable(kind: Kind, table: string = kind) {
  const bookkeeping = Object.entries(BOOKKEEPING).map(each => each.join(' '));
  return `CREATE TABLE ${table} (seq INTEGER PRIMARY KEY, ${bookkeeping},
    ${TABLES[kind].declared}, UNIQUE (id))`;
}

export const columnsOf = (kind: Kind) => TABLES[kind].selected;

/** Converts in place, as the driver's row has no other owner. */
export function decodeRow<K extends Kind>(kind: K, raw: SqlRow): Row<K> {
  const row: Record<string, unknown> = raw;
  // A row of an earlier version lacks the newer columns.
  for (const name of TABLES[kind].flags) {
    if (name in raw) {
      row[name] = raw[name] === 1;
    }
  }
  for (const name of TABLES[kind].nested) {
    if (name in raw) {
      row[name] = JSON.parse(String(raw[name]));
    }
  }
  return row as Row<K>;
}

/** Copies of one object share its shape, which is far faster than growing each. */
export function fieldsOf<T>(kind: Kind, source: Record<string, T>) {
  const {blank, fields} = TABLES[kind];
  const row = {...blank} as Record<string, T | undefined>;
  for (const name of fields) {
    row[name] = source[name];
  }
  return row as Record<string, T>;
}

/** `columns` make the row. An earlier version's are not the present fields. */
export function decodeStored<K extends Kind>(
  kind: K,
  raw: SqlRow,
  columns = fieldsOf(kind, raw),
): StoredRow<K> {
  return {
    stamps: JSON.parse(String(raw.stamps)),
    dirty: JSON.parse(String(raw.dirty ?? '{}')),
    resend: raw.resend === 1,
    row: decodeRow(kind, columns),
  };
}

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') {
    return value ? 1 : 0;
  }
  return typeof value === 'object' && value !== null
    ? JSON.stringify(value)
    : (value as SqlValue);
}

function encodeBookkeeping(stored: StoredRow): SqlValue[] {
  const {stamps, dirty = {}, resend} = stored;
  return [
    latestStamp(stamps),
    JSON.stringify(stamps),
    isUnsent(stored) ? JSON.stringify(dirty) : null,
    resend ? 1 : 0,
    isHidden(stored) ? 1 : 0,
  ];
}

function encode(kind: Kind, stored: StoredRow): SqlValue[] {
  const values: Record<string, unknown> = stored.row;
  return [
    ...TABLES[kind].fields.map(name => encodeValue(values[name])),
    ...encodeBookkeeping(stored),
    ...(kind === 'task' ? [foldText(String(values.title))] : []),
  ];
}

export function insertRows(
  kind: Kind,
  rows: readonly StoredRow[],
  table: string = kind,
): Statement[] {
  const {written} = TABLES[kind];
  const tuple = `(${placeholders(written.length)})`;
  return inChunks(rows, Math.floor(MAX_PARAMS / written.length)).map(chunk => [
    `INSERT INTO ${table} (${written}) VALUES ${chunk.map(() => tuple)}`,
    chunk.flatMap(stored => encode(kind, stored)),
  ]);
}

export function updateRow(kind: Kind, stored: StoredRow): Statement {
  const assignments = TABLES[kind].written.map(column => `${column} = ?`);
  return [
    `UPDATE ${kind} SET ${assignments} WHERE id = ?`,
    [...encode(kind, stored), stored.row.id],
  ];
}

/** For a row whose fields stay, which leaves their indexes alone. */
export function updateBookkeeping(kind: Kind, stored: StoredRow): Statement {
  const assignments = Object.keys(BOOKKEEPING).map(column => `${column} = ?`);
  return [
    `UPDATE ${kind} SET ${assignments} WHERE id = ?`,
    [...encodeBookkeeping(stored), stored.row.id],
  ];
}
