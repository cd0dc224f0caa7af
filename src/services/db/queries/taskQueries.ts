import {foldText} from '../../../domain/fold';
import {
  checklistsByTask,
  occurrenceId,
  parseOccurrenceId,
  storedView,
} from '../../../domain/series/recurrence';
import {scheduleAt} from '../../../domain/series/saveChanges';
import type {Series} from '../../../domain/series/series';
import type {IsoDate} from '../../../model/basics';
import type {Reader} from '../engine/reader';
import {findTask, loadRules, withChecklists} from './dayQueries';

export async function loadEntriesOf(read: Reader, taskIds: readonly string[]) {
  const entries = await read.selectIn('timeEntry', 'taskId', taskIds);
  return entries.filter(entry => !entry.deleted);
}

/** A series, with the rows that stand for or stand on a date from `since` on. */
export async function loadSeries(
  read: Reader,
  id: string,
  since: IsoDate,
): Promise<Series> {
  const [rules, stored] = await Promise.all([
    loadRules(read, id),
    // By id, since a task that has left the series still holds its slot.
    read.select(
      'task',
      `WHERE seq IN (SELECT seq FROM task WHERE id BETWEEN ? AND ?
        UNION ALL SELECT seq FROM task
        WHERE seriesId = ? AND occurrenceDate < ? AND date >= ?)`,
      [occurrenceId(id, since), occurrenceId(id, '9'), id, since, since],
    ),
  ]);
  const [{checklistItem}, entries] = await Promise.all([
    withChecklists(read, [...rules, ...stored]),
    loadEntriesOf(
      read,
      stored.map(task => task.id),
    ),
  ]);
  const checklists = checklistsByTask(checklistItem);
  return {
    id,
    rules: rules.map(rule => storedView(rule, checklists)),
    rows: stored.map(task => ({
      ...storedView(task, checklists),
      slot: parseOccurrenceId(task.id)?.date ?? task.date,
      deleted: task.deleted,
      entries: entries.filter(entry => entry.taskId === task.id),
    })),
  };
}

/** A task, with how its series goes on from there. */
export async function findWithSchedule(read: Reader, id: string) {
  const view = await findTask(read, id);
  const seriesId = view?.task.seriesId;
  const rules = seriesId ? await loadRules(read, seriesId) : [];
  const views = rules.map(task => ({task, checklist: []}));
  return view && {view, ...scheduleAt(views, view.task.date)};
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
