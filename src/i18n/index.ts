import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Locale} from '../model/basics';
import {de} from './de';
import {en} from './en';

type Translated<T> = {
  [Key in keyof T]: T[Key] extends string ? string : Translated<T[Key]>;
};

/** One folder a language. A text that English has and another lacks fails to compile. */
const CATALOGUES: Record<Locale, {translation: Translated<typeof en>}> = {
  en: {translation: en},
  de: {translation: de},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: CATALOGUES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Values are shown as text, never as markup.
  interpolation: {escapeValue: false},
});
