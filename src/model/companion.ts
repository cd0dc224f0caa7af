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
  /** The iqama, or where the time comes from. */
  detail: string;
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
  texts: Record<'openApp' | 'waiting' | 'allDone', string>;
  days: SnapshotDay[];
  /** The ids of the ticks that the days already reflect. */
  confirmed: string[];
}

const tickFields = {
  id: z.uuid(),
  /** The day whose list it was ticked in. */
  date: dateSchema,
  at: instantSchema,
};

/** Something ticked off on the watch. Mirrored by Tick.kt. */
export const tickSchema = z.discriminatedUnion('kind', [
  z.object({...tickFields, kind: z.literal('prayer'), target: prayerSchema}),
  z.object({...tickFields, kind: z.literal('task'), target: idSchema}),
]);
export type Tick = z.infer<typeof tickSchema>;
