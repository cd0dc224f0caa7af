// Has an old SQLite compile each statement that recordSql.js noted.
import {spawnSync} from 'node:child_process';
import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

const [sqlite, folder] = process.argv.slice(2);
const records = new Map(
  readdirSync(folder)
    .flatMap(file =>
      readFileSync(join(folder, file), 'utf8').trim().split('\n'),
    )
    .map(line => JSON.parse(line))
    .map(({sql, schema}) => [sql, schema]),
);

let refused = 0;
for (const [sql, schema] of records) {
  const explained = /^\s*EXPLAIN/i.test(sql) ? sql : `EXPLAIN ${sql}`;
  const {status, stderr, error} = spawnSync(sqlite, ['-bail'], {
    input: [...schema, explained, ''].join(';\n'),
    encoding: 'utf8',
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  if (status !== 0) {
    refused += 1;
    const brief = sql.replace(/(\w+\."\w+" AS "\w+",?)+/g, '…');
    console.log(`FAIL ${error ?? stderr.trim()}\n     ${brief}`);
  }
}
console.log(`SQLite 3.9 refused ${refused} of ${records.size} statements`);
process.exitCode = refused > 0 || records.size === 0 ? 1 : 0;
