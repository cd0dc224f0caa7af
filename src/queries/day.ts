import {useEffect} from 'react';
import {DAY_KINDS} from '../domain/schedule/planDays';
import {addDays} from '../domain/time/dates';
import type {Instant, IsoDate} from '../model/basics';
import {
  loadCarried,
  loadCaughtUp,
  loadDayRows,
} from '../services/db/queries/dayQueries';
import {loadTimes} from '../store/times/times';
import {useLiveRows} from './cache/useLiveQuery';
import {useAppDispatch, useAppSelector} from './useStore';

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
  return useLiveRows(['dayRows', from, to], DAY_KINDS, read =>
    loadDayRows(read, from, to),
  );
}

/** A day and its neighbours, so that paging and the editor need not wait. */
export const useRowsAround = (date: IsoDate) =>
  useDayRows(addDays(date, -1), addDays(date, 1));

/** Open tasks of earlier days, and those that were done `since`. */
export const useCarriedRows = (
  today: IsoDate,
  since: Instant,
  limit: number,
  userId: string | null,
) =>
  useLiveRows(
    ['carried', today, since, limit, userId],
    ['task', 'checklistItem'],
    async read => {
      const open = await loadCarried(read, today, userId, limit);
      const done = await loadCaughtUp(read, today, since);
      return {
        task: [...open.task, ...done.task],
        checklistItem: [...open.checklistItem, ...done.checklistItem],
      };
    },
  );
