import {dayAt} from '../../domain/prayer/prayerDay';
import {MINUTE} from '../../domain/time/dates';
import {instantOf} from '../../domain/time/zones';
import {isLateTick, type DoneEvidence} from '../../domain/tracking/doneTime';
import {isForgotten} from '../../domain/tracking/entries';
import {i18n} from '../../i18n';
import type {Instant} from '../../model/basics';
import {patch} from '../../model/change';
import type {Task} from '../../model/task';
import type {Reader} from '../../services/db/engine/reader';
import type {AppState, AppThunk} from '../index';
import {selectAlmanac, selectFormat, selectZoneAt} from '../selectors';
import {write} from '../write';

/** What `whenDone` needs for one task. A running timer ends with the tick. */
export async function loadDoneEvidence(
  read: Reader,
  state: AppState,
  task: Task,
  tickedAt: Instant,
): Promise<DoneEvidence> {
  const almanac = selectAlmanac(state);
  const dayOf = (instant: Instant) => almanac && dayAt(almanac, instant).date;
  const ends = (await read.selectIn('timeEntry', 'taskId', [task.id]))
    .filter(entry => !entry.deleted && !isForgotten(entry, tickedAt))
    .map(entry => entry.end ?? tickedAt)
    .filter(end => dayOf(end) === dayOf(tickedAt));
  const {date, fixedTime, durationMin, doneAt} = task;
  const zone = almanac?.(date).timeZone ?? selectZoneAt(state)(tickedAt);
  return {
    doneAt,
    tickedAt,
    trackedUntil: ends.length > 0 ? Math.max(...ends) : null,
    appointmentEnd:
      task.anchorMode === 'fixed' && fixedTime !== null && !task.later
        ? instantOf(date, fixedTime, zone) + durationMin * MINUTE
        : null,
  };
}

/**
 * After a tick long past the planned end: the offer to count the task at that
 * end. Undefined where a timer or an appointment's own time already tells.
 */
export async function offerPlannedEnd(
  read: Reader,
  state: AppState,
  task: Task,
  {tickedAt, plannedEnd}: {tickedAt: Instant; plannedEnd: Instant},
) {
  const evidence = await loadDoneEvidence(read, state, task, tickedAt);
  if (!isLateTick(evidence, plannedEnd)) {
    return undefined;
  }
  const zone = selectZoneAt(state)(plannedEnd);
  const time = selectFormat(state).time(plannedEnd, zone);
  return {
    label: i18n.t('time.done.offer', {time}),
    changes: [patch('task', task.id, {doneAt: plannedEnd})],
  };
}

/** Says when a finished task was done; null leaves it to the evidence again. */
export const correctDoneTime = (
  id: string,
  doneAt: Instant | null,
): AppThunk<Promise<boolean>> =>
  write(async read =>
    (await read.find('task', id))?.status === 'done'
      ? [patch('task', id, {doneAt})]
      : [],
  );
