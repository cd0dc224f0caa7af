import {foldText} from '../../../domain/fold';
import type {Facts, TaskFact} from '../../../domain/insights/facts';
import {spanAround, type Period} from '../../../domain/insights/period';
import {DURATION_SAMPLES} from '../../../domain/insights/usualDuration';
import {isMine} from '../../../domain/schedule/planDays';
import {
  datesFrom,
  forEachSlot,
  occurrenceId,
} from '../../../domain/series/recurrence';
import {MINUTE, addDays} from '../../../domain/time/dates';
import type {Instant, IsoDate, Prayer} from '../../../model/basics';
import type {AnchorMode, AnchorPoint} from '../../../model/task';
import type {TimeEntry} from '../../../model/timeEntry';
import type {PrayerMark} from '../../../model/worship';
import {asText, queryPacked} from '../engine/packedQuery';
import type {Reader} from '../engine/reader';
import {findTask, loadRules} from './dayQueries';
import {loadEvents} from './eventQueries';
import {ENTRIES_IN_SPAN, spanParams, type Viewer} from './timeQueries';

const DATED = 'WHERE date BETWEEN ? AND ? AND deleted = 0';

/** A private task is mine whichever account ticked it. Takes my user id. */
const TICKED_BY_OTHER = `ifnull(completedBy <> ? AND projectId IN
  (SELECT id FROM project WHERE shared = 1), 0)`;

const LIVE_PROJECT =
  '(SELECT id FROM project WHERE id = task.projectId AND deleted = 0)';

const instantOrNull = (cell: string) => (cell ? Number(cell) : null);

/** The `seq` of the tasks that were planned, done or timed in some days. */
function tasksIn({from, to}: Period) {
  const span = spanAround({from, to});
  return {
    sql: `SELECT seq FROM task WHERE date BETWEEN ? AND ?
      UNION ALL SELECT seq FROM task WHERE completedAt BETWEEN ? AND ?
      UNION ALL SELECT seq FROM task WHERE doneAt BETWEEN ? AND ?
      UNION ALL SELECT seq FROM task WHERE id IN (
        SELECT taskId FROM pastPlan WHERE date BETWEEN ? AND ?
        UNION ALL SELECT taskId FROM timeEntry WHERE seq IN (${ENTRIES_IN_SPAN}))`,
    params: [
      ...[from, to],
      ...[span.start, span.end],
      ...[span.start, span.end],
      ...[from, to],
      ...spanParams(span),
    ],
  };
}

function loadStoredTasks(read: Reader, days: Period, {userId}: Viewer) {
  const {sql, params} = tasksIn(days);
  const me = userId ?? '';
  return queryPacked<TaskFact>(read, {
    columns: [
      ...['id', 'title', LIVE_PROJECT, 'seriesId'].map(asText),
      ...['date', 'anchorPrayer', 'anchorMode', 'anchorPoint', 'offsetMin'],
      ...['fixedTime', 'durationMin', 'completedAt', 'doneAt'],
      ...['later', 'canPrayDuring', 'deleted'],
      TICKED_BY_OTHER,
      "assigneeId <> nullif(?, '')",
    ],
    from: `task WHERE repeat IS NULL AND seq IN (${sql})`,
    params: [me, me, ...params],
    build: next => ({
      id: next(),
      title: next(),
      projectId: next() || null,
      seriesId: next() || null,
      date: next(),
      anchorPrayer: next() as Prayer,
      anchorMode: next() as AnchorMode,
      anchorPoint: next() as AnchorPoint,
      offsetMin: Number(next()),
      fixedTime: next() || null,
      durationMin: Number(next()),
      completedAt: instantOrNull(next()),
      doneAt: instantOrNull(next()),
      later: next() === '1',
      canPrayDuring: next() === '1',
      deleted: next() === '1',
      tickedByOther: next() === '1',
      assignedToOther: next() === '1',
    }),
  });
}

/** A task's entries on other days are read too, as they tell how long it took. */
function loadTracked(read: Reader, days: Period) {
  const tasks = tasksIn(days);
  return queryPacked<TimeEntry>(read, {
    columns: [
      ...['id', 'taskId', 'keptTitle'].map(asText),
      ...['start', '"end"', 'forgottenAt'],
    ],
    from: `timeEntry WHERE deleted = 0 AND seq IN (${ENTRIES_IN_SPAN}
      UNION ALL SELECT seq FROM timeEntry WHERE taskId IN
        (SELECT id FROM task WHERE seq IN (${tasks.sql})))`,
    params: [...spanParams(spanAround(days)), ...tasks.params],
    build: next => ({
      id: next(),
      taskId: next(),
      keptTitle: next() || null,
      start: Number(next()),
      end: instantOrNull(next()),
      forgottenAt: instantOrNull(next()),
    }),
  });
}

function loadPrayerLogs(read: Reader, {from, to}: Period) {
  return queryPacked<Facts['prayerLogs'][number]>(read, {
    columns: ['date', 'prayer', 'status'],
    from: `prayerLog ${DATED}`,
    params: [from, to],
    build: next => ({
      date: next(),
      prayer: next() as Prayer,
      status: next() as PrayerMark,
    }),
  });
}

