import {PASSWORD, startTestServer} from '../../../server/testing/testServer';
import {starterId} from '../../domain/practices/list';
import {DAILY} from '../../model/repeat';
import {createCloud} from '../../services/sync/createCloud';
import {cloudStandIns} from '../../services/sync/testing/openDevice';
import {addPractice} from '../practices/edit';
import {createProject} from '../projects/projects';
import {selectAccess, selectUserId} from '../selectors';
import {tickTask} from '../tasks/status';
import {openPlanner} from '../testing/openPlanner';
import {syncInBackground} from './notices';
import {startAccount} from './start';

let server, host, guest, projectId;

async function openApp(name) {
  const streams = [];
  const notifier = {show: jest.fn(async () => undefined)};
  const openStream = request => {
    streams.push(request);
    return () => undefined;
  };
  const line = server.link();
  const standIns = {...cloudStandIns(line), openStream};
  const planner = await openPlanner({
    extend: core => ({
      ...createCloud(core, standIns),
      notifier,
      drafts: {reload: async () => undefined},
    }),
  });
  const {api, cloud} = planner.services;
  await startAccount(planner.store);
  const session = await api.signUp({
    body: {name, email: `${name}@example.org`, password: PASSWORD},
  });
  await cloud.enter(session);
  return {...planner, ...session, cloud, line, streams, notifier};
}

beforeEach(async () => {
  server = await startTestServer();
  [host, guest] = [await openApp('host'), await openApp('guest')];
  ({id: projectId} = await host.dispatch(createProject('Iftar')));
  await guest.cloud.join((await host.cloud.invite(projectId)).split('/').pop());
});
afterEach(() => server.close());

const tasksOf = planner => planner.read(read => read.all('task'));
const notices = () =>
  server.db
    .selectFrom('assignment')
    .select('data')
    .where('announced', '=', 0)
    .execute();

test('an assignment fetches the task, raises a notification and is confirmed', async () => {
  const taskId = await host.addTask({
    title: 'Buy dates',
    projectId,
    assigneeId: guest.userId,
  });
  await host.cloud.syncNow();
  const [{data}] = await notices();
  guest.streams[0].onText(`data: {"type":"assignment","notice":${data}}\n\n`);
  while ((await notices()).length > 0) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
  expect(await tasksOf(guest)).toMatchObject([{id: taskId}]);
  expect(guest.notifier.show.mock.calls).toMatchObject([
    [
      {
        title: 'Buy dates',
        body: 'host assigned this to you in Iftar.',
        opens: {taskId},
      },
    ],
  ]);
});

test('two members act on one day of a series offline, and get one occurrence', async () => {
  const checklist = [{id: 'c', text: 'Water', done: false}];
  await host.addTask({
    title: 'Set the table',
    projectId,
    assigneeId: guest.userId,
    repeat: DAILY,
    checklist,
  });
  await host.cloud.syncNow();
  await guest.cloud.syncNow();
  const [rule] = await tasksOf(guest);
  const today = `${rule.seriesId}@2027-01-06`;
  await guest.dispatch(tickTask(today));
  await host.editTask(today, {notes: 'For twelve'}, 'one', DAILY);
  for (const planner of [host, guest, host]) {
    await planner.cloud.syncNow();
  }
  expect(await tasksOf(host)).toEqual(await tasksOf(guest));
  expect(await tasksOf(host)).toMatchObject([
    {id: rule.id},
    {id: today, status: 'done', completedBy: guest.userId, notes: 'For twelve'},
  ]);
  expect(await guest.read(read => read.all('checklistItem'))).toHaveLength(2);
  expect(await notices()).toHaveLength(1);
});

test('a background run syncs and shows what was assigned while signed out', async () => {
  await guest.cloud.signOut();
  await guest.dispatch(syncInBackground());
  await host.addTask({title: 'Buy dates', projectId, assigneeId: guest.userId});
  await host.cloud.syncNow();
  const body = {email: guest.email, password: PASSWORD};
  await guest.cloud.enter(await guest.services.api.signIn({body}));
  guest.line.network = 'offline';
  await guest.dispatch(syncInBackground());
  expect(guest.notifier.show).not.toHaveBeenCalled();
  guest.line.network = 'online';
  await guest.dispatch(syncInBackground());
  await guest.dispatch(syncInBackground());
  expect(await tasksOf(guest)).toHaveLength(1);
  expect(guest.notifier.show.mock.calls).toMatchObject([
    [{title: 'Buy dates'}],
  ]);
});

test('signing out changes neither Today nor whose figures are shown', async () => {
  await host.addTask({
    title: 'For the guest',
    projectId,
    assigneeId: guest.userId,
  });
  await host.addTask({
    title: 'For the host',
    projectId,
    assigneeId: host.userId,
  });
  const seen = async () => ({
    today: JSON.stringify(await host.layoutOf()),
    userId: selectUserId(host.store.getState()),
    access: selectAccess(host.store.getState()),
  });
  const before = await seen();
  expect(before.today).toContain('For the host');
  expect(before.today).not.toContain('For the guest');
  await host.cloud.signOut();
  expect(await seen()).toEqual(before);
});

test('the Witr starter, tapped on two devices before they sync, gives one practice', async () => {
  const tablet = await openApp('other');
  const body = {email: host.email, password: PASSWORD};
  await tablet.cloud.enter(await tablet.services.api.signIn({body}), true);
  await host.cloud.syncPlanner(true);
  const witr = {
    name: 'Witr',
    anchorPrayer: 'isha',
    offsetMin: 60,
    active: true,
  };
  for (const planner of [host, tablet]) {
    await planner.dispatch(addPractice(starterId('witr'), witr));
  }
  for (const planner of [host, tablet, host]) {
    await planner.cloud.syncNow();
  }
  for (const planner of [host, tablet]) {
    expect(await planner.read(read => read.all('practice'))).toMatchObject([
      {name: 'Witr'},
    ]);
  }
});
