import fc from 'fast-check';
import {itemsOf, noRoomOf} from '../../domain/schedule/layOutDay';
import {layoutInput} from '../../domain/schedule/planDays';
import {repeatOn} from '../../domain/series/pattern';
import {applyDraft, blankDraft} from '../../domain/tasks/draft';
import {forecastOf} from '../../domain/tasks/forecast';
import {
  neighboursOf,
  outlookOf,
  surroundingsOf,
} from '../../domain/tasks/preview';
import {remediesFor} from '../../domain/tasks/remedies';
import {axisOf, sceneOf, stretchFor} from '../../domain/tasks/timeline';
import {anyDate, anyTiming} from '../../domain/testing/builders';
import {addDays} from '../../domain/time/dates';
import {clockAt} from '../../domain/time/zones';
import {DAILY} from '../../model/repeat';
import {findTask, loadDayRows} from '../../services/db/queries/dayQueries';
import {selectNow, selectPlanContext} from '../selectors';
import {openPlanner} from '../testing/openPlanner';

const clock = instant => clockAt(instant, 'Europe/Berlin');

/** What the editor works out for a draft. */
async function preview(app, fields, id = null) {
  const draft = {...blankDraft('2027-01-06', 'dhuhr'), ...fields};
  const context = selectPlanContext(app.store.getState());
  const rows = await app.read(read =>
    loadDayRows(read, addDays(draft.date, -1), addDays(draft.date, 2)),
  );
  const now = selectNow(app.store.getState());
  const around = surroundingsOf(() => rows, context, now);
  const original = id
    ? (await app.read(read => findTask(read, id))).task
    : {id: 'new', createdAt: app.services.now() + 1};
  const task = applyDraft(original, draft, around);
  const outlook = outlookOf(task, around);
  return {
    outlook,
    remedies: () => remediesFor(task, outlook, around),
    steps: () =>
      forecastOf(task, draft, context.almanac, date =>
        layoutInput(rows, date, context),
      ),
  };
}

function finish(steps) {
  let [step, pauses] = [steps.next(), 0];
  while (!step.done) {
    [step, pauses] = [steps.next(), pauses + 1];
  }
  return {...step.value, pauses};
}

const placing = layout => [
  ...itemsOf(layout)
    .map(({title, start, end, overrunMin}) =>
      [start, end, title, overrunMin].join(),
    )
    .sort(),
  noRoomOf(layout).length,
];

const anyDay = fc.record({
  date: anyDate,
  hour: fc.constantFrom('01', '09', '13', '17', '22'),
  others: fc.array(anyTiming, {maxLength: 8}),
  timing: anyTiming,
});

async function openDay({date, hour, others}) {
  const app = await openPlanner({at: `${date}T${hour}:07Z`});
  const ids = [];
  for (const other of others) {
    ids.push(await app.addTask({...other, date}));
  }
  return {app, ids};
}

test('the preview equals Today after Save, for any day and task', () =>
  fc.assert(
    fc.asyncProperty(
      anyDay,
      fc.constantFrom(null, DAILY),
      fc.boolean(),
      async (scene, repeat, edits) => {
        const {app, ids} = await openDay(scene);
        const fields = {
          ...scene.timing,
          title: 'Mine',
          date: scene.date,
          repeat,
        };
        const id = edits ? ids[0] : null;
        const {outlook} = await preview(app, fields, id);
        await (id ? app.editTask(id, fields) : app.addTask(fields));
        expect(placing(await app.layoutOf(outlook.layout.day.date))).toEqual(
          placing(outlook.layout),
        );
      },
    ),
    {numRuns: 80},
  ));

test('every remedy puts the task where it says, with time for every prayer', async () => {
  let offered = 0;
  await fc.assert(
    fc.asyncProperty(anyDay, fc.nat(), async (scene, choice) => {
      const {app} = await openDay(scene);
      const fields = {...scene.timing, title: 'Mine', date: scene.date};
      const {outlook, remedies} = await preview(app, fields);
      const all = remedies();
      const remedy = all[choice % all.length];
      if (remedy) {
        offered++;
        await app.addTask({...fields, ...remedy.change});
        const saved = itemsOf(await app.layoutOf(remedy.item.date)).find(
          item => item.title === 'Mine',
        );
        expect(saved).toMatchObject({
          start: remedy.item.start,
          noTimeFor: [],
          ...(!outlook.item?.noTimeFor.length && {
            overrunMin: 0,
            overlap: null,
          }),
        });
        expect(saved.end).toBeGreaterThan(app.services.now() - 60_000);
      }
    }),
    {numRuns: 60},
  );
  expect(offered).toBeGreaterThan(25);
});

