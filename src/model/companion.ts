import {z} from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  prayerSchema,
  type Instant,
  type IsoDate,
  type Prayer,
} from './basics';

/** Raise it when a field goes or changes meaning; readers skip new fields. */
export const SNAPSHOT_VERSION = 1;

export interface SnapshotPrayer {
  key: Prayer;
  name: string;
  adhan: Instant;
  /** The adhan as the app shows it, in the place's zone. */
  time: string;
  /** The iqama or where the time comes from, and what a meeting does to it. */
  detail: string;
  /** Under its name in a list: the adhan, the moved slot, or "No time". */
  note: string;
  /** Where it sorts among the day's tasks. */
  start: Instant;
  /** Neither marked nor excused. */
  open: boolean;
}

export interface SnapshotTask {
  id: string;
  title: string;
  time: string;
  /** Where it sorts among the day's prayers. */
  start: Instant;
}

/** One day, from its Fajr until `end`. */
export interface SnapshotDay {
  date: IsoDate;
  end: Instant;
  prayers: SnapshotPrayer[];
  tasks: SnapshotTask[];
  /** Says so when the phone may have tasks that are not listed. */
  footnote: string | null;
}

/**
 * All that the widgets and the watch know, with every text ready to show.
 * Mirrored by Snapshot.kt and Snapshot.swift.
 */
export interface Snapshot {
  version: typeof SNAPSHOT_VERSION;
  /** Whose days these are. A tick names it again. */
  planner: string | null;
  texts: Record<'openApp' | 'waiting' | 'allDone', string>;
  days: SnapshotDay[];
  /** The ids of the ticks that the days already reflect. */
  confirmed: string[];
}

/** Something that can be ticked off outside the app, on a day's list. */
export type Tickable = {date: IsoDate} & (
  {kind: 'prayer'; target: Prayer} | {kind: 'task'; target: string}
);

const tickFields = {
  id: z.uuid(),
  date: dateSchema,
  at: instantSchema,
  /** Absent if its snapshot named none. */
  planner: z.string().optional(),
};

/** Something ticked off on the watch. Mirrored by Tick.kt. */
export const tickSchema = z.discriminatedUnion('kind', [
  z.object({...tickFields, kind: z.literal('prayer'), target: prayerSchema}),
  z.object({...tickFields, kind: z.literal('task'), target: idSchema}),
]);
export type Tick = z.infer<typeof tickSchema>;
