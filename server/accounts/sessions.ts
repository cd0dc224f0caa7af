import {DAY} from '../../src/domain/time/dates';
import type {Session} from '../../src/model/api/accounts';
import type {Instant} from '../../src/model/basics';
import {createBatcher} from '../batcher';
import type {Caller, Context} from '../context';
import type {Db, Tables} from '../db/tables';
import {Refusal} from '../http/refusal';
import {digest, newToken} from './secrets';

/** A session ends when it has not been used for this long. */
export const LIFETIME_MS = 90 * DAY;
const MAX_SESSIONS = 50;

/** Past the limit, the sessions that were idle longest end. */
export async function startSession(
  db: Db,
  {id: userId, email, name}: Tables['account'],
  now: Instant,
): Promise<Session> {
  const ofUser = db.selectFrom('session').where('userId', '=', userId);
  const kept = ofUser
    .select('id')
    .orderBy('expiresAt', 'desc')
    .limit(MAX_SESSIONS - 1);
  await db
    .deleteFrom('session')
    .where('userId', '=', userId)
    .where('id', 'not in', kept)
    .execute();
  const token = newToken();
  const expiresAt = now + LIFETIME_MS;
  await db
    .insertInto('session')
    .values({id: digest(token), userId, expiresAt})
    .execute();
  return {token, userId, email, name};
}

export type Authenticate = (authorization?: string) => Promise<Caller>;

export function createAuthenticator({db, now}: Context): Authenticate {
  async function findCallers(ids: string[]) {
    const at = now();
    const found = await db
      .selectFrom('session')
      .innerJoin('account', 'account.id', 'session.userId')
      .select(['session.id as sessionId', 'userId', 'name', 'expiresAt'])
      .where('session.id', 'in', ids)
      .where('expiresAt', '>', at)
      .execute();
    const aging = found
      .filter(session => session.expiresAt < at + LIFETIME_MS - DAY)
      .map(session => session.sessionId);
    if (aging.length > 0) {
      await db
        .updateTable('session')
        .set({expiresAt: at + LIFETIME_MS})
        .where('id', 'in', aging)
        .execute();
    }
    const byId = new Map(found.map(session => [session.sessionId, session]));
    return ids.map(id => byId.get(id));
  }
  const findCaller = createBatcher(findCallers, {size: 500, lanes: 1});

  return async authorization => {
    const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = token && (await findCaller(digest(token)));
    if (!caller) {
      throw new Refusal('unauthorized', 'Sign in first');
    }
    return caller;
  };
}
