import type {Instant, Prayer} from '../../model/basics';
import {TASK_LIMITS, type Task} from '../../model/task';
import {MINUTE, minutesBetween} from '../time/dates';
import {clockAt, dateAt} from '../time/zones';
import type {LayoutInput, PlacedTask} from './dayLayout';
import {layOutDay} from './layOutDay';
import {usualSlot} from './prayerSlots';
import {lengthOf} from './spans';

const ROUND = 5 * MINUTE;

/** A change to a task that gives a prayer its time back. */
export interface WayOut {
  kind: 'endEarlier' | 'startLater';
  /** The new end or start. */
  at: Instant;
  change: Partial<
    Pick<Task, 'anchorMode' | 'date' | 'fixedTime' | 'durationMin'>
  >;
  prayAt: Instant;
}

/** The least that a task must give up at either end. Each has been laid out. */
export function waysOut(
  input: LayoutInput,
  prayer: Prayer,
  item: PlacedTask,
  now: Instant,
): WayOut[] {
  const {day} = input;
  const window = day.windows[prayer];
  const usual = usualSlot(day, window);
  const latestEnd = window.isJumuah
    ? usual.start
    : Math.min(item.end, window.lastsUntil) - lengthOf(usual);
  const earliestStart = window.isJumuah
    ? usual.end
    : Math.max(item.start, window.adhan) + lengthOf(usual);
  const end = Math.floor(latestEnd / ROUND) * ROUND;
  const start = Math.ceil(earliestStart / ROUND) * ROUND;
  const candidates: Omit<WayOut, 'prayAt'>[] = [
    {
      kind: 'endEarlier',
      at: end,
      change: {durationMin: minutesBetween(item.start, end)},
    },
    {
      kind: 'startLater',
      at: start,
      change: {
        anchorMode: 'fixed',
        date: dateAt(start, day.timeZone),
        fixedTime: clockAt(start, day.timeZone),
        durationMin: minutesBetween(start, item.end),
      },
    },
  ];

  return candidates
    .filter(
      ({at, change}) =>
        at >= now && (change.durationMin ?? 0) >= TASK_LIMITS.minDuration,
    )
    .flatMap(way => {
      const tasks = input.tasks.map(view =>
        view.task.id === item.id
          ? {...view, task: {...view.task, ...way.change}}
          : view,
      );
      const {slot} = layOutDay({...input, tasks}).blocks[prayer];
      return slot.state === 'noTime' ? [] : [{...way, prayAt: slot.start}];
    });
}
