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

const MAX_REMEMBERED = 2000;

/** A language's `t`. Rows repeat the same few texts, so it remembers them. */
export function translatorOf(locale: string) {
  const texts = new Map<string, unknown>();
  return new Proxy(i18n.getFixedT(locale), {
    apply(translate, _this, args) {
      if (texts.size > MAX_REMEMBERED) {
        texts.clear();
      }
      const asked = JSON.stringify(args);
      const text = texts.get(asked) ?? Reflect.apply(translate, null, args);
      texts.set(asked, text);
      return text;
    },
  });
}
