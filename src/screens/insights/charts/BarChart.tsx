import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {usePalette} from '../../../theme';
import {ChartText} from './ChartText';
import {Touch} from '../../../components/basics/Touch';

export interface ChartBar {
  value: number;
  /** The same bar in the period before, drawn slim beside it. */
  before?: number;
  strong?: boolean;
  /** The value as written over the bar. */
  figure?: string;
  /** What stands under the bar. */
  foot?: ReactNode;
  /** All that a screen reader says of the bar. */
  spoken: string;
  onPress(): void;
}

interface BarChartProps {
  label: string;
  bars: readonly ChartBar[];
  /** The tallest bar's height. */
  height?: number;
  /** A value that gets a dashed line across the chart. */
  target?: number;
}

/** Room for a figure over the tallest bar. */
const HEADROOM = 22;
/** An empty bar still shows where it stands. */
const STUB = 2;
const DENSE_FROM = 10;

/** Left edges and widths, in percent of a column. */
const SHAPES = {
  alone: {x: 9, width: 82},
  paired: {x: 27, width: 66},
  before: {x: 7, width: 16},
};

export function BarChart({label, bars, height = 96, target}: BarChartProps) {
  const palette = usePalette();
  const top = Math.max(
    1,
    target ?? 0,
    ...bars.flatMap(bar => [bar.value, bar.before ?? 0]),
  );
  const plot = height + (bars.some(bar => bar.figure) ? HEADROOM : STUB);
  const lengthOf = (value: number) =>
    value > 0 ? Math.max(2 * STUB, (value / top) * height) : STUB;
  const corner = bars.length < DENSE_FROM ? 7 : 3;

  // It runs past the drawing's lower edge, which cuts off its lower corners.
  const draw = (value: number, shape: keyof typeof SHAPES, fill: string) => (
    <Rect
      x={`${SHAPES[shape].x}%`}
      width={`${SHAPES[shape].width}%`}
      y={plot - lengthOf(value)}
      height={plot}
      rx={shape === 'before' ? 2 : Math.min(corner, lengthOf(value))}
      fill={fill}
    />
  );

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      {bars.map(
        ({value, before, strong, figure, foot, spoken, onPress}, index) => {
          const fill = strong ? palette.primary : palette.softGreen;
          const level = target && plot - lengthOf(target);
          return (
            <Touch
              key={index}
              aria-label={spoken}
              onPress={onPress}
              style={styles.column}>
              <View aria-hidden>
                <Svg width="100%" height={plot}>
                  {before ? draw(before, 'before', palette.outline) : null}
                  {draw(
                    value,
                    before === undefined ? 'alone' : 'paired',
                    value > 0 ? fill : palette.border,
                  )}
                  {level ? (
                    <Line
                      x1="0"
                      x2="100%"
                      y1={level}
                      y2={level}
                      stroke={palette.heading}
                      strokeDasharray="3 3"
                    />
                  ) : null}
                </Svg>
                {figure ? (
                  <View
                    style={[
                      styles.figure,
                      before !== undefined && styles.pairedFigure,
                      {bottom: lengthOf(value) + 2},
                    ]}>
                    <ChartText
                      strong
                      style={
                        target ? {backgroundColor: palette.surface} : null
                      }>
                      {figure}
                    </ChartText>
                  </View>
                ) : null}
              </View>
              {foot ? (
                <View aria-hidden style={styles.foot}>
                  {foot}
                </View>
              ) : null}
            </Touch>
          );
        },
      )}
    </View>
  );
}

/** Lets a centred word be wider than its column. */
const SPILL = 16;

const styles = StyleSheet.create({
  chart: {flexDirection: 'row'},
  column: {flex: 1, minWidth: 0, justifyContent: 'flex-start'},
  figure: {
    position: 'absolute',
    left: -SPILL,
    right: -SPILL,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pairedFigure: {marginLeft: '20%'},
  foot: {
    alignItems: 'center',
    gap: 1,
    marginTop: 6,
    marginHorizontal: -SPILL,
    pointerEvents: 'none',
  },
});
