import {ActivityIndicator} from 'react-native';
import {radius, space, themedStyles, usePalette} from '../../theme';
import {AppText} from './AppText';
import {Icon, type Glyph} from './Icon';
import {Touch} from './Touch';

interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof TONES;
  icon?: Glyph;
  /** What a screen reader says, if not the label. */
  spoken?: string;
  busy?: boolean;
  disabled?: boolean;
}

const TONES = {
  filled: 'onPrimary',
  outlined: 'primary',
  plain: 'primary',
  danger: 'error',
} as const;

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  spoken,
  busy,
  disabled,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[look];
  return (
    <Touch
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={spoken ?? label}
      aria-busy={busy}
      style={[styles.button, styles[look]]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  filled: {backgroundColor: color.primary},
  outlined: {borderWidth: 1, borderColor: color.primary},
  plain: {},
  danger: {borderWidth: 1, borderColor: color.error},
}));
