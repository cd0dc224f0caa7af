import type {Entity, Kind, Row} from './entities';

/** One edit of one row. A user's action is a list of these, applied whole. */
export interface Change<K extends Kind = Kind> {
  kind: K;
  id: string;
  /** The fields that the user changed. */
  set: Partial<Row<K>>;
  /** The other fields' values, used only if the row does not exist yet. */
  base?: Entity<K>;
}

export function create<K extends Kind>(kind: K, entity: Entity<K>): Change {
  const set = {...entity, deleted: false};
  return {kind, id: entity.id, set, base: entity} as Change;
}

export function patch<K extends Kind>(
  kind: K,
  id: string,
  set: Partial<Row<K>>,
): Change {
  return {kind, id, set} as Change;
}

/**
 * For rows whose id comes from a natural key, which another device may have
 * made as well: only `set` counts as this user's edit.
 */
export function upsert<K extends Kind>(
  kind: K,
  base: Entity<K>,
  set: Partial<Row<K>>,
): Change {
  return {kind, id: base.id, set, base} as Change;
}

export function remove(kind: Kind, id: string): Change {
  return {kind, id, set: {deleted: true}};
}
