import {MINUTE} from '../../domain/time/dates';
import {requestScreen} from '../screenRequests';
import type {
  LocalNotice,
  NoticePermission,
  Notifier,
  TimedNotice,
} from './notifierTypes';

/** A sleeping computer holds timers back; such a reminder would mislead. */
const MAX_DELAY = 10 * MINUTE;

function status(): NoticePermission['status'] {
  // Chrome on Android has the class, but lets only service workers notify.
  if (!('Notification' in window) || /Android/.test(navigator.userAgent)) {
    return 'unsupported';
  }
  const {permission} = Notification;
  return permission === 'default' ? 'unasked' : permission;
}

/** A page's notifications have no buttons. */
export function createNotifier(): Notifier {
  const timers = new Map<
    string,
    [TimedNotice, ReturnType<typeof setTimeout>]
  >();
  const banners = new Map<string, [LocalNotice, Notification]>();

  function display(notice: LocalNotice) {
    const {id, title, body, opens} = notice;
    if (status() === 'granted') {
      const icon = '/icon-192.png';
      const banner = new Notification(title, {body, tag: id, icon});
      banner.onclick = () => {
        window.focus();
        dismiss(id);
        requestScreen(opens);
      };
      banners.set(id, [notice, banner]);
    }
  }

  function dismiss(id: string) {
    banners.get(id)?.[1].close();
    banners.delete(id);
  }

  function cancel(id: string) {
    clearTimeout(timers.get(id)?.[1]);
    timers.delete(id);
  }

  function fire(notice: TimedNotice) {
    timers.delete(notice.id);
    if (Date.now() - notice.at < MAX_DELAY) {
      display(notice);
    }
  }

  return {
    worksWhenClosed: false,
    capacity: 64,
    permission: async () => ({status: status(), exact: true}),
    async ask() {
      if (status() === 'unasked') {
        await Notification.requestPermission();
      }
    },
    show: async notice => display(notice),
    async schedule(notices) {
      for (const notice of notices) {
        cancel(notice.id);
        const timer = setTimeout(() => fire(notice), notice.at - Date.now());
        timers.set(notice.id, [notice, timer]);
      }
    },
    list: async () => ({
      waiting: [...timers.values()].map(([notice]) => notice),
      shown: [...banners.values()].map(([notice]) => notice),
    }),
    async withdraw({waiting, shown}) {
      waiting.forEach(cancel);
      shown.forEach(dismiss);
    },
  };
}
