import type {Instant, IsoDate} from '../../model/basics';
import type {Routine} from '../../model/settings';
import type {Span} from '../schedule/spans';
import {addDays} from '../time/dates';
import {instantOf} from '../time/zones';

const NOON = '12:00';

/** Empty if bedtime is the time to get up, or comes after an early Fajr. */
export function sleepEndingOn(
  date: IsoDate,
  fajr: Instant,
  {bedtime, wakeTime}: Routine,
  timeZone: string,
): Span {
  const bedDate = bedtime <= (wakeTime ?? NOON) ? date : addDays(date, -1);
  const start = instantOf(bedDate, bedtime, timeZone);
  const end = wakeTime ? instantOf(date, wakeTime, timeZone) : fajr;
  return {start: Math.min(start, end), end};
}
