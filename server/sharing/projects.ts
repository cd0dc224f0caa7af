import {MAX_PROJECTS} from '../../src/model/api/sync';
import type {Caller} from '../context';
import {Refusal} from '../http/refusal';
import type {Space} from '../sync/spaces';
import type {SyncTransaction} from '../sync/transaction';

export const noProject = () => new Refusal('notFound', 'No such project');

/** Strangers cannot tell a project that exists from one that does not. */
export function projectOf(
  txn: SyncTransaction,
  {userId}: Caller,
  id: string,
): Space {
  const space = txn.spacesOf(userId).find(each => each.projectId === id);
  if (!space) {
    throw noProject();
  }
  return space;
}

export function checkRoom(txn: SyncTransaction, {userId}: Caller) {
  if (txn.spacesOf(userId).length > MAX_PROJECTS) {
    throw new Refusal('limitReached', `At most ${MAX_PROJECTS} projects`);
  }
}
