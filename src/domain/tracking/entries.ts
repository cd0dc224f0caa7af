import type {Instant} from '../../model/basics';
import type {TimeEntry} from '../../model/timeEntry';
import {overlapOf, type Span} from '../schedule/spans';
import {HOUR, MINUTE} from '../time/dates';

/** A timer that has run for longer was probably forgotten. */
export const FORGOTTEN_AFTER_HOURS = 12;

type Times = Pick<TimeEntry, 'start' | 'end' | 'forgottenAt'>;

export function isForgotten(entry: Times, now: Instant): boolean {
  const {start, end, forgottenAt} = entry;
  return (
    end === null && now > (forgottenAt ?? start + FORGOTTEN_AFTER_HOURS * HOUR)
  );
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

export const MAX_ENTRY_HOURS = 24;

export type EntryProblem<Entry> =
  {kind: 'reversed' | 'future' | 'tooLong'} | {kind: 'overlap'; other: Entry};

/** Why an entry cannot have these times, if there is a reason. */
export function entryProblem<Entry extends Times>(
  times: Times,
  others: readonly Entry[],
  now: Instant,
): EntryProblem<Entry> | null {
  const end = times.end ?? now;
  if (Math.max(times.start, end) > now) {
    return {kind: 'future'};
  }
  if (times.end !== null && end <= times.start) {
    return {kind: 'reversed'};
  }
  if (end - times.start > MAX_ENTRY_HOURS * HOUR) {
    return {kind: 'tooLong'};
  }
  const span = countedSpan({...times, end}, now);
  const other = others.find(
    each => overlapOf(span, countedSpan(each, now)) > 0,
  );
  return other ? {kind: 'overlap', other} : null;
}

/** The minutes that entries have within a span. */
export function minutesWithin(
  entries: readonly Times[],
  span: Span,
  now: Instant,
): number {
  return entries.reduce(
    (sum, entry) => sum + overlapOf(countedSpan(entry, now), span) / MINUTE,
    0,
  );
}
