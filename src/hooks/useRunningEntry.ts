import {useTranslation} from 'react-i18next';
import {isForgotten} from '../domain/tracking/entries';
import {loadUnended} from '../services/db/queries/timeQueries';
import {selectNow} from '../store/selectors';
import {startTimer, stopTimer} from '../store/tracking/entries';
import {useLiveQuery} from './useLiveQuery';
import {useAppDispatch, useAppSelector} from './useStore';

/** The running timer, and one that waits for its real end. */
export function useRunningEntry() {
  const now = useAppSelector(selectNow);
  const {data = []} = useLiveQuery(
    'unended',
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
