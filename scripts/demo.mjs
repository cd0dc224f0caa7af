// Serves the app on generated sample data. The browser keeps that data in
// stores of another name than the app's, and the server in a temporary folder.
import {spawn} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {build} from 'vite';
import config from '../vite.config.mjs';

const OPENERS = {darwin: 'open', win32: 'explorer'};

const folder = mkdtempSync(join(tmpdir(), 'planner-demo-'));
process.once('exit', () => rmSync(folder, {recursive: true, force: true}));

const demoModules = {
  name: 'demo-modules',
  enforce: 'pre',
  resolveId: source =>
    source.endsWith('/storageName') ? resolve('web/demo/storageName.ts') : null,
  transformIndexHtml: {
    order: 'pre',
    handler: html => html.replace('./main.ts', './demo/main.ts'),
  },
};

await build({
  ...config,
  configFile: false,
  define: {...config.define, DEMO_RUN: JSON.stringify(String(Date.now()))},
  // Without a service worker, nothing of the demo outlives it on this address.
  plugins: [
    demoModules,
    config.plugins.flat().filter(({name}) => !name.includes('pwa')),
  ],
  worker: {...config.worker, plugins: () => [demoModules]},
  build: {...config.build, outDir: join(folder, 'web')},
});

const server = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: {
    ...process.env,
    PORT: process.env.PORT ?? '8790',
    HOST: '127.0.0.1',
    WEB_DIR: join(folder, 'web'),
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: '',
  },
});
server.stdout.pipe(process.stdout);
server.stdout.once('data', text => {
  const [address] = String(text).match(/http:\S+/) ?? [];
  if (address && process.stdout.isTTY) {
    const opener = OPENERS[process.platform] ?? 'xdg-open';
    spawn(opener, [address], {stdio: 'ignore', detached: true})
      .on('error', () => console.log('Open that address in a browser.'))
      .unref();
  }
});
server.once('exit', code => process.exit(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => server.kill(signal));
}
