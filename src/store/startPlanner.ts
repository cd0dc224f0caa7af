import {utcDate} from '../domain/time/dates';
import {readClock} from './clock';
import {servicesOf, type AppStore} from './index';
import {loadSettings} from './settings';
import {loadTimes} from './times';
import {rowsStored} from './writesSlice';

/** Loads what every screen needs, and follows the database from then on. */
export async function startPlanner(store: AppStore): Promise<void> {
  const {repository, now} = servicesOf(store);
  store.dispatch(readClock());
  await store.dispatch(loadSettings());
  await store.dispatch(loadTimes(utcDate(now())));
  repository.onWrite(({kinds}) => {
    store.dispatch(rowsStored(kinds));
    if (kinds.includes('mosqueDay') || kinds.includes('placePeriod')) {
      store.dispatch(loadTimes());
    }
  });
}
