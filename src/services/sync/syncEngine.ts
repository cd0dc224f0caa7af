import {LINKS, MAX_WRITES, type SyncReply} from '../../model/api/sync';
import {ApiError, reportUnlessOffline, type Failure} from '../api/apiError';
import {backoffMs, startTimer, type Timer} from '../api/backoff';
import type {Api} from '../api/createApi';
import type {CoreServices} from '../core';
import type {Transaction, WriteReport} from '../db/engine/repository';
import {reportError} from '../errorLog';
import {applyReply} from './applyReply';
import {buildRequest} from './buildRequest';
import {createOutbox} from './outbox';
import {buildBatch, findUnsent, unsentAfter} from './outgoing';
import {projectsOf, readState, saveState, sharedProjects} from './syncState';
import {NO_SYNC, type SyncStatus} from './syncStatus';

type SyncOptions = Pick<CoreServices, 'repository' | 'storage' | 'now'> & {
  api: Pick<Api, 'sync'>;
  onStatus(status: SyncStatus): void;
  timer?: Timer;
};

/** The owner of the open planner, and whether "Sync my planner" is on. */
export interface SyncAccount {
  userId: string;
  planner: boolean;
}

/** One run: exchanges until there is nothing left to send or to pull. */
interface Run {
  /** Downloads the account's planner even though the device's is not sent. */
  fetchesPlanner: boolean;
  /** Where each reply that promised more has left the device. */
  visited: Set<string>;
}

/** Lets the writes of one gesture, or of quick typing, share a request. */
const SETTLE_MS = 300;

/** A reply that promises more must lead somewhere new, or the run would not end. */
function checkProgress({visited}: Run, reply: SyncReply) {
  if (reply.more || reply.restored) {
    const place = reply.restored ? 'restored' : JSON.stringify(reply.cursors);
    if (visited.has(place) || (!reply.restored && reply.updates.length === 0)) {
      throw new ApiError('unavailable', 'The pull makes no progress');
    }
    visited.add(place);
  }
}

