const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3];
const [DISPLAYED, TRIGGER] = [1, 2];
const EXACT_ALARM = 3;
const EVENT = 'app.notifee.notification-event';

/**
 * The system's notifications behind notifee's native module. Written from its
 * NotificationManager.java, NotifeeAlarmManager.java,
 * NotificationReceiverHandler.java and NotifeeCore.m.
 */
export function createNotificationCentre(phone) {
  const isAndroid = phone.os === 'android';
  const centre = {
    /** -1 is "not determined", which only iOS says. */
    authorization: 1,
    exactAlarms: true,
    waiting: new Map(),
    shown: new Map(),
    channels: new Set(),
    categories: [],
    /** The settings pages that the app has opened. */
    opened: [],
    timesSet: 0,
  };
  let launchedBy = null;

  const settings = async () => ({
    authorizationStatus: centre.authorization,
    android: {alarm: centre.exactAlarms ? 1 : 0},
  });
  const remove = (from, ids) => ids.forEach(id => from.delete(id));

  /** Android drops a notification whose channel does not exist. */
  function display(notification) {
    if (!isAndroid || centre.channels.has(notification.android.channelId)) {
      centre.shown.set(notification.id, notification);
    }
  }

  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: settings,
    requestPermission() {
      centre.authorization = 1;
      return settings();
    },
    openAlarmPermissionSettings: async () => centre.opened.push('alarms'),
    async getInitialNotification() {
      const initial = launchedBy;
      launchedBy = null;
      return initial;
    },
    createChannels: async all => all.forEach(({id}) => centre.channels.add(id)),
    setNotificationCategories: async all => (centre.categories = all),
    async createTriggerNotification(notification, trigger) {
      // Android stores an exact alarm that it may not set, and never fires it.
      const armed =
        !isAndroid ||
        centre.exactAlarms ||
        trigger.alarmManager.type !== EXACT_ALARM;
      centre.timesSet += 1;
      centre.waiting.set(notification.id, {notification, trigger, armed});
    },
    displayNotification: async notification => display(notification),
    getTriggerNotifications: async () => [...centre.waiting.values()],
    getDisplayedNotifications: async () =>
      [...centre.shown].map(([id, notification]) => ({id, notification})),
    cancelAllNotificationsWithIds: async (ids, type) =>
      remove({[DISPLAYED]: centre.shown, [TRIGGER]: centre.waiting}[type], ids),
    cancelTriggerNotificationsWithIds: async ids => remove(centre.waiting, ids),
    cancelDisplayedNotificationsWithIds: async ids => remove(centre.shown, ids),
  };

  function report(type, detail) {
    const event = {type, detail};
    if (phone.isInFront()) {
      return phone.emit(EVENT, event);
    }
    return isAndroid
      ? phone.runHeadless(EVENT, event)
      : phone.emitInBackground(`${EVENT}-background`, event);
  }

  const buttonsOf = ({android, ios}) =>
    isAndroid
      ? android.actions.map(({title, pressAction}) => ({title, ...pressAction}))
      : (centre.categories.find(({id}) => id === ios.categoryId)?.actions ??
        []);

  /** Android remembers a button too as what launched the app. */
  function respond(type, notification, pressAction) {
    centre.shown.delete(notification.id);
    const detail = {notification, pressAction};
    launchedBy = isAndroid ? detail : null;
    return report(type, detail);
  }

  return Object.assign(centre, {
    nativeModule,
    timeOf: id => centre.waiting.get(id)?.trigger.timestamp,
    buttons: id => buttonsOf(centre.shown.get(id)).map(({title}) => title),
    /** Moves the clock to a reminder and shows it. Only Android wakes the app. */
    async deliver(id) {
      const {notification, trigger, armed} = centre.waiting.get(id);
      expect(armed).toBe(true);
      jest.setSystemTime(Math.max(Date.now(), trigger.timestamp));
      centre.waiting.delete(id);
      display(notification);
      if (isAndroid || phone.isInFront()) {
        await report(DELIVERED, {notification});
      }
    },
    press(id, title) {
      const notification = centre.shown.get(id);
      const button = buttonsOf(notification).find(each => each.title === title);
      return respond(ACTION_PRESS, notification, {id: button.id});
    },
    /** The tap that launches the app. Call `phone.open` next. */
    tap: id => respond(PRESS, centre.shown.get(id), {id: 'default'}),
    /** Android's activity, restored from the recent apps, still has its intent. */
    restoreWith(notification) {
      launchedBy = {notification};
    },
    /** A forced stop clears Android's alarms, but not notifee's list of them. */
    disarm: () => centre.waiting.forEach(each => (each.armed = false)),
  });
}
