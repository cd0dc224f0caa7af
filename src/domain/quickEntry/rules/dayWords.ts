import type {IsoDate} from '../../../model/basics';
import {addDays, weekdayOf} from '../../time/dates';
import {vocabulary} from '../patterns';
import type {DayPart, QuickEntryContext} from '../types';

const NAMES = [
  ['sunday', 'sonntag', 'sun', 'so'],
  ['monday', 'montag', 'mon', 'mo'],
  ['tuesday', 'dienstag', 'tues?', 'di'],
  ['wednesday', 'mittwoch', 'weds?', 'mi'],
  ['thursday', 'donnerstag', 'thu(?:rs?)?', 'do'],
  ['friday', 'freitag', 'fri', 'fr'],
  ['saturday', '(?:samstag|sonnabend)', 'sat', 'sa'],
] as const;

const column = (index: number) =>
  `(?:${NAMES.map(names => names[index]).join('|')})`;

export const WEEKDAY_EN = column(0);
export const WEEKDAY_DE = column(1);
export const SHORT_WEEKDAY_EN = column(2);
export const SHORT_WEEKDAY_DE = column(3);
export const FULL_WEEKDAY = `(?:${WEEKDAY_EN}|${WEEKDAY_DE})`;

const WEEKDAYS = vocabulary(
  NAMES.map((names, weekday) => [weekday, names.join(' ')] as const),
);
/** Includes the short forms, which are words too: "sat", "sun", "so", "do". */
export const WEEKDAY = WEEKDAYS.any;
export const toWeekday = (name?: string) => WEEKDAYS.find(name) ?? 0;

const DAY_PARTS = vocabulary<DayPart>([
  ['morning', 'morning morgen frue?h vormittag'],
  ['afternoon', 'afternoon nachmittag mittag'],
  ['evening', 'evening abend'],
  ['night', 'night nacht'],
]);
export const DAY_PART = DAY_PARTS.any;
export const toDayPart = DAY_PARTS.find;

export const calendarDate = (context: QuickEntryContext) =>
  context.calendarToday ?? context.today;

/** The first such weekday on or after the date. */
export function onOrAfter(date: IsoDate, weekday: number): IsoDate {
  return addDays(date, (weekday - weekdayOf(date) + 7) % 7);
}
