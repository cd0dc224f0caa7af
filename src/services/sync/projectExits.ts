import {isRule} from '../../domain/series/recurrence';
import {isHidden} from '../../domain/stamps';
import type {Removal} from '../../model/api/sync';
import type {Kind} from '../../model/entities';
import type {StoredRow} from '../db/engine/tables';
import type {RowBatch} from './rowBatch';
import {PROJECT_PARTS, dirtyFields, hidden, withoutUnsent} from './rowStates';

/** Hides a project's rows, and gives up what was unsent of them. */
export async function hideProject(batch: RowBatch, id: string) {
  const parts = Object.entries<StoredRow[]>(await batch.partsOf(id));
  for (const [kind, rows] of parts) {
    rows.forEach(stored =>
      batch.set(kind as Kind, hidden(withoutUnsent(stored))),
    );
  }
}

const neverArrived = (stored: StoredRow) =>
  !isHidden(stored) && dirtyFields(stored).includes('projectId');

/**
 * For a member who is no longer in a project. Tasks and whole series that they
 * put into it, and that never arrived, stay theirs.
 */
export async function exitProject(batch: RowBatch, id: string) {
  const {task: tasks} = await batch.partsOf(id);
  const projectSeries = new Set<unknown>(
    tasks
      .filter(stored => isRule(stored.row) && !neverArrived(stored))
      .map(({row}) => row.seriesId ?? row.id),
  );
  for (const {row} of tasks.filter(neverArrived)) {
    // A deleted occurrence keeps its day out of the series.
    const counts = !row.deleted || row.occurrenceDate !== null;
    if (counts && !projectSeries.has(row.seriesId)) {
      batch.change('task', row.id, {projectId: null, assigneeId: null});
    }
  }
  await hideProject(batch, id);
}

/** Who is in a project is the server's to say, and a restored one may list fewer. */
export async function forgetMembers(batch: RowBatch, id: string) {
  const members = await batch.select(
    'member',
    PROJECT_PARTS.member,
    [id],
    row => row.projectId === id && !row.deleted,
  );
  members.forEach(stored => batch.set('member', hidden(stored)));
}

/** Exits, and keeps the removal on record for a server that forgets it. */
export async function acceptRemoval(
  batch: RowBatch,
  {projectId, userId, at}: Removal,
) {
  await exitProject(batch, projectId);
  const member = batch.get('member', `${projectId}/${userId}`);
  if (member) {
    batch.set('member', {...member, stamps: {...member.stamps, deleted: at}});
  }
}

/**
 * Moves what this device has of a shared project into a private one. That has
 * another id, so the shared one can still come back.
 */
export async function makePrivate(batch: RowBatch, id: string, newId: string) {
  const {project, task, milestone} = await batch.partsOf(id);
  for (const {row} of project) {
    batch.add('project', {...row, id: newId, shared: false, ownerId: null});
  }
  for (const {row} of task.filter(stored => !isHidden(stored))) {
    batch.change('task', row.id, {projectId: newId, assigneeId: null});
  }
  for (const {row} of milestone.filter(stored => !stored.row.deleted)) {
    batch.change('milestone', row.id, {projectId: newId});
  }
  const filters = await batch.select(
    'savedFilter',
    'instr(projectIds, ?)',
    [id],
    row => row.projectIds.includes(id),
  );
  for (const {row} of filters) {
    const projectIds = row.projectIds.map(each => (each === id ? newId : each));
    batch.change('savedFilter', row.id, {projectIds});
  }
  await hideProject(batch, id);
}
