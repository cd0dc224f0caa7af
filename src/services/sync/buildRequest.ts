import {stampOf} from '../../domain/stamps';
import {
  MAX_PROJECTS,
  SYNC_PROTOCOL,
  type Removal,
  type SyncRequest,
  type Write,
} from '../../model/api/sync';
import type {Reader} from '../db/engine/reader';
import {hasRead, sharedProjects, type SyncState} from './syncState';

/**
 * The removals that the device has on record, in projects that it has not read
 * since it last started afresh. A restored server may have forgotten them.
 */
async function removalsToRepeat(read: Reader, state: SyncState) {
  const removed = await read.selectStored(
    'member',
    'WHERE deleted = 1 AND hidden = 0 ORDER BY updatedAt DESC',
  );
  return removed
    .filter(({row}) => !hasRead(state, row.projectId))
    .slice(0, MAX_PROJECTS)
    .map(({row: {projectId, userId, removalProof}, stamps}): Removal => ({
      projectId,
      userId,
      at: stampOf(stamps, 'deleted'),
      proof: removalProof,
    }));
}

export async function buildRequest(
  read: Reader,
  state: SyncState,
  planner: boolean,
  writes: Write[],
): Promise<SyncRequest> {
  // Naming a project that the server has not listed asks what became of it.
  const unlisted = (await sharedProjects(read))
    .filter(({id}) => state.cursors.every(({space}) => space !== id))
    .map(({id}) => ({space: id, at: 0}));
  return {
    protocol: SYNC_PROTOCOL,
    planner,
    cursors: [...state.cursors, ...unlisted].slice(0, 2 * MAX_PROJECTS),
    removals: await removalsToRepeat(read, state),
    writes,
  };
}
