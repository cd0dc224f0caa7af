import type {IsoDate} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {Repeat} from '../../model/repeat';
import type {Task} from '../../model/task';
import {isWeeklyOrRarer} from '../series/pattern';
import {
  checklistsByTask,
  datesFrom,
  isRule,
  occurrenceAt,
  occurrenceId,
  storedView,
  type TaskView,
} from '../series/recurrence';
import {addDays} from '../time/dates';

export const LONGEST_CARRY_DAYS = 366;

/** The most days that can lie between two of a unit's dates. */
const UNIT_DAYS: Record<Repeat['unit'], number> = {
  day: 1,
  week: 7,
  month: 31,
  monthByWeekday: 35,
  year: 366,
};

/** The rule's latest date up to today, if it is recent enough to carry over. */
function lastDate(rule: Task, today: IsoDate, hijriShift: number) {
  let last: IsoDate | null = null;
  if (rule.repeat && isWeeklyOrRarer(rule.repeat)) {
    const days = Math.min(
      LONGEST_CARRY_DAYS,
      UNIT_DAYS[rule.repeat.unit] * rule.repeat.interval,
    );
    for (const date of datesFrom(
      {
        ...rule,
        untilDate:
          rule.untilDate && rule.untilDate < today ? rule.untilDate : today,
      },
      addDays(today, -days),
      hijriShift,
    )) {
      last = date;
    }
  }
  return last;
}

/** For each series that repeats weekly or less often, its latest date up to today. */
export function lastSlots(
  rules: readonly Task[],
  today: IsoDate,
  hijriShift: number,
) {
  const slots = new Map<string, IsoDate>();
  for (const rule of rules) {
    const seriesId = rule.seriesId ?? rule.id;
    const date = lastDate(rule, today, hijriShift);
    if (date && date > (slots.get(seriesId) ?? '')) {
      slots.set(seriesId, date);
    }
  }
  return slots;
}

/** Those dates' occurrences, in whatever state. The next one replaces each. */
export function missedOccurrences(
  rows: Rows<'task' | 'checklistItem'>,
  today: IsoDate,
  hijriShift: number,
): TaskView[] {
  const checklists = checklistsByTask(rows.checklistItem);
  const byId = new Map(rows.task.map(task => [task.id, task]));
  const rules = rows.task.filter(task => !task.deleted && isRule(task));
  const series = new Map<string, TaskView[]>();
  for (const rule of rules) {
    const id = rule.seriesId ?? rule.id;
    series.set(id, [...(series.get(id) ?? []), storedView(rule, checklists)]);
  }

  return [...lastSlots(rules, today, hijriShift)].flatMap(
    ([seriesId, date]) => {
      const row = byId.get(occurrenceId(seriesId, date));
      if (row) {
        return row.deleted ? [] : [storedView(row, checklists)];
      }
      return occurrenceAt(series.get(seriesId) ?? [], date) ?? [];
    },
  );
}
