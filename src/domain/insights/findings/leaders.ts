import {PRAYERS, type IsoDate, type Prayer} from '../../../model/basics';
import {weekdayOf} from '../../time/dates';
import type {Activity} from '../activity';
import {ratePerHour, type Figures} from '../figures';
import {leaderOf, sumOf} from '../tally';
import {
  dispersionOf,
  perUnit,
  pooled,
  rateLead,
  withoutPeak,
  type Rate,
  type Share,
} from './statistics';

/** The finished tasks that a comparison needs, and the days that have one. */
export const ENOUGH = {tasks: 20, days: 7} as const;
/** In standard errors: the last leader over the next group, and a close call. */
const APART = 1;
const CLOSE_CALL = 1.5;
/** A smaller lead is not worth a word, however sure. */
const LEAST_RATIO = 1.4;

/** The more splits a search tries, the larger the lead that it asks for. */
const AMONG_PRAYERS: Search = {most: 3, least: 3.8};
const PER_HOUR: Search = {most: 1, least: 3.3};
/** Working weeks from Monday and from Sunday, and their weekends. */
const AMONG_WEEKDAYS: Search = {
  most: 6,
  least: 4,
  usual: ['1,2,3,4,5', '0,6', '0,1,2,3,4', '5,6'],
};

export interface PrayerFinding extends Share {
  kind: 'prayers';
  prayers: Prayer[];
  /** The top window hour for hour, where that tells more than the totals. */
  pace: {prayer: Prayer; leads: boolean} | null;
}

export interface WeekdayFinding extends Share {
  kind: 'weekdays';
  weekdays: number[];
}

export function isEnough({done}: Activity): boolean {
  const days = new Set(done.map(({segment}) => segment.date));
  return done.length >= ENOUGH.tasks && days.size >= ENOUGH.days;
}

/**
 * Each whole day's finished tasks by window. Those ticked in a batch stand
 * where they were planned, so that a habit of ticking makes no finding.
 */
export function dailyCounts(activity: Activity): Map<IsoDate, number[]> {
  const days = new Map<IsoDate, number[]>();
  for (const {segment} of activity.awake) {
    if (segment.date < activity.today && !days.has(segment.date)) {
      days.set(
        segment.date,
        PRAYERS.map(() => 0),
      );
    }
  }
  const planned = new Map(
    activity.commitments.map(each => [each.task, each.prayer]),
  );
  for (const {task, segment, inBatch} of activity.done) {
    const prayer = inBatch
      ? (planned.get(task) ?? task.anchorPrayer)
      : segment.prayer;
    const counts = days.get(segment.date) ?? [];
    const index = PRAYERS.indexOf(prayer);
    counts[index] = (counts[index] ?? 0) + 1;
  }
  return days;
}

/** By how many standard errors some groups lead the others; 0 for a small lead. */
function leadOf(rates: Rate[], ahead: number[], dispersion: number): number {
  const top = pooled(rates.filter((_, index) => ahead.includes(index)));
  const rest = pooled(rates.filter((_, index) => !ahead.includes(index)));
  return perUnit(top) >= LEAST_RATIO * perUnit(rest)
    ? rateLead(top, rest, dispersion)
    : 0;
}

interface Search {
  /** How many groups may lead, and by how many standard errors they must. */
  most: number;
  least: number;
  /** Sets of leaders that people commonly have. They win a close call. */
  usual?: readonly string[];
}

/** The indexes of the top groups that lead most clearly. */
function leadersOf(
  rates: Rate[],
  dispersion: number,
  {most, least, usual}: Search,
) {
  const ranked = rates
    .map((rate, index) => ({...rate, index}))
    .sort((a, b) => perUnit(b) - perUnit(a));
  let leaders: number[] = [];
  let best = 0;
  ranked.slice(0, most).forEach((last, at) => {
    const next = ranked[at + 1];
    const ahead = ranked
      .slice(0, at + 1)
      .map(each => each.index)
      .sort();
    const lead = leadOf(rates, ahead, dispersion);
    const score = lead + (usual?.includes(ahead.join()) ? CLOSE_CALL : 0);
    if (
      next &&
      lead >= least &&
      score > best &&
      rateLead(last, next, dispersion) >= APART
    ) {
      [leaders, best] = [ahead, score];
    }
  });
  return leaders;
}

/** The groups that lead by the day, with their share, if their bars show it too. */
function leadingBars(groups: number[][], bars: number[], search: Search) {
  const rates = groups.map(days => ({
    count: withoutPeak(days),
    exposure: days.length,
  }));
  const leaders = leadersOf(rates, dispersionOf(groups), search);
  const top = bars.filter((_, index) => leaders.includes(index));
  const rest = bars.filter((_, index) => !leaders.includes(index));
  return top.length > 0 && Math.min(...top) > Math.max(...rest)
    ? {leaders, share: {count: sumOf(top), total: sumOf(bars)}}
    : null;
}

type Days = ReturnType<typeof dailyCounts>;

export function leadingWeekdays({done}: Figures, days: Days): WeekdayFinding[] {
  const groups = done.byWeekday.map((): number[] => []);
  days.forEach((counts, date) => groups[weekdayOf(date)]?.push(sumOf(counts)));
  // One of each weekday cannot tell a habit from an unusual week.
  const found =
    groups.every(group => group.length >= 2) &&
    leadingBars(groups, done.byWeekday, AMONG_WEEKDAYS);
  return found
    ? [{kind: 'weekdays', weekdays: found.leaders, ...found.share}]
    : [];
}

/** A window that leads only because it is long makes no finding. */
export function leadingPrayers(figures: Figures, days: Days): PrayerFinding[] {
  const groups = PRAYERS.map((_, index) =>
    [...days.values()].map(counts => counts[index] ?? 0),
  );
  const bars = PRAYERS.map(prayer => figures.done.byPrayer[prayer]);
  const found = leadingBars(groups, bars, AMONG_PRAYERS);
  if (!found) {
    return [];
  }
  const {leaders, share} = found;
  const dispersion = dispersionOf(groups);
  const hourly = PRAYERS.map((prayer, index) => ({
    count: sumOf(groups[index] ?? []),
    exposure: figures.awakeMinutes[prayer],
  }));
  const rates = PRAYERS.map(
    prayer => ratePerHour(figures, 'done', prayer) ?? 0,
  );
  const fastest = leaderOf(rates) ?? -1;
  const leads = leadersOf(hourly, dispersion, PER_HOUR).includes(fastest);
  if (!leads && leadOf(hourly, leaders, dispersion) < PER_HOUR.least) {
    return [];
  }
  const prayer = PRAYERS[fastest];
  const tellsMore = leaders.includes(fastest)
    ? leads && leaders.length > 1
    : true;
  return [
    {
      kind: 'prayers',
      prayers: PRAYERS.filter((_, index) => leaders.includes(index)),
      pace: prayer && tellsMore ? {prayer, leads} : null,
      ...share,
    },
  ];
}
