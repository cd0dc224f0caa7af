import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {spawnServer} from '../../../server/testing/serverProcess';
import {BERLIN, mosqueDay, viewOf} from '../../domain/testing/builders';
import {DAY} from '../../domain/time/dates';
import {create} from '../../model/change';
import {eventually} from './testing/eventually';
import {setUpPhone} from './testing/phone';

const PASSWORD = 'correct horse battery';
const DATE = '2027-01-14';

const folder = mkdtempSync(join(tmpdir(), 'server-'));
let server;
beforeAll(async () => {
  server = await spawnServer({DATA_DIR: folder});
});
afterAll(async () => {
  await server.kill();
  rmSync(folder, {recursive: true});
});

async function close(phone) {
  await eventually(() => expect(phone.snapshot.days).toHaveLength(14));
  await eventually(() =>
    expect(phone.notifications.waiting.size).toBeGreaterThan(49),
  );
  await phone.kill();
}

async function signUp({services}, name) {
  const session = await services.api.signUp({
    body: {name, email: `${name}@example.org`, password: PASSWORD},
  });
  await services.cloud.enter(session);
  return session.userId;
}

async function signedInPhone(os, name) {
  const {phone, app} = await setUpPhone(os);
  phone.network.server = server.address;
  return {phone, app, userId: await signUp(app, name)};
}

const lastReminder = ({notifications}) =>
  Math.max(...[...notifications.waiting.keys()].map(notifications.timeOf));

describe.each(['android', 'ios'])('a background run on %s', os => {
  test('offline and signed out, renews the reminders and the widget', async () => {
    const {phone} = await setUpPhone(os);
    await close(phone);
    expect(phone.refresh.config.requiredNetworkType).toBe(0);

    jest.setSystemTime(Date.now() + 12 * DAY);
    await phone.refresh.run();

    expect(phone.process).toBeNull();
    expect(phone.snapshot.days[0].date).toBe('2027-01-26');
    expect(phone.notifications.waiting.has('2027-01-26/dhuhr')).toBe(true);
    expect(lastReminder(phone)).toBeGreaterThan(Date.now() + 7 * DAY);
    expect(phone.network.paths).toEqual([]);
  });

  test('fetches an assignment, shows it once, and sets its reminder', async () => {
    const member = await signedInPhone(os, `member-${os}`);
    await close(member.phone);

    const owner = await signedInPhone(os, `owner-${os}`);
    const {id: projectId} = await owner.app.dispatch(
      require('../projects/projects').createProject('Iftar'),
    );
    const link = await owner.app.services.cloud.invite(projectId);
    await owner.phone.kill();
    await (
      await member.phone.open()
    ).services.cloud.join(link.split('/').pop());
    await member.phone.kill();

    const {dispatch, services} = await owner.phone.open();
    const id = crypto.randomUUID();
    const {task} = viewOf({title: 'Buy dates', date: DATE, reminderMin: 0}, id);
    await services.cloud.syncNow();
    await dispatch(
      require('../write').write([
        create('task', {...task, projectId, assigneeId: member.userId}),
      ]),
    );
    await services.cloud.syncNow();
    await owner.phone.kill();

    const {notifications, network, refresh} = member.phone;
    network.server = null;
    await refresh.run();
    expect(notifications.shown.size).toBe(0);

    network.server = server.address;
    await refresh.run();
    expect([...notifications.shown.values()]).toMatchObject([
      {title: 'Buy dates', body: expect.stringMatching(/assigned this to you/)},
    ]);
    expect(notifications.waiting.has(`task/${id}`)).toBe(true);
    expect(member.phone.snapshot.days[0].tasks).toMatchObject([{id}]);

    notifications.shown.clear();
    await refresh.run();
    expect(notifications.shown.size).toBe(0);
  });

  test('moves a reminder to the time that the mosque has since published', async () => {
    const admin = await signedInPhone(os, `admin-${os}`);
    const {lat, lng, timeZone} = BERLIN;
    const mosque = await admin.app.services.api.createMosque({
      body: {name: `Central ${os}`, city: 'Berlin', lat, lng, timeZone},
    });
    await admin.phone.kill();

    const {phone, app} = await setUpPhone(os);
    await app.change({mosque});
    await close(phone);

    await (
      await admin.phone.open()
    ).services.api.publishMosqueDays({
      params: {id: mosque.id},
      body: {days: [mosqueDay(DATE, {dhuhr: {adhan: '12:40'}}).times]},
    });
    await admin.phone.kill();

    phone.network.server = server.address;
    await phone.refresh.run();
    expect(phone.notifications.timeOf(`${DATE}/dhuhr`)).toBe(
      Date.parse(`${DATE}T12:40+01:00`),
    );
    expect(phone.snapshot.days[0].prayers[1].time).toBe('12:40');
  });

  test('reminds at the slot that a new meeting in the work calendar leaves', async () => {
    const {phone, app} = await setUpPhone(os);
    const address = 'https://calendar.example/work.ics';
    const publishMeeting = (start, end) =>
      phone.network.downloads.set(
        address,
        `BEGIN:VCALENDAR VERSION:2.0 BEGIN:VEVENT UID:1 SUMMARY:Prüfung
          DTSTART;TZID=Europe/Berlin:20270114T${start}00
          DTEND;TZID=Europe/Berlin:20270114T${end}00
          END:VEVENT END:VCALENDAR`.replace(/\s+/g, '\r\n'),
      );
    publishMeeting('1000', '1100');
    await app.dispatch(
      require('../workCalendar/calendar').subscribeToCalendar(address),
    );
    await close(phone);

    publishMeeting('1200', '1330');
    jest.setSystemTime(Date.parse(`${DATE}T11:30+01:00`));
    await phone.refresh.run();
    expect(phone.notifications.timeOf(`${DATE}/dhuhr/movedSlot`)).toBe(
      Date.parse(`${DATE}T13:30+01:00`),
    );
    expect(phone.snapshot.days[0].prayers[1].note).toBe('Pray Dhuhr 13:30');
  });

  test('with a server that hangs, has renewed by the time it must end', async () => {
    const {phone} = await signedInPhone(os, `hanging-${os}`);
    await close(phone);
    phone.network.hangs = true;
    jest.setSystemTime(Date.now() + 12 * DAY);

    const run = phone.refresh.run();
    await eventually(() =>
      expect(lastReminder(phone)).toBeGreaterThan(Date.now() + 7 * DAY),
    );
    phone.refresh.expire();
    await run;
    expect(phone.snapshot.days[0].date).toBe('2027-01-26');
  });
});

