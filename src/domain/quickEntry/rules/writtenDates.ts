import {de as german, en as english} from 'chrono-node';
import {dateSchema, type IsoDate} from '../../../model/basics';
import {addMonths} from '../../time/dates';

/** Far from a year's end, so that no time zone makes it another leap year. */
const IN_A_LEAP_YEAR = new Date(Date.UTC(2000, 1, 15));
const YEARS_TO_A_LEAP_DAY = 8;

const validDate = (month: string, day: number) =>
  dateSchema.safeParse(`${month}-${String(day).padStart(2, '0')}`).data;

/** The first date from `today` on with this day, and month and year if given. */
export function nextDate(
  today: IsoDate,
  day: number,
  month?: number,
  year?: number,
): IsoDate | undefined {
  const first =
    month === undefined
      ? today.slice(0, 7)
      : `${year ?? today.slice(0, 4)}-${String(month).padStart(2, '0')}`;
  if (month !== undefined && (month < 1 || month > 12)) {
    return undefined;
  }
  const tries = year === undefined ? YEARS_TO_A_LEAP_DAY : 0;
  for (let step = 0; step <= tries; step++) {
    const months = month === undefined ? step : step * 12;
    const date = validDate(addMonths(first, months), day);
    if (date !== undefined && date >= today) {
      return date;
    }
  }
  return undefined;
}

/**
 * Reads a day with a month's name, in either language. chrono-node sees only
 * these few words and must account for all of them. It gives the day and the
 * month; its own date arithmetic depends on the device's time zone.
 */
export function readDayAndMonth(words: string) {
  for (const {strict} of [english, german]) {
    const [result] = strict.parse(words, IN_A_LEAP_YEAR);
    if (result?.text === words && result.start.isCertain('day')) {
      const [day, month] = [result.start.get('day'), result.start.get('month')];
      if (day && month) {
        return {day, month};
      }
    }
  }
  return undefined;
}
