import {z} from 'zod';
import {dateSchema, instantSchema} from './basics';

/** The fields of a task that the scheduler keeps, and no form shows. */
export const placementSchema = z.object({
  /**
   * When a window task joined a window that was running, or was replanned. It
   * starts no earlier, and lines up behind the tasks that were there.
   */
  notBefore: instantSchema.nullable(),
  /** Whether it stands in "Carried over" while open on a past day. */
  carriesOver: z.boolean(),
  /** The day on which it was restored, and on which Today shows it. */
  restoredOn: dateSchema.nullable(),
});

/** Those of a new one-off task. Rows of version 1 get the ones that they lack. */
export const NEW_PLACEMENT: z.infer<typeof placementSchema> = {
  notBefore: null,
  carriesOver: true,
  restoredOn: null,
};
