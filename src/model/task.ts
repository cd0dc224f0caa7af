import {z} from 'zod';
import {
  clockSchema,
  dateSchema,
  idSchema,
  instantSchema,
  prayerSchema,
} from './basics';

export const TASK_LIMITS = {
  title: 200,
  notes: 20_000,
  offsetMin: 240,
  minDuration: 5,
  maxDuration: 600,
  checklistItems: 200,
  checklistText: 500,
} as const;

export const ANCHOR_MODES = ['offset', 'window', 'fixed'] as const;
export const PRIORITIES = ['none', 'low', 'medium', 'high'] as const;
export const RECURRENCES = ['none', 'daily', 'weekly'] as const;
export const TASK_STATUSES = ['open', 'done'] as const;
export type AnchorMode = (typeof ANCHOR_MODES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type Recurrence = (typeof RECURRENCES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const offsetSchema = z.int().min(0).max(TASK_LIMITS.offsetMin);

/** When a task is meant to happen. */
const timingSchema = z.object({
  /** The Fajr-to-Fajr day, or the calendar date in `fixed` mode. */
  date: dateSchema,
  anchorPrayer: prayerSchema,
  anchorMode: z.enum(ANCHOR_MODES),
  offsetMin: offsetSchema,
  fixedTime: clockSchema.nullable(),
  durationMin: z
    .int()
    .min(TASK_LIMITS.minDuration)
    .max(TASK_LIMITS.maxDuration),
});
export type Timing = z.infer<typeof timingSchema>;

/**
 * A row is a one-off task, a rule (`recurrence` is not `none`) that yields a
 * series' occurrences from `date` to `untilDate`, or one stored occurrence.
 */
export const taskSchema = z.object({
  id: idSchema,
  title: z.string().trim().min(1).max(TASK_LIMITS.title),
  notes: z.string().max(TASK_LIMITS.notes),
  ...timingSchema.shape,
  priority: z.enum(PRIORITIES),
  recurrence: z.enum(RECURRENCES),
  projectId: idSchema.nullable(),
  assigneeId: idSchema.nullable(),
  status: z.enum(TASK_STATUSES),
  completedAt: instantSchema.nullable(),
  /** The account that ticked it, or null if nobody was signed in. */
  completedBy: idSchema.nullable(),
  createdAt: instantSchema,
  /** Set when a window task is put into the window that is running. */
  notBefore: instantSchema.nullable(),
  /** Shared by every rule and occurrence of one series. */
  seriesId: idSchema.nullable(),
  /** The date in its series that an occurrence stands for, even if moved. */
  occurrenceDate: dateSchema.nullable(),
  untilDate: dateSchema.nullable(),
  /** Whether it stands in "Carried over" while open on a past day. */
  carriesOver: z.boolean(),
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
export const pastPlanSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  ...timingSchema.shape,
});

export const timeEntrySchema = z.object({
  id: idSchema,
  taskId: idSchema,
  start: instantSchema,
  /** Null while the timer runs. */
  end: instantSchema.nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
