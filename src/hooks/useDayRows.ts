import {useEffect} from 'react';
import {DAY_KINDS} from '../domain/schedule/planDays';
import {addDays} from '../domain/time/dates';
import type {IsoDate} from '../model/basics';
import {loadDayRows} from '../services/db/dayQueries';
import {loadTimes} from '../store/times';
import {useLiveRows} from './useLiveQuery';
import {useAppDispatch, useAppSelector} from './useStore';

/** The rows that `planDay` needs for each of these days. */
export function useDayRows(from: IsoDate, to = from) {
  const dispatch = useAppDispatch();
  const timesLoaded = useAppSelector(
    state => state.times.since <= addDays(from, -1),
  );
  useEffect(() => {
    if (!timesLoaded) {
      dispatch(loadTimes(from));
    }
  }, [dispatch, from, timesLoaded]);
  return useLiveRows(`${from}/${to}`, DAY_KINDS, read =>
    loadDayRows(read, from, to),
  );
}
