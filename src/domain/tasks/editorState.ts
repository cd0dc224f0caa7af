import type {IsoDate} from '../../model/basics';
import type {EditorState, TaskDraft} from '../../model/editorState';
import {TASK_LIMITS, taskSchema, type Task} from '../../model/task';
import {pick} from '../fields';
import {dayAt} from '../prayer/prayerDay';
import {sameRepeat, startOf} from '../series/pattern';
import {nextDate} from '../series/recurrence';
import {changesSchedule} from '../series/saveChanges';
import {hasLineBreak, isItemTooLong, readLines} from './checklist';
import {hasOffset} from './draft';
import {
  LONGEST_READ,
  atPresent,
  fieldsSetBy,
  followingDate,
  keepTitleAsText,
  readEditor,
  settleSyntax,
  type ReadingContext,
} from './titleSyntax';

export {openEditor} from './openEditor';

/** A title is one line. Several pasted ones are kept, to be offered as tasks. */
export function typeTitle(
  state: EditorState,
  text: string,
  context: ReadingContext,
): EditorState {
  const lines = hasLineBreak(text)
    ? readLines(text).map(each => each.text)
    : [];
  const line = hasLineBreak(text) ? lines.join(' ') : text;
  const title = line.length > LONGEST_READ ? line.replace(/\s+/g, ' ') : line;
  const present = atPresent(state, context);
  // If the day has just turned, the old parts have left the title.
  const settled = present.draft.title !== state.draft.title;
  const added = title.startsWith(state.draft.title)
    ? present.draft.title + title.slice(state.draft.title.length)
    : title;
  return {
    ...present,
    pasted: state.isNew && lines.length > 1 ? lines : [],
    draft: {...present.draft, title: settled ? added : title},
  };
}

/** What a change implies for the other fields. */
function withConsequences(
  {draft, opened}: EditorState,
  change: Partial<TaskDraft>,
  today: IsoDate,
): TaskDraft {
  const next = {...draft, ...change};
  const ownRepeat = !sameRepeat(draft.repeat, opened.repeat);
  if (change.projectId !== undefined && change.projectId !== draft.projectId) {
    next.assigneeId = null;
  }
  if (change.date && ownRepeat && change.repeat === undefined) {
    next.repeat = followingDate(draft, change.date);
  }
  if (change.date || change.repeat) {
    next.later = change.later ?? false;
    // The date of a task in Later means nothing.
    next.date = change.date ?? (draft.later ? today : draft.date);
  }
  if (next.later && next.repeat && ownRepeat) {
    next.repeat = opened.repeat;
    next.untilDate = opened.untilDate;
  }
  return {...next, untilDate: next.repeat && next.untilDate};
}

/**
 * Sets fields by hand. If the title's syntax sets one of them too, the syntax
 * moves out of the title into the fields first, so the two never disagree.
 */
export function changeFields(
  state: EditorState,
  change: Partial<TaskDraft>,
  context: ReadingContext,
): EditorState {
  const {draft, parts} = readEditor(state, context);
  const implied = draft.date === state.draft.date ? [] : ['date', 'repeat'];
  const contested = [...fieldsSetBy(parts), ...implied];
  const base = contested.some(field => field in change)
    ? settleSyntax(state, context)
    : state;
  const {offsetMin, durationMin} = state.invalid;
  return {
    ...base,
    draft: withConsequences(
      base,
      change,
      dayAt(context.almanac, context.now).date,
    ),
    remindsByDefault: base.remindsByDefault && !('reminderMin' in change),
    invalid: {
      offsetMin:
        'offsetMin' in change || 'anchorMode' in change ? null : offsetMin,
      durationMin: 'durationMin' in change ? null : durationMin,
    },
  };
}

export const REUSED_FIELDS = [
  'anchorPrayer',
  'anchorMode',
  'anchorPoint',
  'offsetMin',
  'fixedTime',
  'durationMin',
  'canPrayDuring',
  'projectId',
] as const;

