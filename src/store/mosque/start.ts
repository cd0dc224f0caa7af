import {HOUR, MINUTE} from '../../domain/time/dates';
import {servicesOf, watchState, type AppStore} from '../index';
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
  let queue = Promise.resolve();
  let waiting = false;

  // One at a time, so that a slow reply cannot replace a newer one.
  function refresh() {
    if (waiting) {
      return;
    }
    waiting = true;
    dueAt = Infinity;
    queue = queue.then(async () => {
      waiting = false;
      const pause = await store.dispatch(refreshMosque()).then(
        () => HOUR,
        () => RETRY,
      );
      dueAt = now() + pause;
    });
  }

  refresh();
  onResume(refresh);
  watchState(store, state => state.settings.mosque?.id, refresh);
  watchState(store, selectNow, minute => minute >= dueAt && refresh());
}
