import {MINUTE} from '../../domain/time/dates';
import {requestScreen} from '../screenRequests';
import type {LocalNotice, NoticePermission, Notifier} from './notifierTypes';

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

function display({id, title, body, opens}: LocalNotice) {
  if (status() === 'granted') {
    const shown = new Notification(title, {
      body,
      tag: id,
      icon: '/icon-192.png',
    });
    shown.onclick = () => {
      window.focus();
      shown.close();
      requestScreen(opens);
    };
  }
}

export function createNotifier(): Notifier {
  let timers: ReturnType<typeof setTimeout>[] = [];
  return {
    worksWhenClosed: false,
    permission: async () => ({status: status(), exact: true}),
    async ask() {
      if (status() === 'unasked') {
        await Notification.requestPermission();
      }
    },
    show: async notice => display(notice),
    async schedule(notices) {
      timers.forEach(timer => clearTimeout(timer));
      timers = notices.map(notice =>
        setTimeout(() => {
          if (Date.now() - notice.at < MAX_DELAY) {
            display(notice);
          }
        }, notice.at - Date.now()),
      );
    },
  };
}
