import {
  PRAYERS,
  type Instant,
  type IsoDate,
  type Prayer,
} from '../../model/basics';
import {
  SNAPSHOT_VERSION,
  type Snapshot,
  type SnapshotDay,
  type SnapshotPrayer,
  type SnapshotTask,
} from '../../model/companion';
import type {Rows} from '../../model/entities';
import {isExcused} from '../practices/days';
import type {PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import type {Block, DayLayout} from '../schedule/dayLayout';
import {itemsOf} from '../schedule/layOutDay';
import {
  carriedOver,
  markOf,
  planDay,
  type DayRows,
  type PlanContext,
} from '../schedule/planDays';
import type {TaskView} from '../series/recurrence';
import {addDays, dateRange} from '../time/dates';

/** Today and tomorrow are laid out; later days have only their prayer times. */
export const DAYS_WITH_TASKS = 2;
const DAYS = 14;

// These keep a snapshot under the 100 KB that a Wear data item may hold.
export const MAX_TASKS_A_DAY = 50;
const MAX_TITLE = 60;

/** The user's language and formats, which native code does not know. */
export interface Wording {
  texts: Snapshot['texts'];
  carried: string;
  noRoom: string;
  moreOnPhone: string;
  time(instant: Instant, timeZone: string): string;
  name(window: PrayerWindow): string;
  detail(window: PrayerWindow, day: PrayerDay): string;
  /** What a meeting does to the prayer, or null. */
  clash(block: Block, day: PrayerDay): string | null;
}

export interface SnapshotInput {
  planner: string | null;
  today: IsoDate;
  /** Null while there is no place. */
  context: PlanContext | null;
  rows: DayRows;
  /** For each day with tasks, the rows that may be carried over to it. */
  carried: Rows<'task' | 'checklistItem'>[];
  confirmed: string[];
  wording: Wording;
}

function shorten(title: string): string {
  const characters = title.length > MAX_TITLE ? [...title] : [];
  return characters.length > MAX_TITLE
    ? `${characters.slice(0, MAX_TITLE - 1).join('')}…`
    : title;
}

function openTasks(
  layout: DayLayout,
  carried: TaskView[],
  wording: Wording,
): SnapshotTask[] {
  const {day, blocks, beforeFajr} = layout;
  const isOpen = ({task}: TaskView) => task.status === 'open';
  const line = ({task}: TaskView, time: string, start: Instant) => ({
    id: task.id,
    title: shorten(task.title),
    time,
    start,
  });
  const timed = [...beforeFajr, ...itemsOf(layout)].flatMap(item =>
    item.kind === 'task' && isOpen(item.view)
      ? line(item.view, wording.time(item.start, day.timeZone), item.start)
      : [],
  );
  // As on Today, a task without room stands last in its block.
  const withoutRoom = Object.values(blocks).flatMap(({noRoom, window}) =>
    noRoom
      .filter(isOpen)
      .map(view => line(view, wording.noRoom, window.end - 1)),
  );
  const listed = [...timed, ...withoutRoom].sort((a, b) => a.start - b.start);
  // Last night's task can be both before Fajr and carried over.
  const ids = new Set(listed.map(({id}) => id));
  const earlier = carried
    .filter(view => !ids.has(view.task.id))
    .map(view => line(view, wording.carried, day.windows.isha.end));
  return [...listed, ...earlier];
}

function snapshotPrayer(
  {rows, wording}: SnapshotInput,
  day: PrayerDay,
  key: Prayer,
  block: Block | undefined,
): SnapshotPrayer {
  const window = day.windows[key];
  const time = wording.time(window.adhan, day.timeZone);
  const clash = block ? wording.clash(block, day) : null;
  return {
    key,
    name: wording.name(window),
    adhan: window.adhan,
    time,
    detail: [clash, wording.detail(window, day)].filter(Boolean).join(' · '),
    note: clash ?? time,
    start: block?.slot.state === 'moved' ? block.slot.start : window.adhan,
    open: !isExcused(rows, day.date) && markOf(rows, day.date, key) === 'unset',
  };
}

function snapshotDay(
  input: SnapshotInput,
  context: PlanContext,
  date: IsoDate,
  index: number,
): SnapshotDay {
  const {rows, wording} = input;
  const day = context.almanac(date);
  const earlier = input.carried[index];
  const layout = earlier && planDay(rows, date, context);
  const tasks = layout
    ? openTasks(
        layout,
        carriedOver(earlier, date, context.userId, Infinity, day.hijriShift),
        wording,
      )
    : [];
  return {
    date,
    end: day.windows.isha.end,
    prayers: PRAYERS.map(key =>
      snapshotPrayer(input, day, key, layout?.blocks[key]),
    ),
    tasks: tasks.slice(0, MAX_TASKS_A_DAY),
    footnote:
      layout && tasks.length <= MAX_TASKS_A_DAY ? null : wording.moreOnPhone,
  };
}

/** What the widgets and the watch show for the next two weeks. */
export function buildSnapshot(input: SnapshotInput): Snapshot {
  const {planner, today, context, confirmed, wording} = input;
  const dates = dateRange(today, addDays(today, DAYS - 1));
  return {
    version: SNAPSHOT_VERSION,
    planner,
    texts: wording.texts,
    days: context
      ? dates.map((date, index) => snapshotDay(input, context, date, index))
      : [],
    confirmed,
  };
}
