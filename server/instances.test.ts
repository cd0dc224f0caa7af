import {get} from 'node:http';
import {STREAM_URL} from '../src/model/api/notices';
import {failureOf} from '../src/services/api/apiError';
import {createEventReader} from '../src/services/api/eventStream';
import {MAX_STREAMS} from './notices/streams';
import {PROJECT, syncOf, taskWrite} from './testing/samples';
import {PASSWORD, startTestServer} from './testing/testServer';

const params = {id: 'p'};
let first, second, owner, member, address;

/** On PostgreSQL these are two instances, and on SQLite the same one. */
beforeEach(async () => {
  first = await startTestServer();
  const {databaseUrl} = first;
  second = databaseUrl ? await startTestServer({databaseUrl}) : first;
  address = await second.app.listen({port: 0, host: '127.0.0.1'});
  owner = await first.signUp('owner');
  member = await second.signUp('member');
  await owner.api.shareProject({params, body: PROJECT});
  await member.api.joinProject({
    params: await owner.api.createInvite({params}),
  });
  await member.api.registerDevice({});
});
afterEach(() =>
  Promise.all([...new Set([first, second])].map(each => each.close())),
);

function listen({token}) {
  const events = [];
  const read = createEventReader();
  const headers = {authorization: `Bearer ${token}`};
  get(address + STREAM_URL, {headers, agent: false}, response => {
    response.setEncoding('utf8').on('data', text => events.push(...read(text)));
    response.on('error', () => undefined);
  });
  /** Waits for that many events of the type, and gives them all. */
  return async (type, count = 1) => {
    const found = () => events.filter(event => event.type === type);
    while (found().length < count) {
      await new Promise(resolve => setTimeout(resolve, 10));
    }
    return found();
  };
}

const assign = (id, fields = {}, at = 1000) =>
  owner.api.sync(
    syncOf(
      taskWrite(id, {projectId: 'p', assigneeId: member.userId, ...fields}, at),
    ),
  );

test('of people racing for one invite, one joins', async () => {
  const invite = await owner.api.createInvite({params});
  const people = await Promise.all(
    [0, 1, 2, 3, 4, 5].map(at => (at % 2 ? first : second).signUp(`p${at}`)),
  );
  const join = person =>
    person.api.joinProject({params: invite}).then(() => 'ok', failureOf);
  const outcomes = await Promise.all(people.map(join));
  expect([...outcomes].sort()).toEqual([
    ...Array(5).fill('inviteExpired'),
    'ok',
  ]);
  // Trying again after a lost reply changes nothing.
  expect(await Promise.all(people.map(join))).toEqual(outcomes);
  const reply = await second.app.inject({
    method: 'POST',
    url: `/invites/${invite.token}/join`,
    headers: {authorization: `Bearer ${member.token}`},
  });
  expect([reply.statusCode, reply.json().message]).toEqual([
    410,
    'Invite expired',
  ]);
});

test("a member's look at an invite does not use it up", async () => {
  const invite = await owner.api.createInvite({params});
  expect(await owner.api.joinProject({params: invite})).toMatchObject({
    joined: true,
  });
  const guest = await second.signUp('guest');
  expect(await guest.api.readInvite({params: invite})).toEqual({
    projectId: 'p',
    name: 'Iftar',
    color: PROJECT.color,
    ownerName: 'owner',
    joined: false,
  });
});

test('a reader misses no row while many write at once', async () => {
  let writing = true;
  const seen = new Set();
  const reading = (async () => {
    for (let page = {cursors: []}, last = false; !last;) {
      const wasWriting = writing;
      page = await member.api.sync({
        body: {...syncOf().body, planner: false, cursors: page.cursors},
      });
      page.updates
        .filter(({kind}) => kind === 'task')
        .forEach(({id}) => seen.add(id));
      last = !wasWriting && !page.more;
    }
  })();
  const write = async lane => {
    const {api} = (lane % 2 ? first : second).client(owner.token);
    for (let count = 0; count < 15; count++) {
      await api.sync(syncOf(taskWrite(`${lane}-${count}`, {projectId: 'p'})));
    }
  };
  await Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(write));
  writing = false;
  await reading;
  expect(seen.size).toBe(120);
});

