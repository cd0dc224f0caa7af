import {z} from 'zod';
import {idSchema, instantSchema} from './basics';
import type {KindEntries} from './kind';

const timeEntrySchema = z.object({
  id: idSchema,
  taskId: idSchema,
  start: instantSchema,
  /** Null while the timer runs. */
  end: instantSchema.nullable(),
  /**
   * When a timer that still runs is taken for forgotten, having run through
   * sleep. Null where only its length can tell.
   */
  forgottenAt: instantSchema.nullable(),
  /** The task's title, kept here once the task is deleted or out of reach. */
  keptTitle: z.string().max(200).nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const TIME_ENTRY_KINDS = {
  timeEntry: {
    schema: timeEntrySchema,
    sharing: 'personal',
    parent: 'task',
    upgrades: {2: {adds: {keptTitle: null, forgottenAt: null}}},
  },
} satisfies KindEntries;
