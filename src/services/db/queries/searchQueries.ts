import {
  checklistsByTask,
  occurrenceOf,
  storedView,
  type TaskView,
} from '../../../domain/series/recurrence';
import type {TaskFilter} from '../../../domain/search/filter';
import {arrangeResults, standInDate} from '../../../domain/search/results';
import {insideQuery} from '../../../domain/search/insideWords';
import {matchOf, prefixTerms} from '../../../domain/search/terms';
import {LISTED_FIELDS, type ListedTask} from '../../../domain/tasks/listedTask';
import type {IsoDate} from '../../../model/basics';
import type {Priority, TaskStatus} from '../../../model/task';
import {inChunks, type Statement} from '../engine/database';
import {packOf, packedFields, unpack} from '../engine/packedQuery';
import type {Reader} from '../engine/reader';
import {FIRST_OPEN_KEY, SEQ_SPAN} from '../engine/searchIndex';
import {withChecklists} from './dayQueries';

export const PAGE_SIZE = 20;

export interface SearchRequest {
  text: string;
  filter: TaskFilter;
  today: IsoDate;
  hijriShift?: number;
  limit: number;
}

export interface SearchPage {
  views: ListedTask[];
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
 * The keys of the first matches in one project, or any, and of one priority, or
 * any. A project's tag is not unique, so the task's row decides.
 */
function selectKeys(
  {filter, limit}: SearchRequest,
  {table, conditions, params}: Query,
  terms: string[],
  projectId: string | undefined,
  priority: Priority | undefined,
): Required<Statement> {
  const all = [
    ...conditions,
    ...(projectId === undefined ? [] : ['projectId = ?']),
  ];
  return [
    `SELECT * FROM (SELECT ${table}.rowid AS searchKey FROM ${table}
      ${all.length > 0 ? `CROSS JOIN task ON seq = ${table}.rowid % ${SEQ_SPAN}` : ''}
      WHERE ${table} MATCH ? ${inStatus(table, filter.status)}
      ${all.map(condition => `AND ${condition}`).join(' ')}
      ORDER BY ${table}.rowid DESC LIMIT ${limit + 1})`,
    [
      matchOf(terms, projectId, priority),
      ...params,
      ...(projectId === undefined ? [] : [projectId]),
    ],
  ];
}

const LISTED = packedFields('task', LISTED_FIELDS);
/** A digit for each item of the checklist, 1 if it is done. */
const TICKS = `(SELECT group_concat(done, '') FROM checklistItem
  WHERE taskId = task.id AND checklistItem.deleted = 0)`;
const HIT = packOf([
  'searchKey',
  'repeat IS NOT NULL',
  TICKS,
  ...LISTED.columns,
]);

function buildHit(next: () => string) {
  const key = Number(next());
  const repeats = next() === '1';
  const checklist = next()
    .split('')
    .map(tick => ({done: tick === '1'}));
  const view: ListedTask = {task: LISTED.build(next), checklist, stored: true};
  return {key, repeats, view};
}

/** One call that gives the best of these keys, with what their rows show. */
async function readHits(
  read: Reader,
  keys: Required<Statement>[],
  limit: number,
) {
  const lists = keys.map(([sql]) => sql).join(' UNION ');
  const rows = await read.query(
    `SELECT ${HIT} AS pack
      FROM (${lists} ${keys.length > 1 ? `ORDER BY 1 DESC LIMIT ${limit}` : ''})
      CROSS JOIN task ON seq = searchKey % ${SEQ_SPAN}`,
    keys.flatMap(([, params]) => params),
  );
  return unpack(rows, buildHit);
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

async function standInsFor(
  read: Reader,
  ids: string[],
  request: SearchRequest,
) {
  const rules = await withChecklists(
    read,
    await read.selectIn('task', 'id', ids),
  );
  const checklists = checklistsByTask(rules.checklistItem);
  const views = rules.task.map(rule =>
    standIn(read, storedView(rule, checklists), request),
  );
  return (await Promise.all(views)).flat();
}

/** Keeps a call well under SQLite's 500 parts of a UNION and 999 parameters. */
const PARAMS_A_CALL = 200;

const orAny = <T>(choices: readonly T[]) =>
  choices.length > 0 ? [...new Set(choices)] : [undefined];

async function readPage(
  read: Reader,
  request: SearchRequest,
  query: Query,
): Promise<SearchPage> {
  const {filter, today, limit} = request;
  const keys = orAny(filter.projectIds).flatMap(projectId =>
    orAny(filter.priorities).flatMap(priority =>
      query.anyOf.map(terms =>
        selectKeys(request, query, terms, projectId, priority),
      ),
    ),
  );
  const listsACall = Math.ceil(PARAMS_A_CALL / (query.params.length + 2));
  const found = await Promise.all(
    inChunks(keys, listsACall).map(some => readHits(read, some, limit + 1)),
  );
  const hits = [
    ...new Map(found.flat().map(hit => [hit.key, hit])).values(),
  ].sort((a, b) => b.key - a.key);
  const page = hits.slice(0, limit);
  const ruleIds = page.filter(hit => hit.repeats).map(hit => hit.view.task.id);
  const stored = page.filter(hit => !hit.repeats).map(hit => hit.view);
  const standIns =
    ruleIds.length > 0 ? await standInsFor(read, ruleIds, request) : [];
  return {
    views: arrangeResults([...stored, ...standIns], today),
    more: hits.length > limit,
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
