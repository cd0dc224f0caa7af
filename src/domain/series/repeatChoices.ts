import type {IsoDate} from '../../model/basics';
import {DAILY, LAST, WORKDAYS, weeklyOn, type Repeat} from '../../model/repeat';
import {isInPattern, repeatOn, sameRepeat} from './pattern';

const LAST_DAY = 31;

/** What most people want, for a task on this date. */
export const usualRepeats = (date: IsoDate): (Repeat | null)[] => [
  null,
  DAILY,
  weeklyOn(...WORKDAYS),
  repeatOn('week', date),
  repeatOn('month', date),
  repeatOn('year', date),
  {...DAILY, ramadanOnly: true},
];

/** Another kind of repeat, with the interval and the season kept. */
export const keepingPace = (old: Repeat | null, next: Repeat): Repeat => ({
  ...next,
  interval: old?.interval ?? 1,
  ramadanOnly: old?.ramadanOnly ?? false,
});

/** The ways in which a monthly series can fall on this date. */
export function monthlyRepeats(current: Repeat, date: IsoDate) {
  const byDay = repeatOn('month', date);
  const byWeekday = repeatOn('monthByWeekday', date);
  const ways = [
    byDay,
    {...byDay, day: LAST_DAY},
    byWeekday,
    {...byWeekday, nth: LAST},
  ] as Repeat[];
  return [...ways.filter(repeat => isInPattern({repeat, date}, date)), current]
    .map(repeat => keepingPace(current, repeat))
    .filter(
      (repeat, at, all) =>
        all.findIndex(each => sameRepeat(each, repeat)) === at,
    )
    .filter(
      repeat => repeat.unit === 'month' || repeat.unit === 'monthByWeekday',
    );
}
