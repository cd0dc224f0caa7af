import type {Session} from '../../model/api/accounts';
import {
  createConnection,
  type ConnectionOptions,
  type ConnectionState,
} from '../account/connection';
import {disownPlanner} from '../account/disown';
import {readPlanner, type Account, type Planner} from '../account/planner';
import {createPlannerSwitch} from '../account/plannerSwitch';
import {listAside, type AsidePlanner} from '../account/putAside';
import {ApiError, throwIfFailed} from '../api/apiError';
import type {CoreServices} from '../core';
import {sharingActions} from './sharingActions';
import {readState, saveState} from './syncState';

export interface CloudState extends ConnectionState {
  /** The open planner, and those that are put aside. */
  planner: Planner | null;
  aside: AsidePlanner[];
}

interface Listeners {
  onState(state: CloudState): void;
  /** Another planner's settings and drafts are in place. */
  onPlannerOpened?(): Promise<void>;
}

/** What a user does with an account, and with the planners on this device. */
export function createCloud(core: CoreServices, options: ConnectionOptions) {
  const {repository} = core;
  const planners = createPlannerSwitch(core, options.keychain);
  let known: Pick<CloudState, 'planner' | 'aside'> = {planner: null, aside: []};
  let listeners: Listeners | undefined;

  const publish = () => listeners?.onState({...connection.state(), ...known});
  const connection = createConnection(core, options, publish);
  const {api, engine, push} = connection;

  function signedIn(): Account {
    const {account} = connection.state();
    if (!account) {
      throw new ApiError('unauthorized');
    }
    return account;
  }

  /** Runs a job that may change the planners, and shows them as they then are. */
  async function changing(job: () => Promise<unknown>) {
    const before = known.planner?.id;
    try {
      await job();
    } finally {
      known = await repository.read(async read => ({
        planner: await readPlanner(read),
        aside: await listAside(read),
      }));
      if (before && before !== known.planner?.id) {
        await listeners?.onPlannerOpened?.();
      }
      publish();
    }
  }

  /** Works offline too; the server's session then runs out by itself. */
  async function signOut() {
    if (connection.state().account) {
      api.signOut({}).catch(() => undefined);
    }
    await connection.end(null);
  }

  const cloud = {
    ...sharingActions(core, connection),

    /** Reads what is remembered, and waits for no network. */
    async start(given: Listeners) {
      listeners = given;
      await connection.load();
      const {account, expired} = connection.state();
      await changing(() => planners.noteOwner(account ?? expired));
      // Version 1 let an account sign in on another's planner.
      if (account && account.userId !== known.planner?.owner?.userId) {
        await changing(() => planners.openFor(account));
      }
      await connection.resume();
      core.onResume(async () => {
        await connection.resume();
        push.registerDevice();
        engine.nudge();
      });
    },

    /** Signs in. Unless it is given, "Sync my planner" is as it was last time. */
    async enter({token, userId, email, name}: Session, syncsPlanner?: boolean) {
      const earlier = [known.planner, ...known.aside].find(
        each => each?.owner?.userId === userId,
      );
      const planner = syncsPlanner ?? earlier?.owner?.planner ?? false;
      const account = {userId, email, name, planner};
      await signOut();
      await changing(() => planners.openFor(account));
      await connection.begin(account, token);
    },

    async syncPlanner(planner: boolean) {
      const before = signedIn();
      const account = {...before, planner};
      await changing(() => planners.setOwner(account));
      await connection.remember({account}).catch(async error => {
        // The next sign-in would otherwise act on a choice that had failed.
        await changing(() => planners.setOwner(before));
        throw error;
      });
    },

    signOut,

    async signOutAndRemove() {
      await signOut();
      await changing(planners.removeOpen);
    },

    /** The open planner is put aside in turn, so its account is signed out. */
    async reopen(aside: AsidePlanner) {
      await signOut();
      await changing(() => planners.reopen(aside));
    },

    async takeOver(aside: AsidePlanner) {
      // A store that refuses this would refuse the planner's settings too.
      await connection.remember({});
      await connection.pauseFor(() =>
        changing(() => planners.takeOver(aside, signedIn())),
      );
    },

    removeAside: (aside: AsidePlanner) =>
      changing(() => planners.removeAside(aside)),

    fetchPlanner: () => engine.fetchPlanner().then(throwIfFailed),

    async deleteAccount(password: string) {
      const {userId} = signedIn();
      // The device keeps the account's data, so it needs all of it.
      await engine.syncNow().then(throwIfFailed);
      await api.deleteAccount({body: {password}});
      await connection.end(null);
      await changing(() => disownPlanner(core, userId));
    },

    /** An account belongs to one server, so this is for the signed-out. */
    async setServer(given: string | null) {
      if (given) {
        await api.health({address: given});
      }
      if (!connection.state().account) {
        await connection.remember({
          ownServer: given === options.builtInServer ? null : given,
        });
      }
    },

    syncNow: () => connection.resume().then(engine.syncNow),

    /** Also offers again what was rejected, and pulls again what was unreadable. */
    async retrySync() {
      await repository.run(async ({read, merge}) => {
        const state = await readState(read);
        const cursors = state.cursors.map(cursor => ({...cursor, at: 0}));
        const again = saveState({...state, cursors, unreadable: []});
        await merge([], state.unreadable.length > 0 ? [again] : []);
      });
      await engine.restart();
      await cloud.syncNow();
    },
  };

  return {api, cloud, push};
}
