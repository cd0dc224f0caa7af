import {
  PRAYERS,
  type Instant,
  type IsoDate,
  type Prayer,
} from '../../model/basics';
import type {Era} from '../prayer/history';
import {dayAt, windowIn, type PrayerDay} from '../prayer/prayerDay';
import type {Span} from '../schedule/spans';
import {HOUR, MINUTE, utcMidnight, weekdayOf} from '../time/dates';
import {zoneOffset} from '../time/zones';

/** A stretch of whole minutes in one prayer window and one clock hour. */
export interface Segment extends Span {
  /** The Fajr-to-Fajr day. */
  date: IsoDate;
  /** That day's weekday; 0 is Sunday. */
  weekday: number;
  prayer: Prayer;
  hour: number;
  /** The clock at its start, in minutes since `date` began; may pass 1440. */
  clock: number;
  /** The prayer times and the zone that held then. */
  day: PrayerDay;
}

/** Segments in order, with no gap between them. */
export type Segments = readonly Segment[];

/** The next full hour on the zone's clocks, or a clock change before that. */
function endOfHour(instant: Instant, offset: number, timeZone: string) {
  let end = (Math.floor((instant + offset) / HOUR) + 1) * HOUR - offset;
  while (zoneOffset(end - 1, timeZone) !== offset) {
    end -= MINUTE;
  }
  return end;
}

function appendEra(segments: Segment[], {almanac}: Era, span: Span) {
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
      segments.push({start, end, date, weekday, prayer, hour, clock, day});
      start = end;
    } while (start < Math.min(day.windows.isha.end, span.end));
  }
}

/** Rounding up keeps all that happened before a move in the earlier era. */
const nextMinute = (instant: Instant) => Math.ceil(instant / MINUTE) * MINUTE;

/** Cuts a span at every adhan, full hour, clock change and change of place. */
export function cutIntoSegments(eras: readonly Era[], span: Span): Segments {
  const segments: Segment[] = [];
  for (const era of eras) {
    appendEra(segments, era, {
      start: nextMinute(Math.max(era.from, span.start)),
      end: nextMinute(Math.min(era.to, span.end)),
    });
  }
  return segments;
}

/** Of spans in order, the index of the first that ends after the instant. */
export function indexAt(spans: readonly Span[], instant: Instant): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((spans[middle] as Span).end > instant) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

export function segmentAt(
  segments: Segments,
  instant: Instant,
): Segment | null {
  const segment = segments[indexAt(segments, instant)];
  return segment && segment.start <= instant ? segment : null;
}

/** One prayer's window on one day. */
export type DayWindow = Pick<Segment, 'date' | 'prayer'>;

/** Negative if `a` comes first. */
export function compareWindows(a: DayWindow, b: DayWindow): number {
  if (a.date !== b.date) {
    return a.date < b.date ? -1 : 1;
  }
  return PRAYERS.indexOf(a.prayer) - PRAYERS.indexOf(b.prayer);
}

/** The first segment of each window. One that a journey repeats comes once. */
export function windowStarts(segments: Segments): Segment[] {
  const starts = new Map<string, Segment>();
  segments.forEach((segment, index) => {
    const before = segments[index - 1];
    if (!before || compareWindows(before, segment) !== 0) {
      const key = segment.date + segment.prayer;
      starts.set(key, starts.get(key) ?? segment);
    }
  });
  return [...starts.values()];
}
