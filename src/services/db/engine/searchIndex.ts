import {foldText} from '../../../domain/fold';
import {checklistsByTask, isRule} from '../../../domain/series/recurrence';
import {documentOf} from '../../../domain/search/terms';
import {MINUTE} from '../../../domain/time/dates';
import type {Row, Rows} from '../../../model/entities';
import {
  MAX_PARAMS,
  inChunks,
  placeholders,
  type Database,
  type Statement,
} from './database';

/** A prefix of an indexed length is read lazily, as a whole word is. */
const PREFIXES = '1,2,3,4,5,6,7,8,9,10';

/** Text is folded before it is indexed, so the tokenizers only split it. */
const FULL_TEXT = {
  fts4: {
    table: 'fts4(body, tokenize=simple, order=DESC, matchinfo=fts3',
    prefixes: `prefix="${PREFIXES}"`,
  },
  fts5: {
    table: 'fts5(body, tokenize=ascii, detail=none, columnsize=0',
    prefixes: `prefix='${PREFIXES}'`,
  },
};

/**
 * `taskSearch` has each task's words and `taskRuns` its runs of three letters,
 * under the same key. Reviews are one a day, so their folded text is scanned.
 */
const TABLES = ['taskSearch', 'taskRuns', 'reviewSearch'];

/** Makes the search tables anew, in place of those of any earlier version. */
export function resetSearchIndex(fullText: Database['fullText']): Statement[] {
  const {table, prefixes} = FULL_TEXT[fullText];
  return [
    ...TABLES.map((name): Statement => [`DROP TABLE IF EXISTS ${name}`]),
    [`CREATE VIRTUAL TABLE taskSearch USING ${table}, ${prefixes})`],
    [`CREATE VIRTUAL TABLE taskRuns USING ${table})`],
    [
      'CREATE TABLE reviewSearch (reviewId TEXT PRIMARY KEY, body TEXT NOT NULL)',
    ],
  ];
}

/** A document's key is its rank times this, plus its task's `seq`. */
export const SEQ_SPAN = 2 ** 24;
/** Above every minute until the year 2200. */
const OPEN_RANK = 2 ** 27;
/** Above every Julian day until then. */
const LAST_DAY = 2 ** 22;
export const FIRST_OPEN_KEY = OPEN_RANK * SEQ_SPAN;

/**
 * Full-text tables are read in key order without sorting, so the key is the
 * order of the results. From the highest down: open tasks, soonest first, those
 * without a date, then finished ones, latest first.
 */
const KEY = `seq + ${SEQ_SPAN} * CASE
  WHEN status = 'done' THEN COALESCE(completedAt, createdAt) / ${MINUTE}
  WHEN later = 1 THEN ${OPEN_RANK}
  ELSE ${OPEN_RANK + LAST_DAY} - CAST(julianday(date) AS INTEGER) END`;

const deleteIn = (ids: readonly string[], sql: (list: string) => string) =>
  inChunks(ids, MAX_PARAMS).map((chunk): Statement => [
    sql(placeholders(chunk.length)),
    chunk,
  ]);

/** Must run before the tasks' rows change or go, as their keys come from them. */
export const unindexTasks = (ids: readonly string[]) =>
  ['taskSearch', 'taskRuns'].flatMap(table =>
    deleteIn(
      ids,
      list => `DELETE FROM ${table} WHERE rowid IN
        (SELECT ${KEY} FROM task WHERE id IN (${list}))`,
    ),
  );

export const unindexReviews = (ids: readonly string[]) =>
  deleteIn(ids, list => `DELETE FROM reviewSearch WHERE reviewId IN (${list})`);

/** All of a task that `indexRows` reads. */
export const INDEXED_FIELDS = [
  'id',
  'title',
  'notes',
  'projectId',
  'priority',
  'date',
  'repeat',
  'untilDate',
  'deleted',
] as const;
export type IndexedTask = Pick<Row<'task'>, (typeof INDEXED_FIELDS)[number]>;

/** A rule that ends before it starts has no occurrence to find. */
const isFindable = (task: IndexedTask) =>
  !task.deleted &&
  !(isRule(task) && task.untilDate !== null && task.untilDate < task.date);

/**
 * A search reads every segment, and FTS4 lets 16 pile up on each level. It
 * forgets this setting whenever the table is empty. FTS5 has no `_segdir`.
 */
const MERGE_EARLY: Statement = [
  `INSERT INTO taskSearch (taskSearch) SELECT 'automerge=2'
    FROM sqlite_master WHERE name = 'taskSearch_segdir'`,
];

const PAIRS_A_STATEMENT = MAX_PARAMS / 2;

const insertDocuments = (
  table: string,
  documents: [id: string, body: string][],
) =>
  inChunks(documents, PAIRS_A_STATEMENT).map((chunk): Statement => [
    `INSERT INTO ${table} (rowid, body)
      WITH document (taskId, body) AS (VALUES ${chunk.map(() => '(?, ?)')})
      SELECT ${KEY}, body FROM document CROSS JOIN task ON id = taskId
      ORDER BY 1`,
    chunk.flat(),
  ]);

/** Makes these tasks and reviews findable. Run it once they are stored. */
export function indexRows(
  rows: Rows<'checklistItem' | 'dayReview'> & {task: IndexedTask[]},
): Statement[] {
  const checklists = checklistsByTask(rows.checklistItem);
  const tasks = rows.task.filter(isFindable).map(task => ({
    id: task.id,
    ...documentOf(task, checklists.get(task.id) ?? []),
  }));
  const reviews = rows.dayReview
    .filter(review => !review.deleted)
    .map(({id, grateful, plan}) => [id, ` ${foldText(`${grateful} ${plan}`)}`]);
  return [
    ...(tasks.length > 0 ? [MERGE_EARLY] : []),
    ...insertDocuments(
      'taskSearch',
      tasks.map(({id, words}) => [id, words]),
    ),
    ...insertDocuments(
      'taskRuns',
      tasks.map(({id, runs}) => [id, runs]),
    ),
    ...inChunks(reviews, PAIRS_A_STATEMENT).map((chunk): Statement => [
      `INSERT INTO reviewSearch VALUES ${chunk.map(() => '(?, ?)')}`,
      chunk.flat(),
    ]),
  ];
}
