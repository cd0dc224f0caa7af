import {sql} from 'kysely';
import {HOUR, MINUTE} from '../../src/domain/time/dates';
import {digest} from '../accounts/secrets';
import type {Context} from '../context';
import {Refusal} from './refusal';

/** How often a thing may be tried, counted across instances. */
const ATTEMPTS = {
  /** For one network address. */
  signUp: {max: 100, perMs: HOUR},
  password: {max: 300, perMs: 15 * MINUTE},
  /** For one email from one network address, and from all together. */
  guess: {max: 10, perMs: 15 * MINUTE},
  guessAnywhere: {max: 100, perMs: HOUR},
  /** For one account. */
  addAdmin: {max: 30, perMs: HOUR},
};
type Attempt = keyof typeof ATTEMPTS;

const REQUESTS_A_MINUTE = 3000;

const tooMany = (waitMs: number) =>
  new Refusal('tooManyRequests', 'Too many requests; wait and retry', waitMs);

const keyOf = (attempt: Attempt, who: string) => digest(`${attempt} ${who}`);

export async function countAttempt(
  {db, now, rateLimits}: Context,
  attempt: Attempt,
  who: string,
) {
  if (!rateLimits) {
    return;
  }
  const {max, perMs} = ATTEMPTS[attempt];
  const at = now();
  const running = sql`attempt."expiresAt" > ${at}`;
  const {count, expiresAt} = await db
    .insertInto('attempt')
    .values({key: keyOf(attempt, who), count: 1, expiresAt: at + perMs})
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${running} then attempt.count + 1 else 1 end`,
        expiresAt: sql`case when ${running} then attempt."expiresAt"
          else excluded."expiresAt" end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count > max) {
    throw tooMany(expiresAt - at);
  }
}

export async function forgetAttempts(
  {db}: Context,
  attempt: Attempt,
  who: string,
) {
  await db
    .deleteFrom('attempt')
    .where('key', '=', keyOf(attempt, who))
    .execute();
}

/** Shields one instance from a runaway client, without asking the database. */
export function createThrottle({now, rateLimits}: Context) {
  const counts = new Map<string, number>();
  let endsAt = 0;
  return (ip: string) => {
    if (now() >= endsAt) {
      counts.clear();
      endsAt = now() + MINUTE;
    }
    const count = (counts.get(ip) ?? 0) + 1;
    counts.set(ip, count);
    if (rateLimits && count > REQUESTS_A_MINUTE) {
      throw tooMany(endsAt - now());
    }
  };
}
