import {mosqueDayId} from '../../domain/prayer/dayCalls';
import {create} from '../../model/change';
import {endPause, startPause} from '../practices/pause';
import {markPrayer} from '../day/prayerLog';
import {updateSettings} from '../settings/settings';
import {BERLIN, openPlanner} from '../testing/openPlanner';
import {write} from '../write';
import {askForNotifications, chooseReminders} from './permission';
import {startReminders} from './start';

const ISTANBUL = {
  lat: 41.0082,
  lng: 28.9784,
  cityLabel: 'Istanbul',
  timeZone: 'Europe/Istanbul',
};
const BOTH = {prayerReminders: true, reviewReminder: true};
const settle = () => new Promise(resolve => setTimeout(resolve));

/** `system` answers as Android does, which never says "unasked". */
async function open({status = 'granted', answer = 'granted', ...options} = {}) {
  const system = {status, waiting: [], questions: 0, broken: false};
  const notifier = {
    openSettings: async () => {},
    permission: async () => ({status: system.status, exact: true}),
    async ask() {
      system.questions += 1;
      system.status = answer;
    },
    async schedule(notices) {
      if (system.broken) {
        throw new Error('refused');
      }
      system.waiting = notices;
    },
  };
  const planner = await openPlanner({
    at: '2027-01-15T09:00:00+01:00',
    extend: () => ({notifier}),
    ...options,
  });
  startReminders(planner.store);
  await settle();
  return {
    ...planner,
    system,
    state: () => planner.store.getState().reminders,
    topics: () => [...new Set(system.waiting.map(each => each.topic))],
    async act(action) {
      await planner.dispatch(action);
      await settle();
    },
    async resume(at = '2027-01-15T09:05:00+01:00') {
      planner.resumeAt(at);
      await settle();
    },
  };
}

test('a move to Istanbul rewrites the reminders at once, and keeps the logs', async () => {
  const app = await open();
  await app.act(markPrayer('2027-01-14', 'isha', 'jamaa'));
  expect(app.system.waiting[0].body).toBe('Berlin · Calculated');
  await app.act(updateSettings({place: ISTANBUL}));
  expect(app.system.waiting[0]).toEqual({
    id: '2027-01-15/dhuhr',
    at: Date.parse('2027-01-15T10:14:00Z'),
    topic: 'prayers',
    title: 'Dhuhr 13:14',
    body: 'Istanbul · Calculated',
    opens: {screen: 'Today', date: '2027-01-15'},
  });
  expect(await app.read(read => read.all('prayerLog'))).toMatchObject([
    {date: '2027-01-14', prayer: 'isha', status: 'jamaa'},
  ]);
});

test('the mosque’s times are used, and rewritten when it republishes', async () => {
  const app = await open();
  const mosque = {
    ...BERLIN,
    id: 'm',
    name: 'Central Mosque',
    city: 'Berlin',
    publishedAt: 1,
  };
  const publish = adhan =>
    write([
      create('mosqueDay', {
        id: mosqueDayId('m', '2027-01-15'),
        mosqueId: 'm',
        date: '2027-01-15',
        timeZone: BERLIN.timeZone,
        publishedAt: 1,
        times: {
          fajr: {adhan: '06:10'},
          dhuhr: {adhan, iqama: '12:45'},
          asr: {adhan: '14:05'},
          maghrib: {adhan: '16:25'},
          isha: {adhan: '18:20'},
          jumuah: ['13:00', '13:45'],
        },
      }),
    ]);
  await app.act(updateSettings({mosque}));
  await app.act(publish('12:20'));
  expect(app.system.waiting[0]).toMatchObject({
    title: 'Dhuhr 12:20',
    body: 'Jumu’ah 13:00, 13:45 · Iqama 12:45 · Central Mosque',
  });
  await app.act(publish('12:30'));
  expect(app.system.waiting[0].at).toBe(Date.parse('2027-01-15T11:30:00Z'));
  expect(app.system.waiting[5].body).toMatch(/mosque times unavailable/);
});

test('the window rolls on at each opening, and only its end asks for one', async () => {
  const app = await open();
  await app.resume('2027-01-20T19:30:00+01:00');
  const {waiting} = app.system;
  expect(waiting[0].id).toBe('2027-01-21/fajr');
  expect(waiting.filter(each => /Open the app/.test(each.body))).toEqual([
    waiting.at(-1),
  ]);
});

test('the switches, the language and a pause all take effect at once', async () => {
  const app = await open();
  await app.act(startPause('2027-01-15'));
  expect(app.topics()).toEqual(['review']);
  await app.act(updateSettings({locale: 'de'}));
  expect(app.system.waiting[0]).toMatchObject({
    title: 'Tagesrückblick',
    opens: {screen: 'Review', date: '2027-01-15'},
  });
  await app.act(chooseReminders({...BOTH, reviewReminder: false}));
  expect(app.topics()).toEqual([]);
  await app.act(endPause());
  expect(app.system.waiting[0].id).toBe('2027-01-15/dhuhr');
  expect(app.topics()).toEqual(['prayers']);
});

test('a launch never asks; turning reminders on does, and sets them', async () => {
  const app = await open({status: 'denied'});
  expect(app.state().permission.status).toBe('unasked');
  await app.act(
    chooseReminders({prayerReminders: false, reviewReminder: false}),
  );
  expect(app.system).toMatchObject({questions: 0, waiting: []});
  await app.act(chooseReminders(BOTH));
  expect(app.system.questions).toBe(1);
  expect(app.topics()).toEqual(['prayers', 'review']);
});

test('a refusal is remembered, and the system’s settings are followed', async () => {
  const first = await open({status: 'denied', answer: 'denied'});
  await first.act(askForNotifications());
  const {db, storage} = first;
  const app = await open({status: 'denied', db, storage});
  await app.act(askForNotifications());
  expect(app.state().permission.status).toBe('denied');
  expect(app.system).toMatchObject({questions: 0, waiting: []});
  app.system.status = 'granted';
  await app.resume();
  expect(app.topics()).toEqual(['prayers', 'review']);
});

test('permission that was given without a question and then withdrawn is denied', async () => {
  const app = await open();
  app.system.status = 'denied';
  await app.resume();
  expect(app.state().permission.status).toBe('denied');
  expect(app.system.waiting).toEqual([]);
});

test('a failure is reported until a renewal succeeds', async () => {
  const app = await open();
  app.system.broken = true;
  await app.resume();
  expect(app.state().failed).toBe(true);
  app.system.broken = false;
  await app.resume();
  expect(app.state().failed).toBe(false);
});

test('without a place nothing waits', async () => {
  const app = await open({place: null});
  expect(app.system.waiting).toEqual([]);
  expect(app.state().failed).toBe(false);
});
