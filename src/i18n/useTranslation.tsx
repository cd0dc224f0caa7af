import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation as useLibraryTranslation} from 'react-i18next';
import {i18n, translatorOf} from './index';

const TranslationContext = createContext({
  t: i18n.getFixedT(null, 'translation'),
});

/**
 * Calls the library's hook once for the whole app. In every component it took
 * a tenth of the time that a screen needs to render.
 */
export function TranslationProvider({children}: {children: ReactNode}) {
  const t = translatorOf(useLibraryTranslation().i18n.language);
  return <TranslationContext value={{t}}>{children}</TranslationContext>;
}

export const useTranslation = () => useContext(TranslationContext);
