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

const RAMADAN = 8;
/** Converting a date is slow, and every series asks about the same few. */
const inRamadan = new Map<IsoDate, boolean>();

/** Whether the date's daylight hours are in Ramadan. */
export function isRamadan(date: IsoDate, shift: number): boolean {
  const shifted = addDays(date, shift);
  const answer =
    inRamadan.get(shifted) ?? hijriDate(shifted, 0)?.month === RAMADAN;
  inRamadan.set(shifted, answer);
  return answer;
}
