import type {Instant} from '../../model/basics';
import {patch} from '../../model/change';
import type {Kind, Row} from '../../model/entities';
import type {Reader} from '../db/engine/reader';
import type {StoredRow} from '../db/engine/tables';
import {localEdit, type RowEdit} from '../db/engine/writer';
import {PROJECT_PARTS} from './marks';
import type {RowRef} from './outgoing';

export type RowDraft = ReturnType<typeof createRowDraft>;

/** Rows as they will be once a run of changes is stored in one batch. */
export function createRowDraft(read: Reader, now: Instant) {
  const tables = new Map<Kind, Map<string, StoredRow>>();
  const changed = new Map<StoredRow, Kind>();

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

  function set(kind: Kind, stored: StoredRow) {
    const old = table(kind).get(stored.row.id);
    if (old) {
      changed.delete(old);
    }
    table(kind).set(stored.row.id, stored);
    changed.set(stored, kind);
  }

  /** `test` says of a row in the draft what `where` says of a stored one. */
  async function select<K extends Kind>(
    kind: K,
    where: string,
    value: string,
    test: (row: Row<K>) => boolean,
  ) {
    keep(kind, await read.selectStored(kind, `WHERE ${where}`, [value]));
    return [...table(kind).values()].filter(stored => test(stored.row));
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
    /** A change that counts as the user's own. */
    change<K extends Kind>(kind: K, id: string, fields: Partial<Row<K>>) {
      const {edit} = localEdit(patch(kind, id, fields), now);
      const after = edit(table(kind).get(id));
      if (after) {
        set(kind, after);
      }
    },
    itemsOf: (taskId: string) =>
      select(
        'checklistItem',
        'taskId = ?',
        taskId,
        row => row.taskId === taskId,
      ),
    async partsOf(id: string) {
      const part = <K extends keyof typeof PROJECT_PARTS>(
        kind: K,
        test: (row: Row<K>) => boolean,
      ) => select(kind, PROJECT_PARTS[kind], id, test);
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
      [...changed].map(([stored, kind]) => ({
        kind,
        id: stored.row.id,
        edit: () => stored,
      })),
  };
}
