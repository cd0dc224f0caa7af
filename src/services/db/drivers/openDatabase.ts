import SQLite from 'react-native-sqlite-storage';
import type {Database, SqlRow, Statement} from '../database';

/** The callback methods that the library has and its typings lack. */
interface Connection {
  executeSql(
    sql: string,
    params: unknown[],
    done: (result: {rows: {raw(): SqlRow[]}}) => void,
    failed: (error: unknown) => void,
  ): void;
  sqlBatch(
    statements: Required<Statement>[],
    done: () => void,
    failed: (error: unknown) => void,
  ): void;
  close(done: () => void, failed: (error: unknown) => void): void;
}

/** The phone's driver. `onWait` matters in the browser only. */
export async function openDatabase(_onWait?: () => void): Promise<Database> {
  const connection = await new Promise<Connection>((resolve, reject) => {
    // "Library" is included in iOS device backups; the default is not.
    const opened: unknown = SQLite.openDatabase(
      {name: 'planner.db', location: 'Library'},
      () => resolve(opened as Connection),
      reject,
    );
  });
  return {
    fullText: 'fts4',
    query: (sql, params = []) =>
      new Promise((resolve, reject) =>
        connection.executeSql(
          sql,
          params,
          result => resolve(result.rows.raw()),
          reject,
        ),
      ),
    batch: statements =>
      new Promise((resolve, reject) =>
        connection.sqlBatch(
          statements.map(([sql, params = []]) => [sql, params]),
          () => resolve(),
          reject,
        ),
      ),
    close: () =>
      new Promise((resolve, reject) =>
        connection.close(() => resolve(), reject),
      ),
  };
}
