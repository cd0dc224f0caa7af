import {patch, type Change} from '../../model/change';
import type {Repeat} from '../../model/repeat';
import {differences, pick} from '../fields';
import {changeTask, deleteTask, keepPastPlan} from '../tasks/taskChanges';
import {startOf} from './pattern';
import {nextDate, occurrenceOf} from './recurrence';
import {createRule, ruleOf} from './ruleChanges';
import {handOverTime, type Edit} from './series';

const STATE = ['status', 'completedAt', 'completedBy', 'doneAt'] as const;

/** Saves a new series. A one-off task that becomes one hands on its state. */
export function startSeries(edit: Edit, repeat: Repeat): Change[] {
  const {view, after, draft, today} = edit;
  const id = view ? edit.newId() : after.id;
  const date = startOf(repeat, after.date);
  const rule = ruleOf(
    {task: after, checklist: draft.checklist},
    {
      id,
      seriesId: id,
      date,
      untilDate: draft.untilDate,
      repeat,
      editedAt: null,
      notBefore: date === after.date ? after.notBefore : null,
    },
  );
  // Work that has been done stays on its day, even if the series skips that.
  const worked = after.status === 'done' || Boolean(view?.entries.length);
  const first = occurrenceOf(
    rule.task,
    rule.checklist,
    worked ? after.date : (nextDate(rule.task, date, edit.hijriShift) ?? date),
  );
  const ticks = first.checklist
    .filter((_, at) => draft.checklist[at]?.done)
    .map(item => patch('checklistItem', item.id, {done: true}));
  const state = differences(first.task, pick(after, STATE));
  const firstId = first.task.id;
  return [
    ...createRule(rule),
    ...(worked || ticks.length > 0 ? changeTask(first, state) : []),
    ...ticks,
    ...(view
      ? [
          ...deleteTask(view),
          ...keepPastPlan({...view.task, id: firstId}, first.task, today),
          ...handOverTime(view, firstId),
        ]
      : []),
  ];
}
