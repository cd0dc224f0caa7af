import {itemsOf} from '../../../domain/schedule/layOutDay';
import {carriedOver} from '../../../domain/schedule/planDays';
import {BERLIN} from '../../../domain/testing/builders';
import {MINUTE, addDays, dateRange} from '../../../domain/time/dates';
import {clockAt} from '../../../domain/time/zones';
import {DAILY, weeklyOn} from '../../../model/repeat';
import {loadCarried} from '../../../services/db/queries/backlogQueries';
import {removeTask} from '../edit';
import {moveTask} from '../move';
import {MONDAY, day, withSeries} from './testing/withSeries';
import {restoreTask, tickTask} from '../status';

const carried = async (app, today) =>
  carriedOver(
    await app.read(read => loadCarried(read, today, null, 9)),
    today,
    null,
  );

test('each occurrence has its own status and ticks, and looking writes nothing', async () => {
  const app = await withSeries();
  const monday = await app.first(MONDAY);
  await app.editTask(monday.task.id, {
    checklist: monday.checklist.map(item => ({...item, done: true})),
  });
  await app.dispatch(tickTask(monday.task.id));
  expect(await app.first(MONDAY)).toMatchObject({
    task: {status: 'done'},
    checklist: [{done: true}, {done: true}],
  });
  expect(await app.first(day(1))).toMatchObject({
    task: {status: 'open'},
    checklist: [{done: false}, {done: false}],
  });
  expect(await app.read(read => read.all('task'))).toHaveLength(2);
});

test('a deleted occurrence stays deleted when the start moves earlier', async () => {
  const app = await withSeries({date: '2027-05-30'});
  await app.dispatch(removeTask(await app.idOn('2027-05-30'), 'one'));
  await app.editTask(
    await app.idOn('2027-05-31'),
    {date: '2027-05-25'},
    'following',
    DAILY,
  );
  expect(await app.column('2027-05-24', '2027-06-01')).toEqual([
    '',
    ...Array(5).fill('Study'),
    '',
    'Study',
    'Study',
  ]);
});

test('missed occurrences do not pile up, but a restored one is carried over', async () => {
  const app = await withSeries();
  const id = await app.idOn(MONDAY);
  await app.dispatch(tickTask(id));
  app.resumeAt(`${day(4)}T08:00+01:00`);
  expect(await app.on(day(4))).toHaveLength(1);
  expect(await carried(app, day(4))).toEqual([]);
  await app.dispatch(restoreTask(id));
  expect(await carried(app, day(4))).toMatchObject([
    {task: {id, status: 'open', completedAt: null}},
  ]);
});

test('"this and following" leaves earlier and finished occurrences, and own edits', async () => {
  const app = await withSeries();
  await app.dispatch(tickTask(await app.idOn(day(2))));
  await app.editTask(await app.idOn(day(3)), {notes: 'Bring the book'});
  const tuesday = await app.first(day(1));
  const checklist = [
    ...tuesday.checklist,
    {id: 'new', text: 'Recite', done: false},
  ];
  await app.editTask(
    tuesday.task.id,
    {title: 'Revise', checklist},
    'following',
    DAILY,
  );
  expect(await app.column(MONDAY, day(4))).toEqual([
    'Study',
    'Revise',
    'Study',
    'Revise',
    'Revise',
  ]);
  const thursday = await app.first(day(3));
  expect(thursday.task.notes).toBe('Bring the book');
  expect(thursday.checklist.map(item => item.text)).toEqual([
    'Read',
    'Note',
    'Recite',
  ]);
});

test('deleting this and following keeps the earlier, the finished and the edited', async () => {
  const app = await withSeries();
  await app.dispatch(tickTask(await app.idOn(day(2))));
  await app.editTask(await app.idOn(day(3)), {notes: 'Edited'});
  await app.dispatch(removeTask(await app.idOn(day(1)), 'following'));
  expect(await app.column(MONDAY, day(4))).toEqual([
    'Study',
    '',
    'Study',
    'Study',
    '',
  ]);
});

test('a weekly series moves to another weekday', async () => {
  const app = await withSeries({repeat: weeklyOn(1)});
  await app.editTask(await app.idOn(day(7)), {notes: 'Stored'});
  await app.editTask(
    await app.idOn(day(7)),
    {date: day(9), repeat: weeklyOn(3)},
    'following',
    weeklyOn(1),
  );
  const titles = await app.column(MONDAY, day(16));
  expect(titles.flatMap((title, index) => (title ? [index] : []))).toEqual([
    0, 9, 16,
  ]);
});

test('a series that stops repeating leaves this one as a one-off task', async () => {
  const app = await withSeries();
  await app.editTask(
    await app.idOn(day(1)),
    {repeat: null},
    'following',
    DAILY,
  );
  expect(await app.column(MONDAY, day(2))).toEqual(['Study', 'Study', '']);
  expect(await app.first(day(1))).toMatchObject({
    task: {seriesId: null},
    checklist: [{text: 'Read'}, {text: 'Note'}],
  });
});

test('a one-off task that becomes a series keeps its state and tracked time', async () => {
  const app = await withSeries({repeat: null});
  const id = await app.idOn(MONDAY);
  await app.track(await app.first(MONDAY));
  await app.dispatch(tickTask(id));
  await app.editTask(id, {repeat: DAILY});
  const [monday, tuesday] = [await app.on(MONDAY), await app.on(day(1))];
  expect([...monday, ...tuesday].map(view => view.task.status)).toEqual([
    'done',
    'open',
  ]);
  expect(await app.read(read => read.all('timeEntry'))).toMatchObject([
    {taskId: monday[0].task.id},
  ]);
});

test('a moved occurrence leaves its day, and the plan of that day is kept', async () => {
  const app = await withSeries();
  await app.dispatch(moveTask(await app.idOn(MONDAY), {date: day(1)}));
  expect(await app.column(MONDAY, day(1))).toEqual(['', 'Study+Study']);
  expect(await app.read(read => read.all('pastPlan'))).toMatchObject([
    {date: MONDAY, anchorPrayer: 'dhuhr'},
  ]);
});

test.each([
  ['2027-03-26', BERLIN],
  ['2027-10-29', BERLIN],
  [
    '2027-04-02',
    {
      lat: -36.85,
      lng: 174.76,
      cityLabel: 'Auckland',
      timeZone: 'Pacific/Auckland',
    },
  ],
  [
    '2027-09-03',
    {
      lat: -33.45,
      lng: -70.67,
      cityLabel: 'Santiago',
      timeZone: 'America/Santiago',
    },
  ],
])(
  'series keep their anchors over the clock change after %s',
  async (from, place) => {
    const app = await withSeries(
      {anchorPrayer: 'fajr', anchorMode: 'offset', offsetMin: 30},
      {place},
    );
    await app.addTask({
      title: 'Work',
      repeat: DAILY,
      anchorMode: 'fixed',
      fixedTime: '09:00',
    });
    for (const date of dateRange(from, addDays(from, 4))) {
      const layout = await app.layoutOf(date);
      const [study, work, ...rest] = itemsOf(layout);
      expect(study.start).toBe(layout.day.windows.fajr.adhan + 30 * MINUTE);
      expect([clockAt(work.start, place.timeZone), rest]).toEqual([
        '09:00',
        [],
      ]);
    }
  },
);
