import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useCompact} from '../../../hooks/useCompact';
import {COLUMN, space, usePalette, type Tone} from '../../../theme';

export interface Shape {
  /** From shapes.ts. */
  outline: string;
  tone: Tone;
  opacity?: number;
}

interface DrawingProps {
  height: number;
  /** Colours are painted in the order of their first shape. */
  shapes: readonly Shape[];
}

export const cardPadding = (compact: boolean) =>
  compact ? space.ms : space.md;

/** The room inside a chart's card, known before layout so that it draws once. */
export function useChartWidth(): number {
  const {width} = useWindowDimensions();
  const padding = cardPadding(useCompact());
  return Math.min(width, COLUMN) - 2 * (space.md + padding);
}

/** A chart's one Svg. It lies behind its parent's words and controls. */
export function Drawing({height, shapes}: DrawingProps) {
  const palette = usePalette();
  const width = useChartWidth();
  const paths = new Map<string, Shape>();
  for (const shape of shapes) {
    const key = `${shape.tone} ${shape.opacity}`;
    const outline = (paths.get(key)?.outline ?? '') + shape.outline;
    paths.set(key, {...shape, outline});
  }
  return (
    <View aria-hidden style={styles.behind}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none">
        {[...paths].map(([key, {outline, tone, opacity}]) => (
          <Path
            key={key}
            d={outline}
            fill={palette[tone]}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
