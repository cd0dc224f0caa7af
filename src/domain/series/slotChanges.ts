import type {IsoDate} from '../../model/basics';
import {create, type Change} from '../../model/change';
import {
  deleteTask,
  keepPastPlan,
  updateChecklist,
  updateTask,
} from '../tasks/taskChanges';
import {addDays, dateRange} from '../time/dates';
import {passOn, type Content, type Difference} from './passOn';
import {occurrenceId, type TaskView} from './recurrence';
import {itemIdIn} from './rules';
import {
  handOverTime,
  hasOwnWork,
  isSettled,
  looksLike,
  unedited,
  type Series,
  type Slot,
} from './series';

/** A series whose rules change from `cut` on. */
export interface Turn {
  series: Series;
  cut: IsoDate;
  today: IsoDate;
  /** The occurrence on screen. */
  opened: Slot;
  difference: Difference;
  /** The slot that the user has moved it to. */
  movedTo: IsoDate | null;
  /** Whether the new dates stand for the old ones, one for one. */
  samePace: boolean;
  /** What the old rules give for a date, and what the new ones do. */
  was(date: IsoDate): TaskView | null;
  is(date: IsoDate): TaskView | null;
}

/** How far past its old date a slot's new one is looked for. */
const FURTHEST_SHIFT = 366;

/** Pairs, in order, the dates that the series gives up with those that it gains. */
function counterparts({series, cut, opened, movedTo, samePace, was, is}: Turn) {
  const pairs = new Map<IsoDate, IsoDate>();
  if (samePace) {
    const slots = [opened, ...series.rows].map(row => row.slot).sort();
    const dates = dateRange(cut, addDays(slots.at(-1) ?? cut, FURTHEST_SHIFT));
    const gained = dates.filter(
      date => is(date) && !was(date) && date !== movedTo,
    );
    dates
      .filter(date => was(date) && !is(date))
      .filter(date => !movedTo || date !== opened.slot)
      .forEach((date, at) => gained[at] && pairs.set(date, gained[at]));
  }
  return movedTo ? pairs.set(opened.slot, movedTo) : pairs;
}

/** What each slot is to hold, where that is not what it has: null for nothing. */
function planSlots(turn: Turn) {
  const {series, cut, opened, difference, movedTo, was, is} = turn;
  const rows = [...series.rows.filter(row => row.slot !== opened.slot), opened];
  const occupied = new Set(rows.filter(r => !r.deleted).map(row => row.slot));
  const pairs = counterparts(turn);
  const wanted = new Map<IsoDate, Content | null>();
  /** The rows that move to another slot. */
  const arrivals = new Map<IsoDate, Slot>();

  // A deletion from an earlier pattern does not hold in a new one.
  for (const {slot} of rows.filter(row => row.deleted && row.slot >= cut)) {
    if (!was(slot) && is(slot)) {
      wanted.set(slot, is(slot));
    }
  }

  for (const row of rows) {
    const {slot, task} = row;
    const pair = pairs.get(slot);
    const free = pair && !occupied.has(pair) ? pair : null;
    if (row.deleted || isSettled(row)) {
      // Its week or month has had its turn.
      if (free && !is(slot)) {
        wanted.set(free, null);
      }
      continue;
    }
    const isOpened = row === opened;
    const later = task.date >= cut;
    const content = isOpened
      ? difference.after
      : later
        ? passOn(difference, row, unedited(series, row) ?? difference.before)
        : row;
    const moved = isOpened && movedTo !== null;
    const left = slot >= cut ? is(slot) : null;
    const own =
      hasOwnWork(series, row) || content.checklist.some(item => item.done);
    if (free) {
      const date = moved || task.date === slot ? free : task.date;
      wanted.set(free, {...content, task: {...content.task, date}});
      wanted.set(slot, left);
      arrivals.set(free, row);
    } else {
      const stays = own || (moved ? slot === movedTo : slot < cut || left);
      wanted.set(slot, stays ? content : left);
    }
  }
  return {wanted, arrivals};
}

function storeSlot(
  turn: Turn,
  slot: IsoDate,
  content: Content | null,
  arrival?: Slot,
) {
  const {series, today} = turn;
  const row = series.rows.find(each => each.slot === slot);
  const plain = turn.is(slot);
  const current = row ? (row.deleted ? null : row) : plain;
  if (!content) {
    return current ? deleteTask(current) : [];
  }
  const id = occurrenceId(series.id, slot);
  const items = (row ?? plain)?.checklist ?? [];
  const known = new Set(items.map(item => item.id));
  const task = {
    ...content.task,
    id,
    occurrenceDate: slot,
    carriesOver:
      content.task.date !== slot || Boolean(current?.task.carriesOver),
  };
  const checklist = content.checklist.map((item, order) => ({
    ...item,
    id: known.has(item.id) ? item.id : itemIdIn(id, item),
    taskId: id,
    order,
  }));
  const time = arrival ? handOverTime(arrival, id) : [];
  const isPlain = plain && looksLike({task, checklist, stored: false}, plain);
  if (!row && isPlain && time.length === 0) {
    return [];
  }
  return [
    ...(current ? updateTask(current, task, today) : [create('task', task)]),
    ...updateChecklist(id, items, checklist),
    ...time,
  ];
}

/** Records the plans that the new rules replace on days that have begun. */
export function keepRulePlans({
  series,
  cut,
  today,
  was,
  is,
}: Pick<Turn, 'series' | 'cut' | 'today' | 'was' | 'is'>): Change[] {
  const stored = new Set(series.rows.map(row => row.slot));
  return dateRange(cut, today).flatMap(date => {
    const before = stored.has(date) ? null : was(date);
    return before
      ? keepPastPlan(before.task, is(date)?.task ?? null, today)
      : [];
  });
}

/** Brings the occurrences that have rows, and the one on screen, in line with new rules. */
export function slotChanges(turn: Turn): Change[] {
  const {wanted, arrivals} = planSlots(turn);
  return [
    ...keepRulePlans(turn),
    ...[...wanted].flatMap(([slot, content]) =>
      storeSlot(turn, slot, content, arrivals.get(slot)),
    ),
  ];
}
