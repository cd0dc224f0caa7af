import {REGISTRY, type Kind, type Stamps} from './entities';
import {FORMAT_VERSION, type Fields} from './kind';

/** A row of any version, with whatever names its fields. */
export interface VersionedRow {
  row: Fields;
  stamps: Stamps;
  unsent: string[];
}

/**
 * Brings a row from an earlier version to the present one. The device's
 * migration, the import of older backups and the server's migration all use it.
 */
export function upgradeRow(
  kind: Kind,
  stored: VersionedRow,
  version: number,
): VersionedRow {
  if (version >= FORMAT_VERSION) {
    return stored;
  }
  const {renames, adds, converts} =
    REGISTRY[kind].upgrades?.[version + 1] ?? {};
  const rename = (field: string) => renames?.[field] ?? field;
  const renamed = <T extends Fields>(fields: T) =>
    Object.fromEntries(
      Object.entries(fields).map(([field, value]) => [rename(field), value]),
    ) as T;
  const row = {...adds, ...renamed(stored.row)};
  const stamps = renamed(stored.stamps);
  const next = {
    row: {...row, ...converts?.(row, stamps)},
    stamps,
    unsent: stored.unsent.map(rename),
  };
  return upgradeRow(kind, next, version + 1);
}
