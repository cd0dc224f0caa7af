import {z} from 'zod';
import {editorStateSchema, type EditorState} from '../model/editorState';
import type {KeyValueStore} from './core';

const STORAGE_KEY = 'drafts';
/** A new task's draft stands under this key, an edit's under the task's id. */
export const NEW_TASK = 'new';

const storedSchema = z.array(z.tuple([z.string(), editorStateSchema]));

function parse(text: string | null) {
  try {
    return storedSchema.parse(JSON.parse(text ?? '[]'));
  } catch {
    return [];
  }
}

/** The editor's unsaved work, stored as it is typed. */
export async function openDrafts(storage: KeyValueStore) {
  const drafts = new Map(parse(await storage.getItem(STORAGE_KEY)));
  let writing = Promise.resolve();
  let queued = false;

  // Keystrokes that arrive during a write share the next one. If it fails, the
  // form still has the text, and Save reports its own failure.
  function persist() {
    if (!queued) {
      queued = true;
      writing = writing
        .then(() => {
          queued = false;
          return storage.setItem(STORAGE_KEY, JSON.stringify([...drafts]));
        })
        .catch(() => undefined);
    }
  }

  return {
    get: (key: string) => drafts.get(key),
    latestKey: () => [...drafts.keys()].at(-1),
    set(key: string, state: EditorState | null) {
      const existed = drafts.delete(key);
      if (state) {
        drafts.set(key, state);
      }
      if (state || existed) {
        persist();
      }
    },
  };
}
