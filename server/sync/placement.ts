import {capStamps} from '../../src/domain/merge';
import {stampOf} from '../../src/domain/stamps';
import {LINKS, type SyncRequest} from '../../src/model/api/sync';
import type {Kind} from '../../src/model/entities';
import type {Fields} from '../../src/model/kind';
import type {Caller} from '../context';
import type {Edit} from './checkWrite';
import type {SyncTransaction} from './transaction';
import {isPlanner, keyOf, type Space, type StoredEntry} from './spaces';

/** One request's rights. A write reaches only the spaces listed here. */
export interface Writer {
  txn: SyncTransaction;
  caller: Caller;
  request: SyncRequest;
  planner: Space;
  projects: Space[];
}

export interface Placed {
  space: Space;
  entry: StoredEntry & {row: Fields};
}

export function liveIn({txn}: Writer, spaces: Space[], key: string) {
  for (const entry of txn.versions(key)) {
    const space = spaces.find(each => each.id === entry.spaceId);
    if (space && entry.row) {
      return {space, entry} as Placed;
    }
  }
  return undefined;
}

/** A row of one's own planner hides a shared row with the same id. */
const visible = (writer: Writer, key: string) =>
  liveIn(writer, [writer.planner], key) ?? liveIn(writer, writer.projects, key);

/** Where a row belongs, or undefined if the writer cannot put it there. */
export function homeOf(
  writer: Writer,
  kind: Kind,
  row: Fields,
): Space | undefined {
  const link = LINKS[kind];
  const parentId = link && row[link.field];
  if (typeof parentId !== 'string') {
    return writer.planner;
  }
  if (link?.to === 'task') {
    return visible(writer, keyOf('task', parentId))?.space;
  }
  const project = writer.projects.find(space => space.projectId === parentId);
  // The device takes it for shared, and has yet to hear that it was removed.
  const lost = writer.request.cursors.some(({space}) => space === parentId);
  return project ?? (lost ? undefined : writer.planner);
}

/** Whether the edit placed the row after the entry's own placing. */
export function placedLater(edit: Edit, entry: StoredEntry, now: number) {
  const {stamps} = capStamps(edit.stamps, entry, now);
  return stampOf(stamps, 'projectId') > stampOf(entry.stamps, 'projectId');
}

/** The stored row that an edit is about, wherever it has moved since. */
export function findTarget(
  writer: Writer,
  edit: Edit,
  wanted: Space | undefined,
): Placed | undefined {
  const {txn, caller, planner} = writer;
  const key = keyOf(edit.kind, edit.id, caller.userId);
  if (edit.kind === 'checklistItem') {
    return wanted && liveIn(writer, [wanted], key);
  }
  const found = visible(writer, key);
  if (!found || found.space === planner || wanted !== planner) {
    return found;
  }
  // The device holds a private row that is shared here. Its edits go to the
  // project only if this account shared it, and never by another's doing.
  if (placedLater(edit, found.entry, txn.now)) {
    // A member cannot take it out, so a whole row of theirs is a private copy.
    const isCopy = edit.whole && found.space.ownerId !== caller.userId;
    return isCopy ? undefined : found;
  }
  const ownMove = txn.find(planner, key);
  const same =
    found.entry.by === caller.userId ||
    (ownMove && !placedLater(edit, ownMove, txn.now));
  return same ? found : undefined;
}

/** A row is in at most one shared project. Finds it in any but these. */
export const sharedElsewhere = (
  txn: SyncTransaction,
  edit: Edit,
  ...spaces: Space[]
) =>
  txn
    .versions(keyOf(edit.kind, edit.id))
    .find(
      ({row, spaceId}) =>
        row && !isPlanner(spaceId) && spaces.every(({id}) => id !== spaceId),
    );
