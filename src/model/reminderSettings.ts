import {z} from 'zod';
import {perPrayer} from './basics';
import {reminderMinSchema} from './task';

export const MAX_PRAYER_LEAD_MIN = 120;

const prayerAlertSchema = z.object({
  on: z.boolean(),
  /** `iqama` is the congregation: the iqama, else the jamaa, else the adhan. */
  moment: z.enum(['adhan', 'iqama']),
  minutesBefore: z.int().min(0).max(MAX_PRAYER_LEAD_MIN),
});
/** When one prayer's reminder comes. */
export type PrayerAlert = z.infer<typeof prayerAlertSchema>;

export const reminderSettingsSchema = z.object({
  prayerReminders: z.boolean(),
  prayerAlerts: z.object(perPrayer(() => prayerAlertSchema)),
  /** Minutes before an unmarked prayer ends, or null for no such reminder. */
  prayerEndReminderMin: z.int().min(1).max(MAX_PRAYER_LEAD_MIN).nullable(),
  reviewReminder: z.boolean(),
  /** The reminder that a new appointment gets. */
  appointmentReminderMin: reminderMinSchema,
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDERS: ReminderSettings = {
  prayerReminders: true,
  prayerAlerts: perPrayer(() => ({
    on: true,
    moment: 'adhan',
    minutesBefore: 0,
  })),
  prayerEndReminderMin: null,
  reviewReminder: true,
  appointmentReminderMin: 10,
};
