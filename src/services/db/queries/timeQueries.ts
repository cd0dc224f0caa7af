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
 * The live entries that touch a span, as a table. Its parameters come from
 * `spanParams`. Each half uses the index on `end`.
 */
export const ENTRIES_IN_SPAN = `(
  SELECT seq, id, taskId, start, "end", forgottenAt FROM timeEntry
    WHERE "end" > ? AND start < ? AND deleted = 0
  UNION ALL SELECT seq, id, taskId, start, "end", forgottenAt FROM timeEntry
    WHERE "end" IS NULL AND start < ? AND deleted = 0)`;

export const spanParams = ({start, end}: Span) => [start, end, end];

export type TitledEntry = TimeEntry & Pick<Task, 'title' | 'projectId'>;

const TITLED =
  'entry.id AS id, taskId, start, "end", forgottenAt, title, projectId';

/** The entries that touch a span, newest first. A deleted task has none. */
export async function loadEntries(read: Reader, span: Span) {
  const rows = await read.query(
    `SELECT ${TITLED} FROM ${ENTRIES_IN_SPAN} AS entry
      CROSS JOIN task ON task.id = entry.taskId
      WHERE task.deleted = 0 ORDER BY entry.start DESC`,
    spanParams(span),
  );
  return rows as TitledEntry[];
}

/** The entries without an end, newest first: the timer, and forgotten ones. */
export async function loadUnended(read: Reader) {
  const rows = await read.query(
    `SELECT ${TITLED} FROM timeEntry AS entry
      CROSS JOIN task ON task.id = entry.taskId
      WHERE "end" IS NULL AND entry.deleted = 0 AND task.deleted = 0
      ORDER BY start DESC`,
  );
  return rows as TitledEntry[];
}

const OFFERED_TASKS = 20;
const OFFERED_DAYS = 31;

/** The tasks of the month around a date whose title has the text, nearest first. */
export async function loadTasksToTime(
  read: Reader,
  date: IsoDate,
  text: string,
  userId: string | null,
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
  return tasksBetween({task, checklistItem: []}, from, to)
    .map(view => view.task)
    .filter(
      each => isMine(each, userId) && foldText(each.title).includes(wanted),
    )
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, OFFERED_TASKS);
}
