import type {IsoDate} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {ChecklistItem, Task} from '../../model/task';
import {dateRange, weekdayOf} from '../time/dates';

/** A task as it is shown and acted on: a one-off task or an occurrence. */
export interface TaskView {
  task: Task;
  checklist: ChecklistItem[];
  /** False for an occurrence that has no row yet. */
  stored: boolean;
}

export const isRule = (task: Task) => task.repeat !== null;

export function occurrenceId(seriesId: string, date: IsoDate): string {
  return `${seriesId}@${date}`;
}

export function parseOccurrenceId(id: string) {
  const [seriesId, date] = id.split('@');
  return seriesId && date ? {seriesId, date} : null;
}

export function occursOn(rule: Task, date: IsoDate): boolean {
  const {repeat} = rule;
  return (
    repeat !== null &&
    date >= rule.date &&
    (rule.untilDate === null || date <= rule.untilDate) &&
    (repeat.unit === 'day' || repeat.weekdays.includes(weekdayOf(date)))
  );
}

/** Rules overlap only after concurrent edits; every device picks the same. */
const latestFirst = (a: Task, b: Task) =>
  a.date + a.id < b.date + b.id ? 1 : -1;

/** The rule of one series that yields a date's occurrence. */
export function ruleOn<T extends Task>(rules: readonly T[], date: IsoDate) {
  return rules.filter(rule => occursOn(rule, date)).sort(latestFirst)[0];
}

/** A rule's checklist item, as one occurrence has it. */
function itemForOccurrence(item: ChecklistItem, taskId: string): ChecklistItem {
  const {id, text, order} = item;
  return {id: `${taskId}/${id}`, taskId, text, order, done: false};
}

export function occurrenceOf(
  rule: Task,
  ruleChecklist: readonly ChecklistItem[],
  date: IsoDate,
): TaskView {
  const id = occurrenceId(rule.seriesId ?? rule.id, date);
  return {
    task: {
      ...rule,
      id,
      date,
      occurrenceDate: date,
      repeat: null,
      untilDate: null,
      carriesOver: false,
    },
    checklist: ruleChecklist.map(item => itemForOccurrence(item, id)),
    stored: false,
  };
}

export function checklistsByTask(
  items: Rows<'checklistItem'>['checklistItem'],
): Map<string, ChecklistItem[]> {
  const lists = new Map<string, ChecklistItem[]>();
  const live = items.filter(item => !item.deleted);
  for (const item of live.sort((a, b) => a.order - b.order)) {
    const list = lists.get(item.taskId) ?? [];
    list.push(item);
    lists.set(item.taskId, list);
  }
  return lists;
}

export function storedView(
  task: Task,
  checklists: ReadonlyMap<string, ChecklistItem[]>,
): TaskView {
  return {task, checklist: checklists.get(task.id) ?? [], stored: true};
}

/**
 * Every task dated `from` to `to`, with rules expanded. The rows must include
 * the deleted and moved occurrences of those dates, which hold their slots.
 */
export function tasksBetween(
  rows: Rows<'task' | 'checklistItem'>,
  from: IsoDate,
  to: IsoDate,
): TaskView[] {
  const checklists = checklistsByTask(rows.checklistItem);
  const taken = new Set(rows.task.map(task => task.id));
  const live = rows.task.filter(task => !task.deleted);
  const views: TaskView[] = live
    .filter(
      task =>
        !isRule(task) && !task.later && task.date >= from && task.date <= to,
    )
    .map(task => storedView(task, checklists));
  const dates = dateRange(from, to);
  for (const rule of live.filter(isRule).sort(latestFirst)) {
    for (const date of dates) {
      const id = occurrenceId(rule.seriesId ?? rule.id, date);
      if (!taken.has(id) && occursOn(rule, date)) {
        taken.add(id);
        views.push(occurrenceOf(rule, checklists.get(rule.id) ?? [], date));
      }
    }
  }
  return views;
}