/** Takes over an earlier task's title and habits. Typed syntax still wins. */
export function reuseTask(
  state: EditorState,
  earlier: Task,
  context: ReadingContext,
): EditorState {
  const habits = {...state.draft, ...pick(earlier, REUSED_FIELDS)};
  const settled = settleSyntax({...state, draft: habits}, context);
  const draft = {...settled.draft, title: earlier.title};
  return keepTitleAsText({...settled, draft}, context);
}

/** The draft as Save stores it, with the half-typed item and no blank ones. */
export function finishDraft(
  draft: TaskDraft,
  nextItem: string,
  newId: () => string,
): TaskDraft {
  const added = readLines(nextItem).map(line => ({...line, id: newId()}));
  const checklist = [...draft.checklist, ...added]
    .map(item => ({...item, text: item.text.trim()}))
    .filter(item => item.text);
  return {...draft, checklist};
}

const sameValues = (a: TaskDraft, b: TaskDraft) =>
  !changesSchedule(a, b) &&
  (Object.keys(a) as (keyof TaskDraft)[]).every(
    key =>
      key === 'repeat' ||
      a[key] === b[key] ||
      JSON.stringify(a[key]) === JSON.stringify(b[key]),
  );

export function hasChanges({
  draft,
  opened,
  nextItem,
  invalid,
}: EditorState): boolean {
  const time = draft.anchorMode === 'fixed' ? draft.fixedTime : null;
  return (
    nextItem.trim() !== '' ||
    invalid.offsetMin !== null ||
    invalid.durationMin !== null ||
    !sameValues({...draft, fixedTime: time}, opened)
  );
}

/** Ticks belong to one occurrence, so they raise no question about the series. */
export function changesOnlyTicks(draft: TaskDraft, opened: TaskDraft): boolean {
  const unticked = (each: TaskDraft) => ({
    ...each,
    checklist: each.checklist.map(item => ({...item, done: false})),
  });
  return sameValues(unticked(draft), unticked(opened));
}

/** The rule that a draft's series would have. */
export const scheduleOf = <T extends Pick<TaskDraft, 'repeat' | 'date'>>(
  draft: T,
): T => ({
  ...draft,
  date: draft.repeat ? startOf(draft.repeat, draft.date) : draft.date,
});

/** Whether a repeat that was chosen just now ends before its first date. */
function hasNoDate(
  draft: TaskDraft,
  opened: TaskDraft,
  hijriShift: number,
): boolean {
  return (
    draft.repeat !== null &&
    changesSchedule(draft, opened) &&
    nextDate(scheduleOf(draft), draft.date, hijriShift) === null
  );
}

export type FieldName =
  | 'title'
  | 'offsetMin'
  | 'durationMin'
  | 'repeat'
  | 'checklistItem'
  | 'nextItem'
  | 'notes';

export const isTitleValid = (title: string) =>
  taskSchema.shape.title.safeParse(title).success;

/** The fields that keep a draft from being saved, in the form's order. */
export function faultyFields(
  draft: TaskDraft,
  {invalid, nextItem, opened}: EditorState,
  hijriShift: number,
): FieldName[] {
  const items = draft.checklist.filter(item => item.text.trim());
  const lines = readLines(nextItem);
  const faults: Record<FieldName, boolean> = {
    title: !isTitleValid(draft.title),
    offsetMin: hasOffset(draft) && invalid.offsetMin !== null,
    durationMin: invalid.durationMin !== null,
    repeat: hasNoDate(draft, opened, hijriShift),
    checklistItem: items.some(item => isItemTooLong(item.text)),
    nextItem:
      items.length + lines.length > TASK_LIMITS.checklistItems ||
      lines.some(line => isItemTooLong(line.text)),
    notes: !taskSchema.shape.notes.safeParse(draft.notes).success,
  };
  return (Object.keys(faults) as FieldName[]).filter(name => faults[name]);
}
