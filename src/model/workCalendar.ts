import {z} from 'zod';
import {idSchema, instantSchema} from './basics';
import type {KindEntries} from './kind';

const workCalendarSchema = z.object({id: idSchema, name: z.string().max(200)});

/** One occurrence of an event in another calendar, which is only read. */
const calendarEventSchema = z.object({
  id: idSchema,
  calendarId: idSchema,
  title: z.string().max(200),
  start: instantSchema,
  end: instantSchema,
  allDay: z.boolean(),
  /** Whether it holds its time against window tasks and prayers. */
  busy: z.boolean(),
  canPrayDuring: z.boolean(),
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;

export const WORK_CALENDAR_KINDS = {
  workCalendar: {schema: workCalendarSchema, sharing: 'device', since: 2},
  calendarEvent: {schema: calendarEventSchema, sharing: 'device', since: 2},
} satisfies KindEntries;
