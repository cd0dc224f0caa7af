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

/** `tables` starts the table names of a planner that is put aside. */
export async function stagedValue(read: Reader, key: string, tables = '') {
  const [row] = await read.query(
    `SELECT value FROM ${tables}meta WHERE key = ?`,
    [PREFIX + key],
  );
  return row ? String(row.value) : null;
}

/** Moves staged values into place. It is safe to repeat after a kill. */
export function applyStagedValues({
  repository,
  storage,
}: Pick<CoreServices, 'repository' | 'storage'>) {
  return repository.run(async ({read, merge}) => {
    const staged = await read.query(
      `SELECT key, value FROM meta WHERE key LIKE '${PREFIX}%'`,
    );
    const nameOf = (key: unknown) => String(key).slice(PREFIX.length);
    // The old ones go first, so that a full store leaves none of them behind.
    for (const {key} of staged) {
      await storage.removeItem(nameOf(key));
    }
    for (const {key, value} of staged.filter(each => each.value)) {
      await storage.setItem(nameOf(key), String(value));
    }
    await merge(
      [],
      staged.map(({key}) => setMeta(String(key), null)),
    );
  });
}
