export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type Statement = [sql: string, params?: SqlValue[]];

/**
 * What each platform's SQLite offers. Write SQL that Android 7's SQLite 3.9
 * takes (no UPSERT, RETURNING, window or JSON functions), with at most 999
 * parameters, each a plain `?`.
 */
export interface Database {
  /** The full-text module that this build has. */
  fullText: 'fts4' | 'fts5';
  query(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs all of the statements or none. */
  batch(statements: Statement[]): Promise<void>;
  close(): Promise<void>;
}

export const MAX_PARAMS = 900;

export const placeholders = (count: number) => Array(count).fill('?').join(',');

export function inChunks<T>(items: readonly T[], size: number): T[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({length}, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}
