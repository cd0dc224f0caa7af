import type {Outcome, SyncRequest} from '../../src/model/api/sync';
import type {Caller} from '../context';
import {repeatRemoval} from '../sharing/members';
import {applyWrite, type Applied} from './applyWrite';
import type {Edit} from './checkWrite';
import type {Writer} from './placement';
import type {Positions} from './pull';
import {keyOf, parentKeyOf} from './spaces';
import type {SyncTransaction} from './transaction';

export interface Call {
  caller: Caller;
  request: SyncRequest;
  /** Undefined stands for a write that is not valid. */
  edits: (Edit | undefined)[];
}

/** The records that a call's writes need to have loaded. */
export const keysOf = ({caller, edits}: Call) =>
  edits.flatMap(edit => {
    const task =
      edit?.kind === 'checklistItem' && parentKeyOf(edit.kind, edit.row);
    return edit
      ? [keyOf(edit.kind, edit.id, caller.userId), ...(task ? [task] : [])]
      : [];
  });

async function applyWrites(writer: Writer, edits: Call['edits']) {
  const applied: Applied[] = [];
  // A checklist stays on the device with its task, as it goes where that goes.
  const heldBack = new Set<unknown>();
  for (const edit of edits) {
    const waits =
      edit?.kind === 'checklistItem' && heldBack.has(edit.row.taskId);
    const result: Applied =
      edit && !waits ? await applyWrite(writer, edit) : {status: 'rejected'};
    if (edit?.kind === 'task' && result.status === 'rejected') {
      heldBack.add(edit.id);
    }
    applied.push(result);
  }
  return applied;
}

/** Stores a call's writes, and moves its positions past them where it can. */
export async function push(
  txn: SyncTransaction,
  {caller, request, edits}: Call,
  positions: Positions,
): Promise<Outcome[]> {
  txn.session = caller.sessionId;
  for (const removal of request.removals ?? []) {
    await repeatRemoval(txn, caller, removal);
  }
  const spaces = txn.spacesOf(caller.userId);
  const planner = spaces.find(space => space.projectId === null);
  if (!planner) {
    return [];
  }
  const projects = spaces.filter(space => space !== planner);
  const upToDate = spaces.filter(
    space => (positions.get(space.projectId) ?? 0) >= space.head,
  );
  const writer = {txn, caller, request, planner, projects};
  const applied = await applyWrites(writer, edits);
  // A device that had everything need not pull its own writes back.
  if (!applied.some(each => each.resent)) {
    upToDate.forEach(space => positions.set(space.projectId, space.head));
  }
  return applied.map(({status, update}) => ({status, update}));
}
