import fc from 'fast-check';
import {itemsOf} from '../../domain/schedule/layOutDay';
import {carriedOver, laterTasks} from '../../domain/schedule/planDays';
import {previewReplan} from '../../domain/schedule/previewReplan';
import {tasksBehind} from '../../domain/schedule/replan';
import {anyTiming, appointment} from '../../domain/testing/builders';
import {MINUTE} from '../../domain/time/dates';
import {clockAt} from '../../domain/time/zones';
import {DAILY, weeklyOn} from '../../model/repeat';
import {
  countBacklog,
  loadBacklog,
} from '../../services/db/queries/backlogQueries';
import {selectNow, selectToday} from '../selectors';
import {openPlanner} from '../testing/openPlanner';
import {startTimer} from '../tracking/entries';
import {write} from '../write';
import {moveTask, moveToLater, moveToTomorrow} from './move';
import {allowPrayingDuring} from './prayDuring';
import {
  doNow,
  loadInputs,
  moveToNextRoom,
  replan,
  replanForToday,
} from './replan';
import {tickChecklistItem, tickTask, untickTask} from './status';

const MORNING = {at: '2027-01-06T07:00+01:00'};
const starts = async (planner, date?) =>
  itemsOf(await planner.layoutOf(date)).map(
    item => `${item.title} ${clockAt(item.start, 'Europe/Berlin')}`,
  );
const toastOf = ({store}) => store.getState().toast.current;
const undo = planner => planner.dispatch(write(toastOf(planner).undo));

async function behind(planner) {
  const views = tasksBehind(
    await planner.layoutOf(),
    selectNow(planner.store.getState()),
  );
  return views.map(view => view.task.id);
}

async function backlog({read, store}) {
  const today = selectToday(store.getState());
  const scope = {today, userId: null, since: Date.parse(today), hijriShift: 0};
  const rows = await read(reader => loadBacklog(reader, scope));
  const [carried, later] = [
    carriedOver(rows, today, null),
    laterTasks(rows, null),
  ];
  expect(await read(reader => countBacklog(reader, scope))).toEqual({
    carried: carried.length,
    later: later.length,
  });
  return {carried, later, titles: carried.map(view => view.task.title)};
}

test('a day that is 90 minutes behind is put right in one step, with one undo', async () => {
  const planner = await openPlanner(MORNING);
  await planner.addTask({title: 'Mail', anchorPrayer: 'fajr', durationMin: 45});
  await planner.addTask({
    title: 'Bank',
    anchorMode: 'offset',
    anchorPrayer: 'fajr',
    offsetMin: 100,
    priority: 'high',
  });
  await planner.addTask(appointment('Meeting', '09:00', 60));
  planner.resumeAt('2027-01-06T08:30+01:00');
  const before = await starts(planner);
  await planner.dispatch(replan(await behind(planner)));
  expect(await starts(planner)).toEqual([
    'Bank 08:30',
    'Meeting 09:00',
    'Mail 10:00',
  ]);
  await undo(planner);
  expect(await starts(planner)).toEqual(before);
});

test('what has no room goes to tomorrow, unless its series comes again then', async () => {
  const planner = await openPlanner(MORNING);
  await planner.addTask({title: 'Taxes', durationMin: 60});
  await planner.addTask({title: 'Walk', anchorPrayer: 'asr', repeat: DAILY});
  planner.resumeAt('2027-01-06T22:45+01:00');
  await planner.dispatch(replan(await behind(planner)));
  expect(await starts(planner)).toEqual(['Walk 14:07']);
  expect(await starts(planner, '2027-01-07')).toEqual([
    'Taxes 12:29',
    'Walk 14:08',
  ]);
});

describe('a replan holds for its day only', () => {
  async function replannedAtNight(draft) {
    const planner = await openPlanner(MORNING);
    const id = await planner.addTask({title: 'Bank', ...draft});
    for (const time of ['16:30', '21:00']) {
      planner.resumeAt(`2027-01-06T${time}+01:00`);
      await planner.dispatch(replan(await behind(planner)));
    }
    expect(toastOf(planner).text).toBe('Bank: today at 21:00');
    return {planner, id};
  }

  test('tomorrow the task has its own timing again, and undo takes that back', async () => {
    const {planner, id} = await replannedAtNight({
      anchorMode: 'before',
      offsetMin: 60,
    });
    await planner.dispatch(moveToTomorrow([id]));
    expect(await starts(planner, '2027-01-07')).toEqual(['Bank 11:14']);
    await undo(planner);
    expect(await starts(planner)).toEqual(['Bank 21:00']);
    await planner.dispatch(moveToLater([id]));
    await planner.dispatch(moveToTomorrow([id]));
    expect(await starts(planner, '2027-01-07')).toEqual(['Bank 11:14']);
  });

  test('carried over, it is fitted after its own prayer', async () => {
    const {planner, id} = await replannedAtNight({});
    planner.resumeAt('2027-01-07T07:00+01:00');
    await planner.dispatch(replanForToday(id));
    expect(await starts(planner)).toEqual(['Bank 12:29']);
  });

  test('a prayer that the user chooses afterwards is kept', async () => {
    const planner = await openPlanner(MORNING);
    const id = await planner.addTask({title: 'Bank'});
    await planner.dispatch(doNow(id));
    await planner.dispatch(moveTask(id, {anchorPrayer: 'asr'}));
    await planner.dispatch(moveToTomorrow([id]));
    expect(await starts(planner, '2027-01-07')).toEqual(['Bank 14:08']);
  });

  test('so is one chosen for a series from this day on', async () => {
    const planner = await openPlanner(MORNING);
    const repeat = weeklyOn(3);
    const id = `${await planner.addTask({title: 'Bank', repeat})}@2027-01-06`;
    await planner.dispatch(doNow(id));
    await planner.editTask(id, {anchorPrayer: 'asr'}, 'following', repeat);
    await planner.dispatch(moveToTomorrow([id]));
    expect(await starts(planner, '2027-01-07')).toEqual(['Bank 14:08']);
  });
});

