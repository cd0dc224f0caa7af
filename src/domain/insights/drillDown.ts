import type {Prayer} from '../../model/basics';
import type {Ledger, Metric, Piece} from './ledger';
import type {Period} from './period';
import {timedTasks, type TimedTask} from './findings';
import {compareWindows} from './plan';
import {commitmentsIn, piecesIn} from './report';
import {weekdayOf} from '../time/dates';

/** A bar or cell: some days, narrowed by whichever of the rest are given. */
export interface Cut {
  period: Period;
  prayer?: Prayer;
  weekday?: number;
  hour?: number;
}

/**
 * What a bar or cell is made of, newest first: a line for each tick, or for
 * each time entry with the minutes that it has in the cut.
 */
export function linesBehind(ledger: Ledger, metric: Metric, cut: Cut): Piece[] {
  const lines = new Map<object, Piece>();
  for (const piece of piecesIn(ledger, metric, cut.period)) {
    const {prayer, weekday, hour} = piece.slot;
    if (
      prayer === (cut.prayer ?? prayer) &&
      weekday === (cut.weekday ?? weekday) &&
      hour === (cut.hour ?? hour)
    ) {
      const source = piece.entry ?? piece.task;
      const line = lines.get(source);
      const merged = line && {...line, amount: line.amount + piece.amount};
      lines.set(source, merged ?? piece);
    }
  }
  return [...lines.values()].sort((a, b) => b.start - a.start);
}

/** The tasks that were planned in a cut, newest first. */
export function planBehind(ledger: Ledger, {period, prayer, weekday}: Cut) {
  return commitmentsIn(ledger, period)
    .filter(each => each.prayer === (prayer ?? each.prayer))
    .filter(({date}) => weekday === undefined || weekday === weekdayOf(date))
    .sort((a, b) => compareWindows(b, a));
}

/** The finished, timed tasks, those furthest over their duration first. */
export function timedBehind(ledger: Ledger, period: Period): TimedTask[] {
  const over = ({tick, minutes}: TimedTask) => minutes - tick.task.durationMin;
  return timedTasks(
    piecesIn(ledger, 'done', period),
    ledger.pieces.minutes,
  ).sort((a, b) => over(b) - over(a));
}
