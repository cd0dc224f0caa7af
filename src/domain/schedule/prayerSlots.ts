import type {Instant} from '../../model/basics';
import type {PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import {congregationTime} from './anchors';
import type {
  PlacedEvent,
  PlacedItem,
  PlacedTask,
  PrayerSlot,
} from './dayLayout';
import {gapsIn, lengthOf, overlapOf, spanFrom, type Span} from './spans';

export const JUMUAH_MIN = 45;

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

const keptMinutes = (day: PrayerDay, window: PrayerWindow) =>
  window.isJumuah ? JUMUAH_MIN : day.routine.prayerMin;

/** The prayer at its own time. It needs a minute even where none is kept. */
export const usualSlot = (day: PrayerDay, window: PrayerWindow): Span =>
  spanFrom(
    congregationTime(day, window),
    Math.max(1, keptMinutes(day, window)),
  );

/** When to pray, given the pinned items in order of their start. */
export function slotFor(
  day: PrayerDay,
  window: PrayerWindow,
  pinned: readonly PlacedItem[],
): PrayerSlot {
  const slotAt = (start: Instant) => spanFrom(start, keptMinutes(day, window));
  const obstacles = pinned.filter(item => canObstruct(item, window));
  const within = (span: Span) =>
    obstacles.filter(item => overlapOf(item, span) > 0);

  const usual = usualSlot(day, window);
  if (within(usual).length === 0) {
    return {...slotAt(usual.start), state: 'usual', inTheWay: []};
  }

  const lasts = {start: window.adhan, end: window.lastsUntil};
  const start = window.isJumuah
    ? day.jumuah.find(sitting => within(slotAt(sitting)).length === 0)
    : gapsIn(lasts, obstacles).find(gap => lengthOf(gap) >= lengthOf(usual))
        ?.start;
  const searched = {
    start: lasts.start,
    end: Math.max(start ?? lasts.end, usual.end),
  };
  const inTheWay = within(window.isJumuah ? usual : searched);
  return start === undefined
    ? {...slotAt(usual.start), state: 'noTime', inTheWay}
    : {...slotAt(start), state: 'moved', inTheWay};
}

/**
 * The time that later window tasks must leave to an item. A window task moves
 * no prayer, so one that runs into a slot takes that prayer's minutes longer.
 */
export function timeTaken(item: PlacedItem, slots: readonly Span[]): Span {
  const floats = item.kind === 'task' && item.view.task.anchorMode === 'window';
  if (!floats || canPrayDuring(item)) {
    return item;
  }
  const end = slots
    .filter(slot => overlapOf(item, slot) > 0)
    .reduce((sum, slot) => sum + lengthOf(slot), item.end);
  return {start: item.start, end};
}
