import type {AppThunk} from '../index';
import {refreshMosque} from '../mosque/cache';
import {refreshCalendar} from '../workCalendar/calendar';

/** For a background run. What cannot be refreshed stays as it is. */
export const refreshInputs = (): AppThunk<Promise<void>> => async dispatch => {
  await Promise.allSettled([
    dispatch(refreshMosque()),
    dispatch(refreshCalendar()),
  ]);
};
