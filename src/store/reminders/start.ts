import {servicesOf, watchState, type AppState, type AppStore} from '../index';
import {selectAlmanac, selectFormat, selectToday} from '../selectors';
import {renewReminders} from './renew';

/** The almanac also changes with every setting. */
const WATCHED: ((state: AppState) => unknown)[] = [
  selectAlmanac,
  selectFormat,
  selectToday,
  state => state.reminders.permission?.status,
  state => state.writes.revisions.pause,
];

/** Keeps the reminders in step with the app. It never asks for permission. */
export function startReminders(store: AppStore) {
  const renew = () => store.dispatch(renewReminders());
  WATCHED.forEach(select => watchState(store, select, renew));
  servicesOf(store).onResume(renew);
  renew();
}
