import {z} from 'zod';
import {instantSchema} from './basics';
import {
  ENTITY_SCHEMAS,
  KINDS,
  type Kind,
  type Row,
  type Stamps,
} from './entities';
import {settingsSchema} from './settings';

export const BACKUP_APP = 'prayer-day-planner';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 250;

export function perKind<T>(make: (kind: Kind) => T): Record<Kind, T> {
  const pairs = KINDS.map(kind => [kind, make(kind)]);
  return Object.fromEntries(pairs);
}

/** The kinds that other rows belong to. */
export type ParentKind = 'project' | 'task' | 'practice';

/**
 * What a row of each kind belongs to, by the field `<parent>Id`. Other ids need
 * no row: a past plan may name an occurrence that was never stored, and a saved
 * filter a project that is gone.
 */
export const PARENTS: Partial<Record<Kind, ParentKind>> = {
  member: 'project',
  milestone: 'project',
  task: 'project',
  checklistItem: 'task',
  timeEntry: 'task',
  practiceLog: 'practice',
  badge: 'practice',
};

const bookkeeping = {
  deleted: z.boolean(),
  stamps: z.object({'*': instantSchema}).catchall(instantSchema),
};

export const ENTRY_SCHEMAS = perKind<z.ZodType>(kind =>
  z.object({...ENTITY_SCHEMAS[kind].shape, ...bookkeeping}),
);
export type BackupEntry<K extends Kind = Kind> = Row<K> & {stamps: Stamps};
export type BackupData = {[K in Kind]: BackupEntry<K>[]};

/** A setting that a backup lacks takes its default. */
export const backupSettingsSchema = settingsSchema.partial();

/** All but the entries, which are checked one by one to stop at the first. */
export const backupOutlineSchema = z.object({
  app: z.literal(BACKUP_APP),
  schemaVersion: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  settings: backupSettingsSchema,
  /** Parents that the exporting device lacked as well, as `<kind>/<id>`. */
  absent: z.array(z.string()),
  data: z.strictObject(perKind(() => z.custom<unknown[]>(Array.isArray))),
});

export type Backup = Omit<z.infer<typeof backupOutlineSchema>, 'data'> & {
  data: BackupData;
};
