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
import type {
  LocalNotice,
  NoticeEvent,
  NoticePermission,
  Notifier,
  TimedNotice,
} from './notifierTypes';

/** notifee throws for a time that has passed when the call reaches it. */
const LEAD_MS = 500;

/** Android reads a notification's texts as HTML. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`)
    : text;

function notificationOf(notice: TimedNotice): Notification {
  const {id, at, topic, title, body, opens} = notice;
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: {key: `${id}@${at}`, opens: JSON.stringify(opens)},
    android: {
      channelId: topic,
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
      pressAction: {id: 'default'},
      timestamp: at,
      showTimestamp: true,
      // Android 7 has no channels, and takes these from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: {sound: 'default', threadId: topic},
  };
}

/** Creating a channel again only renames it, which follows the language. */
const createChannels = (notices: LocalNotice[]) =>
  notifee.createChannels(
    [...new Set(notices.map(each => each.topic))].map(topic => ({
      id: topic,
      name: i18n.t(`reminders.topic.${topic}`),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );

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

async function schedule(notices: TimedNotice[]) {
  const wanted = new Set(notices.map(each => each.id));
  const waiting = await notifee.getTriggerNotificationIds();
  const stale = waiting.filter(id => !wanted.has(id));
  if (stale.length > 0) {
    await notifee.cancelTriggerNotifications(stale);
  }
  await createChannels(notices);
  // Without the permission, Android drops an exact alarm and reports nothing.
  const type = (await permission()).exact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // All are set again: a forced stop clears alarms that notifee still lists.
  for (const notice of notices) {
    if (notice.at > Date.now() + LEAD_MS) {
      await notifee.createTriggerNotification(notificationOf(notice), {
        type: TriggerType.TIMESTAMP,
        timestamp: notice.at,
        alarmManager: {type},
      });
    }
  }
}

export const createNotifier = (): Notifier => ({
  worksWhenClosed: true,
  permission,
  schedule,
  async ask() {
    await notifee.requestPermission({alert: true, sound: true, badge: false});
  },
  async show(notice) {
    if ((await permission()).status === 'granted') {
      await createChannels([notice]);
      await notifee.displayNotification(
        notificationOf({...notice, at: Date.now()}),
      );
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
});

/**
 * Reports deliveries and taps, in the foreground and in the background. Call
 * it once, before the first render: a tap may be what starts the process.
 */
export function listenToNotices(handle: (event: NoticeEvent) => Promise<void>) {
  async function tapped(notification?: Notification) {
    const {key, opens} = notification?.data ?? {};
    if (typeof key === 'string' && typeof opens === 'string') {
      await handle({type: 'tapped', key, opens: JSON.parse(opens)});
    }
  }
  async function received({type, detail}: Event) {
    if (type === EventType.PRESS) {
      await tapped(detail.notification);
    } else if (type === EventType.DELIVERED) {
      await handle({type: 'delivered'});
    }
  }
  notifee.onBackgroundEvent(received);
  notifee.onForegroundEvent(received);
  // iOS holds a launching tap for the listeners above; Android may not.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      initial => tapped(initial?.notification),
      () => undefined,
    );
  }
}
