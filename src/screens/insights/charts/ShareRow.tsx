import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Touch} from '../../../components/basics/Touch';
import {radius, space, themedStyles} from '../../../theme';

interface ShareRowProps {
  name: string;
  /** Stands across from the name. */
  figure?: string;
  /** Stands under the bars. */
  detail?: string;
  /** One bar for each list of parts. */
  bars: readonly (readonly {value: number; color: string}[])[];
  /** The value that fills a bar. */
  whole: number;
  onPress(): void;
}

/** A name, its figure, and bars of parts that lie side by side. */
export function ShareRow({
  name,
  figure,
  detail,
  bars,
  whole,
  onPress,
}: ShareRowProps) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={`${name}: ${[figure, detail].filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.head}>
        <AppText variant="smallStrong" tone="heading" style={styles.words}>
          {name}
        </AppText>
        <AppText variant="small" tone="label" style={styles.words}>
          {figure}
        </AppText>
      </View>
      {bars.map((parts, line) => (
        <View key={line} style={styles.track}>
          {parts.map(
            ({value, color}, index) =>
              value > 0 && (
                <View
                  key={index}
                  style={{
                    width: `${(100 * value) / whole}%`,
                    backgroundColor: color,
                  }}
                />
              ),
          )}
        </View>
      ))}
      {detail ? (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  row: {gap: space.xs},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  words: {flexShrink: 1},
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.xs,
    backgroundColor: color.sunken,
  },
}));
