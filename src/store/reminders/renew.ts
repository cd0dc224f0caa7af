import {HOUR} from '../../domain/time/dates';
import {reportError} from '../../services/errorLog';
import {latestOnly} from '../../services/latestOnly';
import type {
  HeldNotice,
  Notifier,
  TimedNotice,
} from '../../services/reminders/notifierTypes';
import {selectPlannerId} from '../background/selectPlanSources';
import {needsReminding} from '../background/tickables';
import type {AppThunk} from '../index';
import {readPermission} from './permission';
import {planNotices} from './plan';
import {renewalEnded} from './slice';

/** Without exact alarms, Android may show a reminder this late. */
const MAX_DELAY = HOUR;

/** Leaves out those of another planner, and of what has been ticked off. */
const stillValid =
  <T extends HeldNotice>(notices: T[]): AppThunk<Promise<T[]>> =>
  async (_dispatch, getState, {repository}) => {
    const state = getState();
    const open = selectPlannerId(state);
    const own = notices.filter(({planner = open}) => planner === open);
    const needed = await repository.read(read =>
      Promise.all(
        own.map(({about}) => !about || needsReminding(read, state, about)),
      ),
    );
    return own.filter((_, index) => needed[index]);
  };

const idsOf = (notices: HeldNotice[], except: HeldNotice[]) =>
  notices
    .map(notice => notice.id)
    .filter(id => !except.some(notice => notice.id === id));

const renew =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {notifier, now: clock}) => {
    const {status} = await dispatch(readPermission());
    const {waiting, shown} = await notifier.list();
    if (status !== 'granted') {
      return notifier.withdraw({waiting: idsOf(waiting, []), shown: []});
    }

    const now = clock();
    // No plan lists a reminder that was put off, or that is late but still due.
    const isKept = (notice: HeldNotice): notice is TimedNotice =>
      notice.at !== undefined &&
      notice.at > now - MAX_DELAY &&
      (notice.at <= now || notice.snoozed === true);
    const kept = await dispatch(stillValid(waiting.filter(isKept)));
    const planned = await dispatch(
      planNotices({now, capacity: notifier.capacity - kept.length}),
    );
    // One that is planned again has moved, so what it said no longer holds.
    const unplanned = (notice: HeldNotice) =>
      !planned.some(({id}) => id === notice.id);
    const current = await dispatch(stillValid(shown.filter(unplanned)));

    await notifier.withdraw({
      waiting: idsOf(waiting, [...kept, ...planned]),
      shown: idsOf(shown, current),
    });
    await notifier.schedule([
      ...kept.filter(notice => unplanned(notice) && notice.at > now),
      ...planned,
    ]);
  };

const renewals = new WeakMap<Notifier, () => Promise<void>>();

/** Brings the system's reminders up to date. Two renewals never interleave. */
export const renewReminders =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {notifier}) => {
    const run = renewals.get(notifier) ?? latestOnly(() => dispatch(renew()));
    renewals.set(notifier, run);
    try {
      await run();
      dispatch(renewalEnded({failed: false}));
    } catch (error) {
      reportError('renew reminders', error);
      dispatch(renewalEnded({failed: true}));
    }
  };
