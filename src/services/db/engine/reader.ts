import type {Kind, Row} from '../../../model/entities';
import {
  MAX_PARAMS,
  inChunks,
  placeholders,
  type Database,
  type SqlValue,
} from './database';
import {columnsOf, decodeRow, decodeStored} from './tables';

export type Reader = ReturnType<typeof createReader>;

/** Typed reads. `clause` is the SQL after `FROM <kind>`; tombstones count. */
export function createReader(db: Database) {
  async function select<K extends Kind>(
    kind: K,
    clause = '',
    params: SqlValue[] = [],
  ): Promise<Row<K>[]> {
    const sql = `SELECT ${columnsOf(kind)} FROM ${kind} ${clause}`;
    return (await db.query(sql, params)).map(raw => decodeRow(kind, raw));
  }

  async function selectStored<K extends Kind>(
    kind: K,
    clause = '',
    params: SqlValue[] = [],
  ) {
    const sql = `SELECT ${columnsOf(kind)}, ${kind}.stamps AS stamps,
      ${kind}.dirty AS dirty, ${kind}.resend AS resend FROM ${kind} ${clause}`;
    return (await db.query(sql, params)).map(raw => decodeStored(kind, raw));
  }

  async function whereIn<T>(
    column: string,
    values: readonly string[],
    read: (clause: string, params: string[]) => Promise<T[]>,
  ): Promise<T[]> {
    const parts = inChunks([...new Set(values)], MAX_PARAMS).map(chunk =>
      read(`WHERE "${column}" IN (${placeholders(chunk.length)})`, chunk),
    );
    return (await Promise.all(parts)).flat();
  }

  const storedIn = <K extends Kind>(
    kind: K,
    column: keyof Row<K> & string,
    values: readonly string[],
  ) => whereIn(column, values, (...rest) => selectStored(kind, ...rest));

  return {
    fullText: db.fullText,
    query: db.query,
    select,
    selectStored,
    /** The rows whose column has one of the values, however many there are. */
    selectIn: <K extends Kind>(
      kind: K,
      column: keyof Row<K> & string,
      values: readonly string[],
    ) => whereIn(column, values, (...rest) => select(kind, ...rest)),
    storedIn,
    storedByIds: <K extends Kind>(kind: K, ids: readonly string[]) =>
      storedIn(kind, 'id', ids),
    /** Every row of the kind that is not deleted, oldest first. */
    all: <K extends Kind>(kind: K) =>
      select(kind, 'WHERE deleted = 0 ORDER BY seq'),
    async find<K extends Kind>(
      kind: K,
      id: string,
    ): Promise<Row<K> | undefined> {
      return (await select(kind, 'WHERE id = ? AND deleted = 0', [id]))[0];
    },
    async meta(key: string): Promise<string | null> {
      const [row] = await db.query('SELECT value FROM meta WHERE key = ?', [
        key,
      ]);
      return row ? String(row.value) : null;
    },
  };
}
