import type {CoreServices} from './core';
import type {Statement} from './db/engine/database';
import type {Reader} from './db/engine/reader';
import {setMeta} from './db/engine/writer';

const PREFIX = 'import.';

/**
 * Settings and drafts live outside SQLite. A batch that replaces the rows
 * leaves their new values in `meta`, so that the batch alone decides. Null
 * removes the value.
 */
export const stageValue = (key: string, value: string | null): Statement =>
  setMeta(PREFIX + key, value ?? '');

export const stagedValue = (read: Reader, key: string) =>
  read.meta(PREFIX + key);

/** Moves staged values into place. It is safe to repeat after a kill. */
export function applyStagedValues({
  repository,
  storage,
}: Pick<CoreServices, 'repository' | 'storage'>) {
  return repository.run(async ({read, merge}) => {
    const staged = await read.query(
      `SELECT key, value FROM meta WHERE key LIKE '${PREFIX}%'`,
    );
    for (const {key, value} of staged) {
      const name = String(key).slice(PREFIX.length);
      await (value
        ? storage.setItem(name, String(value))
        : storage.removeItem(name));
    }
    await merge(
      [],
      staged.map(({key}) => setMeta(String(key), null)),
    );
  });
}
