import {z} from 'zod';
import {reminderMinSchema} from './task';

export const reminderSettingsSchema = z.object({
  prayerReminders: z.boolean(),
  reviewReminder: z.boolean(),
  /** The reminder that a new appointment gets. */
  appointmentReminderMin: reminderMinSchema,
});

export const DEFAULT_REMINDERS: z.infer<typeof reminderSettingsSchema> = {
  prayerReminders: true,
  reviewReminder: true,
  appointmentReminderMin: 10,
};
