import {z} from 'zod';
import {dateSchema, idSchema, instantSchema} from './basics';
import type {KindEntries} from './kind';

/**
 * The start that a begun or finished task keeps. Its id names the task and its
 * timing, so it lapses when the task is moved and holds again on undo.
 */
const heldTimeSchema = z.object({
  id: idSchema,
  date: dateSchema,
  /** Null for a task that was finished while it had no room. */
  start: instantSchema.nullable(),
  /** If not, the time holds only while the task is done. */
  begun: z.boolean(),
});
export type HeldTime = z.infer<typeof heldTimeSchema>;

/** How far a day had run when its plan last changed. Its id is its date. */
const livedDaySchema = z.object({
  id: idSchema,
  date: dateSchema,
  /** No window task is placed before this, unless its time is held. */
  until: instantSchema,
});

/** Personal, as the members of a project lay out the same task differently. */
export const LIVED_TIME_KINDS = {
  heldTime: {schema: heldTimeSchema, sharing: 'personal', since: 2},
  livedDay: {schema: livedDaySchema, sharing: 'personal', since: 2},
} satisfies KindEntries;
