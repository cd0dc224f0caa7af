import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {foldText} from '../../src/domain/fold';
import {addMonths} from '../../src/domain/time/dates';
import {checkOrder} from '../../src/domain/timetable/checkOrder';
import type {MOSQUE_ROUTES} from '../../src/model/api/mosques';
import type {Mosque, TimetableDay} from '../../src/model/mosque';
import type {Caller, Context, Handlers} from '../context';
import {transact} from '../db/storage';
import type {Db} from '../db/tables';
import {countAttempt} from '../http/limits';
import {Refusal} from '../http/refusal';

const MAX_RESULTS = 30;
const MAX_MOSQUES = 20;
const MAX_ADMINS = 20;

const wordsOf = ({name, city}: Pick<Mosque, 'name' | 'city'>) =>
  foldText(`${name} ${city}`);

const mosques = (db: Db) => db.selectFrom('mosque').selectAll('mosque');

const administered = (db: Db, userId: string) =>
  mosques(db)
    .innerJoin('mosqueAdmin', 'mosqueId', 'id')
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();

const adminsOf = (db: Db, mosqueId: string) =>
  db
    .selectFrom('mosqueAdmin')
    .innerJoin('account', 'id', 'userId')
    .select(['userId', 'name', 'email'])
    .where('mosqueId', '=', mosqueId)
    .orderBy('email')
    .execute();

function found<T>(mosque: T | undefined): T {
  if (!mosque) {
    throw new Refusal('notFound', 'No such mosque');
  }
  return mosque;
}

function refuseImpossible(days: TimetableDay[]) {
  if (new Set(days.map(day => day.date)).size < days.length) {
    throw new Refusal('invalid', 'A date is given twice');
  }
  const problems = checkOrder(days).map(
    ({date, prayer, kind, time, code}) =>
      `${date} ${prayer} ${kind} ${time}: ${code}`,
  );
  if (problems.length > 0) {
    throw new Refusal('impossibleTimes', problems.slice(0, 20).join('; '));
  }
}

export function mosqueHandlers(
  context: Context,
): Handlers<typeof MOSQUE_ROUTES> {
  const {db, now, locking} = context;

  const getMosque = async (id: string) =>
    found(await mosques(db).where('id', '=', id).executeTakeFirst());

  /** Runs a job while the mosque is locked, if the caller is its admin. */
  const asAdmin = <T>(
    id: string,
    caller: Caller,
    job: (trx: Db, admins: {userId: string}[]) => Promise<T>,
  ) =>
    transact(context, async trx => {
      found(
        await locking(mosques(trx).where('id', '=', id)).executeTakeFirst(),
      );
      const admins = await adminsOf(trx, id);
      if (!admins.some(admin => admin.userId === caller.userId)) {
        throw new Refusal('forbidden', "Only the mosque's admins may do this");
      }
      return job(trx, admins);
    });

  const update = (
    trx: Db,
    id: string,
    fields: Partial<Mosque & {words: string}>,
  ) =>
    trx
      .updateTable('mosque')
      .set(fields)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();

  return {
    // Folded text has letters and digits only, so none of LIKE's wildcards.
    searchMosques: ({query}) =>
      foldText(query.q)
        .split(' ')
        .reduce(
          (search, word) => search.where('words', 'like', `%${word}%`),
          mosques(db),
        )
        .orderBy(sql`coalesce("publishedAt", 0)`, 'desc')
        .orderBy('name')
        .limit(MAX_RESULTS)
        .execute(),

    getMosque: ({params}) => getMosque(params.id),

    async getMosqueDays({params, query: {month, months = 1}}) {
      const {id: mosqueId, timeZone} = await getMosque(params.id);
      const days = await db
        .selectFrom('mosqueDay')
        .selectAll()
        .where('mosqueId', '=', mosqueId)
        .where('date', '>=', `${month}-01`)
        .where('date', '<', `${addMonths(month, months)}-01`)
        .orderBy('date')
        .execute();
      return days.map(day => ({
        ...day,
        id: `${mosqueId}/${day.date}`,
        timeZone,
        times: JSON.parse(day.times),
      }));
    },

    myMosques: ({caller}) => administered(db, caller.userId),

    createMosque: ({body, caller: {userId}}) =>
      transact(context, async trx => {
        if ((await administered(trx, userId)).length >= MAX_MOSQUES) {
          throw new Refusal('limitReached', `At most ${MAX_MOSQUES} mosques`);
        }
        const id = randomUUID();
        const mosque = {...body, id, publishedAt: null, words: wordsOf(body)};
        await trx.insertInto('mosque').values(mosque).execute();
        await trx
          .insertInto('mosqueAdmin')
          .values({mosqueId: id, userId})
          .execute();
        return mosque;
      }),

    updateMosque: ({params: {id}, body, caller}) =>
      asAdmin(id, caller, trx =>
        update(trx, id, {...body, words: wordsOf(body)}),
      ),

    deleteMosque: ({params: {id}, caller}) =>
      asAdmin(id, caller, async (trx, admins) => {
        if (admins.length > 1) {
          throw new Refusal('forbidden', 'The mosque has other admins');
        }
        await trx.deleteFrom('mosque').where('id', '=', id).execute();
        return {};
      }),

    publishMosqueDays: ({params: {id}, body: {days, withdrawn = []}, caller}) =>
      asAdmin(id, caller, async trx => {
        refuseImpossible(days);
        const publishedAt = now();
        await trx
          .deleteFrom('mosqueDay')
          .where('mosqueId', '=', id)
          .where('date', 'in', [...withdrawn, ...days.map(day => day.date)])
          .execute();
        const rows = days.map(day => ({
          mosqueId: id,
          date: day.date,
          times: JSON.stringify(day),
          publishedAt,
        }));
        if (rows.length > 0) {
          await trx.insertInto('mosqueDay').values(rows).execute();
        }
        return update(trx, id, {publishedAt});
      }),

    getMosqueAdmins: ({params: {id}, caller}) =>
      asAdmin(id, caller, trx => adminsOf(trx, id)),

    async addMosqueAdmin({params: {id}, body, caller}) {
      await countAttempt(context, 'addAdmin', caller.userId);
      return asAdmin(id, caller, async (trx, admins) => {
        if (admins.length >= MAX_ADMINS) {
          throw new Refusal('limitReached', `At most ${MAX_ADMINS} admins`);
        }
        const account = await trx
          .selectFrom('account')
          .select('id')
          .where('email', '=', body.email)
          .executeTakeFirst();
        if (!account) {
          throw new Refusal('unknownAccount', 'No account has this email');
        }
        await trx
          .insertInto('mosqueAdmin')
          .values({mosqueId: id, userId: account.id})
          .onConflict(conflict => conflict.doNothing())
          .execute();
        return adminsOf(trx, id);
      });
    },

    removeMosqueAdmin: ({params: {id, userId}, caller}) =>
      asAdmin(id, caller, async (trx, admins) => {
        if (admins.every(admin => admin.userId === userId)) {
          throw new Refusal('lastAdmin', 'A mosque needs one admin');
        }
        await trx
          .deleteFrom('mosqueAdmin')
          .where('mosqueId', '=', id)
          .where('userId', '=', userId)
          .execute();
        return adminsOf(trx, id);
      }),
  };
}
