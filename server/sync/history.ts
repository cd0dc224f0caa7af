import type {Cursor, Removal} from '../../src/model/api/sync';
import {stampOf} from '../../src/domain/stamps';
import {inSlices} from '../db/storage';
import type {Db} from '../db/tables';
import {decodeEntry, memberKeyOf, type Space} from './spaces';

/**
 * Whether a device has seen a state of these spaces that the server never had
 * or no longer remembers, as after a restore from an older copy.
 */
export async function isAhead(db: Db, spaces: Space[], cursors: Cursor[]) {
  const asked = new Map(cursors.map(cursor => [cursor.space, cursor]));
  const behind = spaces.flatMap(({id, projectId, commit: latest}) => {
    const {at = 0, commit} = asked.get(projectId) ?? {};
    const isFresh = at === 0 && commit === undefined;
    return isFresh || commit === latest ? [] : {spaceId: id, commit};
  });
  for (const {spaceId, commit} of behind) {
    const known =
      commit !== undefined &&
      (await db
        .selectFrom('pastCommit')
        .select('id')
        .where('spaceId', '=', spaceId)
        .where('id', '=', commit)
        .executeTakeFirst());
    if (!known) {
      return true;
    }
  }
  return false;
}

/**
 * The projects among the cursors from which the user is on record as removed.
 * One that the server merely lacks is not among them: absence is no deletion.
 */
export async function removalsAmong(
  db: Db,
  userId: string,
  spaces: Space[],
  cursors: Cursor[],
): Promise<Removal[]> {
  const open = new Set(spaces.map(space => space.projectId));
  const keys = cursors.flatMap(({space}) =>
    space === null || open.has(space) ? [] : memberKeyOf(space, userId),
  );
  const removals: Removal[] = [];
  await inSlices(keys, async slice => {
    const records = await db
      .selectFrom('record')
      .selectAll()
      .where('key', 'in', slice)
      .execute();
    for (const {row, stamps} of records.map(decodeEntry)) {
      if (row?.deleted && row.userId === userId) {
        const at = stampOf(stamps, 'deleted');
        removals.push({projectId: String(row.projectId), userId, at});
      }
    }
  });
  return removals;
}
