import {SYNCED_KINDS} from '../../model/api/sync';
import type {Instant} from '../../model/basics';
import type {Statement} from '../db/engine/database';
import type {Transaction} from '../db/engine/repository';
import {markEverything, markProject} from './marks';
import {evictProject, exitProject, makePrivate} from './projectExits';
import {createRowDraft} from './rowDraft';
import {projectsOf, readState, saveState} from './syncState';

/** Readies all of a project for upload, whatever was sent of it before. */
export async function prepareToShare({read, merge}: Transaction, id: string) {
  const state = await readState(read);
  const leftBehind = state.leftBehind.filter(([projectId]) => projectId !== id);
  await merge([], [...markProject(id), saveState({...state, leftBehind})]);
}

/** Takes a shared project off this device. It returns with its account. */
export async function forgetProject(
  {read, merge}: Transaction,
  id: string,
  now: Instant,
) {
  const state = await readState(read);
  const draft = createRowDraft(read, now);
  await evictProject(draft, id, true);
  const cursors = state.cursors.filter(cursor => cursor.space !== id);
  await merge(draft.edits(), [saveState({...state, cursors})]);
}

/** After an account is deleted, its planner and own projects are the device's. */
export async function disownData({read, merge}: Transaction, now: Instant) {
  const state = await readState(read);
  const {userId = '', plannerOwner, leftBehind} = state;
  const draft = createRowDraft(read, now);
  for (const id of projectsOf(state)) {
    const [project] = (await draft.partsOf(id)).project;
    await (project?.row.ownerId === userId ? makePrivate : exitProject)(
      draft,
      id,
    );
  }
  const isOwn = (row: {completedBy: string | null}) =>
    row.completedBy === userId;
  for (const {row} of await draft.select(
    'task',
    'completedBy = ?',
    userId,
    isOwn,
  )) {
    draft.change('task', row.id, {completedBy: null});
  }
  const owner = plannerOwner?.userId === userId ? undefined : plannerOwner;
  await merge(draft.edits(), [
    ...markEverything(),
    saveState({cursors: [], leftBehind, plannerOwner: owner}),
  ]);
}

/** Empties the device for another person's planner. No deletion is sent. */
export const clearPlanner = ({replace}: Transaction) =>
  replace([
    ...[...SYNCED_KINDS, 'taskSearch'].map((table): Statement => [
      `DELETE FROM ${table}`,
    ]),
    saveState(null),
  ]);
