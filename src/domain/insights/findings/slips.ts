import {PRAYERS, type PerPrayer, type Prayer} from '../../../model/basics';
import type {Figures} from '../figures';
import {batchesBehind} from '../lists';
import {slippedOf, type PlanTally} from '../plan';
import {sumOf} from '../tally';
import {chanceOfExcess, shareOf, type Share} from './statistics';

/** The tasks that each side of a comparison needs. */
const LEAST_PLANNED = 10;
/** By how much one share must exceed another to be worth a word. */
const LEAST_GAP = 0.15;
const BY_CHANCE = 0.002;
/** From this share of the finished tasks on, batches distort the charts. */
const BATCH_SHARE = 0.2;

export interface SlipFinding extends Share {
  kind: 'slip';
  prayer: Prayer;
  /** The windows whose plans slip far less, the best first. */
  better: Prayer[];
}

export interface BatchFinding extends Share {
  kind: 'batch';
}

/** The window whose plans slip most clearly, compared with all the others. */
export function slippingWindow(plans: PerPrayer<PlanTally>): SlipFinding[] {
  const windows = PRAYERS.map(prayer => ({
    prayer,
    count: slippedOf(plans[prayer]),
    total: plans[prayer].planned,
  }));
  const slipped = sumOf(windows.map(each => each.count));
  const planned = sumOf(windows.map(each => each.total));
  const tried = windows
    .filter(each => each.total >= LEAST_PLANNED)
    .sort((a, b) => shareOf(a) - shareOf(b));

  let findings: SlipFinding[] = [];
  let least = BY_CHANCE;
  for (const window of tried) {
    const exceeds = (other: Share) =>
      shareOf(window) - shareOf(other) >= LEAST_GAP;
    const others = {
      count: slipped - window.count,
      total: planned - window.total,
    };
    const better = tried.filter(exceeds).map(each => each.prayer);
    const chance =
      better.length > 0 && exceeds(others) ? chanceOfExcess(window, others) : 1;
    if (chance <= least) {
      findings = [{kind: 'slip', ...window, better}];
      least = chance;
    }
  }
  return findings;
}

export function lateBatches({activity, done}: Figures): BatchFinding[] {
  const share = {count: batchesBehind(activity).length, total: done.total};
  return share.count >= LEAST_PLANNED && shareOf(share) >= BATCH_SHARE
    ? [{kind: 'batch', ...share}]
    : [];
}
