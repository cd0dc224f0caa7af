import {KINDS} from '../../../model/entities';
import {FORMAT_VERSION} from '../../../model/kind';
import type {Database, Statement} from './database';
import {INDEXES} from './indexes';
import {NewerDatabaseError} from './openErrors';
import {resetSearchIndex} from './searchIndex';
import {createTable} from './tables';
import {fillTables, formatOf, readTables} from './wholeTables';

const OTHER_TABLES = [
  // Small values that must change in the same batch as rows do.
  'meta (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  // The planners that are put aside.
  `aside (number INTEGER PRIMARY KEY, version INTEGER NOT NULL,
    since INTEGER NOT NULL, planner TEXT NOT NULL)`,
];

/**
 * Brings a database of any earlier version, or an empty one, to the registry's
 * shape. It is one batch, so a kill leaves the old database as it was.
 */
export async function migrate(db: Database): Promise<void> {
  const version = await formatOf(db);
  if (version > FORMAT_VERSION) {
    throw new NewerDatabaseError(`The database has version ${version}`);
  }
  if (version === FORMAT_VERSION) {
    return;
  }
  const stored = await readTables(db, version);
  await db.batch([
    ...KINDS.flatMap((kind): Statement[] => [
      [`DROP TABLE IF EXISTS ${kind}`],
      [createTable(kind)],
      [`CREATE INDEX ${kind}Dirty ON ${kind} (seq) WHERE dirty IS NOT NULL`],
    ]),
    ...resetSearchIndex(db.fullText),
    ...fillTables(stored),
    ...Object.entries(INDEXES).map(([name, index]): Statement => [
      `CREATE INDEX ${name} ON ${index}`,
    ]),
    ...OTHER_TABLES.map((table): Statement => [
      `CREATE TABLE IF NOT EXISTS ${table}`,
    ]),
    [`PRAGMA user_version = ${FORMAT_VERSION}`],
  ]);
}
