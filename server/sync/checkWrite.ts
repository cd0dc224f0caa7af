import type {Version} from '../../src/domain/merge';
import {LINKS, type Write} from '../../src/model/api/sync';
import {FIELD_SCHEMAS, type Kind, type Stamps} from '../../src/model/entities';

/** A write whose fields are known and valid. */
export interface Edit extends Version {
  kind: Kind;
  id: string;
  /** Whether it has every field, so that it can make the row. */
  whole: boolean;
  bases: Write['bases'];
}

export function checkWrite(write: Write): Edit | undefined {
  const {kind, id, set} = write;
  const row: Edit['row'] = {};
  const stamps: Stamps = {'*': write.updatedAt};
  let whole = true;
  for (const [field, schema] of Object.entries(FIELD_SCHEMAS[kind])) {
    const value = field === 'id' ? id : set[field];
    if (value === undefined) {
      whole = false;
      continue;
    }
    const {success, data} = schema.safeParse(value);
    if (!success) {
      return undefined;
    }
    row[field] = data;
    const stamp = write.stamps?.[field];
    if (stamp !== undefined) {
      stamps[field] = stamp;
    }
  }
  const link = LINKS[kind];
  return link && !(link.field in row)
    ? undefined
    : {kind, id, row, stamps, whole, bases: write.bases};
}
