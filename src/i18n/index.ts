import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Locale} from '../model/basics';
import {cloud} from './messages/cloud';
import {common} from './messages/common';
import {companion} from './messages/companion';
import {editor} from './messages/editor';
import {insights} from './messages/insights';
import {mosque} from './messages/mosque';
import {organize} from './messages/organize';
import {settings} from './messages/settings';
import {setup} from './messages/setup';
import {today} from './messages/today';
import {worship} from './messages/worship';

const AREAS = [
  common,
  setup,
  today,
  editor,
  insights,
  worship,
  organize,
  settings,
  cloud,
  mosque,
  companion,
] as const;

type Merged<Areas> = Areas extends readonly [{en: infer First}, ...infer Rest]
  ? First & Merged<Rest>
  : unknown;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Merged<typeof AREAS>};
  }
}

const messagesIn = (locale: Locale) => ({
  translation: Object.assign({}, ...AREAS.map(area => area[locale])),
});

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: messagesIn('en'), de: messagesIn('de')},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Values are shown as text, never as markup.
  interpolation: {escapeValue: false},
});
