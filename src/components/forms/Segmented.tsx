import {View} from 'react-native';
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
            style={[styles.segment, chosen && styles.chosen]}>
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
  chosen: {backgroundColor: color.primary},
  label: {textAlign: 'center'},
}));
