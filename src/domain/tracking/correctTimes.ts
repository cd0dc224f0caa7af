import type {ClockTime, Instant} from '../../model/basics';
import type {TimeEntry} from '../../model/timeEntry';
import {addDays} from '../time/dates';
import {clockAt, dateAt, instantOf} from '../time/zones';

/* The user sets an entry's times, and the dates follow. */

type Times = Pick<TimeEntry, 'start' | 'end'>;

/** The entry ends when the clocks next show this time after its start. */
export function withEndTime(
  {start}: Times,
  time: ClockTime,
  timeZone: string,
): Times {
  const date = dateAt(start, timeZone);
  const sameDay = instantOf(date, time, timeZone);
  const end =
    time === clockAt(start, timeZone) || sameDay > start
      ? sameDay
      : instantOf(addDays(date, 1), time, timeZone);
  return {start, end};
}

/** The end keeps its time. A start time that is still to come means last night's. */
export function withStart(
  {end}: Times,
  picked: Instant,
  part: 'date' | 'time',
  {now, timeZone}: {now: Instant; timeZone: string},
): Times {
  const dayBefore = addDays(dateAt(picked, timeZone), -1);
  const start =
    part === 'time' && picked > now
      ? instantOf(dayBefore, clockAt(picked, timeZone), timeZone)
      : picked;
  return end === null
    ? {start, end}
    : withEndTime({start, end}, clockAt(end, timeZone), timeZone);
}
