import {StyleSheet, type TextProps} from 'react-native';
import {useCompact} from '../../../hooks/useCompact';
import type {Tone} from '../../../theme';
import {AppText} from '../../../components/basics/AppText';

interface ChartTextProps extends TextProps {
  strong?: boolean;
  tone?: Tone;
}

/**
 * A word or figure inside a chart. It grows only a little with the system's
 * text size, as columns cannot; the list behind each bar has it at full size.
 */
export function ChartText({strong, tone, style, ...rest}: ChartTextProps) {
  const compact = useCompact();
  return (
    <AppText
      {...rest}
      variant={strong ? 'captionStrong' : 'caption'}
      tone={tone ?? (strong ? 'heading' : 'muted')}
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={[compact && styles.compact, style]}
    />
  );
}

const styles = StyleSheet.create({compact: {fontSize: 11}});
