import {startOfWeek} from '../../domain/time/dates';
import {withEndTime} from '../../domain/tracking/correctTimes';
import {minutesWithin} from '../../domain/tracking/entries';
import {percentOfGoal, spanOfDays} from '../../domain/tracking/week';
import {DAILY} from '../../model/repeat';
import {
  loadEntries,
  loadTasksToTime,
  loadUnended,
} from '../../services/db/queries/timeQueries';
import {selectAlmanac, selectToday} from '../selectors';
import {removeTask} from '../tasks/edit';
import {tickTask} from '../tasks/status';
import {openPlanner} from '../testing/openPlanner';
import {write} from '../write';
import {removeEntry, saveEntry, startTimer, stopTimer} from './entries';

const at = (time, date = '2027-01-06') => Date.parse(`${date}T${time}+01:00`);
const entriesOf = planner => planner.read(read => read.all('timeEntry'));
const spansOf = async planner =>
  (await entriesOf(planner)).map(({taskId, start, end}) => [
    taskId,
    start,
    end,
  ]);

async function twoTasks(options = {}) {
  const planner = await openPlanner({at: at('09:00'), ...options});
  const a = await planner.addTask({title: 'Report'});
  const b = await planner.addTask({title: 'Übung'});
  planner.resumeAt(at('10:00'));
  return {...planner, a, b};
}

async function minutesThisWeek({store, read, services}, weekStart = 1) {
  const state = store.getState();
  const from = startOfWeek(selectToday(state), weekStart);
  const span = spanOfDays(from, 7, selectAlmanac(state), 'Europe/Berlin');
  return minutesWithin(
    await read(reader => loadEntries(reader, span)),
    span,
    services.now(),
  );
}

test('a timer survives a kill', async () => {
  const {dispatch, a, db, storage} = await twoTasks();
  await dispatch(startTimer(a));
  const reopened = await openPlanner({db, storage, at: at('12:00')});
  await reopened.dispatch(stopTimer(a));
  expect(await spansOf(reopened)).toEqual([[a, at('10:00'), at('12:00')]]);
  expect(await minutesThisWeek(reopened)).toBe(120);
});

test('one timer runs at a time, and a double tap starts one', async () => {
  const planner = await twoTasks();
  const {dispatch, a, b} = planner;
  await Promise.all([dispatch(startTimer(a)), dispatch(startTimer(a))]);
  planner.resumeAt(at('10:30'));
  await dispatch(startTimer(b));
  expect(await spansOf(planner)).toEqual([
    [a, at('10:00'), at('10:30')],
    [b, at('10:30'), null],
  ]);
});

test('only finishing its own task stops the timer', async () => {
  const planner = await twoTasks();
  const {dispatch, a, b} = planner;
  await dispatch(startTimer(a));
  await dispatch(tickTask(b));
  planner.resumeAt(at('10:45'));
  await dispatch(tickTask(a));
  expect(await spansOf(planner)).toEqual([[a, at('10:00'), at('10:45')]]);
});

test('a deleted task’s timer stops, and its time stays', async () => {
  const planner = await twoTasks();
  await planner.dispatch(startTimer(planner.a));
  planner.resumeAt(at('10:45'));
  await planner.dispatch(removeTask(planner.a, 'one'));
  expect(await planner.read(loadUnended)).toEqual([]);
  expect(await minutesThisWeek(planner)).toBe(45);

  const [entry] = await entriesOf(planner);
  expect(await planner.dispatch(saveEntry({...entry, end: at('10:30')}))).toBe(
    true,
  );
  const day = {start: at('00:00'), end: at('23:00')};
  expect(await planner.read(read => loadEntries(read, day))).toMatchObject([
    {title: 'Report', end: at('10:30')},
  ]);
});

const undo = ({dispatch, store}) =>
  dispatch(write(store.getState().toast.current.undo));

test('undoing a tick lets its timer run on', async () => {
  const planner = await twoTasks();
  await planner.dispatch(startTimer(planner.a));
  planner.resumeAt(at('10:45'));
  await planner.dispatch(tickTask(planner.a));
  await undo(planner);
  expect(await spansOf(planner)).toEqual([[planner.a, at('10:00'), null]]);
});

test('that undo lapses once another timer runs', async () => {
  const {dispatch, store, a, b} = await twoTasks();
  await dispatch(startTimer(a));
  await dispatch(tickTask(a));
  await dispatch(startTimer(b));
  expect(store.getState().toast.current).toBeNull();
});

