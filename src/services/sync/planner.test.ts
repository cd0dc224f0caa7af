import {sampleTask} from '../../../server/testing/samples';
import {startTestServer} from '../../../server/testing/testServer';
import {DAY, MINUTE} from '../../domain/time/dates';
import {basisOf} from '../../domain/prayer/history';
import {BERLIN} from '../../domain/testing/builders';
import {create, remove, upsert} from '../../model/change';
import {defaultSettings} from '../../model/settings';
import {readErrorLog} from '../errorLog';
import {openDevice, serverText, syncAll} from './testing/openDevice';

let clock, server, a, b;
const now = () => clock;

beforeEach(async () => {
  clock = Date.parse('2027-01-12T10:00:00+01:00');
  server = await startTestServer({now});
  [a, b] = [await openDevice(server, {now}), await openDevice(server, {now})];
  await a.signUp('one', true);
  await b.signIn('one', true);
  await a.addTask('t');
  await syncAll(a, b);
  clock += MINUTE;
});
afterEach(() => server.close());

async function expectOnBoth(kind, rows) {
  expect(await a.all(kind)).toMatchObject(rows);
  expect(await b.all(kind)).toEqual(await a.all(kind));
}

const fajr = status => {
  const log = {
    id: '2027-01-12/fajr',
    date: '2027-01-12',
    prayer: 'fajr',
    status,
  };
  return upsert('prayerLog', log, {status});
};

describe('two devices of one account', () => {
  test('a rename and a tick made offline both survive', async () => {
    await a.edit('t', {title: 'Renamed'});
    clock += MINUTE;
    await b.edit('t', {status: 'done'});
    await syncAll(b, a);
    await expectOnBoth('task', [{title: 'Renamed', status: 'done'}]);
  });

  test('both store the same occurrence, and the tick is kept', async () => {
    const base = sampleTask('s@2027-01-12', {seriesId: 's'});
    await a.write(upsert('task', base, {status: 'done'}));
    clock += MINUTE;
    await b.write(upsert('task', base, {notes: 'Bring dates'}));
    await syncAll(b, a);
    await expectOnBoth('task', [
      {id: 't'},
      {status: 'done', notes: 'Bring dates'},
    ]);
  });

  test('an edit beats an earlier one from a clock that is a year ahead', async () => {
    a.skewMs = 365 * DAY;
    await a.edit('t', {title: 'From the future'});
    await syncAll(a, b);
    await b.edit('t', {title: 'Later'});
    await syncAll(b, a);
    await expectOnBoth('task', [{title: 'Later'}]);
  });

  test('a deletion stays after a device was away for a month', async () => {
    await a.write(remove('task', 't'));
    await a.sync();
    clock += 30 * DAY;
    await syncAll(b, a);
    await expectOnBoth('task', []);
  });

  test('Fajr marked on both gives one log with the later status', async () => {
    await a.write(fajr('late'));
    clock += MINUTE;
    await b.write(fajr('jamaa'));
    await syncAll(b, a);
    await expectOnBoth('prayerLog', [{status: 'jamaa'}]);
  });

  test.each([0, 10 * MINUTE, 365 * DAY])(
    'a batch whose reply was lost is applied once (clock %i ms ahead)',
    async skewMs => {
      a.skewMs = skewMs;
      await a.edit('t', {title: 'First'});
      a.line.network = 'lossy';
      expect(await a.sync()).toBe('offline');
      await b.sync();
      await b.edit('t', {title: 'Second'});
      await b.sync();
      clock += 20 * MINUTE;
      a.line.network = 'online';
      await syncAll(a, b);
      await expectOnBoth('task', [{title: 'Second'}]);
    },
  );

  test('an edit made while a request is under way is sent too', async () => {
    await a.edit('t', {title: 'First'});
    a.line.beforeReply = () => {
      a.line.beforeReply = undefined;
      return a.edit('t', {title: 'Second'});
    };
    await a.sync();
    await b.sync();
    await expectOnBoth('task', [{title: 'Second'}]);
  });

  test('a large planner goes up and comes down in pages', async () => {
    const tasks = Array.from({length: 1300}, (_, at) =>
      sampleTask(`n${at}`, {notes: at < 120 ? '€'.repeat(20_000) : ''}),
    );
    await a.write(...tasks.map(task => create('task', task)));
    expect(await a.sync()).toBeNull();
    let pages = 0;
    b.line.beforeReply = () => pages++;
    await b.sync();
    expect(pages).toBeGreaterThan(3);
    const summary = async device =>
      (await device.all('task')).map(task => `${task.id} ${task.notes.length}`);
    expect(await summary(b)).toEqual(await summary(a));
  });

  test('requests are full, also where items bring their tasks along', async () => {
    await syncAll(a);
    const ids = Array.from({length: 200}, (_, at) => `n${at}`);
    for (const id of ids) {
      await a.addItem(id, id);
    }
    await a.write(...ids.map(id => create('task', sampleTask(id))));
    const sizes = [];
    a.line.rewriteRequest = json => {
      sizes.push(JSON.parse(json).writes.length);
      return json;
    };
    expect(await a.sync()).toBeNull();
    expect(sizes).toEqual([200, 200]);
    await b.sync();
    expect(await b.ids('checklistItem')).toEqual(await a.ids('checklistItem'));
  });

  test('places and mosque days never leave the device', async () => {
    const basis = basisOf({...defaultSettings('en'), place: BERLIN});
    await a.write(create('placePeriod', {id: 'p', since: 1, basis}));
    await syncAll(a, b);
    expect(await serverText(server)).not.toContain('52.52');
  });
});

