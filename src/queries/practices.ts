import {useTranslation} from 'react-i18next';
import {firstOpenDate} from '../domain/practices/days';
import {listedPractices, type PracticeTiming} from '../domain/practices/list';
import type {RecentHistory} from '../domain/practices/streaks';
import type {IsoDate} from '../model/basics';
import {
  loadLogRows,
  loadRunningPauses,
} from '../services/db/queries/worshipQueries';
import {settledStreak} from '../store/practices/settledStreak';
import {selectToday} from '../store/selectors';
import {useLiveQuery, useLiveRows} from './cache/useLiveQuery';
import type {Live} from './live';
import {useAppSelector, useFormat, useServices} from './useStore';

const LOG_KINDS = ['practiceLog', 'pause'] as const;

/** Every practice, stopped ones too, in the order of the day. */
export function usePractices() {
  const live = useLiveRows(['practices'], ['practice'], async read => ({
    practice: await read.all('practice'),
  }));
  return {...live, data: live.data && listedPractices(live.data)};
}

export function useLogRows(practiceId: string, from: IsoDate, to: IsoDate) {
  return useLiveRows(['practiceLogs', practiceId, from, to], LOG_KINDS, read =>
    loadLogRows(read, practiceId, from, to),
  );
}

/** What a practice's streak is counted from. A tick shows in it at once. */
export function useRecentHistory(practiceId: string): Live<RecentHistory> {
  const {repository} = useServices();
  const today = useAppSelector(selectToday);
  const logs = useLogRows(practiceId, firstOpenDate(today), today);
  const older = useLiveQuery(
    ['settledStreak', practiceId, today],
    LOG_KINDS,
    read => settledStreak(repository, read, practiceId, today),
  );
  const current = logs.current && older.current;
  return {
    data:
      current && logs.data && older.data !== undefined
        ? {practiceId, today, rows: logs.data, settled: older.data}
        : undefined,
    current,
    failed: logs.failed || older.failed,
    retry: () => [logs, older].forEach(live => live.retry()),
  };
}

/** "30 min after Fajr". */
export function useTimingWords() {
  const {t} = useTranslation();
  const format = useFormat();
  return ({anchorPrayer, offsetMin}: PracticeTiming) =>
    t(offsetMin > 0 ? 'ibadat.after' : 'ibadat.atAdhan', {
      prayer: t(`prayer.${anchorPrayer}`),
      duration: format.duration(offsetMin),
    });
}

export const useBadges = (practiceId: string) =>
  useLiveQuery(['badges', practiceId], ['badge'], read =>
    read.select('badge', 'WHERE practiceId = ? AND deleted = 0', [practiceId]),
  );

export const useRunningPauseRows = () =>
  useLiveRows(['runningPauses'], ['pause'], loadRunningPauses);
