import fc from 'fast-check';
import {itemsOf, noRoomOf} from '../../domain/schedule/layOutDay';
import {tasksBehind} from '../../domain/schedule/replan';
import {
  AUCKLAND,
  BERLIN,
  FRANKFURT,
  ISTANBUL,
  LOS_ANGELES,
  anyTiming,
  appointment,
} from '../../domain/testing/builders';
import {MINUTE, addDays, dateRange} from '../../domain/time/dates';
import {clockAt} from '../../domain/time/zones';
import {PRAYERS} from '../../model/basics';
import {DAILY} from '../../model/repeat';
import {selectNow, selectToday} from '../selectors';
import {updateSettings} from '../settings/settings';
import {removeTask} from '../tasks/edit';
import {moveTask, moveToLater, moveToTomorrow} from '../tasks/move';
import {doNow, moveToNextRoom, replan, replanForToday} from '../tasks/replan';
import {tickTask, untickTask} from '../tasks/status';
import {openPlanner} from '../testing/openPlanner';
import {loadTimes} from '../times/times';
import {write} from '../write';

const starts = async (planner, date?) =>
  itemsOf(await planner.layoutOf(date)).map(
    item => `${item.title} ${clockAt(item.start, 'Europe/Berlin')}`,
  );

async function withTwoInDhuhr() {
  const planner = await openPlanner({
    place: FRANKFURT,
    at: '2027-01-10T09:00+01:00',
  });
  const left = await planner.addTask({
    title: 'Left',
    priority: 'high',
    durationMin: 15,
  });
  planner.resumeAt('2027-01-11T09:00+01:00');
  const first = await planner.addTask({title: 'First', durationMin: 45});
  const second = await planner.addTask({title: 'Second'});
  planner.resumeAt('2027-01-11T13:10+01:00');
  return {planner, left, first, second};
}

test.each([
  [
    'adding an urgent task',
    ({planner}) =>
      planner.addTask({title: 'Left', priority: 'high', durationMin: 15}),
  ],
  ['"Do today"', ({planner, left}) => planner.dispatch(replanForToday(left))],
])(
  '%s moves neither the finished task nor the open one',
  async (_name, act) => {
    const day = await withTwoInDhuhr();
    await day.planner.dispatch(tickTask(day.first));
    await act(day);
    expect(await starts(day.planner)).toEqual([
      'First 12:49',
      'Second 13:34',
      'Left 14:04',
    ]);
  },
);

test('when the running task leaves, the next starts now, and undo puts both back', async () => {
  const {planner, first} = await withTwoInDhuhr();
  await planner.dispatch(moveToTomorrow([first]));
  expect(await starts(planner)).toEqual(['Second 13:10']);
  await planner.dispatch(write(planner.store.getState().toast.current.undo));
  expect(await starts(planner)).toEqual(['First 12:49', 'Second 13:34']);
});

test('finished tasks keep their times when the minutes for prayer change, or others move away', async () => {
  const {planner, first, second} = await withTwoInDhuhr();
  await planner.dispatch(tickTask(second));
  await planner.dispatch(updateSettings({prayerMin: 30}));
  expect(await starts(planner)).toEqual(['First 12:49', 'Second 13:34']);
  planner.resumeAt('2027-01-12T09:00+01:00');
  await planner.dispatch(updateSettings({prayerMin: 5}));
  await planner.dispatch(moveToLater([first]));
  expect(await starts(planner, '2027-01-11')).toEqual(['Second 13:34']);
  expect(await starts(planner, '2027-01-10')).toEqual(['Left 12:49']);
});

test('a begun occurrence keeps its time without getting a row', async () => {
  const planner = await openPlanner({at: '2027-01-06T09:00+01:00'});
  await planner.addTask({title: 'Walk', repeat: DAILY});
  planner.resumeAt('2027-01-06T12:41+01:00');
  await planner.addTask(appointment('Call', '12:45', 30));
  expect(await starts(planner)).toEqual(['Walk 12:28', 'Call 12:45']);
  expect(await planner.read(read => read.all('task'))).toHaveLength(2);
});

test('a window task for a window that has ended gets no time', async () => {
  const planner = await openPlanner();
  await planner.addTask({title: 'Late', anchorPrayer: 'fajr'});
  expect((await planner.layoutOf()).blocks.fajr).toMatchObject({
    items: [],
    noRoom: [{task: {title: 'Late'}}],
  });
});

