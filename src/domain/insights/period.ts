import type {IsoDate} from '../../model/basics';
import type {Span} from '../schedule/spans';
import {DAY, addDays, daysBetween, utcMidnight} from '../time/dates';

export const RANGE_WEEKS = [4, 12] as const;
export type RangeWeeks = (typeof RANGE_WEEKS)[number];

/** Fajr-to-Fajr days, both ends included. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

export const holds = ({from, to}: Period, date: IsoDate) =>
  date >= from && date <= to;

export const covers = (outer: Period, {from, to}: Period) =>
  holds(outer, from) && holds(outer, to);

/** Page 0 ends with today, and each further page lies one period earlier. */
export function periodAt(today: IsoDate, weeks: number, page: number): Period {
  const to = addDays(today, -7 * weeks * page);
  return {from: addDays(to, 1 - 7 * weeks), to};
}

export function periodBefore({from, to}: Period): Period {
  return {
    from: addDays(from, -1 - daysBetween(from, to)),
    to: addDays(from, -1),
  };
}

/** The days that a period's own figures need, its last week whole. */
export const ownDaysOf = ({from, to}: Period): Period => ({
  from,
  to: addDays(to, 6),
});

/** Those and the period before, which it is compared with. */
export const reachOf = (period: Period): Period =>
  ownDaysOf({from: periodBefore(period).from, to: period.to});

/** The instants that these days may cover, in whichever zone they passed. */
export function spanAround({from, to}: Period): Span {
  return {start: utcMidnight(from) - DAY, end: utcMidnight(to) + 3 * DAY};
}
