import type {IsoDate, PerPrayer, Prayer} from '../../model/basics';
import {followingPrayer, type PrayerDay} from '../prayer/prayerDay';
import {MINUTE, minutesBetween} from '../time/dates';
import {isTiedToItsMoment} from './anchors';
import type {Overlap, PlacedItem, PlacedTask, PrayerSlot} from './dayLayout';
import {canPrayDuring} from './prayerSlots';
import {lengthOf, overlapOf} from './spans';

export function markOverrun(item: PlacedTask, day: PrayerDay) {
  const {anchorMode, anchorPrayer, anchorPoint, date} = item.view.task;
  const afterOwnPrayer =
    anchorMode === 'offset' && anchorPoint !== 'lastThird' && date === day.date;
  const {prayer, end} =
    day.windows[afterOwnPrayer ? anchorPrayer : item.prayer];
  const bedtime =
    day.sleep.find(sleep => lengthOf(sleep) > 0 && sleep.start > item.start)
      ?.start ?? Infinity;
  const byBedtime = anchorMode === 'window' && bedtime < end;
  const minutes = minutesBetween(byBedtime ? bedtime : end, item.end);
  if (minutes > 0 && !canPrayDuring(item)) {
    item.overrunMin = minutes;
    item.overruns = byBedtime ? 'bedtime' : followingPrayer(prayer);
  }
}

/** Tells the items that are in a prayer's way what they do to it. */
export function markObstacles(prayer: Prayer, {state, inTheWay}: PrayerSlot) {
  for (const item of inTheWay) {
    (state === 'noTime' ? item.noTimeFor : item.moves).push(prayer);
  }
}

function keepLonger(item: PlacedItem, overlap: Overlap) {
  if (overlap.minutes > (item.overlap?.minutes ?? 0)) {
    item.overlap = overlap;
  }
}

/**
 * One pass over items in order of their start: one that overlaps any other
 * overlaps the next one, or the earlier one that reaches furthest.
 */
function markAmong(sorted: readonly PlacedItem[]) {
  let furthest: PlacedItem | undefined;
  sorted.forEach((item, index) => {
    for (const other of [furthest, sorted[index + 1]]) {
      if (other) {
        const minutes = overlapOf(item, other) / MINUTE;
        keepLonger(item, {kind: 'item', title: other.title, minutes});
      }
    }
    furthest = furthest && furthest.end >= item.end ? furthest : item;
  });
}

/** A shift that leaves room for a prayer leaves room for these too. */
const fitsInABreak = (item: PlacedItem) =>
  item.kind === 'practice' ||
  (item.kind === 'task' && isTiedToItsMoment(item.view.task));

/** Names one thing that each item overlaps. They are in order of their start. */
export function markOverlaps(
  sorted: readonly PlacedItem[],
  slots: PerPrayer<PrayerSlot>,
  date: IsoDate,
) {
  for (const item of sorted.filter(each => !canPrayDuring(each))) {
    const slot = slots[item.prayer];
    if (item.date === date && slot.state !== 'noTime') {
      const minutes = overlapOf(item, slot) / MINUTE;
      keepLonger(item, {kind: 'prayer', prayer: item.prayer, minutes});
    }
  }
  markAmong(sorted.filter(item => fitsInABreak(item) || !canPrayDuring(item)));
  markAmong(sorted.filter(item => !fitsInABreak(item)));
}
