import {isDeepStrictEqual} from 'node:util';
import {pick} from '../../src/domain/fields';
import {capStamps, mergeFields, type Version} from '../../src/domain/merge';
import {stampOf} from '../../src/domain/stamps';
import type {Outcome} from '../../src/model/api/sync';
import {noteAssignment} from '../notices/assignments';
import {closeProject} from '../sharing/members';
import type {Edit} from './checkWrite';
import {withEdit} from './lineage';
import {authorsOf, mergeEdit} from './mergeEdit';
import {
  findTarget,
  homeOf,
  liveIn,
  placedLater,
  sharedElsewhere,
  type Placed,
  type Writer,
} from './placement';
import {keyOf, toUpdate, type Entry, type Space} from './spaces';

/** In characters of JSON: about 300,000 tasks. */
const MAX_SPACE_SIZE = 200_000_000;

/** `resent` says that more rows were written than the device sent. */
export type Applied = Outcome & {resent?: boolean};

const isAsSent = (stored: Version, edit: Edit) =>
  Object.keys(edit.row).every(
    field =>
      field === 'id' ||
      (stampOf(stored.stamps, field) === stampOf(edit.stamps, field) &&
        isDeepStrictEqual(stored.row[field], edit.row[field])),
  );

/** Whether a project is shared, and by whom, is the server's to say. */
const fixedFields = ({kind}: Edit, {projectId, ownerId}: Space) =>
  kind === 'project' &&
  (projectId === null ? {shared: false} : {shared: true, ownerId});

function merged(
  {caller}: Writer,
  edit: Edit,
  space: Space,
  entry: Entry & Version,
): Outcome {
  return isAsSent(entry, edit)
    ? {status: 'merged'}
    : {status: 'merged', update: toUpdate(entry, space, caller.userId)};
}

async function createRow(
  writer: Writer,
  edit: Edit,
  space: Space | undefined,
): Promise<Applied> {
  const {txn, caller, planner, request} = writer;
  const {kind, id} = edit;
  if (!space) {
    return {status: kind === 'checklistItem' ? 'rejected' : 'refused'};
  }
  if (space === planner && !request.planner) {
    return {status: 'released'};
  }
  const key = keyOf(kind, id, caller.userId);
  const movedOut = txn.find(space, key);
  if (movedOut && !placedLater(edit, movedOut, txn.now)) {
    return {status: 'refused'};
  }
  const elsewhere = space !== planner && sharedElsewhere(txn, edit);
  if (elsewhere) {
    // A restored server may have yet to hear that its owner moved it here.
    const waits = edit.whole && placedLater(edit, elsewhere, txn.now);
    return {status: waits ? 'rejected' : 'refused'};
  }
  if (!edit.whole) {
    return {status: 'missing'};
  }
  if (space.size > MAX_SPACE_SIZE) {
    return {status: 'rejected'};
  }
  const row = {...edit.row, ...fixedFields(edit, space)};
  const capped = capStamps(edit.stamps, movedOut, txn.now);
  const authors = authorsOf(edit, Object.keys(row), caller);
  const entry = txn.put(space, {
    kind,
    id,
    row,
    ...capped,
    authors,
    lineages: withEdit(undefined, {...edit, stamps: capped.stamps}, txn.now),
    by: caller.userId,
  });
  await noteAssignment(writer, space, entry);
  // A private copy of a shared task has the checklist that other devices show.
  const original = space === planner && liveIn(writer, writer.projects, key);
  const items = original ? await txn.children(original.space, [key]) : [];
  items.forEach(item => txn.put(space, {...item, by: caller.userId}));
  return {...merged(writer, edit, space, entry), resent: items.length > 0};
}

/** After a restore, members may have sent a row to where it is moving. */
function putMerged<T extends Entry & Version>(
  {txn, caller}: Writer,
  to: Space,
  entry: T,
) {
  const there = txn.find(to, keyOf(entry.kind, entry.id));
  const {row, stamps} = there?.row
    ? mergeFields(entry, {row: there.row, stamps: there.stamps})
    : entry;
  const link = entry.kind === 'checklistItem' ? [] : ['projectId'];
  const placed = {...row, ...pick(entry.row, link)};
  return txn.put(to, {...entry, row: placed, stamps, by: caller.userId});
}

/**
 * Takes a row and its checklist to a space, or off the server. Within one space
 * it sends them anew, since a device may have dropped them in between.
 */
async function moveRow(
  writer: Writer,
  from: Placed,
  entry: Entry & Version,
  to: Space | undefined,
) {
  const {txn} = writer;
  const children = await txn.children(from.space, [from.entry.key]);
  if (to !== from.space) {
    await txn.drop(from.space, children);
    const stamps = {'*': stampOf(entry.stamps, 'projectId')};
    txn.put(from.space, {...entry, row: undefined, stamps});
  }
  if (!to) {
    return entry;
  }
  const moved = putMerged(writer, to, entry);
  children.forEach(child => putMerged(writer, to, child as Placed['entry']));
  return moved;
}

/** Only a project's owner edits the project, or takes a row out of it. */
function isAllowed(
  {txn, caller, planner}: Writer,
  edit: Edit,
  from: Space,
  to: Space,
) {
  const needsOwner = edit.kind === 'project' || to !== from;
  return (
    (!needsOwner || from.ownerId === caller.userId) &&
    (to === from || to === planner || !sharedElsewhere(txn, edit, from, to))
  );
}

async function updateRow(
  writer: Writer,
  edit: Edit,
  current: Placed,
  wanted: Space | undefined,
): Promise<Applied> {
  const {txn, caller, planner, request} = writer;
  const {space: from, entry: stored} = current;
  const {stamps: capped, caps} = capStamps(edit.stamps, stored, txn.now);
  const timely = {...edit, stamps: capped};
  const result = mergeEdit(stored, timely, caller);
  if (typeof result === 'string') {
    return {status: result};
  }
  const {won, ...version} = result;
  const row: Version['row'] = {...version.row, ...fixedFields(edit, from)};
  const lineages = withEdit(stored.lineages, timely, txn.now);
  const edited = {...stored, ...version, row, caps, lineages};
  const moved = won.includes('projectId');
  const to = moved ? homeOf(writer, edit.kind, row) : from;

  if (!to || !isAllowed(writer, edit, from, to)) {
    // A whole row tells of a move that a restored server has yet to hear of.
    return to && moved && edit.whole
      ? {status: 'rejected'}
      : {status: 'refused', update: toUpdate(stored, from, caller.userId)};
  }
  if (to === planner && wanted === planner && !request.planner) {
    if (from !== planner) {
      await moveRow(writer, current, edited, undefined);
      await noteAssignment(writer, planner, edited, current);
    }
    return {status: 'released'};
  }
  if (won.every(field => field === 'id')) {
    return merged(writer, edit, from, stored);
  }
  if (to.size > MAX_SPACE_SIZE && JSON.stringify(row).length > stored.size) {
    return {status: 'rejected'};
  }
  const entry = moved
    ? await moveRow(writer, current, edited, to)
    : txn.put(to, edited);
  await noteAssignment(writer, to, entry, current);
  const closed =
    edit.kind === 'project' && to !== planner && row.deleted === true;
  if (closed) {
    await closeProject(txn, to);
  }
  return {...merged(writer, edit, to, entry), resent: moved || closed};
}

export function applyWrite(writer: Writer, edit: Edit): Promise<Applied> {
  const wanted = homeOf(writer, edit.kind, edit.row);
  const current = findTarget(writer, edit, wanted);
  return current
    ? updateRow(writer, edit, current, wanted)
    : createRow(writer, edit, wanted);
}
