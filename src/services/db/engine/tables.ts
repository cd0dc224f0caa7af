import {z} from 'zod';
import {foldText} from '../../../domain/fold';
import {latestStamp} from '../../../domain/stamps';
import {
  REGISTRY,
  perKind,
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

/** A row as its table holds it. `unsent` has field names, or `*` for all. */
export interface StoredRow<K extends Kind = Kind> extends StampedRow<K> {
  unsent: string[];
}

/** How a kind's fields map to columns, read off its schema. */
function describe(kind: Kind) {
  const shape: Record<string, z.ZodType> = {
    ...REGISTRY[kind].schema.shape,
    deleted: z.boolean(),
  };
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
  const derived = kind === 'task' ? ['titleKey'] : [];
  const written = [...fields, 'updatedAt', 'stamps', 'unsent', ...derived];
  return {
    fields,
    flags,
    nested,
    declared: [...fields, ...derived].map(name => {
      const type = numbers.includes(name) ? 'INTEGER' : 'TEXT';
      return `"${name}" ${type}${shape[name] instanceof z.ZodNullable ? '' : ' NOT NULL'}`;
    }),
    written: written.map(name => `"${name}"`),
    selected: fields.map(name => `${kind}."${name}" AS "${name}"`).join(','),
  };
}

const TABLES = perKind(describe);

/**
 * `seq` is a rowid that survives VACUUM, and `unsent` lists the fields that no
 * server has confirmed.
 */
export const createTable = (kind: Kind) =>
  `CREATE TABLE ${kind} (seq INTEGER PRIMARY KEY, updatedAt INTEGER NOT NULL,
    stamps TEXT NOT NULL, unsent TEXT, ${TABLES[kind].declared}, UNIQUE (id))`;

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

export function decodeStored<K extends Kind>(
  kind: K,
  {stamps, unsent, ...raw}: SqlRow,
): StoredRow<K> {
  return {
    row: decodeRow(kind, raw),
    stamps: JSON.parse(String(stamps)),
    unsent: unsent ? JSON.parse(String(unsent)) : [],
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

function encode(kind: Kind, {row, stamps, unsent}: StoredRow): SqlValue[] {
  const values: Record<string, unknown> = row;
  return [
    ...TABLES[kind].fields.map(name => encodeValue(values[name])),
    latestStamp(stamps),
    JSON.stringify(stamps),
    unsent.length > 0 ? JSON.stringify(unsent) : null,
    ...(kind === 'task' ? [foldText(String(values.title))] : []),
  ];
}

export function insertRows(
  kind: Kind,
  rows: readonly StoredRow[],
): Statement[] {
  const {written} = TABLES[kind];
  const tuple = `(${placeholders(written.length)})`;
  return inChunks(rows, Math.floor(MAX_PARAMS / written.length)).map(chunk => [
    `INSERT INTO ${kind} (${written}) VALUES ${chunk.map(() => tuple)}`,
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
