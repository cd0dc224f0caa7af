import {foldText} from '../../../domain/fold';
import type {Facts, TaskFact} from '../../../domain/insights/facts';
import {spanAround, type Period} from '../../../domain/insights/period';
import {DURATION_SAMPLES} from '../../../domain/insights/usualDuration';
import {isMine} from '../../../domain/schedule/planDays';
import {tasksBetween} from '../../../domain/series/recurrence';
import {MINUTE, addDays} from '../../../domain/time/dates';
import type {IsoDate, Prayer} from '../../../model/basics';
import type {AnchorMode} from '../../../model/task';
import type {TimeEntry} from '../../../model/timeEntry';
import type {PrayerMark} from '../../../model/worship';
import {asText, queryPacked} from '../engine/packedQuery';
import type {Reader} from '../engine/reader';
import {ENTRIES_IN_SPAN, spanParams} from './timeQueries';

const DATED = 'WHERE date BETWEEN ? AND ? AND deleted = 0';

/** A private task is mine whichever account ticked it. Takes my user id. */
const TICKED_BY_OTHER = `ifnull(completedBy <> ? AND projectId IN
  (SELECT id FROM project WHERE shared = 1), 0)`;

const instantOrNull = (cell: string) => (cell ? Number(cell) : null);

function loadStoredTasks(
  read: Reader,
  {from, to}: Period,
  userId: string | null,
) {
  const span = spanAround({from, to});
  const me = userId ?? '';
  return queryPacked<TaskFact>(read, {
    columns: [
      ...['id', 'title', 'projectId'].map(asText),
      'date',
      'anchorPrayer',
      'anchorMode',
      'fixedTime',
      'durationMin',
      'completedAt',
      TICKED_BY_OTHER,
      "assigneeId <> nullif(?, '')",
    ],
    from: `task WHERE deleted = 0 AND repeat IS NULL AND seq IN (
      SELECT seq FROM task WHERE date BETWEEN ? AND ?
      UNION ALL SELECT seq FROM task WHERE completedAt BETWEEN ? AND ?
      UNION ALL SELECT seq FROM task WHERE id IN (
        SELECT taskId FROM pastPlan WHERE date BETWEEN ? AND ?
        UNION ALL SELECT taskId FROM ${ENTRIES_IN_SPAN}))`,
    params: [
      me,
      me,
      from,
      to,
      span.start,
      span.end,
      from,
      to,
      ...spanParams(span),
    ],
    build: next => ({
      id: next(),
      title: next(),
      projectId: next() || null,
      date: next(),
      anchorPrayer: next() as Prayer,
      anchorMode: next() as AnchorMode,
      fixedTime: next() || null,
      durationMin: Number(next()),
      completedAt: instantOrNull(next()),
      tickedByOther: next() === '1',
      assignedToOther: next() === '1',
    }),
  });
}

function loadTracked(read: Reader, reach: Period) {
  return queryPacked<TimeEntry>(read, {
    columns: [asText('id'), asText('taskId'), 'start', '"end"'],
    from: ENTRIES_IN_SPAN,
    params: spanParams(spanAround(reach)),
    build: next => ({
      id: next(),
      taskId: next(),
      start: Number(next()),
      end: instantOrNull(next()),
      keptTitle: null,
      forgottenAt: null,
    }),
  });
}

function loadMarks(read: Reader, dates: IsoDate[]) {
  return queryPacked<Facts['marks'][number]>(read, {
    columns: ['date', 'prayer', 'status'],
    from: `prayerLog ${DATED}`,
    params: dates,
    build: next => ({
      date: next(),
      prayer: next() as Prayer,
      status: next() as PrayerMark,
    }),
  });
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
      `INDEXED BY taskRules WHERE repeat IS NOT NULL AND deleted = 0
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
  // The margin covers night-time appointments and the last day's next Fajr.
  const wide = {from: addDays(reach.from, -3), to: addDays(reach.to, 4)};
  const dates: IsoDate[] = [wide.from, wide.to];
  const [stored, bare, entries, marks, firstActivity, ...rows] =
    await Promise.all([
      loadStoredTasks(read, wide, userId),
      loadBareOccurrences(read, wide, userId),
      loadTracked(read, reach),
      loadMarks(read, dates),
      loadFirstActivity(read, userId),
      read.select('pastPlan', DATED, dates),
      read.select('mosqueDay', DATED, dates),
      read.all('placePeriod'),
      read.all('pause'),
    ]);
  const [pastPlan, mosqueDay, placePeriod, pause] = rows;
  return {
    reach,
    tasks: [...stored, ...bare],
    entries,
    marks,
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
