import type {Activity} from '../activity';
import {minutesOver, timedBehind} from '../lists';
import {sumOf} from '../tally';
import {usualDuration} from '../usualDuration';
import type {DonePiece} from '../work';
import {meanOf, squaresOf, type Share} from './statistics';

const LEAST_TIMED = {all: 10, series: 5};
/** How much longer than planned is worth a word. */
const LEAST_RATIO = 1.2;
/** In standard errors. */
const CLEAR = 3.3;
/** A few timings can agree by luck, so their spread is taken to be at least this. */
const LEAST_SPREAD = 0.15;

/** Of `total` timed tasks, `count` took longer than planned. */
export interface OverrunFinding extends Share {
  kind: 'overrun';
}

export interface SeriesFinding extends Share {
  kind: 'longSeries';
  seriesId: string;
  title: string;
  plannedMin: number;
  usualMin: number;
}

export const overrunShare = (timed: readonly DonePiece[]): Share => ({
  count: timed.filter(each => minutesOver(each) > 0).length,
  total: timed.length,
});

/** Shorter times prove nothing, as a timer may cover only a part of the work. */
function runLong(timed: readonly DonePiece[], least: number): boolean {
  const {count, total} = overrunShare(timed);
  if (total < least || count <= total / 2) {
    return false;
  }
  const logs = timed.map(each =>
    Math.log(each.trackedMin / each.task.durationMin),
  );
  const spread = Math.max(
    LEAST_SPREAD,
    Math.sqrt(squaresOf(logs) / (total - 1)),
  );
  return (
    meanOf(logs) / (spread / Math.sqrt(total)) >= CLEAR &&
    sumOf(timed.map(each => each.trackedMin)) >=
      LEAST_RATIO * sumOf(timed.map(each => each.task.durationMin))
  );
}

export function overruns(activity: Activity): OverrunFinding[] {
  const timed = timedBehind(activity);
  return runLong(timed, LEAST_TIMED.all)
    ? [{kind: 'overrun', ...overrunShare(timed)}]
    : [];
}

/** The series that run long and are still planned too short, the worst first. */
export function longSeries(activity: Activity): SeriesFinding[] {
  const bySeries = new Map<string | null, DonePiece[]>();
  for (const piece of activity.done) {
    const {seriesId} = piece.task;
    if (seriesId && piece.trackedMin > 0) {
      bySeries.set(seriesId, [...(bySeries.get(seriesId) ?? []), piece]);
    }
  }
  const running = activity.rules
    .filter(({untilDate}) => untilDate === null || untilDate > activity.today)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const latestRules = new Map(running.map(rule => [rule.seriesId, rule]));

  const findings: SeriesFinding[] = [];
  for (const {
    seriesId,
    title,
    durationMin: plannedMin,
  } of latestRules.values()) {
    const timed = bySeries.get(seriesId) ?? [];
    const usual = usualDuration(timed.map(each => each.trackedMin));
    if (
      seriesId &&
      usual &&
      usual.minutes >= LEAST_RATIO * plannedMin &&
      runLong(timed, LEAST_TIMED.series)
    ) {
      const usualMin = usual.minutes;
      const share = overrunShare(timed);
      findings.push({
        kind: 'longSeries',
        seriesId,
        title,
        plannedMin,
        usualMin,
        ...share,
      });
    }
  }
  const lost = (each: SeriesFinding) =>
    (each.usualMin - each.plannedMin) * each.total;
  return findings.sort((a, b) => lost(b) - lost(a));
}
