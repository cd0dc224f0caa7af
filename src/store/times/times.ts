import {addDays} from '../../domain/time/dates';
import type {IsoDate} from '../../model/basics';
import type {AppThunk} from '../index';
import {timesLoaded} from './slice';

const MARGIN_DAYS = 45;

/** Loads the place history, and the mosque days back to at least `date`. */
export const loadTimes =
  (date?: IsoDate): AppThunk<Promise<void>> =>
  (dispatch, getState, {repository}) =>
    repository.read(async read => {
      const loaded = getState().times.since;
      const wanted = date ? addDays(date, -MARGIN_DAYS) : loaded;
      const since = wanted < loaded ? wanted : loaded;
      const [periods, mosqueDays] = await Promise.all([
        read.all('placePeriod'),
        read.select('mosqueDay', 'WHERE date >= ? AND deleted = 0', [since]),
      ]);
      dispatch(timesLoaded({periods, mosqueDays, since}));
    });
