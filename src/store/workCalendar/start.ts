import {reportError} from '../../services/errorLog';
import type {AppStore} from '../index';
import {keepFresh} from '../times/keepFresh';
import {refreshCalendar} from './calendar';

/** Keeps a subscribed work calendar fresh. */
export function startWorkCalendar(store: AppStore) {
  keepFresh(store, async () => {
    const outcome = await store
      .dispatch(refreshCalendar())
      .catch(error => reportError('refresh calendar', error));
    // Only a lost connection is likely to be over within minutes.
    return !(
      outcome &&
      'failure' in outcome &&
      outcome.failure === 'unreachable'
    );
  });
}
