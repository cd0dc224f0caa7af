import type {ClockTime, IsoDate, Prayer} from '../../model/basics';
import {clockToMinutes} from '../time/dates';

export const TIME_KINDS = ['adhan', 'jamaa', 'iqama'] as const;
export type TimeKind = (typeof TIME_KINDS)[number];

/** A column of the timetable. Jumu'ah is Dhuhr's, and lists its sittings. */
export interface Column {
  prayer: Prayer;
  kind: TimeKind | 'jumuah';
}
export const JUMUAH: Column = {prayer: 'dhuhr', kind: 'jumuah'};

export const columnKey = ({prayer, kind}: Column) => `${prayer}.${kind}`;

/** One day's cells as they were typed, by `columnKey`. */
export type DraftRow = Record<string, string>;
/** A timetable being filled in: cells may be missing or unreadable. */
export type Draft = Record<IsoDate, DraftRow>;

/** Where the mosque stands. */
export interface Site {
  lat: number;
  lng: number;
  timeZone: string;
}

/** A Maghrib or Isha before this belongs to the evening of the day before. */
const LATEST_EVENING: ClockTime = '03:00';

/** Minutes from the row's midnight, so past 1440 late in the evening. */
export function rowMinutes(prayer: Prayer, time: ClockTime): number {
  const evening = prayer === 'maghrib' || prayer === 'isha';
  return clockToMinutes(time) + (evening && time < LATEST_EVENING ? 1440 : 0);
}

/** Lays `changes` over the draft. An empty cell clears the one below it. */
export function mergeDrafts(draft: Draft, changes: Draft): Draft {
  const merged = {...draft};
  for (const [date, row] of Object.entries(changes)) {
    const cells = Object.entries({...draft[date], ...row});
    merged[date] = Object.fromEntries(cells.filter(([, text]) => text !== ''));
  }
  return merged;
}
