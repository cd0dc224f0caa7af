import {DAY} from '../../src/domain/time/dates';
import {INVITE_DAYS, type SHARING_ROUTES} from '../../src/model/api/sharing';
import {MAX_PROJECTS} from '../../src/model/api/sync';
import type {Project} from '../../src/model/project';
import {digest, newToken} from '../accounts/secrets';
import type {Caller, Context, Handlers} from '../context';
import type {Db} from '../db/tables';
import {Refusal} from '../http/refusal';
import {withLedger, type Ledger} from '../sync/ledger';
import {
  createSpace,
  plannerOf,
  projectSpaceOf,
  type Space,
} from '../sync/spaces';
import {amend, dropMember, listMember, membersOf} from './members';

const MAX_MEMBERS = 100;
const MAX_OPEN_INVITES = 200;

const expired = () => new Refusal('inviteExpired', 'Invite expired');
const noProject = () => new Refusal('notFound', 'No such project');

/** Strangers cannot tell a project that exists from one that does not. */
function projectOf(ledger: Ledger, {userId}: Caller, id: string): Space {
  const space = ledger.spacesOf(userId).find(each => each.projectId === id);
  if (!space) {
    throw noProject();
  }
  return space;
}

function checkRoom(ledger: Ledger, {userId}: Caller) {
  if (ledger.spacesOf(userId).length > MAX_PROJECTS) {
    throw new Refusal('limitReached', `At most ${MAX_PROJECTS} projects`);
  }
}

async function projectRow(ledger: Ledger, space: Space) {
  await ledger.load([space.id]);
  return ledger.find(space, space.id)?.row as Project & {deleted: boolean};
}

const findInvite = (db: Db, token: string) =>
  db
    .selectFrom('invite')
    .selectAll()
    .where('id', '=', digest(token))
    .executeTakeFirst();

export function sharingHandlers(
  context: Context,
): Handlers<typeof SHARING_ROUTES> {
  /** An invite is read again under its project's lock, so one person gets it. */
  async function openInvite(token: string, caller: Caller, join: boolean) {
    const {userId} = caller;
    const spaceId = (await findInvite(context.db, token))?.spaceId;
    if (!spaceId) {
      throw expired();
    }
    const job = async (ledger: Ledger) => {
      const {trx, now} = ledger;
      const invite = await findInvite(trx, token);
      const space = ledger.locked.get(spaceId);
      if (!invite || !space) {
        throw expired();
      }
      const member = ledger.spacesOf(userId).includes(space);
      const usable = invite.usedBy === null && invite.expiresAt > now;
      if (!usable && !(member && invite.usedBy === userId)) {
        throw expired();
      }
      if (join && !member) {
        checkRoom(ledger, caller);
        if ((await membersOf(ledger, space)).length >= MAX_MEMBERS) {
          throw new Refusal('limitReached', `At most ${MAX_MEMBERS} members`);
        }
        await trx
          .updateTable('invite')
          .set({usedBy: userId})
          .where('id', '=', invite.id)
          .execute();
        await trx.insertInto('access').values({userId, spaceId}).execute();
        await listMember(ledger, space, caller);
      }
      const {id: projectId, name, color} = await projectRow(ledger, space);
      const owner = await trx
        .selectFrom('account')
        .select('name')
        .where('id', '=', space.ownerId)
        .executeTakeFirstOrThrow();
      const joined = join || member;
      return {projectId, name, color, ownerName: owner.name, joined};
    };
    return withLedger(context, [userId], job, spaceId);
  }

  return {
    shareProject: ({params: {id}, body, caller}) =>
      withLedger(context, [caller.userId], async ledger => {
        const {userId} = caller;
        const key = projectSpaceOf(id);
        const planner = ledger.locked.get(plannerOf(userId));
        if (!planner || ledger.locked.get(key)?.ownerId === userId) {
          return {};
        }
        checkRoom(ledger, caller);
        const space = await createSpace(ledger.trx, key, userId, id);
        if (!space) {
          throw new Refusal('projectTaken', 'Another account shares it');
        }
        // What a synced planner holds of the project moves over.
        await ledger.load([key]);
        const synced = ledger.find(planner, key);
        const parts = await ledger.children(planner, [key]);
        const items = await ledger.children(
          planner,
          parts.map(part => part.key),
        );
        await ledger.drop(planner, [
          ...(synced ? [synced] : []),
          ...parts,
          ...items,
        ]);
        const row = {...body, id, deleted: false};
        const project = synced ?? {
          kind: 'project',
          id,
          row,
          stamps: {'*': 0},
          by: userId,
        };
        amend(ledger, space, project, {shared: true, ownerId: userId});
        await listMember(ledger, space, caller);
        [...parts, ...items].forEach(entry => ledger.put(space, entry));
        return {};
      }),

    createInvite: ({params: {id}, caller}) =>
      withLedger(context, [caller.userId], async ledger => {
        const {trx, now} = ledger;
        const space = projectOf(ledger, caller, id);
        if (space.ownerId !== caller.userId) {
          throw new Refusal('forbidden', 'Only the owner invites');
        }
        if ((await projectRow(ledger, space)).deleted) {
          throw noProject();
        }
        const open = await trx
          .selectFrom('invite')
          .select('id')
          .where('spaceId', '=', space.id)
          .where('usedBy', 'is', null)
          .where('expiresAt', '>', now)
          .execute();
        if (open.length >= MAX_OPEN_INVITES) {
          throw new Refusal('limitReached', 'Too many open invites');
        }
        const token = newToken();
        const expiresAt = now + INVITE_DAYS * DAY;
        await trx
          .insertInto('invite')
          .values({id: digest(token), spaceId: space.id, expiresAt})
          .execute();
        return {token, expiresAt};
      }),

    readInvite: ({params, caller}) => openInvite(params.token, caller, false),
    joinProject: ({params, caller}) => openInvite(params.token, caller, true),

    removeMember: ({params: {id, userId}, caller}) =>
      withLedger(context, [caller.userId], async ledger => {
        const space = projectOf(ledger, caller, id);
        if (![userId, space.ownerId].includes(caller.userId)) {
          throw new Refusal('forbidden', 'Only the owner removes others');
        }
        if (userId === space.ownerId) {
          throw new Refusal('ownerStays', 'The owner cannot leave');
        }
        if ((await membersOf(ledger, space)).includes(userId)) {
          await dropMember(ledger, space, userId);
        }
        return {};
      }),
  };
}
