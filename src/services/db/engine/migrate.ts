import type {Database, Statement} from './database';
import {NewerDatabaseError} from './openErrors';
import {schemaV1} from './schemaV1';

/** Migration n takes a database from version n − 1 to n. Only ever append. */
const MIGRATIONS = [schemaV1];

export async function migrate(db: Database): Promise<void> {
  const [row] = await db.query('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database has version ${version}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version) {
      const steps = [
        ...migration(db.fullText),
        `PRAGMA user_version = ${index + 1}`,
      ];
      await db.batch(steps.map((sql): Statement => [sql]));
    }
  }
}
