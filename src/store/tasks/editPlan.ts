import {isJoined, type Access} from '../../domain/access';
import {endSeries, type OwnDays} from '../../domain/series/endSeries';
import {occurrenceId} from '../../domain/series/recurrence';
import {
  changesSchedule,
  endsSeries,
  saveAsLast,
  saveFollowing,
  saveOne,
  takesPlaceOf,
} from '../../domain/series/saveChanges';
import {
  dropTask,
  isSettled,
  type Edit,
  type TimedView,
} from '../../domain/series/series';
import {startSeries} from '../../domain/series/startSeries';
import {deleteTask} from '../../domain/tasks/taskChanges';
import type {Instant, IsoDate} from '../../model/basics';
import type {Change} from '../../model/change';
import type {Reader} from '../../services/db/engine/reader';
import {findTask} from '../../services/db/queries/dayQueries';
import {loadEntriesOf, loadSeries} from '../../services/db/queries/taskQueries';
import {stopTimerOn} from '../tracking/stopTimer';

/** Which occurrences of a series an edit reaches. */
export type Scope = 'one' | 'following';

export async function findTimed(
  read: Reader,
  id: string,
): Promise<TimedView | null> {
  const view = await findTask(read, id);
  return view && {...view, entries: await loadEntriesOf(read, [id])};
}

/** An occurrence in its series; null for a one-off task. */
export async function inSeries(
  read: Reader,
  view: TimedView | null,
  date?: IsoDate,
) {
  const {seriesId, occurrenceDate: slot} = view?.task ?? {};
  if (!view || !seriesId || !slot) {
    return null;
  }
  const [since = slot] = [slot, view.task.date, date ?? slot].sort();
  return {
    opened: {...view, slot, deleted: false},
    series: await loadSeries(read, seriesId, since),
  };
}

/** Also stops the timer, if the changes delete the task that it runs on. */
async function withStoppedTimer(read: Reader, changes: Change[], at: Instant) {
  const deleted = changes
    .filter(({kind, set}) => kind === 'task' && set.deleted)
    .map(change => change.id);
  const running = (await loadEntriesOf(read, deleted)).find(
    entry => entry.end === null,
  );
  return running
    ? [...changes, ...(await stopTimerOn(read, running.taskId, at))]
    : changes;
}

async function saveAlone(read: Reader, edit: Edit): Promise<Change[]> {
  const {seriesId, date, later} = edit.after;
  const resident =
    seriesId && date !== edit.view?.task.date && !later
      ? await findTask(read, occurrenceId(seriesId, date))
      : null;
  return resident && takesPlaceOf(edit.after, resident)
    ? [...saveOne(edit), ...deleteTask(resident)]
    : saveOne(edit);
}

/** Only its owner takes a task out of a shared project. */
export async function leavesJoinedProject(
  read: Reader,
  {view, after}: Edit,
  access: Access,
) {
  const id = view?.task.projectId;
  const left = id && id !== after.projectId && (await read.find('project', id));
  return left ? isJoined(left, access) : false;
}

export async function planSave(
  read: Reader,
  edit: Edit,
  scope: Scope,
  ownDays: OwnDays,
): Promise<Change[]> {
  const {view, draft, opened, now} = edit;
  if (!view?.task.seriesId) {
    return draft.repeat ? startSeries(edit, draft.repeat) : saveOne(edit);
  }
  const reachesSeries = scope === 'following' || changesSchedule(draft, opened);
  const found = reachesSeries && (await inSeries(read, view, draft.date));
  if (!found) {
    return saveAlone(read, edit);
  }
  return endsSeries(draft, opened)
    ? withStoppedTimer(
        read,
        saveAsLast(edit, found.opened, found.series, ownDays),
        now,
      )
    : saveFollowing(edit, found.opened, found.series);
}

export async function planRemoval(
  read: Reader,
  view: TimedView,
  scope: Scope,
  ownDays: OwnDays,
  now: Instant,
): Promise<Change[]> {
  const found = scope === 'following' && (await inSeries(read, view));
  const changes = found
    ? [
        ...endSeries(found.series, view.task, ownDays),
        ...(view.stored && !isSettled(view) ? dropTask(view) : []),
      ]
    : dropTask(view);
  return withStoppedTimer(read, changes, now);
}
