import {PRAYERS, type PerPrayer, type Prayer} from '../../model/basics';
import type {TaskFact} from './facts';
import type {Piece} from './ledger';
import {percentOf, type PlanTally} from './plan';
import {leaderOf, sumOf, tallyOf, type Tally} from './tally';

/** docs/insights.md states these; change both together. */
export const THRESHOLDS = {
  /** Finished tasks in the period, and the days that have one. */
  tasks: 20,
  days: 7,
  /** Tasks on each side of a comparison. */
  group: 10,
  /** In standard errors: a lead over the runner-up, and any other effect. */
  lead: 2,
  effect: 3,
  /** How far a share or a duration must be off to be worth a word. */
  slipShare: 0.2,
  overrunShare: 0.15,
} as const;
const MAX_FINDINGS = 3;

export type Finding =
  | {kind: 'prayer'; prayer: Prayer; count: number; total: number}
  | {kind: 'weekday'; weekday: number; count: number; total: number}
  | {
      kind: 'slip';
      prayer: Prayer;
      /** Of `total` planned, those done in the window or before it. */
      count: number;
      total: number;
      othersPercent: number;
    }
  | {kind: 'overrun'; total: number; plannedMin: number; trackedMin: number};

/** A finished task with all of its tracked minutes. */
export interface TimedTask {
  tick: Piece;
  minutes: number;
}

export function timedTasks(
  ticks: readonly Piece[],
  minutes: readonly Piece[],
): TimedTask[] {
  const tracked = new Map<TaskFact, number>();
  for (const {task, amount} of minutes) {
    tracked.set(task, (tracked.get(task) ?? 0) + amount);
  }
  return ticks
    .map(tick => ({tick, minutes: tracked.get(tick.task) ?? 0}))
    .filter(each => each.minutes > 0);
}

export interface Evidence {
  ticks: readonly Piece[];
  elapsed: Tally;
  plans: PerPrayer<PlanTally>;
  timed: readonly TimedTask[];
}

/** The ticks, with the busiest day cut down to the second busiest. */
function withoutBurst(ticks: readonly Piece[]): number {
  const perDay = new Map<string, number>();
  for (const {slot} of ticks) {
    perDay.set(slot.date, (perDay.get(slot.date) ?? 0) + 1);
  }
  const [first = 0, second = 0] = [...perDay.values()].sort((a, b) => b - a);
  return ticks.length - first + second;
}

/**
 * The group that is clearly ahead of the runner-up, and also of what its share
 * of the time would bring by chance: a long window alone makes no finding.
 */
function clearLeader(
  counts: readonly number[],
  elapsed: readonly number[],
  ticksOf: (index: number) => Piece[],
) {
  const index = leaderOf(counts);
  if (index === null) {
    return null;
  }
  const others = counts.filter((_, at) => at !== index);
  const count = withoutBurst(ticksOf(index));
  const second = Math.max(...others);
  const total = count + sumOf(others);
  const share = (elapsed[index] ?? 0) / sumOf(elapsed);
  const lead = (count - second) / Math.sqrt(count + second);
  const excess =
    (count - total * share) / Math.sqrt(total * share * (1 - share));
  return lead >= THRESHOLDS.lead && excess >= THRESHOLDS.effect
    ? {index, figures: {count: counts[index] ?? 0, total: sumOf(counts)}}
    : null;
}

function bestPrayer({ticks, elapsed}: Evidence, done: Tally): Finding | null {
  const leader = clearLeader(
    PRAYERS.map(prayer => done.byPrayer[prayer]),
    PRAYERS.map(prayer => elapsed.byPrayer[prayer]),
    index => ticks.filter(({slot}) => slot.prayer === PRAYERS[index]),
  );
  const prayer = leader && PRAYERS[leader.index];
  return prayer ? {kind: 'prayer', prayer, ...leader.figures} : null;
}

function bestWeekday({ticks, elapsed}: Evidence, done: Tally): Finding | null {
  const leader = clearLeader(done.byWeekday, elapsed.byWeekday, index =>
    ticks.filter(({slot}) => slot.weekday === index),
  );
  return leader && {kind: 'weekday', weekday: leader.index, ...leader.figures};
}

/** The window whose plans are kept least, by a test of two proportions. */
function slippingPrayer({plans}: Evidence): Finding | null {
  const keptOf = ({inWindow, earlier}: PlanTally) => inWindow + earlier;
  const allKept = sumOf(PRAYERS.map(prayer => keptOf(plans[prayer])));
  const all = sumOf(PRAYERS.map(prayer => plans[prayer].planned));
  const variance = (allKept / all) * (1 - allKept / all);
  let finding: Finding | null = null;
  let strongest: number = THRESHOLDS.effect;
  for (const prayer of PRAYERS) {
    const total = plans[prayer].planned;
    const count = keptOf(plans[prayer]);
    const others = all - total;
    const gap = (allKept - count) / others - count / total;
    const effect = gap / Math.sqrt(variance * (1 / total + 1 / others));
    const enough = Math.min(total, others) >= THRESHOLDS.group;
    if (enough && gap >= THRESHOLDS.slipShare && effect >= strongest) {
      const othersPercent = percentOf(allKept - count, others);
      finding = {kind: 'slip', prayer, count, total, othersPercent};
      strongest = effect;
    }
  }
  return finding;
}

/** A sign test. Shorter times prove nothing, as a timer may cover a part. */
function overrun({timed}: Evidence): Finding | null {
  const signs = timed
    .map(({tick, minutes}) => Math.sign(minutes - tick.task.durationMin))
    .filter(sign => sign !== 0);
  const plannedMin = sumOf(timed.map(({tick}) => tick.task.durationMin));
  const trackedMin = sumOf(timed.map(each => each.minutes));
  return timed.length >= THRESHOLDS.group &&
    trackedMin >= plannedMin * (1 + THRESHOLDS.overrunShare) &&
    sumOf(signs) / Math.sqrt(signs.length) >= THRESHOLDS.effect
    ? {kind: 'overrun', total: timed.length, plannedMin, trackedMin}
    : null;
}

export function isEnoughForFindings(ticks: readonly Piece[]): boolean {
  const days = new Set(ticks.map(({slot}) => slot.date));
  return ticks.length >= THRESHOLDS.tasks && days.size >= THRESHOLDS.days;
}

export function findingsIn(evidence: Evidence): Finding[] {
  if (!isEnoughForFindings(evidence.ticks)) {
    return [];
  }
  const done = tallyOf(evidence.ticks);
  return [bestPrayer, slippingPrayer, overrun, bestWeekday]
    .flatMap(find => find(evidence, done) ?? [])
    .slice(0, MAX_FINDINGS);
}
