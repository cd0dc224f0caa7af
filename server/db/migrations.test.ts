import {copyFileSync, readFileSync} from 'node:fs';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import {SENT_KINDS} from '../../src/model/api/sync';
import {FORMAT_VERSION} from '../../src/model/kind';
import {scratchFile} from '../../src/services/db/drivers/testing/scratchFile';
import {
  openDevice,
  serverText,
  syncAll,
} from '../../src/services/sync/testing/openDevice';
import {
  FROZEN_VERSIONS,
  fixturesOf,
} from '../../src/store/backup/testing/frozenVersions';
import {version1Device} from '../../src/store/backup/testing/version1Device';
import {
  POSTGRES_URL,
  newPostgresDatabase,
  startTestServer,
} from '../testing/testServer';
import {openPostgres} from './postgres';
import {openSqlite} from './sqlite';

const now = () => Date.parse('2027-01-06T13:00:00+01:00');

/** Each gives a copy of what version 1 wrote, and a way to make a write to a table fail. */
const DATABASES = {
  async SQLite() {
    const file = scratchFile();
    copyFileSync(`${__dirname}/fixtures/v1.sqlite`, file);
    const run = async sql => new Sqlite(file).exec(sql).close();
    return {
      file,
      run,
      open: () => openSqlite(file),
      cutOffAt: (event, table) =>
        run(
          `create trigger cut before ${event} on ${table} begin select raise(abort, 'Killed'); end`,
        ),
      mend: () => run('drop trigger cut'),
    };
  },
  async PostgreSQL() {
    const url = await newPostgresDatabase();
    async function run(sql) {
      const client = new pg.Client(url);
      await client.connect();
      await client.query(sql).finally(() => client.end());
    }
    await run(readFileSync(`${__dirname}/fixtures/v1.postgres.sql`, 'utf8'));
    return {
      run,
      open: () => openPostgres(url, () => undefined),
      cutOffAt: (event, table) =>
        run(`create function cut() returns trigger language plpgsql as 'begin raise ''Killed''; end';
          create trigger cut before ${event} on ${table} execute function cut()`),
      mend: () => run('drop function cut cascade'),
    };
  },
};

let server;
afterEach(() => server?.close());

const start = async database =>
  (server = await startTestServer({now, storage: await database.open()}));

async function signedIn(name) {
  const device = await openDevice(server, {now});
  await device.signIn(name, true);
  expect(await device.sync()).toBeNull();
  return device;
}

async function expectWhole() {
  const [owner, member, removed] = [
    await signedIn('owner'),
    await signedIn('member'),
    await signedIn('removed'),
  ];
  expect(owner.state.sync.unreadable).toBe(0);
  expect(await owner.ids('task')).toEqual([
    'changed',
    'edited',
    'moved',
    'shared',
    'weekly',
  ]);
  expect(await owner.task('weekly')).toMatchObject({
    repeat: {unit: 'week', weekdays: [5]},
  });
  for (const kind of [
    'project',
    'milestone',
    'checklistItem',
    'timeEntry',
    'practice',
    'pastPlan',
    'dayReview',
  ]) {
    expect([kind, (await owner.ids(kind)).length]).toEqual([kind, 1]);
  }
  expect(await member.all('task')).toMatchObject([
    {id: 'shared', notes: 'For twelve'},
  ]);
  expect(await member.api.listNotices({})).toMatchObject([{taskId: 'shared'}]);
  expect(await removed.ids('task')).toEqual([]);
  expect(await owner.api.listInvites({params: {id: 'p'}})).toHaveLength(1);
  const [{id}] = await owner.api.myMosques({});
  expect(
    await owner.api.getMosqueDays({params: {id}, query: {month: '2027-01'}}),
  ).toHaveLength(1);
  expect(await serverText(server)).not.toContain('Erase this');
}

describe.each(POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'])(
  'a version 1 database on %s',
  name => {
    test('opens whole', async () => {
      await start(await DATABASES[name]());
      await expectWhole();
    });

    test.each([
      ['the tables are changed', 'insert', 'kysely_migration'],
      ['the records are upgraded', 'update of size', 'space'],
    ])(
      'opens whole after its migration was cut off once %s',
      async (_when, event, table) => {
        const database = await DATABASES[name]();
        await database.cutOffAt(event, table);
        await expect(database.open()).rejects.toMatchObject({
          message: 'Killed',
        });
        await database.mend();
        await start(database);
        await expectWhole();
      },
    );

    test('is refused once a later version has upgraded it', async () => {
      const database = await DATABASES[name]();
      await (await database.open()).close();
      await database.run(`update format set version = ${FORMAT_VERSION + 1}`);
      await expect(database.open()).rejects.toThrow('update the server');
    });
  },
);

// Version 1's server holds another planner than its backup, and has its own tests.
for (const version of FROZEN_VERSIONS.slice(1)) {
  test(`a version ${version} database gives a new device the whole planner`, async () => {
    const file = scratchFile();
    copyFileSync(`${__dirname}/fixtures/v${version}.sqlite`, file);
    await start({open: () => openSqlite(file)});
    const owner = await signedIn('owner');
    const {data} = JSON.parse(
      readFileSync(`${fixturesOf(version)}.json`, 'utf8'),
    );
    expect(owner.state.sync.unreadable).toBe(0);
    for (const kind of SENT_KINDS.filter(each => each in data)) {
      const ids = data[kind].filter(row => !row.deleted).map(row => row.id);
      expect([kind, await owner.ids(kind)]).toEqual([kind, ids.sort()]);
    }
  });
}

test('a version 1 device stays signed in, and its unsent changes are sent', async () => {
  await start(await DATABASES.SQLite());
  const phone = await openDevice(server, {now, ...(await version1Device())});
  expect(phone.state.planner.owner).toMatchObject({
    email: 'owner@example.org',
    planner: true,
  });
  const [tablet, member] = [await signedIn('owner'), await signedIn('member')];
  await syncAll(phone, tablet, member);

  expect(phone.state.sync).toMatchObject({pending: 0, rejected: 0, lost: []});
  expect(await tablet.task('edited')).toMatchObject({
    title: 'Renamed offline',
    notes: 'First line\nSecond line',
  });
  expect(await tablet.task('changed')).toMatchObject({repeat: {unit: 'day'}});
  expect(await tablet.all('prayerLog')).toMatchObject([{status: 'jamaa'}]);
  expect(await tablet.all('timeEntry')).toMatchObject([
    {keptTitle: 'Task deleted'},
  ]);
  expect(await tablet.ids('task')).toEqual(await phone.ids('task'));
  expect(await member.ids('task')).toEqual(['shared', 'unsent']);
});

test("a deleted task's text is in none of the database's files", async () => {
  const database = await DATABASES.SQLite();
  await start(database);
  const owner = await signedIn('owner');
  const notes = 'Confidential. '.repeat(1000);
  await owner.addTask('t', {title: 'Confidential', notes});
  await owner.sync();
  await owner.edit('t', {deleted: true});
  await owner.sync();
  await server.close();
  expect(readFileSync(database.file, 'latin1')).not.toMatch(
    /Confidential|Erase this/,
  );
});
