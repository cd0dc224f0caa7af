import {foldText} from '../../../domain/fold';
import {checklistsByTask, storedView} from '../../../domain/series/recurrence';
import type {Series} from '../../../domain/series/seriesChanges';
import type {IsoDate} from '../../../model/basics';
import {loadRules, withChecklists} from './dayQueries';
import type {Reader} from '../engine/reader';

/** A series as an edit of the occurrence at `slot` sees it, from `since` on. */
export async function loadSeries(
  read: Reader,
  seriesId: string,
  slot: IsoDate,
  since: IsoDate,
): Promise<Series> {
  const [rules, stored] = await Promise.all([
    loadRules(read, seriesId),
    read.select('task', 'WHERE seriesId = ? AND occurrenceDate >= ?', [
      seriesId,
      since,
    ]),
  ]);
  const open = stored.filter(
    task =>
      !task.deleted &&
      task.status === 'open' &&
      (task.occurrenceDate ?? slot) > slot,
  );
  const checklists = checklistsByTask(
    (await withChecklists(read, open)).checklistItem,
  );
  return {
    rules,
    following: open.map(task => storedView(task, checklists)),
    storedDates: new Set(stored.map(task => task.occurrenceDate ?? task.date)),
  };
}

export function loadEntriesOf(read: Reader, taskId: string) {
  return read.select('timeEntry', 'WHERE taskId = ? AND deleted = 0', [taskId]);
}

const TITLES_SCANNED = 12;
const TITLES_OFFERED = 3;

/**
 * The latest task of each title that starts with the text, most recent first.
 * It hops through the index from title to title, however often each was used.
 */
export async function findEarlierTitles(read: Reader, text: string) {
  const prefix = foldText(text);
  const limit = `${prefix}\uffff`;
  const tasks = await read.select(
    'task',
    `WHERE seq IN (
      WITH RECURSIVE titles(name) AS (
        SELECT (SELECT MIN(titleKey) FROM task WHERE deleted = 0 AND titleKey >= ?)
        UNION ALL
        SELECT (SELECT MIN(titleKey) FROM task WHERE deleted = 0 AND titleKey > name)
        FROM titles WHERE name < ? LIMIT ${TITLES_SCANNED})
      SELECT (SELECT seq FROM task WHERE deleted = 0 AND titleKey = name
        ORDER BY createdAt DESC LIMIT 1) FROM titles WHERE name < ?)`,
    [prefix, limit, limit],
  );
  return tasks
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, TITLES_OFFERED);
}
