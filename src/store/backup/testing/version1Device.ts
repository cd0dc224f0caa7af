import {copyFileSync, readFileSync} from 'node:fs';
import {openNodeDatabase} from '../../../services/db/drivers/nodeDatabase';
import {scratchFile} from '../../../services/db/drivers/testing/scratchFile';
import {memoryStorage} from '../../testing/openPlanner';

const BASE = `${__dirname}/../fixtures/v1.device`;

async function filled(items) {
  const store = memoryStorage();
  for (const [key, value] of Object.entries(items)) {
    await store.setItem(key, value);
  }
  return store;
}

/**
 * A copy of a phone that version 1 left signed in to the server in
 * server/db/fixtures/v1.sqlite, with four unsent changes and a draft.
 */
export async function version1Device() {
  const {storage, keychain} = JSON.parse(readFileSync(`${BASE}.json`, 'utf8'));
  const file = scratchFile();
  copyFileSync(`${BASE}.sqlite`, file);
  return {
    db: openNodeDatabase(file, 'fts4'),
    storage: await filled(storage),
    keychain: await filled(keychain),
  };
}
