import {planReminders} from '../../domain/reminders/planReminders';
import {loadRunningPauses} from '../../services/db/queries/worshipQueries';
import type {Notifier} from '../../services/reminders/notifierTypes';
import type {AppThunk} from '../index';
import {latestOnly} from '../../services/latestOnly';
import {selectAlmanac} from '../selectors';
import {noticeOf} from './notices';
import {readPermission} from './permission';
import {renewalEnded} from './slice';

const renew =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {notifier, repository, now}) => {
    try {
      const {status} = await dispatch(readPermission());
      const {pause} = await repository.read(loadRunningPauses);
      const state = getState();
      const almanac = selectAlmanac(state);
      const {settings} = state;
      const paused = pause.length > 0;
      await notifier.schedule(
        almanac && status === 'granted'
          ? planReminders({almanac, now: now(), settings, paused}).map(
              reminder => noticeOf(state, almanac, reminder),
            )
          : [],
      );
      dispatch(renewalEnded({failed: false}));
    } catch {
      dispatch(renewalEnded({failed: true}));
    }
  };

const renewals = new WeakMap<Notifier, () => Promise<void>>();

/** Replaces the waiting reminders. Two renewals never interleave. */
export const renewReminders =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {notifier}) => {
    const run = renewals.get(notifier) ?? latestOnly(() => dispatch(renew()));
    renewals.set(notifier, run);
    return run();
  };
