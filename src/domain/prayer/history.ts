import type {Instant, IsoDate} from '../../model/basics';
import type {MosqueDay} from '../../model/mosque';
import type {PlacePeriod, Settings, TimesBasis} from '../../model/settings';
import {MINUTE, addDays, utcMidnight} from '../time/dates';
import {createAlmanac, oncePerDate, type Almanac} from './prayerDay';

export function basisOf(settings: Settings): TimesBasis | null {
  const {place, method, asrMadhab, nightRule, adjustments, ownTimes} = settings;
  const {prayerMin, attendsJumuah, jumuahSitting, bedtime, wakeTime} = settings;
  return (
    place && {
      place,
      method,
      asrMadhab,
      nightRule,
      adjustments,
      mosqueId: settings.mosque?.id ?? null,
      ownTimes,
      lateRamadanIsha: settings.lateRamadanIsha,
      hijriShift: settings.hijriShift,
      routine: {prayerMin, attendsJumuah, jumuahSitting, bedtime, wakeTime},
    }
  );
}

export const sameBasis = (a: unknown, b: unknown) =>
  JSON.stringify(a) === JSON.stringify(b);

/** The periods that have begun by the end of the minute `now`. */
export const periodsUntil = (periods: readonly PlacePeriod[], now: Instant) =>
  periods.filter(period => period.since < now + MINUTE);

/** The almanac that was in force from `from` until just before `to`. */
export interface Era {
  from: Instant;
  to: Instant;
  timeZone: string;
  almanac: Almanac;
  inVersion1: boolean;
}

/** All of time, split where the user changed place, method, mosque or routine. */
export function erasOf(
  periods: readonly PlacePeriod[],
  mosqueDays: readonly MosqueDay[],
): Era[] {
  const sorted = [...periods].sort((a, b) => a.since - b.since);
  const firstRoutine = sorted.find(each => each.basis.routine)?.basis.routine;
  return sorted.map(({since, basis}, index) => {
    const routine = basis.routine ?? firstRoutine ?? null;
    let almanac: Almanac | undefined;
    return {
      from: index === 0 ? -Infinity : since,
      to: sorted[index + 1]?.since ?? Infinity,
      timeZone: basis.place.timeZone,
      inVersion1: basis.routine === null,
      almanac: date =>
        (almanac ??= createAlmanac({...basis, routine}, mosqueDays))(date),
    };
  });
}

/**
 * Whether a date had been lived when its era ended. After a journey west it
 * has not if one of its adhans is still to come at the new place.
 */
function livedIn({almanac, to}: Era, next: Almanac, date: IsoDate): boolean {
  if (to < utcMidnight(date)) {
    return false;
  }
  const {isha} = next(date).windows;
  return (
    isha.end <= to || (isha.adhan <= to && almanac(date).windows.isha.end <= to)
  );
}

/** Lived days keep the times that they had; the others are current. */
export function almanacThrough(
  eras: readonly Era[],
  current: Almanac,
): Almanac {
  const past = eras.slice(0, -1);
  const almanacOn = oncePerDate(
    date =>
      past.find((era, index) =>
        livedIn(era, past[index + 1]?.almanac ?? current, date),
      )?.almanac ?? current,
  );

  const version1Until =
    past.filter(era => era.inVersion1).at(-1)?.to ?? -Infinity;

  return oncePerDate(date => {
    const times = almanacOn(date)(date);
    const day =
      times.windows.fajr.adhan < version1Until
        ? {...times, version1Until}
        : times;
    const nextDate = addDays(date, 1);
    // The night of a journey ends at the new place's Fajr.
    const nextFajr = almanacOn(nextDate)(nextDate).windows.fajr.adhan;
    const {isha} = day.windows;
    const end = Math.max(nextFajr, isha.adhan + MINUTE);
    return end === isha.end
      ? day
      : {
          ...day,
          windows: {...day.windows, isha: {...isha, end, lastsUntil: end}},
        };
  });
}
