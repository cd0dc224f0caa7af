import {listenToNotices} from '../../services/reminders/notifier';
import {readClock} from '../clock/clock';
import {servicesOf} from '../index';
import {launch} from '../launch';
import {renewReminders} from './renew';
import {followTap} from './taps';

/** Android runs this when a reminder fires, even with the app closed. */
export function registerReminderEvents() {
  listenToNotices(async event => {
    const store = await launch();
    // Timers stand still in the background, and the clock with them.
    store.dispatch(readClock());
    await (event.type === 'tapped'
      ? followTap(servicesOf(store).storage, event)
      : store.dispatch(renewReminders()));
  });
}
