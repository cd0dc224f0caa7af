import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {i18n} from '../../i18n';
import {lightPalette} from '../../theme/palette';
import {reportError} from '../errorLog';
import {
  BUTTONS,
  SNOOZE_MIN,
  type HeldNotice,
  type LocalNotice,
  type NoticeButton,
  type NoticeEvent,
  type NoticePermission,
  type Notifier,
  type TimedNotice,
} from './notifierTypes';

/** notifee throws for a time that has passed when the call reaches it. */
const LEAD_MS = 500;
/** The press on the notification itself, and not on a button. */
const TAP = 'default';

/** Android reads a notification's texts as HTML. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`)
    : text;

const titleOf = (button: NoticeButton) =>
  i18n.t(`reminders.button.${button}`, {minutes: SNOOZE_MIN});

function notificationOf(notice: TimedNotice): Notification {
  const {id, at, topic, title, body, about} = notice;
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: {notice: JSON.stringify(notice)},
    android: {
      channelId: topic,
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
      pressAction: {id: TAP},
      actions: (about ? BUTTONS[about.kind] : []).map(button => ({
        title: titleOf(button),
        pressAction: {id: button},
      })),
      timestamp: at,
      showTimestamp: true,
      // Android 7 has no channels, and takes these from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: {
      sound: 'default',
      threadId: topic,
      ...(about && {categoryId: about.kind}),
    },
  };
}

function noticeIn(notification?: Notification): TimedNotice | null {
  const text = notification?.data?.notice;
  return typeof text === 'string' ? JSON.parse(text) : null;
}

const heldIn = ({notification}: {notification: Notification}): HeldNotice =>
  noticeIn(notification) ?? {id: notification.id ?? ''};

/**
 * Android needs channels, and iOS its buttons, before a notice names them.
 * Declaring them again only renames them, which follows the language.
 */
const declare = (notices: LocalNotice[]) =>
  Promise.all([
    notifee.createChannels(
      [...new Set(notices.map(each => each.topic))].map(topic => ({
        id: topic,
        name: i18n.t(`reminders.topic.${topic}`),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    ),
    notifee.setNotificationCategories(
      Object.entries(BUTTONS).map(([id, buttons]) => ({
        id,
        actions: buttons.map(button => ({id: button, title: titleOf(button)})),
      })),
    ),
  ]);

function statusOf(status: AuthorizationStatus): NoticePermission['status'] {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function permission(): Promise<NoticePermission> {
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  return {
    status: statusOf(authorizationStatus),
    exact: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export function createNotifier(): Notifier {
  /**
   * What this process has set, which need not be set again. Notifee's own list
   * proves nothing: a forced stop clears alarms that it still lists.
   */
  const alreadySet = new Map<string, string>();

  async function schedule(notices: TimedNotice[]) {
    // Without the permission, Android drops an exact alarm and reports nothing.
    const type = (await permission()).exact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    const printOf = (notice: TimedNotice) =>
      JSON.stringify([notice, type, i18n.language]);
    const changed = notices.filter(
      notice => alreadySet.get(notice.id) !== printOf(notice),
    );
    if (changed.length > 0) {
      await declare(changed);
    }
    for (const notice of changed) {
      if (notice.at > Date.now() + LEAD_MS) {
        await notifee.createTriggerNotification(notificationOf(notice), {
          type: TriggerType.TIMESTAMP,
          timestamp: notice.at,
          alarmManager: {type},
        });
        alreadySet.set(notice.id, printOf(notice));
      }
    }
  }

  return {
    worksWhenClosed: true,
    capacity: Platform.OS === 'ios' ? 64 : 50,
    permission,
    schedule,
    async ask() {
      await notifee.requestPermission({alert: true, sound: true, badge: false});
    },
    async show(notice) {
      if ((await permission()).status === 'granted') {
        await declare([notice]);
        await notifee.displayNotification(
          notificationOf({...notice, at: Date.now()}),
        );
      }
    },
    async list() {
      const waiting = (await notifee.getTriggerNotifications()).map(heldIn);
      const shown = (await notifee.getDisplayedNotifications()).map(heldIn);
      for (const id of alreadySet.keys()) {
        if (!waiting.some(notice => notice.id === id)) {
          alreadySet.delete(id);
        }
      }
      return {waiting, shown};
    },
    async withdraw({waiting, shown}) {
      waiting.forEach(id => alreadySet.delete(id));
      if (waiting.length > 0) {
        await notifee.cancelTriggerNotifications(waiting);
      }
      if (shown.length > 0) {
        await notifee.cancelDisplayedNotifications(shown);
      }
    },
    openSettings(page) {
      if (page === 'alarms') {
        return notifee.openAlarmPermissionSettings();
      }
      return Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings();
    },
  };
}

function eventOf({type, detail}: Event): NoticeEvent | null {
  const notice = noticeIn(detail.notification);
  if (type === EventType.DELIVERED) {
    return {type: 'delivered'};
  }
  if (notice && type === EventType.PRESS) {
    return {type: 'tapped', notice};
  }
  return notice && type === EventType.ACTION_PRESS
    ? {type: 'pressed', notice, button: detail.pressAction?.id as NoticeButton}
    : null;
}

/**
 * Reports deliveries, taps and buttons, in the foreground and the background.
 * Call it once, before the first render: they may be what starts the process.
 */
export function listenToNotices(handle: (event: NoticeEvent) => Promise<void>) {
  const failed = (error: unknown) => reportError('notification', error);
  async function received(report: Event) {
    const event = eventOf(report);
    await (event && handle(event).catch(failed));
  }
  notifee.onBackgroundEvent(received);
  notifee.onForegroundEvent(received);
  // iOS holds a launching tap for the listeners above; Android may not.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(async detail => {
      // A button counts as launching too, though it opens no screen.
      if (detail && (detail.pressAction?.id ?? TAP) === TAP) {
        await received({type: EventType.PRESS, detail});
      }
    }, failed);
  }
}
