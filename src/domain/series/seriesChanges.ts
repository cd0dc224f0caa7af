import type {IsoDate} from '../../model/basics';
import {create, patch, remove, type Change} from '../../model/change';
import type {TaskDraft} from '../../model/editorState';
import type {Task} from '../../model/task';
import type {TimeEntry} from '../../model/timeEntry';
import {differences, pick} from '../fields';
import {occurrenceOf, occursOn, ruleOn, type TaskView} from './recurrence';
import {addDays, dateRange} from '../time/dates';
import {EDITED_FIELDS, type DraftItem} from '../tasks/draft';
import {
  changeTask,
  deleteTask,
  keepPastPlan,
  updateChecklist,
  updateTask,
} from '../tasks/taskChanges';

/** What is stored of the series that an occurrence belongs to. */
export interface Series {
  rules: Task[];
  /** The stored occurrences after this one that are still open. */
  following: TaskView[];
  /** The dates whose occurrences have a row. */
  storedDates: Set<IsoDate>;
}

/** A task before and after an edit, with what the edit needs to know. */
export interface Edit {
  view: TaskView | null;
  after: Task;
  draft: TaskDraft;
  entries: TimeEntry[];
  today: IsoDate;
  newId(): string;
}

function newRule(
  {after, draft, newId}: Edit,
  placing: Pick<Task, 'id' | 'seriesId' | 'date' | 'untilDate'>,
) {
  const rule: Task = {
    ...after,
    ...placing,
    repeat: draft.repeat,
    status: 'open',
    completedAt: null,
    completedBy: null,
    occurrenceDate: null,
    carriesOver: false,
  };
  const checklist = draft.checklist.map(({text}, order) => ({
    id: newId(),
    taskId: rule.id,
    text,
    done: false,
    order,
  }));
  const changes = [
    create('task', rule),
    ...checklist.map(item => create('checklistItem', item)),
  ];
  return {
    rule,
    changes,
    on: (date: IsoDate) => occurrenceOf(rule, checklist, date),
  };
}

/** Gives a new rule's occurrence the ticks that the draft has. */
function carryTicks(
  view: TaskView,
  ticked: readonly DraftItem[],
  set: Partial<Task> = {},
): Change[] {
  const ticks = view.checklist.filter((_, at) => ticked[at]?.done);
  return [
    ...changeTask(view, set),
    ...ticks.map(item => patch('checklistItem', item.id, {done: true})),
  ];
}

const hasTicks = ({checklist}: TaskDraft) => checklist.some(item => item.done);

/** A one-off task that becomes a series hands its state to the first date. */
export function startSeries(edit: Edit): Change[] {
  const {view, after, draft, entries, today} = edit;
  const id = edit.newId();
  const {changes, on} = newRule(edit, {
    id,
    seriesId: id,
    date: after.date,
    untilDate: null,
  });
  const first = on(after.date);
  const {status, completedAt, completedBy} = after;
  const state = differences(first.task, {status, completedAt, completedBy});
  const hasState = status === 'done' || hasTicks(draft) || entries.length > 0;
  const handed = view && {...view.task, id: first.task.id};
  return [
    ...changes,
    ...(view ? deleteTask(view) : []),
    ...(handed ? keepPastPlan(handed, after, today) : []),
    ...(hasState ? carryTicks(first, draft.checklist, state) : []),
    ...entries.map(entry =>
      patch('timeEntry', entry.id, {taskId: first.task.id}),
    ),
  ];
}

function endRulesBefore(rules: readonly Task[], cut: IsoDate): Change[] {
  return rules
    .filter(rule => rule.untilDate === null || rule.untilDate >= cut)
    .map(rule =>
      rule.date >= cut
        ? remove('task', rule.id)
        : patch('task', rule.id, {untilDate: addDays(cut, -1)}),
    );
}

