import {randomUUID} from 'node:crypto';
import type {ACCOUNT_ROUTES} from '../../src/model/api/accounts';
import type {Caller, Context, Handlers} from '../context';
import {transact} from '../db/storage';
import {countAttempt, forgetAttempts} from '../http/limits';
import {Refusal} from '../http/refusal';
import {refuseLastAdmin} from '../mosques/lastAdmin';
import {dropMember} from '../sharing/members';
import {inSyncTransaction} from '../sync/transaction';
import {createSpace, plannerOf} from '../sync/spaces';
import {
  hashPassword,
  matchesPassword,
  newRecoveryCode,
  recoveryDigest,
} from './secrets';
import {startSession} from './sessions';

export function accountHandlers(
  context: Context,
): Handlers<typeof ACCOUNT_ROUTES> {
  const {db, now, passwordCost} = context;
  const accounts = db.selectFrom('account').selectAll();

  /**
   * Guesses are counted before they are checked, so none slip in at once. They
   * count against one password, so a new one starts with a clean slate.
   */
  async function withPassword(email: string, password: string, ip: string) {
    await countAttempt(context, 'password', ip);
    const account = await accounts
      .where('email', '=', email)
      .executeTakeFirst();
    const target = account?.passwordHash || email;
    await countAttempt(context, 'guess', `${target} ${ip}`);
    await countAttempt(context, 'guessAnywhere', target);
    if (!account) {
      // Takes as long as a wrong password does.
      await hashPassword(password, passwordCost);
    } else if (await matchesPassword(password, account.passwordHash)) {
      await forgetAttempts(context, 'guess', `${target} ${ip}`);
      return account;
    }
    return undefined;
  }

  /** Holding a signed-in device is not enough to take the account over. */
  async function confirmPassword(
    {userId}: Caller,
    password: string,
    ip: string,
  ) {
    const {email} = await accounts
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (!(await withPassword(email, password, ip))) {
      throw new Refusal('wrongPassword', 'Wrong password');
    }
  }

  async function newSecrets(password: string) {
    const recoveryCode = newRecoveryCode();
    const passwordHash = await hashPassword(password, passwordCost);
    const recoveryHash = recoveryDigest(recoveryCode);
    return {recoveryCode, hashes: {passwordHash, recoveryHash}};
  }

  return {
    async signUp({body: {email, password, name}, ip}) {
      await countAttempt(context, 'signUp', ip);
      const {recoveryCode, hashes} = await newSecrets(password);
      return transact(context, async trx => {
        const shown = name ?? email.slice(0, email.indexOf('@'));
        const account = await trx
          .insertInto('account')
          .values({id: randomUUID(), email, name: shown, ...hashes})
          .onConflict(conflict => conflict.column('email').doNothing())
          .returningAll()
          .executeTakeFirst();
        if (!account) {
          throw new Refusal('emailTaken', 'This email has an account');
        }
        await createSpace(trx, plannerOf(account.id), account.id, null);
        return {...(await startSession(trx, account, now())), recoveryCode};
      });
    },

    async signIn({body: {email, password}, ip}) {
      const account = await withPassword(email, password, ip);
      if (!account) {
        throw new Refusal('wrongCredentials', 'Wrong email or password');
      }
      return startSession(db, account, now());
    },

    async recover({body, ip}) {
      await countAttempt(context, 'password', ip);
      const {recoveryCode, hashes} = await newSecrets(body.password);
      return transact(context, async trx => {
        const account = await trx
          .updateTable('account')
          .set(hashes)
          .where('email', '=', body.email)
          .where('recoveryHash', '=', recoveryDigest(body.recoveryCode))
          .returningAll()
          .executeTakeFirst();
        if (!account) {
          throw new Refusal('wrongCredentials', 'Wrong email or recovery code');
        }
        await trx
          .deleteFrom('session')
          .where('userId', '=', account.id)
          .execute();
        return {...(await startSession(trx, account, now())), recoveryCode};
      });
    },

    async changePassword({body, caller, ip}) {
      await confirmPassword(caller, body.password, ip);
      const passwordHash = await hashPassword(body.newPassword, passwordCost);
      return transact(context, async trx => {
        await trx
          .updateTable('account')
          .set({passwordHash})
          .where('id', '=', caller.userId)
          .execute();
        await trx
          .deleteFrom('session')
          .where('userId', '=', caller.userId)
          .where('id', '<>', caller.sessionId)
          .execute();
        return {};
      });
    },

    async renewRecoveryCode({body, caller, ip}) {
      await confirmPassword(caller, body.password, ip);
      const recoveryCode = newRecoveryCode();
      await db
        .updateTable('account')
        .set({recoveryHash: recoveryDigest(recoveryCode)})
        .where('id', '=', caller.userId)
        .execute();
      return {recoveryCode};
    },

    async readAccount({caller}) {
      const {size} = await db
        .selectFrom('space')
        .select('size')
        .where('id', '=', plannerOf(caller.userId))
        .executeTakeFirstOrThrow();
      return {hasPlanner: size > 0};
    },

    async signOut({caller}) {
      await db
        .deleteFrom('session')
        .where('id', '=', caller.sessionId)
        .execute();
      return {};
    },

    async deleteAccount({body, caller, ip}) {
      const {userId} = caller;
      await confirmPassword(caller, body.password, ip);
      await inSyncTransaction(context, [userId], async txn => {
        await refuseLastAdmin(txn.trx, userId);
        for (const space of txn.spacesOf(userId)) {
          if (space.ownerId === userId) {
            await txn.wakeMembers(space);
          } else {
            await dropMember(txn, space, userId);
          }
        }
        await txn.trx.deleteFrom('account').where('id', '=', userId).execute();
      });
      return {};
    },
  };
}
