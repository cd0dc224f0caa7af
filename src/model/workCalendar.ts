import {z} from 'zod';
import {idSchema, instantSchema} from './basics';
import type {KindEntries} from './kind';

export const MAX_EVENT_TITLE = 200;

/** Why a calendar could not be fetched or read. */
const CALENDAR_FAILURES = [
  'notCalendar',
  'cutOff',
  'tooLarge',
  'tooMany',
  'unreachable',
  'blocked',
  'timedOut',
  'denied',
  'gone',
  'serverError',
  'noAddress',
] as const;
export type CalendarFailure = (typeof CALENDAR_FAILURES)[number];

/** A planner has at most one. The keychain holds its address, by its id. */
const workCalendarSchema = z.object({
  id: idSchema,
  name: z.string().max(MAX_EVENT_TITLE),
  subscribed: z.boolean(),
  /** When its events were last read. */
  readAt: instantSchema,
  /** Why the last refresh failed, if it did. */
  failure: z.enum(CALENDAR_FAILURES).nullable(),
  /** How many of its events could not be read with certainty. */
  doubts: z.int().min(0),
  /** The series whose new occurrences start as "I can pray during this". */
  prayableSeries: z.array(idSchema),
});
export type WorkCalendar = z.infer<typeof workCalendarSchema>;

/** One occurrence of an event. Its id stays the same when it is moved. */
const calendarEventSchema = z.object({
  id: idSchema,
  /** Null unless it repeats. */
  seriesId: idSchema.nullable(),
  title: z.string().max(MAX_EVENT_TITLE),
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
