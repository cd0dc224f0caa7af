import {randomUUID} from 'node:crypto';
import axios, {type AxiosAdapter} from 'axios';
import type {InjectOptions} from 'fastify';
import pg from 'pg';
import {createApi} from '../../src/services/api/createApi';
import {buildServer, type ServerOptions} from '../app';
import {openPostgres} from '../db/postgres';
import {openSqlite} from '../db/sqlite';
import {inSlices} from '../db/storage';

export const PASSWORD = 'correct horse battery';

/** With TEST_DATABASE_URL, each test server gets a PostgreSQL database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function newPostgresDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return url.href;
}

/**
 * - `offline`: requests never arrive
 * - `refusing`: a proxy answers 503
 * - `lossy`: requests arrive, and their replies are lost
 */
type Network = 'online' | 'offline' | 'refusing' | 'lossy';

/** The tables of accounts and sync, each after those that it refers to. */
const TABLES = [
  'account',
  'session',
  'space',
  'access',
  'record',
  'pastCommit',
  'invite',
  'assignment',
  'receipt',
] as const;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on an in-memory database, reached without a socket. */
export async function startTestServer(
  options: Partial<ServerOptions> & {databaseUrl?: string} = {},
) {
  const databaseUrl =
    options.databaseUrl ?? (POSTGRES_URL && (await newPostgresDatabase()));
  const storage =
    options.storage ??
    (databaseUrl
      ? await openPostgres(databaseUrl, () => undefined)
      : await openSqlite(':memory:'));
  const app = await buildServer({
    storage,
    rateLimits: false,
    passwordCost: 4,
    ...options,
  });

  /** Devices send some requests without waiting, and closing waits for those. */
  const underWay = new Set<Promise<unknown>>();
  function inject(request: InjectOptions) {
    const reply = app.inject(request).finally(() => underWay.delete(reply));
    underWay.add(reply);
    return reply;
  }

  async function close() {
    await new Promise(resolve => setImmediate(resolve));
    await Promise.all(underWay);
    await app.close();
  }

  /** One device's network, which a test can switch. */
  function link() {
    const adapter: AxiosAdapter = async config => {
      const {network} = state;
      if (network === 'offline') {
        throw new Error('Network Error');
      }
      const reply =
        network === 'refusing'
          ? {statusCode: 503, body: 'Service Unavailable', headers: {}}
          : await inject({
              method: config.method as 'get',
              url: axios.getUri({...config, baseURL: ''}),
              headers: config.headers.toJSON(true) as Record<string, string>,
              payload: state.rewriteRequest?.(config.data) ?? config.data,
            });
      state.requests++;
      await state.beforeReply?.();
      if (network === 'lossy') {
        throw new Error('Network Error');
      }
      const {statusCode: status, body, headers} = reply;
      const data = state.rewriteReply?.(body) ?? body;
      return {status, statusText: '', data, headers: headers as {}, config};
    };
    const state = {
      network: 'online' as Network,
      /** Runs while a reply is on its way. */
      beforeReply: undefined as (() => unknown) | undefined,
      /** These stand for an app or a server of another make. */
      rewriteRequest: undefined as ((json: string) => string) | undefined,
      rewriteReply: undefined as ((json: string) => string) | undefined,
      requests: 0,
      adapter,
    };
    return state;
  }

  function client(token?: string) {
    const line = link();
    const address = () => 'http://planner.test';
    const api = createApi({address, token: () => token, adapter: line.adapter});
    return Object.assign(line, {api});
  }

  /** A new account and a client that is signed in to it. */
  async function signUp(name: string) {
    const session = await client().api.signUp({
      body: {name, email: `${name}@example.org`, password: PASSWORD},
    });
    return Object.assign(client(session.token), session);
  }

  /** Copies the database, and gives a function that restores the copy. */
  async function backUp() {
    const {db} = storage;
    const copy = await Promise.all(
      TABLES.map(table => db.selectFrom(table).selectAll().execute()),
    );
    return () =>
      db.transaction().execute(async trx => {
        for (const table of [...TABLES].reverse()) {
          await trx.deleteFrom(table).execute();
        }
        for (const [at, table] of TABLES.entries()) {
          await inSlices(copy[at], rows =>
            trx.insertInto(table).values(rows).execute(),
          );
        }
      });
  }

  return {
    app,
    backUp,
    db: storage.db,
    databaseUrl,
    link,
    client,
    signUp,
    close,
  };
}
