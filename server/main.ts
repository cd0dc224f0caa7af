#!/usr/bin/env node
import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {buildServer} from './app';
import {HELP, readConfig} from './config';
import {openPostgres} from './db/postgres';
import {openSqlite} from './db/sqlite';

function openStorage({databaseUrl, dataDir}: ReturnType<typeof readConfig>) {
  if (databaseUrl) {
    return openPostgres(databaseUrl, error => console.error(String(error)));
  }
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  return openSqlite(join(dataDir, 'planner.db'));
}

async function main() {
  const {values} = parseArgs({options: {help: {type: 'boolean', short: 'h'}}});
  if (values.help) {
    console.log(HELP);
    return;
  }
  const config = readConfig(process.env);
  const app = await buildServer({
    storage: await openStorage(config),
    proxies: config.proxies,
    rateLimits: config.rateLimits,
    webDir: config.webDir ?? fileURLToPath(new URL('../web', import.meta.url)),
  });
  const address = await app.listen({port: config.port, host: config.host});
  console.log(`Prayer Day Planner is running at ${address}`);
  console.log(
    `Its data is in ${config.databaseUrl ? 'PostgreSQL' : config.dataDir}`,
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close());
  }
}

main().catch((error: NodeJS.ErrnoException) => {
  const hint = error.code === 'EADDRINUSE' ? '\nSet PORT to a free port.' : '';
  console.error(`prayer-day-planner: ${error.message || error.code}${hint}`);
  process.exit(1);
});
