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
  fts4: `fts4(body, tokenize=simple, order=DESC, matchinfo=fts3, prefix="${PREFIXES}")`,
  fts5: `fts5(body, tokenize=ascii, detail=none, columnsize=0, prefix='${PREFIXES}')`,
};

/** Makes the full-text table anew, in place of that of any earlier version. */
export const resetSearchIndex = (
  fullText: Database['fullText'],
): Statement[] => [
  ['DROP TABLE IF EXISTS taskSearch'],
  [`CREATE VIRTUAL TABLE taskSearch USING ${FULL_TEXT[fullText]}`],
];

export const CLEAR_SEARCH_INDEX: Statement[] = [['DELETE FROM taskSearch']];

/** A document's key is its rank times this, plus its task's `seq`. */
export const SEQ_SPAN = 2 ** 24;
/** Above every minute until the year 2200. */
const OPEN_RANK = 2 ** 27;
/** Above every Julian day until then. */
const LAST_DAY = 2 ** 22;
export const FIRST_OPEN_KEY = OPEN_RANK * SEQ_SPAN;

/**
 * Full-text tables are read in key order without sorting, so the key is the
 * order of the results. From the highest down: open tasks, soonest first, then
 * finished ones, latest first.
 */
const KEY = `seq + ${SEQ_SPAN} * CASE status
  WHEN 'open' THEN ${OPEN_RANK + LAST_DAY} - CAST(julianday(date) AS INTEGER)
  ELSE COALESCE(completedAt, createdAt) / ${MINUTE} END`;

/** Must run before the tasks' rows change or go, as their keys come from them. */
export function unindexTasks(ids: readonly string[]): Statement[] {
  return inChunks(ids, MAX_PARAMS).map(chunk => [
    `DELETE FROM taskSearch WHERE rowid IN
      (SELECT ${KEY} FROM task WHERE id IN (${placeholders(chunk.length)}))`,
    chunk,
  ]);
}

/** A rule that ends before it starts has no occurrence to find. */
const isFindable = (task: Row<'task'>) =>
  !task.deleted &&
  !(isRule(task) && task.untilDate !== null && task.untilDate < task.date);

/** Gives each task its document in `taskSearch`. Run it once they are stored. */
export function indexTasks(rows: Rows<'task' | 'checklistItem'>): Statement[] {
  const checklists = checklistsByTask(rows.checklistItem);
  return inChunks(rows.task.filter(isFindable), MAX_PARAMS / 2).map(chunk => [
    `INSERT INTO taskSearch (rowid, body)
      WITH document (taskId, body) AS (VALUES ${chunk.map(() => '(?, ?)')})
      SELECT ${KEY}, body FROM document CROSS JOIN task ON id = taskId
      ORDER BY 1`,
    chunk.flatMap(task => [
      task.id,
      documentOf(task, checklists.get(task.id) ?? []),
    ]),
  ]);
}
