import {buildActivity} from '../../../domain/insights/activity';
import {periodAt, reachOf} from '../../../domain/insights/period';
import {buildReport} from '../../../domain/insights/report';
import {usualDuration} from '../../../domain/insights/usualDuration';
import {
  generateSample,
  sampleChanges,
} from '../../../domain/sample/generateSample';
import {DAY, MINUTE, dateRange} from '../../../domain/time/dates';
import {create, patch, remove} from '../../../model/change';
import {DAILY} from '../../../model/repeat';
import {openNodeDatabase} from '../drivers/nodeDatabase';
import {DRIVERS} from '../drivers/testing/drivers';
import {loadFacts, loadTrackedMinutes} from './insightQueries';
import {openRepository} from '../engine/repository';

const now = Date.parse('2027-01-06T21:00Z');
const morning = Date.parse('2027-01-06T08:00Z');
const sample = generateSample({now});
const period = periodAt('2027-01-06', 4, 0);

const task = (id, fields = {}) =>
  create('task', {
    ...sample.rows.task.at(-1),
    id,
    date: '2027-01-06',
    anchorPrayer: 'fajr',
    anchorMode: 'window',
    projectId: null,
    status: 'done',
    completedAt: morning,
    ...fields,
  });
const entry = (taskId, minutes) =>
  create('timeEntry', {
    id: `${taskId} time`,
    taskId,
    start: morning - minutes * MINUTE,
    end: morning,
    keptTitle: null,
    forgottenAt: null,
  });
const OPEN = {status: 'open', completedAt: null};

async function planner(changes, db = openNodeDatabase()) {
  const repository = await openRepository(db, () => now);
  const commit = (...more) => repository.run(tx => tx.commit(more));
  await commit(create('placePeriod', sample.rows.placePeriod[0]), ...changes);
  const report = async (userId = null, days = period) => {
    const facts = await repository.read(read =>
      loadFacts(read, reachOf(days), {userId, hijriShift: 0}),
    );
    return buildReport(buildActivity(facts, now), days, 1);
  };
  const figures = async userId => {
    const {done, minutes, plans} = await report(userId);
    return [done.total, minutes.total, plans.fajr.planned];
  };
  return {repository, commit, report, figures};
}

test('the sample’s habits show as findings', async () => {
  const {report} = await planner(sampleChanges(sample));
  const twelveWeeks = await report(null, periodAt('2027-01-06', 12, 0));
  expect(twelveWeeks.findings).toMatchObject([
    {kind: 'clash', prayer: 'asr'},
    {kind: 'slip', prayer: 'asr'},
    {kind: 'longSeries', title: 'Team meeting'},
    {kind: 'prayers', prayers: ['fajr'], pace: {prayer: 'dhuhr', leads: true}},
    {kind: 'weekdays', weekdays: expect.arrayContaining([1, 2, 3, 4])},
  ]);
  expect((await report()).previous.done.total).toBeGreaterThan(100);
});

test('19 days of marked prayers and no tasks are shown', async () => {
  const logs = dateRange('2026-12-19', '2027-01-06').map(date =>
    create('prayerLog', {
      id: `${date}/asr`,
      date,
      prayer: 'asr',
      status: 'onTime',
    }),
  );
  const {activity, prayers} = await (await planner(logs)).report();
  expect(activity.firstDate).toBe('2026-12-19');
  expect([prayers.asr.all.onTime, prayers.fajr.all.unset]).toEqual([19, 19]);
});

test('a restored task loses its tick, and a deleted one all but its time', async () => {
  const {commit, figures} = await planner([task('a'), entry('a', 20)]);
  expect(await figures()).toEqual([1, 20, 1]);
  await commit(patch('task', 'a', OPEN));
  expect(await figures()).toEqual([0, 20, 1]);
  await commit(remove('task', 'a'));
  expect(await figures()).toEqual([0, 20, 0]);
});

test('time on a task that is out of reach counts under its kept title', async () => {
  const {report} = await planner([
    entry('gone', 20),
    patch('timeEntry', 'gone time', {keptTitle: 'Minutes'}),
  ]);
  expect((await report()).activity.minutes).toMatchObject([
    {task: {id: null, title: 'Minutes'}, amount: 20},
  ]);
});

