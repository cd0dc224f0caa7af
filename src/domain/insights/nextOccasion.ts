import type {Instant, IsoDate, Prayer} from '../../model/basics';
import {dayAt, type Almanac} from '../prayer/prayerDay';
import {addDays, weekdayOf} from '../time/dates';

export type Occasion = {prayer: Prayer} | {weekday: number};

/** When a finding can next be acted on: today, unless its window has ended. */
export function nextOccasion(
  almanac: Almanac,
  now: Instant,
  occasion: Occasion,
): {date: IsoDate; prayer?: Prayer} {
  const {date, windows} = dayAt(almanac, now);
  if ('weekday' in occasion) {
    return {date: addDays(date, (occasion.weekday - weekdayOf(date) + 7) % 7)};
  }
  const {prayer} = occasion;
  return {prayer, date: now < windows[prayer].end ? date : addDays(date, 1)};
}
