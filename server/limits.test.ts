import {dateRange} from '../src/domain/time/dates';
import {MAX_PROJECTS, MAX_WRITES} from '../src/model/api/sync';
import {
  MOSQUE,
  PROJECT,
  syncOf,
  taskWrite,
  timetableDay,
} from './testing/samples';
import {PASSWORD, startTestServer} from './testing/testServer';

let server, owner;
beforeEach(async () => {
  server = await startTestServer();
  owner = await server.signUp('owner');
});
afterEach(() => server.close());

const share = id => owner.api.shareProject({params: {id}, body: PROJECT});
const invite = () => owner.api.createInvite({params: {id: 'p'}});

async function expectLimit(allowed, add) {
  for (let count = 0; count < allowed; count++) {
    await add(count);
  }
  await expect(add(allowed)).rejects.toMatchObject({failure: 'limitReached'});
}

test('an account has at most 500 shared projects', () =>
  expectLimit(MAX_PROJECTS, count => share(`p${count}`)));

test('a project has at most 200 open invites', async () => {
  await share('p');
  await expectLimit(200, invite);
});

test('a project has at most 100 members, its owner among them', async () => {
  await share('p');
  await expectLimit(99, async count => {
    const guest = await server.signUp(`guest${count}`);
    await guest.api.joinProject({params: {token: (await invite()).token}});
  });
});

const addMosque = () => owner.api.createMosque({body: MOSQUE});

test('an account creates at most 20 mosques', () => expectLimit(20, addMosque));

test('a mosque has at most 20 admins', async () => {
  const {id} = await addMosque();
  await expectLimit(19, async count => {
    const {email} = await server.signUp(`admin${count}`);
    await owner.api.addMosqueAdmin({params: {id}, body: {email}});
  });
});

test('366 days are published at once, and no more', async () => {
  const {id} = await addMosque();
  const publish = last =>
    owner.api.publishMosqueDays({
      params: {id},
      body: {days: dateRange('2027-01-01', last).map(timetableDay)},
    });
  await expect(publish('2028-01-02')).rejects.toMatchObject({
    failure: 'invalid',
  });
  await expect(publish('2028-01-01')).resolves.toMatchObject({id});
});

test('the 51st session ends the one that was idle longest', async () => {
  const body = {email: owner.email, password: PASSWORD};
  for (let count = 1; count < 50; count++) {
    await server.client().api.signIn({body});
  }
  expect(await owner.api.myMosques({})).toEqual([]);
  await server.client().api.signIn({body});
  await expect(owner.api.myMosques({})).rejects.toMatchObject({
    failure: 'unauthorized',
  });
});

const statusesOf = async (...writes) =>
  (await owner.api.sync(syncOf(...writes))).outcomes.map(each => each.status);

test('a full planner takes nothing more, but its rows can shrink', async () => {
  await statusesOf(taskWrite('t', {notes: 'Long. '.repeat(500)}, 1));
  await server.db.updateTable('space').set({size: 200_000_001}).execute();
  expect(
    await statusesOf(
      taskWrite('new'),
      taskWrite('t', {notes: 'Long. '.repeat(1000)}, 2),
      taskWrite('t', {notes: ''}, 3),
    ),
  ).toEqual(['rejected', 'rejected', 'merged']);
});

test.each([
  ['title', 200, length => 'x'.repeat(length)],
  ['notes', 20_000, length => 'x'.repeat(length)],
  ['offsetMin', 240, Number],
  ['durationMin', 600, Number],
  ['reminderMin', 1440, Number],
])("a task's %s goes up to %i", async (field, limit, valueOf) => {
  const writes = [limit, limit + 1].map(each =>
    taskWrite(`t${each}`, {[field]: valueOf(each)}),
  );
  expect(await statusesOf(...writes)).toEqual(['merged', 'rejected']);
});

test.each([
  ['too many writes', MAX_WRITES + 1, '', 'invalid'],
  ['more than 2 MiB', 110, 'x'.repeat(20_000), 'tooLarge'],
])('a sync with %s is refused whole', async (_name, length, notes, failure) => {
  const writes = Array.from({length}, (_, at) => taskWrite(`t${at}`, {notes}));
  await expect(owner.api.sync(syncOf(...writes))).rejects.toMatchObject({
    failure,
  });
  expect((await owner.api.sync(syncOf())).updates).toEqual([]);
});
