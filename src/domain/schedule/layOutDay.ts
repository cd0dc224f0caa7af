import {PRAYERS, perPrayer, type Instant} from '../../model/basics';
import type {TaskView} from '../series/recurrence';
import {MINUTE, addDays} from '../time/dates';
import {dateAt, instantOf} from '../time/zones';
import {markObstacles, markOverlaps, markOverrun} from './clashes';
import type {Block, DayLayout, LayoutInput, PlacedItem} from './dayLayout';
import {heldTimeOf} from './heldTimes';
import {holdsTime, pinnedItems, placeTask} from './pinnedItems';
import {slotFor, timeTaken} from './prayerSlots';
import {gapsIn, gapsWithout, overlapOf, type Span} from './spans';
import {byTurn} from './taskOrder';
import {placedByVersion1} from './version1Windows';
import {
  earliestStart,
  fittingStart,
  gapsFrom,
  overrunningStart,
  wakingPart,
} from './windowTasks';

export type * from './dayLayout';

const byStart = (a: PlacedItem, b: PlacedItem) =>
  a.start - b.start || (a.id < b.id ? -1 : 1);

/** The day's window tasks that have no start yet. */
const waitingTasks = (input: LayoutInput): TaskView[] =>
  input.tasks.filter(
    ({task}) =>
      task.date === input.day.date &&
      task.anchorMode === 'window' &&
      (heldTimeOf(input, task)?.start ?? null) === null,
  );

/** Gives each prayer its slot, and then each window task its start. */
function fillWindows(input: LayoutInput, pinned: readonly PlacedItem[]) {
  const {day} = input;
  const slots = perPrayer(prayer => slotFor(day, day.windows[prayer], pinned));
  const kept = Object.values(slots);
  const taken = (item: PlacedItem) => timeTaken(item, kept);
  const busy: Span[] = [
    ...kept,
    ...day.sleep,
    ...pinned.filter(holdsTime).map(taken),
  ];
  const lived = input.livedUntil.get(day.date) ?? 0;
  const unplaced = waitingTasks(input);
  const placed = placedByVersion1(input, unplaced, pinned);
  const placedIds = new Set(placed.map(item => item.id));
  const waiting = unplaced
    .filter(({task}) => !placedIds.has(task.id))
    .sort(byTurn);

  const blocks = perPrayer((prayer): Block => {
    const [window, slot] = [day.windows[prayer], slots[prayer]];
    const noRoom: TaskView[] = [];
    let gaps = gapsIn(wakingPart(day, window), [...busy, ...placed.map(taken)]);
    for (const view of waiting.filter(
      each => each.task.anchorPrayer === prayer,
    )) {
      const finishedWithoutTime = heldTimeOf(input, view.task);
      const open = finishedWithoutTime
        ? []
        : gapsFrom(gaps, Math.max(lived, earliestStart(view, window)));
      const start =
        fittingStart(open, slot, view.task.durationMin) ??
        overrunningStart(open, day, window);
      if (start === undefined) {
        noRoom.push(view);
      } else {
        const item = placeTask(view, day, start);
        placed.push(item);
        gaps = gapsWithout(gaps, taken(item));
      }
    }
    return {window, slot, kept: slot, items: [], noRoom, gaps};
  });
  return {slots, blocks, placed};
}

/** The previous day's window tasks that run past this day's Fajr. */
function runningPastFajr(input: LayoutInput, pinned: readonly PlacedItem[]) {
  const day = input.almanac(addDays(input.day.date, -1));
  const eve = {...input, day};
  const fajr = input.day.windows.fajr.adhan;
  const mightReach = waitingTasks(eve).some(
    ({task}) =>
      wakingPart(day, day.windows[task.anchorPrayer]).end +
        task.durationMin * MINUTE >
      fajr,
  );
  return mightReach
    ? fillWindows(eve, pinned).placed.filter(item => item.end > fajr)
    : [];
}

function ownDateOf(item: PlacedItem, timeZone: string) {
  if (item.kind === 'event') {
    return dateAt(item.start, timeZone);
  }
  return item.kind === 'task' ? item.view.task.date : item.dueDate;
}

/** Gives the prayers, tasks, practices and events of a day their times. */
export function layOutDay(input: LayoutInput): DayLayout {
  const {day, almanac} = input;
  const {date, timeZone} = day;
  const pinned = pinnedItems(input).sort(byStart);
  const fixed = [...pinned, ...runningPastFajr(input, pinned)].sort(byStart);
  const {slots, blocks, placed} = fillWindows(input, fixed);
  const all = [...fixed, ...placed].sort(byStart);

  PRAYERS.forEach(prayer => markObstacles(prayer, slots[prayer]));
  const morrow = almanac(addDays(date, 1));
  const nextFajr = slotFor(morrow, morrow.windows.fajr, pinned);
  markObstacles('fajr', {
    ...nextFajr,
    inTheWay: nextFajr.inTheWay.filter(item => item.date === date),
  });
  markOverlaps(all.filter(holdsTime), slots, date);

  const layout: DayLayout = {
    day,
    blocks,
    beforeFajr: [],
    overnight: [],
    allDay: [],
  };
  for (const item of all) {
    if (item.date === date) {
      blocks[item.prayer].items.push(item);
      if (item.kind === 'task') {
        markOverrun(item, day);
      }
    } else if (item.date < date && ownDateOf(item, timeZone) === date) {
      layout.beforeFajr.push(item);
    } else if (item.date < date && item.end > day.windows.fajr.adhan) {
      layout.overnight.push(item);
    }
  }
  // Noon lies within the event even if its midnights are another zone's.
  const noon = instantOf(date, '12:00', timeZone);
  layout.allDay = input.events.filter(
    event => event.allDay && event.start <= noon && noon < event.end,
  );
  return layout;
}

/** All that has a time in the five blocks, in order. */
export function itemsOf(layout: DayLayout): PlacedItem[] {
  return PRAYERS.flatMap(prayer => layout.blocks[prayer].items);
}

export function noRoomOf(layout: DayLayout): TaskView[] {
  return PRAYERS.flatMap(prayer => layout.blocks[prayer].noRoom);
}

/** The block's unplanned minutes that are still ahead at `now`. */
export function freeMinutes(block: Block, now: Instant): number {
  const ahead = {start: now, end: Infinity};
  const free = block.gaps.reduce((sum, gap) => sum + overlapOf(gap, ahead), 0);
  return Math.floor(free / MINUTE);
}

/** The first block in which a new window task would get a time, from `now` on. */
export function firstWithRoom(
  {day, blocks}: DayLayout,
  now: Instant,
  minutes: number,
) {
  return PRAYERS.find(prayer => {
    const {gaps, slot, window} = blocks[prayer];
    const open = gapsFrom(gaps, now);
    return (
      (fittingStart(open, slot, minutes) ??
        overrunningStart(open, day, window)) !== undefined
    );
  });
}
