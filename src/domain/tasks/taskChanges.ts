import type {Instant, IsoDate} from '../../model/basics';
import {create, patch, remove, upsert, type Change} from '../../model/change';
import type {Row} from '../../model/entities';
import type {ChecklistItem, Task} from '../../model/task';
import {differences, pick} from '../fields';
import type {TaskView} from '../series/recurrence';
import {TIMING_FIELDS, type DraftItem} from './draft';

/** Edits a task. An occurrence gets its row, and its checklist's, first. */
export function changeTask(
  {task, checklist, stored}: TaskView,
  set: Partial<Row<'task'>>,
): Change[] {
  if (stored) {
    return [patch('task', task.id, set)];
  }
  return [
    upsert('task', task, set),
    ...checklist.map(item => upsert('checklistItem', item, {})),
  ];
}

export function completeTask(
  view: TaskView,
  now: Instant,
  userId: string | null,
): Change[] {
  return changeTask(view, {
    status: 'done',
    completedAt: now,
    completedBy: userId,
  });
}

export const REOPENED = {
  status: 'open',
  completedAt: null,
  doneAt: null,
  completedBy: null,
} as const;

/** The change that puts back the fields which `set` is about to overwrite. */
export const undoOf = (task: Task, set: Partial<Task>): Change =>
  patch('task', task.id, pick(task, Object.keys(set) as (keyof Task)[]));

/** Records the plan of a day that has begun, before it is changed. */
export function keepPastPlan(
  before: Task,
  after: Task | null,
  today: IsoDate,
): Change[] {
  const timing = pick(before, TIMING_FIELDS);
  const replanned =
    !after ||
    after.later ||
    TIMING_FIELDS.some(key => timing[key] !== after[key]);
  const plan = {
    id: `${before.id}#${before.date}`,
    taskId: before.id,
    ...timing,
  };
  return replanned && !before.later && before.date <= today
    ? [upsert('pastPlan', plan, {})]
    : [];
}

/** Stores only what differs, so that another device's edits survive. */
export function updateTask(
  view: TaskView,
  after: Task,
  today: IsoDate,
): Change[] {
  return [
    ...changeTask(view, differences(view.task, after)),
    ...keepPastPlan(view.task, after, today),
  ];
}

export function updateChecklist(
  taskId: string,
  before: readonly ChecklistItem[],
  after: readonly DraftItem[],
): Change[] {
  const old = new Map(before.map(item => [item.id, item]));
  const kept = new Set(after.map(item => item.id));
  const edits = after.flatMap(({id, text, done}, order) => {
    const item = {id, taskId, text, done, order};
    const previous = old.get(id);
    if (!previous) {
      return [create('checklistItem', item)];
    }
    const set = differences(previous, item);
    return Object.keys(set).length > 0 ? [patch('checklistItem', id, set)] : [];
  });
  const dropped = before.filter(item => !kept.has(item.id));
  return [...edits, ...dropped.map(item => remove('checklistItem', item.id))];
}

/** A deleted occurrence keeps a row, so that its rule does not bring it back. */
export function deleteTask({task, checklist, stored}: TaskView): Change[] {
  const items = stored ? checklist : [];
  return [
    upsert('task', task, {deleted: true}),
    ...items.map(item => remove('checklistItem', item.id)),
  ];
}
