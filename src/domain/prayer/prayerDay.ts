import {
  PRAYERS,
  perPrayer,
  type Instant,
  type IsoDate,
  type PerPrayer,
  type Prayer,
} from '../../model/basics';
import type {MosqueDay} from '../../model/mosque';
import {
  DEFAULT_ROUTINE,
  type Routine,
  type TimesBasis,
} from '../../model/settings';
import type {Span} from '../schedule/spans';
import {
  FRIDAY,
  MINUTE,
  addDays,
  utcDate,
  weekdayOf,
  wholeMinute,
} from '../time/dates';
import {callsUnder, type Call, type TimesSource} from './dayCalls';
import {sleepEndingOn} from './sleep';

export interface PrayerWindow extends Call {
  /** The Fajr-to-Fajr day that it belongs to. */
  date: IsoDate;
  prayer: Prayer;
  /** The next prayer's adhan. */
  end: Instant;
  /** When the prayer's own time ends: at sunrise for Fajr, else at `end`. */
  lastsUntil: Instant;
  /** Whether it is Friday's Dhuhr, for a user who attends Jumu'ah. */
  isJumuah: boolean;
}

/** One day from Fajr to the next Fajr, with the settings that held on it. */
export interface PrayerDay {
  date: IsoDate;
  timeZone: string;
  placeName: string;
  source: TimesSource;
  windows: PerPrayer<PrayerWindow>;
  jumuah: Instant[];
  sunrise: Instant;
  /** When the last third of the night after it begins. */
  lastThird: Instant;
  /** The sleep that ends on this date and on the next. Either may be empty. */
  sleep: [morning: Span, night: Span];
  routine: Routine;
  hijriShift: number;
  /** When the app was upgraded, on a day that began under version 1. */
  version1Until?: Instant;
}

/** Gives any date's prayer times. */
export type Almanac = (date: IsoDate) => PrayerDay;

export function followingPrayer(prayer: Prayer): Prayer {
  return PRAYERS[(PRAYERS.indexOf(prayer) + 1) % PRAYERS.length] ?? 'fajr';
}

/** Works out each date's value once. */
export function oncePerDate<T>(make: (date: IsoDate) => T) {
  const made = new Map<IsoDate, T>();
  return (date: IsoDate): T => {
    const value = made.get(date) ?? make(date);
    made.set(date, value);
    return value;
  };
}

/** The user's or the mosque's times where there are some, else calculated ones. */
export function createAlmanac(
  basis: TimesBasis,
  mosqueDays: readonly MosqueDay[] = [],
): Almanac {
  const callsOn = oncePerDate(callsUnder(basis, mosqueDays));
  const {timeZone, cityLabel: placeName} = basis.place;
  const routine = basis.routine ?? DEFAULT_ROUTINE;

  return oncePerDate(date => {
    const {calls, source, jumuah, sunrise} = callsOn(date);
    const nextDate = addDays(date, 1);
    const nextFajr = callsOn(nextDate).calls.fajr.adhan;
    const atJumuah = routine.attendsJumuah && weekdayOf(date) === FRIDAY;
    const windows = perPrayer(prayer => {
      const {adhan, jamaa, iqama, estimated} = calls[prayer];
      const next =
        prayer === 'isha' ? nextFajr : calls[followingPrayer(prayer)].adhan;
      const end = Math.max(next, adhan + MINUTE);
      const lastsUntil = prayer === 'fajr' ? Math.min(sunrise, end) : end;
      const isJumuah = atJumuah && prayer === 'dhuhr';
      // The sittings take the place of Dhuhr's daily congregation.
      const replaced = isJumuah && jumuah.length > 0;
      return {
        adhan,
        jamaa: replaced ? null : jamaa,
        iqama: replaced ? null : iqama,
        estimated,
        date,
        prayer,
        end,
        lastsUntil,
        isJumuah,
      };
    });
    return {
      date,
      timeZone,
      placeName,
      source,
      windows,
      jumuah,
      sunrise,
      lastThird: wholeMinute(nextFajr - (nextFajr - calls.maghrib.adhan) / 3),
      sleep: [
        sleepEndingOn(date, calls.fajr.adhan, routine, timeZone),
        sleepEndingOn(nextDate, nextFajr, routine, timeZone),
      ],
      routine,
      hijriShift: basis.hijriShift,
    };
  });
}

/** The Fajr-to-Fajr day that holds an instant: the latest that has begun. */
export function dayAt(almanac: Almanac, instant: Instant): PrayerDay {
  let day = almanac(addDays(utcDate(instant), 1));
  while (instant < day.windows.fajr.adhan) {
    day = almanac(addDays(day.date, -1));
  }
  return day;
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
