import {z} from 'zod';
import {instantSchema} from './basics';
import {
  FIELD_SCHEMAS,
  perKind,
  type Kind,
  type Row,
  type Stamps,
} from './entities';
import {FORMAT_VERSION} from './kind';
import {settingsSchema} from './settings';

export const BACKUP_APP = 'prayer-day-planner';
export const MAX_BACKUP_MB = 500;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

const stamps = z.object({'*': instantSchema}).catchall(instantSchema);

export const ENTRY_SCHEMAS = perKind<z.ZodType>(kind =>
  z.object({...FIELD_SCHEMAS[kind], stamps}),
);
export type BackupEntry<K extends Kind = Kind> = Row<K> & {stamps: Stamps};

/** A setting that a backup lacks takes its default. */
export const backupSettingsSchema = settingsSchema.partial();

/** All but the entries, which are checked one by one as they are read. */
export const backupOutlineSchema = z.object({
  app: z.literal(BACKUP_APP),
  schemaVersion: z.int().min(1).max(FORMAT_VERSION),
  exportedAt: instantSchema,
  settings: backupSettingsSchema,
  /** Parents that the exporting device lacked as well, as `<kind>/<id>`. */
  absent: z.array(z.string()),
  data: z.strictObject(
    perKind(() => z.custom<unknown[]>(Array.isArray).optional()),
  ),
});

export type BackupOutline = z.infer<typeof backupOutlineSchema>;
