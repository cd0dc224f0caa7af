import type {IsoDate} from '../../model/basics';
import {create, type Change} from '../../model/change';
import type {TaskDraft} from '../../model/editorState';
import type {Repeat} from '../../model/repeat';
import type {Task, Timing} from '../../model/task';
import {updateChecklist, updateTask} from '../tasks/taskChanges';
import {addDays} from '../time/dates';
import {ON_ITS_OWN, endSeries, type OwnDays} from './endSeries';
import {
  movedRepeat,
  samePace,
  sameRepeat,
  startAfterMove,
  startOf,
} from './pattern';
import {occurrenceOf, occursOn, type TaskView} from './recurrence';
import {
  createRule,
  endRulesBefore,
  revisedRules,
  stretchesFrom,
  type Rescheduling,
} from './ruleChanges';
import {PARTS, ruleAt, type RuleView} from './rules';
import {isSettled, type Edit, type Series, type Slot} from './series';
import {keepRulePlans, slotChanges} from './slotChanges';

export function saveOne({view, after, draft, today}: Edit): Change[] {
  return [
    ...(view ? updateTask(view, after, today) : [create('task', after)]),
    ...updateChecklist(after.id, view?.checklist ?? [], draft.checklist),
  ];
}

/** Whether two tasks would start at the same time on any day that they share. */
export const startTogether = (a: Timing, b: Timing) =>
  a.anchorMode === 'fixed'
    ? b.anchorMode === 'fixed' && a.fixedTime === b.fixedTime
    : a.anchorMode !== 'window' &&
      PARTS.when.every(field => a[field] === b[field]);

/**
 * Whether an occurrence that is moved to another day of its series replaces
 * that day's: an untouched one, which would start at the very same time.
 */
export const takesPlaceOf = (moved: Task, {task, stored}: TaskView) =>
  !stored &&
  task.id !== moved.id &&
  task.seriesId === moved.seriesId &&
  task.date === moved.date &&
  startTogether(task, moved);

/** Such a change cannot be made to one occurrence alone. */
export const changesSchedule = (draft: TaskDraft, opened: TaskDraft) =>
  !sameRepeat(draft.repeat, opened.repeat) ||
  draft.untilDate !== opened.untilDate;

export const endsSeries = (draft: TaskDraft, opened: TaskDraft) =>
  opened.repeat !== null && draft.repeat === null;

/** How a series goes on from an occurrence. With no repeat, it has ended. */
export function scheduleAt(rules: readonly RuleView[], date: IsoDate) {
  const stretches = stretchesFrom(rules, date);
  return {
    repeat: stretches[0]?.rule.task.repeat ?? null,
    untilDate: stretches.at(-1)?.until ?? null,
  };
}

function shownBy(rules: readonly RuleView[], hijriShift: number) {
  return (date: IsoDate) => {
    const rule = ruleAt(rules, date);
    return rule && occursOn(rule.task, date, hijriShift)
      ? occurrenceOf(rule.task, rule.checklist, date)
      : null;
  };
}

/** "Once": the series ends, and the occurrence on screen is a task of its own. */
export function saveAsLast(
  edit: Edit,
  opened: Slot,
  series: Series,
  ownDays: OwnDays,
): Change[] {
  const {after, today, hijriShift} = edit;
  const cut = addDays(opened.task.date, 1);
  const was = shownBy(series.rules, hijriShift);
  return [
    ...keepRulePlans({series, cut, today, was, is: () => null}),
    ...endSeries(series, opened.task, ownDays),
    ...(isSettled(opened)
      ? []
      : saveOne({...edit, after: {...after, ...ON_ITS_OWN}})),
  ];
}

function reschedulingOf(
  {draft, opened}: Edit,
  {task, slot}: Slot,
  current: Repeat | null,
): Rescheduling | null {
  const {repeat, date} = draft;
  if (!sameRepeat(repeat, opened.repeat)) {
    return repeat && {repeat, chosen: true, start: startOf(repeat, date)};
  }
  return current && date !== task.date
    ? {
        repeat: movedRepeat(current, slot, date),
        chosen: false,
        start: startAfterMove(current, slot, date),
      }
    : null;
}

/**
 * "This and following": makes the changes of just now from the date on screen,
 * under the same series id, so that finished and deleted days keep their slots.
 */
export function saveFollowing(
  edit: Edit,
  opened: Slot,
  series: Series,
): Change[] {
  const {after, draft, today, hijriShift, now, newId} = edit;
  const shown = opened.task.date;
  const current = scheduleAt(series.rules, shown);
  const rescheduling = reschedulingOf(edit, opened, current.repeat);
  const start = rescheduling?.start ?? shown;
  const movedTo = rescheduling
    ? startOf(rescheduling.repeat, draft.date)
    : shown;
  const cut = start < shown ? start : shown;
  const end = changesSchedule(draft, edit.opened)
    ? draft.untilDate
    : current.untilDate;
  const difference = {
    before: opened,
    after: {task: after, checklist: draft.checklist},
  };
  // A series that has ended starts again from the occurrence itself.
  const stretches = current.repeat
    ? stretchesFrom(series.rules, shown)
    : [{from: shown, until: null, rule: opened}];
  const rules = revisedRules(stretches, {
    difference,
    rescheduling,
    end: end && end < movedTo ? movedTo : end,
    now,
    newId,
  });
  return [
    ...endRulesBefore(series.rules, cut),
    ...rules.flatMap(createRule),
    ...slotChanges({
      series,
      cut,
      today,
      opened,
      difference,
      movedTo: rescheduling && draft.date !== shown ? movedTo : null,
      samePace: samePace(rescheduling?.repeat ?? null, current.repeat),
      was: shownBy(series.rules, hijriShift),
      is: shownBy(rules, hijriShift),
    }),
  ];
}
