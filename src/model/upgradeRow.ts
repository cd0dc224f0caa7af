import {REGISTRY, type DirtyFields, type Kind, type Stamps} from './entities';
import {FORMAT_VERSION, type Fields, type UpgradeStep} from './kind';
import {mendZone} from './version1Zones';

/** A row of any version, with whatever names its fields. */
export interface VersionedRow {
  row: Fields;
  stamps: Stamps;
  dirty?: DirtyFields;
}

function applyStep<T extends VersionedRow>(
  stored: T,
  {renames, adds, converts}: UpgradeStep,
): T {
  const renamed = <Named extends Fields>(fields: Named) =>
    Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [
        renames?.[name] ?? name,
        value,
      ]),
    ) as Named;
  const row = {...adds, ...renamed(stored.row)};
  const stamps = renamed(stored.stamps);
  return {
    ...stored,
    row: {...row, ...converts?.(row, stamps)},
    stamps,
    ...(stored.dirty && {dirty: renamed(stored.dirty)}),
  };
}

function upgrade<T extends VersionedRow>(
  stored: T,
  steps: Record<number, UpgradeStep> | undefined,
  version: number,
): T {
  let upgraded = stored;
  for (let next = version + 1; next <= FORMAT_VERSION; next++) {
    const step = steps?.[next];
    upgraded = step ? applyStep(upgraded, step) : upgraded;
  }
  return upgraded;
}

/**
 * Brings a row from an earlier version to the present one. The device's
 * migration, the import of older backups and the server's migration all use it.
 */
export const upgradeRow = <T extends VersionedRow>(
  kind: Kind,
  stored: T,
  version: number,
): T => upgrade(stored, REGISTRY[kind].upgrades, version);

/** A new setting needs no step unless earlier users must not get its default. */
const SETTINGS_UPGRADES: Record<number, UpgradeStep> = {
  2: {adds: {ownTimes: null}, converts: mendZone},
};

/** The same for settings, whether stored on the device or in a backup. */
export const upgradeSettings = (settings: Fields, version: number): Fields =>
  upgrade({row: settings, stamps: {'*': 0}}, SETTINGS_UPGRADES, version).row;
