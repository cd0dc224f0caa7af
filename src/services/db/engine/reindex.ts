import type {Kind, Row} from '../../../model/entities';
import type {Reader} from './reader';
import {indexRows, unindexReviews, unindexTasks} from './searchIndex';
import type {WrittenRow} from './writer';

/** What a search document holds, is filtered by or is ordered by. */
const SEARCHED_FIELDS = [
  'title',
  'notes',
  'text',
  'grateful',
  'plan',
  'projectId',
  'priority',
  'status',
  'completedAt',
  'createdAt',
  'later',
  'date',
  'repeat',
  'untilDate',
  'deleted',
];

function changesSearchText({before, after}: WrittenRow): boolean {
  const old: Record<string, unknown> | undefined = before?.row;
  const row: Record<string, unknown> = after.row;
  return SEARCHED_FIELDS.some(field => old?.[field] !== row[field]);
}

/** The statements that keep the search index true, before and after the rows' own. */
export async function reindex(read: Reader, written: readonly WrittenRow[]) {
  const ofKind = <K extends Kind>(kind: K, rows = written) =>
    rows
      .filter(each => each.kind === kind)
      .map(each => each.after.row as unknown as Row<K>);
  const latest = <T extends {id: string}>(...versions: T[][]) => [
    ...new Map(versions.flat().map(row => [row.id, row])).values(),
  ];
  const stale = written.filter(changesSearchText);
  const dayReview = ofKind('dayReview', stale);
  const ids = new Set([
    ...ofKind('task', stale).map(task => task.id),
    ...ofKind('checklistItem', stale).map(item => item.taskId),
  ]);
  const [tasks, items] = await Promise.all([
    read.selectIn('task', 'id', [...ids]),
    read.selectIn('checklistItem', 'taskId', [...ids]),
  ]);
  return {
    unindex: [
      ...unindexTasks(tasks.map(task => task.id)),
      ...unindexReviews(dayReview.map(review => review.id)),
    ],
    index: indexRows({
      task: latest(tasks, ofKind('task')).filter(task => ids.has(task.id)),
      checklistItem: latest(items, ofKind('checklistItem')),
      dayReview,
    }),
  };
}
