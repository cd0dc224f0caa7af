import Sqlite from 'better-sqlite3';
import {Kysely, SqliteAdapter, SqliteDialect} from 'kysely';
import {migrate} from './migrations';
import type {Signal, Storage} from './storage';
import type {Tables} from './tables';

/** Makes Kysely run a migration and note it as done in one transaction. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter();
  }
}

/** One connection serves all, so a transaction has the database to itself. */
export async function openSqlite(file: string): Promise<Storage> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased text must not linger in free pages or in an old part of the log.
  database.pragma('secure_delete = ON');
  database.pragma('journal_size_limit = 0');
  const db = new Kysely<Tables>({dialect: new Dialect({database})});
  await migrate(db).catch(async error => {
    await db.destroy();
    throw error;
  });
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
