import {
  perPrayer,
  type ClockTime,
  type Instant,
  type IsoDate,
  type PerPrayer,
} from '../../model/basics';
import type {MosqueDay} from '../../model/mosque';
import type {TimesBasis} from '../../model/settings';
import {FRIDAY, addDays, weekdayOf} from '../time/dates';
import {instantOf} from '../time/zones';
import {calculateDay} from './calculate';

/** `unavailable`: calculated, because the chosen mosque has no such day. */
export type TimesSource = 'calculated' | 'mosque' | 'unavailable';

export interface Call {
  adhan: Instant;
  jamaa: Instant | null;
  iqama: Instant | null;
  estimated: boolean;
}

export interface DayCalls {
  source: TimesSource;
  calls: PerPrayer<Call>;
  jumuah: Instant[];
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

/** Whose times a date gets: the mosque's where cached, else calculated ones. */
export function callsUnder(
  basis: TimesBasis,
  mosqueDays: readonly MosqueDay[],
) {
  const published = new Map(
    mosqueDays
      .filter(day => day.mosqueId === basis.mosqueId)
      .map(day => [day.date, day]),
  );
  return (date: IsoDate): DayCalls => {
    const day = published.get(date);
    return day ? publishedCalls(day) : calculatedCalls(date, basis);
  };
}
