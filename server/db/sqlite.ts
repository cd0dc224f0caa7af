import Sqlite from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';
import {migrate} from './migrations';
import type {Signal, Storage} from './storage';
import type {Tables} from './tables';

/** One connection serves all, so a transaction has the database to itself. */
export async function openSqlite(file: string): Promise<Storage> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = FAST');
  const db = new Kysely<Tables>({dialect: new SqliteDialect({database})});
  await migrate(db);
  let listener: ((signals: Signal[]) => void) | undefined;
  return {
    db,
    locking: query => query,
    signal: signals => listener?.(signals),
    onSignals: given => {
      listener = given;
    },
    close: () => db.destroy(),
  };
}