test('a task counts in one period only, whatever lies outside it', async () => {
  const later = morning + 200 * DAY;
  const {figures} = await planner([
    task('corrected', {
      date: '2020-01-01',
      completedAt: later,
      doneAt: morning,
    }),
    task('timed later', {
      anchorMode: 'fixed',
      fixedTime: '08:00',
      completedAt: later,
    }),
    entry('timed later', 20),
    patch('timeEntry', 'timed later time', {start: later - MINUTE, end: later}),
  ]);
  expect(await figures()).toEqual([1, 0, 0]);
});

test('an old task counts when it is ticked or timed in the period', async () => {
  const {figures} = await planner([
    task('ticked', {date: '2020-01-01'}),
    task('timed', {date: '2020-01-01', ...OPEN}),
    entry('timed', 20),
  ]);
  expect(await figures()).toEqual([1, 20, 0]);
});

test('a series is planned once a day, bar its deleted days', async () => {
  const slot = date => ({seriesId: 's', date, occurrenceDate: date});
  const {figures} = await planner([
    task('s', {
      ...OPEN,
      seriesId: 's',
      repeat: DAILY,
      date: '2027-01-03',
    }),
    task('s@2027-01-06', slot('2027-01-06')),
    task('s@2027-01-04', {...slot('2027-01-04'), ...OPEN}),
    remove('task', 's@2027-01-04'),
  ]);
  expect(await figures()).toEqual([1, 0, 3]);
});

test('only my ticks and my plan count in a shared project', async () => {
  const projectId = 'club';
  const {figures} = await planner([
    create('project', {...sample.rows.project[0], id: projectId, shared: true}),
    task('private', {completedBy: 'me'}),
    task('mine', {projectId, completedBy: 'me'}),
    task('theirs', {projectId, completedBy: 'other'}),
    task('for them', {projectId, assigneeId: 'other', ...OPEN}),
  ]);
  expect(await figures('me')).toEqual([2, 0, 2]);
});

test('no query scans a table that grows with the years', async () => {
  const db = openNodeDatabase();
  const plans = [];
  const {repository, report} = await planner([], {
    ...db,
    query: async (sql, params) => {
      // SQLite 3.9, on Android 7, finds no plan for some forced indexes.
      expect(sql).not.toMatch(/INDEXED BY/);
      plans.push(...(await db.query(`EXPLAIN QUERY PLAN ${sql}`, params)));
      return db.query(sql, params);
    },
  });
  await report();
  await repository.read(read => loadTrackedMinutes(read, 'Report'));
  const scans = plans
    .map(step => step.detail)
    .filter(detail =>
      /^SCAN (task|timeEntry|past|prayer|mosque|calendar)/.test(detail),
    )
    // The first use reads one row from the start of an index.
    .filter(detail => !detail.endsWith('INDEX prayerLogByDate'));
  expect(scans).toEqual([]);
});

test('the usual duration needs three finished, timed tasks', async () => {
  const timed = (id, minutes, fields) => [
    task(id, {title: 'Prüfung lernen', ...fields}),
    entry(id, minutes),
  ];
  const {repository, commit} = await planner([
    ...timed('a', 38),
    ...timed('b', 200),
    ...timed('unfinished', 5, OPEN),
    task('untimed', {title: 'Prüfung lernen'}),
  ]);
  const usual = async title =>
    usualDuration(await repository.read(r => loadTrackedMinutes(r, title)));
  expect(await usual('pruefung lernen')).toBeNull();
  await commit(...timed('c', 43));
  expect(await usual('pruefung lernen')).toEqual({minutes: 45, samples: 3});
  expect(await usual('Prüfung')).toBeNull();
});

describe.each(DRIVERS)('packed reads on %s', (_name, open) => {
  test('a title with control characters shifts no other row', async () => {
    const titles = ['أذكار 🌙', 'a\u001Fb', 'cut\u0000off', 'last'];
    const {repository} = await planner(
      titles.flatMap((title, index) => [
        task(`${index}`, {title}),
        entry(`${index}`, 20),
      ]),
      await open(),
    );
    const facts = await repository.read(read =>
      loadFacts(read, reachOf(period), {userId: null, hijriShift: 0}),
    );
    expect(facts.tasks.map(each => [each.title, each.completedAt])).toEqual(
      ['أذكار 🌙', 'a b', 'cut', 'last'].map(title => [title, morning]),
    );
    expect(facts.entries.map(each => each.end)).toEqual(Array(4).fill(morning));
  });
});
