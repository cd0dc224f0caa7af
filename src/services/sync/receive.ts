import {pick} from '../../domain/fields';
import {mergeFields} from '../../domain/merge';
import {isHidden, stampOf} from '../../domain/stamps';
import type {Kind} from '../../model/entities';
import type {Fields} from '../../model/kind';
import {BLANK_TEXTS, MERGED_FIELDS} from '../../model/texts';
import type {StoredRow} from '../db/engine/tables';
import type {CheckedUpdate} from './checkUpdate';
import type {RowBatch} from './rowBatch';
import {dirtyAmong, dirtyFields, hidden, unsentFields} from './rowStates';

export interface Merging {
  batch: RowBatch;
  /** The shared projects that the account is in now. */
  projects: Set<unknown>;
}

const projectIdOf = ({row}: StoredRow) => (row as Fields).projectId;

/** The device's own values that stand whatever the stamps say. */
function fieldsToKeep(kind: Kind, local: StoredRow, pulled: Fields) {
  const dirty = dirtyFields(local);
  return pulled.deleted
    ? // The server has erased these, and undo needs them.
      Object.keys(BLANK_TEXTS[kind])
    : // The server merges these with what it has, once they are sent.
      (MERGED_FIELDS[kind] ?? []).filter(
        field => dirty.includes(field) && stampOf(local.stamps, field) > 0,
      );
}

/** Takes the server's row, under the device's later edits that it has not had. */
export function adopt({batch}: Merging, update: CheckedUpdate) {
  const {kind, id, row: pulled = {}} = update;
  const local = batch.get(kind, id);
  if (!local || kind === 'member') {
    batch.set(kind, {row: pulled, stamps: update.stamps} as StoredRow);
    return;
  }
  // A row that comes back may have had later texts here than where it came from.
  const revived = local.row.deleted && !isHidden(local) && !pulled.deleted;
  const texts = revived ? Object.keys(BLANK_TEXTS[kind]) : [];
  const own: Fields = local.row;
  const {row, stamps, won} = mergeFields(
    {row: pulled, stamps: update.stamps},
    {row: pick(own, [...unsentFields(local), ...texts]), stamps: local.stamps},
  );
  const kept = fieldsToKeep(kind, local, pulled);
  for (const field of kept) {
    row[field] = own[field];
    stamps[field] = stampOf(local.stamps, field);
  }
  const dirty = dirtyAmong(local, [...won, ...kept]);
  const resend = won.some(field => !(field in dirty) && !kept.includes(field));
  if (won.includes('projectId')) {
    // The server has yet to hear of a move, even if the planner is not synced.
    dirty.projectId ??= 0;
  }
  batch.set(kind, {row, stamps, dirty, resend} as StoredRow);
}

/** Changes a row, and its checklist if it is a task. */
export async function withChecklist(
  {batch}: Merging,
  kind: Kind,
  stored: StoredRow,
  change: (stored: StoredRow) => StoredRow,
) {
  batch.set(kind, change(stored));
  for (const item of kind === 'task'
    ? await batch.itemsOf(stored.row.id)
    : []) {
    batch.set('checklistItem', change(item));
  }
}

/** Whether a row was moved here later than the update says. */
const movedSince = (local: StoredRow, update: CheckedUpdate) =>
  unsentFields(local).includes('projectId') &&
  stampOf(local.stamps, 'projectId') > stampOf(update.stamps, 'projectId');

/** Nobody else can draw a private row into a project, or write into it. */
function intrudes({batch, projects}: Merging, update: CheckedUpdate): boolean {
  const {kind, id, row, space, mine} = update;
  const isPrivate = (local?: StoredRow): local is StoredRow =>
    Boolean(local && !isHidden(local) && !projects.has(projectIdOf(local)));
  if (space === null || mine || kind === 'project' || kind === 'member') {
    return false;
  }
  if (kind === 'checklistItem') {
    const taskIds = [row?.taskId, batch.get(kind, id)?.row.taskId];
    return taskIds.some(taskId => {
      const task = batch.get('task', String(taskId));
      return isPrivate(task) && task.dirty?.projectId === undefined;
    });
  }
  const local = batch.get(kind, id);
  return isPrivate(local) && !movedSince(local, update);
}

/** Merges a pulled row, or hides one that the server says has moved away. */
export async function receive(merging: Merging, update: CheckedUpdate) {
  if (update.row) {
    if (!intrudes(merging, update)) {
      adopt(merging, update);
    }
    return;
  }
  const local = merging.batch.get(update.kind, update.id);
  if (local && !movedSince(local, update)) {
    const projectId = projectIdOf(local);
    const space = merging.projects.has(projectId) ? projectId : null;
    if (space === update.space) {
      await withChecklist(merging, update.kind, local, hidden);
    }
  }
}
