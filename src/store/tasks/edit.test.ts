import {itemsOf} from '../../domain/schedule/layOutDay';
import {blankDraft, draftOf} from '../../domain/tasks/draft';
import {clockAt} from '../../domain/time/zones';
import {DAILY} from '../../model/repeat';
import {findTask} from '../../services/db/queries/dayQueries';
import {findEarlierTitles} from '../../services/db/queries/taskQueries';
import {openPlanner} from '../testing/openPlanner';
import {write} from '../write';
import {addTasks, saveTask} from './edit';
import {replanForToday} from './replan';
import {tickTask} from './status';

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

test('notes that two devices wrote at once are both kept', async () => {
  const app = await openPlanner();
  const id = await app.addTask({title: 'Trip', notes: 'Passports'});
  const opened = draftOf(await app.read(read => findTask(read, id)));
  await app.editTask(id, {notes: 'Passports\nVisa'});
  const draft = {...opened, notes: 'Passports\nIhram'};
  await app.dispatch(saveTask({id, opened, draft, scope: 'one'}));
  expect((await app.read(read => findTask(read, id))).task.notes).toBe(
    'Passports\nIhram\n\nVisa',
  );
});

test('several tasks are saved in their order, and undone as one', async () => {
  const app = await openPlanner();
  const drafts = ['C', 'A', 'B'].map(title => ({
    ...blankDraft('2027-01-06', 'asr'),
    title,
    repeat: title === 'A' ? DAILY : null,
  }));
  const titles = async () =>
    itemsOf(await app.layoutOf()).map(item => item.title);
  await app.dispatch(addTasks(drafts));
  expect(await titles()).toEqual(['C', 'A', 'B']);
  await app.dispatch(write(app.store.getState().toast.current.undo));
  expect(await titles()).toEqual([]);
});
