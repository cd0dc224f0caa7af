import {z} from 'zod';
import {dateSchema, idSchema, instantSchema, prayerSchema} from './basics';
import type {Fields, KindEntries} from './kind';
import {nameSchema} from './project';
import {weekdaysSchema} from './repeat';
import {ANCHOR_POINTS, offsetSchema} from './task';

export const PRAYER_MARKS = [
  'onTime',
  'jamaa',
  'late',
  'missed',
  'unset',
] as const;
export type PrayerMark = (typeof PRAYER_MARKS)[number];

/** Its id is `<date>/<prayer>`. */
export const prayerLogSchema = z.object({
  id: idSchema,
  date: dateSchema,
  prayer: prayerSchema,
  status: z.enum(PRAYER_MARKS),
});
export type PrayerLog = z.infer<typeof prayerLogSchema>;

/** When a practice is due. */
export const practiceRoutineSchema = z.object({
  anchorPrayer: prayerSchema,
  anchorMode: z.enum(['before', 'offset']),
  anchorPoint: z.enum(ANCHOR_POINTS),
  offsetMin: offsetSchema,
  weekdays: weekdaysSchema,
  /** False while it is stopped. */
  active: z.boolean(),
});
export type PracticeRoutine = z.infer<typeof practiceRoutineSchema>;

export const MAX_PAST_ROUTINES = 1000;

export const practiceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  ...practiceRoutineSchema.shape,
  /** The first day on which it is due. */
  startDate: dateSchema,
  /** What held before each change, oldest first, so that past days stay. */
  pastRoutines: z
    .array(practiceRoutineSchema.extend({until: dateSchema}))
    .max(MAX_PAST_ROUTINES),
});
export type Practice = z.infer<typeof practiceSchema>;

/** After the adhan, every day: a new practice, and each one of version 1. */
export const PRACTICE_DEFAULTS = {
  anchorMode: 'offset',
  anchorPoint: 'adhan',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  pastRoutines: [],
} satisfies Partial<Practice>;

const DAY_MS = 24 * 60 * 60_000;

/** In version 1 only the stamp of `active` tells when a practice was stopped. */
function stopOfVersion1(row: Fields, stamps: Record<string, number>): Fields {
  const stoppedAt = stamps.active ?? stamps['*'] ?? 0;
  const until = new Date(stoppedAt - DAY_MS).toJSON()?.slice(0, 10);
  const past = practiceSchema.shape.pastRoutines.safeParse([
    {...row, active: true, until},
  ]);
  return row.active || !past.success ? {} : {pastRoutines: past.data};
}

/** Its id is `<practiceId>/<date>`. */
export const practiceLogSchema = z.object({
  id: idSchema,
  practiceId: idSchema,
  date: dateSchema,
  state: z.enum(['done', 'missed', 'madeUp']),
});
export type PracticeLog = z.infer<typeof practiceLogSchema>;

export const BADGE_THRESHOLDS = [7, 30, 100, 365] as const;

/** Its id is `<practiceId>/<threshold>`. */
export const badgeSchema = z.object({
  id: idSchema,
  practiceId: idSchema,
  threshold: z.literal(BADGE_THRESHOLDS),
  earnedAt: instantSchema,
});
export type Badge = z.infer<typeof badgeSchema>;

/** Excused days, both ends included. `endDate` is null while it lasts. */
export const pauseSchema = z.object({
  id: idSchema,
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
});
export type Pause = z.infer<typeof pauseSchema>;

export const REVIEW_TEXT_LIMIT = 20_000;

/** Its id is its date. */
export const dayReviewSchema = z.object({
  id: idSchema,
  date: dateSchema,
  grateful: z.string().max(REVIEW_TEXT_LIMIT),
  plan: z.string().max(REVIEW_TEXT_LIMIT),
});
export type DayReview = z.infer<typeof dayReviewSchema>;

export const WORSHIP_KINDS = {
  practice: {
    schema: practiceSchema,
    sharing: 'personal',
    upgrades: {2: {adds: PRACTICE_DEFAULTS, converts: stopOfVersion1}},
  },
  practiceLog: {
    schema: practiceLogSchema,
    sharing: 'personal',
    parent: 'practice',
  },
  badge: {schema: badgeSchema, sharing: 'personal', parent: 'practice'},
  pause: {schema: pauseSchema, sharing: 'personal'},
  prayerLog: {schema: prayerLogSchema, sharing: 'personal'},
  dayReview: {schema: dayReviewSchema, sharing: 'personal'},
} satisfies KindEntries;
