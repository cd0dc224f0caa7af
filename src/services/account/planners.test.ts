import fc from 'fast-check';
import {PASSWORD, startTestServer} from '../../../server/testing/testServer';
import {BERLIN} from '../../domain/testing/builders';
import {upsert} from '../../model/change';
import {KINDS} from '../../model/entities';
import {FORMAT_VERSION} from '../../model/kind';
import {defaultSettings} from '../../model/settings';
import {anyData} from '../../store/backup/testing/arbitraries';
import {version1Device} from '../../store/backup/testing/version1Device';
import {DRIVERS} from '../db/drivers/testing/drivers';
import {insertRows} from '../db/engine/tables';
import {readTables} from '../db/engine/wholeTables';
import {readSettings, storeSettings} from '../storedSettings';
import {openDevice, serverText, syncAll} from '../sync/testing/openDevice';

const DATE = '2027-01-12';
const review = grateful =>
  upsert(
    'dayReview',
    {id: DATE, date: DATE, grateful: '', plan: ''},
    {grateful},
  );

let server, phone;
beforeEach(async () => {
  server = await startTestServer();
  phone = await openDevice(server);
});
afterEach(() => server.close());

async function writeAs(name) {
  await phone.addTask(`task of ${name}`);
  await phone.write(review(`diary of ${name}`));
}
const shown = async (device = phone) => [
  ...(await device.ids('task')),
  ...(await device.all('dayReview')).map(each => each.grateful),
];
const own = name => [`task of ${name}`, `diary of ${name}`];

async function onServer(name) {
  const fresh = await openDevice(server);
  await fresh.signIn(name, true);
  await fresh.sync();
  return shown(fresh);
}

test('signing in uploads nothing until the planner is synced', async () => {
  await writeAs('a');
  await phone.signUp('a');
  await phone.edit('task of a', {projectId: 'own'});
  await phone.sync();
  expect(await serverText(server)).toBe('');
  await phone.cloud.syncPlanner(true);
  await phone.sync();
  expect(await onServer('a')).toEqual(own('a'));
});

test.each([false, true])(
  'a second account gets a planner of its own (the first syncs: %s)',
  async syncs => {
    await phone.signUp('a', syncs);
    await writeAs('a');
    await phone.cloud.signOut();

    await phone.signUp('b', true);
    expect(await shown()).toEqual([]);
    await phone.sync();
    await writeAs('b');
    await phone.cloud.signOut();

    await phone.signIn('a');
    await phone.sync();
    expect(await shown()).toEqual(own('a'));
    expect(await onServer('a')).toEqual(syncs ? own('a') : []);

    await phone.signIn('b');
    await phone.sync();
    expect(await shown()).toEqual(own('b'));
    expect(await onServer('b')).toEqual(own('b'));
  },
);

test('sync resumes after signing out and in again, also across a restart', async () => {
  await phone.signUp('a', true);
  await writeAs('a');
  await phone.cloud.signOut();
  await phone.restart();
  await phone.signIn('a');
  expect(phone.state).toMatchObject({
    account: {planner: true},
    sync: {pending: 2},
  });
  await phone.sync();
  expect(await onServer('a')).toEqual(own('a'));
});

test.each(DRIVERS)(
  'every kind of row is put aside and comes back as it was, with %s',
  async (_name, open) => {
    phone = await openDevice(server, {db: await open()});
    await phone.signUp('a');
    const [data] = fc.sample(anyData, 1);
    await phone.db.batch(
      KINDS.flatMap(kind =>
        insertRows(
          kind,
          data[kind].map(row => ({
            row,
            stamps: row.stamps,
            dirty: {deleted: 1},
          })),
        ),
      ),
    );
    const everything = () => readTables(phone.db, FORMAT_VERSION);
    const before = await everything();
    await phone.signUp('b');
    expect(Object.values(await everything()).flat()).toEqual([]);
    await phone.signIn('a');
    expect(await everything()).toEqual(before);
  },
);

describe('settings and drafts', () => {
  const settings = {
    ...defaultSettings('de'),
    place: BERLIN,
    onboarded: true,
    weeklyGoalMin: 600,
  };
  const values = async () => ({
    goal: (await readSettings(phone.storage, 'en')).weeklyGoalMin,
    drafts: await phone.storage.getItem('drafts'),
    rows: await shown(),
  });
  const FIRST = {goal: 600, drafts: 'drafts of a', rows: own('a')};
  const SECOND = {goal: 0, drafts: null, rows: []};

  beforeEach(async () => {
    await phone.signUp('a');
    await writeAs('a');
    await storeSettings(phone.storage, settings);
    await phone.storage.setItem('drafts', 'drafts of a');
    await phone.cloud.signOut();
  });

  test('go with their planner, and a new one starts at the same place', async () => {
    await phone.signUp('b');
    expect(await values()).toEqual(SECOND);
    expect(await readSettings(phone.storage, 'en')).toMatchObject({
      place: BERLIN,
      locale: 'de',
      onboarded: true,
    });
    await phone.signIn('a');
    expect(await values()).toEqual(FIRST);
  });

  test.each([1, 2])(
    'a kill after batch %i of a switch mixes nothing up',
    async batches => {
      let left = batches;
      phone.afterBatch = () => --left === 0 && phone.kill();
      await expect(phone.signUp('b', true)).rejects.toThrow('Killed');
      await phone.restart();
      expect([await values(), phone.state.account]).toEqual([SECOND, null]);
      await phone.signIn('a');
      expect(await values()).toEqual(FIRST);
    },
  );

  test('are erased with the planner, on request', async () => {
    await phone.cloud.signOutAndRemove();
    expect(await values()).toEqual(SECOND);
    expect(await readSettings(phone.storage, 'en')).toMatchObject({
      place: null,
      locale: 'de',
    });
    expect(phone.state).toMatchObject({planner: {owner: null}, aside: []});
  });
});

