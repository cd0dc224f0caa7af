import type {Cursor, Update} from '../../src/model/api/sync';
import type {Db} from '../db/tables';
import {decodeEntry, toUpdate, type Space} from './spaces';

const PAGE_ROWS = 500;
const PAGE_SIZE = 1_000_000;

/** How far a device has read each space, by its project's id. */
export type Positions = Map<Cursor['space'], number>;

/**
 * Reads no further than the heads, which were taken at one moment. A row that
 * moves between two spaces is so never seen to leave without also arriving.
 */
export async function pull(
  db: Db,
  userId: string,
  spaces: Space[],
  positions: Positions,
) {
  const planner = spaces.filter(space => space.projectId === null);
  const projects = spaces.filter(space => space.projectId !== null);
  const updates: Update[] = [];
  const cursors: Cursor[] = [];
  let size = 0;
  let more = false;
  for (const space of [...planner, ...projects]) {
    let at = Math.min(positions.get(space.projectId) ?? 0, space.head);
    if (at < space.head && !more) {
      const records = await db
        .selectFrom('record')
        .selectAll()
        .where('spaceId', '=', space.id)
        .where('seq', '>', at)
        .where('seq', '<=', space.head)
        .orderBy('seq')
        .limit(PAGE_ROWS - updates.length + 1)
        .execute();
      for (const record of records) {
        more = updates.length === PAGE_ROWS || size > PAGE_SIZE;
        if (more) {
          break;
        }
        updates.push(toUpdate(decodeEntry(record), space, userId));
        size += record.data.length;
        at = record.seq;
      }
      at = more ? at : space.head;
    }
    cursors.push({space: space.projectId, at, commit: space.commit});
  }
  return {updates, cursors, more};
}
