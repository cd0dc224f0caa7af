import type {Instant, IsoDate, Prayer} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {Task} from '../../model/task';
import type {PrayerMark} from '../../model/worship';
import type {Almanac} from '../prayer/prayerDay';
import {addDays, dateRange} from '../time/dates';
import {layOutDay, type DayLayout, type LayoutInput} from './layOutDay';
import {missedOccurrences} from './missedOccurrences';
import {byAge, byPriority, byPriorityThenAge} from './taskOrder';
import {
  checklistsByTask,
  storedView,
  tasksBetween,
  type TaskView,
} from '../series/recurrence';

export const DAY_KINDS = [
  'task',
  'checklistItem',
  'practice',
  'practiceLog',
  'prayerLog',
  'pause',
  'calendarEvent',
  'heldTime',
  'livedDay',
] as const;
export type DayRows = Rows<(typeof DAY_KINDS)[number]>;

/** What a day's layout depends on besides its rows. */
export interface PlanContext {
  almanac: Almanac;
  /** The signed-in account, if any. */
  userId: string | null;
}

/** A shared task that is assigned to someone else is not on my day. */
export function isMine({assigneeId}: Task, userId: string | null): boolean {
  return assigneeId === null || userId === null || assigneeId === userId;
}

const live = <T extends {deleted: boolean}>(rows: readonly T[]) =>
  rows.filter(row => !row.deleted);

/** All that the layouts of these days share, with the tasks of their neighbours. */
function inputBetween(
  rows: DayRows,
  from: IsoDate,
  to: IsoDate,
  {almanac, userId}: PlanContext,
): LayoutInput {
  const day = almanac(from);
  const tasks = tasksBetween(
    rows,
    addDays(from, -1),
    addDays(to, 1),
    day.hijriShift,
  );
  return {
    day,
    almanac,
    tasks: tasks.filter(view => isMine(view.task, userId)),
    practices: live(rows.practice),
    events: live(rows.calendarEvent),
    heldTimes: new Map(live(rows.heldTime).map(held => [held.id, held])),
    livedUntil: new Map(
      live(rows.livedDay).map(each => [each.date, each.until]),
    ),
  };
}

export const layoutInput = (
  rows: DayRows,
  date: IsoDate,
  context: PlanContext,
) => inputBetween(rows, date, date, context);

/** Each date's input, with each series expanded only once. */
export function layoutInputs(
  rows: DayRows,
  from: IsoDate,
  to: IsoDate,
  context: PlanContext,
): LayoutInput[] {
  const input = inputBetween(rows, from, to, context);
  const dates = dateRange(addDays(from, -1), addDays(to, 1));
  const byDate = new Map(dates.map(date => [date, [] as TaskView[]]));
  input.tasks.forEach(view => byDate.get(view.task.date)?.push(view));
  const lists = [...byDate.values()];
  return dateRange(from, to).map((date, eve) => ({
    ...input,
    day: context.almanac(date),
    tasks: ([] as TaskView[]).concat(...lists.slice(eve, eve + 3)),
  }));
}

export function planDay(
  rows: DayRows,
  date: IsoDate,
  context: PlanContext,
): DayLayout {
  return layOutDay(layoutInput(rows, date, context));
}

const isOpenSince = ({status, completedAt}: Task, since: Instant) =>
  status === 'open' || (completedAt ?? 0) >= since;

const latestFirst = (a: Task, b: Task) =>
  Number(a.date < b.date) - Number(a.date > b.date);

/**
 * Earlier days' tasks that are open or were done `since`, by priority and then
 * the newest first.
 */
export function carriedOver(
  rows: Rows<'task' | 'checklistItem'>,
  today: IsoDate,
  userId: string | null,
  since = Infinity,
  hijriShift = 0,
): TaskView[] {
  const checklists = checklistsByTask(rows.checklistItem);
  const carried = live(rows.task)
    .filter(task => task.carriesOver)
    .map(task => storedView(task, checklists));
  const missed = missedOccurrences(rows, today, hijriShift).filter(
    view => !view.task.carriesOver,
  );
  return [...carried, ...missed]
    .filter(
      ({task}) =>
        !task.later &&
        task.date < today &&
        isOpenSince(task, since) &&
        isMine(task, userId),
    )
    .sort(
      ({task: a}, {task: b}) =>
        byPriority(a, b) || latestFirst(a, b) || byAge(a, b),
    );
}

/** Tasks with no date that are open or were done `since`, by priority. */
export function laterTasks(
  rows: Rows<'task' | 'checklistItem'>,
  userId: string | null,
  since = Infinity,
): TaskView[] {
  const checklists = checklistsByTask(rows.checklistItem);
  return live(rows.task)
    .filter(
      task => task.later && isOpenSince(task, since) && isMine(task, userId),
    )
    .map(task => storedView(task, checklists))
    .sort(byPriorityThenAge);
}

export function prayerLogId(date: IsoDate, prayer: Prayer): string {
  return `${date}/${prayer}`;
}

export function markOf(
  rows: Rows<'prayerLog'>,
  date: IsoDate,
  prayer: Prayer,
): PrayerMark {
  const id = prayerLogId(date, prayer);
  const log = rows.prayerLog.find(each => each.id === id && !each.deleted);
  return log?.status ?? 'unset';
}
