import type {SelectQueryBuilder} from 'kysely';
import type {Db} from './tables';

/** Tells a user's streams that there is something for them. */
export interface Signal {
  userId: string;
  /** The session that caused it, which knows already. */
  from?: string;
  notice?: boolean;
}

/** A database, and the little that differs between SQLite and PostgreSQL. */
export interface Storage {
  db: Db;
  /** Makes a query hold its rows until the transaction ends. */
  locking<Tables, Table extends keyof Tables, Result>(
    query: SelectQueryBuilder<Tables, Table, Result>,
  ): SelectQueryBuilder<Tables, Table, Result>;
  /** Reaches the listener of every instance, unless a connection is down. */
  signal(signals: Signal[]): void;
  /** The listener gets `missed` after a gap in which signals may be lost. */
  onSignals(listener: (signals: Signal[] | 'missed') => void): void;
  close(): Promise<void>;
}

/** Thrown to start a transaction again. */
export class StaleRead extends Error {}

const DEADLOCK = '40P01';
const MAX_TRIES = 5;

export async function transact<T>(
  {db}: Storage,
  job: (trx: Db) => Promise<T>,
): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction().execute(job);
    } catch (error) {
      const again =
        error instanceof StaleRead ||
        (error as {code?: string}).code === DEADLOCK;
      if (!again || tries === MAX_TRIES) {
        throw error;
      }
    }
  }
}

/** Runs a job on slices that stay under both databases' parameter limits. */
export async function inSlices<T>(
  items: readonly T[],
  job: (slice: T[]) => Promise<unknown>,
  size = 1000,
): Promise<void> {
  for (let at = 0; at < items.length; at += size) {
    await job(items.slice(at, at + size));
  }
}
