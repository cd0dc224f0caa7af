import {DAY} from '../../src/domain/time/dates';
import {INVITE_DAYS, type INVITE_ROUTES} from '../../src/model/api/sharing';
import type {Project} from '../../src/model/project';
import {digest, newToken} from '../accounts/secrets';
import type {Caller, Context, Handlers} from '../context';
import type {Db} from '../db/tables';
import {Refusal} from '../http/refusal';
import type {Space} from '../sync/spaces';
import {inSyncTransaction, type SyncTransaction} from '../sync/transaction';
import {listMember, membersOf} from './members';
import {checkRoom, noProject, projectOf} from './projects';

const MAX_MEMBERS = 100;
const MAX_OPEN_INVITES = 200;

const expired = () => new Refusal('inviteExpired', 'Invite expired');

async function projectRow(txn: SyncTransaction, space: Space) {
  await txn.load([space.id]);
  return txn.find(space, space.id)?.row as Project & {deleted: boolean};
}

const findInvite = (db: Db, token: string) =>
  db
    .selectFrom('invite')
    .selectAll()
    .where('id', '=', digest(token))
    .executeTakeFirst();

const openInvites = ({trx, now}: SyncTransaction, space: Space) =>
  trx
    .selectFrom('invite')
    .select(['id', 'expiresAt'])
    .where('spaceId', '=', space.id)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();

export function inviteHandlers(
  context: Context,
): Handlers<typeof INVITE_ROUTES> {
  const asOwner = <T>(
    id: string,
    caller: Caller,
    job: (txn: SyncTransaction, space: Space) => Promise<T>,
  ) =>
    inSyncTransaction(context, [caller.userId], async txn => {
      const space = projectOf(txn, caller, id);
      if (space.ownerId !== caller.userId) {
        throw new Refusal('forbidden', 'Only the owner manages invites');
      }
      return job(txn, space);
    });

  /** An invite is read again under its project's lock, so one person gets it. */
  async function openInvite(token: string, caller: Caller, join: boolean) {
    const {userId} = caller;
    const spaceId = (await findInvite(context.db, token))?.spaceId;
    if (!spaceId) {
      throw expired();
    }
    const job = async (txn: SyncTransaction) => {
      const {trx, now} = txn;
      const invite = await findInvite(trx, token);
      const space = txn.locked.get(spaceId);
      if (!invite || !space) {
        throw expired();
      }
      const member = txn.spacesOf(userId).includes(space);
      const usable = invite.usedBy === null && invite.expiresAt > now;
      if (!usable && !(member && invite.usedBy === userId)) {
        throw expired();
      }
      if (join && !member) {
        checkRoom(txn, caller);
        if ((await membersOf(txn, space)).length >= MAX_MEMBERS) {
          throw new Refusal('limitReached', `At most ${MAX_MEMBERS} members`);
        }
        await trx
          .updateTable('invite')
          .set({usedBy: userId})
          .where('id', '=', invite.id)
          .execute();
        await trx.insertInto('access').values({userId, spaceId}).execute();
        await listMember(txn, space, caller);
      }
      const {id: projectId, name, color} = await projectRow(txn, space);
      const owner = await trx
        .selectFrom('account')
        .select('name')
        .where('id', '=', space.ownerId)
        .executeTakeFirstOrThrow();
      const joined = join || member;
      return {projectId, name, color, ownerName: owner.name, joined};
    };
    return inSyncTransaction(context, [userId], job, spaceId);
  }

  return {
    createInvite: ({params, caller}) =>
      asOwner(params.id, caller, async (txn, space) => {
        if ((await projectRow(txn, space)).deleted) {
          throw noProject();
        }
        if ((await openInvites(txn, space)).length >= MAX_OPEN_INVITES) {
          throw new Refusal('limitReached', 'Too many open invites');
        }
        const token = newToken();
        const expiresAt = txn.now + INVITE_DAYS * DAY;
        await txn.trx
          .insertInto('invite')
          .values({id: digest(token), spaceId: space.id, expiresAt})
          .execute();
        return {token, expiresAt};
      }),

    listInvites: ({params, caller}) => asOwner(params.id, caller, openInvites),

    revokeInvite: ({params, caller}) =>
      asOwner(params.id, caller, async ({trx}, space) => {
        await trx
          .deleteFrom('invite')
          .where('spaceId', '=', space.id)
          .where('id', '=', params.inviteId)
          .execute();
        return {};
      }),

    readInvite: ({params, caller}) => openInvite(params.token, caller, false),
    joinProject: ({params, caller}) => openInvite(params.token, caller, true),
  };
}
