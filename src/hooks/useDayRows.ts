import {useEffect} from 'react';
import {DAY_KINDS, type DayRows} from '../domain/schedule/planDays';
import {addDays} from '../domain/time/dates';
import type {IsoDate} from '../model/basics';
import {loadDayRows} from '../services/db/queries/dayQueries';
import {loadTimes} from '../store/times/times';
import {useLiveRows, type SharedResult} from './useLiveQuery';
import {useAppDispatch, useAppSelector} from './useStore';

const latest: SharedResult<DayRows> = new WeakMap();

/** The rows that `planDay` needs for each of these days. */
export function useDayRows(from: IsoDate, to: IsoDate) {
  const dispatch = useAppDispatch();
  const timesLoaded = useAppSelector(
    state => state.times.since <= addDays(from, -1),
  );
  useEffect(() => {
    if (!timesLoaded) {
      dispatch(loadTimes(from));
    }
  }, [dispatch, from, timesLoaded]);
  return useLiveRows(
    `${from}/${to}`,
    DAY_KINDS,
    read => loadDayRows(read, from, to),
    latest,
  );
}

/** A day and its neighbours, so that paging and the editor need not wait. */
export const useRowsAround = (date: IsoDate) =>
  useDayRows(addDays(date, -1), addDays(date, 1));
