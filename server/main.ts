#!/usr/bin/env node
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {buildServer} from './app';
import {HELP, readConfig} from './config';

async function main() {
  const {values} = parseArgs({options: {help: {type: 'boolean', short: 'h'}}});
  if (values.help) {
    console.log(HELP);
    return;
  }
  const config = readConfig(process.env);
  const app = await buildServer({
    webDir: config.webDir ?? fileURLToPath(new URL('../web', import.meta.url)),
  });
  const address = await app.listen({port: config.port, host: config.host});
  console.log(`Prayer Day Planner is running at ${address}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close());
  }
}

main().catch((error: NodeJS.ErrnoException) => {
  const hint = error.code === 'EADDRINUSE' ? '\nSet PORT to a free port.' : '';
  console.error(`prayer-day-planner: ${error.message || error.code}${hint}`);
  process.exit(1);
});
