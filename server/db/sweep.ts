import {DAY} from '../../src/domain/time/dates';
import {LIFETIME_MS} from '../accounts/sessions';
import type {Context} from '../context';

/** Deletes what has expired, and what only an ended session could ask for. */
export async function sweep({db, now}: Pick<Context, 'db' | 'now'>) {
  for (const table of ['session', 'attempt', 'invite'] as const) {
    await db
      .deleteFrom(table)
      .where('expiresAt', '<', now() - DAY)
      .execute();
  }
  for (const table of ['pastCommit', 'assignment'] as const) {
    await db
      .deleteFrom(table)
      .where('createdAt', '<', now() - LIFETIME_MS)
      .execute();
  }
}
