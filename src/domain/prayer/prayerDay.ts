import {
  PRAYERS,
  perPrayer,
  type Instant,
  type IsoDate,
  type PerPrayer,
  type Prayer,
} from '../../model/basics';
import type {MosqueDay} from '../../model/mosque';
import type {TimesBasis} from '../../model/settings';
import {MINUTE, addDays} from '../time/dates';
import {dateAt} from '../time/zones';
import {callsUnder, type Call, type TimesSource} from './dayCalls';

export interface PrayerWindow extends Call {
  /** The Fajr-to-Fajr day that it belongs to. */
  date: IsoDate;
  prayer: Prayer;
  /** The next prayer's adhan. */
  end: Instant;
}

/** One day from Fajr to the next Fajr. */
export interface PrayerDay {
  date: IsoDate;
  timeZone: string;
  source: TimesSource;
  windows: PerPrayer<PrayerWindow>;
  jumuah: Instant[];
}

/** Gives any date's prayer times. */
export type Almanac = (date: IsoDate) => PrayerDay;

export function followingPrayer(prayer: Prayer): Prayer {
  return PRAYERS[(PRAYERS.indexOf(prayer) + 1) % PRAYERS.length] ?? 'fajr';
}

/** The mosque's times where they are cached, and calculated ones otherwise. */
export function createAlmanac(
  basis: TimesBasis,
  mosqueDays: readonly MosqueDay[] = [],
): Almanac {
  const callsOn = callsUnder(basis, mosqueDays);
  const days = new Map<IsoDate, PrayerDay>();

  return date => {
    let day = days.get(date);
    if (!day) {
      const {calls, source, jumuah} = callsOn(date);
      const nextFajr = callsOn(addDays(date, 1)).calls.fajr.adhan;
      const windows = perPrayer(prayer => {
        const next =
          prayer === 'isha' ? nextFajr : calls[followingPrayer(prayer)].adhan;
        const end = Math.max(next, calls[prayer].adhan + MINUTE);
        return {...calls[prayer], date, prayer, end};
      });
      day = {date, timeZone: basis.place.timeZone, source, windows, jumuah};
      days.set(date, day);
    }
    return day;
  };
}

/** The Fajr-to-Fajr day that holds an instant. */
export function dayAt(almanac: Almanac, instant: Instant): PrayerDay {
  const {timeZone} = almanac(dateAt(instant, 'UTC'));
  const day = almanac(dateAt(instant, timeZone));
  if (instant < day.windows.fajr.adhan) {
    return almanac(addDays(day.date, -1));
  }
  return instant < day.windows.isha.end ? day : almanac(addDays(day.date, 1));
}

/** The day's window that holds an instant, or the nearest one. */
export function windowIn(day: PrayerDay, instant: Instant): PrayerWindow {
  const prayer = PRAYERS.find(each => instant < day.windows[each].end);
  return day.windows[prayer ?? 'isha'];
}

export function windowAt(almanac: Almanac, instant: Instant): PrayerWindow {
  return windowIn(dayAt(almanac, instant), instant);
}

export function windowAfter(
  almanac: Almanac,
  {date, prayer}: Pick<PrayerWindow, 'date' | 'prayer'>,
): PrayerWindow {
  const day = almanac(prayer === 'isha' ? addDays(date, 1) : date);
  return day.windows[followingPrayer(prayer)];
}

export function nextPrayer(almanac: Almanac, now: Instant): PrayerWindow {
  return windowAfter(almanac, windowAt(almanac, now));
}
