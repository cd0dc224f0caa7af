import type {ClockTime, Instant, IsoDate} from '../../model/basics';
import {knownZoneName} from '../../model/zoneName';
import {
  DAY,
  MINUTE,
  clockToMinutes,
  minutesToClock,
  utcDate,
  utcMidnight,
} from './dates';

/** No zone changes its offset and changes it back within this span. */
const SPAN = 14 * DAY;

/** The offsets within one span, and the instant that parts them. */
interface SpanOffsets {
  before: number;
  after: number;
  changeAt: Instant;
}

interface ZoneRules {
  format: Intl.DateTimeFormat;
  spans: Map<number, SpanOffsets>;
}

const zones = new Map<string, ZoneRules>();

function rulesOf(timeZone: string): ZoneRules {
  let rules = zones.get(timeZone);
  if (!rules) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: knownZoneName(timeZone) ?? timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    rules = {format, spans: new Map()};
    zones.set(timeZone, rules);
  }
  return rules;
}

/** Reads formatted text, as Hermes' `formatToParts` is unreliable on iOS. */
function askOffset(format: Intl.DateTimeFormat, instant: Instant): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (
    format.format(instant).match(/\d+/g) ?? []
  ).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
}

function readSpan(format: Intl.DateTimeFormat, index: number): SpanOffsets {
  let low = index * SPAN;
  let high = low + SPAN;
  const before = askOffset(format, low);
  const after = askOffset(format, high);
  while (before !== after && high - low > MINUTE) {
    const middle = low + Math.floor((high - low) / 2 / MINUTE) * MINUTE;
    if (askOffset(format, middle) === before) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return {before, after, changeAt: high};
}

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
export function zoneOffset(instant: Instant, timeZone: string): number {
  const {format, spans} = rulesOf(timeZone);
  const index = Math.floor(instant / SPAN);
  let span = spans.get(index);
  if (!span) {
    span = readSpan(format, index);
    spans.set(index, span);
  }
  return instant < span.changeAt ? span.before : span.after;
}

export function dateAt(instant: Instant, timeZone: string): IsoDate {
  return utcDate(instant + zoneOffset(instant, timeZone));
}

export function minuteOfDayAt(instant: Instant, timeZone: string): number {
  const wall = instant + zoneOffset(instant, timeZone);
  return Math.floor((((wall % DAY) + DAY) % DAY) / MINUTE);
}

export function clockAt(instant: Instant, timeZone: string): ClockTime {
  return minutesToClock(minuteOfDayAt(instant, timeZone));
}

/**
 * The instant at which the zone's clocks show this time. A time that a clock
 * change repeats gives the first; one that it skips gives the next valid time.
 */
export function instantOf(
  date: IsoDate,
  time: ClockTime,
  timeZone: string,
): Instant {
  const wall = utcMidnight(date) + clockToMinutes(time) * MINUTE;
  const before = zoneOffset(wall - DAY, timeZone);
  if (zoneOffset(wall - before, timeZone) === before) {
    return wall - before;
  }
  let instant = wall - zoneOffset(wall + DAY, timeZone);
  while (zoneOffset(instant, timeZone) === before) {
    instant += MINUTE;
  }
  return instant;
}
