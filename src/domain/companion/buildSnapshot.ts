import {PRAYERS, type Instant, type IsoDate} from '../../model/basics';
import {
  SNAPSHOT_VERSION,
  type Snapshot,
  type SnapshotDay,
  type SnapshotTask,
} from '../../model/companion';
import type {Rows} from '../../model/entities';
import {isExcused} from '../practices/days';
import type {PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import {itemsOf} from '../schedule/layOutDay';
import {
  carriedOver,
  markOf,
  planDay,
  type DayRows,
  type PlanContext,
} from '../schedule/planDays';
import {addDays, dateRange} from '../time/dates';

/** Today and tomorrow. */
export const DAYS_WITH_TASKS = 2;
const DAYS = 14;

// These keep a snapshot under the 100 KB that a Wear data item may hold.
export const MAX_TASKS_A_DAY = 50;
const MAX_TITLE = 60;

/** The user's language and formats, which native code does not know. */
export interface Wording {
  texts: Snapshot['texts'];
  carried: string;
  moreOnPhone: string;
  time(instant: Instant): string;
  name(window: PrayerWindow): string;
  detail(window: PrayerWindow, day: PrayerDay): string;
}

export interface SnapshotInput {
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
  const characters = [...title];
  return characters.length > MAX_TITLE
    ? `${characters.slice(0, MAX_TITLE - 1).join('')}…`
    : title;
}

function openTasks(
  {rows, carried, wording}: SnapshotInput,
  context: PlanContext,
  date: IsoDate,
  index: number,
): SnapshotTask[] {
  const layout = planDay(rows, date, context);
  const planned = [...layout.beforeFajr, ...itemsOf(layout)]
    .filter(item => item.kind === 'task' && item.view.task.status === 'open')
    .map(({id, title, start}) => ({
      id,
      title,
      time: wording.time(start),
      start,
    }));
  const earlier = carried[index];
  const left = (earlier ? carriedOver(earlier, date, context.userId) : []).map(
    ({task: {id, title}}) => ({
      id,
      title,
      time: wording.carried,
      start: layout.day.windows.isha.end,
    }),
  );
  return [...planned, ...left];
}

function snapshotDay(
  input: SnapshotInput,
  context: PlanContext,
  date: IsoDate,
  index: number,
): SnapshotDay {
  const {rows, wording} = input;
  const day = context.almanac(date);
  const excused = isExcused(rows, date);
  const listed = index < DAYS_WITH_TASKS;
  const tasks = listed ? openTasks(input, context, date, index) : [];
  return {
    date,
    end: day.windows.isha.end,
    prayers: PRAYERS.map(key => {
      const window = day.windows[key];
      return {
        key,
        name: wording.name(window),
        adhan: window.adhan,
        time: wording.time(window.adhan),
        detail: wording.detail(window, day),
        open: !excused && markOf(rows, date, key) === 'unset',
      };
    }),
    tasks: tasks
      .slice(0, MAX_TASKS_A_DAY)
      .map(task => ({...task, title: shorten(task.title)})),
    footnote:
      listed && tasks.length <= MAX_TASKS_A_DAY ? null : wording.moreOnPhone,
  };
}

/** What the widgets and the watch show for the next two weeks. */
export function buildSnapshot(input: SnapshotInput): Snapshot {
  const {today, context, confirmed, wording} = input;
  const dates = dateRange(today, addDays(today, DAYS - 1));
  return {
    version: SNAPSHOT_VERSION,
    texts: wording.texts,
    days: context
      ? dates.map((date, index) => snapshotDay(input, context, date, index))
      : [],
    confirmed,
  };
}
