import type {Instant} from '../../model/basics';
import type {PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import type {TaskView} from '../series/recurrence';
import {MINUTE, wholeMinute} from '../time/dates';
import {gapsIn, lengthOf, type Span} from './spans';

/** The length of a task that has been given none. */
export const USUAL_DURATION_MIN = 30;

/** The part of a window that tasks may start in. Isha's ends at bedtime. */
export function wakingPart(
  day: PrayerDay,
  {prayer, adhan, end}: PrayerWindow,
): Span {
  const bedtime = prayer === 'isha' ? day.sleep[1].start : end;
  return {start: adhan, end: Math.max(adhan, Math.min(end, bedtime))};
}

/** Whether the user sleeps through all that is left of a window. */
export function sleepsThrough(
  day: PrayerDay,
  window: PrayerWindow,
  now: Instant,
): boolean {
  const {start, end} = wakingPart(day, window);
  return gapsIn({start: Math.max(start, now), end}, day.sleep).length === 0;
}

export function earliestStart({task}: TaskView, window: PrayerWindow): Instant {
  const {notBefore} = task;
  // It means nothing once a journey or a later rule has put the window before it.
  return notBefore !== null && notBefore < window.end
    ? wholeMinute(notBefore)
    : 0;
}

export function gapsFrom(gaps: readonly Span[], earliest: Instant): Span[] {
  return gaps
    .filter(gap => gap.end > earliest)
    .map(gap => (gap.start < earliest ? {...gap, start: earliest} : gap));
}

/** The first long enough gap after the prayer's slot, else one before it. */
export function fittingStart(
  gaps: readonly Span[],
  slot: Span,
  minutes: number,
): Instant | undefined {
  const long = (gap: Span) => lengthOf(gap) >= minutes * MINUTE;
  return (gapsFrom(gaps, slot.end).find(long) ?? gaps.find(long))?.start;
}

/** A gap that only the next adhan or bedtime ends, which a task may run past. */
export function overrunningStart(
  gaps: readonly Span[],
  day: PrayerDay,
  window: PrayerWindow,
): Instant | undefined {
  const limits = [window.end, ...day.sleep.map(sleep => sleep.start)];
  return gaps.find(gap => limits.includes(gap.end))?.start;
}
