import type {Instant} from '../model/basics';
import type {Change} from '../model/change';
import type {Kind, Row, Rows, StampedRow, Stamps} from '../model/entities';

export const latestStamp = (stamps: Stamps): Instant =>
  Math.max(...Object.values(stamps));

export const stampOf = (stamps: Stamps, field: string): Instant =>
  stamps[field] ?? stamps['*'];

/** A new stamp outranks all that the row has seen, whatever the clock says. */
export const nextStamp = (stamps: Stamps | undefined, now: Instant): Instant =>
  stamps ? Math.max(now, latestStamp(stamps) + 1) : now;

/**
 * A row that has moved out of the account's reach is hidden by a tombstone of
 * stamp 0. That is never sent, and it gives way if the row comes back.
 */
export const isHidden = ({row, stamps}: StampedRow) =>
  row.deleted && stamps.deleted === 0;

/** The row after a change, or undefined if it edits a row that is missing. */
export function changedRow<K extends Kind>(
  row: Row<K> | undefined,
  {base, set}: Change<K>,
): Row<K> | undefined {
  const before = row ?? (base && {...base, deleted: false});
  return before && ({...before, ...set} as Row<K>);
}

/**
 * Loaded rows as they will be once the changes are stored. New rows are
 * appended whether or not the query would have found them.
 */
export function withChanges<R extends Partial<Rows<Kind>>>(
  rows: R,
  changes: readonly Change[],
): R {
  const touched = new Map<Kind, Map<string, Row<Kind>>>();
  for (const change of changes) {
    const loaded: Row<Kind>[] | undefined = rows[change.kind];
    if (loaded) {
      const byId =
        touched.get(change.kind) ?? new Map(loaded.map(row => [row.id, row]));
      touched.set(change.kind, byId);
      const row = changedRow(byId.get(change.id), change);
      if (row) {
        byId.set(change.id, row);
      }
    }
  }
  const updated = [...touched].map(([kind, byId]) => [
    kind,
    [...byId.values()],
  ]);
  return touched.size > 0 ? {...rows, ...Object.fromEntries(updated)} : rows;
}
