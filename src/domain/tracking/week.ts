import type {Instant, IsoDate} from '../../model/basics';
import {dayAt, type Almanac} from '../prayer/prayerDay';
import {overlapOf, type Span} from '../schedule/spans';
import {MINUTE, addDays, dateRange} from '../time/dates';
import {dateAt, instantOf} from '../time/zones';
import {countedSpans, isForgotten, type EntryTimes} from './entries';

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

/** The day that an instant counts for, by the same rule. */
export const dayOf = (
  instant: Instant,
  almanac: Almanac | null,
  timeZone: string,
) => (almanac ? dayAt(almanac, instant).date : dateAt(instant, timeZone));

export interface WeekLine<Entry> {
  date: IsoDate;
  minutes: number;
  /** Null for the day's total. */
  entry: Entry | null;
  forgotten: boolean;
}

interface Week {
  from: IsoDate;
  almanac: Almanac | null;
  timeZone: string;
  now: Instant;
}

/**
 * Each day's total and then its entries, newest first. An entry that runs past
 * Fajr stands in both days, with each part.
 */
export function weekLines<Entry extends EntryTimes>(
  entries: readonly Entry[],
  {from, almanac, timeZone, now}: Week,
): WeekLine<Entry>[] {
  const counted = countedSpans(entries, now).reverse();
  return dateRange(from, addDays(from, 6))
    .reverse()
    .flatMap(date => {
      const day = spanOfDays(date, 1, almanac, timeZone);
      const lines = counted.flatMap(({entry, span}) => {
        const minutes = overlapOf(span, day) / MINUTE;
        return minutes > 0 ||
          (entry.start >= day.start && entry.start < day.end)
          ? {date, minutes, entry, forgotten: isForgotten(entry, now)}
          : [];
      });
      const minutes = lines.reduce((sum, line) => sum + line.minutes, 0);
      return lines.length > 0
        ? [{date, minutes, entry: null, forgotten: false}, ...lines]
        : [];
    });
}

/** Rounded down, so that 100 means reached. It goes on past the goal. */
export function percentOfGoal(minutes: number, goalMin: number): number {
  return Math.floor((100 * minutes) / goalMin);
}
