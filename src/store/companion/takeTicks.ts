import {reportError} from '../../services/errorLog';
import {readClock} from '../clock/clock';
import type {AppThunk} from '../index';
import {applyTick} from './applyTick';

/** Gives the tick's id once it is stored. One that fails stays on the watch. */
export const takeTick =
  (tick: string): AppThunk<Promise<string | null>> =>
  dispatch => {
    // Timers rest in the background, so the store's clock may be days old.
    dispatch(readClock());
    return dispatch(applyTick(tick)).catch(error => {
      reportError('watch tick', error);
      return null;
    });
  };

/** Takes the ticks that a watch made while the app was closed or out of reach. */
export const takeWaitingTicks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {companion}) => {
    const ticks = await companion
      ?.pendingTicks()
      .catch(error => reportError('waiting watch ticks', error));
    for (const tick of ticks ?? []) {
      await dispatch(takeTick(tick));
    }
  };
