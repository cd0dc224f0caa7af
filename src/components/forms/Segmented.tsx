import {View} from 'react-native';
import {useCramped} from '../../hooks/useCompact';
import {radius, space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {Touch} from '../basics/Touch';

interface SegmentedProps<T> {
  label: string;
  options: readonly {value: T; label: string}[];
  value: T;
  onChange(value: T): void;
}

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>) {
  const styles = useStyles();
  // Four options wrap as two and two, and not as three and one.
  const paired = useCramped() && options.length === 4;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              paired && styles.half,
              chosen && styles.chosen,
            ]}>
            <AppText
              variant="smallStrong"
              tone={chosen ? 'onPrimary' : 'muted'}
              style={styles.label}>
              {option.label}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.md,
    backgroundColor: color.sunken,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.md - 2,
  },
  half: {minWidth: '48%'},
  chosen: {backgroundColor: color.primary},
  label: {textAlign: 'center'},
}));
