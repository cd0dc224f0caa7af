import type {Instant, IsoDate} from '../../model/basics';
import {patch, type Change} from '../../model/change';
import type {TaskDraft} from '../../model/editorState';
import type {Task} from '../../model/task';
import type {TimeEntry} from '../../model/timeEntry';
import {EDITED_FIELDS} from '../tasks/draft';
import {deleteTask} from '../tasks/taskChanges';
import {occurrenceOf, type TaskView} from './recurrence';
import {ruleAt, type RuleView} from './rules';

/** A task with the time that was tracked on it. */
export interface TimedView extends TaskView {
  entries: TimeEntry[];
}

/** An occurrence, with the date in its series that it stands for. */
export interface Slot extends TimedView {
  slot: IsoDate;
  deleted: boolean;
}

/** What is stored of a series, as far as an edit can reach. */
export interface Series {
  id: string;
  rules: RuleView[];
  rows: Slot[];
}

/** A task before and after an edit, with what the edit needs to know. */
export interface Edit {
  view: TimedView | null;
  after: Task;
  draft: TaskDraft;
  /** The draft as the editor opened it. */
  opened: TaskDraft;
  now: Instant;
  today: IsoDate;
  hijriShift: number;
  newId(): string;
}

/** A finished occurrence, or one that has left its series. No series edit reaches it. */
export const isSettled = ({task}: TaskView) =>
  task.status === 'done' || task.seriesId === null;

/** An occurrence as it would be without edits of its own. */
export function unedited({rules}: Series, {slot}: Slot): TaskView | undefined {
  const rule = ruleAt(rules, slot);
  return rule && occurrenceOf(rule.task, rule.checklist, slot);
}

const listOf = ({checklist}: TaskView) =>
  JSON.stringify(checklist.map(({text, done}) => [text, done]));

export const looksLike = (a: TaskView, b: TaskView) =>
  EDITED_FIELDS.every(field => a.task[field] === b.task[field]) &&
  listOf(a) === listOf(b);

/** Whether the user has edited, moved or timed this occurrence, or ticked its items. */
export function hasOwnWork(series: Series, row: Slot): boolean {
  const plain = unedited(series, row);
  return row.entries.length > 0 || !plain || !looksLike(row, plain);
}

/** Deletes a task. Its tracked time stays, under its title. */
export function dropTask(view: TimedView): Change[] {
  const keptTitle = view.task.title;
  return [
    ...deleteTask(view),
    ...view.entries.map(entry => patch('timeEntry', entry.id, {keptTitle})),
  ];
}

export const handOverTime = ({entries}: TimedView, taskId: string) =>
  entries.map(entry => patch('timeEntry', entry.id, {taskId}));
