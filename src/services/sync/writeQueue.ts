import type {KeyValueStore} from '../core';
import {refKey, type RowRef} from './outgoing';

const KEY = 'syncQueue';
/** Android cannot read a large value back. The marks restore the rest. */
const STORED_LENGTH = 1000;

/**
 * The order in which changed rows are sent. What changed in each is read from
 * its marks, which are stored with the change, so a queue that was not saved
 * costs order and never data.
 */
export function createWriteQueue(storage: KeyValueStore) {
  let refs = new Map<string, RowRef>();
  let saving: Promise<unknown> = Promise.resolve();
  let dirty = false;

  function head(length: number): RowRef[] {
    const first: RowRef[] = [];
    for (const ref of refs.values()) {
      if (first.push(ref) === length) {
        break;
      }
    }
    return first;
  }

  function save() {
    if (!dirty) {
      dirty = true;
      saving = saving
        .then(() => {
          dirty = false;
          return storage.setItem(KEY, JSON.stringify(head(STORED_LENGTH)));
        })
        .catch(() => undefined);
    }
  }

  const byKey = (list: RowRef[]) =>
    new Map(list.map(ref => [refKey(ref), ref]));

  return {
    head,
    size: () => refs.size,
    async load() {
      refs = await storage
        .getItem(KEY)
        .then(text => byKey(JSON.parse(text ?? '[]')))
        .catch(() => refs);
    },
    add(added: RowRef[]) {
      added.forEach(ref => refs.set(refKey(ref), ref));
      save();
    },
    remove(removed: RowRef[]) {
      removed.forEach(ref => refs.delete(refKey(ref)));
      save();
    },
    /** Makes it hold just these rows. Those that it held keep their order. */
    rebuild(unsent: RowRef[]) {
      const wanted = byKey(unsent);
      const kept = [...refs].filter(([key]) => wanted.has(key));
      refs = new Map([...kept, ...wanted]);
      save();
    },
  };
}
