import {
  LONGEST_CARRY_DAYS,
  lastSlots,
} from '../../../domain/schedule/missedOccurrences';
import {carriedOver} from '../../../domain/schedule/planDays';
import {occurrenceId} from '../../../domain/series/recurrence';
import {addDays, dateRange} from '../../../domain/time/dates';
import type {Instant, IsoDate} from '../../../model/basics';
import type {Row} from '../../../model/entities';
import {packOf, packedFields, unpack} from '../engine/packedQuery';
import type {Reader} from '../engine/reader';
import {RULES, withChecklists} from './dayQueries';

/** Whose "Carried over" and "Later", as of which day. */
export interface BacklogScope {
  today: IsoDate;
  userId: string | null;
  /** Tasks that were ticked since then stay in the lists. */
  since: Instant;
  hijriShift: number;
}

const OPEN = "status = 'open' AND deleted = 0";
const CARRIED = `carriesOver = 1 AND ${OPEN} AND later = 0 AND date < ?`;
// SQLite 3.9 uses a partial index only if the query constrains its column.
const LATER = `later = 1 AND ${OPEN} AND createdAt >= 0`;
const BY_PRIORITY = `CASE priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1
  WHEN 'low' THEN 2 ELSE 3 END`;

/** A condition with its parameters, kept to the tasks that are the user's. */
function mine(where: string, params: string[], userId: string | null) {
  return userId
    ? ([
        `WHERE ${where} AND (assigneeId IS NULL OR assigneeId = ?)`,
        [...params, userId],
      ] as [string, string[]])
    : ([`WHERE ${where}`, params] as [string, string[]]);
}

/** The rules that may have a missed occurrence, and those occurrences' rows. */
async function loadMissed(read: Reader, today: IsoDate, hijriShift: number) {
  const rules = await read.select(
    'task',
    `WHERE seq IN (
      SELECT seq FROM task WHERE ${RULES} AND untilDate IS NULL
      UNION ALL SELECT seq FROM task WHERE ${RULES} AND untilDate >= ?)`,
    [addDays(today, -LONGEST_CARRY_DAYS)],
  );
  const slots = lastSlots(rules, today, hijriShift);
  const ids = [...slots].map(([seriesId, date]) =>
    occurrenceId(seriesId, date),
  );
  return [
    ...rules.filter(rule => slots.has(rule.seriesId ?? rule.id)),
    ...(await read.selectIn('task', 'id', ids)),
  ];
}

const TASK = packedFields('task');

const once = (tasks: Row<'task'>[]) => [
  ...new Map(tasks.map(task => [task.id, task])).values(),
];

/**
 * What `carriedOver` needs for each day from `from` to `to`, without checklists
 * and with only the first `limit` one-off tasks of earlier days.
 */
export async function loadCarried(
  read: Reader,
  from: IsoDate,
  userId: string | null,
  limit: number,
  hijriShift = 0,
  to = from,
) {
  const [where, params] = mine(CARRIED, [from], userId);
  // A later day's first tasks are among these, or are due on the days between.
  const [between, betweenParams] = mine(
    `${CARRIED} AND date >= ?`,
    [to, from],
    userId,
  );
  const oneOffs = read.query(
    `SELECT ${packOf(TASK.columns)} AS pack FROM task WHERE seq IN (
      SELECT * FROM (SELECT seq FROM task INDEXED BY taskCarried ${where}
        ORDER BY ${BY_PRIORITY}, date DESC LIMIT ${limit})
      UNION ALL SELECT seq FROM task INDEXED BY taskCarried ${between})`,
    [...params, ...betweenParams],
  );
  const tasks = await Promise.all([
    oneOffs.then(rows => unpack(rows, TASK.build)),
    ...dateRange(from, to).map(date => loadMissed(read, date, hijriShift)),
  ]);
  return {task: once(tasks.flat()), checklistItem: []};
}

/** What `carriedOver` and `laterTasks` need, with the tasks done `since`. */
export async function loadBacklog(
  read: Reader,
  {today, userId, since, hijriShift}: BacklogScope,
) {
  const [open, later, done, missed] = await Promise.all([
    read.select('task', ...mine(CARRIED, [today], userId)),
    read.select('task', ...mine(LATER, [], userId)),
    read.select('task', 'INDEXED BY taskByCompletion WHERE completedAt >= ?', [
      since,
    ]),
    loadMissed(read, today, hijriShift),
  ]);
  return withChecklists(read, once([...open, ...later, ...done, ...missed]));
}

export async function countBacklog(
  read: Reader,
  {today, userId, hijriShift}: BacklogScope,
) {
  const count = async (index: string, [where, params]: [string, string[]]) => {
    const [row] = await read.query(
      `SELECT COUNT(*) AS n FROM task INDEXED BY ${index} ${where}`,
      params,
    );
    return Number(row?.n);
  };
  const [carried, later, task] = await Promise.all([
    count('taskCarried', mine(CARRIED, [today], userId)),
    count('taskLater', mine(LATER, [], userId)),
    loadMissed(read, today, hijriShift),
  ]);
  const missed = carriedOver(
    {task, checklistItem: []},
    today,
    userId,
    Infinity,
    hijriShift,
  ).filter(view => !view.task.carriesOver);
  return {carried: carried + missed.length, later};
}

/** The open tasks of earlier days that were restored today. */
export const loadRestored = async (read: Reader, today: IsoDate) =>
  withChecklists(
    read,
    await read.select(
      'task',
      `INDEXED BY taskCarried WHERE ${CARRIED} AND restoredOn = ?`,
      [today, today],
    ),
  );
