import type {Instant, IsoDate} from '../../model/basics';
import type {PrayerDay} from '../prayer/prayerDay';
import {gapsIn, lengthOf, overlapOf, type Span} from '../schedule/spans';
import {MINUTE} from '../time/dates';
import {indexAt, type Segments} from './segments';
import type {Piece} from './work';

/**
 * Each night's sleep. Work inside the set times shows that the user stayed up
 * or rose early, so only the longest stretch without any is taken for sleep.
 */
function sleepsIn(segments: Segments, work: readonly Piece[]): Span[] {
  const days = new Map<IsoDate, PrayerDay>();
  for (const {date, day} of segments) {
    days.set(date, day);
  }
  const nights = [...days.values()]
    .map(day => ({...day.sleep[1], busy: [] as Span[]}))
    .sort((a, b) => a.end - b.end);
  for (const {segment, start, amount} of work) {
    const end = start + amount * MINUTE;
    const {sleep} = segment.day;
    const byDay = start >= sleep[0].end && end <= sleep[1].start;
    const night = byDay ? null : nights[indexAt(nights, start)];
    if (night && night.start < end) {
      night.busy.push({start, end});
    }
  }
  return nights.flatMap(night =>
    gapsIn(night, night.busy)
      .sort((a, b) => lengthOf(b) - lengthOf(a))
      .slice(0, 1),
  );
}

/** The minutes awake in each segment, from the first day of use until now. */
export function awakeIn(
  segments: Segments,
  work: readonly Piece[],
  {firstDate, now}: {firstDate: IsoDate; now: Instant},
): Pick<Piece, 'segment' | 'amount'>[] {
  const sleeps = sleepsIn(segments, work);
  return segments
    .filter(({date, start}) => date >= firstDate && start <= now)
    .map(segment => {
      const lived = {start: segment.start, end: Math.min(segment.end, now)};
      const sleep = sleeps[indexAt(sleeps, lived.start)];
      const asleep = sleep ? overlapOf(sleep, lived) : 0;
      return {segment, amount: (lengthOf(lived) - asleep) / MINUTE};
    });
}
