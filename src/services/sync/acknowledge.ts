import {stampOf} from '../../domain/stamps';
import type {Outcome, Write} from '../../model/api/sync';
import type {StoredRow} from '../db/engine/tables';
import {checkUpdate} from './checkUpdate';
import {adopt, withChecklist, type Merging} from './receive';
import {dirtyAmong, dirtyFields, hidden, toResend} from './rowStates';

const isWhole = ({set}: Write, {row}: StoredRow) =>
  Object.keys(row).every(field => field === 'id' || field in set);

/** Clears the marks of what was sent. A field edited meanwhile stays dirty. */
function acknowledged(local: StoredRow, write: Write): StoredRow {
  const sent = {...write.stamps, '*': write.updatedAt};
  const left = dirtyFields(local).filter(
    field =>
      !(field in write.set) ||
      stampOf(local.stamps, field) !== stampOf(sent, field),
  );
  const resend = local.resend && !isWhole(write, local);
  return {...local, dirty: dirtyAmong(local, left), resend};
}

/** Acts on the server's answer to one write. Gives false if it was rejected. */
export async function acknowledge(
  merging: Merging,
  write: Write,
  outcome: Outcome = {status: 'rejected'},
): Promise<boolean> {
  const {kind, id, set} = write;
  const {status} = outcome;
  const local = merging.batch.get(kind, id);
  const update = outcome.update && checkUpdate(outcome.update);
  if (!local) {
    return true;
  }
  if (status === 'rejected' || (outcome.update && !update)) {
    return false;
  }
  if (status === 'missing' && isWhole(write, local)) {
    // There is no more to send, so the two sides differ on what a row has.
    return false;
  }
  if (status === 'missing' || status === 'released') {
    const answered = status === 'missing' ? local : acknowledged(local, write);
    await withChecklist(merging, kind, answered, toResend);
    return true;
  }
  const vanished = status === 'refused' && !update;
  if (vanished && !merging.projects.has(set.projectId)) {
    // Keep the row: the server will say where it went, or that access ended.
    return true;
  }
  const answered = acknowledged(local, write);
  merging.batch.set(kind, answered);
  if (update) {
    adopt(merging, update);
  } else if (vanished && answered.dirty?.projectId === undefined) {
    await withChecklist(merging, kind, answered, hidden);
  }
  return true;
}
