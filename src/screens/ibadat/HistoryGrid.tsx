import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Pending} from '../../components/layout/Pending';
import {PeriodArrows} from '../../components/layout/PeriodArrows';
import {Section} from '../../components/layout/Section';
import {MAKE_UP_DAYS} from '../../domain/practices/days';
import {addDays, dateRange, startOfWeek} from '../../domain/time/dates';
import {useTranslation} from '../../i18n/useTranslation';
import {useLogRows} from '../../queries/practices';
import {useAppSelector, useFormat} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import type {Practice} from '../../model/worship';
import {selectToday} from '../../store/selectors';
import {space} from '../../theme';
import {DayDisc, DayMark, WEEK_WIDTH} from './DayMark';

interface HistoryGridProps {
  practice: Practice;
}

const WEEKS = 5;
const LEGEND = ['done', 'madeUp', 'excused', 'missed'] as const;

const weekFrom = (first: IsoDate) => dateRange(first, addDays(first, 6));

/** Pages of weeks, not months, so that the open days are on one page. */
export function HistoryGrid({practice}: HistoryGridProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(state => state.settings.weekStart);
  const [pagesBack, setPagesBack] = useState(0);
  const to = addDays(startOfWeek(today, weekStart), 6 - pagesBack * WEEKS * 7);
  const from = addDays(to, 1 - WEEKS * 7);
  const live = useLogRows(practice.id, from, to);
  const rows = live.data;
  const weeks = Array.from({length: WEEKS}, (_, week) =>
    weekFrom(addDays(from, week * 7)),
  );

  return (
    <Section title={t('ibadat.history')}>
      <PeriodArrows
        label={`${format.date(from, 'short')} – ${format.date(to, 'year')}`}
        previousLabel={t('ibadat.earlier')}
        nextLabel={t('ibadat.later')}
        atEnd={pagesBack === 0}
        onStep={direction => setPagesBack(pagesBack - direction)}
      />
      <Pending live={live} />
      {rows && (
        <View style={[styles.grid, !live.current && styles.loading]}>
          <View aria-hidden style={styles.week}>
            {weekFrom(from).map(date => (
              <AppText
                key={date}
                variant="captionStrong"
                tone="heading"
                maxFontSizeMultiplier={1.3}
                style={styles.weekday}>
                {format.date(date, 'dayShort')}
              </AppText>
            ))}
          </View>
          {weeks.map(week => (
            <View key={week[0]} style={styles.week}>
              {week.map(date => (
                <DayMark
                  key={date}
                  practice={practice}
                  rows={rows}
                  date={date}
                  caption={String(Number(date.slice(8)))}
                />
              ))}
            </View>
          ))}
        </View>
      )}
      <View style={styles.legend}>
        {LEGEND.map(state => (
          <View key={state} style={styles.entry}>
            <DayDisc small state={state} />
            <AppText variant="caption" tone="muted">
              {t(`ibadat.state.${state}`)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="small" tone="muted">
        {t('ibadat.historyHint', {days: MAKE_UP_DAYS})}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: '100%',
    minWidth: WEEK_WIDTH,
    alignSelf: 'center',
    gap: space.xs,
  },
  // Another page's rows would draw these days as missed.
  loading: {opacity: 0},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, textAlign: 'center'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.ms,
    rowGap: space.xs,
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});
