import type {ReactNode} from 'react';
import {StatusBar, View, useColorScheme} from 'react-native';
import {SheetHost} from '../components/sheets/SheetHost';
import {TranslationProvider} from '../i18n/useTranslation';
import type {Settings} from '../model/settings';
import {
  COLUMN,
  PaletteContext,
  darkPalette,
  lightPalette,
  themedStyles,
} from '../theme';

interface AppFrameProps {
  theme?: Settings['theme'];
  children?: ReactNode;
}

function Column({children}: AppFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** Applies the theme, and keeps the app phone-wide on a wide screen. */
export function AppFrame({theme = 'system', children}: AppFrameProps) {
  const system = useColorScheme();
  const dark = (theme === 'system' ? system : theme) === 'dark';
  return (
    <PaletteContext value={dark ? darkPalette : lightPalette}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <TranslationProvider>
        <SheetHost>
          <Column>{children}</Column>
        </SheetHost>
      </TranslationProvider>
    </PaletteContext>
  );
}

const useStyles = themedStyles(color => ({
  window: {flex: 1, alignItems: 'center', backgroundColor: color.sunken},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN,
    backgroundColor: color.background,
  },
}));
