import {
  perPrayer,
  type ClockTime,
  type Instant,
  type IsoDate,
  type PerPrayer,
  type Prayer,
} from '../../model/basics';
import type {MosqueDay, SheetDay, TimetableDay} from '../../model/mosque';
import type {OwnTimes} from '../../model/ownTimes';
import type {Place, TimesBasis} from '../../model/settings';
import {inSameArea} from '../places/distance';
import {
  DAY,
  FRIDAY,
  MINUTE,
  addDays,
  clockToMinutes,
  weekdayOf,
} from '../time/dates';
import {clockAt, instantOf} from '../time/zones';
import {rowMinutes} from '../timetable/cells';
import {layRules} from '../timetable/ownRules';
import {calculateDay} from './calculate';

/**
 * Where a day's adhans come from. `own` is the user's sheet, and `unavailable`
 * is calculated because the followed mosque has no such day.
 */
export type TimesSource = 'calculated' | 'mosque' | 'own' | 'unavailable';

export interface Call {
  adhan: Instant;
  jamaa: Instant | null;
  iqama: Instant | null;
  estimated: boolean;
}

export interface DayCalls {
  source: TimesSource;
  calls: PerPrayer<Call>;
  /** Always calculated, and between the adhans of Fajr and Dhuhr. */
  sunrise: Instant;
  jumuah: Instant[];
}

export function mosqueDayId(mosqueId: string, date: IsoDate): string {
  return `${mosqueId}/${date}`;
}

/** The user's own times, unless they are for another place. */
export const ownTimesAt = (place: Place | null, own: OwnTimes | null) =>
  place && own && inSameArea(own.place, place) ? own : null;

function calculatedCalls(date: IsoDate, basis: TimesBasis): DayCalls {
  const day = calculateDay({date, ...basis.place, ...basis});
  const calls = perPrayer(prayer => ({
    adhan: day[prayer],
    jamaa: null,
    iqama: null,
    estimated: day.estimated[prayer],
  }));
  const source = basis.mosqueId ? 'unavailable' : 'calculated';
  return {source, calls, sunrise: day.sunrise, jumuah: []};
}

/** The calls as a timetable would print them. */
export function asTimetableDay(
  date: IsoDate,
  {calls, jumuah}: DayCalls,
  timeZone: string,
): TimetableDay {
  const clock = (instant: Instant) => clockAt(instant, timeZone);
  const prayers = perPrayer(prayer => {
    const {adhan, jamaa, iqama} = calls[prayer];
    return {
      adhan: clock(adhan),
      jamaa: jamaa === null ? undefined : clock(jamaa),
      iqama: iqama === null ? undefined : clock(iqama),
    };
  });
  return {date, ...prayers, jumuah: jumuah.map(clock)};
}

/** Reads a row's wall-clock times. An evening time may lie after midnight. */
function instantsOn(date: IsoDate, timeZone: string) {
  return (time: ClockTime, prayer: Prayer) => {
    const afterMidnight = rowMinutes(prayer, time) !== clockToMinutes(time);
    return instantOf(afterMidnight ? addDays(date, 1) : date, time, timeZone);
  };
}

/** Puts a row's adhans in place of the day's, if it has them. */
function withAdhans(
  day: DayCalls,
  row: MosqueDay | undefined,
  source: TimesSource,
): DayCalls {
  if (!row?.times.fajr.adhan) {
    return day;
  }
  const at = instantsOn(row.date, row.timeZone);
  const calls = perPrayer(prayer => {
    const {adhan} = row.times[prayer];
    return adhan
      ? {adhan: at(adhan, prayer), jamaa: null, iqama: null, estimated: false}
      : day.calls[prayer];
  });
  const sunrise = Math.max(
    calls.fajr.adhan + MINUTE,
    Math.min(day.sunrise, calls.dhuhr.adhan),
  );
  return {source, calls, sunrise, jumuah: []};
}

/** Takes the congregations that a row gives, and keeps the day's others. */
function withCongregations(
  day: DayCalls,
  row: {times: SheetDay; timeZone: string} | undefined,
): DayCalls {
  if (!row) {
    return day;
  }
  const {times, timeZone} = row;
  const at = instantsOn(times.date, timeZone);
  const calls = perPrayer(prayer => {
    const {jamaa, iqama} = times[prayer];
    return jamaa || iqama
      ? {
          ...day.calls[prayer],
          jamaa: jamaa ? at(jamaa, prayer) : null,
          iqama: iqama ? at(iqama, prayer) : null,
        }
      : day.calls[prayer];
  });
  const sittings = weekdayOf(times.date) === FRIDAY ? times.jumuah : undefined;
  const jumuah = sittings?.map(time => at(time, 'dhuhr')) ?? day.jumuah;
  return {...day, calls, jumuah};
}

const adhansOnly = (day: DayCalls): DayCalls => ({
  ...day,
  calls: perPrayer(prayer => ({
    ...day.calls[prayer],
    jamaa: null,
    iqama: null,
  })),
});

/** A fixed iqama can fall outside its prayer as the seasons move the adhan. */
function withoutMisfits(day: DayCalls): DayCalls {
  const {fajr, dhuhr, asr, maghrib, isha} = day.calls;
  const ends = [dhuhr, asr, maghrib, isha].map(call => call.adhan);
  const calls = perPrayer((prayer, index) => {
    const call = day.calls[prayer];
    const end = ends[index] ?? fajr.adhan + DAY;
    const fit = (time: Instant | null) =>
      time !== null && time >= call.adhan && time < end ? time : null;
    return {...call, jamaa: fit(call.jamaa), iqama: fit(call.iqama)};
  });
  const jumuah = day.jumuah
    .filter(time => time > fajr.adhan && time < maghrib.adhan)
    .sort((a, b) => a - b);
  return {...day, calls, jumuah};
}

/**
 * Whose times a date gets. Each layer replaces what it gives: the calculation,
 * the followed mosque, the user's own rules, and the user's own sheet.
 */
export function callsUnder(
  basis: TimesBasis,
  mosqueDays: readonly MosqueDay[],
) {
  const daysOf = (id?: string | null) =>
    new Map(
      mosqueDays.filter(day => day.mosqueId === id).map(day => [day.date, day]),
    );
  const own = ownTimesAt(basis.place, basis.ownTimes);
  const published = daysOf(basis.mosqueId);
  const sheet = daysOf(own?.id);
  const applyRules = own && layRules(own.rules);

  return (date: IsoDate): DayCalls => {
    const row = published.get(date);
    const calculated = calculatedCalls(date, basis);
    const given = withCongregations(withAdhans(calculated, row, 'mosque'), row);
    if (!own || !applyRules) {
      return given;
    }
    const {timeZone} = own.place;
    const day = withAdhans(given, sheet.get(date), 'own');
    const times = applyRules(asTimetableDay(date, day, timeZone));
    const ruled = withCongregations(adhansOnly(day), {times, timeZone});
    return withoutMisfits(withCongregations(ruled, sheet.get(date)));
  };
}
