import type {Instant} from '../../model/basics';
import type {TimeEntry} from '../../model/timeEntry';
import {lengthOf, overlapOf, type Span} from '../schedule/spans';
import {HOUR, MINUTE, wholeMinute} from '../time/dates';

/** A timer that has run for longer, in all or during sleep, was forgotten. */
const LONGEST_TIMER = 12 * HOUR;
const LONGEST_IN_SLEEP = 4 * HOUR;

/** When a timer that starts now is taken for forgotten, if it still runs. */
export function forgottenAfter(start: Instant, sleeps: readonly Span[]) {
  const inSleep = sleeps.flatMap(sleep => {
    const allowed = Math.min(LONGEST_IN_SLEEP, lengthOf(sleep));
    const at = Math.max(start, sleep.start) + allowed;
    return allowed > 0 && at <= sleep.end ? at : [];
  });
  return Math.min(start + LONGEST_TIMER, ...inSleep);
}

export type EntryTimes = Pick<TimeEntry, 'start' | 'end' | 'forgottenAt'>;

export function isForgotten(entry: EntryTimes, now: Instant): boolean {
  const {start, end, forgottenAt} = entry;
  return end === null && now > (forgottenAt ?? start + LONGEST_TIMER);
}

/**
 * The time that an entry counts for: between the clock minutes that it shows,
 * so that its parts are whole minutes however it is split. A running timer
 * counts until now, and a forgotten one not at all until its end is given.
 */
export function countedSpan(entry: EntryTimes, now: Instant): Span {
  const end = isForgotten(entry, now) ? entry.start : (entry.end ?? now);
  return {
    start: wholeMinute(entry.start),
    end: wholeMinute(Math.max(entry.start, end)),
  };
}

/**
 * The entries by their start, each with the minutes that no earlier one has.
 * Entries from two devices can overlap, and a minute counts once.
 */
export function countedSpans<Entry extends EntryTimes>(
  entries: readonly Entry[],
  now: Instant,
) {
  let reached = 0;
  return entries
    .map(entry => ({entry, span: countedSpan(entry, now)}))
    .sort((a, b) => a.entry.start - b.entry.start || b.span.end - a.span.end)
    .map(({entry, span}) => {
      const start = Math.max(span.start, reached);
      reached = Math.max(reached, span.end);
      return {entry, span: {start, end: reached}};
    });
}

export const MAX_ENTRY_HOURS = 24;

export type EntryProblem<Entry> =
  {kind: 'reversed' | 'future' | 'tooLong'} | {kind: 'overlap'; other: Entry};

/** Why an entry cannot have these times, if there is a reason. */
export function entryProblem<Entry extends EntryTimes>(
  times: EntryTimes,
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
  entries: readonly EntryTimes[],
  span: Span,
  now: Instant,
): number {
  return countedSpans(entries, now).reduce(
    (sum, counted) => sum + overlapOf(counted.span, span) / MINUTE,
    0,
  );
}
