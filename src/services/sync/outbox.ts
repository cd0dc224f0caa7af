import type {KeyValueStore} from '../core';
import {reportError} from '../errorLog';
import {latestOnly} from '../latestOnly';
import {refKey, type RowRef} from './outgoing';

export const OUTBOX_KEY = 'syncQueue';
/** Android cannot read a large value back. The dirty marks restore the rest. */
const STORED_LENGTH = 1000;
/** A partial write, the whole row and a merge's result leave room to spare. */
const MAX_RETURNS = 5;

const byKey = (list: RowRef[]) => new Map(list.map(ref => [refKey(ref), ref]));

/**
 * The order in which changed rows are sent. What changed in each is read from
 * its dirty fields, which are stored with the change, so an outbox that was not
 * saved costs order and never data.
 */
export function createOutbox(storage: KeyValueStore) {
  let waiting = new Map<string, RowRef>();
  /** Rows that the server would not take. They wait for a change. */
  let rejected = new Map<string, RowRef>();
  /** How often replies have put each row back since the user last edited it. */
  const returns = new Map<string, number>();

  function head(length: number): RowRef[] {
    const first: RowRef[] = [];
    for (const ref of waiting.values()) {
      if (first.push(ref) === length) {
        break;
      }
    }
    return first;
  }

  const save = latestOnly(() =>
    storage
      .setItem(OUTBOX_KEY, JSON.stringify(head(STORED_LENGTH)))
      .catch(error => reportError('outbox', error)),
  );

  /** Rows that are unsent after a reply. None comes back without end. */
  function putBack(refs: RowRef[]) {
    for (const [key, ref] of byKey(refs)) {
      const count = (returns.get(key) ?? 0) + (waiting.has(key) ? 0 : 1);
      returns.set(key, count);
      rejected.delete(key);
      (count > MAX_RETURNS ? rejected : waiting).set(key, ref);
    }
    save();
  }

  return {
    head,
    putBack,
    size: () => waiting.size,
    rejected: () => [...rejected.values()],
    async load() {
      waiting = await storage
        .getItem(OUTBOX_KEY)
        .then(text => byKey(JSON.parse(text ?? '[]')))
        .catch(() => waiting);
    },
    /** Rows that the user has changed. */
    add(refs: RowRef[]) {
      refs.forEach(ref => returns.delete(refKey(ref)));
      putBack(refs);
    },
    remove(refs: RowRef[]) {
      refs.forEach(ref => waiting.delete(refKey(ref)));
      save();
    },
    setRejected(refs: RowRef[]) {
      rejected = byKey(refs);
    },
    /** Makes it hold just these rows. Those that it held keep their order. */
    rebuild(unsent: RowRef[]) {
      const wanted = byKey(unsent);
      waiting = new Map([...waiting].filter(([key]) => wanted.has(key)));
      rejected.clear();
      putBack(unsent);
    },
    forgetReturns: () => returns.clear(),
  };
}
