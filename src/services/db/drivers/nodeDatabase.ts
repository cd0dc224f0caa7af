import Sqlite from 'better-sqlite3';
import type {Database, SqlRow, SqlValue, Statement} from '../engine/database';

/** The driver for tests and benchmarks. It has both full-text modules. */
export function openNodeDatabase(
  file = ':memory:',
  fullText: Database['fullText'] = 'fts5',
): Database {
  const db = new Sqlite(file);
  const prepared = new Map<string, Sqlite.Statement<SqlValue[], SqlRow>>();
  const prepare = (sql: string) => {
    const statement = prepared.get(sql) ?? db.prepare<SqlValue[], SqlRow>(sql);
    prepared.set(sql, statement);
    return statement;
  };
  const runAll = db.transaction((statements: Statement[]) => {
    for (const [sql, params = []] of statements) {
      prepare(sql).run(...params);
    }
  });
  return {
    fullText,
    query: async (sql, params = []) => prepare(sql).all(...params),
    batch: async statements => runAll(statements),
    close: async () => {
      db.close();
    },
  };
}