/** Sends the outbox and pulls changes, one request at a time. */
export function createSyncEngine(options: SyncOptions) {
  const {repository, now, api, timer = startTimer} = options;
  const outbox = createOutbox(options.storage);
  let loading: Promise<void> | undefined;
  let account: SyncAccount | null = null;
  /** Rises when the account or all rows change; older replies are dropped. */
  let epoch = 0;
  /** Whether unsent rows may be missing from the outbox. */
  let needsRebuild = true;
  let status = NO_SYNC;
  let failures = 0;
  let cancelTimer: (() => void) | undefined;
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Failure | null> | undefined;

  function report(change: Partial<SyncStatus> = {}) {
    const counts = {pending: outbox.size(), rejected: outbox.rejected().length};
    status = account ? {...status, ...change, ...counts} : NO_SYNC;
    options.onStatus(status);
  }

  /** Reads the stored state, and brings the outbox up to date with the rows. */
  async function prepare({read, merge}: Transaction, current: SyncAccount) {
    const {userId, planner} = current;
    let state = await readState(read);
    if (state.userId !== userId) {
      state = {userId, cursors: [], unreadable: []};
      await merge([], [saveState(state)]);
    }
    const reach = {projects: projectsOf(state), planner};
    if (needsRebuild) {
      await (loading ??= outbox.load());
      outbox.rebuild(await findUnsent(read, reach));
      needsRebuild = account !== current;
      report({projects: reach.projects, unreadable: state.unreadable.length});
    }
    return {state, reach};
  }

  /** One request and its reply. Gives whether another is needed. */
  async function exchange(run: Run): Promise<boolean> {
    const [current, started] = [account, epoch];
    if (!current) {
      return false;
    }
    const {body, done} = await repository.run(async transaction => {
      const {read} = transaction;
      const {state, reach} = await prepare(transaction, current);
      const batch = await buildBatch(read, reach, outbox.head(MAX_WRITES));
      const planner =
        reach.planner || (run.fetchesPlanner && batch.writes.length === 0);
      return {
        ...batch,
        body: await buildRequest(read, state, planner, batch.writes),
      };
    });
    const reply = started === epoch && (await api.sync({body}));
    await repository.run(async transaction => {
      if (!reply || started !== epoch) {
        return;
      }
      checkProgress(run, reply);
      const {read} = transaction;
      // Rows that are still unsent afterwards are put back by the write.
      outbox.remove(reply.restored ? [] : done);
      const {state, rejected, reachChanged} = await applyReply(
        transaction,
        body.writes,
        reply,
        now(),
      );
      const reach = {projects: projectsOf(state), planner: current.planner};
      needsRebuild ||= reachChanged;
      outbox.setRejected(
        await findUnsent(read, reach, [...outbox.rejected(), ...rejected]),
      );
      const lost = (await sharedProjects(read))
        .filter(({id}) => !reach.projects.includes(id))
        .map(({id, name}) => ({id, name}));
      report({
        projects: reach.projects,
        lost,
        unreadable: state.unreadable.length,
      });
    });
    // This turn follows the one in which the reply's write fills the outbox.
    await repository.run(
      async transaction => account && prepare(transaction, account),
    );
    if (!reply || started !== epoch) {
      run.visited.clear();
      return true;
    }
    const unfetched = run.fetchesPlanner && !body.planner;
    return reply.more || outbox.size() > 0 || unfetched;
  }

  async function perform(fetchesPlanner: boolean): Promise<Failure | null> {
    const run = {fetchesPlanner, visited: new Set<string>()};
    stopTimer();
    outbox.forgetReturns();
    report({phase: 'syncing'});
    try {
      while (await exchange(run)) {
        // Each exchange stores its own progress.
      }
      failures = 0;
      report({phase: 'upToDate', failure: null, syncedAt: now()});
      return account ? null : 'unauthorized';
    } catch (error) {
      return backOff(error);
    }
  }

  function backOff(error: unknown): Failure {
    const refusal = error instanceof ApiError ? error : undefined;
    const failure = refusal?.failure ?? 'storage';
    reportUnlessOffline('sync', error);
    needsRebuild ||= !refusal;
    stopTimer();
    schedule(Math.max(backoffMs(++failures), refusal?.retryAfterMs ?? 0));
    report({phase: 'backingOff', failure});
    return failure;
  }

  /** Resolves after a run that started after this call, with its failure. */
  function syncNow(): Promise<Failure | null> {
    nextRun ??= lastRun.then(() => {
      nextRun = undefined;
      return perform(false);
    });
    lastRun = Promise.all([lastRun, nextRun]).then(() => undefined);
    return nextRun;
  }

  /** Does nothing while a run is scheduled, so a wait is never cut short. */
  function schedule(ms: number) {
    if (account) {
      cancelTimer ??= timer(syncNow, ms);
    }
  }

  function stopTimer() {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  async function enqueue(
    transaction: Transaction,
    {origin, rows}: WriteReport,
  ) {
    if (!account) {
      return;
    }
    const {reach} = await prepare(transaction, account);
    const refs = await unsentAfter(transaction.read, reach, rows);
    if (refs.length > 0 && origin === 'local') {
      outbox.add(refs);
      schedule(SETTLE_MS);
      report(status.phase === 'upToDate' ? {phase: 'scheduled'} : {});
    } else if (refs.length > 0) {
      // The run that stored the reply goes on to send these.
      outbox.putBack(refs);
      report();
    }
  }

  function storageFailed(error: unknown) {
    reportError('sync', error);
    needsRebuild = true;
  }

  /** Starts afresh from the stored state and the rows. */
  async function restart() {
    epoch++;
    needsRebuild = true;
    failures = 0;
    outbox.forgetReturns();
    stopTimer();
    schedule(0);
    report({phase: 'scheduled', failure: null});
    await repository
      .run(async transaction => account && prepare(transaction, account))
      .catch(storageFailed);
  }

  repository.onWrite(written => {
    if (written.origin === 'replaced') {
      restart();
    } else if (
      written.kinds.some(kind => account && (account.planner || LINKS[kind]))
    ) {
      repository
        .run(transaction => enqueue(transaction, written))
        .catch(storageFailed);
    }
  });

  return {
    syncNow,
    restart,
    /** Null stops syncing. Rows and their dirty fields stay as they are. */
    setAccount(given: SyncAccount | null) {
      status = given?.userId === account?.userId ? status : NO_SYNC;
      account = given;
      return restart();
    },
    /** Downloads the account's planner, and uploads none of the device's. */
    fetchPlanner(): Promise<Failure | null> {
      const fetched = lastRun.then(() => perform(true));
      lastRun = fetched;
      return fetched;
    },
    /** There is news, so the network works. A struggling server is spared. */
    nudge() {
      if (status.failure === 'offline') {
        stopTimer();
      }
      schedule(0);
    },
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
