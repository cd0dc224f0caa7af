import {StyleSheet, Text} from 'react-native';
import type {Prayer} from '../../model/basics';
import {useToneStyles, type Tone} from '../../theme';
import {GLYPHS} from './glyphs';

export type Glyph = keyof typeof GLYPHS;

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

const sizes = new Map<number, object>();

function sizeStyle(fontSize: number) {
  const style =
    sizes.get(fontSize) ??
    StyleSheet.create({
      icon: {
        fontSize,
        fontFamily: 'MaterialDesignIcons',
        fontWeight: 'normal',
        userSelect: 'none',
      },
    }).icon;
  sizes.set(fontSize, style);
  return style;
}

/**
 * Decorative: the control around it carries the label. It is one `Text`, where
 * the icon library's own component is three, as every row has several.
 */
export function Icon({name, size = 22, tone = 'heading', color}: IconProps) {
  const tones = useToneStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[sizeStyle(size), color ? {color} : tones[tone]]}>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
