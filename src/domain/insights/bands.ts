import {PRAYERS, perPrayer, type Prayer} from '../../model/basics';
import {followingPrayer} from '../prayer/prayerDay';
import {windowStarts, type Segments} from './segments';
import {medianOf} from './tally';

export const DAY_MIN = 24 * 60;

/** A stretch of the clock, in minutes from midnight. */
export interface Band {
  prayer: Prayer;
  from: number;
  to: number;
}

/** Each window between its median adhans, cut in two where it spans midnight. */
export function usualBands(segments: Segments): Band[] {
  const starts = windowStarts(segments);
  const adhan = perPrayer(prayer => {
    const ofPrayer = starts.filter(segment => segment.prayer === prayer);
    return medianOf(ofPrayer.map(segment => segment.clock)) ?? 0;
  });
  return [-DAY_MIN, 0, DAY_MIN]
    .flatMap(shift =>
      PRAYERS.map(prayer => {
        const next = adhan[followingPrayer(prayer)];
        const end = prayer === 'isha' ? next + DAY_MIN : next;
        return {
          prayer,
          from: Math.max(0, adhan[prayer] + shift),
          to: Math.min(DAY_MIN, end + shift),
        };
      }),
    )
    .filter(band => band.to > band.from);
}