describe('failures', () => {
  test.each([
    ['offline', 'offline'],
    ['refusing', 'unavailable'],
  ])('when %s, writes stay queued in order', async (network, failure) => {
    a.line.network = network;
    await a.write(fajr('late'));
    await a.addTask('u');
    expect(await a.sync()).toBe(failure);
    expect(a.state.sync).toMatchObject({failure, pending: 2});
    expect(JSON.parse(await a.storage.getItem('syncQueue'))).toEqual([
      ['prayerLog', '2027-01-12/fajr'],
      ['task', 'u'],
    ]);
    a.line.network = 'online';
    await syncAll(a, b);
    expect(a.state.sync).toMatchObject({failure: null, pending: 0});
    expect(await b.ids('task')).toEqual(['t', 'u']);
  });

  test('it tries again by itself, each time after a longer wait', async () => {
    const timers = [];
    const timer = (job, ms) => {
      timers.push({job, ms});
      return () => undefined;
    };
    const c = await openDevice(server, {now, timer});
    await c.signIn('one', true);
    await c.sync();
    c.line.network = 'refusing';
    await c.sync();
    const waits = [];
    for (let round = 0; round < 9; round++) {
      waits.push(timers.at(-1).ms);
      await timers.at(-1).job();
    }
    expect(waits[0]).toBeLessThanOrEqual(2000);
    expect(waits[3]).toBeGreaterThanOrEqual(8000);
    expect(waits[8]).toBeLessThanOrEqual(2 * MINUTE);
    c.line.network = 'online';
    await timers.at(-1).job();
    expect(c.state.sync.failure).toBeNull();
  });

  test('a kill between the row and its queue entry loses nothing', async () => {
    a.afterBatch = a.kill;
    await a.edit('t', {title: 'Kept'});
    a.afterBatch = undefined;
    expect(await a.storage.getItem('syncQueue')).toBe('[]');
    await a.restart();
    await syncAll(a, b);
    await expectOnBoth('task', [{title: 'Kept'}]);
  });

  test('a 401 ends sync, and keeps the data and the queue', async () => {
    await a.edit('t', {title: 'Waiting'});
    clock += 91 * DAY;
    expect(await a.sync()).toBe('unauthorized');
    expect(a.state).toMatchObject({
      account: null,
      expired: {email: 'one@example.org'},
    });
    await a.restart();
    await a.signIn('one', true);
    await b.signIn('one', true);
    await syncAll(a, b);
    await expectOnBoth('task', [{title: 'Waiting'}]);
  });

  test('a row that the server will not take holds up no other', async () => {
    a.line.rewriteRequest = json =>
      json.replace('"durationMin":7', '"durationMin":1');
    await a.addTask('bad', {durationMin: 7});
    await a.addItem('step', 'bad');
    await a.addTask('good');
    await syncAll(a, b);
    expect(await b.ids('task')).toEqual(['good', 't']);
    expect(a.state.sync).toMatchObject({pending: 0, rejected: 2});
    await a.edit('bad', {durationMin: 30});
    await syncAll(a, b);
    expect(await b.ids('task')).toEqual(['bad', 'good', 't']);
    expect(await b.ids('checklistItem')).toEqual(['step']);
    expect(a.state.sync.rejected).toBe(0);
  });

  test("a failure of the device's database is named as that, and logged", async () => {
    await b.edit('t', {title: 'A private title'});
    await b.sync();
    await a.db.batch([['ALTER TABLE task RENAME TO broken']]);
    expect(await a.sync()).toBe('storage');
    expect(readErrorLog()).toContain('no such table: task');
    await a.db.batch([['ALTER TABLE broken RENAME TO task']]);
    await syncAll(a, b);
    await expectOnBoth('task', [{title: 'A private title'}]);
  });

  test('a row that the server has lost is sent whole with its next edit', async () => {
    await a.addItem('i', 't');
    await a.sync();
    await server.db.deleteFrom('record').execute();
    await a.edit('t', {title: 'Again'});
    await a.sync();
    const c = await openDevice(server, {now});
    await c.signIn('one', true);
    await c.sync();
    expect(await c.all('task')).toEqual(await a.all('task'));
    expect(await c.ids('checklistItem')).toEqual(['i']);
  });
});
