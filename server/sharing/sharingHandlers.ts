import type {SHARING_ROUTES} from '../../src/model/api/sharing';
import type {Context, Handlers} from '../context';
import {Refusal} from '../http/refusal';
import {createSpace, plannerOf, projectSpaceOf} from '../sync/spaces';
import {inSyncTransaction} from '../sync/transaction';
import {amend, listMember, removeMember} from './members';
import {checkRoom, projectOf} from './projects';

export function sharingHandlers(
  context: Context,
): Handlers<typeof SHARING_ROUTES> {
  return {
    shareProject: ({params: {id}, body, caller}) =>
      inSyncTransaction(context, [caller.userId], async txn => {
        const {userId} = caller;
        const key = projectSpaceOf(id);
        const planner = txn.locked.get(plannerOf(userId));
        if (!planner || txn.locked.get(key)?.ownerId === userId) {
          return {};
        }
        checkRoom(txn, caller);
        const space = await createSpace(txn.trx, key, userId, id);
        if (!space) {
          throw new Refusal('projectTaken', 'Another account shares it');
        }
        // What a synced planner holds of the project moves over.
        await txn.load([key]);
        const synced = txn.find(planner, key);
        const parts = await txn.children(planner, [key]);
        const items = await txn.children(
          planner,
          parts.map(part => part.key),
        );
        await txn.drop(planner, [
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
        amend(txn, space, project, {shared: true, ownerId: userId});
        await listMember(txn, space, caller);
        [...parts, ...items].forEach(entry => txn.put(space, entry));
        return {};
      }),

    removeMember: ({params: {id, userId}, caller}) =>
      inSyncTransaction(context, [caller.userId], async txn => {
        const space = projectOf(txn, caller, id);
        if (![userId, space.ownerId].includes(caller.userId)) {
          throw new Refusal('forbidden', 'Only the owner removes others');
        }
        if (userId === space.ownerId) {
          throw new Refusal('ownerStays', 'The owner cannot leave');
        }
        await removeMember(txn, space, caller, userId);
        return {};
      }),
  };
}