test('odd characters in ids and texts come back as they were sent', async () => {
  const odd = 'a\0\ud800"\'%🕌';
  await assign(odd, {title: odd});
  const {updates} = await member.api.sync(syncOf());
  expect(updates.at(-1)).toMatchObject({id: odd, row: {title: odd}});
});

test('a connected member is told of changes and of an assignment', async () => {
  const events = listen(member);
  await events('changed');
  await assign('t');
  await events('changed', 2);
  expect(await events('assignment')).toMatchObject([
    {
      notice: {
        taskId: 't',
        title: 'Task t',
        projectName: 'Iftar',
        assignerName: 'owner',
      },
    },
  ]);
});

test('a notice is kept until each registered device has confirmed it', async () => {
  const tablet = await first
    .client()
    .api.signIn({body: {email: member.email, password: PASSWORD}});
  await first.client(tablet.token).api.registerDevice({});
  await assign('t');
  const [{notice}] = await listen(member)('assignment');
  await owner.api.confirmNotices({body: {ids: [notice.id]}});
  expect(await listen(member)('assignment')).toMatchObject([{notice}]);
  await member.api.confirmNotices({body: {ids: [notice.id]}});
  await assign('u');
  expect(await listen(member)('assignment')).toMatchObject([
    {notice: {taskId: 'u'}},
  ]);
  expect(await listen(tablet)('assignment', 2)).toHaveLength(2);
});

test('only a new assignment to another member makes a notice', async () => {
  const stranger = await first.signUp('stranger');
  await Promise.all([owner, stranger].map(each => each.api.registerDevice({})));
  await assign('replayed');
  await assign('replayed');
  await assign('replayed', {title: 'Renamed'}, 2000);
  await assign('inherited', {}, 0);
  await assign('done', {status: 'done'});
  await assign('private', {projectId: null});
  await assign('self', {assigneeId: owner.userId});
  await assign('outsider', {assigneeId: stranger.userId});
  const kept = () => first.db.selectFrom('assignment').select('data').execute();
  expect(await kept()).toEqual([
    {data: expect.stringContaining('Task replayed')},
  ]);
  await member.api.removeMember({params: {...params, userId: member.userId}});
  expect(await kept()).toEqual([]);
});

test('a notice waits for a member who is signed out, and is announced once', async () => {
  await member.api.signOut({});
  await assign('t');
  const signIn = async () => {
    const body = {email: member.email, password: PASSWORD};
    const {api} = first.client((await first.client().api.signIn({body})).token);
    await api.registerDevice({});
    return api;
  };
  const phone = await signIn();
  const notices = await phone.listNotices({});
  expect(notices).toMatchObject([{taskId: 't'}]);
  await phone.confirmNotices({body: {ids: [notices[0].id]}});
  expect(await phone.listNotices({})).toEqual([]);
  expect(await (await signIn()).listNotices({})).toEqual([]);
});

test.each([
  {deleted: true},
  {status: 'done'},
  {assigneeId: null},
  {projectId: null},
])('a notice is withdrawn once the task has %j', async set => {
  await assign('t');
  const write = {
    kind: 'task',
    id: 't',
    set: {projectId: 'p', ...set},
    updatedAt: 2000,
  };
  await owner.api.sync(syncOf(write));
  expect(await member.api.listNotices({})).toEqual([]);
});

test('of 500 streams that one user opens at once, the stated number stay open', async () => {
  const headers = {authorization: `Bearer ${member.token}`};
  let ended = 0;
  const open = () =>
    new Promise(resolve =>
      get(address + STREAM_URL, {headers, agent: false}, response => {
        response.on('end', () => ended++).on('error', () => undefined);
        response.once('data', resolve);
      }),
    );
  await Promise.all(Array.from({length: 500}, open));
  while (ended < 500 - MAX_STREAMS) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
  await member.api.listNotices({});
  expect(ended).toBe(500 - MAX_STREAMS);
});

test('an owner cannot leave, and their account takes its projects along', async () => {
  await expect(
    owner.api.removeMember({params: {...params, userId: owner.userId}}),
  ).rejects.toMatchObject({failure: 'ownerStays'});
  await owner.api.deleteAccount({body: {password: PASSWORD}});
  expect((await member.api.sync(syncOf())).cursors).toMatchObject([
    {space: null, at: 0},
  ]);
});
