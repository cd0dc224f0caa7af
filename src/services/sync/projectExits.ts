import type {Kind} from '../../model/entities';
import type {StoredRow} from '../db/engine/tables';
import {evicted, unsentFields} from './marks';
import type {RowDraft} from './rowDraft';

/** Hides a project's rows. With `discard`, their unsent edits go too. */
export async function evictProject(
  draft: RowDraft,
  id: string,
  discard = false,
) {
  const parts = Object.entries<StoredRow[]>(await draft.partsOf(id));
  for (const [kind, rows] of parts) {
    for (const stored of rows) {
      draft.set(
        kind as Kind,
        evicted(discard ? {...stored, unsent: []} : stored),
      );
    }
  }
}

/**
 * For a member who is no longer in a project. Tasks that they put into it, and
 * that never arrived, stay theirs.
 */
export async function exitProject(draft: RowDraft, id: string) {
  for (const stored of (await draft.partsOf(id)).task) {
    const {row} = stored;
    const neverArrived = unsentFields(stored).includes('projectId');
    if (neverArrived && !row.deleted && row.occurrenceDate === null) {
      draft.change('task', row.id, {projectId: null, assigneeId: null});
    }
  }
  await evictProject(draft, id);
}

/** Turns this device's copy of a shared project into a private project. */
export async function makePrivate(draft: RowDraft, id: string) {
  const {member, task} = await draft.partsOf(id);
  draft.change('project', id, {shared: false, ownerId: null});
  member.forEach(stored =>
    draft.set('member', evicted({...stored, unsent: []})),
  );
  task
    .filter(({row}) => row.assigneeId !== null)
    .forEach(({row}) => draft.change('task', row.id, {assigneeId: null}));
}
