import type {PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import {MINUTE} from '../time/dates';
import {congregationTime} from './anchors';
import type {
  PlacedEvent,
  PlacedItem,
  PlacedTask,
  PrayerSlot,
} from './dayLayout';
import {gapsIn, lengthOf, overlapOf, spanFrom, type Span} from './spans';

const JUMUAH_MIN = 45;

export function canPrayDuring(item: PlacedItem): boolean {
  return item.kind === 'event'
    ? !item.event.busy || item.event.canPrayDuring
    : item.kind === 'task' && item.view.task.canPrayDuring;
}

/** An appointment, a busy event, or another block's pinned task. */
function canObstruct(
  item: PlacedItem,
  {date, prayer}: PrayerWindow,
): item is PlacedTask | PlacedEvent {
  if (item.kind === 'practice' || canPrayDuring(item)) {
    return false;
  }
  if (item.kind === 'event') {
    return true;
  }
  const {anchorMode, anchorPrayer} = item.view.task;
  const own =
    item.date === date && item.prayer === prayer && anchorPrayer === prayer;
  return anchorMode === 'fixed' || (anchorMode !== 'window' && !own);
}

/** When to pray, given the pinned items in order of their start. */
export function slotFor(
  day: PrayerDay,
  window: PrayerWindow,
  pinned: readonly PlacedItem[],
): PrayerSlot {
  const minutes = window.isJumuah ? JUMUAH_MIN : day.routine.prayerMin;
  // A prayer needs a free moment even where no minutes are kept for it.
  const needed = Math.max(1, minutes);
  const obstacles = pinned.filter(item => canObstruct(item, window));
  const within = (span: Span) =>
    obstacles.filter(item => overlapOf(item, span) > 0);

  const usual = congregationTime(day, window);
  const atUsual = within(spanFrom(usual, needed));
  if (atUsual.length === 0) {
    return {...spanFrom(usual, minutes), state: 'usual', inTheWay: []};
  }

  const lasts = {start: window.adhan, end: window.lastsUntil};
  const start = window.isJumuah
    ? day.jumuah.find(sitting => within(spanFrom(sitting, needed)).length === 0)
    : gapsIn(lasts, obstacles).find(gap => lengthOf(gap) >= needed * MINUTE)
        ?.start;
  const searched = {
    start: Math.min(usual, lasts.start),
    end: Math.max(start ?? lasts.end, usual + needed * MINUTE),
  };
  const inTheWay = window.isJumuah ? atUsual : within(searched);
  return start === undefined
    ? {...spanFrom(usual, minutes), state: 'noTime', inTheWay}
    : {...spanFrom(start, minutes), state: 'moved', inTheWay};
}