test('with background refresh switched off, iOS still starts and reminds', async () => {
  const {phone} = await setUpPhone('ios');
  await phone.kill();
  phone.refresh.allowed = false;
  await phone.open();
  await eventually(() => expect(phone.notifications.waiting.size).toBe(64));
});

test('acceptance 12: a watch’s tick reaches a closed app', async () => {
  const {phone} = await setUpPhone('android', `${DATE}T13:00+01:00`);
  await close(phone);
  const tick = {
    id: crypto.randomUUID(),
    kind: 'prayer',
    target: 'dhuhr',
    date: DATE,
    at: Date.now(),
    planner: phone.snapshot.planner,
  };
  phone.watch.ticks = [JSON.stringify(tick)];
  await phone.runHeadless('ServeWatch', {});

  expect(phone.snapshot.confirmed).toEqual([tick.id]);
  const app = await phone.open();
  expect(await app.read(read => read.all('prayerLog'))).toMatchObject([
    {prayer: 'dhuhr', status: 'onTime'},
  ]);
});

test('another account’s planner gets none of the first one’s reminders, buttons or ticks', async () => {
  const {phone, app} = await signedInPhone('android', 'first');
  const {notifications} = phone;
  const diary = {
    title: 'Therapy',
    date: DATE,
    anchorPrayer: 'isha',
    reminderMin: 0,
  };
  await app.addTask('therapy', diary);
  await eventually(() => {
    expect(notifications.waiting.has('task/therapy')).toBe(true);
    expect(phone.snapshot.days[0].tasks).toHaveLength(1);
  });
  await notifications.deliver(`${DATE}/dhuhr`);
  const reminder = notifications.shown.get(`${DATE}/dhuhr`);
  const tick = {
    id: crypto.randomUUID(),
    kind: 'prayer',
    target: 'fajr',
    date: DATE,
    at: Date.now(),
    planner: phone.snapshot.planner,
  };

  await signUp(app, 'second');
  await app.change({place: BERLIN, onboarded: true});
  await eventually(() => {
    expect(notifications.shown.size).toBe(0);
    expect(
      JSON.stringify([...notifications.waiting, phone.snapshot]),
    ).not.toMatch(/Therapy/);
  });
  await phone.kill();

  phone.watch.ticks = [JSON.stringify(tick)];
  notifications.shown.set(reminder.id, reminder);
  await notifications.press(reminder.id, 'Prayed');
  const second = await phone.open();
  expect(await second.read(read => read.all('prayerLog'))).toEqual([]);

  await second.services.cloud.signOut();
  await second.services.cloud.reopen(second.store.getState().account.aside[0]);
  await eventually(() => {
    expect(phone.snapshot.confirmed).toEqual([tick.id]);
    expect(notifications.waiting.has('task/therapy')).toBe(true);
  });
});
