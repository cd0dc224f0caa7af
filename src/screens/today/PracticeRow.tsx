import {useTranslation} from 'react-i18next';
import {PlanRow} from '../../components/lists/PlanRow';
import {isKept, practiceDay} from '../../domain/practices/days';
import {currentStreak} from '../../domain/practices/streaks';
import type {DayRows} from '../../domain/schedule/planDays';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useRecentHistory, useTimingWords} from '../../queries/practices';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import type {Practice} from '../../model/worship';
import {logPractice} from '../../store/practices/log';
import {selectToday} from '../../store/selectors';
import {usePalette} from '../../theme';

interface PracticeRowProps {
  practice: Practice;
  date: IsoDate;
  time: string;
  rows: DayRows;
}

export function PracticeRow({practice, date, time, rows}: PracticeRowProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const timingWords = useTimingWords();
  const today = useAppSelector(selectToday);
  const history = useRecentHistory(practice.id).data;
  const streak = history && date === today ? currentStreak(history) : 0;
  const state = practiceDay(rows, practice, date, today);
  const detail = [
    timingWords(practice),
    ['madeUp', 'excused', 'missed'].includes(state) &&
      t(`ibadat.state.${state}`),
    streak > 0 && t('ibadat.streakOf', {count: streak}),
  ];
  return (
    <PlanRow
      id={practice.id}
      title={practice.name}
      time={time}
      detail={detail.filter(Boolean).join(' · ')}
      done={isKept(state)}
      color={palette.primary}
      onOpen={practiceId => navigation.navigate('Practice', {practiceId})}
      onToggle={(id, kept) => dispatch(logPractice(id, date, kept))}
    />
  );
}
