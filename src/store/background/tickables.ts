import {isMine, prayerLogId} from '../../domain/schedule/planDays';
import type {Instant} from '../../model/basics';
import type {Change} from '../../model/change';
import type {Tickable} from '../../model/companion';
import type {Reader} from '../../services/db/engine/reader';
import {findTask} from '../../services/db/queries/dayQueries';
import {holdLivedTime} from '../day/holdLivedTime';
import {prayerMarkChange} from '../day/prayerLog';
import type {AppState} from '../index';
import {selectUserId} from '../selectors';
import {finishTask} from '../tasks/status';

/** The changes for a tick outside the app. A prayer's own status is kept. */
export async function tickOff(
  read: Reader,
  state: AppState,
  {kind, target, date}: Tickable,
  at: Instant,
): Promise<Change[]> {
  if (kind === 'prayer') {
    return (await isMarked(read, prayerLogId(date, target)))
      ? []
      : [prayerMarkChange(date, target, 'onTime')];
  }
  const view = await findTask(read, target);
  const changes = view
    ? await finishTask(read, view, at, selectUserId(state))
    : [];
  return holdLivedTime(read, state, changes);
}

async function isMarked(read: Reader, logId: string) {
  const log = await read.find('prayerLog', logId);
  return log !== undefined && log.status !== 'unset';
}

/** Whether a reminder of it still has a point. */
export async function needsReminding(
  read: Reader,
  state: AppState,
  {kind, target, date}: Tickable,
): Promise<boolean> {
  if (kind === 'prayer') {
    return !(await isMarked(read, prayerLogId(date, target)));
  }
  const task = (await findTask(read, target))?.task;
  return (
    task?.status === 'open' &&
    !task.later &&
    task.reminderMin !== null &&
    isMine(task, selectUserId(state))
  );
}