test('an unticked suhoor is not replanned into the fast', async () => {
  const planner = await openPlanner(MORNING);
  const date = '2027-01-07';
  await planner.addTask({
    title: 'Suhoor',
    date,
    anchorMode: 'before',
    anchorPrayer: 'fajr',
    offsetMin: 40,
  });
  const mail = await planner.addTask({
    title: 'Mail',
    date,
    anchorPrayer: 'fajr',
  });
  planner.resumeAt('2027-01-07T10:00+01:00');
  expect(await behind(planner)).toEqual([mail]);
});

test('a move to a Friday’s Dhuhr names Jumu’ah', async () => {
  const planner = await openPlanner(MORNING);
  const id = await planner.addTask({title: 'Bank'});
  await planner.dispatch(moveTask(id, {date: '2027-01-08'}));
  expect(toastOf(planner).text).toMatch(/Jumu’ah$/);
});

test('fitting all that is carried over leaves the appointments out', async () => {
  const planner = await openPlanner(MORNING);
  await planner.addTask({title: 'Bank'});
  await planner.addTask(appointment('Dentist', '09:00', 60));
  planner.resumeAt('2027-01-07T07:00+01:00');
  const state = planner.store.getState();
  const inputOn = await planner.read(read =>
    loadInputs(read, state, '2027-01-07'),
  );
  const steps = previewReplan({
    ...(await backlog(planner)),
    input: inputOn('2027-01-07'),
    layout: await planner.layoutOf(),
    now: selectNow(state),
    chosenFirst: 'carried',
    flipped: [],
    lockedIds: new Set(),
  });
  expect(
    Object.fromEntries(steps.map(({task, chosen}) => [task.title, chosen])),
  ).toEqual({Bank: true, Dentist: false});
});

test('a replan does what its preview shows, and moves nothing else', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyTiming, {minLength: 4, maxLength: 12}),
      fc.integer({min: 60, max: 900}),
      async (tasks, minutes) => {
        const planner = await openPlanner({at: '2027-01-05T07:00+01:00'});
        for (const [index, task] of tasks.entries()) {
          await planner.addTask({
            ...task,
            date: index % 3 ? '2027-01-06' : '2027-01-05',
            later: index === 4,
          });
        }
        const now = Date.parse(MORNING.at) + minutes * MINUTE;
        planner.resumeAt(now);
        const {carried, later} = await backlog(planner);
        const input = (
          await planner.read(read =>
            loadInputs(read, planner.store.getState(), '2027-01-06'),
          )
        )('2027-01-06');
        const layout = await planner.layoutOf();
        const flipped = [...carried, ...later].map(view => view.task.id);
        const steps = previewReplan({
          input,
          layout,
          now,
          carried,
          later,
          flipped,
          chosenFirst: 'behind',
          lockedIds: new Set(),
        }).filter(step => step.chosen);
        await planner.dispatch(replan(steps.map(step => step.task.id)));

        const items = itemsOf(await planner.layoutOf());
        for (const {task, to} of steps) {
          const item = items.find(
            each => each.id === task.id && each.view.task.date === '2027-01-06',
          );
          expect(item?.start ?? 'tomorrow').toBe(to);
          expect(!item || (item.start >= now && !item.overruns)).toBe(true);
        }
        const others = list =>
          list
            .filter(
              item =>
                item.view.task.date === '2027-01-06' &&
                !steps.some(step => step.task.id === item.id),
            )
            .map(item => [item.id, item.start]);
        expect(others(items)).toEqual(others(itemsOf(layout)));
      },
    ),
    {numRuns: 60},
  );
});

