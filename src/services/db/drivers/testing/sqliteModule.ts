import Sqlite from 'better-sqlite3';

const MAX_VARIABLES = 999;
/** What SQLite has learnt since 3.9, which Android 7 ships. */
const TOO_NEW = new RegExp(
  String.raw`\b(RETURNING|DO UPDATE|DO NOTHING|MATERIALIZED|NULLS (FIRST|LAST))\b` +
    String.raw`|\b(OVER|FILTER|iif|json_\w+)\s*\(|\bfts5\b`,
  'i',
);

/** Android compiles three verbs with typed values, and runs the rest as a query. */
function bindOnAndroid(sql, params) {
  if (TOO_NEW.test(sql) || params.length > MAX_VARIABLES) {
    throw new Error(`Android 7 cannot run this: ${sql}`);
  }
  const verb = sql.trim().split(/\s/)[0].toLowerCase();
  return ['insert', 'update', 'delete'].includes(verb)
    ? params.map(value => (Number.isInteger(value) ? BigInt(value) : value))
    : params.map(value => String(value ?? ''));
}

/**
 * A stand-in for react-native-sqlite-storage's native module, written from its
 * SQLitePlugin.java and SQLite.m. On both platforms a failed statement does not
 * stop those that were sent with it. iOS binds every number as a double, as
 * better-sqlite3 does.
 */
export function createSqliteModule({platform = 'android', file = ':memory:'}) {
  const isAndroid = platform === 'android';
  let db;

  function execute({sql, params}) {
    const values = isAndroid ? bindOnAndroid(sql, params) : params;
    const statement = db.prepare(sql);
    if (!statement.reader) {
      return {rowsAffected: statement.run(...values).changes};
    }
    const rows = statement.all(...values);
    return isAndroid && rows.length === 0 ? {} : {rows};
  }

  function outcomeOf(request) {
    try {
      return {qid: request.qid, type: 'success', result: execute(request)};
    } catch ({message}) {
      return {qid: request.qid, type: 'error', result: {message}};
    }
  }

  /** Values are copied across the bridge, and the answer comes later. */
  const method = answer => (options, success, error) => {
    const request = JSON.parse(JSON.stringify(options));
    setImmediate(() => {
      let reply;
      try {
        reply = JSON.stringify(answer(request));
      } catch ({message}) {
        return error(message);
      }
      success(JSON.parse(reply));
    });
  };

  return {
    open: method(() => {
      const opened = db ?? new Sqlite(file);
      opened.prepare('SELECT count(*) FROM sqlite_master').get();
      db = opened;
      return 'Database opened';
    }),
    close: method(() => {
      db?.close();
      db = undefined;
      return 'database removed';
    }),
    backgroundExecuteSqlBatch: method(({executes}) => executes.map(outcomeOf)),
  };
}
