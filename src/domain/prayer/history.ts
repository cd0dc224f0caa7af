import type {Instant} from '../../model/basics';
import type {MosqueDay} from '../../model/mosque';
import type {PlacePeriod, Settings, TimesBasis} from '../../model/settings';
import {createAlmanac, type Almanac} from './prayerDay';

export function basisOf(settings: Settings): TimesBasis | null {
  const {place, method, asrMadhab, nightRule, adjustments, ownTimes} = settings;
  const mosqueId = settings.mosque?.id ?? null;
  return (
    place && {
      place,
      method,
      asrMadhab,
      nightRule,
      adjustments,
      mosqueId,
      ownTimes,
    }
  );
}

/** The almanac that was in force from `from` until just before `to`. */
export interface Era {
  from: Instant;
  to: Instant;
  timeZone: string;
  almanac: Almanac;
}

/** All of time, split where the user changed place, method or mosque. */
export function erasOf(
  periods: readonly PlacePeriod[],
  mosqueDays: readonly MosqueDay[],
): Era[] {
  const sorted = [...periods].sort((a, b) => a.since - b.since);
  return sorted.map((period, index) => ({
    from: index === 0 ? -Infinity : period.since,
    to: sorted[index + 1]?.since ?? Infinity,
    timeZone: period.basis.place.timeZone,
    almanac: createAlmanac(period.basis, mosqueDays),
  }));
}

/** Past days keep the times that held when they ended; others are current. */
export function almanacThrough(
  eras: readonly Era[],
  current: Almanac,
): Almanac {
  const past = eras.slice(0, -1);
  return date => {
    const endedIn = ({almanac, to}: Era) =>
      [almanac, current].every(each => each(date).windows.isha.end <= to);
    const era = past.find(endedIn);
    return (era?.almanac ?? current)(date);
  };
}
