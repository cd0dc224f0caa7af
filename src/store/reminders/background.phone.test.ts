// notifee's own JavaScript and validators, over a stand-in for its native half.

const EVENT = 'app.notifee.notification-event';
const [PRESS, DELIVERED] = [1, 3];
const [INEXACT, EXACT] = [1, 3];
const MORNING = '2027-01-15T09:00:00+01:00';
const settle = () => new Promise(resolve => setTimeout(resolve, 20));

function nativeHalf(system) {
  const settings = async () => ({
    authorizationStatus: system.authorization,
    android: {alarm: system.alarm},
  });
  const cancel = async ids => ids.forEach(id => system.waiting.delete(id));
  return {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission() {
      system.authorization = 1;
      return settings();
    },
    getInitialNotification: async () => system.initial,
    getTriggerNotificationIds: async () => [...system.waiting.keys()],
    cancelAllNotificationsWithIds: cancel,
    cancelTriggerNotificationsWithIds: cancel,
    createChannels: async all =>
      all.forEach(each => system.channels.set(each.id, each)),
    createTriggerNotification: async (notification, trigger) =>
      system.waiting.set(notification.id, {notification, trigger}),
    displayNotification: async notification => system.shown.push(notification),
  };
}

/** Starts a process as index.js does. */
async function boot(os, {storage, ...given} = {}) {
  jest.resetModules();
  const system = {
    authorization: 1,
    alarm: 1,
    initial: null,
    waiting: new Map(),
    channels: new Map(),
    shown: [],
    ...given,
  };
  const native = require('react-native');
  native.Platform.OS = os;
  native.NativeModules.NotifeeApiModule = nativeHalf(system);
  const tasks = new Map();
  jest
    .spyOn(native.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, task) => tasks.set(name, task));

  const {createNotifier} = require('../../services/reminders/notifier');
  const planner = await require('../testing/openPlanner').openPlanner({
    at: MORNING,
    storage,
    extend: () => ({notifier: createNotifier()}),
  });
  jest.spyOn(Date, 'now').mockImplementation(planner.services.now);
  jest.doMock('../launch', () => ({launch: async () => planner.store}));
  require('./background').registerReminderEvents();
  await settle();
  const opened = [];
  require('../../services/screenRequests').serveScreenRequests(request =>
    opened.push(request),
  );
  return {
    ...planner,
    system,
    opened,
    renew: () => planner.dispatch(require('./renew').renewReminders()),
    inBackground: (type, notification) =>
      tasks.get(EVENT)()({type, detail: {notification}}),
    inForeground(type, notification) {
      native.DeviceEventEmitter.emit(EVENT, {type, detail: {notification}});
      return settle();
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', os => {
  test('the window passes the validators, and a tap opens its day', async () => {
    const app = await boot(os);
    await app.renew();
    expect(app.system.waiting.size).toBe(48);
    const {notification, trigger} = app.system.waiting.get('2027-01-15/review');
    expect(trigger.timestamp).toBe(
      app.system.waiting.get('2027-01-15/isha').trigger.timestamp + 30 * 60_000,
    );
    await app.inForeground(PRESS, notification);
    expect(app.opened).toEqual([{screen: 'Review', date: '2027-01-15'}]);
  });

  test('a task’s title stays text, and its notice opens the task', async () => {
    const app = await boot(os);
    const opens = {screen: 'TaskEditor', taskId: 't'};
    const notice = {id: 't', topic: 'assignments', title: 'New', opens};
    await app.services.notifier.show({...notice, body: '<b>R&D</b>'});
    const [shown] = app.system.shown;
    expect(shown.body).toBe(
      os === 'ios' ? '<b>R&D</b>' : '&#60;b&#62;R&#38;D&#60;/b&#62;',
    );
    await app.inForeground(PRESS, shown);
    expect(app.opened).toEqual([opens]);
  });

  test('withdrawn permission clears what waits, and shows nothing', async () => {
    const app = await boot(os);
    await app.renew();
    app.system.authorization = 0;
    await app.renew();
    await app.services.notifier.show({id: 't', topic: 'assignments'});
    expect(app.system).toMatchObject({waiting: new Map(), shown: []});
  });

  test('a reminder that falls due during a renewal does not stop it', async () => {
    const app = await boot(os);
    await app.renew();
    const {timestamp} = app.system.waiting.get('2027-01-15/dhuhr').trigger;
    app.system.waiting.clear();
    Date.now.mockReturnValue(timestamp);
    await app.renew();
    expect(app.system.waiting.size).toBe(47);
    expect(app.store.getState().reminders.failed).toBe(false);
  });

  test('the question can be asked', async () => {
    const app = await boot(os, {authorization: os === 'ios' ? -1 : 0});
    await app.renew();
    expect(app.store.getState().reminders.permission.status).toBe('unasked');
    await app.dispatch(require('./permission').askForNotifications());
    expect(app.store.getState().reminders.permission.status).toBe('granted');
  });
});

describe('on Android', () => {
  test.each([
    [1, EXACT],
    [0, INEXACT],
  ])('alarm permission %i sets alarms of type %i', async (alarm, type) => {
    const app = await boot('android', {alarm});
    await app.renew();
    for (const {notification, trigger} of app.system.waiting.values()) {
      expect(trigger.alarmManager).toEqual({type});
      expect(app.system.channels.has(notification.android.channelId)).toBe(
        true,
      );
      expect(notification.android).toMatchObject({
        smallIcon: 'ic_notification',
        pressAction: {id: 'default', launchActivity: 'default'},
      });
    }
    expect(app.store.getState().reminders.permission.exact).toBe(alarm === 1);
  });

  test('a reminder that fires renews the window before its task ends', async () => {
    const app = await boot('android');
    await app.renew();
    const {notification, trigger} = app.system.waiting.get('2027-01-15/dhuhr');
    app.resumeAt(trigger.timestamp);
    await app.inBackground(DELIVERED, notification);
    const ids = [...app.system.waiting.keys()];
    expect(ids).toHaveLength(48);
    expect([ids[0], ids[47]]).toEqual(['2027-01-15/asr', '2027-01-23/dhuhr']);
  });

  test('a tap that starts the app opens its day once, however it is reported', async () => {
    const earlier = await boot('android');
    await earlier.renew();
    const {notification} = earlier.system.waiting.get('2027-01-16/fajr');
    const app = await boot('android', {initial: {notification}});
    expect(app.opened).toEqual([{screen: 'Today', date: '2027-01-16'}]);
    await app.inBackground(PRESS, notification);
    expect(app.opened).toHaveLength(1);
    const restored = await boot('android', {
      initial: {notification},
      storage: app.storage,
    });
    expect(restored.opened).toEqual([]);
  });
});
