import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {OptionRow, type OptionRowProps} from '../forms/OptionRow';
import {Sheet, type SheetProps} from './Sheet';

interface ChoiceSheetProps<T> extends Omit<SheetProps, 'children'> {
  options: readonly (Omit<OptionRowProps, 'chosen' | 'onPress'> & {value: T})[];
  /** The current choice. Without one, the options are plain actions. */
  value?: T;
  onChoose(value: T): void;
}

/** Closes itself, then reports the choice. */
export function ChoiceSheet<T>({
  options,
  value,
  onChoose,
  ...sheet
}: ChoiceSheetProps<T>) {
  const group =
    value !== undefined &&
    ({role: 'radiogroup', 'aria-label': sheet.title} as const);
  return (
    <Sheet {...sheet}>
      <View {...group} style={styles.options}>
        {options.map(({value: own, ...option}) => (
          <OptionRow
            key={String(own)}
            {...option}
            chosen={group ? own === value : undefined}
            onPress={() => {
              sheet.onClose();
              onChoose(own);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({options: {gap: space.sm}});
