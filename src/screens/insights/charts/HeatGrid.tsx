import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {TOUCH, usePalette} from '../../../theme';
import {ChartText} from './ChartText';
import {Touch} from '../../../components/basics/Touch';

interface HeatCell {
  value: number;
  figure: string;
  /** All that a screen reader says of the cell. */
  spoken: string;
  onPress(): void;
}

interface HeatGridProps {
  label: string;
  columns: readonly string[];
  rows: readonly {label: string; cells: readonly HeatCell[]}[];
}

/** No text colour has enough contrast on the strengths between the last two. */
const STRENGTHS = [0.13, 0.26, 0.4, 0.55, 1];
const EMPTY = 0.05;

export function HeatGrid({label, columns, rows}: HeatGridProps) {
  const palette = usePalette();
  const top = Math.max(
    ...rows.flatMap(row => row.cells.map(cell => cell.value)),
  );
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      <View aria-hidden style={styles.rowLabels}>
        {rows.map(row => (
          <View key={row.label} style={styles.rowLabel}>
            <ChartText>{row.label}</ChartText>
          </View>
        ))}
      </View>
      <View style={styles.body}>
        <View aria-hidden style={styles.row}>
          {columns.map(column => (
            <ChartText key={column} style={styles.columnLabel}>
              {column}
            </ChartText>
          ))}
        </View>
        {rows.map(row => (
          <View key={row.label} style={styles.row}>
            {row.cells.map(({value, figure, spoken, onPress}, index) => {
              const strength =
                STRENGTHS[Math.ceil((value / top) * STRENGTHS.length) - 1];
              return (
                <Touch
                  key={index}
                  aria-label={spoken}
                  onPress={onPress}
                  style={styles.cell}>
                  <Svg
                    aria-hidden
                    width="100%"
                    height={TOUCH}
                    style={StyleSheet.absoluteFill}>
                    <Rect
                      x="4%"
                      width="92%"
                      y={1.5}
                      height={TOUCH - 3}
                      rx={7}
                      fill={strength === 1 ? palette.primary : palette.accent}
                      fillOpacity={strength ?? EMPTY}
                    />
                  </Svg>
                  {value > 0 && (
                    <ChartText
                      aria-hidden
                      strong={strength === 1}
                      tone={strength === 1 ? 'onPrimary' : 'text'}>
                      {figure}
                    </ChartText>
                  )}
                </Touch>
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', gap: 4},
  rowLabels: {justifyContent: 'flex-end'},
  rowLabel: {height: TOUCH, justifyContent: 'center'},
  body: {flex: 1},
  row: {flexDirection: 'row'},
  columnLabel: {flex: 1, textAlign: 'center', paddingBottom: 2},
  cell: {flex: 1, minWidth: 0, height: TOUCH, alignItems: 'center'},
});
