import {firstOpenDate} from '../domain/practices/days';
import {listedPractices} from '../domain/practices/list';
import type {RecentHistory} from '../domain/practices/streaks';
import {describeWeekdays} from '../i18n/describeRepeat';
import {useTranslation} from '../i18n/useTranslation';
import type {IsoDate} from '../model/basics';
import type {PracticeRoutine} from '../model/worship';
import {
  loadBadges,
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
    ['practice', ...LOG_KINDS],
    async read => {
      const practice = await read.find('practice', practiceId);
      return {
        practice,
        settled: practice
          ? await settledStreak(repository, read, practice, today)
          : 0,
      };
    },
  );
  const current = logs.current && older.current;
  const {practice, settled = 0} = older.data ?? {};
  return {
    data:
      current && logs.data && practice
        ? {practice, today, rows: logs.data, settled}
        : undefined,
    current,
    failed: logs.failed || older.failed,
    retry: () => [logs, older].forEach(live => live.retry()),
  };
}

/** "Fajr", "the Isha iqama" or "sunrise", as it reads after "before". */
export function useMomentName() {
  const {t} = useTranslation();
  return ({anchorPrayer, anchorPoint}: PracticeRoutine) =>
    t(`ibadat.moment.${anchorPoint}`, {prayer: t(`prayer.${anchorPrayer}`)});
}

/** "30 min after Fajr", with its weekdays unless it is due every day. */
export function useTimingWords() {
  const {t} = useTranslation();
  const format = useFormat();
  const momentName = useMomentName();
  return (routine: PracticeRoutine) => {
    const {anchorPrayer, anchorMode, anchorPoint, offsetMin, weekdays} =
      routine;
    const when =
      offsetMin === 0
        ? t(`ibadat.at.${anchorPoint}`, {prayer: t(`prayer.${anchorPrayer}`)})
        : t(`ibadat.${anchorMode}`, {
            moment: momentName(routine),
            duration: format.duration(offsetMin),
          });
    return weekdays.length < 7
      ? `${describeWeekdays(weekdays, format)} · ${when}`
      : when;
  };
}

export const useBadges = (practiceId: string) =>
  useLiveQuery(['badges', practiceId], ['badge'], read =>
    loadBadges(read, practiceId),
  );

export const useRunningPauseRows = () =>
  useLiveRows(['runningPauses'], ['pause'], loadRunningPauses);

/** Every pause, the latest first. */
export function usePauses() {
  const {data} = useLiveRows(['pauses'], ['pause'], async read => ({
    pause: await read.all('pause'),
  }));
  return (data?.pause ?? [])
    .filter(pause => !pause.deleted)
    .sort((a, b) => (a.startDate < b.startDate ? 1 : -1));
}
