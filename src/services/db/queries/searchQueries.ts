import {
  checklistsByTask,
  isRule,
  occurrenceOf,
  type TaskView,
} from '../../../domain/series/recurrence';
import type {TaskFilter} from '../../../domain/search/filter';
import {arrangeResults, standInDate} from '../../../domain/search/results';
import {matchOf} from '../../../domain/search/terms';
import type {IsoDate} from '../../../model/basics';
import type {Priority, Task} from '../../../model/task';
import type {Reader} from '../engine/reader';
import {FIRST_OPEN_KEY, SEQ_SPAN} from '../engine/searchIndex';

export const PAGE_SIZE = 20;

export interface SearchRequest {
  text: string;
  filter: TaskFilter;
  today: IsoDate;
  limit: number;
}

export interface SearchPage {
  views: TaskView[];
  more: boolean;
}

const STATUS_RANGE = {
  open: `AND taskSearch.rowid >= ${FIRST_OPEN_KEY}`,
  done: `AND taskSearch.rowid < ${FIRST_OPEN_KEY}`,
};

/** Leaves out missed occurrences and ended series. It takes today's date. */
const NOT_LAPSED = `(status = 'done' OR seriesId IS NULL OR carriesOver = 1
  OR ? <= CASE WHEN repeat IS NULL THEN date ELSE COALESCE(untilDate, '9') END)`;

/** The first matches in one project, or any, and of one priority, or any. */
function readMatches(
  read: Reader,
  {text, filter: {status}, today, limit}: SearchRequest,
  projectId: string | undefined,
  priority: Priority | undefined,
) {
  const browsing = text.trim() === '';
  return read.query(
    `SELECT taskSearch.rowid AS searchKey, id
      FROM taskSearch CROSS JOIN task ON seq = taskSearch.rowid % ${SEQ_SPAN}
      WHERE taskSearch MATCH ? ${status ? STATUS_RANGE[status] : ''}
      ${projectId === undefined ? '' : 'AND projectId = ?'}
      ${browsing ? `AND ${NOT_LAPSED}` : ''}
      ORDER BY taskSearch.rowid DESC LIMIT ${limit + 1}`,
    [
      matchOf(text, projectId, priority),
      ...(projectId === undefined ? [] : [projectId]),
      ...(browsing ? [today] : []),
    ],
  );
}

/** A rule cannot be ticked or opened, so one of its occurrences stands in. */
async function standIn(
  read: Reader,
  {task: rule, checklist}: TaskView,
  today: IsoDate,
) {
  const ended = rule.untilDate !== null && rule.untilDate < today;
  const stored = await read.query(
    `SELECT occurrenceDate FROM task
      WHERE seriesId = ? AND occurrenceDate BETWEEN ? AND ?`,
    [
      rule.seriesId ?? rule.id,
      ended ? rule.date : today,
      rule.untilDate ?? '9',
    ],
  );
  const dates = new Set(stored.map(row => String(row.occurrenceDate)));
  const date = standInDate(rule, dates, today);
  return date ? [occurrenceOf(rule, checklist, date)] : [];
}

const orAny = <T>(choices: readonly T[]) =>
  choices.length > 0 ? [...new Set(choices)] : [undefined];

/** The first `limit` tasks that have every word and pass the filter. */
export async function searchTasks(
  read: Reader,
  request: SearchRequest,
): Promise<SearchPage> {
  const {filter, today, limit} = request;
  const lists = await Promise.all(
    orAny(filter.projectIds).flatMap(projectId =>
      orAny(filter.priorities).map(priority =>
        readMatches(read, request, projectId, priority),
      ),
    ),
  );
  const matches = lists
    .flat()
    .sort((a, b) => Number(b.searchKey) - Number(a.searchKey));
  const ids = matches.slice(0, limit).map(match => String(match.id));
  const [tasks, items] = await Promise.all([
    read.selectIn('task', 'id', ids),
    read.selectIn('checklistItem', 'taskId', ids),
  ]);
  const places = new Map(ids.map((id, place) => [id, place]));
  tasks.sort((a, b) => Number(places.get(a.id)) - Number(places.get(b.id)));
  const checklists = checklistsByTask(items);
  const viewOf = (task: Task): TaskView => ({
    task,
    checklist: checklists.get(task.id) ?? [],
    stored: true,
  });
  const standIns = await Promise.all(
    tasks.filter(isRule).map(rule => standIn(read, viewOf(rule), today)),
  );
  const views = tasks.filter(task => !isRule(task)).map(viewOf);
  return {
    views: arrangeResults([...views, ...standIns.flat()], today),
    more: matches.length > limit,
  };
}

/** How many tasks are open in each project. A series counts once. */
export async function countOpenTasks(read: Reader, today: IsoDate) {
  const rows = await read.query(
    `SELECT id, (SELECT COUNT(DISTINCT COALESCE(seriesId, task.id)) FROM task
        WHERE projectId = project.id AND status = 'open' AND task.deleted = 0
        AND ${NOT_LAPSED}) AS openTasks
      FROM project WHERE deleted = 0`,
    [today],
  );
  return new Map(rows.map(row => [String(row.id), Number(row.openTasks)]));
}
