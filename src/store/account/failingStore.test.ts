import {PASSWORD, startTestServer} from '../../../server/testing/testServer';
import {syncAll, openDevice} from '../../services/sync/testing/openDevice';
import {exportText, importText} from '../backup/testing/backupText';
import {saveOwnTimes} from '../mosque/ownTimes';
import {keepTable, openTable} from '../mosque/timetable';
import {createProject} from '../projects/projects';
import {updateSettings} from '../settings/settings';
import {FAULTS, openBreakable} from '../testing/openBreakable';
import {subscribeToCalendar} from '../workCalendar/calendar';

let server, app, cloud;
const account = () => app.store.getState().account;
const addressOf = name => `https://work.test/${name}.ics`;
const storedText = async () => JSON.stringify((await app.everything()).stored);

const signUp = name =>
  app.services.api.signUp({
    body: {name, email: `${name}@example.org`, password: PASSWORD},
  });

/** Signs in, and leaves something of this person's in each store. */
async function useAs(name, weeklyGoalMin) {
  await cloud.enter(await signUp(name));
  await app.addTask({title: `Task of ${name}`});
  await app.dispatch(updateSettings({weeklyGoalMin}));
  await app.dispatch(subscribeToCalendar(addressOf(name)));
  const own = await app.dispatch(saveOwnTimes());
  const table = await app.dispatch(openTable(own.id, '2027-01'));
  const draft = {'2027-01-20': {'asr.iqama': `unsaved by ${name}`}};
  await app.dispatch(keepTable({...table, draft}));
}

/** All but the session, which a change of planner ends first. */
async function planners() {
  const {stored, shown} = await app.everything();
  const keys = {...stored.keys, account: null, syncQueue: null};
  const addresses = Object.entries(stored.secrets).filter(([key]) =>
    key.startsWith('calendar/'),
  );
  const {planner, aside} = account();
  const rows = stored.rows.map(table => new Set(table));
  return {rows, keys, addresses: new Map(addresses), shown, planner, aside};
}

beforeEach(async () => {
  server = await startTestServer();
  app = await openBreakable(server);
  ({cloud} = app.services);
  await useAs('first', 600);
  await useAs('second', 60);
  await cloud.syncNow();
});
afterEach(() => server.close());

async function joined() {
  const host = await openDevice(server);
  await host.signUp('host');
  await host.addProject('p');
  await host.addTask('shared', {projectId: 'p'});
  const token = (await host.cloud.invite('p')).split('/').pop();
  return {host, join: () => cloud.join(token)};
}

/** Each gives the action, after any preparation of its own. */
const PLANNER_WRITES = {
  async 'signing in as a third person'() {
    const session = await signUp('third');
    return () => cloud.enter(session);
  },
  'opening a planner that was put aside': () => () =>
    cloud.reopen(account().aside[0]),
  'taking one over': () => () => cloud.takeOver(account().aside[0]),
  'removing the open planner': () => cloud.signOutAndRemove,
  'turning planner sync on': () => () => cloud.syncPlanner(true),
};

const ROW_WRITES = {
  'removing a planner that was put aside': () => () =>
    cloud.removeAside(account().aside[0]),
  async 'keeping a shared project as one’s own'() {
    await (await joined()).join();
    return () => cloud.keepAsOwn('p');
  },
  async 'removing a shared project from the device'() {
    await (await joined()).join();
    return () => cloud.forget('p');
  },
};

describe.each([
  [FAULTS.refusedBatch, {...PLANNER_WRITES, ...ROW_WRITES}],
  [FAULTS.fullDatabase, PLANNER_WRITES],
  [FAULTS.refusedKeys, PLANNER_WRITES],
])('when %s', (fault, writes) => {
  test.each(Object.entries(writes))(
    '%s fails, changes no planner, and works when tried again',
    async (_name, prepare) => {
      const action = await prepare();
      const before = await planners();
      await expect(app.during(fault, action)).rejects.toMatchObject({
        message: expect.stringMatching(/disk/i),
      });
      expect(await planners()).toEqual(before);

      await action();
      expect(await planners()).not.toEqual(before);
    },
  );
});

describe.each([FAULTS.refusedBatch, FAULTS.fullDatabase])('when %s', fault => {
  const titles = async () =>
    (await app.read(read => read.all('task'))).map(task => task.title);

  test('joining fails, and the same link works afterwards', async () => {
    const {join} = await joined();
    await expect(app.during(fault, join)).rejects.toMatchObject({
      failure: 'storage',
    });
    expect(await join()).toBe('p');
    expect(await titles()).toEqual(['Task of second', 'Task shared']);
  });

  test('sharing fails, and afterwards brings the member every task', async () => {
    const {id: projectId} = await app.dispatch(createProject('Iftar'));
    const id = await app.addTask({title: 'Buy dates', projectId});
    const invite = () => cloud.invite(projectId);
    await expect(app.during(fault, invite)).rejects.toBeDefined();
    const guest = await openDevice(server);
    await guest.signUp('guest');
    await guest.join(await invite());
    await syncAll(guest);
    expect(await guest.ids('task')).toEqual([id]);
  });

  test('leaving a project takes effect at the next sync', async () => {
    await (await joined()).join();
    await app.during(fault, () => cloud.removeMember('p', account().userId));
    expect(account().sync.failure).toBe('storage');
    await cloud.syncNow();
    expect(await titles()).toEqual(['Task of second']);
  });

  test('deleting the account keeps the planner', async () => {
    await expect(
      app.during(fault, () => cloud.deleteAccount(PASSWORD)),
    ).rejects.toBeDefined();
    expect([account().account, await titles()]).toEqual([
      null,
      ['Task of second'],
    ]);
  });
});

test("a store with no room for the next planner's settings does not show it the last one's", async () => {
  const {storage} = app;
  const {setItem} = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, text) =>
      text.includes('"weeklyGoalMin":600')
        ? Promise.reject(new Error('Quota exceeded'))
        : setItem(key, text),
    );
  await expect(cloud.reopen(account().aside[0])).rejects.toThrow('Quota');
  expect(app.store.getState().settings).toMatchObject({
    weeklyGoalMin: 0,
    ownTimes: null,
  });
  jest.restoreAllMocks();
  const {store} = await app.restart();
  expect(store.getState().settings.weeklyGoalMin).toBe(600);
});

describe('nothing of a person stays in any store', () => {
  const traces = name => [
    `Task of ${name}`,
    addressOf(name),
    `unsaved by ${name}`,
  ];
  async function tracesLeft() {
    const text = await storedText();
    return ['first', 'second']
      .flatMap(traces)
      .filter(each => text.includes(each));
  }

  test('once the open planner is removed', async () => {
    await cloud.signOutAndRemove();
    expect(await tracesLeft()).toEqual(traces('first'));
  });

  test('once their planner that was put aside is removed', async () => {
    await cloud.removeAside(account().aside[0]);
    expect(await tracesLeft()).toEqual(traces('second'));
  });
});

test("an import forgets the calendar's address, unless the backup has that calendar", async () => {
  const earlier = await exportText(app);
  await importText(app, earlier);
  expect(await storedText()).toContain(addressOf('second'));
  await app.dispatch(subscribeToCalendar(addressOf('later')));
  await importText(app, earlier);
  expect(await storedText()).not.toContain(addressOf('later'));
});
