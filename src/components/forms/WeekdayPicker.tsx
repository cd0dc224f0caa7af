import {View} from 'react-native';
import {useFormat} from '../../queries/useStore';
import {radius, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {Touch} from '../basics/Touch';

interface WeekdayPickerProps {
  label: string;
  /** Sorted; 0 is Sunday. The last one cannot be taken away. */
  weekdays: readonly number[];
  onChange(weekdays: number[]): void;
}

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function WeekdayPicker({label, weekdays, onChange}: WeekdayPickerProps) {
  const styles = useStyles();
  const format = useFormat();

  function toggle(day: number) {
    if (!weekdays.includes(day)) {
      onChange([...weekdays, day].sort());
    } else if (weekdays.length > 1) {
      onChange(weekdays.filter(each => each !== day));
    }
  }

  return (
    <View role="group" aria-label={label} style={styles.week}>
      {FROM_MONDAY.map(day => {
        const chosen = weekdays.includes(day);
        return (
          <Touch
            key={day}
            role="checkbox"
            aria-checked={chosen}
            aria-label={format.weekday(day)}
            onPress={() => toggle(day)}
            style={styles.target}>
            <View style={[styles.day, chosen && styles.chosen]}>
              <AppText
                variant={chosen ? 'smallStrong' : 'small'}
                tone={chosen ? 'onPrimary' : 'heading'}
                maxFontSizeMultiplier={1.4}>
                {format.weekday(day, 'dayShort').slice(0, 2)}
              </AppText>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  // Seven targets of 44 points need all but 12 of a 320-point screen.
  week: {flexDirection: 'row', marginHorizontal: -10},
  target: {flex: 1, alignItems: 'center'},
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.pill,
  },
  chosen: {borderColor: color.primary, backgroundColor: color.primary},
}));
