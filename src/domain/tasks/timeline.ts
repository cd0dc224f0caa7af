import {TASK_LIMITS, type Timing} from '../../model/task';
import type {PrayerWindow} from '../prayer/prayerDay';
import {lengthOf, type Span} from '../schedule/spans';
import {HOUR, MINUTE, minutesBetween} from '../time/dates';
import {STEP_MIN, timingAt} from './remedies';

/** In a longer stretch a short task would be too thin to see or to grab. */
const WIDEST = 3.5 * HOUR;
const ROUND = 15 * MINUTE;

const clamp = (value: number, low: number, high: number) =>
  Math.max(low, Math.min(high, value));
const snap = (minutes: number) => Math.round(minutes / STEP_MIN) * STEP_MIN;

/** The stretch that the timeline shows: the window, or its part near the task. */
export function stretchFor(window: PrayerWindow, item: Span): Span {
  const whole = {start: window.adhan, end: Math.max(window.end, item.end)};
  const length = Math.max(
    WIDEST,
    Math.ceil((lengthOf(item) * 2) / HOUR) * HOUR,
  );
  if (lengthOf(whole) <= length * 1.25) {
    return whole;
  }
  const centred =
    Math.round((item.start + item.end - length) / 2 / ROUND) * ROUND;
  const start = clamp(centred, whole.start, whole.end - length);
  return {start, end: start + length};
}

/** A drag's result, in steps from the adhan or on the clock's five minutes. */
export function movedBy(
  task: Timing,
  window: PrayerWindow,
  item: Span,
  minutes: number,
  timeZone: string,
) {
  const wanted = item.start + minutes * MINUTE;
  const onClock =
    task.anchorMode === 'fixed' ||
    minutesBetween(window.adhan, wanted) > TASK_LIMITS.offsetMin;
  const origin = onClock ? 0 : window.adhan;
  const start = origin + snap((wanted - origin) / MINUTE) * MINUTE;
  const last = Math.max(window.adhan, window.end - STEP_MIN * MINUTE);
  return timingAt(task, window, clamp(start, window.adhan, last), timeZone);
}

export function resizedBy(task: Timing, minutes: number): Partial<Timing> {
  const {minDuration, maxDuration} = TASK_LIMITS;
  return {
    durationMin: clamp(
      snap(task.durationMin + minutes),
      minDuration,
      maxDuration,
    ),
  };
}
