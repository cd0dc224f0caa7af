import type {KeyValueStore} from './core';
import type {Database} from './db/engine/database';
import {formatOf} from './db/engine/wholeTables';
import {reportError} from './errorLog';
import {SETTINGS_KEY} from './storedSettings';

const KEY = 'databaseLost';

/**
 * Settings beside an empty database mean that something cleared the database
 * alone. It runs before the migration, and remembers until the user is told.
 */
export async function checkForLoss(db: Database, storage: KeyValueStore) {
  if ((await formatOf(db)) === 0 && (await storage.getItem(SETTINGS_KEY))) {
    await storage.setItem(KEY, 'yes');
  }
  let untold = (await storage.getItem(KEY)) !== null;
  return {
    untold: () => untold,
    told() {
      untold = false;
      storage
        .removeItem(KEY)
        .catch(error => reportError('database loss', error));
    },
  };
}
