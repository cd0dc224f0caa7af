import type {KeyValueStore} from '../core';
import {STORAGE_NAME} from '../storageName';

const own = (key: string) => `${STORAGE_NAME}/${key}`;

/** A browser has no keychain. Only this origin can read its storage. */
export const keychain: KeyValueStore = {
  getItem: async key => localStorage.getItem(own(key)),
  setItem: async (key, secret) => localStorage.setItem(own(key), secret),
  removeItem: async key => localStorage.removeItem(own(key)),
};