test('a timer that ran through sleep asks for its end', async () => {
  const planner = await twoTasks();
  const {dispatch, a} = planner;
  planner.resumeAt(at('21:00'));
  await dispatch(startTimer(a));
  planner.resumeAt(at('01:30', '2027-01-07'));
  expect(await minutesThisWeek(planner)).toBe(270);
  planner.resumeAt(at('08:00', '2027-01-07'));
  expect(await minutesThisWeek(planner)).toBe(0);
  await dispatch(tickTask(a));

  const [entry] = await entriesOf(planner);
  const corrected = withEndTime(entry, '21:45', 'Europe/Berlin');
  expect(await dispatch(saveEntry({...entry, ...corrected}))).toBe(true);
  expect(await minutesThisWeek(planner)).toBe(45);
});

test('timing an occurrence gives it a row', async () => {
  const planner = await twoTasks();
  await planner.addTask({title: 'Daily pages', repeat: DAILY});
  const offered = await planner.read(read =>
    loadTasksToTime(read, '2027-01-07', 'PAGES', {userId: null, hijriShift: 0}),
  );
  expect(offered.slice(0, 3).map(task => task.date)).toEqual([
    '2027-01-07',
    '2027-01-06',
    '2027-01-08',
  ]);
  await planner.dispatch(startTimer(offered[0].id));
  expect(await planner.read(loadUnended)).toMatchObject([
    {title: 'Daily pages'},
  ]);
});

test('a forgotten timer counts only once its real end is given', async () => {
  const planner = await twoTasks();
  const {dispatch, a, b} = planner;
  await dispatch(startTimer(a));
  planner.resumeAt(at('22:01'));
  await dispatch(tickTask(a));
  await dispatch(startTimer(b));
  const [forgotten] = await entriesOf(planner);
  expect([forgotten.end, await minutesThisWeek(planner)]).toEqual([null, 0]);
  expect(await dispatch(saveEntry({...forgotten, end: at('11:30')}))).toBe(
    true,
  );
  expect(await minutesThisWeek(planner)).toBe(90);
});

test('impossible entries are refused with their cause', async () => {
  const planner = await twoTasks();
  const save = (id, start, end, taskId = planner.a) =>
    planner.dispatch(saveEntry({id, taskId, start, end}));
  expect(await save('kept', at('08:00'), at('09:00:40'))).toBe(true);
  const refusals = [
    await save('new', at('07:00'), at('07:00')),
    await save('new', at('09:30'), at('10:01')),
    await save('new', at('06:00', '2027-01-05'), at('06:01')),
    await save('new', at('06:00'), at('07:00'), ''),
    await save('new', at('07:00'), at('08:01')),
    await save('new', at('08:30'), null),
  ];
  expect(refusals.map(each => each.kind)).toEqual([
    'reversed',
    'future',
    'tooLong',
    'noTask',
    'overlap',
    'overlap',
  ]);
  expect(refusals[4].other.title).toBe('Report');
  expect(await entriesOf(planner)).toHaveLength(1);
  expect(await save('next', at('09:00'), at('09:30'))).toBe(true);
  expect(await save('kept', at('07:30'), at('09:00'))).toBe(true);
  expect(await minutesThisWeek(planner)).toBe(120);
});

test('a deleted entry can be brought back', async () => {
  const planner = await twoTasks();
  const entry = {
    id: 'e',
    taskId: planner.a,
    start: at('08:00'),
    end: at('09:00'),
  };
  await planner.dispatch(saveEntry(entry));
  await planner.dispatch(removeEntry(entry));
  expect(await minutesThisWeek(planner)).toBe(0);
  await planner.dispatch(write(planner.store.getState().toast.current.undo));
  expect(await minutesThisWeek(planner)).toBe(60);
});

test('the goal’s week spans months, and begins at its first day’s Fajr', async () => {
  const planner = await twoTasks();
  planner.resumeAt(at('12:00', '2027-06-02'));
  for (const [date, from, to] of [
    ['2027-05-31', '00:00', '01:00'],
    ['2027-05-31', '09:00', '11:00'],
    ['2027-06-01', '09:00', '12:00'],
  ]) {
    const times = {start: at(from, date), end: at(to, date)};
    await planner.dispatch(
      saveEntry({id: date + from, taskId: planner.a, ...times}),
    );
  }
  expect(percentOfGoal(await minutesThisWeek(planner), 600)).toBe(50);
  expect(await minutesThisWeek(planner, 0)).toBe(360);
  expect(await minutesThisWeek(planner, 2)).toBe(180);
});

test('without a place, the week begins at midnight', () => {
  const span = spanOfDays('2027-01-04', 7, null, 'Europe/Berlin');
  expect(span).toEqual({
    start: at('00:00', '2027-01-04'),
    end: at('00:00', '2027-01-11'),
  });
});
