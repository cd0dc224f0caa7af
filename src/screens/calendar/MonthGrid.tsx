import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {isCalculated} from '../../domain/calendar/calendarDays';
import {useFormat} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import {space} from '../../theme';
import {DayAgenda} from './DayAgenda';
import {percent, type GridProps} from './grid';
import {MonthCell} from './MonthCell';

interface MonthGridProps extends GridProps {
  /** The chosen date, whose tasks are listed under the month. */
  date: IsoDate;
  onDate(date: IsoDate): void;
}

export function MonthGrid({
  days,
  date,
  today,
  projects,
  onDate,
}: MonthGridProps) {
  const format = useFormat();
  const chosen = days.find(day => day.date === date);
  const marksCalculated = !days.every(isCalculated);
  const grid = (
    <View
      role="radiogroup"
      aria-label={format.date(date, 'month')}
      style={styles.grid}>
      {days.slice(0, 7).map(day => (
        <AppText
          key={day.date}
          aria-hidden
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.2}
          style={[styles.seventh, styles.weekday]}>
          {format.date(day.date, 'dayShort')}
        </AppText>
      ))}
      {days.map(day => (
        <View key={day.date} style={styles.seventh}>
          <MonthCell
            day={day}
            isToday={day.date === today}
            chosen={day === chosen}
            outside={day.date.slice(0, 7) !== date.slice(0, 7)}
            marksCalculated={marksCalculated}
            projects={projects}
            onPress={() => onDate(day.date)}
          />
        </View>
      ))}
    </View>
  );
  return chosen ? <DayAgenda day={chosen} above={grid} /> : null;
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: space.xs},
  // Just under a seventh, so that rounding never wraps a week.
  seventh: {width: percent(0.1428)},
  weekday: {paddingBottom: space.xs, textAlign: 'center'},
});
