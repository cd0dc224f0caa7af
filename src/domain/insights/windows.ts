import {
  PRAYERS,
  perPrayer,
  type PerPrayer,
  type Prayer,
} from '../../model/basics';
import type {PrayerMark} from '../../model/worship';
import {followingPrayer} from '../prayer/prayerDay';
import {prayerLogId} from '../schedule/planDays';
import {MINUTE} from '../time/dates';
import type {Ledger} from './ledger';
import {holds, type Period} from './period';
import {medianOf, tallyOf, type Tally} from './tally';
import type {Slot} from './timeline';

const DAY_MIN = 24 * 60;

/** The period's slots that have begun, from the first day of use. */
function livedSlots({timeline, firstDate, now}: Ledger, period: Period) {
  const from = firstDate && firstDate > period.from ? firstDate : period.from;
  const lived = {from, to: period.to};
  return timeline.filter(slot => slot.start <= now && holds(lived, slot.date));
}

/** The minutes that have passed in each window, weekday and hour. */
export function elapsedIn(ledger: Ledger, period: Period): Tally {
  return tallyOf(
    livedSlots(ledger, period).map(slot => ({
      slot,
      amount: (Math.min(slot.end, ledger.now) - slot.start) / MINUTE,
    })),
  );
}

/** The first slot of each of the period's windows. */
function windowStarts({timeline}: Ledger, period: Period): Slot[] {
  const starts = new Map<string, Slot>();
  timeline.forEach((slot, index) => {
    const before = timeline[index - 1];
    const begins = before?.prayer !== slot.prayer || before.date !== slot.date;
    const id = begins && prayerLogId(slot.date, slot.prayer);
    if (id && holds(period, slot.date) && !starts.has(id)) {
      starts.set(id, slot);
    }
  });
  return [...starts.values()];
}

/** A stretch of the clock, in minutes from midnight. */
export interface Band {
  prayer: Prayer;
  from: number;
  to: number;
}

/** Each window between its median adhans, cut in two where it spans midnight. */
export function usualBands(ledger: Ledger, period: Period): Band[] {
  const starts = windowStarts(ledger, period);
  const adhan = perPrayer(prayer => {
    const ofPrayer = starts.filter(slot => slot.prayer === prayer);
    return medianOf(ofPrayer.map(slot => slot.clock)) ?? 0;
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

export const MARK_KINDS = [
  'jamaa',
  'onTime',
  'late',
  'missed',
  'excused',
  'unset',
] as const;
export type MarkTally = Record<PrayerMark | 'excused', number>;

/** How each prayer whose time has come was marked, from the first day of use. */
export function tallyMarks(
  ledger: Ledger,
  period: Period,
): PerPrayer<MarkTally> {
  const {marks, pause, now, firstDate} = ledger;
  const marked = new Map(
    marks.map(mark => [prayerLogId(mark.date, mark.prayer), mark.status]),
  );
  const first = marks.reduce(
    (min, {date}) => (date < min ? date : min),
    firstDate ?? period.to,
  );
  const tallies = perPrayer(() => ({
    jamaa: 0,
    onTime: 0,
    late: 0,
    missed: 0,
    excused: 0,
    unset: 0,
  }));
  for (const {date, prayer, start} of windowStarts(ledger, period)) {
    const status = marked.get(prayerLogId(date, prayer)) ?? 'unset';
    if (status !== 'unset') {
      tallies[prayer][status] += 1;
    } else if (start <= now && date >= first) {
      const excused = pause.some(({startDate, endDate}) =>
        holds({from: startDate, to: endDate ?? date}, date),
      );
      tallies[prayer][excused ? 'excused' : 'unset'] += 1;
    }
  }
  return tallies;
}
