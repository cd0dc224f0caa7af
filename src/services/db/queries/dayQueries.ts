import {
  checklistsByTask,
  isRule,
  occurrenceAt,
  parseOccurrenceId,
  storedView,
  type TaskView,
} from '../../../domain/series/recurrence';
import type {DayRows} from '../../../domain/schedule/planDays';
import {DAY, addDays, utcMidnight} from '../../../domain/time/dates';
import type {IsoDate, Prayer} from '../../../model/basics';
import type {Row, Rows} from '../../../model/entities';
import type {Reader} from '../engine/reader';
import {loadEvents} from './eventQueries';

export const RULES = 'repeat IS NOT NULL AND deleted = 0';

export async function withChecklists(
  read: Reader,
  task: Row<'task'>[],
): Promise<Rows<'task' | 'checklistItem'>> {
  const ids = task.map(each => each.id);
  return {
    task,
    checklistItem: await read.selectIn('checklistItem', 'taskId', ids),
  };
}

/** The task rows that `tasksBetween` needs for these dates. */
export function loadTaskRows(read: Reader, from: IsoDate, to: IsoDate) {
  return read.select(
    'task',
    `WHERE seq IN (
      SELECT seq FROM task WHERE date BETWEEN ? AND ? AND deleted = 0
      UNION ALL SELECT seq FROM task WHERE occurrenceDate BETWEEN ? AND ?
      UNION ALL SELECT seq FROM task WHERE ${RULES} AND untilDate IS NULL
      UNION ALL SELECT seq FROM task WHERE ${RULES} AND untilDate >= ?)`,
    [from, to, from, to, from],
  );
}

/** All that `planDays` needs for these days. */
export async function loadDayRows(
  read: Reader,
  from: IsoDate,
  to: IsoDate,
): Promise<DayRows> {
  const dated = 'WHERE date BETWEEN ? AND ?';
  const [eve, morrow] = [addDays(from, -1), addDays(to, 1)];
  // Wide enough for any time zone, and for the nights on both sides.
  const span = {
    start: utcMidnight(eve) - DAY,
    end: utcMidnight(morrow) + 2 * DAY,
  };
  const [
    tasks,
    practice,
    practiceLog,
    prayerLog,
    pause,
    calendarEvent,
    heldTime,
    livedDay,
  ] = await Promise.all([
    loadTaskRows(read, eve, morrow).then(rows => withChecklists(read, rows)),
    read.all('practice'),
    read.select('practiceLog', dated, [from, morrow]),
    read.select('prayerLog', dated, [from, to]),
    read.all('pause'),
    loadEvents(read, span),
    read.select('heldTime', dated, [eve, morrow]),
    read.select('livedDay', 'WHERE id BETWEEN ? AND ?', [eve, to]),
  ]);
  return {
    ...tasks,
    practice,
    practiceLog,
    prayerLog,
    pause,
    calendarEvent,
    heldTime,
    livedDay,
  };
}

/** A series' rules, oldest first. */
export function loadRules(read: Reader, seriesId: string) {
  return read.select(
    'task',
    `WHERE seriesId = ? AND occurrenceDate IS NULL AND deleted = 0
      ORDER BY date`,
    [seriesId],
  );
}

async function loadTaskView(read: Reader, task: Row<'task'>) {
  const {checklistItem} = await withChecklists(read, [task]);
  return storedView(task, checklistsByTask(checklistItem));
}

/** A one-off task or an occurrence, whether or not it has a row. */
export async function findTask(
  read: Reader,
  id: string,
): Promise<TaskView | null> {
  const [row] = await read.selectIn('task', 'id', [id]);
  if (row) {
    return row.deleted || isRule(row) ? null : loadTaskView(read, row);
  }
  const slot = parseOccurrenceId(id);
  if (!slot) {
    return null;
  }
  const rules = await withChecklists(
    read,
    await loadRules(read, slot.seriesId),
  );
  const checklists = checklistsByTask(rules.checklistItem);
  return occurrenceAt(
    rules.task.map(rule => storedView(rule, checklists)),
    slot.date,
  );
}

/** The statuses of a prayer on the days before `date`, the latest first. */
export const loadRecentMarks = (read: Reader, prayer: Prayer, date: IsoDate) =>
  read.select(
    'prayerLog',
    'WHERE date < ? AND prayer = ? AND deleted = 0 ORDER BY date DESC LIMIT 14',
    [date, prayer],
  );
