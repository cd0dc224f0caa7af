import {pick} from '../../domain/fields';
import {isHidden, stampOf} from '../../domain/stamps';
import {LINKS, MAX_WRITES, SENT_KINDS, type Write} from '../../model/api/sync';
import type {Kind} from '../../model/entities';
import type {Fields} from '../../model/kind';
import {MERGED_FIELDS} from '../../model/texts';
import {inChunks, placeholders} from '../db/engine/database';
import type {Reader} from '../db/engine/reader';
import {isUnsent, type StoredRow} from '../db/engine/tables';
import type {WrittenRow} from '../db/engine/writer';
import {dirtyAmong, unsentFields} from './rowStates';
import type {Reach} from './syncState';

export type RowRef = [kind: Kind, id: string];

/** Leaves room beside the projects' ids under SQLite's 999 parameters. */
const IDS_AT_ONCE = 400;
/** In characters; at three bytes each it stays under the server's limit. */
const BATCH_SIZE = 500_000;

const UNSENT = 'dirty IS NOT NULL AND hidden = 0';

/**
 * The one rule for what may leave the device, as SQL with the projects' ids for
 * parameters. A shared project that this account is not in is never sent.
 */
function sendable(kind: Kind, {projects, planner}: Reach) {
  const link = LINKS[kind];
  if (!link) {
    return planner ? {where: UNSENT, params: []} : undefined;
  }
  const column = kind === 'project' ? 'id' : 'projectId';
  const isPrivate = `(${column} IS NULL OR ${column} NOT IN
    (SELECT id FROM project WHERE shared = 1))`;
  // A row that may have just left a project says so, and no more than that.
  const leaves = link.field === 'projectId' && `instr(dirty, '"projectId"')`;
  const placed = [
    `${column} IN (${placeholders(projects.length)})`,
    ...(planner ? [isPrivate] : []),
    ...(!planner && leaves ? [`${leaves} AND ${isPrivate}`] : []),
  ].join(' OR ');
  const where =
    link.to === 'task'
      ? `EXISTS (SELECT 1 FROM task WHERE task.id = taskId AND (${placed}))`
      : `(${placed})`;
  return {where: `${UNSENT} AND ${where}`, params: projects};
}

/** The rows that wait to be sent, parents first: all, or those among `refs`. */
export async function findUnsent(
  read: Reader,
  reach: Reach,
  refs?: RowRef[],
): Promise<RowRef[]> {
  const found: RowRef[] = [];
  for (const kind of SENT_KINDS) {
    const rule = sendable(kind, reach);
    const ids = refs?.filter(ref => ref[0] === kind).map(ref => ref[1]);
    const chunks = ids ? inChunks(ids, IDS_AT_ONCE) : [[]];
    for (const chunk of rule ? chunks : []) {
      const among = ids ? `id IN (${placeholders(chunk.length)}) AND` : '';
      const rows = await read.query(
        `SELECT id FROM ${kind} WHERE ${among} ${rule?.where} ORDER BY seq`,
        [...chunk, ...(rule?.params ?? [])],
      );
      rows.forEach(row => found.push([kind, String(row.id)]));
    }
  }
  return found;
}

/** The rows that a stored batch leaves waiting to be sent. */
export async function unsentAfter(
  read: Reader,
  reach: Reach,
  written: WrittenRow[],
) {
  // A checklist goes where its task goes.
  const placed = written.filter(
    ({kind, before, after}) =>
      kind === 'task' &&
      before &&
      (isHidden(before) ||
        [before, after].some(each => unsentFields(each).includes('projectId'))),
  );
  const items = await read.selectIn(
    'checklistItem',
    'taskId',
    placed.map(({after}) => after.row.id),
  );
  return findUnsent(read, reach, [
    ...written
      .filter(({after}) => isUnsent(after))
      .map(({kind, after}): RowRef => [kind, after.row.id]),
    ...items.map((item): RowRef => ['checklistItem', item.id]),
  ]);
}

/** The rows that are on this device alone, whether or not they may be sent. */
export async function countUnsent(read: Reader): Promise<number> {
  const counts = SENT_KINDS.map(
    kind => `(SELECT count(*) FROM ${kind} WHERE ${UNSENT})`,
  );
  const [row] = await read.query(`SELECT ${counts.join(' + ')} AS total`);
  return Number(row?.total);
}

function toWrite(kind: Kind, stored: StoredRow, reach: Reach): Write {
  const row: Fields = stored.row;
  const {id} = stored.row;
  const link = LINKS[kind]?.field;
  const isShared = reach.projects.some(project => project === row.projectId);
  if (link === 'projectId' && !reach.planner && !isShared) {
    const updatedAt = stampOf(stored.stamps, link);
    return {kind, id, set: {projectId: null}, updatedAt};
  }
  const fields = [...unsentFields(stored), ...(link ? [link] : [])];
  const named = fields.filter(field => field in stored.stamps);
  const bases = dirtyAmong(stored, MERGED_FIELDS[kind] ?? []);
  return {
    kind,
    id,
    set: pick(row, fields),
    updatedAt: stored.stamps['*'],
    ...(named.length > 0 && {stamps: pick(stored.stamps, named)}),
    ...(Object.keys(bases).length > 0 && {bases}),
  };
}

/**
 * The writes for the head of the outbox, in its order but parents first. `done`
 * is what the outbox may drop once they are answered, which includes what has
 * no need to be sent any more.
 */
export async function buildBatch(read: Reader, reach: Reach, head: RowRef[]) {
  const itemIds = head
    .filter(ref => ref[0] === 'checklistItem')
    .map(ref => ref[1]);
  const items = await read.selectIn('checklistItem', 'id', itemIds);
  const parents = items.map((item): RowRef => ['task', item.taskId]);
  const refs = await findUnsent(read, reach, [...parents, ...head]);
  const places = new Map(head.map((ref, at) => [refKey(ref), at]));
  const writes: Write[] = [];
  const postponed = new Set<string>();
  let size = 0;
  for (const kind of new Set(refs.map(ref => ref[0]))) {
    const ids = refs.filter(ref => ref[0] === kind).map(ref => ref[1]);
    const rows = await read.storedByIds(kind, ids);
    const place = ({row}: StoredRow) =>
      places.get(refKey([kind, row.id])) ?? -1;
    for (const stored of rows.sort((a, b) => place(a) - place(b))) {
      const write = toWrite(kind, stored, reach);
      size += JSON.stringify(write).length;
      // Checklist items bring their tasks along, so there may be too many.
      const fits = size <= BATCH_SIZE && writes.length < MAX_WRITES;
      if (fits || writes.length === 0) {
        writes.push(write);
      } else {
        postponed.add(refKey([kind, write.id]));
      }
    }
  }
  const done = [...head, ...refs].filter(ref => !postponed.has(refKey(ref)));
  return {writes, done};
}

export const refKey = ([kind, id]: RowRef) => `${kind} ${id}`;
