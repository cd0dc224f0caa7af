import fc from 'fast-check';
import {itemsOf} from '../../domain/schedule/layOutDay';
import {layoutInput} from '../../domain/schedule/planDays';
import {applyDraft, blankDraft, draftOf} from '../../domain/tasks/draft';
import {
  firstOverrun,
  outlookOf,
  remediesFor,
} from '../../domain/tasks/remedies';
import {anyDate, anyTiming} from '../../domain/testing/builders';
import {addDays} from '../../domain/time/dates';
import {clockAt} from '../../domain/time/zones';
import {DAILY} from '../../model/repeat';
import {findTask, loadDayRows} from '../../services/db/queries/dayQueries';
import {findEarlierTitles} from '../../services/db/queries/taskQueries';
import {selectNow, selectPlanContext} from '../selectors';
import {openPlanner} from '../testing/openPlanner';
import {write} from '../write';
import {saveTask} from './edit';
import {replanForToday} from './replan';
import {tickTask} from './status';

/** What the editor works out for a draft. */
async function preview(app, fields, id = null) {
  const draft = {...blankDraft('2027-01-06', 'dhuhr'), ...fields};
  const context = selectPlanContext(app.store.getState());
  const rows = await app.read(read =>
    loadDayRows(read, addDays(draft.date, -1), addDays(draft.date, 1)),
  );
  const around = {
    now: selectNow(app.store.getState()),
    almanac: context.almanac,
    inputOn: date => layoutInput(rows, date, context),
  };
  const original = id
    ? (await app.read(read => findTask(read, id))).task
    : {id: 'new', createdAt: app.services.now() + 1};
  const task = applyDraft(original, draft, around);
  return {task, around, outlook: outlookOf(task, around)};
}

const placing = layout =>
  itemsOf(layout)
    .map(({title, start, end, overrunMin}) =>
      [start, end, title, overrunMin].join(),
    )
    .sort();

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
    {numRuns: 120},
  ));

test('every remedy really fits once it is saved', async () => {
  let offered = 0;
  await fc.assert(
    fc.asyncProperty(anyDay, fc.nat(), async (scene, choice) => {
      const {app} = await openDay(scene);
      const fields = {...scene.timing, title: 'Mine', date: scene.date};
      const {task, outlook, around} = await preview(app, fields);
      const remedies = remediesFor(task, outlook, around);
      const remedy = remedies[choice % remedies.length];
      if (remedy) {
        offered++;
        await app.addTask({...fields, ...remedy.change});
        const saved = itemsOf(await app.layoutOf(remedy.date)).find(
          item => item.title === 'Mine',
        );
        expect(saved).toMatchObject({
          start: remedy.item.start,
          overrunMin: 0,
          overlap: null,
        });
      }
    }),
    {numRuns: 80},
  );
  expect(offered).toBeGreaterThan(40);
});

test('an overrun offers an earlier start, a shorter task and the next window', async () => {
  const app = await openPlanner();
  const {task, outlook, around} = await preview(app, {
    anchorMode: 'offset',
    offsetMin: 45,
    durationMin: 60,
  });
  expect(outlook.item.overrunMin).toBe(6);
  expect(
    remediesFor(task, outlook, around).map(remedy => remedy.change),
  ).toMatchObject([
    {offsetMin: 39},
    {durationMin: 50},
    {anchorPrayer: 'asr', anchorMode: 'window'},
  ]);
});

test('the forecast names the first day on which a series overruns', async () => {
  const app = await openPlanner();
  const fields = {
    title: 'Walk',
    date: '2027-09-01',
    anchorPrayer: 'asr',
    durationMin: 130,
    repeat: DAILY,
  };
  const {task, around} = await preview(app, fields);
  const {date} = firstOverrun(task, DAILY, around);
  await app.addTask(fields);
  const overrunOn = async day => itemsOf(await app.layoutOf(day))[0].overrunMin;
  expect([date.slice(0, 7), await overrunOn(addDays(date, -1))]).toEqual([
    '2027-11',
    0,
  ]);
  expect(await overrunOn(date)).toBeGreaterThan(0);
});

test('saving twice makes one task', async () => {
  const app = await openPlanner();
  const opened = blankDraft('2027-01-06', 'asr');
  const save = () =>
    app.dispatch(
      saveTask({
        id: 'one',
        opened,
        draft: {
          ...opened,
          title: 'Once',
          checklist: [{id: 'a', text: 'A', done: false}],
        },
        scope: 'one',
      }),
    );
  await Promise.all([save(), save()]);
  expect(itemsOf(await app.layoutOf())).toMatchObject([
    {view: {checklist: [{text: 'A'}]}},
  ]);
});

test('Save keeps what another device changed while the editor was open', async () => {
  const app = await openPlanner();
  const [a, b] = ['A', 'B'].map(text => ({id: text, text, done: false}));
  const id = await app.addTask({title: 'Old', checklist: [a]});
  const opened = draftOf(await app.read(read => findTask(read, id)));
  await app.editTask(id, {notes: 'Theirs', checklist: [{...a, done: true}, b]});
  await app.dispatch(
    saveTask({id, opened, draft: {...opened, title: 'Mine'}, scope: 'one'}),
  );
  expect(await app.read(read => findTask(read, id))).toMatchObject({
    task: {title: 'Mine', notes: 'Theirs'},
    checklist: [{done: true}, {text: 'B'}],
  });
});

test('a tick can be undone, and a failed one is taken back with a message', async () => {
  const app = await openPlanner();
  const id = await app.addTask({title: 'Call'});
  const status = async () =>
    (await app.read(read => findTask(read, id))).task.status;
  await app.dispatch(tickTask(id));
  expect(await status()).toBe('done');
  await app.dispatch(write(app.store.getState().toast.current.undo));
  const {journal} = app.store.getState().writes;
  app.db.batch = () => Promise.reject(new Error('disk full'));
  expect(await app.dispatch(tickTask(id))).toBe(false);
  expect(await status()).toBe('open');
  expect(app.store.getState()).toMatchObject({
    writes: {journal},
    toast: {current: {isError: true}},
  });
});

test('a carried-over task goes to the first window that still has room', async () => {
  const app = await openPlanner({at: '2027-01-06T13:40+01:00'});
  const id = await app.addTask({
    title: 'Late',
    date: '2027-01-04',
    anchorPrayer: 'fajr',
  });
  await app.dispatch(replanForToday(id));
  const [item] = itemsOf(await app.layoutOf());
  expect([item.prayer, clockAt(item.start, 'Europe/Berlin')]).toEqual([
    'asr',
    '14:07',
  ]);
});

test('earlier titles are offered once each, with their latest habits', async () => {
  const app = await openPlanner();
  for (const [title, durationMin] of [
    ['Prüfung üben', 20],
    ['Pruefung üben', 45],
    ['Prüfbericht', 10],
    ['Putzen', 5],
  ]) {
    await app.addTask({title, durationMin});
  }
  expect(await app.read(read => findEarlierTitles(read, 'pruf'))).toMatchObject(
    [{durationMin: 10}, {durationMin: 45}],
  );
});
