import type {Locale} from '../model/basics';
import {FORMAT_VERSION, type Fields} from '../model/kind';
import {
  defaultSettings,
  settingsSchema,
  type Settings,
} from '../model/settings';
import {upgradeSettings} from '../model/upgradeRow';
import type {KeyValueStore} from './core';
import {NewerDatabaseError} from './db/engine/openErrors';

export const SETTINGS_KEY = 'settings';

export const encodeSettings = (settings: Fields) =>
  JSON.stringify({version: FORMAT_VERSION, ...settings});

/** The settings that a text of any earlier version names, not yet checked. */
export function decodeSettings(text: string | null): Fields {
  // Version 1 did not say which it was.
  const {version = 1, ...settings} = JSON.parse(text ?? '{}');
  if (version > FORMAT_VERSION) {
    throw new NewerDatabaseError(`The settings have version ${version}`);
  }
  return text === null ? {} : upgradeSettings(settings, version);
}

/** A setting that is not stored takes its default. */
export const readSettings = async (
  storage: KeyValueStore,
  locale: Locale,
): Promise<Settings> =>
  settingsSchema.parse({
    ...defaultSettings(locale),
    ...decodeSettings(await storage.getItem(SETTINGS_KEY)),
  });

export const storeSettings = (storage: KeyValueStore, settings: Settings) =>
  storage.setItem(SETTINGS_KEY, encodeSettings(settings));
