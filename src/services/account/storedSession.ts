import type {KeyValueStore} from '../core';
import type {Account} from './planner';

/** What is remembered between launches, besides the token. */
export interface Remembered {
  /** Null stands for the built-in server. */
  ownServer: string | null;
  account: Account | null;
  /** The account whose session the server ended. */
  expired: Account | null;
}

export const SIGNED_OUT: Remembered = {
  ownServer: null,
  account: null,
  expired: null,
};

const KEY = 'account';
const TOKEN_KEY = 'app.prayerdayplanner.session';

export const storedSession = (
  storage: KeyValueStore,
  keychain: KeyValueStore,
) => ({
  read: async (): Promise<Remembered> => ({
    ...SIGNED_OUT,
    ...JSON.parse((await storage.getItem(KEY)) ?? '{}'),
  }),
  write: (remembered: Remembered) =>
    storage.setItem(KEY, JSON.stringify(remembered)),
  readToken: () => keychain.getItem(TOKEN_KEY),
  writeToken: (token: string) => keychain.setItem(TOKEN_KEY, token),
  removeToken: () => keychain.removeItem(TOKEN_KEY),
});
