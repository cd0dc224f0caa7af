import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {ROUTES} from '../src/model/api/routes';
import {createApi} from '../src/services/api/createApi';
import {syncOf, taskWrite} from './testing/samples';
import {SERVER_MAIN, spawnServer} from './testing/serverProcess';
import {
  PASSWORD,
  POSTGRES_URL,
  newPostgresDatabase,
  startTestServer,
} from './testing/testServer';

let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'planner-server-'))));
afterEach(() => rmSync(folder, {recursive: true}));

const command = (args, env = {}) =>
  spawnSync(process.execPath, ['--import', 'tsx', SERVER_MAIN, ...args], {
    env: {...process.env, DATA_DIR: folder, ...env},
    encoding: 'utf8',
  });

test('--help lists the settings, and a wrong one is named', () => {
  expect(command(['--help'])).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('DATABASE_URL'),
  });
  expect(command([], {PORT: 'eighty'})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('PORT must be a number'),
  });
});

test('a server killed mid-write keeps all that it confirmed, and whole requests only', async () => {
  const env = {
    DATA_DIR: folder,
    DATABASE_URL: POSTGRES_URL ? await newPostgresDatabase() : '',
  };
  let server = await spawnServer(env);
  let token;
  const api = createApi({address: () => server.address, token: () => token});
  const confirmed = [];
  let count = 0;
  try {
    ({token} = await api.signUp({
      body: {email: 'a@example.org', password: PASSWORD},
    }));
    for (const killAt of [30, 75, 110]) {
      const write = async () => {
        while (count < 5000) {
          const ids = ['a', 'b', 'c'].map(part => `${count}-${part}`);
          count++;
          await api.sync(syncOf(...ids.map(id => taskWrite(id))));
          if (confirmed.push(ids) === killAt) {
            server.kill();
          }
        }
      };
      await Promise.allSettled(Array.from({length: 12}, write));
      await server.kill();
      server = await spawnServer(env);
    }

    const stored = [];
    for (let page = {more: true, cursors: []}; page.more;) {
      page = await api.sync({
        body: {...syncOf().body, cursors: page.cursors, writes: []},
      });
      stored.push(...page.updates.map(update => update.id));
    }
    expect(count).toBeGreaterThan(confirmed.length);
    expect(stored).toEqual(expect.arrayContaining(confirmed.flat()));
    expect(stored).toHaveLength(
      3 * new Set(stored.map(id => parseInt(id, 10))).size,
    );
    expect(await server.kill('SIGTERM')).toBe(0);
  } finally {
    await server.kill();
  }
}, 180_000);

test('the browser app is served, with its page for an invite link', async () => {
  mkdirSync(join(folder, 'assets'));
  writeFileSync(join(folder, 'index.html'), 'the page');
  writeFileSync(join(folder, 'assets', 'app-1a.js'), 'code');
  writeFileSync(join(folder, 'assets', 'app-1a.js.gz'), gzipSync('code'));
  const {app, close} = await startTestServer({webDir: folder});
  const get = (url, headers = {accept: 'text/html'}) =>
    app.inject({url, headers});

  expect(await get('/join/abc')).toMatchObject({
    body: 'the page',
    headers: {'cache-control': 'no-cache', 'referrer-policy': 'no-referrer'},
  });
  expect(
    (await get('/assets/app-1a.js', {'accept-encoding': 'gzip'})).headers,
  ).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await get('/assets/app-0.js')).statusCode).toBe(404);
  expect((await get('/nothing', {})).json()).toMatchObject({code: 'notFound'});
  await close();
});

test('the OpenAPI description has every route', async () => {
  const {app, close} = await startTestServer();
  const {paths} = (await app.inject('/openapi.json')).json();
  for (const [name, {url, method}] of Object.entries(ROUTES)) {
    const operation =
      paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(operation).toMatchObject({operationId: name, responses: {200: {}}});
  }
  await close();
});