describe('a planner that was put aside', () => {
  beforeEach(async () => {
    await phone.signUp('a', true);
    await writeAs('a');
    await phone.sync();
    await phone.signUp('b', true);
    await writeAs('b');
    await phone.sync();
  });

  test('can be reopened, which signs the other account out', async () => {
    await phone.cloud.reopen(phone.state.aside[0]);
    expect(await shown()).toEqual(own('a'));
    expect(phone.state).toMatchObject({
      account: null,
      aside: [{owner: {name: 'b'}}],
    });
    await phone.sync();
    expect(await onServer('b')).toEqual(own('b'));
  });

  test('is uploaded to another account only when that takes it over', async () => {
    await phone.cloud.takeOver(phone.state.aside[0]);
    await phone.sync();
    expect(await onServer('b')).toEqual(
      expect.arrayContaining(['task of a', 'task of b']),
    );
    expect(await onServer('a')).toEqual(own('a'));
  });

  test('can be removed, with its tables', async () => {
    await phone.cloud.removeAside(phone.state.aside[0]);
    expect(
      await phone.db.query(
        "SELECT name FROM sqlite_master WHERE name LIKE 'aside_%'",
      ),
    ).toEqual([]);
    expect([phone.state.aside, await shown()]).toEqual([[], own('b')]);
  });
});

test.each(['is taken over', 'loses its account'])(
  "a synced planner that %s adds its review to the next account's of that day",
  async event => {
    const tablet = await openDevice(server);
    await tablet.signUp('b', true);
    await tablet.write(review('diary of b'));
    await phone.signUp('a', true);
    await phone.write(review('diary of a'));
    await syncAll(phone, tablet);
    if (event === 'loses its account') {
      await phone.cloud.deleteAccount(PASSWORD);
    }
    await phone.signIn('b', true);
    if (event === 'is taken over') {
      await phone.cloud.takeOver(phone.state.aside[0]);
    }
    await syncAll(phone, tablet);
    for (const device of [phone, tablet]) {
      const [text] = await shown(device);
      expect(text.split(/\n+/).sort()).toEqual(['diary of a', 'diary of b']);
    }
  },
);

test('what was written with no account is put aside when an earlier planner returns', async () => {
  await phone.signUp('a');
  await writeAs('a');
  await phone.signUp('b');
  await phone.cloud.signOutAndRemove();
  await writeAs('a guest');
  await phone.signIn('a');
  expect(await shown()).toEqual(own('a'));
  await phone.cloud.reopen(phone.state.aside[0]);
  expect(await shown()).toEqual(own('a guest'));
});

test.each(['signed out', 'signed in as another'])(
  "a planner that version 1 left %s stays its owner's",
  async state => {
    const {token, userId, email, name} = await server.signUp('b');
    const stores = await version1Device();
    const account =
      state === 'signed out' ? null : {userId, email, name, planner: false};
    await stores.storage.setItem('account', JSON.stringify({account}));
    await stores.keychain.setItem('app.prayerdayplanner.session', token);
    phone = await openDevice(server, stores);
    if (!account) {
      await phone.signIn('b', true);
    }
    await phone.sync();
    expect([await shown(), await serverText(server)]).toEqual([[], '']);
    expect(phone.state.aside).toMatchObject([
      {owner: {email: 'owner@example.org'}},
    ]);
  },
);

test('a reply for the first account is not stored for the second', async () => {
  const tablet = await openDevice(server);
  await phone.signUp('a', true);
  await tablet.signIn('a', true);
  await tablet.addTask('late');
  await tablet.sync();
  phone.line.beforeReply = async () => {
    phone.line.beforeReply = undefined;
    await phone.signUp('b', true);
  };
  await phone.sync();
  expect([phone.state.account.name, await shown()]).toEqual(['b', []]);
});

test('before an account is deleted, a device that does not sync can fetch its planner', async () => {
  const tablet = await openDevice(server);
  await tablet.signUp('a', true);
  expect(await tablet.api.readAccount({})).toEqual({hasPlanner: false});
  await tablet.addTask('on the server');
  await phone.addTask('never sent');
  await phone.signIn('a', false);
  await syncAll(tablet, phone);
  expect(await phone.api.readAccount({})).toEqual({hasPlanner: true});

  await phone.cloud.fetchPlanner();
  expect(await serverText(server)).not.toContain('never sent');
  await phone.cloud.deleteAccount(PASSWORD);
  expect(await serverText(server)).toBe('');
  await phone.signUp('b', true);
  await phone.sync();
  expect(await onServer('b')).toEqual(['never sent', 'on the server']);
});

describe('the token', () => {
  const KEY = 'app.prayerdayplanner.session';
  beforeEach(() => phone.signUp('a', true));

  test('is in the keychain alone, and goes with signing out', async () => {
    const token = await phone.keychain.getItem(KEY);
    expect(await phone.storage.getItem('account')).not.toContain(token);
    await phone.sync();
    const answered = new Promise(resolve => (phone.line.beforeReply = resolve));
    await phone.cloud.signOut();
    expect(await phone.keychain.getItem(KEY)).toBeNull();
    await answered;
    await expect(server.client(token).api.myMosques({})).rejects.toMatchObject({
      failure: 'unauthorized',
    });
  });

  test('is asked for again if the keychain was locked at launch', async () => {
    jest
      .spyOn(phone.keychain, 'getItem')
      .mockRejectedValueOnce(new Error('Locked'));
    await phone.restart();
    expect(phone.state).toMatchObject({account: {name: 'a'}, expired: null});
    expect(await phone.sync()).toBeNull();
  });
});
