import type {z} from 'zod';

/** The version of the rows in the device database, backups and the server. */
export const FORMAT_VERSION = 2;

export type Fields = Record<string, unknown>;

/** The kinds that other rows belong to, by the field `<parent>Id`. */
export type ParentKind = 'project' | 'task' | 'practice';

/**
 * Who may get a row:
 * - `device`: it is never sent
 * - `personal`: the account's other devices, if the planner is synced
 * - `project`: also the members, while it belongs to a shared project
 * - `server`: the members; only the server writes it
 */
export type Sharing = 'device' | 'personal' | 'project' | 'server';

/** What one version changed in a kind's rows, applied in this order. */
export interface UpgradeStep {
  /** Old field names with their new ones. Stamps follow the field. */
  renames?: Record<string, string>;
  /** New fields, with the value that older rows get. */
  adds?: Fields;
  /** Gives the fields whose values change. */
  converts?(row: Fields, stamps: Record<string, number>): Fields;
}

export interface KindEntry {
  schema: z.ZodObject;
  sharing: Sharing;
  parent?: ParentKind;
  /** The first version that has it, if not 1. */
  since?: number;
  /** By the version that each step leads to. */
  upgrades?: Record<number, UpgradeStep>;
}

export type KindEntries = Record<string, KindEntry>;
