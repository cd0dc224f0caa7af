import type {Cursor} from '../../model/api/sync';
import type {Statement} from '../db/engine/database';
import type {Reader} from '../db/engine/reader';
import type {Transaction} from '../db/engine/repository';
import {setMeta} from '../db/engine/writer';
import {markEverything} from './marks';

export interface SyncAccount {
  userId: string;
  email: string;
  /** Whether "Sync my planner" is on. */
  planner: boolean;
}

/** Changes in one batch with the rows that it describes. */
export interface SyncState {
  /** The account that the cursors belong to. */
  userId?: string;
  cursors: Cursor[];
  /** The account that the planner on this device has been synced with. */
  plannerOwner?: {userId: string; email: string};
  /** Shared projects that another account left here, with that account. */
  leftBehind: [projectId: string, userId: string][];
}

/** Importing a backup deletes every key that starts with `sync.`. */
const KEY = 'sync.state';

export async function readState(read: Reader): Promise<SyncState> {
  const stored = JSON.parse((await read.meta(KEY)) ?? '{}');
  return {cursors: [], leftBehind: [], ...stored};
}

export const saveState = (state: SyncState | null): Statement =>
  setMeta(KEY, state && JSON.stringify(state));

export const projectsOf = ({cursors}: Pick<SyncState, 'cursors'>) =>
  cursors.flatMap(cursor => cursor.space ?? []);

/** The other person whose planner this device holds, if any. */
export const otherOwner = ({plannerOwner}: SyncState, account: SyncAccount) =>
  plannerOwner?.userId === account.userId ||
  plannerOwner?.email === account.email
    ? undefined
    : plannerOwner?.email;

/** What a device may send: these projects, and the planner or not. */
export interface Reach {
  projects: string[];
  planner: boolean;
}

export const reachOf = (state: SyncState, account: SyncAccount): Reach => ({
  projects: projectsOf(state),
  planner: account.planner && state.plannerOwner?.userId === account.userId,
});

/** Makes the stored state this account's. Another's data stays, unsynced. */
export async function bindAccount(
  {read, merge}: Transaction,
  account: SyncAccount,
): Promise<SyncState> {
  const {userId, email} = account;
  const stored = await readState(read);
  let state = stored;
  const statements: Statement[] = [];
  if (state.userId !== userId) {
    const left = projectsOf(state).map(
      (id): SyncState['leftBehind'][number] => [id, stored.userId ?? ''],
    );
    const leftBehind = [...state.leftBehind, ...left];
    state = {...state, userId, cursors: [], leftBehind};
  }
  if (
    account.planner &&
    state.plannerOwner?.userId !== userId &&
    !otherOwner(state, account)
  ) {
    // The same person with a new account, or on a new server.
    statements.push(...(state.plannerOwner ? markEverything() : []));
    state = {...state, plannerOwner: {userId, email}};
  }
  if (state !== stored) {
    await merge([], [...statements, saveState(state)]);
  }
  return state;
}
