import type {Cursor} from '../../model/api/sync';
import type {Statement} from '../db/engine/database';
import type {Reader} from '../db/engine/reader';
import {setMeta} from '../db/engine/writer';

/** Changes in one batch with the rows that it describes. */
export interface SyncState {
  /** The account that the cursors belong to. */
  userId?: string;
  cursors: Cursor[];
  /** Pulled rows that this app could not read, as `<kind> <id>`. */
  unreadable: string[];
}

/** Importing a backup deletes every key that starts with `sync.`. */
export const STATE_KEY = 'sync.state';

export async function readState(read: Reader): Promise<SyncState> {
  const {
    userId,
    cursors = [],
    unreadable = [],
  } = JSON.parse((await read.meta(STATE_KEY)) ?? '{}');
  return {userId, cursors, unreadable};
}

export const saveState = (state: SyncState | null): Statement =>
  setMeta(STATE_KEY, state && JSON.stringify(state));

export const projectsOf = ({cursors}: Pick<SyncState, 'cursors'>) =>
  cursors.flatMap(cursor => cursor.space ?? []);

/** Whether the device has pulled from a project since it last started afresh. */
export const hasRead = ({cursors}: SyncState, projectId: string) =>
  cursors.some(({space, commit}) => space === projectId && commit);

/** What a device may send: these projects, and the planner or not. */
export interface Reach {
  projects: string[];
  planner: boolean;
}

/** The projects that are shared as far as this device knows, in reach or not. */
export const sharedProjects = (read: Reader) =>
  read.select('project', 'WHERE shared = 1 AND deleted = 0 ORDER BY seq');
