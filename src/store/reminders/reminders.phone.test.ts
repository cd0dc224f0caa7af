import {eventually} from '../background/testing/eventually';
import {setUpPhone} from '../background/testing/phone';

const DATE = '2027-01-14';
const at = time => Date.parse(`${DATE}T${time}+01:00`);
const CALL = {
  title: 'Call <the> bank',
  date: DATE,
  anchorMode: 'fixed',
  fixedTime: '11:00',
  durationMin: 15,
  reminderMin: 10,
};

/** The app has set its reminders, one of them for a task, and been killed. */
async function closedPhone(os) {
  const {phone, app} = await setUpPhone(os);
  await app.addTask('call', CALL);
  await eventually(() => {
    expect(phone.notifications.timeOf('task/call')).toBe(at('10:50'));
    expect(phone.notifications.waiting.size).toBe(os === 'ios' ? 64 : 50);
    expect(phone.snapshot.days[0].tasks).toHaveLength(1);
  });
  await phone.kill();
  return phone;
}

/** Android kills the app as its task ends. iOS gives it some seconds. */
async function afterButton(phone, check) {
  await (phone.os === 'ios' ? eventually(check) : check());
  await phone.kill();
}

function screenRequests() {
  const requests = [];
  require('../../services/screenRequests').serveScreenRequests(request =>
    requests.push(request),
  );
  return requests;
}

describe.each(['android', 'ios'])('on %s, with the app closed', os => {
  test('"Done" ticks the task and updates the widget, and opens no screen', async () => {
    const phone = await closedPhone(os);
    const {notifications} = phone;
    await notifications.deliver('task/call');
    expect(notifications.shown.get('task/call').title).toBe(
      os === 'ios' ? 'Call <the> bank' : 'Call &#60;the&#62; bank',
    );
    expect(notifications.buttons('task/call')).toEqual([
      'Done',
      'In 10 minutes',
    ]);

    await notifications.press('task/call', 'Done');
    await afterButton(phone, () =>
      expect(phone.snapshot.days[0].tasks).toEqual([]),
    );

    const app = await phone.open();
    expect(await app.read(read => read.find('task', 'call'))).toMatchObject({
      status: 'done',
    });
    expect(await app.services.storage.getItem('notificationTaps')).toBeNull();
  });

  test('"In 10 minutes" brings it back, also after another renewal', async () => {
    const phone = await closedPhone(os);
    const {notifications} = phone;
    await notifications.deliver('task/call');
    await notifications.press('task/call', 'In 10 minutes');
    await afterButton(phone, () =>
      expect(notifications.timeOf('task/call')).toBeGreaterThanOrEqual(
        at('11:00'),
      ),
    );
    await phone.refresh.run();

    expect(notifications.timeOf('task/call')).toBeLessThan(at('11:01'));
    await notifications.deliver('task/call');
    expect(notifications.buttons('task/call')).toContain('Done');
  });

  test('"Prayed" marks the prayer', async () => {
    const phone = await closedPhone(os);
    await phone.notifications.deliver(`${DATE}/dhuhr`);
    await phone.notifications.press(`${DATE}/dhuhr`, 'Prayed');
    await afterButton(phone, () =>
      expect(phone.snapshot.days[0].prayers[1].open).toBe(false),
    );
    const app = await phone.open();
    expect(await app.read(read => read.all('prayerLog'))).toMatchObject([
      {date: DATE, prayer: 'dhuhr', status: 'onTime'},
    ]);
  });

  test('a tap opens the reminder’s screen, once', async () => {
    const phone = await closedPhone(os);
    await phone.notifications.deliver(`${DATE}/review`);
    const notification = phone.notifications.shown.get(`${DATE}/review`);
    phone.start('background');
    await phone.notifications.tap(notification.id);
    await phone.open();
    const requests = screenRequests();
    await eventually(() =>
      expect(requests).toEqual([{screen: 'Review', date: DATE}]),
    );

    await phone.kill();
    phone.notifications.restoreWith(notification);
    phone.snapshot = null;
    await phone.open();
    const again = screenRequests();
    await eventually(() => expect(phone.snapshot).not.toBeNull());
    expect(again).toEqual([]);
  });

  test('withdrawn permission clears what waits', async () => {
    const phone = await closedPhone(os);
    phone.notifications.authorization = 0;
    await phone.refresh.run();
    expect(phone.notifications.waiting.size).toBe(0);
  });
});

describe('on Android', () => {
  test('each reminder that fires renews the rest, and spares one that is late', async () => {
    const phone = await closedPhone('android');
    const {notifications} = phone;
    const before = [...notifications.waiting.keys()];
    jest.setSystemTime(at('11:20'));
    await phone.refresh.run();
    expect(notifications.timeOf('task/call')).toBe(at('10:50'));

    await notifications.deliver(`${DATE}/dhuhr`);
    expect(notifications.waiting.size).toBe(50);
    expect(
      [...notifications.waiting.keys()].filter(id => !before.includes(id)),
    ).toHaveLength(2);
  });

  test('after a forced stop, or without exact alarms, every alarm is set again', async () => {
    const phone = await closedPhone('android');
    phone.notifications.disarm();
    phone.notifications.exactAlarms = false;
    await phone.open();
    await eventually(() =>
      expect(
        [...phone.notifications.waiting.values()].filter(each => !each.armed),
      ).toEqual([]),
    );
  });

  test('a task saved just before leaving the app still gets its reminder, alone', async () => {
    const {phone, app} = await setUpPhone('android');
    const {notifications} = phone;
    await eventually(() => expect(notifications.waiting.size).toBe(50));
    await app.addTask('call', CALL);
    phone.moveTo('background');
    await eventually(() => {
      expect(notifications.timeOf('task/call')).toBe(at('10:50'));
      // The new one, and the one that is now the last.
      expect(notifications.timesSet).toBe(52);
    });
  });

  test('switching reminders on asks for notifications, then for exact alarms', async () => {
    const {phone} = await setUpPhone('android');
    await phone.kill();
    phone.notifications.exactAlarms = false;
    const app = await phone.open();
    const {chooseReminders, readPermission} = require('./permission');
    await app.dispatch(readPermission());
    await app.dispatch(
      chooseReminders({prayerReminders: true, reviewReminder: true}),
    );
    expect(phone.notifications.opened).toEqual(['alarms']);
  });
});
