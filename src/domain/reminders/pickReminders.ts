import type {Instant, IsoDate} from '../../model/basics';
import {TASK_LIMITS} from '../../model/task';
import {DAY, MINUTE, addDays} from '../time/dates';
import type {Reminder} from './dayReminders';

/** Also keeps a browser's timers under their limit of 24 days. */
const REACH_DAYS = 21;
/** For this long, a prayer's reminder has a place whatever else there is. */
const PRAYERS_FIRST = 3 * DAY;
/** How long before its day's Fajr a reminder can come. */
const LONGEST_LEAD = TASK_LIMITS.reminderMin * MINUTE;

export interface Room {
  now: Instant;
  /** How many reminders the system can still hold. */
  capacity: number;
}

export type PickedReminder = Reminder & {
  /** The one that should follow it has no place until the next renewal. */
  last: boolean;
};

/** The days whose reminders may be due. Yesterday's can follow today's Fajr. */
export const reminderDays = (today: IsoDate) => ({
  from: addDays(today, -1),
  to: addDays(today, REACH_DAYS + 2),
});

/** Whether days that begin at `fajr` or later can no longer change the pick. */
export function isPickSettled(
  reminders: readonly Reminder[],
  fajr: Instant,
  {now, capacity}: Room,
): boolean {
  const known = fajr - LONGEST_LEAD;
  return (
    known >= now + PRAYERS_FIRST &&
    reminders.filter(({at}) => now < at && at < known).length > capacity
  );
}

/** The next days' prayers, and the soonest of the rest, in order of time. */
export function pickReminders(
  reminders: readonly Reminder[],
  {now, capacity}: Room,
): PickedReminder[] {
  const ahead = reminders
    .filter(({at}) => at > now)
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  const picked = new Set(
    [
      ...new Set([
        ...ahead.filter(
          ({kind, at}) => kind === 'prayer' && at < now + PRAYERS_FIRST,
        ),
        ...ahead.filter(({at}) => at < now + REACH_DAYS * DAY),
      ]),
    ].slice(0, Math.max(0, capacity)),
  );
  return ahead.flatMap((reminder, index) => {
    const next = ahead[index + 1];
    const last = next !== undefined && !picked.has(next);
    return picked.has(reminder) ? [{...reminder, last}] : [];
  });
}
