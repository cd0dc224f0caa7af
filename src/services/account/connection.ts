import {createApi, type ApiOptions} from '../api/createApi';
import type {CoreServices, KeyValueStore} from '../core';
import {reportError} from '../errorLog';
import {createServerPush, type PushOptions} from '../push/serverPush';
import {createSyncEngine} from '../sync/syncEngine';
import {NO_SYNC, type SyncStatus} from '../sync/syncStatus';
import type {Account} from './planner';
import {SIGNED_OUT, storedSession, type Remembered} from './storedSession';

export interface ConnectionOptions
  extends
    Pick<ApiOptions, 'adapter'>,
    Pick<PushOptions, 'openStream' | 'timer'> {
  keychain: KeyValueStore;
  builtInServer: string;
}

export interface ConnectionState extends Remembered {
  address: string;
  sync: SyncStatus;
}

/** The session, and the API client, sync and notices that run on it. */
export function createConnection(
  core: CoreServices,
  options: ConnectionOptions,
  onChange: () => void,
) {
  const {keychain, adapter, timer, openStream} = options;
  const stored = storedSession(core.storage, keychain);
  let remembered = SIGNED_OUT;
  let sessionToken: string | undefined;
  let sync = NO_SYNC;

  const address = () => remembered.ownServer ?? options.builtInServer;
  const token = () => sessionToken;

  const api = createApi({
    address,
    token,
    adapter,
    onUnauthorized: refused => {
      if (refused === sessionToken) {
        end(remembered.account).catch(error => reportError('session', error));
      }
    },
  });
  const engine = createSyncEngine({
    ...core,
    api,
    timer,
    onStatus: status => {
      sync = status;
      onChange();
    },
  });
  const push = createServerPush({
    api,
    address,
    token,
    onChanged: engine.nudge,
    openStream,
    timer,
  });

  /** The token and the engine's account always change in the same tick. */
  function activate(next: Remembered, nextToken: string | undefined) {
    const reconnect = nextToken !== sessionToken;
    [remembered, sessionToken] = [next, nextToken];
    const bound = engine.setAccount(nextToken ? next.account : null);
    if (reconnect) {
      push.registerDevice();
    }
    return bound;
  }

  async function remember(
    change: Partial<Remembered>,
    nextToken = sessionToken,
  ) {
    const next = {...remembered, ...change};
    await stored.write(next);
    await activate(next, nextToken);
  }

  async function end(expired: Account | null) {
    await activate({...remembered, account: null, expired}, undefined);
    // The token goes first, so that a full store cannot leave it behind.
    await stored.removeToken();
    await stored.write(remembered);
  }

  /** A keychain that is locked ends no session. It is asked again later. */
  async function resume() {
    const {account} = remembered;
    if (!account || sessionToken) {
      return;
    }
    const found = await stored
      .readToken()
      .catch(error => reportError('keychain', error));
    if (found !== undefined && account === remembered.account) {
      // Rebuilding the outbox need not hold up the first screen.
      activate(
        found ? remembered : {...remembered, account: null, expired: account},
        found ?? undefined,
      );
    }
  }

  return {
    api,
    engine,
    push,
    address,
    remember,
    resume,
    end,
    state: (): ConnectionState => ({...remembered, address: address(), sync}),
    /** Reads who was signed in. Nothing is sent before `resume`. */
    async load() {
      remembered = await stored.read();
    },
    async begin(account: Account, given: string) {
      await stored.writeToken(given);
      await remember({account, expired: null}, given);
    },
    /** Stops sync for the length of a job that changes whose rows are open. */
    async pauseFor(job: () => Promise<void>) {
      await engine.setAccount(null);
      await job().finally(() => activate(remembered, sessionToken));
    },
  };
}
