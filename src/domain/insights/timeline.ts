import type {Instant, IsoDate, Prayer} from '../../model/basics';
import type {Era} from '../prayer/history';
import {dayAt, windowIn} from '../prayer/prayerDay';
import type {Span} from '../schedule/spans';
import {HOUR, MINUTE, utcMidnight, weekdayOf} from '../time/dates';
import {zoneOffset} from '../time/zones';

/** A stretch of whole minutes in one prayer window and one clock hour. */
export interface Slot extends Span {
  /** The Fajr-to-Fajr day. */
  date: IsoDate;
  /** That day's weekday; 0 is Sunday. */
  weekday: number;
  prayer: Prayer;
  hour: number;
  /** The clock at its start, in minutes since `date` began; may pass 1440. */
  clock: number;
  timeZone: string;
}

/** Slots in order, with no gap between them. */
export type Timeline = readonly Slot[];

/** The next full hour on the zone's clocks, or a clock change before that. */
function endOfHour(instant: Instant, offset: number, timeZone: string) {
  let end = (Math.floor((instant + offset) / HOUR) + 1) * HOUR - offset;
  while (zoneOffset(end - 1, timeZone) !== offset) {
    end -= MINUTE;
  }
  return end;
}

function appendEra(slots: Slot[], {almanac}: Era, span: Span) {
  let {start} = span;
  while (start < span.end) {
    const day = dayAt(almanac, start);
    const {date, timeZone} = day;
    const weekday = weekdayOf(date);
    const midnight = utcMidnight(date);
    do {
      const {prayer, end: windowEnd} = windowIn(day, start);
      const offset = zoneOffset(start, timeZone);
      const end = Math.min(
        endOfHour(start, offset, timeZone),
        windowEnd > start ? windowEnd : Infinity,
        span.end,
      );
      const clock = (start + offset - midnight) / MINUTE;
      const hour = Math.floor((start + offset) / HOUR) % 24;
      slots.push({start, end, date, weekday, prayer, hour, clock, timeZone});
      start = end;
    } while (start < Math.min(day.windows.isha.end, span.end));
  }
}

/** Rounding up keeps all that happened before a move in the earlier era. */
const nextMinute = (instant: Instant) => Math.ceil(instant / MINUTE) * MINUTE;

/** Cuts a span at every adhan, full hour, clock change and change of place. */
export function buildTimeline(eras: readonly Era[], span: Span): Timeline {
  const slots: Slot[] = [];
  for (const era of eras) {
    appendEra(slots, era, {
      start: nextMinute(Math.max(era.from, span.start)),
      end: nextMinute(Math.min(era.to, span.end)),
    });
  }
  return slots;
}

/** The index of the first slot that ends after the instant. */
export function indexAt(timeline: Timeline, instant: Instant): number {
  let low = 0;
  let high = timeline.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((timeline[middle] as Slot).end > instant) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

export function slotAt(timeline: Timeline, instant: Instant): Slot | null {
  const slot = timeline[indexAt(timeline, instant)];
  return slot && slot.start <= instant ? slot : null;
}
