import {pick} from '../../domain/fields';
import {patch, remove, type Change} from '../../model/change';
import type {Kind, Row} from '../../model/entities';
import type {Reader} from '../../services/db/engine/reader';

const UNDONE: Kind[] = ['task', 'checklistItem', 'timeEntry'];

function opposite({kind, id, set, base}: Change, stored?: Row<Kind>): Change {
  const made = !stored && set.deleted === false;
  // An occurrence that had no row goes back to what its rule gave.
  const before = stored ?? (base && {...base, deleted: false});
  if (made || !before) {
    return remove(kind, id);
  }
  // The server erases a deleted row's text, so all of it is sent again.
  const fields = Object.keys(set.deleted ? before : set);
  return patch(kind, id, pick(before, fields as (keyof Row<Kind>)[]));
}

/** What takes back changes that are about to be stored. */
export async function undoOf(read: Reader, changes: readonly Change[]) {
  const perKind = UNDONE.map(async kind => {
    const ofKind = changes.filter(change => change.kind === kind);
    const rows = await read.selectIn(
      kind,
      'id',
      ofKind.map(change => change.id),
    );
    const stored = new Map(rows.map(row => [row.id, row]));
    return ofKind
      .map(change => opposite(change, stored.get(change.id)))
      .reverse();
  });
  return (await Promise.all(perKind)).flat();
}