test('"Do now" starts a task this minute, and the next makes way', async () => {
  const planner = await openPlanner(MORNING);
  await planner.addTask({title: 'Next'});
  const id = await planner.addTask({title: 'Call', anchorPrayer: 'isha'});
  planner.resumeAt('2027-01-06T12:28+01:00');
  await planner.dispatch(doNow(id));
  expect(await starts(planner)).toEqual(['Call 12:28', 'Next 12:58']);
});

test('a task with no room moves to the next window that has some', async () => {
  const planner = await openPlanner(MORNING);
  await planner.addTask({title: 'A', durationMin: 120});
  const id = await planner.addTask({title: 'B', durationMin: 120});
  const long = await planner.addTask({title: 'C', durationMin: 600});
  await planner.dispatch(moveToNextRoom(id));
  expect((await planner.layoutOf()).blocks.isha.items).toMatchObject([
    {title: 'B', overruns: null},
  ]);
  expect(toastOf(planner).text).toBe('B: today at 18:23');
  await planner.dispatch(moveToNextRoom(long));
  expect(toastOf(planner).text).toMatch(/^No window/);
});

test('Carried over is by priority, and has the last missed date of a weekly series', async () => {
  const planner = await openPlanner(MORNING);
  await planner.addTask({title: 'Old', priority: 'high'});
  await planner.addTask({title: 'Newer', date: '2027-01-12'});
  await planner.addTask({title: 'Daily', repeat: DAILY});
  await planner.addTask({title: 'Bins', repeat: weeklyOn(3), priority: 'low'});
  planner.resumeAt('2027-01-15T07:00+01:00');
  const {carried, titles} = await backlog(planner);
  expect(titles).toEqual(['Old', 'Bins', 'Newer']);
  expect(carried[1].task.date).toBe('2027-01-13');

  await planner.dispatch(replanForToday(carried[1].task.id));
  await planner.dispatch(moveToLater([carried[0].task.id]));
  expect(await backlog(planner)).toMatchObject({
    titles: ['Newer'],
    later: [{task: {title: 'Old'}}],
  });
  await planner.dispatch(
    moveToTomorrow([carried[0].task.id, carried[2].task.id]),
  );
  expect(await backlog(planner)).toMatchObject({carried: [], later: []});
  planner.resumeAt('2027-01-20T07:00+01:00');
  expect((await backlog(planner)).titles).toEqual(['Old', 'Bins', 'Newer']);
});

test('a late tick offers the planned end, and its undo lets the timer run on', async () => {
  const planner = await openPlanner(MORNING);
  const [mail, timed, reviewed] = [
    await planner.addTask({title: 'Mail'}),
    await planner.addTask({title: 'Timed'}),
    await planner.addTask({title: 'Late', anchorPrayer: 'asr'}),
  ];
  const stored = id => planner.read(read => read.find('task', id));
  planner.resumeAt('2027-01-06T21:00+01:00');
  await planner.dispatch(tickTask(mail));
  expect(toastOf(planner).offer.label).toBe('Done at 12:58');
  await planner.dispatch(tickTask(reviewed, {asPlanned: true}));
  const finished = await stored(reviewed);
  expect(finished.doneAt).toBe(Date.parse('2027-01-06T14:37+01:00'));
  await planner.dispatch(untickTask(reviewed));
  await undo(planner);
  expect(await stored(reviewed)).toEqual(finished);

  await planner.dispatch(startTimer(timed));
  await planner.dispatch(tickTask(timed));
  await undo(planner);
  expect(await planner.read(read => read.all('timeEntry'))).toMatchObject([
    {end: null},
  ]);
});

test('an occurrence’s checklist and "I can pray during this" reach only the days meant', async () => {
  const planner = await openPlanner(MORNING);
  await planner.addTask(
    appointment('Shift', '12:00', 120, {
      repeat: DAILY,
      checklist: [{id: 'a', text: 'Keys', done: false}],
    }),
  );
  const viewOn = async date => itemsOf(await planner.layoutOf(date))[0].view;
  const dhuhrOn = async date =>
    (await planner.layoutOf(date)).blocks.dhuhr.slot.state;
  const {task, checklist} = await viewOn('2027-01-06');
  await planner.dispatch(tickChecklistItem(task.id, checklist[0].id, true));
  expect([
    (await viewOn('2027-01-06')).checklist[0].done,
    (await viewOn('2027-01-07')).checklist[0].done,
  ]).toEqual([true, false]);

  await planner.dispatch(allowPrayingDuring(await viewOn('2027-01-06'), false));
  expect([await dhuhrOn('2027-01-06'), await dhuhrOn('2027-01-07')]).toEqual([
    'usual',
    'noTime',
  ]);
  await planner.dispatch(allowPrayingDuring(await viewOn('2027-01-07'), true));
  expect([await dhuhrOn('2027-01-07'), await dhuhrOn('2027-01-11')]).toEqual([
    'usual',
    'usual',
  ]);
});
