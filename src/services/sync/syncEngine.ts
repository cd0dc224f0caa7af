import {LINKS} from '../../model/api/sync';
import {ApiError, failureOf, type Failure} from '../api/apiError';
import {backoffMs, startTimer, type Timer} from '../api/backoff';
import type {Api} from '../api/createApi';
import type {CoreServices} from '../core';
import type {Transaction, WriteReport} from '../db/engine/repository';
import {applyReply} from './applyReply';
import {isEvicted} from './marks';
import {ROWS_A_BATCH, buildBatch, findUnsent, type RowRef} from './outgoing';
import {bindAccount, projectsOf, reachOf, type SyncAccount} from './syncState';
import {NO_SYNC, type SyncStatus} from './syncStatus';
import {createWriteQueue} from './writeQueue';

type SyncOptions = Pick<CoreServices, 'repository' | 'storage' | 'now'> & {
  api: Pick<Api, 'sync'>;
  onStatus(status: SyncStatus): void;
  timer?: Timer;
};

/** Lets the writes of one gesture, or of quick typing, share a request. */
const SETTLE_MS = 300;

/** Sends queued writes and pulls changes, one request at a time. */
export function createSyncEngine(options: SyncOptions) {
  const {repository, now, api, timer = startTimer} = options;
  const queue = createWriteQueue(options.storage);
  let loading: Promise<void> | undefined;
  let account: SyncAccount | null = null;
  /** Rises when the account or all rows change; older replies are dropped. */
  let epoch = 0;
  /** Whether marked rows may be missing from the queue. */
  let stale = true;
  let status = NO_SYNC;
  /** Rows that are marked, but not queued again until they change. */
  let rejected: RowRef[] = [];
  let failures = 0;
  let cancelTimer: (() => void) | undefined;
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<Failure | null> | undefined;

  function report(change: Partial<SyncStatus> = {}) {
    status = account ? {...status, ...change, pending: queue.size()} : NO_SYNC;
    options.onStatus(status);
  }

  async function prepare(transaction: Transaction, current: SyncAccount) {
    const state = await bindAccount(transaction, current);
    const reach = reachOf(state, current);
    if (stale) {
      await (loading ??= queue.load());
      queue.rebuild(await findUnsent(transaction.read, reach));
      stale = account !== current;
      rejected = [];
      report({projects: reach.projects, rejected: 0});
    }
    return {state, reach};
  }

  /** One request. Gives whether another is needed. */
  async function exchange(): Promise<boolean> {
    const [current, started] = [account, epoch];
    if (!current) {
      return false;
    }
    const {done, ...body} = await repository.run(async transaction => {
      const {state, reach} = await prepare(transaction, current);
      const head = queue.head(ROWS_A_BATCH);
      const batch = await buildBatch(transaction.read, reach, head);
      return {...batch, planner: reach.planner, cursors: state.cursors};
    });
    const reply = started === epoch && (await api.sync({body}));
    if (!reply) {
      return true;
    }
    await repository.run(async transaction => {
      if (started === epoch) {
        // Rows that are still marked afterwards are queued again by the write.
        queue.remove(done);
        const result = await applyReply(transaction, body.writes, reply, now());
        stale ||= result.joined;
        rejected = await findUnsent(
          transaction.read,
          reachOf(result.state, current),
          [...rejected, ...result.rejected],
        );
        report({projects: projectsOf(result.state), rejected: rejected.length});
      }
    });
    // Queuing them takes a turn of its own.
    await repository.run(async () => undefined);
    return started !== epoch || reply.more || stale || queue.size() > 0;
  }

  async function run(): Promise<Failure | null> {
    next = undefined;
    stopTimer();
    report({busy: true});
    try {
      while (await exchange()) {
        // Each exchange stores its own progress.
      }
      failures = 0;
      report({busy: false, failure: null, syncedAt: now()});
      return account ? null : 'unauthorized';
    } catch (error) {
      const refused = error instanceof ApiError;
      stale ||= !refused;
      report({busy: false, failure: failureOf(error)});
      stopTimer();
      later(Math.max(backoffMs(++failures), refused ? error.retryAfterMs : 0));
      return failureOf(error);
    }
  }

  /** Resolves after a run that started after this call, with its failure. */
  function syncNow(): Promise<Failure | null> {
    next ??= last.then(run);
    last = next;
    return next;
  }

  function later(ms: number) {
    if (account) {
      cancelTimer ??= timer(syncNow, ms);
    }
  }

  function stopTimer() {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  async function enqueue(transaction: Transaction, {rows}: WriteReport) {
    if (!account) {
      return;
    }
    const {read} = transaction;
    const {reach} = await prepare(transaction, account);
    const marked = rows.filter(({after}) => after.unsent.length > 0);
    // A checklist goes where its task goes.
    const placed = rows.filter(
      ({kind, before, after}) =>
        kind === 'task' &&
        before &&
        (isEvicted(before) ||
          after.unsent.includes('projectId') ||
          after.unsent.includes('*')),
    );
    const taskIds = placed.map(({after}) => after.row.id);
    const items = await read.selectIn('checklistItem', 'taskId', taskIds);
    const refs = await findUnsent(read, reach, [
      ...marked.map(({kind, after}): RowRef => [kind, after.row.id]),
      ...items.map((item): RowRef => ['checklistItem', item.id]),
    ]);
    if (refs.length > 0) {
      queue.add(refs);
      report();
      later(SETTLE_MS);
    }
  }

  /** Starts afresh from the stored state and marks. */
  async function restart() {
    epoch++;
    stale = true;
    failures = 0;
    stopTimer();
    report({failure: null});
    later(0);
    await repository
      .run(async transaction => account && prepare(transaction, account))
      .catch(() => undefined);
  }

  repository.onWrite(written => {
    if (written.origin === 'replaced') {
      restart();
    } else if (
      written.kinds.some(kind => account && (account.planner || LINKS[kind]))
    ) {
      repository
        .run(transaction => enqueue(transaction, written))
        .catch(() => (stale = true));
    }
  });

  return {
    syncNow,
    restart,
    /** Null stops syncing. Rows and their marks stay as they are. */
    setAccount(given: SyncAccount | null) {
      status = given?.userId === account?.userId ? status : NO_SYNC;
      account = given;
      return restart();
    },
    /** There is news, so the network works. A struggling server is spared. */
    nudge() {
      if (status.failure === 'offline') {
        stopTimer();
      }
      later(0);
    },
  };
}
