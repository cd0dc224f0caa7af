import {mosqueDayId} from '../../domain/prayer/dayCalls';
import {create} from '../../model/change';
import {endPause, startPause} from '../practices/pause';
import {markPrayer} from '../day/prayerLog';
import {updateSettings} from '../settings/settings';
import {BERLIN} from '../testing/openPlanner';
import {write} from '../write';
import {askForNotifications, chooseReminders} from './permission';
import {remindingPlanner as open} from './testing/remindingPlanner';

const ISTANBUL = {
  lat: 41.0082,
  lng: 28.9784,
  cityLabel: 'Istanbul',
  timeZone: 'Europe/Istanbul',
};
const BOTH = {prayerReminders: true, reviewReminder: true};

test('a move to Istanbul rewrites the reminders at once, and keeps the logs', async () => {
  const app = await open();
  await app.act(markPrayer('2027-01-14', 'isha', 'jamaa'));
  expect(app.waiting()[0].body).toBe('Berlin · Calculated');
  await app.act(updateSettings({place: ISTANBUL}));
  expect(app.waiting()[0]).toMatchObject({
    id: '2027-01-15/dhuhr',
    at: Date.parse('2027-01-15T10:14:00Z'),
    topic: 'prayers',
    title: 'Jumu’ah 13:14',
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
          date: '2027-01-15',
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
  expect(app.waiting()[0]).toMatchObject({
    title: 'Jumu’ah 12:20',
    body: 'Starts at 13:00, 13:45 · Central Mosque',
  });
  await app.act(publish('12:30'));
  expect(app.waiting()[0].at).toBe(Date.parse('2027-01-15T11:30:00Z'));
  expect(app.waiting()[5].body).toMatch(/mosque times unavailable/);
});

test('the window rolls on at each opening, and only its end asks for one', async () => {
  const app = await open();
  await app.resume('2027-01-20T21:30:00+01:00');
  const waiting = app.waiting();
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
  expect(app.waiting()[0]).toMatchObject({
    title: 'Tagesrückblick',
    opens: {screen: 'Review', date: '2027-01-15'},
  });
  await app.act(chooseReminders({...BOTH, reviewReminder: false}));
  expect(app.topics()).toEqual([]);
  await app.act(endPause());
  expect(app.waiting()[0].id).toBe('2027-01-15/dhuhr');
  expect(app.topics()).toEqual(['prayers']);
});

test('a launch never asks; turning reminders on does, and sets them', async () => {
  const app = await open({status: 'denied'});
  expect(app.state().permission.status).toBe('unasked');
  await app.act(
    chooseReminders({prayerReminders: false, reviewReminder: false}),
  );
  expect([app.system.questions, app.waiting()]).toEqual([0, []]);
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
  expect([app.system.questions, app.waiting()]).toEqual([0, []]);
  app.system.status = 'granted';
  await app.resume();
  expect(app.topics()).toEqual(['prayers', 'review']);
});

test('permission that was given without a question and then withdrawn is denied', async () => {
  const app = await open();
  app.system.status = 'denied';
  await app.resume();
  expect(app.state().permission.status).toBe('denied');
  expect(app.waiting()).toEqual([]);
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
  expect(app.waiting()).toEqual([]);
  expect(app.state().failed).toBe(false);
});

test('switching reminders on asks for exact alarms, once', async () => {
  const app = await open({status: 'denied', exact: false});
  await app.act(chooseReminders(BOTH));
  await app.act(askForNotifications());
  expect(app.system).toMatchObject({questions: 1, opened: ['alarms']});
});

test('after a refusal, exact alarms are not asked for', async () => {
  const app = await open({status: 'denied', answer: 'denied', exact: false});
  await app.act(chooseReminders(BOTH));
  expect(app.system.opened).toEqual([]);
});

test('a save waits for no renewal, and quick changes share one', async () => {
  const lulls = [];
  const app = await open({
    lull: milliseconds =>
      new Promise(end => (milliseconds > 0 ? lulls.push(end) : end())),
  });
  for (const title of ['One', 'Two', 'Three']) {
    await app.addTask({title, reminderMin: 0});
  }
  expect(app.system.renewals).toBe(0);
  await app.act(() => lulls.forEach(end => end()));
  expect(app.system.renewals).toBe(1);
  expect(app.waiting().filter(each => each.topic === 'tasks')).toHaveLength(3);
});
