import {HOUR, MINUTE} from '../../domain/time/dates';
import {latestOnly} from '../../services/latestOnly';
import {servicesOf, watchState, type AppStore} from '../index';
import {selectNow} from '../selectors';

const RETRY = 2 * MINUTE;

/**
 * Runs a refresh now, on each opening and hourly while the app is open, and
 * sooner after one that gave false or failed. Gives the function that runs it.
 */
export function keepFresh(store: AppStore, job: () => Promise<unknown>) {
  const {now, onResume} = servicesOf(store);
  let dueAt = Infinity;

  // One at a time, so that a slow reply cannot replace a newer one.
  const refresh = latestOnly(async () => {
    dueAt = Infinity;
    const result = await job().catch(() => false);
    dueAt = now() + (result === false ? RETRY : HOUR);
  });

  refresh();
  onResume(refresh);
  watchState(store, selectNow, minute => minute >= dueAt && refresh());
  return refresh;
}
