import {KINDS, perKind, type Kind, type Rows} from '../../../model/entities';
import {FORMAT_VERSION} from '../../../model/kind';
import {upgradeRow} from '../../../model/upgradeRow';
import type {Database, SqlRow, Statement} from './database';
import {titledEntries} from './keepTitles';
import {indexRows, resetSearchIndex} from './searchIndex';
import {decodeStored, fieldsOf, insertRows, type StoredRow} from './tables';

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

/** The tables that a version wrote, under names with this prefix. */
interface Tables {
  version: number;
  prefix?: string;
}

/** Goes through some columns of a table's rows, oldest first. */
export async function eachRawPage(
  db: Source,
  table: string,
  columns: readonly string[],
  onPage: (rows: SqlRow[]) => Promise<void>,
) {
  let more = (await tableNames(db)).includes(table);
  for (let after = 0; more;) {
    const page = await db.query(
      `SELECT rowid AS position, ${columns} FROM ${table} WHERE rowid > ?
        ORDER BY rowid LIMIT ${PAGE}`,
      [after],
    );
    after = Number(page.at(-1)?.position);
    more = page.length === PAGE;
    await onPage(page);
  }
}

function decodeEarlier<K extends Kind>(kind: K, raw: SqlRow, version: number) {
  const columns = version === 1 ? withDirtyColumn(raw) : raw;
  const written = decodeStored(kind, columns, columns);
  const stored = upgradeRow(kind, written, version);
  return {...stored, row: fieldsOf<unknown>(kind, stored.row)} as StoredRow<K>;
}

/** Goes through a kind's rows, oldest first and in the present shape. */
export function eachPage<K extends Kind>(
  db: Source,
  kind: K,
  {version, prefix = ''}: Tables,
  onPage: (rows: StoredRow<K>[]) => Promise<void>,
) {
  const decode = (raw: SqlRow) =>
    version === FORMAT_VERSION
      ? decodeStored(kind, raw)
      : decodeEarlier(kind, raw, version);
  return eachRawPage(db, prefix + kind, ['*'], page =>
    onPage(page.map(decode)),
  );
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

export async function readTables(db: Source, version: number, prefix = '') {
  const stored = perKind<StoredRow[]>(() => []);
  // An empty database, as at the first launch, has none.
  for (const kind of version > 0 ? KINDS : []) {
    await eachPage(db, kind, {version, prefix}, async page => {
      stored[kind].push(...page);
    });
  }
  const rows = stored as StoredRows;
  return version === 1 ? withTitlesKept(rows) : rows;
}

/** The search tables are made anew, as deleting would take each text apart again. */
export const emptyTables = ({
  fullText,
}: Pick<Database, 'fullText'>): Statement[] => [
  ...resetSearchIndex(fullText),
  ...KINDS.map((table): Statement => [`DELETE FROM ${table}`]),
];

/** Fills empty tables, and the empty search index. */
export const fillTables = (stored: StoredRows): Statement[] => [
  ...KINDS.flatMap(kind => insertRows(kind, stored[kind])),
  ...indexRows(perKind(kind => stored[kind].map(({row}) => row)) as Rows<Kind>),
];
