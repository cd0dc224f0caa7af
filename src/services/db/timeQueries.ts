import type {Span} from '../../domain/schedule/spans';
import type {TimeEntry} from '../../model/task';
import type {Reader} from './reader';

/**
 * The live entries that touch a span, as a table. Its parameters come from
 * `spanParams`. Each half uses the index on `end`.
 */
export const ENTRIES_IN_SPAN = `(
  SELECT id, taskId, start, "end" FROM timeEntry
    WHERE "end" > ? AND start < ? AND deleted = 0
  UNION ALL SELECT id, taskId, start, "end" FROM timeEntry
    WHERE "end" IS NULL AND start < ? AND deleted = 0)`;

export const spanParams = ({start, end}: Span) => [start, end, end];

export type TitledEntry = TimeEntry & {title: string};

/** The entries that touch a span, newest first. A deleted task has none. */
export async function loadEntries(read: Reader, span: Span) {
  const rows = await read.query(
    `SELECT entry.*, task.title AS title FROM ${ENTRIES_IN_SPAN} AS entry
      CROSS JOIN task ON task.id = entry.taskId
      WHERE task.deleted = 0 ORDER BY entry.start DESC`,
    spanParams(span),
  );
  return rows as TitledEntry[];
}
