import type {Instant, IsoDate} from '../../model/basics';
import type {Timing} from '../../model/task';
import {erasOf, periodsUntil} from '../prayer/history';
import {dayAt} from '../prayer/prayerDay';
import {pinnedStart} from '../schedule/anchors';
import type {Span} from '../schedule/spans';
import {DAY, MINUTE} from '../time/dates';
import type {Facts} from './facts';
import {spanAround} from './period';
import {cutIntoSegments, segmentAt, type Segments} from './segments';

/** The prayer windows as they were lived, across moves and changes of method. */
export interface LivedTimes {
  segments: Segments;
  /** The Fajr-to-Fajr day of any instant. */
  dateOf(instant: Instant): IsoDate;
  /** When a task was to happen; null for one that floats in its window. */
  pinnedSpan(timing: Timing): Span | null;
}

/** Null if no place was ever set, as there are no prayer windows then. */
export function livedTimesOf(facts: Facts, now: Instant): LivedTimes | null {
  const {start: from, end} = spanAround(facts.reach);
  // Nothing counts after now, but the running day is needed whole.
  const span = {start: from, end: Math.min(end, now + 2 * DAY)};
  const all = erasOf(periodsUntil(facts.placePeriod, now), facts.mosqueDay);
  const eras = all.filter(era => era.to > span.start);
  const latest = eras[eras.length - 1];
  if (!latest) {
    return null;
  }
  const segments = cutIntoSegments(eras, span);
  const eraAt = (instant: Instant) =>
    all.find(era => instant < era.to) ?? latest;

  return {
    segments,
    dateOf: instant =>
      (segmentAt(segments, instant) ?? dayAt(eraAt(instant).almanac, instant))
        .date,
    pinnedSpan(timing) {
      // On the day of a journey, the morning's tasks keep the old place's times.
      for (const era of timing.anchorMode === 'window' ? [] : eras) {
        const start = pinnedStart(era.almanac(timing.date), timing);
        if (start !== null && start < era.to) {
          return {start, end: start + timing.durationMin * MINUTE};
        }
      }
      return null;
    },
  };
}
