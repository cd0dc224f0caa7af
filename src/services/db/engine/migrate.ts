import {KINDS, perKind, type Kind, type Rows} from '../../../model/entities';
import {FORMAT_VERSION} from '../../../model/kind';
import {upgradeRow} from '../../../model/upgradeRow';
import type {Database, Statement} from './database';
import {INDEXES} from './indexes';
import {NewerDatabaseError} from './openErrors';
import {indexTasks, resetSearchIndex} from './searchIndex';
import {createTable, decodeStored, insertRows, type StoredRow} from './tables';

/** Android runs a query again for every 2 MB of its result. */
const PAGE = 1000;

/** For small values that must change in the same batch as rows do. */
const CREATE_META: Statement = [
  'CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
];

async function readUpgraded(db: Database, kind: Kind, version: number) {
  const rows: StoredRow[] = [];
  for (let after = 0; ;) {
    const page = await db.query(
      `SELECT * FROM ${kind} WHERE seq > ? ORDER BY seq LIMIT ${PAGE}`,
      [after],
    );
    after = Number(page.at(-1)?.seq);
    for (const raw of page) {
      rows.push(
        upgradeRow(kind, decodeStored(kind, raw), version) as StoredRow,
      );
    }
    if (page.length < PAGE) {
      return rows;
    }
  }
}

/**
 * Brings a database of any earlier version, or an empty one, to the registry's
 * shape. It is one batch, so a kill leaves the old database as it was.
 */
export async function migrate(db: Database): Promise<void> {
  const [pragma] = await db.query('PRAGMA user_version');
  const version = Number(pragma?.user_version);
  if (version > FORMAT_VERSION) {
    throw new NewerDatabaseError(`The database has version ${version}`);
  }
  if (version === FORMAT_VERSION) {
    return;
  }
  const tables = await db.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const stored = perKind<StoredRow[]>(() => []);
  for (const kind of KINDS.filter(each =>
    tables.some(({name}) => name === each),
  )) {
    stored[kind] = await readUpgraded(db, kind, version);
  }
  const rows = perKind(kind => stored[kind].map(({row}) => row)) as Rows<Kind>;
  await db.batch([
    ...KINDS.flatMap((kind): Statement[] => [
      [`DROP TABLE IF EXISTS ${kind}`],
      [createTable(kind)],
      ...insertRows(kind, stored[kind]),
      [`CREATE INDEX ${kind}Unsent ON ${kind} (seq) WHERE unsent IS NOT NULL`],
    ]),
    ...Object.entries(INDEXES).map(([name, index]): Statement => [
      `CREATE INDEX ${name} ON ${index}`,
    ]),
    ...resetSearchIndex(db.fullText),
    ...indexTasks(rows),
    ...(version === 0 ? [CREATE_META] : []),
    [`PRAGMA user_version = ${FORMAT_VERSION}`],
  ]);
}
