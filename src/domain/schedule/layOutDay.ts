import {
  PRAYERS,
  perPrayer,
  type Instant,
  type PerPrayer,
  type Prayer,
} from '../../model/basics';
import type {Settings} from '../../model/settings';
import {PRIORITIES, type Task} from '../../model/task';
import type {Practice} from '../../model/worship';
import {windowIn, type PrayerDay, type PrayerWindow} from '../prayer/prayerDay';
import {MINUTE, minutesBetween} from '../time/dates';
import {instantOf} from '../time/zones';
import type {TaskView} from '../series/recurrence';
import {gapsIn, lengthOf, overlapOf, type Span} from './spans';

const JUMUAH_MIN = 45;
const PRACTICE_MIN = 10;

/** What an item runs into: the longest such overlap. */
export type Overlap = {minutes: number} & (
  {kind: 'prayer'; prayer: Prayer} | {kind: 'item'; title: string}
);

interface Placement extends Span {
  id: string;
  title: string;
  /** The block that it stands in. */
  prayer: Prayer;
  /** Minutes past the next prayer's adhan. */
  overrunMin: number;
  overlap: Overlap | null;
}

export type PlacedTask = Placement & {kind: 'task'; view: TaskView};
export type PlacedPractice = Placement & {kind: 'practice'; practice: Practice};
export type PlacedItem = PlacedTask | PlacedPractice;

export interface Block {
  window: PrayerWindow;
  /** The time that the prayer keeps for itself. */
  kept: Span;
  /** In order of their start. */
  items: PlacedItem[];
  gaps: Span[];
}

export interface DayLayout {
  day: PrayerDay;
  blocks: PerPrayer<Block>;
  /** Appointments on this date that belong to the previous day's Isha. */
  beforeFajr: PlacedTask[];
}

export interface LayoutInput {
  day: PrayerDay;
  /** Must include the next date's appointments; others' tasks are ignored. */
  tasks: readonly TaskView[];
  practices: readonly Practice[];
  settings: Pick<Settings, 'prayerMin' | 'jumuahSitting'>;
}

const spanFrom = (start: Instant, minutes: number): Span => ({
  start,
  end: start + minutes * MINUTE,
});

function keptTime({day, settings}: LayoutInput, prayer: Prayer): Span {
  const sitting = day.jumuah[settings.jumuahSitting] ?? day.jumuah[0];
  if (prayer === 'dhuhr' && sitting !== undefined) {
    return spanFrom(sitting, JUMUAH_MIN);
  }
  const {iqama, jamaa, adhan} = day.windows[prayer];
  return spanFrom(iqama ?? jamaa ?? adhan, settings.prayerMin);
}

function placeTask(view: TaskView, prayer: Prayer, start: Instant): PlacedTask {
  const {id, title, durationMin} = view.task;
  const end = start + durationMin * MINUTE;
  return {kind: 'task', view, id, title, prayer, start, end, ...UNCHECKED};
}

const UNCHECKED = {overrunMin: 0, overlap: null};

function placePractice(practice: Practice, day: PrayerDay): PlacedPractice {
  const {id, name: title, anchorPrayer: prayer, offsetMin} = practice;
  const start = day.windows[prayer].adhan + offsetMin * MINUTE;
  const span = spanFrom(start, PRACTICE_MIN);
  return {kind: 'practice', practice, id, title, prayer, ...span, ...UNCHECKED};
}

const byId = (a: {id: string}, b: {id: string}) => (a.id < b.id ? -1 : 1);
const byStart = (a: Placement, b: Placement) => a.start - b.start || byId(a, b);

function byPriorityThenAge({task: a}: TaskView, {task: b}: TaskView): number {
  const rank = PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority);
  return rank || a.createdAt - b.createdAt || byId(a, b);
}

