import {
  PRAYERS,
  perPrayer,
  type ClockTime,
  type Instant,
  type IsoDate,
  type PerPrayer,
  type Prayer,
} from '../../model/basics';
import type {MosqueDay} from '../../model/mosque';
import type {TimesBasis} from '../../model/settings';
import {FRIDAY, MINUTE, addDays, weekdayOf} from '../time/dates';
import {dateAt, instantOf} from '../time/zones';
import {calculateDay} from './calculate';

/** `unavailable`: calculated, because the chosen mosque has no such day. */
export type TimesSource = 'calculated' | 'mosque' | 'unavailable';

interface Call {
  adhan: Instant;
  jamaa: Instant | null;
  iqama: Instant | null;
  estimated: boolean;
}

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

type DayCalls = Pick<PrayerDay, 'source' | 'jumuah'> & {calls: PerPrayer<Call>};

export function followingPrayer(prayer: Prayer): Prayer {
  return PRAYERS[(PRAYERS.indexOf(prayer) + 1) % PRAYERS.length] ?? 'fajr';
}

function publishedCalls({date, times, timeZone}: MosqueDay): DayCalls {
  const at = (time: ClockTime, evening: boolean) => {
    const afterMidnight = evening && time < times.dhuhr.adhan;
    return instantOf(afterMidnight ? addDays(date, 1) : date, time, timeZone);
  };
  const calls = perPrayer(prayer => {
    const {adhan, jamaa, iqama} = times[prayer];
    const evening = prayer === 'maghrib' || prayer === 'isha';
    return {
      adhan: at(adhan, evening),
      jamaa: jamaa ? at(jamaa, evening) : null,
      iqama: iqama ? at(iqama, evening) : null,
      estimated: false,
    };
  });
  const sittings = weekdayOf(date) === FRIDAY ? (times.jumuah ?? []) : [];
  const jumuah = sittings.map(time => at(time, false));
  return {source: 'mosque', calls, jumuah};
}

function calculatedCalls(date: IsoDate, basis: TimesBasis): DayCalls {
  const day = calculateDay({date, ...basis.place, ...basis});
  const calls = perPrayer(prayer => ({
    adhan: day[prayer],
    jamaa: null,
    iqama: null,
    estimated: day.estimated[prayer],
  }));
  const source = basis.mosqueId ? 'unavailable' : 'calculated';
  return {source, calls, jumuah: []};
}

export function mosqueDayId(mosqueId: string, date: IsoDate): string {
  return `${mosqueId}/${date}`;
}

/** The mosque's times where they are cached, and calculated ones otherwise. */
export function createAlmanac(
  basis: TimesBasis,
  mosqueDays: readonly MosqueDay[] = [],
): Almanac {
  const published = new Map(
    mosqueDays
      .filter(day => day.mosqueId === basis.mosqueId)
      .map(day => [day.date, day]),
  );
  const callsOn = (date: IsoDate) => {
    const day = published.get(date);
    return day ? publishedCalls(day) : calculatedCalls(date, basis);
  };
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
