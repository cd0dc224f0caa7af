import {z} from 'zod';
import type {Instant} from './basics';
import type {KindEntry} from './kind';
import {MOSQUE_KINDS} from './mosque';
import {PROJECT_KINDS} from './project';
import {PLACE_KINDS} from './settings';
import {TASK_KINDS} from './task';
import {TIME_ENTRY_KINDS} from './timeEntry';
import {WORK_CALENDAR_KINDS} from './workCalendar';
import {WORSHIP_KINDS} from './worship';

const ENTRIES = {
  ...PROJECT_KINDS,
  ...TASK_KINDS,
  ...TIME_ENTRY_KINDS,
  ...WORSHIP_KINDS,
  ...PLACE_KINDS,
  ...MOSQUE_KINDS,
  ...WORK_CALENDAR_KINDS,
};

export type Kind = keyof typeof ENTRIES;

/**
 * Every kind of stored row, parents before their children. Tables, backups,
 * sync and the server all derive from it.
 */
export const REGISTRY: Record<Kind, KindEntry> = ENTRIES;
export const KINDS = Object.keys(REGISTRY) as Kind[];

export function perKind<T>(make: (kind: Kind) => T): Record<Kind, T> {
  const pairs = KINDS.map(kind => [kind, make(kind)]);
  return Object.fromEntries(pairs);
}

const tombstoneSchema = z.boolean();

/** The schema of each field of a kind's rows. */
export const FIELD_SCHEMAS = perKind<Record<string, z.ZodType>>(kind => ({
  ...REGISTRY[kind].schema.shape,
  deleted: tombstoneSchema,
}));

export type Entity<K extends Kind> = z.infer<(typeof ENTRIES)[K]['schema']>;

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

/**
 * The fields that were edited on this device and that no server has
 * acknowledged, each with the stamp of the value that it replaced. `*` stands
 * for all fields of a new row.
 */
export type DirtyFields = Record<string, Instant>;
