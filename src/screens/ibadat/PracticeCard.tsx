import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {Pending} from '../../components/layout/Pending';
import {Touch} from '../../components/basics/Touch';
import {
  MAKE_UP_DAYS,
  firstOpenDate,
  isKept,
  practiceDay,
} from '../../domain/practices/days';
import {isPracticeDue} from '../../domain/practices/routine';
import {currentStreak, streakAtStake} from '../../domain/practices/streaks';
import {addDays, dateRange} from '../../domain/time/dates';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import {useRecentHistory, useTimingWords} from '../../queries/practices';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import type {Practice} from '../../model/worship';
import {logPractice} from '../../store/practices/log';
import {selectToday} from '../../store/selectors';
import {space} from '../../theme';
import {DayMark} from './DayMark';

interface PracticeCardProps {
  practice: Practice;
}

export function PracticeCard({practice}: PracticeCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const timingWords = useTimingWords();
  const today = useAppSelector(selectToday);
  const live = useRecentHistory(practice.id);
  const history = live.data;
  const {id: practiceId, name} = practice;
  const state = history && practiceDay(history.rows, practice, today, today);
  const done = isKept(state);
  const streak = history ? currentStreak(history) : 0;
  const flame = streak > 0 ? 'warning' : 'muted';
  const atStake = history && streakAtStake(history);
  const dayName = useDayName();

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.head}>
        <Touch
          style={styles.words}
          onPress={() => navigation.navigate('Practice', {practiceId})}>
          <AppText variant="subheading" tone="heading">
            {name}
          </AppText>
          <View style={styles.facts}>
            <AppText variant="small" tone="muted">
              {timingWords(practice)}
              {state === 'excused' && ` · ${t('ibadat.state.excused')}`}
            </AppText>
            {history && (
              <AppText variant="smallStrong" tone={flame}>
                <Icon name="fire" size={15} tone={flame} />{' '}
                {t('ibadat.days', {count: streak})}
              </AppText>
            )}
          </View>
        </Touch>
        {(done || isPracticeDue(practice, today)) && (
          <Touch
            role="checkbox"
            aria-checked={done}
            aria-label={t('ibadat.doneToday', {name})}
            onPress={() => dispatch(logPractice(practiceId, today, !done))}
            style={styles.tick}>
            <Icon
              name={done ? 'check-circle' : 'circle-outline'}
              size={36}
              tone="primary"
            />
            <AppText
              variant="captionStrong"
              tone="primary"
              maxFontSizeMultiplier={1.3}>
              {t('day.today')}
            </AppText>
          </Touch>
        )}
      </View>
      <Pending live={live} />
      {history && (
        <View
          role="group"
          aria-label={t('ibadat.pastDays', {days: MAKE_UP_DAYS})}
          style={styles.week}>
          {dateRange(firstOpenDate(today), addDays(today, -1)).map(date => (
            <DayMark
              key={date}
              practice={practice}
              rows={history.rows}
              date={date}
              caption={format.date(date, 'dayShort')}
            />
          ))}
        </View>
      )}
      {atStake && (
        <AppText variant="small" tone="warning" style={styles.stake}>
          {t('ibadat.atStake', {
            count: atStake.count,
            day: dayName(atStake.date),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: 0,
    paddingVertical: space.ms,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  words: {flex: 1, gap: 2},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  tick: {minWidth: 52, alignItems: 'center'},
  week: {flexDirection: 'row'},
  stake: {paddingHorizontal: space.md},
});
