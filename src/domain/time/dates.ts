import type {ClockTime, Instant, IsoDate} from '../../model/basics';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The instant at which the date begins in UTC. */
export function utcMidnight(date: IsoDate): Instant {
  return Date.UTC(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10));
}

export function utcDate(instant: Instant): IsoDate {
  const at = new Date(instant);
  const month = twoDigits(at.getUTCMonth() + 1);
  return `${at.getUTCFullYear()}-${month}-${twoDigits(at.getUTCDate())}`;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return utcDate(utcMidnight(date) + days * DAY);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY;
}

/** Both ends included. */
export function dateRange(from: IsoDate, to: IsoDate): IsoDate[] {
  const length = Math.max(0, daysBetween(from, to) + 1);
  return Array.from({length}, (_, index) => addDays(from, index));
}

export const FRIDAY = 5;

/** 0 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(utcMidnight(date)).getUTCDay();
}

export function startOfWeek(date: IsoDate, weekStart: number): IsoDate {
  return addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
}

/** Months are `YYYY-MM`. */
export function addMonths(month: string, months: number): string {
  const first = Date.UTC(+month.slice(0, 4), +month.slice(5, 7) - 1 + months);
  return utcDate(first).slice(0, 7);
}

export function datesOfMonth(month: string): IsoDate[] {
  return dateRange(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1));
}

export function clockToMinutes(time: ClockTime): number {
  return +time.slice(0, 2) * 60 + +time.slice(3, 5);
}

/** Wraps around midnight in both directions. */
export function minutesToClock(minutes: number): ClockTime {
  const ofDay = ((minutes % 1440) + 1440) % 1440;
  return `${twoDigits(Math.floor(ofDay / 60))}:${twoDigits(ofDay % 60)}`;
}

export function minutesBetween(from: Instant, to: Instant): number {
  return Math.round((to - from) / MINUTE);
}

export const wholeMinute = (instant: Instant) =>
  Math.floor(instant / MINUTE) * MINUTE;
