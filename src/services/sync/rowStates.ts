import {SENT_KINDS} from '../../model/api/sync';
import type {Kind} from '../../model/entities';
import type {Statement} from '../db/engine/database';
import type {StoredRow} from '../db/engine/tables';

const allFields = ({row}: StoredRow) =>
  Object.keys(row).filter(field => field !== 'id');

/** The fields that were edited here, and that the server has not acknowledged. */
export const dirtyFields = (stored: StoredRow): string[] =>
  stored.dirty && '*' in stored.dirty
    ? allFields(stored)
    : Object.keys(stored.dirty ?? {}).filter(field => field !== 'id');

/** The fields that the server may lack. */
export const unsentFields = (stored: StoredRow): string[] =>
  stored.resend ? allFields(stored) : dirtyFields(stored);

/** The row's dirty marks for just these fields. */
export function dirtyAmong(stored: StoredRow, fields: readonly string[]) {
  const dirty = fields.length > 0 ? dirtyFields(stored) : [];
  return Object.fromEntries(
    fields
      .filter(field => dirty.includes(field))
      .map(field => [field, stored.dirty?.[field] ?? 0]),
  );
}

export const toResend = (stored: StoredRow): StoredRow => ({
  ...stored,
  resend: true,
});

export const withoutUnsent = ({row, stamps}: StoredRow): StoredRow => ({
  row,
  stamps,
});

/** See `isHidden`. A deletion that is still to be sent stays a deletion. */
export function hidden<Stored extends StoredRow>(stored: Stored): Stored {
  const {row, stamps} = stored;
  return row.deleted && dirtyFields(stored).includes('deleted')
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

const resend = (kind: string) =>
  `UPDATE ${kind} SET resend = 1, dirty = ifnull(dirty, '{}') WHERE hidden = 0`;

export const resendEverything = (): Statement[] =>
  SENT_KINDS.map(kind => [resend(kind)]);

/**
 * For an account that has never had these rows. It may have its own review of
 * the same day, so a review counts as new and the server keeps both texts.
 */
export const sendToNewOwner = (): Statement[] => [
  ...resendEverything(),
  [`UPDATE dayReview SET dirty = '{"*":0}'`],
];

export const resendProject = (id: string): Statement[] =>
  Object.entries(PROJECT_PARTS)
    .filter(([kind]) => SENT_KINDS.includes(kind as Kind))
    .map(([kind, part]) => [`${resend(kind)} AND ${part}`, [id]]);
