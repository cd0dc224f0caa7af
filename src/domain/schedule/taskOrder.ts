import {PRIORITIES, type Task} from '../../model/task';
import type {TaskView} from '../series/recurrence';

/** The highest first. */
export const byPriority = (a: Task, b: Task) =>
  PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority);

/** The oldest first. */
export const byAge = (a: Task, b: Task) =>
  a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

export const byPriorityThenAge = ({task: a}: TaskView, {task: b}: TaskView) =>
  byPriority(a, b) || byAge(a, b);

/** Tasks that joined a running window line up behind those that were in it. */
export const byTurn = (a: TaskView, b: TaskView) =>
  (a.task.notBefore ?? 0) - (b.task.notBefore ?? 0) || byPriorityThenAge(a, b);
