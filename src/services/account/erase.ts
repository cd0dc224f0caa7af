import type {KeyValueStore} from '../core';
import type {Statement} from '../db/engine/database';
import type {Reader} from '../db/engine/reader';
import {keptTableKeys} from '../keptTables';
import {stageValue} from '../stagedValues';
import {decodeSettings} from '../storedSettings';
import {OUTBOX_KEY} from '../sync/outbox';
import {subscriptionsIn, withoutAddresses} from '../workCalendar/addresses';

interface Erased {
  /** Starts the names of the planner's tables. */
  tables: string;
  settings: string | null;
}

/**
 * Erases what a planner has outside its tables, together with the batch that
 * `store` makes of the given statements and its own.
 */
export const createEraser =
  (storage: KeyValueStore, keychain: KeyValueStore) =>
  async (
    read: Reader,
    {tables, settings}: Erased,
    store: (leftovers: Statement[]) => Promise<void>,
  ) => {
    const {id} = Object(decodeSettings(settings || null).ownTimes);
    const keys = [OUTBOX_KEY, ...(id ? await keptTableKeys(storage, id) : [])];
    await read.query('PRAGMA secure_delete = ON');
    await withoutAddresses(
      {secrets: keychain},
      await subscriptionsIn(read, tables),
      () => store(keys.map(key => stageValue(key, null))),
    );
  };
