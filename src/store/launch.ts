import {openServices} from '../services';
import {startAccount} from './account/start';
import {keepClockRunning} from './clock/clock';
import {startCompanions} from './companion/start';
import {createAppStore, type AppStore} from './index';
import {startMosque} from './mosque/start';
import {startPremium} from './premium/start';
import {startReminders} from './reminders/start';
import {startPlanner} from './startPlanner';
import {startWorkCalendar} from './workCalendar/start';

async function start(onWait?: () => void): Promise<AppStore> {
  const store = createAppStore(await openServices(onWait));
  await Promise.all([startPlanner(store), startPremium(store)]);
  await startAccount(store);
  store.dispatch(keepClockRunning());
  startMosque(store);
  startWorkCalendar(store);
  startReminders(store);
  startCompanions(store);
  return store;
}

let launching: Promise<AppStore> | undefined;

/** The process' one store, for the screens and for work in the background. */
export function launch(onWait?: () => void): Promise<AppStore> {
  launching ??= start(onWait).catch(error => {
    launching = undefined;
    throw error;
  });
  return launching;
}
