import {inviteLink} from '../../domain/inviteLink';
import type {Session} from '../../model/api/accounts';
import {ApiError} from '../api/apiError';
import {createApi, type ApiOptions} from '../api/createApi';
import type {CoreServices, KeyValueStore} from '../core';
import {createServerPush, type PushOptions} from '../push/serverPush';
import {
  clearPlanner,
  disownData,
  prepareToShare,
  forgetProject,
} from './deviceData';
import {createSyncEngine} from './syncEngine';
import {otherOwner, readState, type SyncAccount} from './syncState';
import {NO_SYNC, type SyncStatus} from './syncStatus';

export type Account = SyncAccount & {name: string};

/** What is remembered between launches, besides the token. */
interface Remembered {
  /** Null stands for the built-in server. */
  ownServer: string | null;
  account: Account | null;
  /** The account whose session the server ended. */
  expired: Account | null;
}

export interface CloudState extends Remembered {
  address: string;
  sync: SyncStatus;
}

export interface CloudOptions
  extends
    Pick<ApiOptions, 'adapter'>,
    Pick<PushOptions, 'openStream' | 'timer'> {
  keychain: KeyValueStore;
  builtInServer: string;
}

const KEY = 'account';
const TOKEN_KEY = 'app.prayerdayplanner.session';
const FRESH: Remembered = {ownServer: null, account: null, expired: null};

/** The API client, and the account with its sync and its notices. */
export function createCloud(core: CoreServices, options: CloudOptions) {
  const {repository, storage, now} = core;
  const {keychain, adapter, timer, openStream} = options;
  let remembered = FRESH;
  let sessionToken: string | undefined;
  let status = NO_SYNC;
  let listener: ((state: CloudState) => void) | undefined;

  const address = () => remembered.ownServer ?? options.builtInServer;
  const token = () => sessionToken;
  const publish = () =>
    listener?.({...remembered, address: address(), sync: status});

  const api = createApi({
    address,
    token,
    adapter,
    onUnauthorized: refused => {
      if (refused === sessionToken) {
        endSession(remembered.account).catch(() => undefined);
      }
    },
  });
  const engine = createSyncEngine({
    ...core,
    api,
    timer,
    onStatus: given => {
      status = given;
      publish();
    },
  });
  const onChanged = engine.nudge;
  const push = createServerPush({
    api,
    address,
    token,
    onChanged,
    openStream,
    timer,
  });

  /** The token and the engine's account always change in the same tick. */
  function activate(next: Remembered, nextToken: string | undefined) {
    const reconnect = nextToken !== sessionToken;
    [remembered, sessionToken] = [next, nextToken];
    const bound = engine.setAccount(next.account);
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
    await storage.setItem(KEY, JSON.stringify(next));
    await activate(next, nextToken);
  }

  async function endSession(expired: Account | null) {
    await activate({...remembered, account: null, expired}, undefined);
    // The token goes first, so that a full store cannot leave it behind.
    await keychain.removeItem(TOKEN_KEY);
    await storage.setItem(KEY, JSON.stringify(remembered));
  }

  async function syncOrThrow() {
    const failure = await engine.syncNow();
    if (failure) {
      throw new ApiError(failure);
    }
  }

  const cloud = {
    /** Reads what is remembered, and waits for no network. */
    async start(onState: (state: CloudState) => void) {
      listener = onState;
      const stored: Remembered = {
        ...FRESH,
        ...JSON.parse((await storage.getItem(KEY)) ?? '{}'),
      };
      const found =
        stored.account && (await keychain.getItem(TOKEN_KEY).catch(() => null));
      const lost = {account: null, expired: stored.account ?? stored.expired};
      // Rebuilding the queue need not hold up the first screen.
      activate(found ? stored : {...stored, ...lost}, found ?? undefined);
      core.onResume(() => {
        push.registerDevice();
        engine.nudge();
      });
    },

    async enter({token: given, userId, email, name}: Session) {
      await keychain.setItem(TOKEN_KEY, given);
      const account = {userId, email, name, planner: false};
      await remember({account, expired: null}, given);
    },

    /** Gives the email of another person whose planner is in the way. */
    async syncPlanner(planner: boolean): Promise<string | undefined> {
      const state = await repository.read(readState);
      const {account} = remembered;
      const other = planner && account ? otherOwner(state, account) : undefined;
      if (account && !other) {
        await remember({account: {...account, planner}});
      }
      return other;
    },

    async replacePlanner() {
      await syncOrThrow();
      await repository.run(clearPlanner);
      await cloud.syncPlanner(true);
    },

    /** Works offline too; the server's session then runs out by itself. */
    async signOut() {
      api.signOut({}).catch(() => undefined);
      await endSession(null);
    },

    async deleteAccount(password: string) {
      // The device keeps the account's data, so it needs all of it.
      await syncOrThrow();
      await api.deleteAccount({body: {password}});
      await endSession(null);
      await repository.run(transaction => disownData(transaction, now()));
    },

    /** An account belongs to one server, so this is for the signed-out. */
    async setServer(given: string | null) {
      if (given) {
        await api.health({address: given});
      }
      if (!remembered.account) {
        await remember({
          ownServer: given === options.builtInServer ? null : given,
        });
      }
    },

    /** Shares the project if it is not yet, and gives a link for one person. */
    async invite(id: string) {
      await syncOrThrow();
      const params = {id};
      const project = await repository.read(read => read.find('project', id));
      if (project && !status.projects.includes(id)) {
        const {name, color, archived, createdAt} = project;
        await repository.run(transaction => prepareToShare(transaction, id));
        await api.shareProject({
          params,
          body: {name, color, archived, createdAt},
        });
        await syncOrThrow();
      }
      const invite = await api.createInvite({params});
      return inviteLink(address(), invite.token);
    },

    async join(inviteToken: string) {
      const {projectId} = await api.joinProject({params: {token: inviteToken}});
      await syncOrThrow();
      return projectId;
    },

    async removeMember(id: string, userId: string) {
      await syncOrThrow();
      await api.removeMember({params: {id, userId}});
      await engine.syncNow();
    },

    async forget(id: string) {
      await repository.run(transaction =>
        forgetProject(transaction, id, now()),
      );
      await engine.restart();
    },

    syncNow: engine.syncNow,

    /** Also offers the server again what it would not take. */
    async retrySync() {
      await engine.restart();
      await engine.syncNow();
    },
  };

  return {api, cloud, push};
}
