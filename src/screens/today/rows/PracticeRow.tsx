import {PlanRow} from '../../../components/lists/PlanRow';
import {isKept} from '../../../domain/practices/days';
import {currentStreak} from '../../../domain/practices/streaks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecentHistory, useTimingWords} from '../../../queries/practices';
import {useAppDispatch, useFormat} from '../../../queries/useStore';
import {logPractice} from '../../../store/practices/log';
import {usePalette} from '../../../theme';
import {useOpenPart} from '../openParts';
import type {PracticeEntry} from '../entries';

export function PracticeRow({entry}: {entry: PracticeEntry}) {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openPart = useOpenPart();
  const timingWords = useTimingWords();
  const {practice, dueDate, state, foldKey} = entry;
  const history = useRecentHistory(practice.id).data;
  const streak = history?.today === dueDate ? currentStreak(history) : 0;
  const detail = [
    timingWords(practice),
    ['madeUp', 'excused', 'missed'].includes(state) &&
      t(`ibadat.state.${state}`),
    streak > 0 && t('ibadat.streakOf', {count: streak}),
  ];

  function toggle(id: string, kept: boolean) {
    if (foldKey) {
      openPart({type: 'unfolded', key: foldKey, open: true});
    }
    return dispatch(logPractice(id, dueDate, kept));
  }

  return (
    <PlanRow
      id={practice.id}
      title={practice.name}
      time={format.time(entry.start, entry.timeZone)}
      detail={detail.filter(Boolean).join(' · ')}
      done={isKept(state)}
      color={palette.primary}
      onOpen={practiceId => navigation.navigate('Practice', {practiceId})}
      onToggle={toggle}
    />
  );
}
