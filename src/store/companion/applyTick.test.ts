import fc from 'fast-check';
import {readTick} from '../../domain/companion/ticks';
import {occurrenceId} from '../../domain/series/recurrence';
import {create, remove} from '../../model/change';
import {DAILY} from '../../model/repeat';
import {markPrayer} from '../day/prayerLog';
import {tickTask, untickTask} from '../tasks/status';
import {write} from '../write';
import {publishSnapshot} from './snapshot';
import {takeWaitingTicks} from './takeTicks';
import {
  instant,
  pairedPlanner,
  recordingLink,
  settled,
} from './testing/pairedPlanner';

const TODAY = '2027-01-15';
const TICKED_AT = instant('2027-01-15T13:00');

const tickOf = (kind, target, fields = {}) =>
  JSON.stringify({
    id: crypto.randomUUID(),
    kind,
    target,
    date: TODAY,
    at: TICKED_AT,
    ...fields,
  });

const markIn = async ({read}, prayer, date = TODAY) =>
  (await read(each => each.find('prayerLog', `${date}/${prayer}`)))?.status;
const taskIn = ({read}, id) => read(each => each.find('task', id));

async function serveWatch({dispatch}) {
  await dispatch(takeWaitingTicks());
  await dispatch(publishSnapshot());
}

test('ticks made while the app was closed count for their own day and time', async () => {
  const before = await pairedPlanner();
  const id = await before.addTask({title: 'Report'});
  const link = recordingLink();
  link.held = [tickOf('prayer', 'dhuhr'), tickOf('task', id)];

  const {db, storage} = before;
  const at = '2027-01-18T09:00:00+01:00';
  const planner = await pairedPlanner({db, storage, link, at});

  expect(await markIn(planner, 'dhuhr')).toBe('onTime');
  expect(await markIn(planner, 'dhuhr', '2027-01-18')).toBeUndefined();
  expect(await taskIn(planner, id)).toMatchObject({
    status: 'done',
    completedAt: TICKED_AT,
  });
  expect(link.latest().confirmed).toEqual(
    link.held.map(tick => readTick(tick).id),
  );
});

test('a status set on the phone stays, and the tick is confirmed', async () => {
  const planner = await pairedPlanner();
  await planner.dispatch(markPrayer(TODAY, 'dhuhr', 'jamaa'));
  await planner.link.send(tickOf('prayer', 'dhuhr'));
  expect(await markIn(planner, 'dhuhr')).toBe('jamaa');
  expect(planner.link.latest().confirmed).toHaveLength(1);
});

test('a repeat is not applied again, even from a watch whose clock is ahead', async () => {
  const planner = await pairedPlanner();
  const id = await planner.addTask({title: 'Report'});
  const ticks = [tickOf('task', id), tickOf('prayer', 'fajr')];
  await Promise.all([...ticks, ...ticks].map(planner.link.send));
  expect((await taskIn(planner, id)).completedAt).toBe(planner.services.now());

  await planner.dispatch(untickTask(id));
  await planner.dispatch(markPrayer(TODAY, 'fajr', 'unset'));
  const link = Object.assign(recordingLink(), {held: ticks});
  const {db, storage} = planner;
  const reopened = await pairedPlanner({db, storage, link});
  expect((await taskIn(reopened, id)).status).toBe('open');
  expect(await markIn(reopened, 'fajr')).toBe('unset');
  expect(link.latest().confirmed).toHaveLength(2);
});

test('a delayed tick yields to a later change on the phone, and a fresh one counts', async () => {
  const planner = await pairedPlanner();
  const id = await planner.addTask({title: 'Report'});
  planner.resumeAt('2027-01-15T14:00:00+01:00');
  await planner.dispatch(tickTask(id));
  await planner.dispatch(untickTask(id));
  await planner.link.send(tickOf('task', id));
  expect((await taskIn(planner, id)).status).toBe('open');

  await planner.link.send(
    tickOf('task', id, {at: instant('2027-01-15T14:01')}),
  );
  expect((await taskIn(planner, id)).status).toBe('done');
});

test('ticking an occurrence finishes only that one', async () => {
  const planner = await pairedPlanner();
  await planner.addTask({id: 'walk', title: 'Walk', repeat: DAILY});
  await planner.link.send(tickOf('task', occurrenceId('walk', TODAY)));
  const [today, tomorrow] = planner.link.latest().days;
  expect([today.tasks.length, tomorrow.tasks.length]).toEqual([0, 1]);
});

test('a running timer stops at the time of the tick', async () => {
  const planner = await pairedPlanner();
  const taskId = await planner.addTask({title: 'Report'});
  const entry = {
    id: 'entry',
    taskId,
    start: planner.services.now(),
    end: null,
    forgottenAt: null,
    keptTitle: null,
  };
  await planner.dispatch(write([create('timeEntry', entry)]));
  planner.resumeAt('2027-01-15T18:00:00+01:00');
  await planner.link.send(tickOf('task', taskId));
  const stopped = await planner.read(each => each.find('timeEntry', 'entry'));
  expect(stopped.end).toBe(TICKED_AT);
});

test('a tick for a deleted or unknown task is confirmed and revives nothing', async () => {
  const planner = await pairedPlanner();
  const id = await planner.addTask({title: 'Report'});
  await planner.dispatch(write([remove('task', id)]));
  planner.link.held = [tickOf('task', id), tickOf('task', 'unknown@date')];
  await serveWatch(planner.store);
  expect(await planner.read(each => each.all('task'))).toEqual([]);
  expect(planner.link.latest().confirmed).toHaveLength(2);
});

test('a tick that cannot be stored is not confirmed, and counts the next time', async () => {
  const planner = await pairedPlanner();
  const {db, link, store} = planner;
  const tick = tickOf('prayer', 'dhuhr');
  link.held = [tick];
  const batch = jest.spyOn(db, 'batch').mockRejectedValue(new Error('full'));
  await link.send(tick);
  await serveWatch(store);
  expect([link.receipts, link.latest().confirmed]).toEqual([[], []]);

  batch.mockRestore();
  await serveWatch(store);
  expect(await markIn(planner, 'dhuhr')).toBe('onTime');
});

test('unreadable ticks are left on the watch and hold up no others', async () => {
  const planner = await pairedPlanner();
  planner.link.held = [
    '{"id":',
    tickOf('prayer', 'witr'),
    tickOf('practice', 'witr'),
    tickOf('prayer', 'asr', {date: '2027-02-30'}),
    tickOf('prayer', 'dhuhr'),
  ];
  await serveWatch(planner.store);
  expect(await planner.read(each => each.all('prayerLog'))).toMatchObject([
    {prayer: 'dhuhr'},
  ]);
  expect(planner.link.latest().confirmed).toHaveLength(1);
});

test('the widget is served when Wear services fail', async () => {
  const link = recordingLink();
  link.pendingTicks = () => Promise.reject(new Error('No Wear services'));
  await pairedPlanner({link});
  await settled();
  expect(link.latest().days).toHaveLength(14);
});

test('no text or JSON at random reads as a tick', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), text => {
      expect(readTick(text)).toBeNull();
    }),
  );
});
