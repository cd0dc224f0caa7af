import type {Statement} from '../db/engine/database';
import type {Reader} from '../db/engine/reader';
import {setMeta} from '../db/engine/writer';
import {STATE_KEY} from '../sync/syncState';

export interface Account {
  userId: string;
  email: string;
  name: string;
  /** Whether "Sync my planner" is on. */
  planner: boolean;
}

/** All of one person's rows, settings and drafts on this device. */
export interface Planner {
  id: string;
  /** The first account that signed in on it. Signing out does not change that. */
  owner: Account | null;
}

const KEY = 'planner';
const FIRST_ID = 'first';

export const savePlanner = (planner: Planner): Statement =>
  setMeta(KEY, JSON.stringify(planner));

export async function readPlanner(read: Reader): Promise<Planner> {
  return (
    JSON.parse((await read.meta(KEY)) ?? 'null') ?? {id: FIRST_ID, owner: null}
  );
}

/**
 * Version 1 recorded no planner. Its owner is the account that it was synced
 * with, or else the last one that signed in.
 */
export async function unrecordedOwner(read: Reader, last: Account | null) {
  if ((await read.meta(KEY)) !== null) {
    return null;
  }
  const state = JSON.parse((await read.meta(STATE_KEY)) ?? '{}');
  const {userId = last?.userId ?? state.userId, email = ''} =
    state.plannerOwner ?? {};
  const inferred: Account = {
    userId,
    email,
    name: '',
    planner: Boolean(state.plannerOwner),
  };
  return !userId || userId === last?.userId ? last : inferred;
}
