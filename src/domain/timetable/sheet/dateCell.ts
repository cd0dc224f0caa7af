import {DAY, utcDate} from '../../time/dates';
import {monthNamed, weekdayNamed} from '../calendarWords';
import {plainText} from '../clock';
import {wordsOf} from './labels';

/** What a cell says of a date. Months count from 0. */
export interface DateParts {
  day: number;
  month?: number;
  year?: number;
}

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const FILLER = /^(st|nd|rd|th|er|of|the|den|le)$/;
const TIME_OF_DAY = /[ t]\d\d?:\d\d.*$/;
/** Spreadsheets count days from here. */
const SERIAL_ZERO = Date.UTC(1899, 11, 30);

function wordsOfDate(cell: string): string[] {
  const text = plainText(cell).replace(TIME_OF_DAY, '');
  if (/^[3-9]\d{4}([.,]0+)?$/.test(text)) {
    return utcDate(SERIAL_ZERO + parseInt(text, 10) * DAY).split('-');
  }
  const spaced = text
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/^(\d\d?)[.,]0+$/, '$1');
  return wordsOf(spaced).split(' ');
}

function fullYear(year?: number): number | undefined {
  return year !== undefined && year < 100 ? 2000 + year : year;
}

/** Reads "5", "Fri 5th", "5 Jan 27", "05/01/2027" or "2027-01-05". */
export function readDateCell(cell: string, order: DateOrder): DateParts | null {
  const numbers: number[] = [];
  let named: number | undefined;
  for (const word of wordsOfDate(cell)) {
    if (/^\d+$/.test(word)) {
      numbers.push(Number(word));
    } else if (monthNamed(word) !== undefined) {
      named = monthNamed(word);
    } else if (weekdayNamed(word) === undefined && !FILLER.test(word)) {
      return null;
    }
  }

  let fields: string = (numbers[0] ?? 0) > 31 ? 'ymd' : order;
  if (named !== undefined || numbers.length === 1) {
    fields = fields.replace('m', '');
  }
  if (numbers.length < fields.length) {
    fields = fields.replace('y', '');
  }
  const field = (letter: string) => numbers[fields.indexOf(letter)];
  const day = field('d');
  const numbered = field('m');
  const month = numbered === undefined ? named : numbered - 1;
  const year = fullYear(field('y'));
  const possible =
    numbers.length === fields.length &&
    (month === undefined || (month >= 0 && month < 12)) &&
    (year === undefined || (year >= 1970 && year < 2200));
  return possible && day && day <= 31 ? {day, month, year} : null;
}

/** The weekday that a cell names, unless the word could be a month. */
export function weekdayIn(cell: string): number | undefined {
  return wordsOf(cell)
    .split(' ')
    .filter(word => monthNamed(word) === undefined && !FILLER.test(word))
    .map(weekdayNamed)
    .find(weekday => weekday !== undefined);
}
