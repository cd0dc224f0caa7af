import {SYNCED_KINDS, type Update} from '../../model/api/sync';
import {ENTRY_SCHEMAS, type BackupEntry} from '../../model/backup';
import type {Kind} from '../../model/entities';

export type CheckedUpdate = Update & {kind: Kind};

/** The update with a row that an import would accept, or undefined if it has none. */
export function checkUpdate(update: Update): CheckedUpdate | undefined {
  const kind = SYNCED_KINDS.find(each => each === update.kind);
  if (!kind || !update.row) {
    return kind && {...update, kind};
  }
  const {data} = ENTRY_SCHEMAS[kind].safeParse({
    ...update.row,
    id: update.id,
    stamps: update.stamps,
  });
  if (!data) {
    return undefined;
  }
  const {stamps, ...row} = data as BackupEntry;
  return {...update, kind, row, stamps};
}