test('an overrun offers an earlier start, a shorter task and the next window', async () => {
  const {outlook, remedies} = await preview(await openPlanner(), {
    anchorMode: 'offset',
    offsetMin: 45,
    durationMin: 60,
  });
  expect(outlook.item.overrunMin).toBe(6);
  expect(remedies().map(remedy => remedy.change)).toMatchObject([
    {offsetMin: 39},
    {durationMin: 50},
    {anchorPrayer: 'asr', anchorMode: 'window'},
  ]);
});

test('an appointment that leaves no time for a prayer offers three ways out', async () => {
  const {outlook, remedies} = await preview(await openPlanner(), {
    anchorMode: 'fixed',
    fixedTime: '16:00',
    durationMin: 165,
  });
  expect(outlook.item.noTimeFor).toEqual(['maghrib']);
  expect(remedies().map(remedy => remedy.change)).toMatchObject([
    {fixedTime: '16:24'},
    {durationMin: 110},
    {canPrayDuring: true},
  ]);
});

test.each([
  [{anchorPrayer: 'fajr'}, ['2027-01-06 12:41', '2027-01-07 06:30']],
  [
    {anchorMode: 'fixed', fixedTime: '09:00'},
    ['2027-01-06 12:45', '2027-01-07 09:00'],
  ],
])(
  'a time that has passed (%j) offers the next free one',
  async (fields, starts) => {
    const {outlook, remedies} = await preview(await openPlanner(), fields);
    expect(outlook.past).toBe(true);
    expect(
      remedies().map(({date, item}) => `${date} ${clock(item.start)}`),
    ).toEqual(starts);
  },
);

test.each([
  {
    date: '2027-01-07',
    anchorPrayer: 'fajr',
    anchorMode: 'before',
    offsetMin: 45,
  },
  {anchorPrayer: 'isha', anchorMode: 'offset', anchorPoint: 'lastThird'},
])('no remedy takes a task of the night (%j) past Fajr', async fields => {
  const app = await openPlanner();
  await app.addTask({
    title: 'Shift',
    anchorMode: 'fixed',
    fixedTime: '22:00',
    durationMin: 480,
  });
  const {outlook, remedies} = await preview(app, fields);
  expect(outlook.item.overlap.kind).toBe('item');
  expect(remedies().filter(({item}) => item.prayer !== 'isha')).toEqual([]);
});

test('a daily task that is moved to tomorrow does not overlap itself', async () => {
  const app = await openPlanner();
  const fields = {title: 'Run', anchorMode: 'offset', anchorPrayer: 'asr'};
  const id = `${await app.addTask({...fields, repeat: DAILY})}@2027-01-06`;
  const moved = {...fields, date: '2027-01-07'};
  expect((await preview(app, moved, id)).outlook.item.overlap).toBeNull();
  await app.editTask(id, moved, 'one', DAILY);
  expect(itemsOf(await app.layoutOf('2027-01-07'))).toMatchObject([
    {id, overlap: null},
  ]);
});

test('the timeline has the neighbours, the prayer’s slot and sleep', async () => {
  const app = await openPlanner();
  await app.addTask({title: 'Dishes', anchorMode: 'fixed', fixedTime: '21:30'});
  const {outlook} = await preview(app, {
    anchorMode: 'fixed',
    fixedTime: '22:15',
  });
  const {others, sleep} = sceneOf(outlook, stretchFor(outlook));
  expect([others[0].title, clock(sleep[0].start)]).toEqual(['Dishes', '23:00']);
  expect(neighboursOf(outlook)).toEqual({before: 'Dishes'});
  const early = (await preview(app, {anchorPrayer: 'asr'})).outlook;
  expect(
    sceneOf(early, stretchFor(early)).slots.map(slot => clock(slot.start)),
  ).toEqual(['13:52']);
});

