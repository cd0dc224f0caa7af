import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {lightPalette, type Palette, type Tone} from './palette';

export * from './palette';
export * from './tokens';

export const PaletteContext = createContext(lightPalette);

export const usePalette = () => useContext(PaletteContext);

export const softShadow = (color: Palette) => ({
  boxShadow: `0 1px 5px ${color.shadow}`,
});

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (color: Palette) => T,
) {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}

/** Each tone as a text colour. */
export const useToneStyles = themedStyles(
  palette =>
    Object.fromEntries(
      Object.entries(palette).map(([tone, color]) => [tone, {color}]),
    ) as Record<Tone, {color: string}>,
);
