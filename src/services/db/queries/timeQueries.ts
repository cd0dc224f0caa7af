import {foldText} from '../../../domain/fold';
import {isMine} from '../../../domain/schedule/planDays';
import {tasksBetween} from '../../../domain/series/recurrence';
import {addDays, daysBetween} from '../../../domain/time/dates';
import type {IsoDate} from '../../../model/basics';
import type {TimeEntry} from '../../../model/timeEntry';
import {loadTaskRows} from './dayQueries';
import type {Span} from '../../../domain/schedule/spans';
import type {Task} from '../../../model/task';
import type {Reader} from '../engine/reader';

/**
 * The `seq` of the entries that touch a span. Its parameters come from
 * `spanParams`. Each half uses the index on `end`.
 */
export const ENTRIES_IN_SPAN = `
  SELECT seq FROM timeEntry WHERE "end" > ? AND start < ?
  UNION ALL SELECT seq FROM timeEntry WHERE "end" IS NULL AND start < ?`;

export const spanParams = ({start, end}: Span) => [start, end, end];

/** The title is empty where nothing is left of the task. */
export type TitledEntry = Omit<TimeEntry, 'keptTitle'> &
  Pick<Task, 'title' | 'projectId'>;

/** Newest first. Tracked time outlives its task. */
async function loadTitled(
  read: Reader,
  condition: string,
  params: number[] = [],
) {
  const rows = await read.query(
    `SELECT entry.id AS id, taskId, start, "end", forgottenAt, projectId,
      CASE task.deleted WHEN 0 THEN title
        ELSE coalesce(keptTitle, title, '') END AS title
      FROM timeEntry AS entry LEFT JOIN task ON task.id = entry.taskId
      WHERE ${condition} AND entry.deleted = 0 ORDER BY start DESC`,
    params,
  );
  return rows as TitledEntry[];
}

export const loadEntries = (read: Reader, span: Span) =>
  loadTitled(read, `entry.seq IN (${ENTRIES_IN_SPAN})`, spanParams(span));

/** The running timer, and the forgotten ones. */
export const loadUnended = (read: Reader) => loadTitled(read, '"end" IS NULL');

/** Whose tasks are meant, and when their Ramadan is. */
export interface Viewer {
  userId: string | null;
  hijriShift: number;
}

const OFFERED_TASKS = 20;
const OFFERED_DAYS = 31;

/** The tasks of the month around a date whose title has the text, nearest first. */
export async function loadTasksToTime(
  read: Reader,
  date: IsoDate,
  text: string,
  {userId, hijriShift}: Viewer,
): Promise<Task[]> {
  const [from, to] = [
    addDays(date, -OFFERED_DAYS),
    addDays(date, OFFERED_DAYS),
  ];
  const task = await loadTaskRows(read, from, to);
  const wanted = foldText(text);
  // Of two equally near days, the earlier comes first.
  const distance = (each: Task) =>
    Math.abs(daysBetween(date, each.date) + 0.25);
  return tasksBetween({task, checklistItem: []}, from, to, hijriShift)
    .map(view => view.task)
    .filter(
      each => isMine(each, userId) && foldText(each.title).includes(wanted),
    )
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, OFFERED_TASKS);
}
