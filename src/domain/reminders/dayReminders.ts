import {PRAYERS, type Instant, type IsoDate} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {ReminderSettings} from '../../model/reminderSettings';
import type {PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import {congregationTime} from '../schedule/anchors';
import type {Block, DayLayout, PlacedTask} from '../schedule/dayLayout';
import {itemsOf} from '../schedule/layOutDay';
import {markOf, prayerLogId} from '../schedule/planDays';
import {MINUTE} from '../time/dates';

export const REVIEW_AFTER_ISHA_MIN = 30;

export type Reminder = {
  /** The same wherever its time moves, so that it is replaced and not doubled. */
  id: string;
  at: Instant;
  day: PrayerDay;
} & (
  | {kind: 'prayer' | 'movedSlot' | 'prayerEnd'; block: Block}
  | {kind: 'task'; item: PlacedTask}
  | {kind: 'review'}
);

/** Isha lasts until Fajr, but a reminder of it is no use to a sleeper. */
function lastChance({sleep: [, night]}: PrayerDay, window: PrayerWindow) {
  const sleepsFirst =
    window.prayer === 'isha' &&
    night.start < night.end &&
    window.adhan < night.start;
  return Math.min(window.lastsUntil, sleepsFirst ? night.start : Infinity);
}

function prayerReminders(
  day: PrayerDay,
  block: Block,
  {prayerAlerts, prayerEndReminderMin}: ReminderSettings,
): Reminder[] {
  const {window, slot} = block;
  const {on, moment, minutesBefore} = prayerAlerts[window.prayer];
  if (!on) {
    return [];
  }
  const id = prayerLogId(day.date, window.prayer);
  const call =
    moment === 'adhan' ? window.adhan : congregationTime(day, window);
  const at = call - minutesBefore * MINUTE;
  const reminders: Reminder[] = [{kind: 'prayer', id, at, day, block}];
  const add = (kind: 'movedSlot' | 'prayerEnd', instant: Instant) => {
    if (reminders.every(each => each.at !== instant)) {
      reminders.push({kind, id: `${id}/${kind}`, at: instant, day, block});
    }
  };

  if (slot.state === 'moved') {
    add('movedSlot', slot.start);
  }
  if (prayerEndReminderMin !== null) {
    const warning = lastChance(day, window) - prayerEndReminderMin * MINUTE;
    add('prayerEnd', Math.max(warning, window.adhan));
  }
  return reminders;
}

function taskReminders(day: PrayerDay, item: PlacedTask): Reminder[] {
  const {id, status, reminderMin, createdAt} = item.view.task;
  if (status !== 'open' || reminderMin === null) {
    return [];
  }
  const early = item.start - reminderMin * MINUTE;
  // Written down at 10:55 for 11:00, a task is too late for ten minutes' notice.
  const at = early > createdAt ? early : item.start;
  return [{kind: 'task', id: `task/${id}`, at, day, item}];
}

/** The day on which a pause is ended is still excused, but prayer resumes on it. */
const isPaused = ({pause}: Rows<'pause'>, date: IsoDate) =>
  pause.some(
    ({deleted, startDate, endDate}) =>
      !deleted && startDate <= date && (endDate === null || date < endDate),
  );

/** Every reminder of one Fajr-to-Fajr day, also those whose time has passed. */
export function dayReminders(
  layout: DayLayout,
  rows: Rows<'prayerLog' | 'pause'>,
  settings: ReminderSettings,
): Reminder[] {
  const {day, blocks} = layout;
  const praying = settings.prayerReminders && !isPaused(rows, day.date);
  const review: Reminder = {
    kind: 'review',
    id: `${day.date}/review`,
    at: day.windows.isha.adhan + REVIEW_AFTER_ISHA_MIN * MINUTE,
    day,
  };
  return [
    ...PRAYERS.filter(
      prayer => praying && markOf(rows, day.date, prayer) === 'unset',
    ).flatMap(prayer => prayerReminders(day, blocks[prayer], settings)),
    ...itemsOf(layout).flatMap(item =>
      item.kind === 'task' ? taskReminders(day, item) : [],
    ),
    ...(settings.reviewReminder ? [review] : []),
  ];
}
