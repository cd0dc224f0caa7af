import {z} from 'zod';
import {editorStateSchema, type EditorState} from '../model/editorState';
import type {KeyValueStore} from './core';
import {latestOnly} from './latestOnly';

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
  const store = latestOnly(() =>
    storage.setItem(STORAGE_KEY, JSON.stringify([...drafts])),
  );

  return {
    get: (key: string) => drafts.get(key),
    latestKey: () => [...drafts.keys()].at(-1),
    set(key: string, state: EditorState | null) {
      const existed = drafts.delete(key);
      if (state) {
        drafts.set(key, state);
      }
      if (state || existed) {
        // If this fails the form still has the text, and Save has its own error.
        store().catch(() => undefined);
      }
    },
  };
}
