import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {
  countRenders,
  settle,
  showOnPhone,
} from '../../components/testing/showOnPhone';
import {reportError} from '../../services/errorLog';
import {servicesOf} from '../../store';
import {openPlanner} from '../../store/testing/openPlanner';
import {write} from '../../store/write';
import {PauseContext, createPause} from '../pause';
import {readRowsAhead, useLiveQuery, useLiveRows} from './useLiveQuery';

jest.mock('../../services/errorLog');

const rename = (app, id, title) =>
  app.dispatch(write([{kind: 'task', id, set: {title}}]));
const titlesOf = live => live.data?.task.map(task => task.title);

async function openTasks() {
  const app = await openPlanner();
  const ids = [
    await app.addTask({title: 'A'}),
    await app.addTask({title: 'B'}),
  ];
  const load = jest.fn(async read => ({task: await read.all('task')}));
  const useTasks = () => useLiveRows(['tasks'], ['task'], load);
  const wrapper = props => <Provider store={app.store} {...props} />;
  /** Mounts a hook, and gives all that it has returned. */
  function mount(useHook, initialProps?) {
    const seen = [];
    const hook = renderHook(props => seen.push(useHook(props)), {
      wrapper,
      initialProps,
    });
    return {...hook, seen};
  }
  return {app, ids, load, useTasks, mount};
}

test('readers of one key share one read, and a later one has it at once', async () => {
  const {load, useTasks, mount} = await openTasks();
  const [first, second] = [mount(useTasks), mount(useTasks)];
  await settle();
  const later = mount(useTasks);
  expect(load).toHaveBeenCalledTimes(1);
  expect(second.seen.at(-1).data).toBe(first.seen.at(-1).data);
  expect(later.seen[0]).toMatchObject({current: true});
  expect(later.seen[0].data).toBe(first.seen.at(-1).data);
});

test('a write renders once, and only its row is new', async () => {
  const {app, ids, load, useTasks, mount} = await openTasks();
  const {seen} = mount(useTasks);
  await settle();
  const [before] = seen.splice(0).slice(-1);
  await act(() => rename(app, ids[1], 'C'));
  await settle();
  expect(load).toHaveBeenCalledTimes(2);
  expect(seen.map(titlesOf)).toEqual([['A', 'C']]);
  expect(seen[0].data.task[0]).toBe(before.data.task[0]);
});

test('a write that fails is shown, and then taken back', async () => {
  const {app, ids, useTasks, mount} = await openTasks();
  const {seen} = mount(useTasks);
  await settle();
  let fail;
  app.db.batch = () => new Promise((_resolve, reject) => (fail = reject));
  rename(app, ids[0], 'C');
  await settle();
  expect(titlesOf(seen.at(-1))).toEqual(['C', 'B']);
  fail(new Error('disk full'));
  await settle();
  expect(titlesOf(seen.at(-1))).toEqual(['A', 'B']);
});

test('a cached result that a write has overtaken is never shown', async () => {
  const {app, ids, load, mount} = await openTasks();
  const useTasks = () => useLiveQuery(['tasks'], ['task'], load);
  const first = mount(useTasks);
  await settle();
  first.unmount();
  await rename(app, ids[0], 'C');
  const {seen} = mount(useTasks);
  await settle();
  expect(seen.map(live => [live.current, titlesOf(live)])).toEqual([
    [false, undefined],
    [true, ['C', 'B']],
  ]);
});

test('a query with no kinds is read anew by each reader, and only once', async () => {
  const {app, ids, load, mount} = await openTasks();
  const useOnce = () => useLiveQuery(['once'], [], load);
  const first = mount(useOnce);
  await settle();
  await rename(app, ids[0], 'C');
  const second = mount(useOnce);
  await settle();
  expect(titlesOf(first.seen.at(-1))).toEqual(['A', 'B']);
  expect(second.seen.map(titlesOf)).toEqual([undefined, ['C', 'B']]);
});

test('a new key shows the last result, not as current, and skips keys that were passed', async () => {
  const {mount} = await openTasks();
  const loaded = [];
  const useEcho = key =>
    useLiveQuery(['echo', key], ['task'], async () => loaded.push(key) && key);
  const {seen, rerender} = mount(useEcho, 'a');
  await settle();
  seen.length = 0;
  rerender('b');
  rerender('c');
  await settle();
  expect(seen.pop()).toMatchObject({data: 'c', current: true});
  expect(seen.filter(live => live.current || live.data !== 'a')).toEqual([]);
  expect(loaded).toEqual(['a', 'c']);
});

test('a failed read is reported, waits, and can be tried again', async () => {
  const {load, useTasks, mount} = await openTasks();
  const error = new Error('locked');
  load.mockRejectedValueOnce(error);
  const {seen} = mount(useTasks);
  await settle();
  expect(load).toHaveBeenCalledTimes(1);
  expect(reportError).toHaveBeenCalledWith('read tasks', error);
  expect(seen.at(-1)).toMatchObject({failed: true, current: false});
  seen.at(-1).retry();
  await settle();
  expect(seen.at(-1)).toMatchObject({failed: false, current: true});
});

test('a paused query neither reads nor renders, and then catches up', async () => {
  const {app, ids, load, useTasks} = await openTasks();
  const pause = createPause();
  const {result} = renderHook(useTasks, {
    wrapper: ({children}) => (
      <Provider store={app.store}>
        <PauseContext value={pause}>{children}</PauseContext>
      </Provider>
    ),
  });
  await settle();
  pause.set(true);
  const renders = await countRenders(() => rename(app, ids[0], 'C'));
  expect(renders.all).toEqual([]);
  expect(load).toHaveBeenCalledTimes(1);
  await act(async () => pause.set(false));
  expect(titlesOf(result.current)).toEqual(['C', 'B']);
});

test('rows that were read ahead are there in the first render', async () => {
  const {app, load, useTasks, mount} = await openTasks();
  await readRowsAhead(app.store, ['tasks'], ['task'], load);
  expect(titlesOf(mount(useTasks).seen[0])).toEqual(['A', 'B']);
  expect(load).toHaveBeenCalledTimes(1);
});

describe('a screen out of sight', () => {
  async function hideTasks() {
    const opened = await openTasks();
    const Titles = jest.fn(() => null);
    const Tasks = () => <Titles titles={titlesOf(opened.useTasks())} />;
    const screens = {Tasks, Other: () => null};
    const navigation = await showOnPhone(opened.app, screens);
    await act(async () => navigation.navigate('Other'));
    const titles = () => Titles.mock.lastCall[0].titles;
    return {...opened, navigation, titles};
  }

  test('neither reads nor renders, and catches up when shown', async () => {
    const {app, ids, load, navigation, titles} = await hideTasks();
    const renders = await countRenders(() => rename(app, ids[0], 'C'));
    expect(renders.of('Tasks')).toEqual([]);
    expect(load).toHaveBeenCalledTimes(1);
    await act(async () => navigation.goBack());
    await settle();
    expect(titles()).toEqual(['C', 'B']);
  });

  test('drops its rows at once when the whole planner is replaced', async () => {
    const {app, titles} = await hideTasks();
    servicesOf(app.store).repository.run(({replace}) =>
      replace([['DELETE FROM task', []]]),
    );
    await settle();
    expect(titles()).toEqual([]);
  });
});
