import {copyFileSync} from 'node:fs';
import {openNodeDatabase} from '../../../services/db/drivers/nodeDatabase';
import {scratchFile} from '../../../services/db/drivers/testing/scratchFile';
import {fixturesOf, storageOf} from './frozenVersions';

/**
 * A copy of a phone that version 1 left signed in to the server in
 * server/db/fixtures/v1.sqlite, with four unsent changes and a draft.
 */
export async function version1Device() {
  const file = scratchFile();
  copyFileSync(`${fixturesOf(1)}.device.sqlite`, file);
  return {
    db: openNodeDatabase(file, 'fts4'),
    storage: await storageOf(1),
    keychain: await storageOf(1, 'keychain'),
  };
}
