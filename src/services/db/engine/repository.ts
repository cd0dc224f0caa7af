import type {Instant} from '../../../model/basics';
import type {Change} from '../../../model/change';
import {KINDS, type Kind} from '../../../model/entities';
import type {Database, Statement} from './database';
import {keepTitles} from './keepTitles';
import {migrate} from './migrate';
import {createReader, type Reader} from './reader';
import {recentReads} from './recentReads';
import {
  applyEdits,
  localEdit,
  storeRows,
  type RowEdit,
  type WrittenRow,
} from './writer';

export interface WriteReport {
  /** `local` is a user's action; `replaced` is a write that names no rows. */
  origin: 'local' | 'remote' | 'replaced';
  kinds: Kind[];
  rows: WrittenRow[];
}

/** What a job may do while it has the database to itself. */
export interface Transaction {
  read: Reader;
  /** Stores a user's changes in one batch, with further statements. */
  commit(changes: readonly Change[], also?: Statement[]): Promise<void>;
  /** Stores edits that bring their own stamps, with further statements. */
  merge(edits: readonly RowEdit[], also?: Statement[]): Promise<void>;
  /** Runs statements that bypass the row layer, which may change any row. */
  replace(statements: Statement[]): Promise<void>;
}

export interface Repository {
  /** Jobs run one at a time, in order. A job must not wait for another. */
  run<T>(job: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Reads keep their place among the jobs, and run side by side. */
  read<T>(job: (read: Reader) => Promise<T>): Promise<T>;
  /** Calls the listener after each stored batch. Returns its remover. */
  onWrite(listener: (report: WriteReport) => void): () => void;
}

const ignore = () => undefined;

export async function openRepository(
  db: Database,
  now: () => Instant,
): Promise<Repository> {
  await migrate(db);
  const {fresh, reusing: read, forget} = recentReads(createReader(db));
  const batch = (statements: Statement[]) =>
    db.batch(statements).finally(forget);
  const listeners = new Set<(report: WriteReport) => void>();
  const report = (written: WriteReport) =>
    listeners.forEach(listener => listener(written));

  async function write(
    origin: WriteReport['origin'],
    edits: readonly RowEdit[],
    also: Statement[] = [],
  ) {
    const rows = await keepTitles(read, await applyEdits(read, edits));
    const statements = [...(await storeRows(read, rows)), ...also];
    if (statements.length > 0) {
      await batch(statements);
      report({origin, rows, kinds: [...new Set(rows.map(row => row.kind))]});
    }
  }

  const transaction: Transaction = {
    read,
    commit: (changes, also) => {
      const at = now();
      return write(
        'local',
        changes.map(change => localEdit(change, at)),
        also,
      );
    },
    merge: (edits, also) => write('remote', edits, also),
    replace: async statements => {
      await batch(statements);
      report({origin: 'replaced', rows: [], kinds: KINDS});
    },
  };

  const settled = (job: Promise<unknown>) => job.then(ignore, ignore);
  let lastRun = Promise.resolve();
  let lastJob = Promise.resolve();

  return {
    run: job => {
      const result = lastJob.then(() => job(transaction));
      lastJob = lastRun = settled(result);
      return result;
    },
    read: job => {
      const result = lastRun.then(() => job(fresh));
      lastJob = settled(Promise.all([lastJob, settled(result)]));
      return result;
    },
    onWrite: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
