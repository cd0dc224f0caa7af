import type {Instant} from '../../model/basics';
import type {Timing} from '../../model/task';
import type {PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import {MINUTE} from '../time/dates';
import {instantOf} from '../time/zones';

type Moment = Pick<Timing, 'anchorPrayer' | 'anchorPoint'>;
type Anchor = Moment & Pick<Timing, 'anchorMode' | 'offsetMin'>;

/** When the congregation prays, or the adhan where that is not known. */
export function congregationTime(
  day: PrayerDay,
  window: PrayerWindow,
): Instant {
  const {jumuah, routine} = day;
  const sitting = jumuah[routine.jumuahSitting] ?? jumuah[0];
  const usual = window.iqama ?? window.jamaa ?? window.adhan;
  return window.isJumuah ? (sitting ?? usual) : usual;
}

/** The instant that an offset counts from. */
export function momentOf(
  day: PrayerDay,
  {anchorPrayer, anchorPoint}: Moment,
): Instant {
  switch (anchorPoint) {
    case 'adhan':
      return day.windows[anchorPrayer].adhan;
    case 'iqama':
      return congregationTime(day, day.windows[anchorPrayer]);
    case 'sunrise':
      return day.sunrise;
    case 'lastThird':
      return day.lastThird;
  }
}

/** The start of a task or a practice that lies before or after a moment. */
export function anchoredStart(day: PrayerDay, anchor: Anchor): Instant {
  const sign = anchor.anchorMode === 'before' ? -1 : 1;
  return momentOf(day, anchor) + sign * anchor.offsetMin * MINUTE;
}

/** Suhoor, tahajjud and iftar: no other part of the day will do for them. */
export function isTiedToItsMoment(anchor: Anchor): boolean {
  const {anchorMode, anchorPrayer, anchorPoint, offsetMin} = anchor;
  if (anchorMode === 'before') {
    return anchorPrayer === 'fajr';
  }
  const isAtSunset =
    anchorPrayer === 'maghrib' && anchorPoint === 'adhan' && offsetMin === 0;
  return anchorMode === 'offset' && (anchorPoint === 'lastThird' || isAtSunset);
}

/** The start that a task's timing gives on its date. Null for a window task. */
export function pinnedStart(
  day: PrayerDay,
  timing: Anchor & Pick<Timing, 'fixedTime'>,
): Instant | null {
  if (timing.anchorMode === 'window') {
    return null;
  }
  return timing.anchorMode === 'fixed' && timing.fixedTime
    ? instantOf(day.date, timing.fixedTime, day.timeZone)
    : anchoredStart(day, timing);
}
