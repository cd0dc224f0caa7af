import type {IsoDate} from '../../model/basics';
import {
  addDays,
  addMonths,
  dateRange,
  datesOfMonth,
  startOfWeek,
} from '../time/dates';

export const CALENDAR_VIEWS = ['days', 'week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

const LENGTH = {days: 3, week: 7};

/** The dates that a view shows around a date. A month fills whole weeks. */
export function datesShown(
  view: CalendarView,
  date: IsoDate,
  weekStart: number,
): IsoDate[] {
  if (view === 'month') {
    const month = datesOfMonth(date.slice(0, 7));
    const lastWeek = startOfWeek(month.at(-1) ?? date, weekStart);
    const first = startOfWeek(month[0] ?? date, weekStart);
    return dateRange(first, addDays(lastWeek, 6));
  }
  const first = view === 'week' ? startOfWeek(date, weekStart) : date;
  return dateRange(first, addDays(first, LENGTH[view] - 1));
}

/** A date in the next or the previous period. */
export function stepPeriod(
  view: CalendarView,
  date: IsoDate,
  direction: 1 | -1,
): IsoDate {
  return view === 'month'
    ? `${addMonths(date.slice(0, 7), direction)}-01`
    : addDays(date, direction * LENGTH[view]);
}
