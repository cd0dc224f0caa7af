import {MINUTE} from '../../domain/time/dates';
import {clockRead} from './slice';
import type {AppThunk} from '../index';

export const readClock =
  (): AppThunk =>
  (dispatch, _getState, {now, device}) => {
    dispatch(
      clockRead({now: Math.floor(now() / MINUTE) * MINUTE, device: device()}),
    );
  };

/** Reads the clock at each full minute and whenever the app resumes. */
export const keepClockRunning =
  (): AppThunk =>
  (dispatch, _getState, {now, onResume}) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = () => {
      clearTimeout(timer);
      dispatch(readClock());
      timer = setTimeout(tick, MINUTE - (now() % MINUTE));
    };
    tick();
    onResume(tick);
  };
