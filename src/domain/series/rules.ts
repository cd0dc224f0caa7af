import type {IsoDate} from '../../model/basics';
import type {ChecklistItem, Task} from '../../model/task';
import {pick} from '../fields';

/** A series' rule, with the checklist that its occurrences start from. */
export interface RuleView {
  task: Task;
  checklist: ChecklistItem[];
}

/** A task's fields, in the groups that make sense only together. */
export const PARTS = {
  title: ['title'],
  notes: ['notes'],
  when: ['anchorPrayer', 'anchorMode', 'anchorPoint', 'offsetMin', 'fixedTime'],
  duration: ['durationMin'],
  priority: ['priority'],
  canPrayDuring: ['canPrayDuring'],
  reminder: ['reminderMin'],
  project: ['projectId', 'assigneeId'],
} as const satisfies Record<string, readonly (keyof Task)[]>;
export type Part = keyof typeof PARTS;
export const PART_NAMES = Object.keys(PARTS) as Part[];

/** An item has the same key in every rule and occurrence of its series. */
export const itemKey = ({id}: {id: string}) =>
  id.slice(id.lastIndexOf('/') + 1);

export const itemIdIn = (taskId: string, item: {id: string}) =>
  `${taskId}/${itemKey(item)}`;

/** Two devices can give two items the same place. */
export const inListOrder = (a: ChecklistItem, b: ChecklistItem) =>
  a.order - b.order || (a.id < b.id ? -1 : 1);

export function covers(rule: Pick<Task, 'date' | 'untilDate'>, date: IsoDate) {
  return (
    date >= rule.date && (rule.untilDate === null || date <= rule.untilDate)
  );
}

/** Takes each part, and each checklist item, from the rule that edited it last. */
function merge(latest: RuleView, others: readonly RuleView[]): RuleView {
  const all = [latest, ...others];
  const editedAt: Record<string, number> = {};
  function winner(name: string) {
    const stamp = ({task}: RuleView) => task.editedAt?.[name] ?? 0;
    const won = all.reduce((a, b) => (stamp(b) > stamp(a) ? b : a));
    editedAt[name] = stamp(won);
    return won;
  }
  const fields = PART_NAMES.map(part => pick(winner(part).task, PARTS[part]));
  const {repeat, date} = winner('repeat').task;
  const keys = new Set(all.flatMap(rule => rule.checklist.map(itemKey)));
  const checklist = [...keys].flatMap(key =>
    winner(key).checklist.filter(item => itemKey(item) === key),
  );
  return {
    task: Object.assign({}, latest.task, ...fields, {repeat, date, editedAt}),
    checklist: checklist.sort(inListOrder),
  };
}

const latestFirst = ({task: a}: RuleView, {task: b}: RuleView) =>
  a.date + a.id < b.date + b.id ? 1 : -1;

/**
 * The rule of one series that holds on a date. Its rules follow one another,
 * and overlap only where two devices edited the series without seeing each
 * other. Every device merges those in the same way.
 */
export function ruleAt(
  rules: readonly RuleView[],
  date: IsoDate,
): RuleView | undefined {
  const [latest, ...others] = rules
    .filter(rule => covers(rule.task, date))
    .sort(latestFirst);
  return latest && others.length > 0 ? merge(latest, others) : latest;
}
