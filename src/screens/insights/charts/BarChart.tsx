import {StyleSheet, View} from 'react-native';
import {Touch} from '../../../components/basics/Touch';
import {ChartText} from './ChartText';
import {Drawing, useChartWidth, type Shape} from './Drawing';
import {bar} from './shapes';

interface Bar {
  name: string;
  value: number;
  strong: boolean;
  /** The value as written over the bar. */
  figure: string;
  /** All that a screen reader says of the bar. */
  spoken: string;
  onPress(): void;
}

interface BarChartProps {
  bars: readonly Bar[];
}

const TALLEST = 64;
/** The line for a figure over the tallest bar, and for the names below. */
const LINE = 21;
const GAP = 8;
/** An empty bar still shows where it stands. */
const STUB = 2;

export const barLength = (value: number, top: number, tallest: number) =>
  value > 0 ? Math.max(2 * STUB, (value / top) * tallest) : STUB;

export const barTone = ({value, strong}: Pick<Bar, 'value' | 'strong'>) =>
  value === 0 ? 'border' : strong ? 'primary' : 'softGreen';

function Column({
  name,
  figure,
  spoken,
  length,
  onPress,
}: Bar & {length: number}) {
  return (
    <Touch aria-label={spoken} onPress={onPress} style={styles.column}>
      <ChartText strong style={[styles.text, {top: TALLEST - length}]}>
        {figure}
      </ChartText>
      <ChartText style={[styles.text, styles.name]}>{name}</ChartText>
    </Touch>
  );
}

/** A few wide bars, each with its figure. Its whole column can be tapped. */
export function BarChart({bars}: BarChartProps) {
  const column = useChartWidth() / bars.length;
  const top = Math.max(...bars.map(each => each.value));
  const lengthOf = ({value}: Bar) => barLength(value, top, TALLEST);
  const shapes = bars.map((each, index): Shape => {
    const height = lengthOf(each);
    const x = index * column + GAP / 2;
    const y = LINE + TALLEST - height;
    return {
      outline: bar({x, y, width: column - GAP, height}, 6),
      tone: barTone(each),
    };
  });

  return (
    <View style={styles.chart}>
      <Drawing height={LINE + TALLEST} shapes={shapes} />
      {bars.map(each => (
        <Column key={each.name} {...each} length={lengthOf(each)} />
      ))}
    </View>
  );
}

/** Lets a centred word be wider than its column. */
const SPILL = 16;

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', height: TALLEST + 2 * LINE},
  column: {flex: 1, minWidth: 0},
  text: {
    position: 'absolute',
    left: -SPILL,
    right: -SPILL,
    maxWidth: '300%',
    textAlign: 'center',
    pointerEvents: 'none',
  },
  name: {bottom: 0},
});
