import {useLayoutEffect, useState, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {radius, sora, space, themedStyles, usePalette} from '../../theme';
import {Labelled} from './Labelled';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  value,
  onChangeText,
  ...rest
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  // In a sheet `value` arrives one commit late. A phone would put the old text
  // back meanwhile, and lose the caret and the word being composed.
  const [typed, setTyped] = useState<string>();
  if (typed !== undefined && typed === value) {
    setTyped(undefined);
  }
  useLayoutEffect(() => setTyped(undefined), [typed]);
  return (
    <Labelled label={hideLabel ? undefined : label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        {...rest}
        value={typed ?? value}
        onChangeText={text => {
          setTyped(value === undefined ? undefined : text);
          onChangeText?.(text);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
    </Labelled>
  );
}

const useStyles = themedStyles(color => ({
  input: {
    minHeight: 48,
    paddingHorizontal: space.ms,
    paddingVertical: space.ms,
    borderWidth: 1,
    borderColor: color.accent,
    borderRadius: radius.sm,
    outlineColor: color.primary,
    fontFamily: sora.regular,
    fontSize: 16,
    color: color.text,
    backgroundColor: color.surface,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  invalid: {borderColor: color.error, outlineColor: color.error},
}));
