import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {Prayer} from '../../model/basics';
import {usePalette, type Tone} from '../../theme';

export type Glyph = MaterialDesignIconsIconName;

interface IconProps {
  name: Glyph;
  size?: number;
  tone?: Tone;
  /** For a project's colour; other colours are tones. */
  color?: string;
}

export const PRAYER_GLYPHS: Record<Prayer, Glyph> = {
  fajr: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

/** Decorative: the control around it carries the label. */
export function Icon({name, size = 22, tone = 'heading', color}: IconProps) {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette[tone]}
    />
  );
}
