import {LAST_DATE, type IsoDate} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {ChecklistItem, Task} from '../../model/task';
import {addDays, dateRange} from '../time/dates';
import {isRamadan} from '../time/hijri';
import {daysToPattern, isInPattern, nextInPattern} from './pattern';
import {covers, inListOrder, itemIdIn, ruleAt, type RuleView} from './rules';

/** A task as it is shown and acted on: a one-off task or an occurrence. */
export interface TaskView {
  task: Task;
  checklist: ChecklistItem[];
  /** False for an occurrence that has no row yet. */
  stored: boolean;
}

export const isRule = (task: Pick<Task, 'repeat'>) => task.repeat !== null;

export function occurrenceId(seriesId: string, date: IsoDate): string {
  return `${seriesId}@${date}`;
}

export function parseOccurrenceId(id: string) {
  const [seriesId, date] = id.split('@');
  return seriesId && date ? {seriesId, date} : null;
}

/** The fields that decide a series' dates. */
export type Schedule = Pick<
  Task,
  'repeat' | 'date' | 'untilDate' | 'anchorMode' | 'anchorPrayer'
>;

/** A night belongs to the day after it, so tarawih starts on Ramadan's eve. */
function isInSeason(rule: Schedule, date: IsoDate, hijriShift: number) {
  const atNight = rule.anchorMode !== 'fixed' && rule.anchorPrayer === 'isha';
  return (
    !rule.repeat?.ramadanOnly ||
    isRamadan(atNight ? addDays(date, 1) : date, hijriShift)
  );
}

/** `hijriShift` is the user's setting, which says when their Ramadan is. */
export function occursOn(rule: Schedule, date: IsoDate, hijriShift = 0) {
  return (
    covers(rule, date) &&
    isInPattern(rule, date) &&
    isInSeason(rule, date, hijriShift)
  );
}

/** The rule's first date from `from` on, or null if it has none left. */
export function nextDate(rule: Schedule, from: IsoDate, hijriShift = 0) {
  const last = rule.untilDate ?? LAST_DATE;
  let date = rule.repeat && nextInPattern(rule.repeat, rule.date, from);
  while (rule.repeat && date && date <= last) {
    if (isInSeason(rule, date, hijriShift)) {
      return date;
    }
    date = nextInPattern(rule.repeat, rule.date, addDays(date, 1));
  }
  return null;
}

/** The rule's dates from `from` on, in order. */
export function* datesFrom(rule: Schedule, from: IsoDate, hijriShift = 0) {
  let date = nextDate(rule, from, hijriShift);
  while (date) {
    yield date;
    date = nextDate(rule, addDays(date, 1), hijriShift);
  }
}

export function firstDates(rule: Schedule, count: number, hijriShift = 0) {
  const dates: IsoDate[] = [];
  for (const date of datesFrom(rule, rule.date, hijriShift)) {
    if (dates.push(date) === count) {
      break;
    }
  }
  return dates;
}

function slotRule(rules: readonly RuleView[], date: IsoDate) {
  const rule = ruleAt(rules, date);
  return rule && isInPattern(rule.task, date) ? rule : undefined;
}

/**
 * What one series' rules give for a slot that has no row, in Ramadan or not: an
 * occurrence that was shown once stays reachable if the Hijri date is shifted.
 */
export function occurrenceAt(
  rules: readonly RuleView[],
  date: IsoDate,
): TaskView | null {
  const rule = slotRule(rules, date);
  return rule ? occurrenceOf(rule.task, rule.checklist, date) : null;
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
      editedAt: null,
      notBefore: date === rule.date ? rule.notBefore : null,
      carriesOver: false,
    },
    checklist: ruleChecklist.map(item => ({
      id: itemIdIn(id, item),
      taskId: id,
      text: item.text,
      order: item.order,
      done: false,
    })),
    stored: false,
  };
}

export function checklistsByTask(
  items: Rows<'checklistItem'>['checklistItem'],
): Map<string, ChecklistItem[]> {
  const lists = new Map<string, ChecklistItem[]>();
  const live = items.filter(item => !item.deleted);
  for (const item of live.sort(inListOrder)) {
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

/** Gives `visit` each date from `from` to `to` on which a series occurs. */
export function forEachSlot(
  rules: readonly RuleView[],
  {from, to}: {from: IsoDate; to: IsoDate},
  hijriShift: number,
  visit: (rule: RuleView, date: IsoDate, id: string) => void,
) {
  const series = new Map<string, RuleView[]>();
  for (const rule of rules) {
    const id = rule.task.seriesId ?? rule.task.id;
    series.set(id, [...(series.get(id) ?? []), rule]);
  }
  const dates = dateRange(from, to);
  for (const [seriesId, own] of series) {
    let at = 0;
    for (let date = dates[at]; date; date = dates[at]) {
      const rule = ruleAt(own, date);
      const wait = rule ? daysToPattern(rule.task, date) : 1;
      if (rule && wait === 0 && isInSeason(rule.task, date, hijriShift)) {
        visit(rule, date, occurrenceId(seriesId, date));
      }
      // Of several rules, another may take over on any day.
      at += own.length > 1 ? 1 : Math.max(1, wait);
    }
  }
}

/**
 * Every task dated `from` to `to`, with rules expanded. The rows must include
 * the deleted and moved occurrences of those dates, which hold their slots.
 */
export function tasksBetween(
  rows: Rows<'task' | 'checklistItem'>,
  from: IsoDate,
  to: IsoDate,
  hijriShift = 0,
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
  const rules = live.filter(isRule).map(rule => storedView(rule, checklists));
  forEachSlot(rules, {from, to}, hijriShift, (rule, date, id) => {
    if (!taken.has(id)) {
      views.push(occurrenceOf(rule.task, rule.checklist, date));
    }
  });
  return views;
}
