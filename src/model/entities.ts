import type {z} from 'zod';
import type {Instant} from './basics';
import {mosqueDaySchema} from './mosque';
import {
  memberSchema,
  milestoneSchema,
  projectSchema,
  savedFilterSchema,
} from './project';
import {placePeriodSchema} from './settings';
import {
  checklistItemSchema,
  pastPlanSchema,
  taskSchema,
  timeEntrySchema,
} from './task';
import {
  badgeSchema,
  dayReviewSchema,
  pauseSchema,
  practiceLogSchema,
  practiceSchema,
  prayerLogSchema,
} from './worship';

/** Every kind of stored row, parents before their children. */
export const ENTITY_SCHEMAS = {
  project: projectSchema,
  member: memberSchema,
  milestone: milestoneSchema,
  task: taskSchema,
  checklistItem: checklistItemSchema,
  pastPlan: pastPlanSchema,
  timeEntry: timeEntrySchema,
  savedFilter: savedFilterSchema,
  practice: practiceSchema,
  practiceLog: practiceLogSchema,
  badge: badgeSchema,
  pause: pauseSchema,
  prayerLog: prayerLogSchema,
  dayReview: dayReviewSchema,
  placePeriod: placePeriodSchema,
  mosqueDay: mosqueDaySchema,
};

export type Kind = keyof typeof ENTITY_SCHEMAS;
export const KINDS = Object.keys(ENTITY_SCHEMAS) as Kind[];

export type Entity<K extends Kind> = z.infer<(typeof ENTITY_SCHEMAS)[K]>;

/** An entity with its tombstone, which changes like any other field. */
export type Row<K extends Kind> = Entity<K> & {deleted: boolean};

/** Rows of several kinds, as a screen loads them. */
export type Rows<K extends Kind> = {[Each in K]: Row<Each>[]};

/**
 * When each field last changed; `*` covers the fields that are not named.
 * A stamp of 0 marks a default or inherited value, which any edit outranks.
 */
export type Stamps = {'*': Instant} & Record<string, Instant>;

/** A row with its bookkeeping, as sync and backup see it. */
export interface StampedRow<K extends Kind = Kind> {
  row: Row<K>;
  stamps: Stamps;
}
