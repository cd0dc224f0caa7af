import {watchState, type AppStore} from '../index';
import {keepFresh} from '../times/keepFresh';
import {refreshMosque} from './cache';

/** Keeps the followed mosque's days fresh. A failure leaves them as they are. */
export function startMosque(store: AppStore) {
  const refresh = keepFresh(store, () => store.dispatch(refreshMosque()));
  watchState(store, state => state.settings.mosque?.id, refresh);
}