/** Records the plans that a new rule replaces on days that have begun. */
function keepRulePlans(
  series: Series,
  cut: IsoDate,
  today: IsoDate,
  next: Task | null,
): Change[] {
  return dateRange(cut, today).flatMap(date => {
    const rule = ruleOn(series.rules, date);
    if (!rule || series.storedDates.has(date)) {
      return [];
    }
    const after = next && occursOn(next, date) ? {...next, date} : null;
    return keepPastPlan(occurrenceOf(rule, [], date).task, after, today);
  });
}

const textsOf = (items: readonly DraftItem[]) =>
  JSON.stringify(items.map(item => item.text));

/** Passes the edit on to a later occurrence, which keeps its own edits. */
function passOn(edit: Edit, before: TaskView, later: TaskView): Change[] {
  const {after, draft, today} = edit;
  const changed = differences(before.task, pick(after, EDITED_FIELDS));
  const edited = {...later.task, ...changed, date: later.task.date};
  const changes = updateTask(later, edited, today);
  if (textsOf(before.checklist) === textsOf(draft.checklist)) {
    return changes;
  }
  const unused = [...later.checklist];
  const items = draft.checklist.map(({text}) => {
    const at = unused.findIndex(item => item.text === text);
    const [same] = at < 0 ? [] : unused.splice(at, 1);
    return same ?? {id: edit.newId(), text, done: false};
  });
  return [
    ...changes,
    ...updateChecklist(later.task.id, later.checklist, items),
  ];
}

export function saveOne({view, after, draft, today}: Edit): Change[] {
  return [
    ...(view ? updateTask(view, after, today) : [create('task', after)]),
    ...updateChecklist(after.id, view?.checklist ?? [], draft.checklist),
  ];
}

export function deleteFollowing(view: TaskView, series: Series): Change[] {
  return [
    ...endRulesBefore(series.rules, view.task.occurrenceDate ?? view.task.date),
    ...[view, ...series.following]
      .filter(each => each.stored)
      .flatMap(deleteTask),
  ];
}

/**
 * Ends the series' rules and starts a new one under the same series id, so
 * that finished and deleted occurrences keep their dates.
 */
export function saveFollowing(
  edit: Edit,
  view: TaskView,
  series: Series,
): Change[] {
  const {after, draft, today} = edit;
  const slot = view.task.occurrenceDate ?? view.task.date;
  if (draft.repeat === null) {
    const alone = {
      ...after,
      seriesId: null,
      occurrenceDate: null,
      carriesOver: true,
    };
    return [
      ...keepRulePlans(series, addDays(slot, 1), today, null),
      ...endRulesBefore(series.rules, slot),
      ...series.following.flatMap(deleteTask),
      ...saveOne({...edit, after: alone}),
    ];
  }

  const date = after.date === view.task.date ? slot : after.date;
  const cut = date < slot ? date : slot;
  const lastDate = series.rules.at(-1)?.untilDate ?? null;
  const untilDate = lastDate !== null && lastDate < date ? date : lastDate;
  const seriesId = after.seriesId ?? after.id;
  const {rule, changes, on} = newRule(edit, {
    id: edit.newId(),
    seriesId,
    date,
    untilDate,
  });

  function thisOne(): Change[] {
    const stays = occursOn(rule, slot);
    if (!view.stored) {
      const target = stays ? slot : date;
      const carries = hasTicks(draft) && !series.storedDates.has(target);
      return carries ? carryTicks(on(target), draft.checklist) : [];
    }
    const hasHistory = after.status === 'done' || edit.entries.length > 0;
    const {date: ownDate, carriesOver} = view.task;
    return stays || hasHistory
      ? saveOne({...edit, after: {...after, date: ownDate, carriesOver}})
      : deleteTask(view);
  }

  return [
    ...keepRulePlans(series, cut, today, rule),
    ...endRulesBefore(series.rules, cut),
    ...changes,
    ...thisOne(),
    ...series.following.flatMap(later => passOn(edit, view, later)),
  ];
}
