import type {Instant} from '../../model/basics';
import type {TimeEntry} from '../../model/task';
import type {Span} from '../schedule/spans';
import {HOUR, MINUTE} from '../time/dates';

/** A timer that has run for longer was probably forgotten. */
export const FORGOTTEN_AFTER_HOURS = 12;

type Times = Pick<TimeEntry, 'start' | 'end'>;

export function isForgotten({start, end}: Times, now: Instant): boolean {
  return end === null && now - start > FORGOTTEN_AFTER_HOURS * HOUR;
}

const wholeMinute = (instant: Instant) => Math.floor(instant / MINUTE) * MINUTE;

/**
 * The time that an entry counts for: between the clock minutes that it shows,
 * so that its parts are whole minutes however it is split. A running timer
 * counts until now, and a forgotten one not at all until its end is given.
 */
export function countedSpan(entry: Times, now: Instant): Span {
  const end = isForgotten(entry, now) ? entry.start : (entry.end ?? now);
  return {
    start: wholeMinute(entry.start),
    end: wholeMinute(Math.max(entry.start, end)),
  };
}
