// A Jest set-up file. It notes each statement that the app's drivers prepare,
// with the schema that it met, for replaySql.mjs.
const {appendFileSync} = require('node:fs');
const Sqlite = require('better-sqlite3');

const {prepare} = Sqlite.prototype;
const seen = new Set();

Sqlite.prototype.prepare = function (sql) {
  const statement = prepare.call(this, sql);
  const isNew = !seen.has(sql);
  if (isNew && /nodeDatabase|sqliteModule/.test(new Error().stack)) {
    const schema = prepare
      .call(this, 'SELECT name, sql FROM sqlite_master WHERE sql IS NOT NULL')
      .all();
    const browserOnly = schema.filter(each => /\bfts5\b/i.test(each.sql));
    // The browser's full-text table and its statements never reach a phone.
    if (
      !/\bfts5\b/i.test(sql) &&
      !browserOnly.some(({name}) => sql.includes(name))
    ) {
      seen.add(sql);
      const virtual = schema.filter(each => /^CREATE VIRTUAL/.test(each.sql));
      const tables = schema.filter(
        each =>
          !browserOnly.includes(each) &&
          !each.name.startsWith('sqlite_') &&
          !virtual.some(({name}) => each.name.startsWith(`${name}_`)),
      );
      const line = JSON.stringify({sql, schema: tables.map(each => each.sql)});
      appendFileSync(`${process.env.SQL_RECORDS}/${process.pid}`, `${line}\n`);
    }
  }
  return statement;
};
