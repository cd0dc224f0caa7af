import type {Instant} from '../../model/basics';
import {create, patch, type Change} from '../../model/change';
import type {Entity, Kind, Row} from '../../model/entities';
import type {Reader} from '../db/engine/reader';
import type {StoredRow} from '../db/engine/tables';
import {localEdit, type RowEdit} from '../db/engine/writer';
import {PROJECT_PARTS} from './rowStates';
import type {RowRef} from './outgoing';

export type RowBatch = ReturnType<typeof createRowBatch>;

/** Rows as they will be once a run of changes is stored in one batch. */
export function createRowBatch(read: Reader, now: Instant) {
  const tables = new Map<Kind, Map<string, StoredRow>>();
  const changed = new Map<StoredRow, Pick<RowEdit, 'kind' | 'known'>>();

  function table<K extends Kind>(kind: K) {
    const rows = tables.get(kind) ?? new Map();
    tables.set(kind, rows);
    return rows as Map<string, StoredRow<K>>;
  }

  function keep(kind: Kind, found: StoredRow[]) {
    const rows = table(kind);
    found
      .filter(stored => !rows.has(stored.row.id))
      .forEach(stored => rows.set(stored.row.id, stored));
  }

  function set<K extends Kind>(kind: K, given: StoredRow<K>) {
    const stored = given as StoredRow;
    const old = table(kind).get(stored.row.id) as StoredRow | undefined;
    const origin = (old && changed.get(old)) ?? {kind, known: old};
    if (old) {
      changed.delete(old);
    }
    table(kind).set(stored.row.id, given);
    changed.set(stored, origin);
  }

  /** `test` says of a row in the batch what `where` says of a stored one. */
  async function select<K extends Kind>(
    kind: K,
    where: string,
    params: string[],
    test: (row: Row<K>) => boolean,
  ) {
    keep(kind, await read.selectStored(kind, `WHERE ${where}`, params));
    return [...table(kind).values()].filter(stored => test(stored.row));
  }

  function edit(change: Change) {
    const after = localEdit(change, now).edit(
      table(change.kind).get(change.id),
    );
    if (after) {
      set(change.kind, after);
    }
  }

  return {
    set,
    select,
    /** Only a row that was loaded or selected is found. */
    get: <K extends Kind>(kind: K, id: string) => table(kind).get(id),
    async load(refs: RowRef[]) {
      for (const kind of new Set(refs.map(ref => ref[0]))) {
        const ids = refs.filter(ref => ref[0] === kind).map(ref => ref[1]);
        keep(kind, await read.storedByIds(kind, ids));
      }
    },
    /** These two count as the user's own edits. */
    change: <K extends Kind>(kind: K, id: string, fields: Partial<Row<K>>) =>
      edit(patch(kind, id, fields)),
    add: <K extends Kind>(kind: K, entity: Entity<K>) =>
      edit(create(kind, entity)),
    itemsOf: (taskId: string) =>
      select(
        'checklistItem',
        'taskId = ?',
        [taskId],
        row => row.taskId === taskId,
      ),
    async partsOf(id: string) {
      const part = <K extends keyof typeof PROJECT_PARTS>(
        kind: K,
        test: (row: Row<K>) => boolean,
      ) => select(kind, PROJECT_PARTS[kind], [id], test);
      const task = await part('task', row => row.projectId === id);
      const taskIds = new Set(task.map(stored => stored.row.id));
      return {
        project: await part('project', row => row.id === id),
        member: await part('member', row => row.projectId === id),
        milestone: await part('milestone', row => row.projectId === id),
        task,
        checklistItem: await part('checklistItem', row =>
          taskIds.has(row.taskId),
        ),
      };
    },
    edits: (): RowEdit[] =>
      [...changed].map(([stored, origin]) => ({
        ...origin,
        id: stored.row.id,
        edit: () => stored,
      })),
  };
}
