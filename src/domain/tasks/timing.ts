import type {ClockTime, Instant, Prayer} from '../../model/basics';
import {
  TASK_LIMITS,
  type AnchorMode,
  type AnchorPoint,
  type Timing,
} from '../../model/task';
import {windowAt, type Almanac} from '../prayer/prayerDay';
import {momentOf} from '../schedule/anchors';
import {
  MINUTE,
  addDays,
  clockToMinutes,
  minutesBetween,
  minutesToClock,
} from '../time/dates';
import {clockAt, dateAt, instantOf} from '../time/zones';
import {hasOffset, homeWindow} from './draft';

export const STEP_MIN = 5;
const QUARTER = 15 * MINUTE;
const MINUTES_A_DAY = 24 * 60;

/** The moments of a prayer that a task can count from. */
export function pointsOf(prayer: Prayer): AnchorPoint[] {
  const own: Partial<Record<Prayer, AnchorPoint[]>> = {
    fajr: ['sunrise'],
    isha: ['lastThird'],
  };
  return ['adhan', 'iqama', ...(own[prayer] ?? [])];
}

function appointmentAt(start: Instant, almanac: Almanac): Partial<Timing> {
  const {timeZone} = almanac(windowAt(almanac, start).date);
  return {
    anchorMode: 'fixed',
    date: dateAt(start, timeZone),
    fixedTime: clockAt(start, timeZone),
  };
}

const nextQuarter = (instant: Instant) =>
  Math.ceil(instant / QUARTER) * QUARTER;

/**
 * The timing that starts a task at an instant: from its own moment if that is
 * near enough, else after the prayer of that time, else by the clock.
 */
export function timingAt(
  task: Timing,
  start: Instant,
  almanac: Almanac,
): Partial<Timing> {
  const isNear = (minutes: number) =>
    minutes >= 0 && minutes <= TASK_LIMITS.offsetMin;
  const window = windowAt(almanac, start);
  const after = minutesBetween(momentOf(almanac(task.date), task), start);
  const own = task.anchorMode === 'before' ? -after : after;
  const inOwnWindow =
    window.date === task.date && window.prayer === task.anchorPrayer;
  if (
    hasOffset(task) &&
    isNear(own) &&
    (task.anchorMode === 'before' || inOwnWindow)
  ) {
    return {offsetMin: own};
  }
  const offsetMin = minutesBetween(window.adhan, start);
  return task.anchorMode !== 'fixed' && isNear(offsetMin)
    ? {
        anchorMode: 'offset',
        anchorPoint: 'adhan',
        date: window.date,
        anchorPrayer: window.prayer,
        offsetMin,
      }
    : appointmentAt(start, almanac);
}

/** A night time that is chosen from Isha's block means that same night. */
export function atTime(
  task: Timing,
  fixedTime: ClockTime,
  almanac: Almanac,
): Pick<Timing, 'date' | 'fixedTime'> {
  const window = homeWindow(task, almanac);
  const {timeZone} = almanac(window.date);
  const inNight = [window.date, addDays(window.date, 1)].find(date => {
    const start = instantOf(date, fixedTime, timeZone);
    return (
      window.prayer === 'isha' && start >= window.adhan && start < window.end
    );
  });
  return {date: inNight ?? task.date, fixedTime};
}

/** An appointment some minutes earlier or later, across midnight too. */
export function steppedBy(
  {date, fixedTime}: Pick<Timing, 'date'> & {fixedTime: ClockTime},
  minutes: number,
): Partial<Timing> {
  const total = clockToMinutes(fixedTime) + minutes;
  const days = Math.floor(total / MINUTES_A_DAY);
  return {
    fixedTime: minutesToClock(total),
    ...(days !== 0 && {date: addDays(date, days)}),
  };
}

/** `afterSlot` is when the chosen prayer has been prayed. */
export function withPrayer(
  task: Timing,
  anchorPrayer: Prayer,
  afterSlot: Instant,
  almanac: Almanac,
): Partial<Timing> {
  if (task.anchorMode === 'fixed') {
    return appointmentAt(nextQuarter(afterSlot), almanac);
  }
  const fits = pointsOf(anchorPrayer).includes(task.anchorPoint);
  return {anchorPrayer, anchorPoint: fits ? task.anchorPoint : 'adhan'};
}

/** `start` is where the task stands so far. */
export function withMode(
  task: Timing,
  anchorMode: AnchorMode,
  start: Instant,
  almanac: Almanac,
): Partial<Timing> {
  if (anchorMode === 'fixed') {
    return appointmentAt(nextQuarter(start), almanac);
  }
  const {prayer, date} = homeWindow(task, almanac);
  // It should be over by the moment that it comes before.
  const lead = Math.max(task.offsetMin, task.durationMin);
  return {
    anchorMode,
    anchorPrayer: prayer,
    date,
    anchorPoint:
      hasOffset(task) && anchorMode !== 'window' ? task.anchorPoint : 'adhan',
    ...(anchorMode === 'before' && {
      offsetMin: Math.min(lead, TASK_LIMITS.offsetMin),
    }),
  };
}
