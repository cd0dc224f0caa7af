import {projectAllowance, type Access} from '../../domain/access';
import {changedRow} from '../../domain/stamps';
import type {Change} from '../../model/change';
import type {Row} from '../../model/entities';
import {placementSchema} from '../../model/placement';
import type {Reader} from '../../services/db/engine/reader';

/** What finishing or deleting a task writes, and what the scheduler keeps. */
const OPEN_FIELDS = new Set([
  'status',
  'completedAt',
  'completedBy',
  'doneAt',
  'done',
  'deleted',
  ...Object.keys(placementSchema.shape),
]);

const editsOf = <K extends 'task' | 'checklistItem'>(
  kind: K,
  changes: readonly Change[],
) =>
  changes.filter(
    change =>
      change.kind === kind &&
      Object.keys(change.set).some(field => !OPEN_FIELDS.has(field)),
  ) as Change<K>[];

/** Deleting a series from some day on only brings its end forward. */
function onlyEndsSooner(rule: Row<'task'> | undefined, {set}: Change<'task'>) {
  const {untilDate, ...rest} = set;
  return (
    typeof untilDate === 'string' &&
    untilDate <= (rule?.untilDate ?? untilDate) &&
    Object.keys(rest).every(field => OPEN_FIELDS.has(field))
  );
}

/**
 * Whether the changes add to, edit or take from a project that is past the
 * free limit. Its tasks can still be finished and deleted.
 */
export async function editsReadOnlyProject(
  read: Reader,
  changes: readonly Change[],
  access: Access,
): Promise<boolean> {
  const taskEdits = editsOf('task', changes);
  const itemEdits = editsOf('checklistItem', changes);
  if (access.premium || taskEdits.length + itemEdits.length === 0) {
    return false;
  }
  const {lockedIds} = projectAllowance(await read.all('project'), access);
  // A project that is being deleted lets go of its tasks.
  changes
    .filter(({kind, set}) => kind === 'project' && set.deleted)
    .forEach(({id}) => lockedIds.delete(id));
  if (lockedIds.size === 0) {
    return false;
  }

  const items = await read.selectIn(
    'checklistItem',
    'id',
    itemEdits.map(({id}) => id),
  );
  const parentIds = [
    ...items.map(item => item.taskId),
    ...itemEdits.flatMap(({base}) => base?.taskId ?? []),
  ];
  const stored = await read.selectIn('task', 'id', [
    ...taskEdits.map(({id}) => id),
    ...parentIds,
  ]);
  const tasks = new Map(stored.map(task => [task.id, task]));
  // An occurrence's row may be written together with its checklist's.
  for (const {kind, id, base} of changes as Change<'task'>[]) {
    if (kind === 'task' && base && !tasks.has(id)) {
      tasks.set(id, {...base, deleted: false});
    }
  }
  const isLocked = (task?: Row<'task'>) => lockedIds.has(task?.projectId ?? '');
  return (
    parentIds.some(id => isLocked(tasks.get(id))) ||
    taskEdits.some(change => {
      const task = tasks.get(change.id);
      return (
        (isLocked(task) || isLocked(changedRow(task, change))) &&
        !onlyEndsSooner(task, change)
      );
    })
  );
}
