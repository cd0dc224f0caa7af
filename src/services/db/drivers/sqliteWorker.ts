import initSqlite, {type PreparedStatement} from '@sqlite.org/sqlite-wasm';
import {STORAGE_NAME} from '../../storageName';
import type {Statement} from '../engine/database';

export type WorkerRequest = {query: Statement} | {batch: Statement[]};
/** Rows travel as JSON, which parses faster than objects are cloned. */
export type WorkerReply = {rows: string} | {error: string};

const MAX_PREPARED = 200;

const POOL = {
  name: STORAGE_NAME,
  initialCapacity: 6,
  // By default, a pool that fails to start deletes its files.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};
const POOL_ATTEMPTS = 20;
const POOL_PAUSE_MS = 150;

const loading = initSqlite();

/** A page that has just closed may hold the files a moment past its lock. */
async function openPool() {
  const sqlite = await loading;
  for (let attempt = 1; ; attempt++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL);
    } catch (error) {
      if (attempt === POOL_ATTEMPTS) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, POOL_PAUSE_MS));
    }
  }
}

async function open() {
  const pool = await openPool();
  // A first start that was cut short leaves the pool with too few files.
  await pool.reserveMinimumCapacity(POOL.initialCapacity);
  const db = new pool.OpfsSAHPoolDb('/planner.db');
  db.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE');
  return db;
}

type Connection = Awaited<ReturnType<typeof open>>;

/** Not before the first request, which the page sends once it holds the lock. */
let opening: Promise<Connection> | undefined;

const prepared = new Map<string, PreparedStatement>();

function run(db: Connection, [sql, params = []]: Statement): object[] {
  if (prepared.size > MAX_PREPARED) {
    prepared.forEach(statement => statement.finalize());
    prepared.clear();
  }
  const statement = prepared.get(sql) ?? db.prepare(sql);
  prepared.set(sql, statement);
  const rows = [];
  try {
    if (params.length > 0) {
      statement.bind(params);
    }
    while (statement.step()) {
      rows.push(statement.get({}));
    }
  } catch (error) {
    prepared.delete(sql);
    statement.finalize();
    throw error;
  }
  statement.reset(true);
  return rows;
}

function answer(db: Connection, request: WorkerRequest): object[] {
  if ('query' in request) {
    return run(db, request.query);
  }
  db.transaction(() => request.batch.forEach(each => run(db, each)));
  return [];
}

self.onmessage = async ({data}: MessageEvent<WorkerRequest>) => {
  let reply: WorkerReply;
  try {
    reply = {rows: JSON.stringify(answer(await (opening ??= open()), data))};
  } catch (error) {
    reply = {error: String(error)};
  }
  self.postMessage(reply);
};
