import {z} from 'zod';
import {
  clockSchema,
  dateSchema,
  idSchema,
  instantSchema,
  prayerSchema,
} from './basics';
import type {KindEntries} from './kind';
import {NEW_PLACEMENT, placementSchema} from './placement';
import {repeatOfVersion1, repeatSchema} from './repeat';

export const TASK_LIMITS = {
  title: 200,
  notes: 20_000,
  offsetMin: 240,
  minDuration: 5,
  maxDuration: 600,
  reminderMin: 24 * 60,
  checklistItems: 200,
  checklistText: 500,
} as const;

/** `offset` starts `offsetMin` after its moment, and `before` that long before. */
export const ANCHOR_MODES = ['before', 'offset', 'window', 'fixed'] as const;
/** The moment of a prayer. Sunrise is Fajr's, and the last third Isha's. */
export const ANCHOR_POINTS = [
  'adhan',
  'iqama',
  'sunrise',
  'lastThird',
] as const;
export const PRIORITIES = ['none', 'low', 'medium', 'high'] as const;
export const TASK_STATUSES = ['open', 'done'] as const;
export type AnchorMode = (typeof ANCHOR_MODES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type AnchorPoint = (typeof ANCHOR_POINTS)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const offsetSchema = z.int().min(0).max(TASK_LIMITS.offsetMin);
/** Minutes before the start, or null for no reminder. */
export const reminderMinSchema = z
  .int()
  .min(0)
  .max(TASK_LIMITS.reminderMin)
  .nullable();

/** When a task is meant to happen. */
const timingSchema = z.object({
  /** The Fajr-to-Fajr day, or the calendar date in `fixed` mode. */
  date: dateSchema,
  anchorPrayer: prayerSchema,
  anchorMode: z.enum(ANCHOR_MODES),
  anchorPoint: z.enum(ANCHOR_POINTS),
  offsetMin: offsetSchema,
  fixedTime: clockSchema.nullable(),
  durationMin: z
    .int()
    .min(TASK_LIMITS.minDuration)
    .max(TASK_LIMITS.maxDuration),
});
export type Timing = z.infer<typeof timingSchema>;

/**
 * A row is a one-off task, a rule (`repeat` is set) that yields a
 * series' occurrences from `date` to `untilDate`, or one stored occurrence.
 */
export const taskSchema = z.object({
  id: idSchema,
  title: z.string().trim().min(1).max(TASK_LIMITS.title),
  notes: z.string().max(TASK_LIMITS.notes),
  ...timingSchema.shape,
  priority: z.enum(PRIORITIES),
  /** It waits in "Later", on no day. Its `date` then means nothing. */
  later: z.boolean(),
  /** A shift or a journey, which is in no prayer's way. */
  canPrayDuring: z.boolean(),
  reminderMin: reminderMinSchema,
  repeat: repeatSchema.nullable(),
  projectId: idSchema.nullable(),
  assigneeId: idSchema.nullable(),
  status: z.enum(TASK_STATUSES),
  completedAt: instantSchema.nullable(),
  /** When the work was done, where the user said so. `completedAt` is the tick. */
  doneAt: instantSchema.nullable(),
  /** The account that ticked it, or null if nobody was signed in. */
  completedBy: idSchema.nullable(),
  createdAt: instantSchema,
  /** Shared by every rule and occurrence of one series. */
  seriesId: idSchema.nullable(),
  /** The date in its series that an occurrence stands for, even if moved. */
  occurrenceDate: dateSchema.nullable(),
  untilDate: dateSchema.nullable(),
  /**
   * In a rule, when each part was last edited for "this and following". Two
   * devices' rules for the same days are merged by it.
   */
  editedAt: z.record(z.string().max(250), instantSchema).nullable(),
  /**
   * The timing that the user gave it, while a replan has it somewhere else. It
   * holds again when the task goes to another day.
   */
  ownTiming: timingSchema.omit({date: true, durationMin: true}).nullable(),
  ...placementSchema.shape,
});
export type Task = z.infer<typeof taskSchema>;

export const checklistItemSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  text: z.string().min(1).max(TASK_LIMITS.checklistText),
  done: z.boolean(),
  order: z.int(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/**
 * A task's timing as it stood when its day began, stored the first time the
 * task is replanned after that. Its id is `<taskId>#<date>`.
 */
const pastPlanSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  ...timingSchema.shape,
});

export const TASK_KINDS = {
  task: {
    schema: taskSchema,
    sharing: 'project',
    parent: 'project',
    upgrades: {
      2: {
        renames: {recurrence: 'repeat'},
        adds: {
          ...NEW_PLACEMENT,
          anchorPoint: 'adhan',
          later: false,
          canPrayDuring: false,
          reminderMin: null,
          doneAt: null,
          editedAt: null,
          ownTiming: null,
        },
        converts: ({repeat, date}) => ({
          repeat: repeatOfVersion1(repeat, date),
        }),
      },
    },
  },
  checklistItem: {
    schema: checklistItemSchema,
    sharing: 'project',
    parent: 'task',
  },
  // It has no parent, as it may name an occurrence that was never stored.
  pastPlan: {
    schema: pastPlanSchema,
    sharing: 'personal',
    upgrades: {2: {adds: {anchorPoint: 'adhan'}}},
  },
} satisfies KindEntries;
