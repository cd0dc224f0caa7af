import {mergeFields, type Fields} from '../../src/domain/merge';
import {nextStamp} from '../../src/domain/stamps';
import type {Caller} from '../context';
import type {Ledger} from '../sync/ledger';
import {keyOf, type Entry, type Space} from '../sync/spaces';

/** A change of the server's own, which outranks all that the row has seen. */
export function amend(ledger: Ledger, space: Space, entry: Entry, set: Fields) {
  const {row, stamps} = mergeFields(
    {row: entry.row ?? {}, stamps: entry.stamps},
    {row: set, stamps: {'*': nextStamp(entry.stamps, ledger.now)}},
  );
  ledger.put(space, {...entry, row, stamps});
}

/** Writes the row by which devices list a member. */
export async function listMember(ledger: Ledger, space: Space, caller: Caller) {
  const {projectId, ownerId} = space;
  const {userId, name} = caller;
  const id = `${projectId}/${userId}`;
  const role = userId === ownerId ? 'owner' : 'member';
  const row = {
    id,
    projectId,
    userId,
    name,
    role,
    joinedAt: ledger.now,
    deleted: false,
  };
  await ledger.load([keyOf('member', id)]);
  ledger.put(space, {
    kind: 'member',
    id,
    row,
    stamps: {'*': ledger.now},
    by: userId,
  });
}

export const membersOf = async ({trx}: Ledger, space: Space) => {
  const rows = await trx
    .selectFrom('access')
    .select('userId')
    .where('spaceId', '=', space.id)
    .execute();
  return rows.map(row => row.userId);
};

/** Ends a member's access and notices, and frees their open tasks. */
export async function dropMember(ledger: Ledger, space: Space, userId: string) {
  const {trx} = ledger;
  await trx
    .deleteFrom('access')
    .where('userId', '=', userId)
    .where('spaceId', '=', space.id)
    .execute();
  ledger.revoke(userId, space);
  const sessions = trx
    .selectFrom('session')
    .select('id')
    .where('userId', '=', userId);
  await trx
    .deleteFrom('notice')
    .where('spaceId', '=', space.id)
    .where('sessionId', 'in', sessions)
    .execute();
  for (const entry of await ledger.children(space, [space.id])) {
    if (entry.kind === 'member' && entry.row?.userId === userId) {
      amend(ledger, space, entry, {deleted: true, name: ''});
    } else if (
      entry.row?.assigneeId === userId &&
      entry.row.status === 'open'
    ) {
      amend(ledger, space, entry, {assigneeId: null});
    }
  }
}

/** A deleted project stays for its owner's other devices alone. */
export async function closeProject(ledger: Ledger, space: Space) {
  await ledger.trx
    .deleteFrom('invite')
    .where('spaceId', '=', space.id)
    .execute();
  for (const userId of await membersOf(ledger, space)) {
    if (userId !== space.ownerId) {
      await dropMember(ledger, space, userId);
    }
  }
}
