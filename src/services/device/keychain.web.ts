import type {KeyValueStore} from '../core';

/** A browser has no keychain. Only this origin can read its storage. */
export const keychain: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, secret) => localStorage.setItem(key, secret),
  removeItem: async key => localStorage.removeItem(key),
};
