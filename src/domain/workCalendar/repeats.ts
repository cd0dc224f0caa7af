import ICAL from 'ical.js';
import type {Span} from '../schedule/spans';
import {DAY, MINUTE} from '../time/dates';
import {instantAt, type Moment} from './readEvent';
import {fromIcalTime, readStamp, toIcalTime, type WallTime} from './wallTime';

const PERIOD_DAYS: Record<string, number> = {DAILY: 1, WEEKLY: 7};
const FREQUENCIES = ['HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];

/** The rule's dates from `first` to `last`. `onTry` is told of each try. */
function* datesOf(
  rule: ICAL.Recur,
  first: WallTime,
  last: WallTime,
  onTry: () => void,
) {
  // ical.js tries for ever if no date fits, as with 30 February.
  class Bounded extends ICAL.RecurIterator {
    check_contracting_rules() {
      onTry();
      return fromIcalTime(this.last) > last || super.check_contracting_rules();
    }
  }
  rule.until = toIcalTime(last);
  const iterator = new Bounded({rule, dtstart: toIcalTime(first)});
  for (let time; (time = iterator.next());) {
    yield time;
  }
}

/**
 * "The last of these days in each month". ical.js does this for weekdays only,
 * and Outlook also writes it for dates.
 */
function* atPositions(
  times: Iterable<ICAL.Time>,
  positions: number[],
  periodOf: (time: ICAL.Time) => number,
) {
  let period: number | undefined;
  let walls: WallTime[] = [];
  const chosen = () =>
    walls.filter((_, at) =>
      [at + 1, at - walls.length].some(each => positions.includes(each)),
    );
  for (const time of times) {
    if (periodOf(time) !== period) {
      yield* chosen();
      [period, walls] = [periodOf(time), []];
    }
    walls.push(fromIcalTime(time));
  }
  yield* chosen();
}

function* wallsOf(
  rule: ICAL.Recur,
  start: WallTime,
  {start: from, end: to}: Span,
  onTry: () => void,
) {
  const {BYSETPOS: positions, ...parts} = rule.parts;
  rule.parts = parts;
  const begin = toIcalTime(start);
  const isMonthly = rule.freq === 'MONTHLY';
  if (positions && (isMonthly || rule.freq === 'YEARLY')) {
    const month = isMonthly ? begin.month - 1 : 0;
    const first = Date.UTC(begin.year, month) + (start % DAY);
    yield* atPositions(
      datesOf(rule, first, to + 366 * DAY, onTry),
      positions,
      time => time.year * 12 + (isMonthly ? time.month : 0),
    );
    return;
  }
  const period = (PERIOD_DAYS[rule.freq] ?? 0) * rule.interval * DAY;
  const skipped = period && Math.max(0, Math.floor((from - start) / period));
  // ical.js makes 29 February 1 March in the years that lack it.
  const keepsDay = rule.freq === 'YEARLY' && !parts.BYDAY && !parts.BYYEARDAY;
  const days = parts.BYMONTHDAY ?? [begin.day];
  for (const time of datesOf(rule, start + skipped * period, to, onTry)) {
    if (!keepsDay || days.some(day => day === time.day || day < 0)) {
      yield fromIcalTime(time);
    }
  }
}

function endOf(until: string | undefined, start: Moment) {
  if (!until) {
    return {lastWall: Infinity, isUtc: false};
  }
  const {wall, isDate, isUtc} = readStamp(until);
  if (!start.isDate || !isUtc) {
    return {lastWall: wall + (isDate ? DAY - 1 : 0), isUtc};
  }
  // An all-day series ends at its maker's midnight, or a second before it.
  const midnight = Math.round(wall / DAY) * DAY;
  return {lastWall: midnight - (wall % MINUTE === 0 ? 0 : 1), isUtc: false};
}

/**
 * The later starts of a series, on the clocks of its zone, through at least
 * `within`. Throws if the rule cannot be read.
 */
export function* repeatsOf(
  text: string,
  start: Moment,
  within: Span,
  onTry: () => void,
) {
  const plain = text.replace(/\s/g, '').toUpperCase();
  const [, untilText] = /UNTIL=([^;]+)/.exec(plain) ?? [];
  const rule = ICAL.Recur.fromString(plain.replace(/UNTIL=[^;]*;?/, ''));
  if (!FREQUENCIES.includes(rule.freq)) {
    throw new Error('No meeting repeats this often');
  }
  const {lastWall, isUtc} = endOf(untilText, start);
  let left = (rule.count || Infinity) - 1;
  // Counting must begin at the first occurrence.
  const from = rule.count ? start.wall : within.start;
  const to = Math.min(within.end, lastWall + DAY);
  rule.count = null;
  if (to < within.start || to < start.wall) {
    return;
  }
  for (const wall of wallsOf(rule, start.wall, {start: from, end: to}, onTry)) {
    const moment = {...start, wall};
    const isPast = (isUtc ? instantAt(moment) : wall) > lastWall;
    if (isPast || left <= 0) {
      return;
    }
    if (wall > start.wall) {
      left--;
      yield moment;
    }
  }
}