const anyStep = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      add: anyTiming,
      window: fc.boolean(),
      days: fc.constantFrom(0, 0, 0, 1),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      wait: fc.oneof(
        fc.integer({min: 1, max: 120}),
        fc.integer({min: 300, max: 1200}),
      ),
    }),
  },
  {
    weight: 8,
    arbitrary: fc.record({
      on: fc.nat(),
      prayer: fc.constantFrom(...PRAYERS),
      act: fc.constantFrom(
        'tick',
        'tick',
        'tick',
        'untick',
        'move',
        'tomorrow',
        'later',
        'today',
        'now',
        'room',
        'remove',
        'longer',
      ),
    }),
  },
  {weight: 1, arbitrary: fc.constant({replan: true})},
  {
    weight: 3,
    arbitrary: fc.record({
      settings: fc.constantFrom(
        ...[BERLIN, ISTANBUL, LOS_ANGELES, AUCKLAND].map(place => ({place})),
        {prayerMin: 0},
        {prayerMin: 40},
        {asrMadhab: 'hanafi'},
        {method: 'ISNA'},
        {bedtime: '21:00', wakeTime: '09:00'},
        {wakeTime: null},
      ),
    }),
  },
);

/** Takes a step, and gives the ids of the tasks that it is meant to change. */
async function take(planner, step, ids) {
  const {dispatch, store} = planner;
  const now = selectNow(store.getState());
  if (step.add) {
    const date = addDays(selectToday(store.getState()), step.days);
    ids.push(
      await planner.addTask({
        ...step.add,
        date,
        ...(step.window && {anchorMode: 'window'}),
      }),
    );
    return ids.slice(-1);
  }
  if (step.replan) {
    const behind = tasksBehind(await planner.layoutOf(), now).map(
      view => view.task.id,
    );
    await dispatch(replan(behind));
    return behind;
  }
  if (step.wait) {
    planner.resumeAt(now + step.wait * MINUTE);
  } else if (step.settings) {
    await dispatch(updateSettings(step.settings));
    await dispatch(loadTimes());
  }
  const id = step.act && ids[step.on % ids.length];
  const task = id && (await planner.read(read => read.find('task', id)));
  if (!task || (task.status === 'done') !== (step.act === 'untick')) {
    return [];
  }
  await {
    tick: () => dispatch(tickTask(id)),
    untick: () => dispatch(untickTask(id)),
    move: () =>
      dispatch(moveTask(id, {anchorMode: 'window', anchorPrayer: step.prayer})),
    tomorrow: () => dispatch(moveToTomorrow([id])),
    later: () => dispatch(moveToLater([id])),
    today: () => dispatch(replanForToday(id)),
    now: () => dispatch(doNow(id)),
    room: () => dispatch(moveToNextRoom(id)),
    remove: () => dispatch(removeTask(id, 'one')),
    longer: () =>
      planner.editTask(id, {
        durationMin: Math.min(600, task.durationMin + 30),
        priority: 'high',
      }),
  }[step.act]();
  return step.act === 'tick' ? [] : [id];
}

async function snapshot(planner, dates) {
  const tasks = new Map();
  const days = [];
  for (const date of dates) {
    const layout = await planner.layoutOf(date);
    const times = itemsOf(layout).map(item => item.start);
    expect(times).toEqual([...times].sort((a, b) => a - b));
    days.push(layout.day);
    itemsOf(layout).forEach(({id, start, view}) =>
      tasks.set(id, {date, start, task: view.task}),
    );
    noRoomOf(layout).forEach(({task}) =>
      tasks.set(task.id, {date, start: null, task}),
    );
  }
  return {tasks, days, today: selectToday(planner.store.getState())};
}

test('through any sequence, what has happened stays and nothing is placed before now', async () => {
  const seen = {finished: 0, begun: 0, past: 0, placed: 0};
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, {minLength: 15, maxLength: 30}),
      async steps => {
        const planner = await openPlanner({at: '2027-01-06T07:00+01:00'});
        const ids = [];
        for (const step of steps) {
          const today = selectToday(planner.store.getState());
          const dates = dateRange(addDays(today, -2), addDays(today, 2));
          const before = await snapshot(planner, dates);
          const targets = await take(planner, step, ids);
          const after = await snapshot(planner, dates);
          const now = selectNow(planner.store.getState());
          const isPast = date => date < before.today && date < after.today;

          for (const [id, is] of after.tasks) {
            const was = before.tasks.get(id);
            const floats = is.task.anchorMode === 'window';
            if (was && !targets.includes(id)) {
              const kind = [
                was.task.status === 'done' && 'finished',
                floats && was.start !== null && was.start < now && 'begun',
                isPast(was.date) && is.task.date === was.date && 'past',
                step.wait && 'begun',
              ].find(Boolean);
              if (kind) {
                seen[kind] += 1;
                expect([kind, is.start]).toEqual([kind, was.start]);
              }
            }
            if (
              floats &&
              is.start !== null &&
              is.start !== was?.start &&
              (was || step.add)
            ) {
              seen.placed += 1;
              expect(is.start).toBeGreaterThanOrEqual(now);
            }
          }
          const adhans = ({days}) =>
            days
              .filter(day => isPast(day.date))
              .map(day => PRAYERS.map(prayer => day.windows[prayer].adhan));
          expect(adhans(after)).toEqual(adhans(before));
        }
      },
    ),
    {numRuns: 30},
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
});
