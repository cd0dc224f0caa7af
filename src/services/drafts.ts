import {readDrafts, writeDrafts} from '../domain/tasks/storedDrafts';
import type {EditorState} from '../model/editorState';
import type {KeyValueStore} from './core';
import type {Reader} from './db/engine/reader';
import {reportError} from './errorLog';
import {latestOnly} from './latestOnly';

export {NEW_TASK} from '../domain/tasks/storedDrafts';

export const DRAFTS_KEY = 'drafts';

/** The editor's unsaved work, stored as it is typed. */
export async function openDrafts(storage: Omit<KeyValueStore, 'removeItem'>) {
  const load = async () =>
    readDrafts(await storage.getItem(DRAFTS_KEY), () => `draft-${Date.now()}`);
  let drafts = await load();
  const store = latestOnly(() =>
    storage.setItem(DRAFTS_KEY, writeDrafts(drafts)),
  );

  function set(key: string, state: EditorState | null) {
    const existed = drafts.delete(key);
    if (state) {
      drafts.set(key, state);
    }
    if (state || existed) {
      // If this fails the form still has the text, and Save has its own error.
      store().catch(error => reportError('drafts', error));
    }
  }

  return {
    get: (key: string) => drafts.get(key),
    latestKey: () => [...drafts.keys()].at(-1),
    set,
    /** A kill can come after a new task is stored and before its draft is forgotten. */
    async forgetStored(read: Reader) {
      const added = [...drafts].filter(([, state]) => state.isNew);
      const ids = added.map(([, state]) => state.id);
      const stored = await read.selectIn('task', 'id', ids);
      added
        .filter(([, state]) => stored.some(({id}) => id === state.id))
        .forEach(([key]) => set(key, null));
    },
    /** Call it when another planner's drafts have been put under the key. */
    async reload() {
      drafts = await load();
    },
  };
}
