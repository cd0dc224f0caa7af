import {useContext} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  typeScale,
  useToneStyles,
  type Tone,
  type TypeVariant,
} from '../../theme';
import {TextLimitContext} from '../text/PinnedText';
import {fitWords} from '../text/fitWords';

interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  /** How much of the screen's width is taken beside it, if more than usual. */
  taken?: number;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  taken,
  style,
  children,
  ...rest
}: AppTextProps) {
  const tones = useToneStyles();
  const inherited = useContext(TextLimitContext);
  const limit = rest.maxFontSizeMultiplier ?? inherited;
  // A text that can be copied must stay as it is.
  const wraps = rest.numberOfLines !== 1 && !rest.selectable;
  const shown =
    wraps && typeof children === 'string'
      ? fitWords(children, typeScale[variant].fontSize, limit, taken)
      : children;
  return (
    <Text
      // Android ignores soft hyphens otherwise.
      android_hyphenationFrequency={shown === children ? undefined : 'normal'}
      {...rest}
      maxFontSizeMultiplier={limit}
      style={[styles[variant], tones[tone], style]}>
      {shown}
    </Text>
  );
}

const styles = StyleSheet.create(typeScale);
