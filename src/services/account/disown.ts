import type {CoreServices} from '../core';
import {exitProject, makePrivate} from '../sync/projectExits';
import {createRowBatch} from '../sync/rowBatch';
import {sendToNewOwner} from '../sync/rowStates';
import {saveState, sharedProjects} from '../sync/syncState';
import {readPlanner, savePlanner} from './planner';

/** After an account is deleted, its planner and own projects are the device's. */
export const disownPlanner = (
  {repository, now, newId}: CoreServices,
  userId: string,
) =>
  repository.run(async ({read, merge}) => {
    const batch = createRowBatch(read, now());
    for (const {id, ownerId} of await sharedProjects(read)) {
      await (ownerId === userId
        ? makePrivate(batch, id, newId())
        : exitProject(batch, id));
    }
    const ticked = await batch.select(
      'task',
      'completedBy = ?',
      [userId],
      row => row.completedBy === userId,
    );
    ticked.forEach(({row}) =>
      batch.change('task', row.id, {completedBy: null}),
    );
    await merge(batch.edits(), [
      ...sendToNewOwner(),
      saveState(null),
      savePlanner({...(await readPlanner(read)), owner: null}),
    ]);
  });