/** The rules, and their occurrences that were never touched, so have no row. */
async function loadSeries(read: Reader, {from, to}: Period, viewer: Viewer) {
  const isRule = 'repeat IS NOT NULL AND deleted = 0';
  const [rules, stored] = await Promise.all([
    read.select(
      'task',
      `WHERE seq IN (SELECT seq FROM task WHERE ${isRule} AND untilDate IS NULL
        UNION ALL SELECT seq FROM task WHERE ${isRule} AND untilDate >= ?)`,
      [from],
    ),
    queryPacked(read, {
      columns: [asText('id')],
      from: 'task WHERE occurrenceDate BETWEEN ? AND ?',
      params: [from, to],
      build: next => next(),
    }),
  ]);
  const taken = new Set(stored);
  const bare: TaskFact[] = [];
  const views = rules.map(task => ({task, checklist: []}));
  forEachSlot(views, {from, to}, viewer.hijriShift, ({task}, date, id) => {
    if (!taken.has(id)) {
      bare.push({
        id,
        title: task.title,
        projectId: task.projectId,
        seriesId: task.seriesId,
        date,
        anchorPrayer: task.anchorPrayer,
        anchorMode: task.anchorMode,
        anchorPoint: task.anchorPoint,
        offsetMin: task.offsetMin,
        fixedTime: task.fixedTime,
        durationMin: task.durationMin,
        completedAt: task.completedAt,
        doneAt: task.doneAt,
        later: task.later,
        canPrayDuring: task.canPrayDuring,
        deleted: false,
        tickedByOther: false,
        assignedToOther: !isMine(task, viewer.userId),
      });
    }
  });
  return {rules, bare};
}

async function loadFirstUse(read: Reader, {userId}: Viewer) {
  const earliest = (column: string) => `(SELECT ${column} FROM task
    WHERE ${column} IS NOT NULL AND deleted = 0 AND NOT ${TICKED_BY_OTHER}
    ORDER BY ${column} LIMIT 1)`;
  const [row] = await read.query(
    `SELECT min(at) AS firstWork, (SELECT date FROM prayerLog WHERE deleted = 0
      AND status <> 'unset' ORDER BY date LIMIT 1) AS firstPrayerLog FROM (
      SELECT ${earliest('completedAt')} AS at
      UNION ALL SELECT ${earliest('doneAt')}
      UNION ALL SELECT (SELECT start FROM timeEntry WHERE "end" IS NOT NULL
        AND deleted = 0 ORDER BY "end" LIMIT 1)
      UNION ALL SELECT min(start) FROM timeEntry WHERE "end" IS NULL
        AND deleted = 0)`,
    [userId ?? '', userId ?? ''],
  );
  return row as {firstWork: Instant | null; firstPrayerLog: IsoDate | null};
}

/** Every read goes through an index, so older years cost nothing. */
export async function loadFacts(
  read: Reader,
  reach: Period,
  viewer: Viewer,
): Promise<Facts> {
  // The margin covers night-time appointments and the last day's next Fajr.
  const days = {from: addDays(reach.from, -3), to: addDays(reach.to, 4)};
  const [
    stored,
    {rules, bare},
    entries,
    events,
    prayerLogs,
    firstUse,
    ...rows
  ] = await Promise.all([
    loadStoredTasks(read, days, viewer),
    loadSeries(read, days, viewer),
    loadTracked(read, days),
    loadEvents(read, spanAround(reach)),
    loadPrayerLogs(read, days),
    loadFirstUse(read, viewer),
    read.select('pastPlan', DATED, [days.from, days.to]),
    read.select('mosqueDay', DATED, [days.from, days.to]),
    read.all('placePeriod'),
    read.all('pause'),
  ]);
  const [pastPlan, mosqueDay, placePeriod, pause] = rows;
  return {
    ...firstUse,
    reach,
    tasks: [...stored, ...bare],
    entries,
    events,
    prayerLogs,
    rules,
    pastPlan,
    mosqueDay,
    placePeriod,
    pause,
  };
}

/** A series' first open occurrence after a date. */
export async function loadNextOccurrence(
  read: Reader,
  seriesId: string,
  after: IsoDate,
  hijriShift: number,
) {
  for (const rule of await loadRules(read, seriesId)) {
    for (const date of datesFrom(rule, addDays(after, 1), hijriShift)) {
      const view = await findTask(read, occurrenceId(seriesId, date));
      if (view?.task.status === 'open') {
        return {id: view.task.id, date: view.task.date};
      }
    }
  }
  return null;
}

/** The tracked minutes of the latest finished, timed tasks with this title. */
export async function loadTrackedMinutes(read: Reader, title: string) {
  const titleKey = foldText(title);
  const tracked = `SELECT sum("end" - start) FROM timeEntry
    WHERE taskId = task.id AND timeEntry.deleted = 0`;
  // Titles of symbols alone all fold to nothing, so they must match exactly.
  const rows = await read.query(
    `SELECT (${tracked}) AS spent FROM task
      WHERE titleKey = ? AND deleted = 0 AND (titleKey <> '' OR title = ?)
        AND status = 'done' AND spent IS NOT NULL
      ORDER BY createdAt DESC, seq DESC LIMIT ${DURATION_SAMPLES}`,
    [titleKey, title.trim()],
  );
  return rows.map(row => Number(row.spent) / MINUTE);
}
