import type {Locale} from '../model/basics';
import {
  defaultSettings,
  settingsSchema,
  type Settings,
} from '../model/settings';
import type {KeyValueStore} from './core';

export const SETTINGS_KEY = 'settings';

/** A setting that is not stored takes its default. */
export async function readSettings(
  storage: KeyValueStore,
  locale: Locale,
): Promise<Settings> {
  const stored = await storage.getItem(SETTINGS_KEY);
  return settingsSchema.parse({
    ...defaultSettings(locale),
    ...JSON.parse(stored ?? '{}'),
  });
}

export const storeSettings = (storage: KeyValueStore, settings: Settings) =>
  storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
