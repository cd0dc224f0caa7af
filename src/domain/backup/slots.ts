import type {Row} from '../../model/entities';
import {isRule, parseOccurrenceId} from '../series/recurrence';

/** Whether a task can bear on `slotHolders`, so that the others need not be kept. */
export const mayHoldSlots = (task: Pick<Row<'task'>, 'deleted' | 'repeat'>) =>
  task.deleted || isRule(task);

/** The deleted occurrences that a rule would otherwise bring back. */
export function slotHolders<Task extends Row<'task'>>(tasks: readonly Task[]) {
  const rules = tasks.filter(task => !task.deleted && isRule(task));
  const series = new Set(rules.map(rule => rule.seriesId ?? rule.id));
  return tasks.filter(
    ({id, deleted}) =>
      deleted && series.has(parseOccurrenceId(id)?.seriesId ?? ''),
  );
}
