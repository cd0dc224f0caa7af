import type {Prayer} from '../../model/basics';
import type {Ledger, Metric, Piece} from './ledger';
import type {Period} from './period';
import {piecesIn} from './report';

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
