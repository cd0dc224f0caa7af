import {
  PRAYERS,
  type Instant,
  type IsoDate,
  type Prayer,
} from '../../model/basics';
import type {Settings} from '../../model/settings';
import {dayAt, type Almanac} from '../prayer/prayerDay';
import {MINUTE, addDays, dateRange} from '../time/dates';

/** Android holds 50 waiting notifications and iOS 64. */
export const MAX_REMINDERS = 48;
/** Also keeps a browser's timers under their limit of 24 days. */
const MAX_DAYS = 21;
export const REVIEW_AFTER_ISHA_MIN = 30;

export interface Reminder {
  /** The same for one day's prayer whatever the place, so it is replaced. */
  id: string;
  at: Instant;
  /** The Fajr-to-Fajr day that it belongs to. */
  date: IsoDate;
  about: Prayer | 'review';
  /** None follows it unless the app runs again. */
  last: boolean;
}

interface ReminderInput {
  almanac: Almanac;
  now: Instant;
  settings: Pick<Settings, 'prayerReminders' | 'reviewReminder'>;
  paused: boolean;
}

/** The next reminders, as many as both platforms can hold, soonest first. */
export function planReminders(input: ReminderInput): Reminder[] {
  const {almanac, now, settings, paused} = input;
  const subjects = [
    ...(settings.prayerReminders && !paused ? PRAYERS : []),
    ...(settings.reviewReminder ? (['review'] as const) : []),
  ];
  const timeOf = (date: IsoDate, about: Reminder['about']) =>
    about === 'review'
      ? almanac(date).windows.isha.adhan + REVIEW_AFTER_ISHA_MIN * MINUTE
      : almanac(date).windows[about].adhan;
  const today = dayAt(almanac, now).date;
  // After a very short night, yesterday's review can follow today's Fajr.
  return dateRange(addDays(today, -1), addDays(today, MAX_DAYS))
    .flatMap(date =>
      subjects.map(about => ({date, about, at: timeOf(date, about)})),
    )
    .filter(each => each.at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS)
    .map((each, index, all) => ({
      ...each,
      id: `${each.date}/${each.about}`,
      last: index === all.length - 1,
    }));
}
