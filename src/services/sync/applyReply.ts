import {LINKS, type SyncReply, type Write} from '../../model/api/sync';
import type {Instant} from '../../model/basics';
import type {Transaction} from '../db/engine/repository';
import {reportError} from '../errorLog';
import {acknowledge} from './acknowledge';
import {checkUpdate, type CheckedUpdate} from './checkUpdate';
import {keepOneTimer} from './oneTimer';
import type {RowRef} from './outgoing';
import {acceptRemoval, forgetMembers} from './projectExits';
import {receive} from './receive';
import {createRowBatch, type RowBatch} from './rowBatch';
import {resendEverything, resendProject} from './rowStates';
import {
  hasRead,
  projectsOf,
  readState,
  saveState,
  type SyncState,
} from './syncState';

const MAX_UNREADABLE = 1000;

async function loadRows(
  batch: RowBatch,
  writes: Write[],
  updates: CheckedUpdate[],
) {
  await batch.load([...writes, ...updates].map(({kind, id}) => [kind, id]));
  const items = updates.filter(update => LINKS[update.kind]?.to === 'task');
  await batch.load(
    items.flatMap(({id, row}): RowRef[] => [
      ['task', String(row?.taskId)],
      ['task', String(batch.get('checklistItem', id)?.row.taskId)],
    ]),
  );
}

/** Sets aside the rows that cannot be read, until a readable version comes. */
function sortUpdates(state: SyncState, reply: SyncReply) {
  const unreadable = new Set(state.unreadable);
  const updates = reply.updates.flatMap(update => {
    const key = `${update.kind} ${update.id}`;
    const checked = checkUpdate(update);
    if (checked) {
      unreadable.delete(key);
    } else {
      unreadable.add(key);
      reportError('sync', {
        name: 'UnreadableRow',
        message: '',
        code: update.kind,
      });
    }
    return checked ?? [];
  });
  return {updates, unreadable: [...unreadable].slice(0, MAX_UNREADABLE)};
}

/** Stores a reply and its cursors in one batch. */
export async function applyReply(
  {read, merge}: Transaction,
  writes: Write[],
  reply: SyncReply,
  now: Instant,
) {
  const state = await readState(read);
  const batch = createRowBatch(read, now);
  const [before, after] = [projectsOf(state), projectsOf(reply)];
  const merging = {batch, projects: new Set<unknown>(after)};
  const {updates, unreadable} = sortUpdates(state, reply);
  await loadRows(batch, writes, updates);

  for (const id of after.filter(each => !hasRead(state, each))) {
    await forgetMembers(batch, id);
  }

  const rejected: RowRef[] = [];
  for (const [index, write] of reply.restored ? [] : writes.entries()) {
    if (!(await acknowledge(merging, write, reply.outcomes[index]))) {
      rejected.push([write.kind, write.id]);
    }
  }
  for (const update of updates) {
    await receive(merging, update);
  }
  for (const removal of reply.removals) {
    await acceptRemoval(batch, removal);
  }
  if (updates.some(update => update.kind === 'timeEntry')) {
    await keepOneTimer(batch);
  }

  // A project that the server no longer lists stays, ready to be sent again.
  const gone = before.filter(id => !after.includes(id));
  const resent = reply.restored
    ? resendEverything()
    : gone.flatMap(resendProject);
  const asksPlanner = reply.cursors.some(({space}) => space === null);
  const unasked = state.cursors.filter(
    ({space}) => space === null && !asksPlanner && !reply.restored,
  );
  const next = {...state, cursors: [...unasked, ...reply.cursors], unreadable};
  const same = JSON.stringify(next) === JSON.stringify(state);
  await merge(batch.edits(), [...resent, ...(same ? [] : [saveState(next)])]);
  return {
    state: next,
    rejected,
    reachChanged:
      reply.restored || gone.length > 0 || after.length > before.length,
  };
}
