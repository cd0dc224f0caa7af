import {STREAM_URL} from '../src/model/api/notices';
import {ROUTES} from '../src/model/api/routes';
import {failureOf} from '../src/services/api/apiError';
import {
  MOSQUE,
  PROJECT,
  sampleEntry,
  syncOf,
  taskWrite,
  timetableDay,
} from './testing/samples';
import {PASSWORD, startTestServer} from './testing/testServer';

const ROLES = ['anonymous', 'stranger', 'removed', 'member', 'owner', 'admin'];
const params = {id: 'p'};

/** A project with an owner, two members and an ex-member, and a mosque. */
async function setUp() {
  const server = await startTestServer();
  const people = {anonymous: server.client()};
  for (const name of [...ROLES.slice(1), 'other']) {
    people[name] = await server.signUp(name);
  }
  const {owner, admin, removed, other} = people;
  const invite = () => owner.api.createInvite({params});
  await owner.api.shareProject({params, body: PROJECT});
  for (const name of ['member', 'removed', 'other']) {
    await people[name].api.joinProject({params: await invite()});
  }
  await owner.api.removeMember({params: {...params, userId: removed.userId}});
  const mosque = {id: (await admin.api.createMosque({body: MOSQUE})).id};
  await admin.api.addMosqueAdmin({params: mosque, body: {email: other.email}});
  return {server, people, mosque, invite: await invite()};
}

const everyone = outcome => ROLES.map(() => outcome);
const signedIn = (...outcomes) => ['unauthorized', ...outcomes];
const anyAccount = signedIn(...everyone('ok').slice(1));
const adminOnly = signedIn(...everyone('forbidden').slice(2), 'ok');
const ownerOnly = signedIn(
  'notFound',
  'notFound',
  'forbidden',
  'ok',
  'notFound',
);
const guess = {email: 'owner@example.org', password: 'not the password'};

/** For each route, its input and the outcome for each role, in their order. */
const TABLE = {
  health: [() => ({}), everyone('ok')],
  signUp: [() => ({body: guess}), everyone('emailTaken')],
  signIn: [() => ({body: guess}), everyone('wrongCredentials')],
  recover: [
    () => ({body: {...guess, recoveryCode: 'AAAA'}}),
    everyone('wrongCredentials'),
  ],
  changePassword: [
    () => ({body: {password: PASSWORD, newPassword: PASSWORD}}),
    anyAccount,
  ],
  renewRecoveryCode: [() => ({body: {password: PASSWORD}}), anyAccount],
  readAccount: [() => ({}), anyAccount],
  signOut: [() => ({}), anyAccount],
  deleteAccount: [() => ({body: {password: PASSWORD}}), anyAccount],
  searchMosques: [() => ({query: {q: 'berlin'}}), everyone('ok')],
  getMosque: [w => ({params: w.mosque}), everyone('ok')],
  getMosqueDays: [
    w => ({params: w.mosque, query: {month: '2027-01'}}),
    everyone('ok'),
  ],
  myMosques: [() => ({}), anyAccount],
  createMosque: [() => ({body: MOSQUE}), anyAccount],
  updateMosque: [w => ({params: w.mosque, body: MOSQUE}), adminOnly],
  publishMosqueDays: [
    w => ({params: w.mosque, body: {days: [timetableDay('2027-01-15')]}}),
    adminOnly,
  ],
  // Only its last admin removes a mosque, and this one has two.
  deleteMosque: [
    w => ({params: w.mosque}),
    signedIn(...everyone('forbidden').slice(1)),
  ],
  getMosqueAdmins: [w => ({params: w.mosque}), adminOnly],
  addMosqueAdmin: [
    w => ({params: w.mosque, body: {email: guess.email}}),
    adminOnly,
  ],
  removeMosqueAdmin: [
    w => ({params: {...w.mosque, userId: w.people.other.userId}}),
    adminOnly,
  ],
  shareProject: [
    () => ({params, body: PROJECT}),
    signedIn(
      'projectTaken',
      'projectTaken',
      'projectTaken',
      'ok',
      'projectTaken',
    ),
  ],
  createInvite: [() => ({params}), ownerOnly],
  listInvites: [() => ({params}), ownerOnly],
  revokeInvite: [() => ({params: {...params, inviteId: 'i'}}), ownerOnly],
  readInvite: [w => ({params: w.invite}), anyAccount],
  joinProject: [
    w => ({params: w.invite}),
    signedIn('ok', ...everyone('inviteExpired').slice(2)),
  ],
  removeMember: [
    w => ({params: {...params, userId: w.people.other.userId}}),
    ownerOnly,
  ],
  registerDevice: [() => ({}), anyAccount],
  listNotices: [() => ({}), anyAccount],
  confirmNotices: [() => ({body: {ids: ['n']}}), anyAccount],
  sync: [() => syncOf(), anyAccount],
};

let world;
beforeEach(async () => (world = await setUp()));
afterEach(() => world.server.close());

