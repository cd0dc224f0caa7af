import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  typeScale,
  useToneStyles,
  type Tone,
  type TypeVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: AppTextProps) {
  const tones = useToneStyles();
  return <Text {...rest} style={[styles[variant], tones[tone], style]} />;
}

const styles = StyleSheet.create(typeScale);