function findSlot(
  task: Task,
  window: PrayerWindow,
  kept: Span,
  busy: readonly Span[],
): Instant {
  const {notBefore} = task;
  const held = notBefore && notBefore > window.adhan && notBefore <= window.end;
  const earliest = held ? notBefore : window.adhan;
  const afterPrayer = {start: Math.max(earliest, kept.end), end: window.end};
  const beforePrayer = {start: earliest, end: Math.min(kept.start, window.end)};
  const gap = [
    ...gapsIn(afterPrayer, busy),
    ...gapsIn(beforePrayer, busy),
  ].find(each => lengthOf(each) >= task.durationMin * MINUTE);
  return (
    gap?.start ??
    busy.reduce(
      (last, span) =>
        span.start < window.end ? Math.max(last, span.end) : last,
      afterPrayer.start,
    )
  );
}

function longestOverlap(
  item: PlacedItem,
  all: readonly PlacedItem[],
  kept: PerPrayer<Span>,
): Overlap | null {
  let longest: Overlap | null = null;
  const minutesWith = (span: Span) => overlapOf(item, span) / MINUTE;
  if (minutesWith(kept[item.prayer]) > 0) {
    const minutes = minutesWith(kept[item.prayer]);
    longest = {kind: 'prayer', prayer: item.prayer, minutes};
  }
  for (const other of all) {
    const minutes = other === item ? 0 : minutesWith(other);
    if (minutes > (longest?.minutes ?? 0)) {
      longest = {kind: 'item', title: other.title, minutes};
    }
  }
  return longest;
}

/** Gives every task and practice of a day its start and end. */
export function layOutDay(input: LayoutInput): DayLayout {
  const {day} = input;
  const kept = perPrayer(prayer => keptTime(input, prayer));
  const waiting = perPrayer<TaskView[]>(() => []);
  const beforeFajr: PlacedTask[] = [];
  const placed: PlacedItem[] = input.practices
    .filter(practice => practice.active && practice.startDate <= day.date)
    .map(practice => placePractice(practice, day));

  for (const view of input.tasks) {
    const {anchorMode, anchorPrayer, date, fixedTime, offsetMin} = view.task;
    if (anchorMode === 'fixed' && fixedTime) {
      const start = instantOf(date, fixedTime, day.timeZone);
      if (start >= day.windows.fajr.adhan && start < day.windows.isha.end) {
        placed.push(placeTask(view, windowIn(day, start).prayer, start));
      } else if (date === day.date && start < day.windows.fajr.adhan) {
        beforeFajr.push(placeTask(view, 'isha', start));
      }
    } else if (
      date === day.date &&
      (anchorMode === 'offset' || anchorMode === 'before')
    ) {
      const sign = anchorMode === 'before' ? -1 : 1;
      const start = day.windows[anchorPrayer].adhan + sign * offsetMin * MINUTE;
      placed.push(placeTask(view, anchorPrayer, start));
    } else if (date === day.date) {
      waiting[anchorPrayer].push(view);
    }
  }

  const busy: Span[] = [...Object.values(kept), ...beforeFajr, ...placed];
  for (const prayer of PRAYERS) {
    for (const view of waiting[prayer].sort(byPriorityThenAge)) {
      const start = findSlot(
        view.task,
        day.windows[prayer],
        kept[prayer],
        busy,
      );
      const item = placeTask(view, prayer, start);
      placed.push(item);
      busy.push(item);
    }
  }

  placed.sort(byStart);
  const neighbours = [...beforeFajr.sort(byStart), ...placed];
  for (const item of placed) {
    const {end} = day.windows[item.prayer];
    item.overrunMin = Math.max(0, minutesBetween(end, item.end));
    item.overlap = longestOverlap(item, neighbours, kept);
  }

  const blocks = perPrayer(prayer => {
    const window = day.windows[prayer];
    return {
      window,
      kept: kept[prayer],
      items: placed.filter(item => item.prayer === prayer),
      gaps: gapsIn({start: window.adhan, end: window.end}, busy),
    };
  });
  return {day, blocks, beforeFajr};
}

export function itemsOf(layout: DayLayout): PlacedItem[] {
  return PRAYERS.flatMap(prayer => layout.blocks[prayer].items);
}

/** The block's unplanned minutes that are still ahead at `now`. */
export function freeMinutes(block: Block, now: Instant): number {
  const ahead = {start: now, end: Infinity};
  const free = block.gaps.reduce((sum, gap) => sum + overlapOf(gap, ahead), 0);
  return Math.floor(free / MINUTE);
}
