import {StyleSheet, View} from 'react-native';
import {AppText} from '../basics/AppText';
import {IconButton} from '../basics/IconButton';

interface PeriodArrowsProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onStep(direction: 1 | -1): void;
  atStart?: boolean;
  atEnd?: boolean;
}

export function PeriodArrows({
  label,
  previousLabel,
  nextLabel,
  onStep,
  atStart,
  atEnd,
}: PeriodArrowsProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        tone="primary"
        label={previousLabel}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <AppText
        variant="label"
        tone="heading"
        aria-live="polite"
        style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        tone="primary"
        label={nextLabel}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
