import {buildLedger} from '../../../domain/insights/ledger';
import {periodAt, reachOf} from '../../../domain/insights/period';
import {buildReport} from '../../../domain/insights/report';
import {usualDuration} from '../../../domain/insights/usualDuration';
import {
  generateSample,
  sampleChanges,
} from '../../../domain/sample/generateSample';
import {MINUTE} from '../../../domain/time/dates';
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
  });
const OPEN = {status: 'open', completedAt: null};

async function planner(changes, db = openNodeDatabase()) {
  const repository = await openRepository(db, () => now);
  const commit = (...more) => repository.run(tx => tx.commit(more));
  await commit(create('placePeriod', sample.rows.placePeriod[0]), ...changes);
  const report = async (userId = null) => {
    const facts = await repository.read(read =>
      loadFacts(read, reachOf(period), userId),
    );
    return buildReport(buildLedger(facts, now), period, 1);
  };
  const figures = async userId => {
    const {done, minutes, plans} = await report(userId);
    return [done.total, minutes.total, plans.fajr.planned];
  };
  return {repository, commit, report, figures};
}

test('the sample shows its habits as findings', async () => {
  const report = await (await planner(sampleChanges(sample))).report();
  expect(report.findings[0]).toMatchObject({kind: 'prayer', prayer: 'fajr'});
  expect(report.findings.map(each => each.kind)).toContain('slip');
  expect(report.previous.done.total).toBeGreaterThan(100);
});

test('a restored task loses its tick, and a deleted one everything', async () => {
  const {commit, figures} = await planner([task('a'), entry('a', 20)]);
  expect(await figures()).toEqual([1, 20, 1]);
  await commit(patch('task', 'a', OPEN));
  expect(await figures()).toEqual([0, 20, 1]);
  await commit(remove('task', 'a'));
  expect(await figures()).toEqual([0, 0, 0]);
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
  expect((await figures(null))[0]).toBe(1);
});

test('no query scans a table that grows with the years', async () => {
  const db = openNodeDatabase();
  const plans = [];
  const {repository, report} = await planner([], {
    ...db,
    query: async (sql, params) => {
      plans.push(...(await db.query(`EXPLAIN QUERY PLAN ${sql}`, params)));
      return db.query(sql, params);
    },
  });
  await report();
  await repository.read(read => loadTrackedMinutes(read, 'Report'));
  const scans = plans
    .map(step => step.detail)
    .filter(detail => /^SCAN (task|timeEntry|past|prayer|mosque)/.test(detail))
    .filter(detail => !detail.endsWith('taskRules'));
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
      loadFacts(read, reachOf(period), null),
    );
    expect(facts.tasks.map(each => [each.title, each.completedAt])).toEqual(
      ['أذكار 🌙', 'a b', 'cut', 'last'].map(title => [title, morning]),
    );
    expect(facts.entries.map(each => each.end)).toEqual(Array(4).fill(morning));
  });
});
