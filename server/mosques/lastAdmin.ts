import type {Db} from '../db/tables';
import {Refusal} from '../http/refusal';

/** An account cannot be deleted while a mosque would be left with no admin. */
export async function refuseLastAdmin(trx: Db, userId: string) {
  const alone = await trx
    .selectFrom('mosqueAdmin')
    .select('mosqueId')
    .where(
      'mosqueId',
      'in',
      trx
        .selectFrom('mosqueAdmin')
        .select('mosqueId')
        .where('userId', '=', userId),
    )
    .groupBy('mosqueId')
    .having(({fn}) => fn.countAll(), '=', 1)
    .executeTakeFirst();
  if (alone) {
    throw new Refusal('lastAdmin', 'Hand your mosque over or remove it first');
  }
}
