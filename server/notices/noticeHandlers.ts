import {
  MAX_NOTICES_AT_ONCE,
  type Assignment,
  type NOTICE_ROUTES,
} from '../../src/model/api/notices';
import type {Context, Handlers} from '../context';
import {transact} from '../db/storage';
import type {Db} from '../db/tables';

/**
 * The notices that a device has yet to confirm: those made since it
 * registered, and older ones that no device of the user has shown.
 */
export async function pendingNotices(
  db: Db,
  sessionId: string,
): Promise<Assignment[]> {
  const confirmed = db
    .selectFrom('receipt')
    .select('assignmentId')
    .where('sessionId', '=', sessionId);
  const notices = await db
    .selectFrom('session')
    .innerJoin('assignment', 'assignment.userId', 'session.userId')
    .select('data')
    .where('session.id', '=', sessionId)
    .where('assignment.id', 'not in', confirmed)
    .where(({or, eb, ref}) =>
      or([
        eb('announced', '=', 0),
        eb('createdAt', '>=', ref('registeredAt').$notNull()),
      ]),
    )
    .orderBy('createdAt')
    .limit(MAX_NOTICES_AT_ONCE)
    .execute();
  return notices.map(({data}) => JSON.parse(data));
}

export function noticeHandlers(
  context: Context,
): Handlers<typeof NOTICE_ROUTES> {
  const {db, now} = context;
  return {
    async registerDevice({caller}) {
      await db
        .updateTable('session')
        .set({registeredAt: now()})
        .where('id', '=', caller.sessionId)
        .where('registeredAt', 'is', null)
        .execute();
      return {};
    },

    listNotices: ({caller}) => pendingNotices(db, caller.sessionId),

    confirmNotices: ({caller: {userId, sessionId}, body}) =>
      transact(context, async trx => {
        const own = await trx
          .updateTable('assignment')
          .set({announced: 1})
          .where('userId', '=', userId)
          .where('id', 'in', body.ids)
          .returning('id')
          .execute();
        if (own.length > 0) {
          await trx
            .insertInto('receipt')
            .values(own.map(({id}) => ({sessionId, assignmentId: id})))
            .onConflict(conflict => conflict.doNothing())
            .execute();
        }
        return {};
      }),
  };
}
