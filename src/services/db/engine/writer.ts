import {changedRow, nextStamp} from '../../../domain/stamps';
import type {Instant} from '../../../model/basics';
import type {Change} from '../../../model/change';
import {FIELD_SCHEMAS, KINDS, type Kind} from '../../../model/entities';
import {checkFields} from './checkFields';
import type {Statement} from './database';
import type {Reader} from './reader';
import {reindex} from './reindex';
import {
  insertRows,
  updateBookkeeping,
  updateRow,
  withDirty,
  type StoredRow,
} from './tables';

/** Rewrites one row, its bookkeeping included. Undefined leaves it alone. */
export interface RowEdit {
  kind: Kind;
  id: string;
  edit(current: StoredRow | undefined): StoredRow | undefined;
  /** The row as this job has read it, which saves reading it again. */
  known?: StoredRow;
}

/** A user's change: checked, stamped and marked as dirty in the same batch. */
export function localEdit(change: Change, now: Instant): RowEdit {
  const edit = (current: StoredRow | undefined): StoredRow | undefined => {
    const row = changedRow(current?.row, change);
    const fields = Object.keys(change.set);
    if (!row || (current && fields.length === 0)) {
      return undefined;
    }
    const stamp = nextStamp(current?.stamps, now);
    const all = Object.keys(FIELD_SCHEMAS[change.kind]);
    checkFields(change.kind, row, current ? fields : all, stamp);
    const dirty = current ? withDirty(current, fields) : {'*': 0};
    const stamped = Object.fromEntries(fields.map(field => [field, stamp]));
    const stamps = all.every(field => field in stamped)
      ? {'*': stamp}
      : {'*': 0, ...current?.stamps, ...stamped};
    return {row, stamps, dirty, resend: current?.resend};
  };
  return {kind: change.kind, id: change.id, edit};
}

/** A stored row before and after a write. */
export interface WrittenRow<K extends Kind = Kind> {
  kind: K;
  before: StoredRow<K> | undefined;
  after: StoredRow<K>;
}

export async function applyEdits(
  read: Reader,
  edits: readonly RowEdit[],
): Promise<WrittenRow[]> {
  const perKind = KINDS.map(async kind => {
    const ofKind = edits.filter(each => each.kind === kind);
    const ids = ofKind.filter(each => !each.known).map(each => each.id);
    const found = [
      ...ofKind.flatMap(each => each.known ?? []),
      ...(await read.storedByIds(kind, ids)),
    ];
    const before = new Map(found.map(stored => [stored.row.id, stored]));
    const written = new Map<string, WrittenRow>();
    for (const {id, edit} of ofKind) {
      const after = edit(written.get(id)?.after ?? before.get(id));
      if (after) {
        written.set(id, {kind, before: before.get(id), after});
      }
    }
    return [...written.values()];
  });
  return (await Promise.all(perKind)).flat();
}

/** The statements that store the rows and keep the search index true. */
export async function storeRows(
  read: Reader,
  written: readonly WrittenRow[],
): Promise<Statement[]> {
  const inserts = KINDS.flatMap(kind => {
    const added = written.filter(each => each.kind === kind && !each.before);
    return insertRows(
      kind,
      added.map(each => each.after),
    );
  });
  const updates = written
    .filter(each => each.before)
    .map(({kind, before, after}) =>
      (before?.row === after.row ? updateBookkeeping : updateRow)(kind, after),
    );
  const {unindex, index} = await reindex(read, written);
  return [...unindex, ...inserts, ...updates, ...index];
}

export function setMeta(key: string, value: string | null): Statement {
  return value === null
    ? ['DELETE FROM meta WHERE key = ?', [key]]
    : ['INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)', [key, value]];
}
