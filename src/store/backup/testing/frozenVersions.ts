import {existsSync, readFileSync} from 'node:fs';
import {FORMAT_VERSION} from '../../../model/kind';
import {memoryStorage} from '../../testing/openPlanner';

export const fixturesOf = (version: number) =>
  `${__dirname}/../fixtures/v${version}`;

/** Every earlier format, and the present one once it has been frozen. */
export const FROZEN_VERSIONS = Array.from(
  {length: FORMAT_VERSION},
  (_, at) => at + 1,
).filter(
  version =>
    version < FORMAT_VERSION || existsSync(`${fixturesOf(version)}.json`),
);

async function filled(items) {
  const store = memoryStorage();
  for (const [key, value] of Object.entries(items)) {
    await store.setItem(key, value);
  }
  return store;
}

/** A device's key-value store or keychain, as that version left it. */
export const storageOf = (version: number, name = 'storage') =>
  filled(
    JSON.parse(readFileSync(`${fixturesOf(version)}.device.json`, 'utf8'))[
      name
    ],
  );
