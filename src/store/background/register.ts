import {onBackgroundRefresh} from '../../services/background/refresh';
import {onWatchCall} from '../../services/companion/companion';
import {listenToNotices} from '../../services/reminders/notifier';
import {syncInBackground} from '../account/notices';
import {readClock} from '../clock/clock';
import {publishSnapshot} from '../companion/snapshot';
import {takeWaitingTicks} from '../companion/takeTicks';
import {servicesOf, type AppStore} from '../index';
import {launch} from '../launch';
import {pressButton} from '../reminders/buttons';
import {renewReminders} from '../reminders/renew';
import {followTap} from '../reminders/taps';
import {refreshInputs} from '../times/refreshInputs';
import {loadTimes} from '../times/times';

async function wake() {
  const store = await launch();
  // Timers stand still in the background, and the clock with them.
  store.dispatch(readClock());
  return store;
}

/** Resolves once the reminders, the widgets and the watch show the plan. */
async function catchUp({dispatch}: AppStore) {
  await dispatch(takeWaitingTicks());
  await Promise.all([dispatch(renewReminders()), dispatch(publishSnapshot())]);
}

async function refresh() {
  const store = await wake();
  // This comes first as well, since the network may use up all the time.
  await catchUp(store);
  await Promise.all([
    store.dispatch(refreshInputs()),
    store.dispatch(syncInBackground()),
  ]);
  // Newly stored mosque days reach the store in their own time.
  await store.dispatch(loadTimes());
  await catchUp(store);
}

/**
 * Registers all that can start the app without a screen. The system may end the
 * process as soon as such a job resolves, so each waits for its last effect.
 */
export function registerBackgroundWork() {
  onBackgroundRefresh(refresh);
  onWatchCall(async () => catchUp(await wake()));
  listenToNotices(async event => {
    const store = await wake();
    if (event.type === 'tapped') {
      await followTap(servicesOf(store).storage, event.notice);
      return;
    }
    if (event.type === 'pressed') {
      await store.dispatch(pressButton(event.notice, event.button));
    }
    await catchUp(store);
  });
}
