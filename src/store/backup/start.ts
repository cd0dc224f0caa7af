import type {CoreServices} from '../../services/core';
import {setMeta} from '../../services/db/engine/writer';
import {SETTINGS_KEY} from '../../services/storedSettings';
import {servicesOf, type AppStore} from '../index';

/** Where an import's batch leaves the settings, which live outside SQLite. */
export const STAGED_SETTINGS = 'import.settings';

/** Moves staged settings into place. It is safe to repeat after a kill. */
export function applyStagedSettings({repository, storage}: CoreServices) {
  return repository.run(async ({read, merge}) => {
    const staged = await read.meta(STAGED_SETTINGS);
    if (staged !== null) {
      await storage.setItem(SETTINGS_KEY, staged);
      await merge([], [setMeta(STAGED_SETTINGS, null)]);
    }
  });
}

/** Completes an import that a kill cut short. It precedes loading the settings. */
export const finishImport = (store: AppStore) =>
  applyStagedSettings(servicesOf(store));
