import type {ClockTime, Prayer} from '../../model/basics';

export const TIME_KINDS = ['adhan', 'jamaa', 'iqama'] as const;
export type TimeKind = (typeof TIME_KINDS)[number];

/** A Maghrib or Isha before this belongs to the evening of the day before. */
export const LATEST_EVENING: ClockTime = '03:00';

export function isEvening(prayer: Prayer): boolean {
  return prayer === 'maghrib' || prayer === 'isha';
}
