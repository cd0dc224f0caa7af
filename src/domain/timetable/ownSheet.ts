import type {IsoDate} from '../../model/basics';
import type {MosqueDay} from '../../model/mosque';
import {addDays, daysBetween} from '../time/dates';

const NOTICE_DAYS = 7;

/** The dates that a stored timetable has, in order. */
export const datesOf = (days: readonly MosqueDay[], mosqueId?: string) =>
  days
    .filter(day => day.mosqueId === mosqueId)
    .map(day => day.date)
    .sort();

/**
 * The date on which a sheet breaks off, if that is within a week of today.
 * A gap of less than a week is no end.
 */
export function nearEnd(dates: IsoDate[], today: IsoDate): IsoDate | undefined {
  const goesOn = (at: number, date: IsoDate) =>
    (dates[at + 1] ?? '9999') <= addDays(date, NOTICE_DAYS);
  return dates
    .filter((date, at) => !goesOn(at, date))
    .find(date => Math.abs(daysBetween(today, date)) <= NOTICE_DAYS);
}
