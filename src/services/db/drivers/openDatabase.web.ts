import {STORAGE_NAME} from '../../storageName';
import type {Database, SqlRow} from '../engine/database';
import {NoStorageError} from '../engine/openErrors';
import type {WorkerReply, WorkerRequest} from './sqliteWorker';

const LOCK = `${STORAGE_NAME}/database`;

const waitListeners = new Set<() => void>();
let isWaiting = false;

/** Only one tab can have the files, so it holds this lock until it closes. */
function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = () => {
      isWaiting = false;
      return new Promise(() => resolve());
    };
    navigator.locks
      .request(LOCK, {ifAvailable: true}, lock => {
        if (lock) {
          return hold();
        }
        isWaiting = true;
        waitListeners.forEach(listener => listener());
        return navigator.locks.request(LOCK, hold);
      })
      .catch(reject);
  });
}

const TOUCH_EVERY = 120_000;

/** Chromium drops a private window's files after ten minutes without a look. */
function keepFilesAlive() {
  const look = async () =>
    (await navigator.storage.getDirectory()).keys().next();
  setInterval(() => look().catch(() => undefined), TOUCH_EVERY);
}

let locked: Promise<void> | undefined;

async function claimFiles() {
  await navigator.storage.getDirectory().catch(error => {
    throw new NoStorageError(String(error));
  });
  await (locked ??= takeLock().then(keepFilesAlive));
  navigator.storage.persist().catch(() => false);
}

async function connect(onClose: () => void): Promise<Database> {
  // It loads SQLite at once, and touches the files at its first request.
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), {
    type: 'module',
  });

  // The worker answers in the order asked.
  const waiting: ((reply: WorkerReply) => void)[] = [];
  worker.onmessage = event => waiting.shift()?.(event.data);
  const broken = new Promise<never>((_resolve, reject) => {
    worker.onerror = ({message = 'The database worker did not load'}) => {
      reject(new Error(message));
      waiting.splice(0).forEach(settle => settle({error: message}));
    };
  });
  const ask = (request: WorkerRequest) =>
    new Promise<SqlRow[]>((resolve, reject) => {
      waiting.push(reply =>
        'error' in reply
          ? reject(new Error(reply.error))
          : resolve(JSON.parse(reply.rows)),
      );
      worker.postMessage(request);
    });
  const close = async () => {
    worker.terminate();
    onClose();
  };

  try {
    await Promise.race([claimFiles(), broken]);
    await ask({query: ['SELECT 1']});
  } catch (error) {
    await close();
    throw error;
  }
  return {
    fullText: 'fts5',
    query: (sql, params) => ask({query: [sql, params]}),
    batch: async batch => {
      await ask({batch});
    },
    close,
  };
}

let connection: Promise<Database> | undefined;

/**
 * The browser's driver. `onWait` is called if another tab has the data. Until
 * it is closed, every call gives the same connection.
 */
export async function openDatabase(onWait?: () => void): Promise<Database> {
  if (!navigator.locks || !navigator.storage?.getDirectory) {
    throw new NoStorageError('This page has no access to file storage');
  }
  if (onWait && isWaiting) {
    onWait();
  } else if (onWait) {
    waitListeners.add(onWait);
  }
  return (connection ??= connect(() => (connection = undefined)));
}
