import {StyleSheet} from 'react-native';
import type {Tone} from '../../theme';
import {Icon, type Glyph} from './Icon';
import {Touch} from './Touch';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress(): void;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  size = 24,
  ...rest
}: IconButtonProps) {
  return (
    <Touch {...rest} aria-label={label} style={styles.button}>
      <Icon name={icon} size={size} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
