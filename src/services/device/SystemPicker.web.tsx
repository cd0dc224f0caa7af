import {
  clockSchema,
  dateSchema,
  FIRST_DATE,
  LAST_DATE,
} from '../../model/basics';
import {TOUCH, darkPalette, radius, sora, space, usePalette} from '../../theme';
import type {SystemPickerProps} from './pickerProps';

export const PICKER_IS_DIALOG = false;

export function SystemPicker({
  mode,
  value,
  label,
  onChange,
}: SystemPickerProps) {
  const palette = usePalette();
  const schema = mode === 'date' ? dateSchema : clockSchema;
  const style = {
    minHeight: TOUCH,
    padding: `${space.xs}px ${space.md}px`,
    border: `1px solid ${palette.accent}`,
    borderRadius: radius.sm,
    font: `18px ${sora.regular}`,
    color: palette.text,
    background: palette.surface,
    colorScheme: palette === darkPalette ? 'dark' : 'light',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      {...(mode === 'date' && {min: FIRST_DATE, max: LAST_DATE})}
      style={style}
      onChange={({target}) => {
        if (schema.safeParse(target.value).success) {
          onChange(target.value);
        }
      }}
    />
  );
}
