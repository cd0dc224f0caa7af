import {
  PRAYERS,
  perPrayer,
  type Instant,
  type Prayer,
} from '../../model/basics';
import type {Task} from '../../model/task';
import {pick} from '../fields';
import type {PrayerWindow} from '../prayer/prayerDay';
import type {TaskView} from '../series/recurrence';
import {PARTS} from '../series/rules';
import {MINUTE, addDays} from '../time/dates';
import {isTiedToItsMoment} from './anchors';
import type {DayLayout, LayoutInput, PlacedItem, PlacedTask} from './dayLayout';
import {itemsOf, layOutDay, noRoomOf} from './layOutDay';
import {withLivedTime} from './livedTime';
import {gapsWithout, spanFrom} from './spans';
import {byPriorityThenAge} from './taskOrder';
import {fittingStart, gapsFrom} from './windowTasks';

/**
 * Whether another time will do. An appointment or suhoor is never overdue, and
 * is not moved along with "all".
 */
export const isToDo = (task: Task) =>
  task.anchorMode !== 'fixed' && !isTiedToItsMoment(task);

/** An open to-do whose time has passed. */
export const isOverdue = (item: PlacedItem, now: Instant): item is PlacedTask =>
  item.kind === 'task' &&
  item.end <= now &&
  item.view.task.status === 'open' &&
  isToDo(item.view.task);

/** The day's open tasks that are overdue or have no room. */
export const tasksBehind = (layout: DayLayout, now: Instant): TaskView[] => [
  ...[...layout.beforeFajr, ...itemsOf(layout)]
    .filter(item => isOverdue(item, now))
    .map(item => item.view),
  ...noRoomOf(layout).filter(view => view.task.status === 'open'),
];

/** The task in a window for that day, behind those that were in it at `joinedAt`. */
export function intoWindow(
  task: Task,
  {date, prayer}: PrayerWindow,
  joinedAt: Instant,
): Task {
  return {
    ...task,
    date,
    later: false,
    anchorMode: 'window',
    anchorPrayer: prayer,
    fixedTime: null,
    ownTiming: task.ownTiming ?? pick(task, PARTS.when),
    notBefore: joinedAt,
    carriesOver: task.carriesOver || task.date !== date,
  };
}

export interface Fitting {
  view: TaskView;
  /** Null if the day has no room for it. */
  fitted: {task: Task; start: Instant} | null;
}

/**
 * Fits tasks into a day's free time from `now` on, by priority, and moves
 * nothing else. One from another day goes to its own prayer if that has room.
 */
export function fitIntoDay(
  input: LayoutInput,
  now: Instant,
  views: readonly TaskView[],
  /** The windows to try, in order, if not all. */
  only?: readonly Prayer[],
): Fitting[] {
  const moving = new Set(views.map(view => view.task.id));
  const staying = input.tasks.filter(view => !moving.has(view.task.id));
  const {day, blocks} = layOutDay({
    ...withLivedTime(input, now),
    tasks: staying,
  });
  const gaps = perPrayer(prayer => gapsFrom(blocks[prayer].gaps, now));
  // A millisecond puts them behind tasks that joined within this minute.
  const joinedAt = staying.reduce((latest, {task}) => {
    const joined = task.notBefore ?? 0;
    return joined >= latest && joined < now + MINUTE ? joined + 1 : latest;
  }, now);

  return [...views].sort(byPriorityThenAge).map(view => {
    const {task} = view;
    const {anchorPrayer} = task.ownTiming ?? task;
    const own = !task.later && task.date !== day.date ? [anchorPrayer] : [];
    for (const prayer of only ?? [...own, ...PRAYERS]) {
      const start = fittingStart(
        gaps[prayer],
        blocks[prayer].slot,
        task.durationMin,
      );
      if (start !== undefined) {
        gaps[prayer] = gapsWithout(
          gaps[prayer],
          spanFrom(start, task.durationMin),
        );
        return {
          view,
          fitted: {
            task: intoWindow(task, day.windows[prayer], joinedAt),
            start,
          },
        };
      }
    }
    return {view, fitted: null};
  });
}

/** Whether its series comes again the day after the input's, so it need not move. */
export function recursNextDay(
  {tasks, day}: LayoutInput,
  {seriesId}: Task,
): boolean {
  const next = addDays(day.date, 1);
  return (
    seriesId !== null &&
    tasks.some(({task}) => task.seriesId === seriesId && task.date === next)
  );
}
