import type {IsoDate} from '../../model/basics';
import type {Almanac} from '../prayer/prayerDay';
import type {Span} from '../schedule/spans';
import {addDays} from '../time/dates';
import {instantOf} from '../time/zones';

/** Days run from Fajr to Fajr, or from midnight while there is no place. */
export function spanOfDays(
  from: IsoDate,
  days: number,
  almanac: Almanac | null,
  timeZone: string,
): Span {
  const startOf = (date: IsoDate) =>
    almanac
      ? almanac(date).windows.fajr.adhan
      : instantOf(date, '00:00', timeZone);
  return {start: startOf(from), end: startOf(addDays(from, days))};
}

/** Rounded down, so that 100 means reached. It goes on past the goal. */
export function percentOfGoal(minutes: number, goalMin: number): number {
  return Math.floor((100 * minutes) / goalMin);
}