test.each(Object.keys(ROUTES))('who may call %s', async name => {
  const [input, expected] = TABLE[name];
  const outcomes = [];
  for (const role of ROLES) {
    outcomes.push(
      await world.people[role].api[name](input(world)).then(
        () => 'ok',
        failureOf,
      ),
    );
  }
  expect(outcomes).toEqual(expected);
});

test('the stream needs a session', async () => {
  expect((await world.server.app.inject(STREAM_URL)).statusCode).toBe(401);
});

describe('through /sync', () => {
  const log = status => ({
    kind: 'prayerLog',
    id: '2027-01-15/fajr',
    set: {date: '2027-01-15', prayer: 'fajr', status, deleted: false},
    updatedAt: Date.now(),
  });
  const item = (id, taskId) => ({
    kind: 'checklistItem',
    id,
    set: {taskId, text: id, done: false, order: 0, deleted: false},
    updatedAt: Date.now(),
  });
  const pull = async role =>
    (await world.people[role].api.sync(syncOf())).updates;
  const rowsOf = updates =>
    updates.filter(update => update.kind !== 'member').map(update => update.id);

  beforeEach(() =>
    world.people.owner.api.sync(
      syncOf(
        taskWrite('shared', {projectId: 'p'}, 1000),
        item('step', 'shared'),
        taskWrite('private', {}, 1000),
        log('missed'),
        {
          kind: 'timeEntry',
          id: 'e',
          set: {...sampleEntry('e', 'shared'), deleted: false},
          updatedAt: 1,
        },
      ),
    ),
  );

  test.each([
    ['stranger', []],
    ['removed', []],
    ['admin', []],
    ['member', ['p', 'shared', 'step']],
    ['owner', ['private', '2027-01-15/fajr', 'e', 'p', 'shared', 'step']],
  ])('the %s reads %j, whatever cursors they name', async (role, ids) => {
    const cursors = [
      {space: 'p', at: 0},
      {space: `planner/${world.people.owner.userId}`, at: 0},
    ];
    const {updates} = await world.people[role].api.sync({
      body: {...syncOf().body, cursors},
    });
    expect(rowsOf(updates)).toEqual(ids);
  });

  const attempts = () => [
    taskWrite('private', {title: 'Changed'}),
    item('planted', 'private'),
    log('jamaa'),
    {
      kind: 'project',
      id: 'p',
      set: {name: 'Changed', ownerId: 'me', deleted: true},
      updatedAt: Date.now(),
    },
  ];

  test.each(['stranger', 'removed', 'admin'])(
    'the %s changes and learns nothing',
    async role => {
      const before = await pull('owner');
      for (const cursors of [[], [{space: 'p', at: 0}]]) {
        const writes = [
          item('step', 'shared'),
          {
            kind: 'task',
            id: 'shared',
            set: {projectId: null},
            updatedAt: Date.now(),
          },
          taskWrite('shared', {projectId: 'p', title: 'Changed'}),
          taskWrite('new', {projectId: 'p', title: 'Changed'}),
          ...attempts(),
        ];
        const reply = await world.people[role].api.sync({
          body: {...syncOf(...writes).body, cursors},
        });
        expect(JSON.stringify(reply)).not.toMatch(/Task |Iftar|missed/);
      }
      expect(await pull('owner')).toEqual(before);
    },
  );

  test('a member writes tasks, but neither the project nor what is personal', async () => {
    const before = await pull('owner');
    const {api} = world.people.member;
    await api.sync(syncOf(...attempts()));
    expect(await pull('owner')).toEqual(before);
    await api.sync(
      syncOf(taskWrite('shared', {projectId: 'p', title: 'Changed'})),
    );
    expect((await pull('owner')).at(-2)).toMatchObject({
      row: {title: 'Changed'},
    });
  });

  test.each(['member', 'placePeriod', 'mosqueDay'])(
    'nobody writes a %s',
    async kind => {
      const write = {kind, id: 'x', set: {projectId: 'p'}, updatedAt: 1};
      await expect(
        world.people.owner.api.sync(syncOf(write)),
      ).rejects.toMatchObject({failure: 'invalid'});
    },
  );

  test.each(['stranger', 'member'])(
    'the %s cannot remove anyone by naming a removal',
    async role => {
      const {owner, other} = world.people;
      const removals = [owner, other].map(({userId}) => ({
        projectId: 'p',
        userId,
        at: Date.now() + 1000,
        proof: 'A'.repeat(43),
      }));
      const before = await pull('other');
      await world.people[role].api.sync({body: {...syncOf().body, removals}});
      expect(await pull('other')).toEqual(before);
    },
  );

  test('the owner cannot hand over or unshare a project by a write', async () => {
    const {owner, member} = world.people;
    const set = {ownerId: member.userId, shared: false};
    const {outcomes} = await owner.api.sync(
      syncOf({kind: 'project', id: 'p', set, updatedAt: Date.now() + 1000}),
    );
    expect(outcomes[0].update.row).toMatchObject({
      ownerId: owner.userId,
      shared: true,
    });
  });
});
