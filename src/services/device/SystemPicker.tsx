import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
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

/** Times are shown on this day: iOS takes the instant 0 for "no value". */
const DAY_OF_TIMES = utcMidnight('2001-01-01');

/** Works in UTC, so that the device's zone cannot shift the value. */
export function SystemPicker(props: SystemPickerProps) {
  const {mode, value} = props;
  const palette = usePalette();
  const shown =
    mode === 'date'
      ? utcMidnight(value)
      : DAY_OF_TIMES + clockToMinutes(value) * MINUTE;

  // Android reopens its dialog whenever a handler changes, so they never do.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  const onDismiss = useCallback(() => latest.current.onDismiss(), []);
  const onValueChange = useCallback((_event: unknown, picked: Date) => {
    const at = picked.getTime();
    const isDate = latest.current.mode === 'date';
    latest.current.onChange(isDate ? utcDate(at) : clockAt(at, 'UTC'));
  }, []);

  const inPlace = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      mode={mode}
      value={new Date(shown)}
      onValueChange={onValueChange}
      onDismiss={onDismiss}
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
