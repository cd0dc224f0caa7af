import {isDeepStrictEqual} from 'node:util';
import {capStamps, mergeFields, type Version} from '../../src/domain/merge';
import {stampOf} from '../../src/domain/stamps';
import type {Outcome} from '../../src/model/api/sync';
import {noteAssignment} from '../notices/assignments';
import {closeProject} from '../sharing/members';
import type {Edit} from './checkWrite';
import {
  findTarget,
  homeOf,
  isSharedElsewhere,
  liveIn,
  placedLater,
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
  const {ledger, caller, planner, request} = writer;
  const {kind, id} = edit;
  if (!space) {
    return {status: kind === 'checklistItem' ? 'rejected' : 'refused'};
  }
  if (space === planner && !request.planner) {
    return {status: 'released'};
  }
  const key = keyOf(kind, id, caller.userId);
  const movedOut = ledger.find(space, key);
  if (
    (movedOut && !placedLater(edit, movedOut, ledger.now)) ||
    (space !== planner && isSharedElsewhere(ledger, edit))
  ) {
    return {status: 'refused'};
  }
  if (!edit.whole) {
    return {status: 'missing'};
  }
  if (space.size > MAX_SPACE_SIZE) {
    return {status: 'rejected'};
  }
  const row = {...edit.row, ...fixedFields(edit, space)};
  const capped = capStamps(edit.stamps, movedOut, ledger.now);
  const entry = {kind, id, row, ...capped, by: caller.userId};
  ledger.put(space, entry);
  await noteAssignment(writer, space, entry);
  // A private copy of a shared task has the checklist that other devices show.
  const original = space === planner && liveIn(writer, writer.projects, key);
  const items = original ? await ledger.children(original.space, [key]) : [];
  items.forEach(item => ledger.put(space, {...item, by: caller.userId}));
  return {...merged(writer, edit, space, entry), resent: items.length > 0};
}

/**
 * Takes a row and its checklist to a space, or off the server. Within one space
 * it sends them anew, since a device may have dropped them in between.
 */
async function moveRow(
  {ledger, caller}: Writer,
  from: Placed,
  entry: Entry,
  to: Space | undefined,
) {
  const children = await ledger.children(from.space, [from.entry.key]);
  if (to !== from.space) {
    await ledger.drop(from.space, children);
    const stamps = {'*': stampOf(entry.stamps, 'projectId')};
    ledger.put(from.space, {...entry, row: undefined, stamps});
  }
  if (to) {
    [entry, ...children].forEach(each =>
      ledger.put(to, {...each, by: caller.userId}),
    );
  }
}

async function updateRow(
  writer: Writer,
  edit: Edit,
  current: Placed,
  wanted: Space | undefined,
): Promise<Applied> {
  const {ledger, caller, planner, request} = writer;
  const {space: from, entry: stored} = current;
  const {stamps: capped, caps} = capStamps(edit.stamps, stored, ledger.now);
  const {row, stamps, won} = mergeFields(stored, {...edit, stamps: capped});
  const entry = {
    ...stored,
    row: {...row, ...fixedFields(edit, from)},
    stamps,
    caps,
  };
  const moved = won.includes('projectId');
  const to = moved ? homeOf(writer, edit.kind, row) : from;

  if (
    !to ||
    (edit.kind === 'project' && from.ownerId !== caller.userId) ||
    (moved && to !== planner && isSharedElsewhere(ledger, edit, from))
  ) {
    return {status: 'refused', update: toUpdate(stored, from, caller.userId)};
  }
  if (to === planner && wanted === planner && !request.planner) {
    if (from !== planner) {
      await moveRow(writer, current, entry, undefined);
    }
    return {status: 'released'};
  }
  if (won.every(field => field === 'id')) {
    return merged(writer, edit, from, stored);
  }
  if (
    to.size > MAX_SPACE_SIZE &&
    JSON.stringify(entry.row).length > stored.size
  ) {
    return {status: 'rejected'};
  }
  if (moved) {
    await moveRow(writer, current, entry, to);
  } else {
    ledger.put(to, entry);
  }
  if (to !== from || won.includes('assigneeId')) {
    await noteAssignment(writer, to, entry, to === from ? stored : undefined);
  }
  const closed =
    edit.kind === 'project' && to !== planner && row.deleted === true;
  if (closed) {
    await closeProject(ledger, to);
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
