import {randomBytes} from 'node:crypto';
import type {Cap} from '../../src/domain/merge';
import {LINKS, type Update} from '../../src/model/api/sync';
import type {Kind, Stamps} from '../../src/model/entities';
import type {Fields} from '../../src/model/kind';
import type {Db, Tables} from '../db/tables';
import type {Lineages} from './lineage';

export type Space = Tables['space'];

/** A row in one space. Without `row`, it marks that the row has moved out. */
export interface Entry {
  kind: Kind;
  id: string;
  row?: Fields;
  stamps: Stamps;
  caps?: Cap[];
  /** The device that alone wrote each long text as it stands. */
  authors?: Record<string, string>;
  lineages?: Lineages;
  /** The account that put it into this space. */
  by: string;
}

export interface StoredEntry extends Entry {
  key: string;
  spaceId: string;
  size: number;
}

/**
 * A row that can be shared has one key in every space, so that a write finds
 * it after a move. JSON escapes what PostgreSQL's text cannot hold.
 */
export const keyOf = (kind: Kind, id: string, userId?: string) =>
  JSON.stringify(LINKS[kind] ? [kind, id] : [kind, id, userId]);

export const memberKeyOf = (projectId: string | null, userId: string) =>
  keyOf('member', `${projectId}/${userId}`);

export function parentKeyOf(kind: Kind, row?: Fields): string | null {
  const link = kind === 'project' ? undefined : LINKS[kind];
  const parentId = link && row?.[link.field];
  return link && typeof parentId === 'string' ? keyOf(link.to, parentId) : null;
}

const PLANNER = 'planner/';
export const plannerOf = (userId: string) => PLANNER + userId;
export const isPlanner = (spaceId: string) => spaceId.startsWith(PLANNER);
export const projectSpaceOf = (projectId: string) =>
  keyOf('project', projectId);

export const newCommit = () => randomBytes(9).toString('base64url');

/** Gives undefined if a space has this id already. */
export async function createSpace(
  trx: Db,
  id: string,
  ownerId: string,
  projectId: string | null,
): Promise<Space | undefined> {
  const space = await trx
    .insertInto('space')
    .values({id, projectId, ownerId, head: 0, size: 0, commit: newCommit()})
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (space) {
    await trx
      .insertInto('access')
      .values({userId: ownerId, spaceId: id})
      .execute();
  }
  return space;
}

/** Reads who may use which space, and the spaces' heads, at one moment. */
export async function readAccess(db: Db, userIds: string[]) {
  const rows = await db
    .selectFrom('access')
    .innerJoin('space', 'id', 'spaceId')
    .selectAll('space')
    .select('userId')
    .where('userId', 'in', userIds)
    .execute();
  const spaces = new Map<string, Space>();
  const byUser = new Map(userIds.map(userId => [userId, [] as Space[]]));
  for (const {userId, ...read} of rows) {
    const space = spaces.get(read.id) ?? read;
    spaces.set(space.id, space);
    byUser.get(userId)?.push(space);
  }
  return byUser;
}

export function decodeEntry(record: Tables['record']): StoredEntry {
  const {key, spaceId, kind, data} = record;
  return {...JSON.parse(data), key, spaceId, kind, size: data.length};
}

export function toUpdate(
  {kind, id, row, stamps, by}: Entry,
  space: Space,
  userId: string,
): Update {
  return {space: space.projectId, kind, id, row, stamps, mine: by === userId};
}
