import {createHmac} from 'node:crypto';
import {mergeFields} from '../../src/domain/merge';
import {nextStamp, stampOf} from '../../src/domain/stamps';
import type {Removal} from '../../src/model/api/sync';
import type {Instant} from '../../src/model/basics';
import type {Fields} from '../../src/model/kind';
import {ERASED} from '../../src/model/texts';
import type {Caller} from '../context';
import type {SyncTransaction} from '../sync/transaction';
import {memberKeyOf, type Entry, type Space} from '../sync/spaces';

/** A change of the server's own, which outranks all that the row has seen. */
export function amend(
  txn: SyncTransaction,
  space: Space,
  entry: Entry,
  set: Fields,
) {
  const {row, stamps} = mergeFields(
    {row: entry.row ?? {}, stamps: entry.stamps},
    {row: set, stamps: {'*': nextStamp(entry.stamps, txn.now)}},
  );
  txn.put(space, {...entry, row, stamps});
}

/** Writes the row by which devices list a member. */
export async function listMember(
  txn: SyncTransaction,
  space: Space,
  {userId, name}: Pick<Caller, 'userId' | 'name'>,
) {
  const {projectId, ownerId} = space;
  const id = `${projectId}/${userId}`;
  const role = userId === ownerId ? 'owner' : 'member';
  const row = {
    id,
    projectId,
    userId,
    name,
    role,
    joinedAt: txn.now,
    removalProof: null,
    deleted: false,
  };
  const key = memberKeyOf(projectId, userId);
  await txn.load([key]);
  txn.put(space, {
    kind: 'member',
    id,
    row,
    stamps: {'*': nextStamp(txn.find(space, key)?.stamps, txn.now)},
    by: userId,
  });
}

export const membersOf = async ({trx}: SyncTransaction, space: Space) => {
  const rows = await trx
    .selectFrom('access')
    .select('userId')
    .where('spaceId', '=', space.id)
    .execute();
  return rows.map(row => row.userId);
};

async function signRemoval(
  {trx}: SyncTransaction,
  {projectId}: Space,
  userId: string,
  at: Instant,
) {
  const {key} = await trx
    .selectFrom('secret')
    .select('key')
    .executeTakeFirstOrThrow();
  return createHmac('sha256', key)
    .update(JSON.stringify([projectId, userId, at]))
    .digest('base64url');
}

/**
 * Ends a member's access and notices, and frees their open tasks. Their deleted
 * row stays as the record that they were removed.
 */
export async function dropMember(
  txn: SyncTransaction,
  space: Space,
  userId: string,
) {
  const {trx} = txn;
  await trx
    .deleteFrom('access')
    .where('userId', '=', userId)
    .where('spaceId', '=', space.id)
    .execute();
  txn.revoke(userId, space);
  await trx
    .deleteFrom('assignment')
    .where('spaceId', '=', space.id)
    .where('userId', '=', userId)
    .execute();
  for (const entry of await txn.children(space, [space.id])) {
    if (entry.kind === 'member' && entry.row?.userId === userId) {
      const at = nextStamp(entry.stamps, txn.now);
      const removalProof = await signRemoval(txn, space, userId, at);
      amend(txn, space, entry, {deleted: true, removalProof});
    } else if (
      entry.row?.assigneeId === userId &&
      entry.row.status === 'open'
    ) {
      amend(txn, space, entry, {assigneeId: null});
    }
  }
}

const revokeInvites = ({trx}: SyncTransaction, space: Space) =>
  trx
    .deleteFrom('invite')
    .where('spaceId', '=', space.id)
    .where('usedBy', 'is', null)
    .execute();

/** Whoever is put out may hold any of the open links, so those end as well. */
export async function removeMember(
  txn: SyncTransaction,
  space: Space,
  caller: Caller,
  userId: string,
) {
  if ((await membersOf(txn, space)).includes(userId)) {
    await dropMember(txn, space, userId);
    if (userId !== caller.userId) {
      await revokeInvites(txn, space);
    }
  }
}

/**
 * Carries out again a removal that a restore has undone. The owner and the
 * removed member are believed; any other member brings the server's signature.
 */
export async function repeatRemoval(
  txn: SyncTransaction,
  caller: Caller,
  {projectId, userId, at, proof}: Removal,
) {
  const space = txn
    .spacesOf(caller.userId)
    .find(each => each.projectId === projectId);
  if (!space || userId === space.ownerId) {
    return;
  }
  const key = memberKeyOf(projectId, userId);
  await txn.load([key]);
  const member = txn.find(space, key);
  if (member && stampOf(member.stamps, 'deleted') >= at) {
    return;
  }
  const isSigned = proof === (await signRemoval(txn, space, userId, at));
  if (isSigned || (member && [userId, space.ownerId].includes(caller.userId))) {
    // One who joined after the copy has no row in it, but their link is open again.
    if (!member) {
      await listMember(txn, space, {userId, name: ERASED});
    }
    await dropMember(txn, space, userId);
    await revokeInvites(txn, space);
  }
}

/** A deleted project stays for its owner's other devices alone. */
export async function closeProject(txn: SyncTransaction, space: Space) {
  await revokeInvites(txn, space);
  for (const userId of await membersOf(txn, space)) {
    if (userId !== space.ownerId) {
      await dropMember(txn, space, userId);
    }
  }
}
