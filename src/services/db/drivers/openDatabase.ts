import SQLite from 'react-native-sqlite-storage';
import type {Database, SqlRow, SqlValue, Statement} from '../engine/database';

type Failed = (error: unknown) => void;

interface Batch {
  executeSql(sql: string, params: SqlValue[], done: () => void): void;
}

/** The library's callback methods, which its typings get wrong. */
interface Connection {
  executeSql(
    sql: string,
    params: SqlValue[],
    done: (result: {rows: {raw(): SqlRow[]}}) => void,
    failed: Failed,
  ): void;
  transaction(
    begin: (batch: Batch) => void,
    failed: Failed,
    done: () => void,
  ): void;
  close(done: () => void, failed: Failed): void;
}

const BINDS_BY_TYPE = /^\s*(insert|update|delete)\s/i;
const QUOTED_OR_PLACEHOLDER = /'[^']*'|"[^"]*"|\?/g;

/**
 * Android binds the parameters of all other statements as text, with null as
 * "". Numbers and nulls are written into those; text stays a parameter.
 */
function keepTypes([sql, params = []]: Statement): Required<Statement> {
  if (BINDS_BY_TYPE.test(sql)) {
    return [sql, params];
  }
  let at = 0;
  const typed = sql.replace(QUOTED_OR_PLACEHOLDER, token => {
    const value = token === '?' ? params[at++] : undefined;
    return typeof value === 'number' || value === null ? `(${value})` : token;
  });
  return [typed, params.filter(value => typeof value === 'string')];
}

/**
 * Sends each statement once the last has succeeded. The native code carries on
 * after a failure, and a full disk ends the transaction, so statements that
 * were sent together would then be stored one by one.
 */
function runInTurn(batch: Batch, statements: Statement[]) {
  const runFrom = (at: number) => {
    const statement = statements[at];
    if (statement) {
      batch.executeSql(...keepTypes(statement), () => runFrom(at + 1));
    }
  };
  // This one travels with BEGIN, which can fail as well.
  batch.executeSql('SELECT 1', [], () => runFrom(0));
}

/** The library reports failures as plain objects or as text. */
function settled<T>(start: (done: (value: T) => void, failed: Failed) => void) {
  return new Promise<T>((resolve, reject) =>
    start(resolve, error =>
      reject(new Error((error as Error | undefined)?.message ?? String(error))),
    ),
  );
}

/** The phone's driver. `onWait` matters in the browser only. */
export async function openDatabase(_onWait?: () => void): Promise<Database> {
  const connection = await settled<Connection>((done, failed) => {
    // "Library" is included in iOS device backups; the default is not.
    const opened: unknown = SQLite.openDatabase(
      {name: 'planner.db', location: 'Library'},
      () => done(opened as Connection),
      failed,
    );
  });
  return {
    fullText: 'fts4',
    query: (...statement) =>
      settled((done, failed) =>
        connection.executeSql(
          ...keepTypes(statement),
          result => done(result.rows.raw()),
          failed,
        ),
      ),
    batch: statements =>
      settled((done, failed) =>
        connection.transaction(
          batch => runInTurn(batch, statements),
          failed,
          done,
        ),
      ),
    close: () =>
      settled((done, failed) => connection.close(() => done(), failed)),
  };
}
