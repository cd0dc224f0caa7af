import {SENT_KINDS} from '../../model/api/sync';
import type {Kind} from '../../model/entities';
import type {Statement} from '../db/engine/database';
import type {StoredRow} from '../db/engine/tables';

/** The mark of a row that has to be sent with all of its fields. */
export const WHOLE = ['*'];

export const unsentFields = ({row, unsent}: StoredRow): string[] =>
  (unsent.includes('*') ? Object.keys(row) : unsent).filter(
    field => field !== 'id',
  );

/**
 * A row that has moved out of this account's reach is hidden by a tombstone of
 * stamp 0. That is never sent, and it gives way if the row comes back.
 */
export const isEvicted = ({row, stamps}: StoredRow) =>
  row.deleted && stamps.deleted === 0;
export const EVICTED_SQL = `(deleted = 1 AND stamps LIKE '%"deleted":0%')`;

export function evicted(stored: StoredRow): StoredRow {
  const {row, stamps} = stored;
  const deletedHere = row.deleted && unsentFields(stored).includes('deleted');
  return deletedHere
    ? stored
    : {
        ...stored,
        row: {...row, deleted: true},
        stamps: {...stamps, deleted: 0},
      };
}

/** The rows that make up a project, as conditions on its id. */
export const PROJECT_PARTS = {
  project: 'id = ?',
  member: 'projectId = ?',
  milestone: 'projectId = ?',
  task: 'projectId = ?',
  checklistItem: 'taskId IN (SELECT id FROM task WHERE projectId = ?)',
} satisfies Partial<Record<Kind, string>>;

const mark = (kind: string) =>
  `UPDATE ${kind} SET unsent = '${JSON.stringify(WHOLE)}'`;

export const markEverything = (): Statement[] =>
  SENT_KINDS.map(kind => [mark(kind)]);

export const markProject = (id: string): Statement[] =>
  Object.entries(PROJECT_PARTS).map(([kind, part]) => [
    `${mark(kind)} WHERE ${part}`,
    [id],
  ]);
