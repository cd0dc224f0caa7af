import moment from 'moment-hijri';
import type {IsoDate} from '../../model/basics';
import {addDays} from './dates';

export interface HijriDate {
  day: number;
  /** 0 is Muharram. */
  month: number;
  year: number;
}

/** Where the library's Umm al-Qura table ends. */
const TABLE_END = '2077-11-01';

export function hijriDate(date: IsoDate, shift: number): HijriDate | null {
  if (date > TABLE_END) {
    return null;
  }
  const day = moment.utc(addDays(date, shift));
  return {day: day.iDate(), month: day.iMonth(), year: day.iYear()};
}
