import {MAX_PROJECTS, MAX_WRITES} from '../src/model/api/sync';
import {PROJECT, syncOf, taskWrite} from './testing/samples';
import {startTestServer} from './testing/testServer';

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
