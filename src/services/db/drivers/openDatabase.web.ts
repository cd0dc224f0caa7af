import type {Database, SqlRow} from '../database';
import type {WorkerReply, WorkerRequest} from './sqliteWorker';

const LOCK = 'prayer-day-planner/database';

/**
 * Holds the lock until the tab closes. A second tab that opened the database
 * without it would fail and then try to delete the database's folder.
 */
function takeLock(onWait?: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise(() => resolve());
    navigator.locks
      .request(LOCK, {ifAvailable: true}, lock => {
        if (lock) {
          return hold();
        }
        onWait?.();
        return navigator.locks.request(LOCK, hold);
      })
      .catch(reject);
  });
}

let locked: Promise<void> | undefined;

/** The browser's driver. `onWait` is called if another tab has the data. */
export async function openDatabase(onWait?: () => void): Promise<Database> {
  await (locked ??= takeLock(onWait));
  navigator.storage.persist().catch(() => false);
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), {
    type: 'module',
  });

  // The worker answers in the order asked.
  const waiting: ((reply: WorkerReply) => void)[] = [];
  worker.onmessage = event => waiting.shift()?.(event.data);
  worker.onerror = ({message}) =>
    waiting.splice(0).forEach(settle => settle({error: String(message)}));
  const ask = (request: WorkerRequest) =>
    new Promise<SqlRow[]>((resolve, reject) => {
      waiting.push(reply =>
        'error' in reply
          ? reject(new Error(reply.error))
          : resolve(JSON.parse(reply.rows)),
      );
      worker.postMessage(request);
    });

  try {
    await ask({query: ['SELECT 1']});
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    fullText: 'fts5',
    query: (sql, params) => ask({query: [sql, params]}),
    batch: async batch => {
      await ask({batch});
    },
    close: async () => worker.terminate(),
  };
}
