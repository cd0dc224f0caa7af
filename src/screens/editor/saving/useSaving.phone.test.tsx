import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {settle, showOnPhone} from '../../../components/testing/showOnPhone';
import {openNodeDatabase} from '../../../services/db/drivers/nodeDatabase';
import {DRAFTS_KEY, openDrafts} from '../../../services/drafts';
import {serveScreenRequests} from '../../../services/screenRequests';
import {memoryStorage, openPlanner} from '../../../store/testing/openPlanner';
import {TaskEditorScreen} from '../TaskEditorScreen';

const TYPED = 'Pay bill tomorrow after Asr';
let stopServing;
afterEach(() => stopServing());

/** The editor over a home screen, on a database whose batches can be held up. */
async function openApp(real = openNodeDatabase(), storage = memoryStorage()) {
  let gate = Promise.resolve();
  const db = {...real, batch: all => gate.then(() => real.batch(all))};
  const drafts = await openDrafts(storage);
  const planner = await openPlanner({db, storage, extend: () => ({drafts})});
  await planner.read(drafts.forgetStored);
  const navigation = await showOnPhone(planner, {
    Home: () => <Text>Home</Text>,
    TaskEditor: TaskEditorScreen,
  });
  stopServing = serveScreenRequests(({taskId}) =>
    navigation.navigate('TaskEditor', {taskId}),
  );
  async function edit(params = {}) {
    act(() => navigation.navigate('TaskEditor', params));
    await settle();
  }
  return {
    ...planner,
    real,
    drafts,
    edit,
    tasks: () => real.query('SELECT title, date, anchorPrayer FROM task'),
    /** Saves a new task. Gives the function that lets its batch go on, or fail. */
    async saveSlowly() {
      let end;
      gate = new Promise((resolve, reject) => {
        end = error => (error ? reject(error) : resolve());
      });
      await edit();
      fireEvent.changeText(title(), TYPED);
      await save();
      return async error => {
        end(error);
        await settle();
        gate = Promise.resolve();
      };
    },
  };
}

const title = () => screen.queryByLabelText('Title');
async function save() {
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await settle();
}
const STORED = [{title: 'Pay bill', date: '2027-01-07', anchorPrayer: 'asr'}];

test('Save leaves before the task is stored, and the next task starts blank', async () => {
  const app = await openApp();
  const endBatch = await app.saveSlowly();
  expect([title(), await app.tasks()]).toEqual([null, []]);
  await app.edit();
  expect(title().props.value).toBe('');
  await endBatch();
  expect(await app.tasks()).toEqual(STORED);
  expect(app.drafts.latestKey()).toBeUndefined();
});

test('a task that cannot be stored comes back as typed, with the reason', async () => {
  const app = await openApp();
  const endBatch = await app.saveSlowly();
  await endBatch(new Error('Disk I/O error'));
  expect(title().props.value).toBe(TYPED);
  expect(app.store.getState().toast.current.isError).toBe(true);
  await save();
  expect(await app.tasks()).toEqual(STORED);
  expect([title(), app.drafts.latestKey()]).toEqual([null, undefined]);
});

test('a kill between leaving and storing keeps the work', async () => {
  const killed = await openApp();
  await killed.saveSlowly();
  screen.unmount();
  const app = await openApp(killed.real, killed.storage);
  await app.edit({taskId: app.drafts.latestKey()});
  expect(title().props.value).toBe(TYPED);
  await save();
  expect(await app.tasks()).toEqual(STORED);
});

test('a kill between storing and forgetting the draft brings no draft back', async () => {
  const killed = await openApp();
  const endBatch = await killed.saveSlowly();
  const parked = await killed.storage.getItem(DRAFTS_KEY);
  await endBatch();
  await killed.storage.setItem(DRAFTS_KEY, parked);
  screen.unmount();
  const app = await openApp(killed.real, killed.storage);
  expect([app.drafts.latestKey(), await app.tasks()]).toEqual([
    undefined,
    STORED,
  ]);
});
