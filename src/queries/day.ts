import {useEffect} from 'react';
import {DAY_KINDS, carriedOver, laterTasks} from '../domain/schedule/planDays';
import {addDays} from '../domain/time/dates';
import type {IsoDate} from '../model/basics';
import {
  countBacklog,
  loadBacklog,
  loadRestored,
  type BacklogScope,
} from '../services/db/queries/backlogQueries';
import {loadDayRows} from '../services/db/queries/dayQueries';
import type {AppStore} from '../store';
import {selectAlmanac, selectToday, selectUserId} from '../store/selectors';
import {loadTimes} from '../store/times/times';
import {readRowsAhead, useLiveQuery, useLiveRows} from './cache/useLiveQuery';
import {useAppDispatch, useAppSelector} from './useStore';

const dayRowsKey = (from: IsoDate, to: IsoDate) =>
  ['dayRows', from, to] as const;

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
  return useLiveRows(dayRowsKey(from, to), DAY_KINDS, read =>
    loadDayRows(read, from, to),
  );
}

const around = (date: IsoDate) =>
  [addDays(date, -1), addDays(date, 1)] as const;

/** A day and its neighbours, so that paging and the editor need not wait. */
export function useRowsAround(date: IsoDate) {
  const [from, to] = around(date);
  return useDayRows(from, to);
}

/** Gives the app's first frame its rows, so that Today is not drawn twice. */
export function readTodayAhead(store: AppStore) {
  const [from, to] = around(selectToday(store.getState()));
  return readRowsAhead(store, dayRowsKey(from, to), DAY_KINDS, read =>
    loadDayRows(read, from, to),
  );
}

function useBacklogScope(): BacklogScope {
  const today = useAppSelector(selectToday);
  const userId = useAppSelector(selectUserId);
  const day = useAppSelector(selectAlmanac)?.(today);
  return {
    today,
    userId,
    since: day?.windows.fajr.adhan ?? 0,
    hijriShift: day?.hijriShift ?? 0,
  };
}

const TASK_KINDS = ['task', 'checklistItem'] as const;

/** How many tasks are carried over, and how many wait in Later. */
export function useBacklogCounts() {
  const scope = useBacklogScope();
  return useLiveQuery(['backlogCounts', scope], ['task'], read =>
    countBacklog(read, scope),
  );
}

/** Both lists by priority. What was ticked today stays in them. */
export function useBacklog() {
  const scope = useBacklogScope();
  const {today, userId, since, hijriShift} = scope;
  const live = useLiveRows(['backlog', scope], TASK_KINDS, read =>
    loadBacklog(read, scope),
  );
  return {
    live,
    carried: live.data
      ? carriedOver(live.data, today, userId, since, hijriShift)
      : [],
    later: live.data ? laterTasks(live.data, userId, since) : [],
  };
}

/** The open tasks of earlier days that were restored today. */
export function useRestoredTasks() {
  const {today, userId} = useBacklogScope();
  const rows = useLiveRows(['restored', today], TASK_KINDS, read =>
    loadRestored(read, today),
  ).data;
  return rows
    ? carriedOver(rows, today, userId).filter(
        view => view.task.restoredOn === today,
      )
    : [];
}
