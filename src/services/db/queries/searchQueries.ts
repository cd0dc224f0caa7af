import {
  checklistsByTask,
  isRule,
  occurrenceOf,
  type TaskView,
} from '../../../domain/series/recurrence';
import type {TaskFilter} from '../../../domain/search/filter';
import {arrangeResults, standInDate} from '../../../domain/search/results';
import {insideQuery} from '../../../domain/search/insideWords';
import {matchOf, prefixTerms} from '../../../domain/search/terms';
import type {IsoDate} from '../../../model/basics';
import type {Priority, Task, TaskStatus} from '../../../model/task';
import {inChunks, MAX_PARAMS, placeholders} from '../engine/database';
import type {Reader} from '../engine/reader';
import {FIRST_OPEN_KEY, SEQ_SPAN} from '../engine/searchIndex';

export const PAGE_SIZE = 20;

export interface SearchRequest {
  text: string;
  filter: TaskFilter;
  today: IsoDate;
  hijriShift?: number;
  limit: number;
}

export interface SearchPage {
  views: TaskView[];
  more: boolean;
}

const inStatus = (table: string, status: TaskStatus | null) =>
  status
    ? `AND ${table}.rowid ${status === 'open' ? '>=' : '<'} ${FIRST_OPEN_KEY}`
    : '';

/** Leaves out missed occurrences and ended series. It takes today's date. */
const NOT_LAPSED = `(status = 'done' OR seriesId IS NULL OR carriesOver = 1
  OR ? <= CASE WHEN repeat IS NULL THEN date ELSE COALESCE(untilDate, '9') END)`;

interface Query {
  table: 'taskSearch' | 'taskRuns';
  /** A document must have all terms of one of these lists. */
  anyOf: string[][];
  conditions: string[];
  params: string[];
}

/**
 * The first matches in one project, or any, and of one priority, or any. A
 * project's tag is not unique, so the task's row decides.
 */
function readKeys(
  read: Reader,
  {filter, limit}: SearchRequest,
  {table, conditions, params}: Query,
  terms: string[],
  projectId: string | undefined,
  priority: Priority | undefined,
) {
  const all = [
    ...conditions,
    ...(projectId === undefined ? [] : ['projectId = ?']),
  ];
  return read.query(
    `SELECT ${table}.rowid AS searchKey FROM ${table}
      ${all.length > 0 ? `CROSS JOIN task ON seq = ${table}.rowid % ${SEQ_SPAN}` : ''}
      WHERE ${table} MATCH ? ${inStatus(table, filter.status)}
      ${all.map(condition => `AND ${condition}`).join(' ')}
      ORDER BY ${table}.rowid DESC LIMIT ${limit + 1}`,
    [
      matchOf(terms, projectId, priority),
      ...params,
      ...(projectId === undefined ? [] : [projectId]),
    ],
  );
}

/** The tasks with these `seq`s, in that order. */
async function readTasks(read: Reader, seqs: number[]) {
  const bySeq = new Map<unknown, Task>();
  for (const chunk of inChunks(seqs, MAX_PARAMS)) {
    const sorted = chunk.sort((a, b) => a - b);
    const clause = `WHERE seq IN (${placeholders(chunk.length)}) ORDER BY seq`;
    const tasks = await read.select('task', clause, sorted);
    tasks.forEach((task, at) => bySeq.set(sorted[at], task));
  }
  return seqs.flatMap(seq => bySeq.get(seq) ?? []);
}

/** A rule cannot be ticked or opened, so one of its occurrences stands in. */
async function standIn(
  read: Reader,
  {task: rule, checklist}: TaskView,
  {today, hijriShift = 0}: SearchRequest,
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
  const date = standInDate(rule, dates, today, hijriShift);
  return date ? [occurrenceOf(rule, checklist, date)] : [];
}

const orAny = <T>(choices: readonly T[]) =>
  choices.length > 0 ? [...new Set(choices)] : [undefined];

async function readPage(
  read: Reader,
  request: SearchRequest,
  query: Query,
): Promise<SearchPage> {
  const {filter, today, limit} = request;
  const lists = await Promise.all(
    orAny(filter.projectIds).flatMap(projectId =>
      orAny(filter.priorities).flatMap(priority =>
        query.anyOf.map(terms =>
          readKeys(read, request, query, terms, projectId, priority),
        ),
      ),
    ),
  );
  const keys = [
    ...new Set(lists.flat().map(row => Number(row.searchKey))),
  ].sort((a, b) => b - a);
  const tasks = await readTasks(
    read,
    keys.slice(0, limit).map(key => key % SEQ_SPAN),
  );
  const items = await read.selectIn(
    'checklistItem',
    'taskId',
    tasks.map(task => task.id),
  );
  const checklists = checklistsByTask(items);
  const viewOf = (task: Task): TaskView => ({
    task,
    checklist: checklists.get(task.id) ?? [],
    stored: true,
  });
  const standIns = await Promise.all(
    tasks.filter(isRule).map(rule => standIn(read, viewOf(rule), request)),
  );
  const views = tasks.filter(task => !isRule(task)).map(viewOf);
  return {
    views: arrangeResults([...views, ...standIns.flat()], today),
    more: keys.length > limit,
  };
}

/** The first `limit` tasks that pass the filter and have a word's start for each word. */
export function searchTasks(read: Reader, request: SearchRequest) {
  const browsing = request.text.trim() === '';
  return readPage(read, request, {
    table: 'taskSearch',
    anyOf: [prefixTerms(request.text)],
    conditions: browsing ? [NOT_LAPSED] : [],
    params: browsing ? [request.today] : [],
  });
}

const matchesAll = (globs: readonly string[]) =>
  globs.map(() => 'body GLOB ?').join(' AND ');

/** The tasks that `searchTasks` misses because a word stands inside another. */
export async function searchInsideWords(
  read: Reader,
  request: SearchRequest,
): Promise<SearchPage> {
  const {runs, anywhere, atStart} = insideQuery(request.text);
  const isInside = `EXISTS (SELECT 1 FROM (SELECT ' ' || taskSearch.body AS body
      FROM taskSearch WHERE taskSearch.rowid = taskRuns.rowid)
    WHERE NOT (${matchesAll(atStart)}) AND ${matchesAll(anywhere)})`;
  return readPage(read, request, {
    table: 'taskRuns',
    anyOf: runs,
    conditions: [isInside],
    params: [...atStart, ...anywhere],
  });
}

/** Reviews with every word: the latest first, those with words' starts before the others. */
export async function searchReviews(read: Reader, text: string, limit: number) {
  const {anywhere, atStart} = insideQuery(text);
  return anywhere.length === 0
    ? []
    : read.select(
        'dayReview',
        `JOIN reviewSearch ON reviewId = id WHERE ${matchesAll(anywhere)}
          ORDER BY ${matchesAll(atStart)} DESC, date DESC LIMIT ${limit}`,
        [...anywhere, ...atStart],
      );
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
