import type {IsoDate} from '../../../model/basics';
import {
  addDays,
  addMonths,
  datesOfMonth,
  startOfWeek,
  weekdayOf,
} from '../../time/dates';
import {oneOf, vocabulary} from '../patterns';
import type {DayPart} from '../phrase';
import type {QuickEntryContext} from '../types';

const NAMES = [
  ['sunday', 'sonntag', 'sun', 'so'],
  ['monday', 'montag', 'mon', 'mo'],
  ['tuesday', 'dienstag', 'tues?', 'di'],
  ['wed(?:nes|ens|ns)day', 'mittwoch', 'weds?', 'mi'],
  ['thursday', 'donnerstag', 'thu(?:rs?)?', 'do'],
  ['friday', 'freitag', 'fri', 'fr'],
  ['saturday', '(?:samstag|sonnabend)', 'sat', 'sa'],
] as const;

const column = (index: number) =>
  `(?:${NAMES.map(names => names[index]).join('|')})`;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAY_EN = column(0);
export const WEEKDAY_DE = column(1);
export const SHORT_WEEKDAY_EN = column(2);
export const SHORT_WEEKDAY_DE = column(3);
export const FULL_WEEKDAY = `(?:${WEEKDAY_EN}|${WEEKDAY_DE})`;

const WEEKDAYS = vocabulary(
  NAMES.map((names, weekday) => [weekday, names.join(' ')] as const),
);
/** Includes the short forms, which are words too: "sat", "sun", "so", "do". */
export const WEEKDAY = `(?:${FULL_WEEKDAY}|${SHORT_WEEKDAY_EN}|${SHORT_WEEKDAY_DE})`;
export const toWeekday = (name?: string) => WEEKDAYS.find(name) ?? 0;

const MONTHS = vocabulary(
  `jan(?:uary?)?|jae?nner feb(?:ruary?)? mar(?:ch)?|mae?rz|mrz apr(?:il)? ma[yi]
   jun[ei]? jul[yi]? aug(?:ust)? sep(?:t|tember)? o[ck]t(?:ober)? nov(?:ember)?
   de[cz](?:ember)?`
    .split(/\s+/)
    .map((names, index) => [index + 1, names] as const),
);
export const MONTH = MONTHS.any;
/** 1 is January. */
export const toMonth = MONTHS.find;

const DAY_PARTS = vocabulary<DayPart>([
  ['morning', 'morning morn morgen frue?h vormittag'],
  ['afternoon', 'afternoon arvo lunch_?time nachmittag mittag'],
  ['evening', 'evening eve abend'],
  ['night', 'night nite nacht'],
]);
export const DAY_PART = DAY_PARTS.any;
export const toDayPart = DAY_PARTS.find;

export const EVERY = `(?:an )?${oneOf('every each jede[nrms]?')}`;

export const calendarDate = (context: QuickEntryContext) =>
  context.calendarToday ?? context.today;

/** The first such weekday on or after the date. */
export function onOrAfter(date: IsoDate, weekday: number): IsoDate {
  return addDays(date, (weekday - weekdayOf(date) + 7) % 7);
}

/** The named day of the week that is some weeks on. Weeks begin on Monday. */
export const inWeek = (from: IsoDate, weeks: number, name?: string) =>
  onOrAfter(addDays(startOfWeek(from, 1), weeks * 7), toWeekday(name));

/** The next date that is its month's nth such weekday; -1 is the last. */
export function nthOnOrAfter(
  from: IsoDate,
  nth: number,
  weekday: number,
): IsoDate {
  const [first, second] = [0, 1].map(months =>
    datesOfMonth(addMonths(from.slice(0, 7), months))
      .filter(date => weekdayOf(date) === weekday)
      .at(nth > 0 ? nth - 1 : nth),
  ) as [IsoDate, IsoDate];
  return first >= from ? first : second;
}

/** A month's first and last date. */
export const monthPeriod = (month: string): [IsoDate, IsoDate] => [
  `${month}-01`,
  addDays(`${addMonths(month, 1)}-01`, -1),
];

/** The same day some months on, or that month's last if it has none. */
export function monthsLater(date: IsoDate, months: number): IsoDate {
  const month = addMonths(date.slice(0, 7), months);
  const [, last] = monthPeriod(month);
  return month + date.slice(7) < last ? month + date.slice(7) : last;
}
