import {HOUR, MINUTE} from '../../domain/time/dates';
import {servicesOf, watchState, type AppStore} from '../index';
import {latestOnly} from '../../services/latestOnly';
import {selectNow} from '../selectors';
import {refreshMosque} from './cache';

const RETRY = 2 * MINUTE;

/**
 * Refreshes the mosque's days on opening, on choosing a mosque, and hourly
 * while the app is open. A failure leaves the cache as it is.
 */
export function startMosque(store: AppStore) {
  const {now, onResume} = servicesOf(store);
  let dueAt = Infinity;

  // One at a time, so that a slow reply cannot replace a newer one.
  const refresh = latestOnly(async () => {
    dueAt = Infinity;
    const pause = await store.dispatch(refreshMosque()).then(
      () => HOUR,
      () => RETRY,
    );
    dueAt = now() + pause;
  });

  refresh();
  onResume(refresh);
  watchState(store, state => state.settings.mosque?.id, refresh);
  watchState(store, selectNow, minute => minute >= dueAt && refresh());
}
