import {mayHoldSlots, slotHolders} from '../../domain/backup/slots';
import {SENT_KINDS} from '../../model/api/sync';
import type {BackupEntry} from '../../model/backup';
import {FORMAT_VERSION} from '../../model/kind';
import {KINDS, type Kind} from '../../model/entities';
import {subscriptionsIn} from '../workCalendar/addresses';
import {
  MAX_PARAMS,
  inChunks,
  placeholders,
  type Statement,
} from './engine/database';
import {titledEntries} from './engine/keepTitles';
import type {Reader} from './engine/reader';
import type {Repository} from './engine/repository';
import {
  INDEXED_FIELDS,
  indexRows,
  type IndexedTask,
} from './engine/searchIndex';
import {
  createTable,
  decodeRow,
  decodeStored,
  insertRows,
  updateRow,
  type StoredRow,
} from './engine/tables';
import {
  eachPage,
  eachRawPage,
  emptyTables,
  tableNames,
} from './engine/wholeTables';

/** A backup's rows wait in tables of their own, until the user confirms the import. */
const PREFIX = 'incoming_';
const TABLES = {version: FORMAT_VERSION, prefix: PREFIX};

const DROP = KINDS.map((kind): Statement => [
  `DROP TABLE IF EXISTS ${PREFIX}${kind}`,
]);

const store = (repository: Repository, statements: Statement[]) =>
  repository.run(({merge}) => merge([], statements));

export const beginIncoming = (repository: Repository) =>
  store(repository, [
    ...DROP,
    ...KINDS.map((kind): Statement => [createTable(kind, PREFIX + kind)]),
    ...['checklistItem', 'timeEntry'].map((kind): Statement => [
      `CREATE INDEX ${PREFIX}${kind}ByTask ON ${PREFIX}${kind} (taskId)`,
    ]),
  ]);

/** Rows wait to be sent with their old stamps, which outrank no later edit. */
export function addIncoming(
  repository: Repository,
  kind: Kind,
  entries: BackupEntry[],
) {
  const isSent = SENT_KINDS.includes(kind);
  const rows = entries.map(row => ({
    row,
    stamps: row.stamps,
    resend: isSent && !row.deleted,
  }));
  return store(repository, insertRows(kind, rows, PREFIX + kind));
}

/** Also clears up after an import that was never confirmed. */
export async function dropIncoming(repository: Repository) {
  if ((await repository.read(tableNames)).includes(`${PREFIX}task`)) {
    await store(repository, DROP);
  }
}

/** The device's subscriptions that the waiting rows lack. */
export async function subscriptionsEnded(read: Reader) {
  const kept = await subscriptionsIn(read, PREFIX);
  return (await subscriptionsIn(read)).filter(id => !kept.includes(id));
}

/** The waiting rows whose column names one of these tasks. */
async function rowsNaming<K extends Kind>(
  read: Reader,
  kind: K,
  column: 'id' | 'taskId',
  tasks: {id: string}[],
) {
  const pages = inChunks(tasks, MAX_PARAMS).map(chunk =>
    read.query(
      `SELECT * FROM ${PREFIX}${kind} WHERE ${column} IN (${placeholders(chunk.length)}) ORDER BY seq`,
      chunk.map(({id}) => id),
    ),
  );
  return (await Promise.all(pages)).flat().map(raw => decodeStored(kind, raw));
}

/** The only tombstones that are sent are those that hold a slot in a private series. */
async function sendSlots(read: Reader, tasks: StoredRow<'task'>[]) {
  const projects = await read.query(
    `SELECT id FROM ${PREFIX}project WHERE shared = 1`,
  );
  const shared = new Set(projects.map(({id}) => id));
  const slots = new Set(slotHolders(tasks.map(({row}) => row)));
  return tasks
    .filter(({row}) => slots.has(row) && !shared.has(row.projectId))
    .map(stored => updateRow('task', {...stored, resend: true}));
}

/** One batch that puts the waiting rows in place of all rows, and makes sync start afresh. */
export async function takeIncoming(read: Reader): Promise<Statement[]> {
  const rowsOf = <K extends Kind>(stored: StoredRow<K>[]) =>
    stored.map(({row}) => row);
  const none = {task: [], checklistItem: [], dayReview: []};
  const documents: Statement[] = [];
  const rare: StoredRow<'task'>[] = [];
  await eachRawPage(read, `${PREFIX}task`, INDEXED_FIELDS, async page => {
    const task: IndexedTask[] = page.map(raw => decodeRow('task', raw));
    const items = await rowsNaming(read, 'checklistItem', 'taskId', task);
    documents.push(...indexRows({...none, task, checklistItem: rowsOf(items)}));
    rare.push(
      ...(await rowsNaming(read, 'task', 'id', task.filter(mayHoldSlots))),
    );
  });
  await eachPage(read, 'dayReview', TABLES, async reviews => {
    documents.push(...indexRows({...none, dayReview: rowsOf(reviews)}));
  });
  // Version 1 let tracked time lose its title along with its task.
  const deleted = rare.filter(({row}) => row.deleted);
  const titled = titledEntries(
    await rowsNaming(read, 'timeEntry', 'taskId', rowsOf(deleted)),
    deleted,
  );
  return [
    ["DELETE FROM meta WHERE key LIKE 'sync.%'"],
    ...emptyTables(read),
    ...KINDS.map((kind): Statement => [
      `INSERT INTO ${kind} SELECT * FROM ${PREFIX}${kind}`,
    ]),
    ...(await sendSlots(read, rare)),
    ...titled.map(entry => updateRow('timeEntry', entry)),
    ...documents,
    ...DROP,
  ];
}
