import {StyleSheet, Text, type TextProps} from 'react-native';
import {typeScale, usePalette, type Tone, type TypeVariant} from '../../theme';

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
  const color = usePalette()[tone];
  return <Text {...rest} style={[styles[variant], {color}, style]} />;
}

const styles = StyleSheet.create(typeScale);
