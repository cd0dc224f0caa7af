import {useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {IconButton} from '../../../components/basics/IconButton';
import {Touch} from '../../../components/basics/Touch';
import {radius, themedStyles, type Tone} from '../../../theme';
import {barLength, barTone} from './BarChart';
import {ChartText} from './ChartText';
import {Drawing, useChartWidth, type Shape} from './Drawing';
import {bar, tile} from './shapes';

interface DenseBar {
  name: string;
  value: number;
  /** The value in words. */
  figure: string;
  onOpen(): void;
}

/** `from` and `to` are shares of the chart's width. */
export interface Stretch {
  label: string;
  from: number;
  to: number;
  tone: Tone;
}

interface DenseChartProps {
  bars: readonly DenseBar[];
  /** The bar that is chosen until the user chooses another. */
  initial: number;
  /** The lines across the chart. A strong one is a goal. */
  levels: readonly {value: number; label: string; strong?: boolean}[];
  /** Labels under the chart, each at the left edge of a bar. */
  axis: readonly {index: number; label: string}[];
  /** A coloured strip under the bars. */
  stretches?: readonly Stretch[];
  previousLabel: string;
  nextLabel: string;
}

const TALLEST = 76;
const HEADROOM = 10;
const BASE = HEADROOM + TALLEST;
/** Holds the levels' labels. */
const GUTTER = 34;
const STRIP = 20;
const AXIS = 20;
const LETTER_WIDTH = 7;

/**
 * More bars than a thumb can tell apart. A tap or a drag chooses the nearest,
 * arrows step from it, and its value is written out as a button.
 */
export function DenseChart(props: DenseChartProps) {
  const {bars, levels, axis, stretches = []} = props;
  const styles = useStyles();
  const width = useChartWidth() - GUTTER;
  const [picked, setPicked] = useState<number | null>(null);
  const chosen = Math.min(picked ?? props.initial, bars.length - 1);
  const column = width / bars.length;
  const gap = Math.min(8, column / 5);
  const top = Math.max(1, ...[...bars, ...levels].map(each => each.value));
  const levelOf = (value: number) => BASE - (value / top) * TALLEST;
  const height = BASE + (stretches.length > 0 ? STRIP + 4 : 0);
  const boxOf = ({from, to}: Stretch) => ({
    x: GUTTER + from * width,
    y: BASE + 4,
    width: (to - from) * width,
    height: STRIP,
  });

  const lineAt = (value: number) =>
    tile({x: GUTTER, y: levelOf(value), width, height: 1}, 0);

  const shapes: Shape[] = [
    ...levels.map(({value}): Shape => ({
      outline: lineAt(value),
      tone: 'border',
    })),
    ...bars.map(({value}, index): Shape => {
      const length = barLength(value, top, TALLEST);
      const x = GUTTER + index * column + gap / 2;
      const box = {x, y: BASE - length, width: column - gap, height: length};
      const strong = index === chosen;
      return {
        outline: bar(box, Math.min(6, column / 4)),
        tone: strong ? 'primary' : barTone({value, strong}),
      };
    }),
    ...levels
      .filter(level => level.strong)
      .map(({value}): Shape => ({outline: lineAt(value), tone: 'heading'})),
    ...stretches.map(each => ({
      outline: tile(boxOf(each), 0),
      tone: each.tone,
      opacity: 0.18,
    })),
  ];

  function pick({nativeEvent}: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.locationX - GUTTER) / column);
    setPicked(Math.max(0, Math.min(bars.length - 1, index)));
  }

  const shown = bars[chosen];
  return (
    <View>
      <View aria-hidden style={{height: height + AXIS}}>
        <Drawing height={height} shapes={shapes} />
        {levels.map(({value, label, strong}) => (
          <ChartText
            key={value}
            strong={strong}
            style={[styles.label, {top: levelOf(value) - 8}]}>
            {label}
          </ChartText>
        ))}
        {stretches.map(each => {
          const box = boxOf(each);
          const letters = Math.floor(box.width / LETTER_WIDTH);
          return (
            <ChartText
              key={each.from}
              tone="heading"
              style={[styles.stretch, {left: box.x, width: box.width}]}>
              {letters >= each.label.length
                ? each.label
                : each.label.slice(0, Math.min(1, letters - 1))}
            </ChartText>
          );
        })}
        {axis.map(({index, label}) => (
          <ChartText
            key={index}
            style={[
              styles.label,
              {top: height + 3, left: GUTTER + index * column},
            ]}>
            {label}
          </ChartText>
        ))}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderMove={pick}
          onResponderRelease={pick}
        />
      </View>
      {shown && (
        <View style={styles.readout}>
          <IconButton
            icon="chevron-left"
            tone="primary"
            label={props.previousLabel}
            disabled={chosen === 0}
            onPress={() => setPicked(chosen - 1)}
          />
          <Touch
            aria-label={`${shown.name}: ${shown.figure}`}
            aria-live="polite"
            onPress={shown.onOpen}
            style={styles.value}>
            <AppText variant="caption" tone="label" style={styles.centred}>
              {shown.name}
            </AppText>
            <AppText
              variant="smallStrong"
              tone="primary"
              style={styles.centred}>
              {shown.figure}
            </AppText>
          </Touch>
          <IconButton
            icon="chevron-right"
            tone="primary"
            label={props.nextLabel}
            disabled={chosen === bars.length - 1}
            onPress={() => setPicked(chosen + 1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  label: {position: 'absolute'},
  stretch: {
    position: 'absolute',
    top: BASE + 6,
    textAlign: 'center',
    fontSize: 11,
  },
  readout: {
    flexDirection: 'row',
    marginTop: 4,
    borderRadius: radius.md,
    backgroundColor: color.tint,
  },
  value: {flex: 1},
  centred: {textAlign: 'center'},
}));
