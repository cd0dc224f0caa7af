// A Jest set-up file. It notes each statement that the app's drivers prepare,
// with the schema that it met, for replaySql.mjs.
const {appendFileSync} = require('node:fs');
const Sqlite = require('better-sqlite3');

const FTS5 = /\bfts5\b/i;
const {prepare} = Sqlite.prototype;
const seen = new Set();

/** Not the server's statements, nor those that a test wrote itself. */
function isTheApps() {
  const frames = new Error().stack.split('\n');
  const driver = frames.findLastIndex(frame =>
    /nodeDatabase|sqliteModule/.test(frame),
  );
  return driver >= 0 && !frames[driver + 1]?.includes('.test.');
}

function record(db, sql) {
  const schema = prepare
    .call(db, 'SELECT name, sql FROM sqlite_master WHERE sql IS NOT NULL')
    .all();
  // The browser's full-text table and its statements never reach a phone.
  const browserOnly = schema.filter(each => FTS5.test(each.sql));
  if (FTS5.test(sql) || browserOnly.some(({name}) => sql.includes(name))) {
    return;
  }
  const virtual = schema.filter(each => /^CREATE VIRTUAL/.test(each.sql));
  const madeBySqlite = ({name}) =>
    name.startsWith('sqlite_') ||
    virtual.some(table => name.startsWith(`${table.name}_`));
  const tables = schema
    .filter(each => !browserOnly.includes(each) && !madeBySqlite(each))
    .map(each => each.sql);
  seen.add(sql);
  appendFileSync(
    `${process.env.SQL_RECORDS}/${process.pid}`,
    `${JSON.stringify({sql, schema: tables})}\n`,
  );
}

Sqlite.prototype.prepare = function (sql) {
  const statement = prepare.call(this, sql);
  if (!seen.has(sql) && isTheApps()) {
    record(this, sql);
  }
  return statement;
};
