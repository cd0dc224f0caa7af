import {pick} from '../../domain/fields';
import {mergeFields, type Fields} from '../../domain/merge';
import {stampOf} from '../../domain/stamps';
import {
  LINKS,
  type Outcome,
  type SyncReply,
  type Update,
  type Write,
} from '../../model/api/sync';
import type {Instant} from '../../model/basics';
import type {Kind} from '../../model/entities';
import type {Reader} from '../db/engine/reader';
import type {Transaction} from '../db/engine/repository';
import type {StoredRow} from '../db/engine/tables';
import {WHOLE, evicted, isEvicted, unsentFields} from './marks';
import type {RowRef} from './outgoing';
import {evictProject, exitProject} from './projectExits';
import {createRowDraft, type RowDraft} from './rowDraft';
import {projectsOf, readState, saveState, type SyncState} from './syncState';

interface Merging {
  draft: RowDraft;
  /** The shared projects that the account is in now. */
  projects: Set<unknown>;
}

const projectIdOf = ({row}: StoredRow) => (row as Fields).projectId;

/** The server's row, with the edits that it has not had and that are later. */
function adopt({draft}: Merging, {kind, id, row = {}, stamps}: Update) {
  const local = draft.get(kind, id);
  const fields = local && kind !== 'member' ? unsentFields(local) : [];
  const edits = {
    row: pick<Fields, string>(local?.row ?? {}, fields),
    stamps: local?.stamps ?? stamps,
  };
  const {won, ...merged} = mergeFields({row, stamps}, edits);
  draft.set(kind, {...merged, unsent: won} as StoredRow);
}

async function withItems(
  {draft}: Merging,
  kind: Kind,
  stored: StoredRow,
  change: (stored: StoredRow) => StoredRow,
) {
  draft.set(kind, change(stored));
  for (const item of kind === 'task'
    ? await draft.itemsOf(stored.row.id)
    : []) {
    draft.set('checklistItem', change(item));
  }
}

/** Gives false if the write has to stay unsent. */
async function settle(merging: Merging, write: Write, outcome: Outcome) {
  const {kind, id, set} = write;
  const {status, update} = outcome;
  const local = merging.draft.get(kind, id);
  if (!local || status === 'rejected') {
    return !local;
  }
  if (status === 'missing' || status === 'released') {
    await withItems(merging, kind, local, each => ({...each, unsent: WHOLE}));
    return true;
  }
  const vanished = status === 'refused' && !update;
  if (vanished && !merging.projects.has(set.projectId)) {
    // Left to the project's exit, or to the news that the row has moved.
    return true;
  }
  const sent = {...write.stamps, '*': write.updatedAt};
  const unsent = unsentFields(local).filter(
    field =>
      !(field in set) || stampOf(local.stamps, field) !== stampOf(sent, field),
  );
  const answered = {...local, unsent};
  merging.draft.set(kind, answered);
  if (update) {
    adopt(merging, update);
  } else if (vanished && !unsent.includes('projectId')) {
    await withItems(merging, kind, answered, evicted);
  }
  return true;
}

/** Whether a row was moved here later than the update says. */
const movedSince = (local: StoredRow, update: Update) =>
  unsentFields(local).includes('projectId') &&
  stampOf(local.stamps, 'projectId') > stampOf(update.stamps, 'projectId');

/** Nobody else can draw a private row into a project, or write into it. */
function intrudes({draft, projects}: Merging, update: Update): boolean {
  const {kind, id, row, space, mine} = update;
  const isPrivate = (local?: StoredRow): local is StoredRow =>
    Boolean(local && !isEvicted(local) && !projects.has(projectIdOf(local)));
  if (space === null || mine || kind === 'project' || kind === 'member') {
    return false;
  }
  if (kind === 'checklistItem') {
    const taskIds = [row?.taskId, draft.get(kind, id)?.row.taskId];
    return taskIds.some(taskId => {
      const task = draft.get('task', String(taskId));
      return isPrivate(task) && !task.unsent.includes('projectId');
    });
  }
  const local = draft.get(kind, id);
  return isPrivate(local) && !movedSince(local, update);
}

async function receive(merging: Merging, update: Update) {
  if (update.row) {
    if (!intrudes(merging, update)) {
      adopt(merging, update);
    }
    return;
  }
  const local = merging.draft.get(update.kind, update.id);
  if (local && !movedSince(local, update)) {
    const projectId = projectIdOf(local);
    const space = merging.projects.has(projectId) ? projectId : null;
    if (space === update.space) {
      await withItems(merging, update.kind, local, evicted);
    }
  }
}

async function loadRows(draft: RowDraft, writes: Write[], updates: Update[]) {
  await draft.load([...writes, ...updates].map(({kind, id}) => [kind, id]));
  const items = updates.filter(update => LINKS[update.kind]?.to === 'task');
  await draft.load(
    items.flatMap(({id, row}): RowRef[] => [
      ['task', String(row?.taskId)],
      ['task', String(draft.get('checklistItem', id)?.row.taskId)],
    ]),
  );
}

/** Projects that a backup holds, and that this account had joined by then. */
async function joinedOnce(read: Reader, {userId = ''}: SyncState) {
  const members = await read.select(
    'member',
    "WHERE userId = ? AND role = 'member' AND deleted = 0",
    [userId],
  );
  return members.map(member => member.projectId);
}

/** Stores a reply and its cursors in one batch. */
export async function applyReply(
  {read, merge}: Transaction,
  writes: Write[],
  reply: SyncReply,
  now: Instant,
) {
  const state = await readState(read);
  const draft = createRowDraft(read, now);
  const [before, after] = [projectsOf(state), projectsOf(reply)];
  const merging = {draft, projects: new Set<unknown>(after)};
  await loadRows(draft, writes, reply.updates);

  const rejected: RowRef[] = [];
  for (const [index, write] of writes.entries()) {
    const outcome = reply.outcomes[index] ?? {status: 'rejected'};
    if (!(await settle(merging, write, outcome))) {
      rejected.push([write.kind, write.id]);
    }
  }
  for (const [id, userId] of state.leftBehind) {
    if (after.includes(id) && userId !== state.userId) {
      await evictProject(draft, id, true);
    }
  }
  for (const update of reply.updates) {
    await receive(merging, update);
  }
  for (const id of before.filter(each => !after.includes(each))) {
    const {project} = await draft.partsOf(id);
    // An owner's project is missing only from a server that has lost it.
    if (project[0]?.row.ownerId !== state.userId) {
      await exitProject(draft, id);
    }
  }
  for (const id of before.length === 0 ? await joinedOnce(read, state) : []) {
    if (!after.includes(id)) {
      await evictProject(draft, id, true);
    }
  }

  const unasked = state.cursors.filter(
    ({space}) =>
      space === null && reply.cursors.every(each => each.space !== null),
  );
  const next = {
    ...state,
    cursors: [...unasked, ...reply.cursors],
    leftBehind: state.leftBehind.filter(([id]) => !after.includes(id)),
  };
  const same = JSON.stringify(next) === JSON.stringify(state);
  await merge(draft.edits(), same ? [] : [saveState(next)]);
  return {
    state: next,
    rejected,
    joined: after.some(id => !before.includes(id)),
  };
}