test.each([
  ['21:15', true],
  ['20:00', false],
])(
  'the timeline knows whether a task at %s hides a neighbour',
  async (fixedTime, covers) => {
    const app = await openPlanner();
    await app.addTask({
      title: 'Call',
      anchorMode: 'fixed',
      fixedTime: '21:30',
      durationMin: 10,
    });
    const {outlook} = await preview(app, {anchorMode: 'fixed', fixedTime});
    expect(sceneOf(outlook, stretchFor(outlook)).covers).toBe(covers);
  },
);

test('under an overrun the axis goes on past the adhan, as far as the bar', async () => {
  const {outlook} = await preview(await openPlanner(), {
    anchorMode: 'offset',
    offsetMin: 45,
    durationMin: 120,
  });
  const stretch = stretchFor(outlook);
  expect(stretch.end).toBe(outlook.item.end);
  expect(
    axisOf(outlook, stretch, 0.25).map(mark => [
      mark.prayer,
      clock(mark.at),
      mark.labelled,
    ]),
  ).toEqual([
    ['dhuhr', '12:13', true],
    ['asr', '13:52', true],
    [null, '14:58', true],
  ]);
});

describe('the forecast', () => {
  const WALK = {
    title: 'Walk',
    date: '2027-09-01',
    anchorPrayer: 'asr',
    durationMin: 130,
  };

  test('names the first day on which a series overruns', async () => {
    const app = await openPlanner();
    const fields = {...WALK, repeat: DAILY};
    const {date} = finish((await preview(app, fields)).steps()).misfit;
    await app.addTask(fields);
    const overrunOn = async day =>
      itemsOf(await app.layoutOf(day))[0].overrunMin;
    expect([date.slice(0, 7), await overrunOn(addDays(date, -1))]).toEqual([
      '2027-11',
      0,
    ]);
    expect(await overrunOn(date)).toBeGreaterThan(0);
  });

  test('looks at a rule’s own dates only, and pauses after each', async () => {
    const repeat = repeatOn('month', WALK.date);
    const {steps} = await preview(await openPlanner(), {...WALK, repeat});
    expect(finish(steps())).toMatchObject({
      misfit: {date: '2027-12-01'},
      pauses: 12,
    });
  });

  test('knows when the prayer with no time is Jumu’ah', async () => {
    const sleep = {
      date: '2027-06-01',
      anchorMode: 'fixed',
      fixedTime: '08:00',
      durationMin: 420,
      repeat: DAILY,
    };
    expect(
      finish((await preview(await openPlanner(), sleep)).steps()).noTime,
    ).toMatchObject({date: '2027-06-04', isJumuah: true});
  });

  test('names the first day with no time for a prayer, and a length that always leaves some', async () => {
    const app = await openPlanner();
    const shift = {
      ...WALK,
      anchorMode: 'fixed',
      fixedTime: '15:00',
      durationMin: 150,
      repeat: DAILY,
    };
    const {noTime} = finish((await preview(app, shift)).steps());
    const shorter = {...shift, durationMin: noTime.longestMin};
    expect(
      finish((await preview(app, shorter)).steps()).noTime,
    ).toBeUndefined();
    await app.addTask(shift);
    const lost = async day => itemsOf(await app.layoutOf(day))[0].noTimeFor;
    expect([
      await lost(addDays(noTime.date, -1)),
      await lost(noTime.date),
    ]).toEqual([[], [noTime.prayer]]);
  });
});

test('iftar is offered a prayer during it, and no other window', async () => {
  const app = await openPlanner({at: '2027-01-06T09:00Z'});
  const {remedies} = await preview(app, {
    anchorMode: 'offset',
    anchorPrayer: 'maghrib',
    offsetMin: 0,
  });
  expect(remedies().map(remedy => remedy.kind)).toEqual(['start', 'pray']);
});

test('what lies within a shift is neither before nor after it', async () => {
  const app = await openPlanner();
  await app.addTask({title: 'Dishes', anchorMode: 'fixed', fixedTime: '20:00'});
  await app.addTask({title: 'Drive', anchorMode: 'fixed', fixedTime: '21:45'});
  await app.addTask({title: 'Break', anchorMode: 'fixed', fixedTime: '23:30'});
  const {outlook} = await preview(app, {
    anchorMode: 'fixed',
    fixedTime: '22:00',
    durationMin: 480,
  });
  expect(neighboursOf(outlook)).toEqual({before: 'Dishes'});
});
