import {PRAYERS, type Prayer} from '../../../model/basics';
import type {Figures} from '../figures';
import {lateOrMissed, markedOf, type StatusTally} from '../prayers';
import {chanceOfExcess, shareOf, type Share} from './statistics';

const LEAST_CASES = 3;
/** How much more often the prayer must be late with something across it. */
const LEAST_GAP = 0.25;
const BY_CHANCE = 0.005;

/** Of `total` late or missed prayers, `count` had an appointment across them. */
export interface ClashFinding extends Share {
  kind: 'clash';
  prayer: Prayer;
}

/** Unmarked prayers are on neither side. */
const lateShare = (tally: StatusTally) => ({
  count: lateOrMissed(tally),
  total: markedOf(tally),
});

export function clashes({prayers}: Figures): ClashFinding[] {
  return PRAYERS.flatMap((prayer): ClashFinding[] => {
    const blocked = lateShare(prayers[prayer].blocked);
    const clear = lateShare(prayers[prayer].clear);
    const {count} = blocked;
    return count >= LEAST_CASES &&
      shareOf(blocked) - shareOf(clear) >= LEAST_GAP &&
      chanceOfExcess(blocked, clear) <= BY_CHANCE
      ? [{kind: 'clash', prayer, count, total: count + clear.count}]
      : [];
  }).sort((a, b) => b.count - a.count);
}
