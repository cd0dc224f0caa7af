import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useCompact} from '../../hooks/useCompact';
import {usePalette} from '../../theme';

interface HeroArtProps {
  /** How far above the bottom the mosque stands. */
  lift?: number;
}

const MINARET = 'M9 84V40H6v-4h3V22c0-5 3-7 5-14 2 7 5 9 5 14v14h3v4h-3v44z';
const DOME = 'M37 46c-3-15 15-19 25-31 10 12 28 16 25 31z';
const CRESCENT = 'M64 1a6 6 0 1 0 3.5 8.5A4.8 4.8 0 0 1 64 1z';
const HALL =
  'M28 84V49h68v35H69V71c0-5-4-8-7-11-3 3-7 6-7 11v13z' +
  'M38 75h7V66l-3.5-4-3.5 4zM79 75h7V66l-3.5-4-3.5 4z';

/** Text beside the mosque leaves this much free. */
export const useMosqueWidth = () => (useCompact() ? 60 : 74);

/** Hills and a mosque, behind a green header's content. */
export const HeroArt = memo(function Art({lift = 0}: HeroArtProps) {
  const {forest, accent, heroArt} = usePalette();
  const width = useMosqueWidth();
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg
        width="100%"
        height={96}
        viewBox="0 0 400 96"
        preserveAspectRatio="none">
        <Path
          d="M0 44C70 4 140 30 210 34S340 0 400 18v78H0z"
          fill={accent}
          opacity={0.18}
        />
        <Path
          d="M0 70c90-34 170 8 260-6s100-16 140-10v42H0z"
          fill={forest}
          opacity={0.4}
        />
      </Svg>
      <Svg
        width={width}
        height={0.84 * width}
        viewBox="0 0 100 84"
        style={[styles.mosque, {bottom: lift}]}>
        <Path
          d={MINARET + DOME + CRESCENT + HALL}
          fill={heroArt}
          fillRule="evenodd"
          opacity={0.75}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  mosque: {position: 'absolute', right: 14},
});
