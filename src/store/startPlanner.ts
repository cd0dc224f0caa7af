import {utcDate} from '../domain/time/dates';
import {readClock} from './clock/clock';
import {servicesOf, type AppStore} from './index';
import {loadSettings} from './settings/settings';
import {loadTimes} from './times/times';
import {plannerReplaced, rowsStored} from './writes/slice';

/** Loads what every screen needs, and follows the database from then on. */
export async function startPlanner(store: AppStore): Promise<void> {
  const {repository, now} = servicesOf(store);
  store.dispatch(readClock());
  await store.dispatch(loadSettings());
  await store.dispatch(loadTimes(utcDate(now())));
  repository.onWrite(({kinds, origin}) => {
    if (origin === 'replaced') {
      store.dispatch(plannerReplaced());
    }
    store.dispatch(rowsStored(kinds));
    if (kinds.includes('mosqueDay') || kinds.includes('placePeriod')) {
      store.dispatch(loadTimes());
    }
  });
}
