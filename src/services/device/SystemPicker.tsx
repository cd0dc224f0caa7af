import DateTimePicker from '@react-native-community/datetimepicker';
import {useMemo, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {
  MINUTE,
  clockToMinutes,
  utcDate,
  utcMidnight,
} from '../../domain/time/dates';
import {clockAt} from '../../domain/time/zones';
import {darkPalette, usePalette} from '../../theme';
import type {SystemPickerProps} from './pickerProps';

/** Android's picker is a dialog; iOS draws its own in place. */
export const PICKER_IS_DIALOG = Platform.OS === 'android';

/** Works in UTC, so that the device's zone cannot shift the value. */
export function SystemPicker(props: SystemPickerProps) {
  const {mode, value} = props;
  const palette = usePalette();
  const shown = useMemo(
    () =>
      new Date(
        mode === 'date' ? utcMidnight(value) : clockToMinutes(value) * MINUTE,
      ),
    [mode, value],
  );

  // Android reopens its dialog whenever a handler changes.
  const latest = useRef(props);
  latest.current = props;
  const [handlers] = useState(() => ({
    onDismiss: () => latest.current.onDismiss(),
    onValueChange: (_event: unknown, picked: Date) => {
      const at = picked.getTime();
      const isDate = latest.current.mode === 'date';
      latest.current.onChange(isDate ? utcDate(at) : clockAt(at, 'UTC'));
    },
  }));

  const inPlace = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      {...handlers}
      mode={mode}
      value={shown}
      timeZoneName="UTC"
      display={PICKER_IS_DIALOG ? 'default' : inPlace}
      is24Hour={!props.twelveHours}
      locale={props.languageTag}
      accentColor={palette.primary}
      themeVariant={palette === darkPalette ? 'dark' : 'light'}
      accessibilityLabel={props.label}
    />
  );
}
