import {SYNCED_KINDS} from '../../model/api/sync';
import type {Instant} from '../../model/basics';
import type {Statement} from '../db/database';
import type {Transaction} from '../db/repository';
import {markEverything, markProject} from './marks';
import {exitProject, makePrivate} from './projectExits';
import {createRowDraft} from './rowDraft';
import {projectsOf, readState, saveState, type SyncState} from './syncState';

const without = ({leftBehind}: SyncState, id: string) =>
  leftBehind.filter(([projectId]) => projectId !== id);

/** Readies all of a project for upload, whatever was sent of it before. */
export async function prepareToShare({read, merge}: Transaction, id: string) {
  const state = await readState(read);
  const leftBehind = without(state, id);
  await merge([], [...markProject(id), saveState({...state, leftBehind})]);
}

/**
 * Takes over a project that another account left here. Should that account
 * return, the server's version replaces what was done to it meanwhile.
 */
export async function takeOverProject(
  {read, merge}: Transaction,
  id: string,
  now: Instant,
) {
  const state = await readState(read);
  const draft = createRowDraft(read, now);
  await makePrivate(draft, id);
  const leftBehind: SyncState['leftBehind'] = [...without(state, id), [id, '']];
  await merge(draft.edits(), [
    ...markProject(id),
    saveState({...state, leftBehind}),
  ]);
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
