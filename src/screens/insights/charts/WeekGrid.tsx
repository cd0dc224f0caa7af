import {StyleSheet, View} from 'react-native';
import {Touch} from '../../../components/basics/Touch';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRAYERS, type Prayer} from '../../../model/basics';
import {useFormat} from '../../../queries/useStore';
import {TOUCH, type Tone} from '../../../theme';
import {useFigures} from '../useFigures';
import {ChartText} from './ChartText';
import {Drawing, useChartWidth, type Shape} from './Drawing';
import type {Box} from './shapes';

interface Cell {
  shapes: Shape[];
  figure?: {text: string; tone: Tone};
  /** What a screen reader says after the cell's name. */
  spoken: string;
  onPress(): void;
}

interface WeekGridProps {
  cellOf(prayer: Prayer, weekday: number, box: Box): Cell;
}

/** Holds the weekdays' names. */
const GUTTER = 34;
const HEAD = 20;
const GAP = 3;

/** Prayers across and weekdays down, which leaves a thumb's room on any phone. */
export function WeekGrid({cellOf}: WeekGridProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {weekdays, shortWeekday} = useFigures();
  const column = (useChartWidth() - GUTTER) / PRAYERS.length;
  const rows = weekdays.map((weekday, row) => ({
    weekday,
    cells: PRAYERS.map((prayer, index) => ({
      name: `${t(`prayer.${prayer}`)}, ${format.weekday(weekday)}`,
      ...cellOf(prayer, weekday, {
        x: GUTTER + index * column + GAP / 2,
        y: HEAD + row * TOUCH + GAP / 2,
        width: column - GAP,
        height: TOUCH - GAP,
      }),
    })),
  }));

  return (
    <View>
      <Drawing
        height={HEAD + rows.length * TOUCH}
        shapes={rows.flatMap(row => row.cells.flatMap(cell => cell.shapes))}
      />
      <View aria-hidden style={styles.head}>
        {PRAYERS.map((prayer, index) => (
          <ChartText
            key={prayer}
            style={[
              styles.name,
              {left: GUTTER + (index - 0.5) * column, width: 2 * column},
            ]}>
            {t(`prayer.${prayer}`)}
          </ChartText>
        ))}
      </View>
      {rows.map(({weekday, cells}) => (
        <View key={weekday} style={styles.row}>
          <ChartText aria-hidden style={styles.weekday}>
            {shortWeekday(weekday)}
          </ChartText>
          {cells.map(({name, figure, spoken, onPress}) => (
            <Touch
              key={name}
              aria-label={`${name}: ${spoken}`}
              onPress={onPress}
              style={styles.cell}>
              {figure && (
                <ChartText tone={figure.tone}>{figure.text}</ChartText>
              )}
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {height: HEAD},
  name: {position: 'absolute', textAlign: 'center'},
  row: {flexDirection: 'row', alignItems: 'center'},
  weekday: {width: GUTTER},
  cell: {flex: 1, minWidth: 0, height: TOUCH, alignItems: 'center'},
});
