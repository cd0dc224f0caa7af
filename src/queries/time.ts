import {usualDuration} from '../domain/insights/usualDuration';
import type {Span} from '../domain/schedule/spans';
import {whenDone} from '../domain/tracking/doneTime';
import {isForgotten} from '../domain/tracking/entries';
import {useTranslation} from '../i18n/useTranslation';
import type {IsoDate} from '../model/basics';
import {loadTrackedMinutes} from '../services/db/queries/insightQueries';
import {
  loadEntries,
  loadTasksToTime,
  loadUnended,
} from '../services/db/queries/timeQueries';
import {selectNow} from '../store/selectors';
import {loadDoneEvidence} from '../store/tracking/doneTime';
import {startTimer, stopTimer} from '../store/tracking/entries';
import {selectViewer} from '../store/tracking/viewer';
import {useLiveQuery} from './cache/useLiveQuery';
import {useAppDispatch, useAppSelector, useAppStore} from './useStore';

/** The running timer, and one that waits for its real end. */
export function useRunningEntry() {
  const now = useAppSelector(selectNow);
  const {data = []} = useLiveQuery(
    ['unendedEntries'],
    ['timeEntry', 'task'],
    loadUnended,
  );
  return {
    running: data.find(entry => !isForgotten(entry, now)),
    forgotten: data.find(entry => isForgotten(entry, now)),
  };
}

/** The props of a control that starts or stops one task's timer. */
export function useTimerToggle(taskId: string) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const on = useRunningEntry().running?.taskId === taskId;
  return {
    icon: on ? ('stop-circle' as const) : ('play-circle-outline' as const),
    label: t(on ? 'time.stop' : 'time.start'),
    toggle: () => dispatch(on ? stopTimer(taskId) : startTimer(taskId)),
  };
}

export type {TitledEntry} from '../services/db/queries/timeQueries';

export const useEntries = (span: Span) =>
  useLiveQuery(['entries', span], ['timeEntry', 'task'], read =>
    loadEntries(read, span),
  );

export function useTasksToTime(date: IsoDate, text: string) {
  const viewer = useAppSelector(selectViewer);
  return useLiveQuery(['tasksToTime', date, text, viewer], ['task'], read =>
    loadTasksToTime(read, date, text, viewer),
  );
}

/** How long tasks of this title took, where they were timed. */
export const useUsualDuration = (title: string) =>
  useLiveQuery(['usualDuration', title], ['timeEntry', 'task'], async read =>
    usualDuration(await loadTrackedMinutes(read, title)),
  ).data;

/** When a task counts as done; null while it is open. */
export function useDoneTime(taskId: string) {
  const store = useAppStore();
  return useLiveQuery(
    ['doneTime', taskId],
    ['task', 'timeEntry'],
    async read => {
      const task = await read.find('task', taskId);
      if (!task || task.completedAt === null) {
        return null;
      }
      const state = store.getState();
      const evidence = await loadDoneEvidence(
        read,
        state,
        task,
        task.completedAt,
      );
      return {at: whenDone(evidence), corrected: task.doneAt !== null};
    },
  ).data;
}
