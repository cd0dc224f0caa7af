import {pick} from '../../../domain/fields';
import {
  FIELD_SCHEMAS,
  KINDS,
  perKind,
  type Kind,
  type Rows,
} from '../../../model/entities';
import {upgradeRow} from '../../../model/upgradeRow';
import type {Database, SqlRow, Statement} from './database';
import {titledEntries} from './keepTitles';
import {CLEAR_SEARCH_INDEX, indexTasks} from './searchIndex';
import {decodeStored, insertRows, type StoredRow} from './tables';

export type StoredRows = {[K in Kind]: StoredRow<K>[]};
type Source = Pick<Database, 'query'>;

/** Android runs a query again for every 2 MB of its result. */
const PAGE = 1000;

export async function formatOf({query}: Source): Promise<number> {
  const [pragma] = await query('PRAGMA user_version');
  return Number(pragma?.user_version);
}

export async function tableNames({query}: Source): Promise<string[]> {
  const tables = await query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  return tables.map(({name}) => String(name));
}

/** Version 1 listed the dirty fields' names, in a column `unsent`. */
function withDirtyColumn({unsent, ...raw}: SqlRow): SqlRow {
  const fields: string[] = JSON.parse(String(unsent ?? '[]'));
  const dirty = Object.fromEntries(fields.map(field => [field, 0]));
  return {...raw, dirty: JSON.stringify(dirty)};
}

async function readTable(
  db: Source,
  table: string,
  kind: Kind,
  version: number,
) {
  const fields = Object.keys(FIELD_SCHEMAS[kind]);
  const rows: StoredRow[] = [];
  for (let after = 0, full = true; full;) {
    const page = await db.query(
      `SELECT rowid AS position, * FROM ${table} WHERE rowid > ?
        ORDER BY rowid LIMIT ${PAGE}`,
      [after],
    );
    after = Number(page.at(-1)?.position);
    full = page.length === PAGE;
    for (const raw of page) {
      const stored = upgradeRow(
        kind,
        decodeStored(kind, version === 1 ? withDirtyColumn(raw) : raw),
        version,
      );
      const row = pick<Record<string, unknown>, string>(stored.row, fields);
      rows.push({...stored, row} as StoredRow);
    }
  }
  return rows;
}

/** Version 1 let tracked time lose its title along with its task. */
function withTitlesKept(stored: StoredRows): StoredRows {
  const titled = new Map(
    titledEntries(stored.timeEntry, stored.task).map(each => [
      each.row.id,
      each,
    ]),
  );
  const timeEntry = stored.timeEntry.map(
    each => titled.get(each.row.id) ?? each,
  );
  return {...stored, timeEntry};
}

/**
 * Every row, oldest first and in the present shape, from the tables that a
 * version wrote under names with this prefix.
 */
export async function readTables(db: Source, version: number, prefix = '') {
  const tables = await tableNames(db);
  const stored = perKind<StoredRow[]>(() => []);
  for (const kind of KINDS.filter(each => tables.includes(prefix + each))) {
    stored[kind] = await readTable(db, prefix + kind, kind, version);
  }
  const rows = stored as StoredRows;
  return version === 1 ? withTitlesKept(rows) : rows;
}

export const EMPTY_TABLES: Statement[] = [
  ...CLEAR_SEARCH_INDEX,
  ...KINDS.map((table): Statement => [`DELETE FROM ${table}`]),
];

/** Fills empty tables, and the empty search index. */
export const fillTables = (stored: StoredRows): Statement[] => [
  ...KINDS.flatMap(kind => insertRows(kind, stored[kind])),
  ...indexTasks(
    perKind(kind => stored[kind].map(({row}) => row)) as Rows<Kind>,
  ),
];
