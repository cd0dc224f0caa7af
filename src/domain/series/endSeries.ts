import {patch, type Change} from '../../model/change';
import type {Task} from '../../model/task';
import {endRulesBefore} from './ruleChanges';
import {dropTask, hasOwnWork, isSettled, type Series} from './series';

/** What becomes of the days that have work of their own when their series ends. */
export type OwnDays = 'keep' | 'delete';

/** It keeps its `occurrenceDate`, and with that the slot that it came from. */
export const ON_ITS_OWN = {seriesId: null, carriesOver: true};

function openRowsAfter({rows}: Series, last: Task) {
  return rows.filter(
    row =>
      !row.deleted &&
      !isSettled(row) &&
      row.task.id !== last.id &&
      row.task.date >= last.date,
  );
}

/** The later occurrences that the user has edited or timed, in order. */
export function ownDaysAfter(series: Series, last: Task): Task[] {
  return openRowsAfter(series, last)
    .filter(row => hasOwnWork(series, row))
    .map(row => row.task)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Ends a series at the date on screen. The caller decides about `last` itself. */
export function endSeries(series: Series, last: Task, ownDays: OwnDays) {
  return [
    ...endRulesBefore(series.rules, last.date),
    ...openRowsAfter(series, last).flatMap((row): Change[] =>
      ownDays === 'keep' && hasOwnWork(series, row)
        ? [patch('task', row.task.id, ON_ITS_OWN)]
        : dropTask(row),
    ),
  ];
}
