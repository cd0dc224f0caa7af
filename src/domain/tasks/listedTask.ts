import type {ChecklistItem, Task} from '../../model/task';

/** All of a task that a row in a list shows. */
export const LISTED_FIELDS = [
  'id',
  'title',
  'date',
  'anchorPrayer',
  'anchorMode',
  'fixedTime',
  'durationMin',
  'priority',
  'later',
  'projectId',
  'assigneeId',
  'status',
  'completedAt',
  'doneAt',
  'seriesId',
] as const;

/** The part of a `TaskView` that a row in a list needs. */
export interface ListedTask {
  task: Pick<Task, (typeof LISTED_FIELDS)[number]>;
  checklist: readonly Pick<ChecklistItem, 'done'>[];
  stored: boolean;
}
