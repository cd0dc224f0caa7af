import {foldText} from '../../domain/fold';
import type {Facts, TaskFact} from '../../domain/insights/facts';
import {spanAround, type Period} from '../../domain/insights/period';
import {DURATION_SAMPLES} from '../../domain/insights/usualDuration';
import {isMine} from '../../domain/schedule/planDays';
import {tasksBetween} from '../../domain/schedule/recurrence';
import {MINUTE, addDays} from '../../domain/time/dates';
import type {IsoDate} from '../../model/basics';
import type {TimeEntry} from '../../model/task';
import type {Reader} from './reader';
import {ENTRIES_IN_SPAN, spanParams} from './timeQueries';

/** A private task is mine whichever account ticked it. Takes my user id. */
const TICKED_BY_OTHER = `ifnull(completedBy <> ? AND projectId IN
  (SELECT id FROM project WHERE shared = 1), 0)`;

async function loadStoredTasks(
  read: Reader,
  {from, to}: Period,
  userId: string | null,
): Promise<TaskFact[]> {
  const span = spanAround({from, to});
  const me = userId ?? '';
  const rows = await read.query(
    `SELECT id, title, projectId, date, anchorPrayer, anchorMode, fixedTime,
      durationMin, completedAt, ${TICKED_BY_OTHER} AS tickedByOther,
      ifnull(assigneeId <> nullif(?, ''), 0) AS assignedToOther
    FROM task WHERE deleted = 0 AND recurrence = 'none' AND seq IN (
      SELECT seq FROM task WHERE date BETWEEN ? AND ?
      UNION ALL SELECT seq FROM task WHERE completedAt BETWEEN ? AND ?
      UNION ALL SELECT seq FROM task WHERE id IN (
        SELECT taskId FROM pastPlan WHERE date BETWEEN ? AND ?
        UNION ALL SELECT taskId FROM ${ENTRIES_IN_SPAN}))`,
    [me, me, from, to, span.start, span.end, from, to, ...spanParams(span)],
  );
  for (const row of rows as Record<string, unknown>[]) {
    row.tickedByOther = row.tickedByOther === 1;
    row.assignedToOther = row.assignedToOther === 1;
  }
  return rows as unknown as TaskFact[];
}

/** The occurrences that were planned and never touched, so have no row. */
async function loadBareOccurrences(
  read: Reader,
  {from, to}: Period,
  userId: string | null,
): Promise<TaskFact[]> {
  const [rules, stored] = await Promise.all([
    read.select(
      'task',
      `INDEXED BY taskRules WHERE recurrence <> 'none' AND deleted = 0
        AND (untilDate IS NULL OR untilDate >= ?)`,
      [from],
    ),
    read.query('SELECT id FROM task WHERE occurrenceDate BETWEEN ? AND ?', [
      from,
      to,
    ]),
  ]);
  const taken = new Set(stored.map(row => row.id));
  return tasksBetween({task: rules, checklistItem: []}, from, to)
    .filter(({task}) => !taken.has(task.id))
    .map(({task}) => ({
      ...task,
      tickedByOther: false,
      assignedToOther: !isMine(task, userId),
    }));
}

async function loadFirstActivity(read: Reader, userId: string | null) {
  const [row] = await read.query(
    `SELECT min(at) AS at FROM (
      SELECT (SELECT completedAt FROM task WHERE completedAt IS NOT NULL
        AND deleted = 0 AND NOT ${TICKED_BY_OTHER}
        ORDER BY completedAt LIMIT 1) AS at
      UNION ALL SELECT (SELECT start FROM timeEntry WHERE "end" IS NOT NULL
        AND deleted = 0 ORDER BY "end" LIMIT 1)
      UNION ALL SELECT min(start) FROM timeEntry WHERE "end" IS NULL
        AND deleted = 0)`,
    [userId ?? ''],
  );
  return (row?.at ?? null) as number | null;
}

/** Every read goes through an index, so older years cost nothing. */
export async function loadFacts(
  read: Reader,
  reach: Period,
  userId: string | null,
): Promise<Facts> {
  const dated = 'WHERE date BETWEEN ? AND ? AND deleted = 0';
  // The margin covers night-time appointments and the last day's next Fajr.
  const wide = {from: addDays(reach.from, -3), to: addDays(reach.to, 4)};
  const dates: IsoDate[] = [wide.from, wide.to];
  const [stored, bare, entries, marks, firstActivity, ...rows] =
    await Promise.all([
      loadStoredTasks(read, wide, userId),
      loadBareOccurrences(read, wide, userId),
      read.query(
        `SELECT * FROM ${ENTRIES_IN_SPAN}`,
        spanParams(spanAround(reach)),
      ),
      read.query(`SELECT date, prayer, status FROM prayerLog ${dated}`, dates),
      loadFirstActivity(read, userId),
      read.select('pastPlan', dated, dates),
      read.select('mosqueDay', dated, dates),
      read.all('placePeriod'),
      read.all('pause'),
    ]);
  const [pastPlan, mosqueDay, placePeriod, pause] = rows;
  return {
    reach,
    tasks: [...stored, ...bare],
    entries: entries as TimeEntry[],
    marks: marks as Facts['marks'],
    firstActivity,
    pastPlan,
    mosqueDay,
    placePeriod,
    pause,
  };
}

/** The tracked minutes of the latest finished, timed tasks with this title. */
export async function loadTrackedMinutes(read: Reader, title: string) {
  const titleKey = foldText(title);
  const tracked = `SELECT sum("end" - start) FROM timeEntry
    WHERE taskId = task.id AND timeEntry.deleted = 0`;
  // Titles of symbols alone all fold to nothing, so they must match exactly.
  const rows = await read.query(
    `SELECT (${tracked}) AS spent FROM task INDEXED BY taskByTitle
      WHERE titleKey = ? AND deleted = 0 AND (titleKey <> '' OR title = ?)
        AND status = 'done' AND spent IS NOT NULL
      ORDER BY createdAt DESC, seq DESC LIMIT ${DURATION_SAMPLES}`,
    [titleKey, title.trim()],
  );
  return rows.map(row => Number(row.spent) / MINUTE);
}
