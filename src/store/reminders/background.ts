import {listenToNotices} from '../../services/reminders/notifier';
import {servicesOf} from '../index';
import {launch} from '../launch';
import {followTap} from './taps';

export function registerReminderEvents() {
  listenToNotices(async event => {
    const store = await launch();
    if (event.type === 'tapped') {
      await followTap(servicesOf(store).storage, event);
    }
  });
}
