import type {EditorState, TaskDraft} from '../../model/editorState';
import {
  TASK_LIMITS,
  checklistItemSchema,
  taskSchema,
  type Task,
} from '../../model/task';
import {pick} from '../fields';
import {
  readQuickEntry,
  type QuickEntryContext,
  type QuickPart,
} from '../quickEntry/readQuickEntry';
import {repeatOn} from '../series/pattern';
import {nextDateAhead, type EditContext} from './draft';

/** Far past the title's limit, even with every part of the syntax. */
const LONGEST_READ = 1000;

export function openEditor(
  id: string,
  isNew: boolean,
  opened: TaskDraft,
  openedAt: number | null = null,
): EditorState {
  const invalid = {offsetMin: null, durationMin: null};
  return {
    id,
    isNew,
    openedAt,
    opened,
    draft: opened,
    ignored: [],
    nextItem: '',
    invalid,
  };
}

export const RECURRENCES = ['none', 'daily', 'weekly'] as const;

const UNITS = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
} as const;

export const usualRepeat = (word: keyof typeof UNITS | 'none', date: string) =>
  word === 'none' ? null : repeatOn(UNITS[word], date);

type ReadingContext = QuickEntryContext & {moment?: EditContext};

/** The draft with the title's short syntax applied. */
export interface Reading {
  draft: TaskDraft;
  parts: QuickPart[];
}

/** Only a new task's title is read: a saved one is text for good. */
export function readEditor(
  {draft, isNew, ignored}: EditorState,
  context: ReadingContext,
): Reading {
  if (!isNew || draft.title.length > LONGEST_READ) {
    return {draft, parts: []};
  }
  const {parts, recurrence, ...fields} = readQuickEntry(draft.title, {
    ...context,
    ignore: ignored,
  });
  const read = {...draft, ...fields};
  // "Suhoor at 3am", typed in the evening, means the coming night.
  const dateIsOpen =
    fields.anchorMode && !fields.date && draft.date === context.today;
  const date =
    dateIsOpen && context.moment
      ? nextDateAhead(read, context.moment)
      : read.date;
  const repeat = recurrence ? usualRepeat(recurrence, date) : read.repeat;
  return {draft: {...read, date, repeat}, parts};
}

/** Marks all of the title as text, so that only what is added is read. */
export function keepTitleAsText(
  state: EditorState,
  context: ReadingContext,
): EditorState {
  const found = readEditor(state, context).parts.map(part => part.text);
  const fresh = found.filter(text => !state.ignored.includes(text));
  return fresh.length > 0
    ? keepTitleAsText(
        {...state, ignored: [...state.ignored, ...fresh]},
        context,
      )
    : state;
}

const fieldsOf = (parts: readonly QuickPart[]) =>
  parts
    .flatMap(part => Object.keys(part.fields))
    .map(field => (field === 'recurrence' ? 'repeat' : field));

/**
 * Sets fields by hand. If the title's syntax sets one of them too, the syntax
 * moves out of the title into the fields first, so the two never disagree.
 */
export function changeFields(
  state: EditorState,
  change: Partial<TaskDraft>,
  context: ReadingContext,
): EditorState {
  const reading = readEditor(state, context);
  let {invalid} = state;
  if ('offsetMin' in change || 'anchorMode' in change) {
    invalid = {...invalid, offsetMin: null};
  }
  if ('durationMin' in change) {
    invalid = {...invalid, durationMin: null};
  }
  const leavesProject =
    'projectId' in change && change.projectId !== reading.draft.projectId;
  const fields = {...(leavesProject && {assigneeId: null}), ...change};
  const implied = reading.draft.date === state.draft.date ? [] : ['date'];
  return [...fieldsOf(reading.parts), ...implied].some(field => field in change)
    ? keepTitleAsText(
        {...state, invalid, draft: {...reading.draft, ...fields}},
        context,
      )
    : {...state, invalid, draft: {...state.draft, ...fields}};
}

export const REUSED_FIELDS = [
  'anchorPrayer',
  'anchorMode',
  'offsetMin',
  'fixedTime',
  'durationMin',
  'projectId',
] as const;

/** Takes over an earlier task's title and habits. Typed syntax still wins. */
export function reuseTask(
  state: EditorState,
  earlier: Task,
  context: ReadingContext,
): EditorState {
  const {parts} = readEditor(state, context);
  const typed = Object.assign({}, ...parts.map(part => part.fields));
  const draft = {
    ...state.draft,
    ...pick(earlier, REUSED_FIELDS),
    ...typed,
    title: earlier.title,
  };
  return keepTitleAsText({...state, draft}, context);
}

/** The draft as Save stores it, with the half-typed item and no blank ones. */
export function finishDraft(
  draft: TaskDraft,
  nextItem: string,
  newId: () => string,
): TaskDraft {
  const items = nextItem.trim()
    ? [...draft.checklist, {id: newId(), text: nextItem, done: false}]
    : draft.checklist;
  const checklist = items
    .map(item => ({...item, text: item.text.trim()}))
    .filter(item => item.text);
  return {...draft, checklist};
}

const sameValues = (a: TaskDraft, b: TaskDraft) =>
  (Object.keys(a) as (keyof TaskDraft)[]).every(
    key =>
      a[key] === b[key] || JSON.stringify(a[key]) === JSON.stringify(b[key]),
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

export type FieldName =
  'title' | 'offsetMin' | 'durationMin' | 'checklist' | 'notes';

export const isItemTooLong = (text: string) =>
  text.trim() !== '' &&
  !checklistItemSchema.shape.text.safeParse(text.trim()).success;

/** The fields that keep a draft from being saved, in the form's order. */
export function faultyFields(
  draft: TaskDraft,
  {invalid, nextItem}: EditorState,
): FieldName[] {
  const texts = [
    ...draft.checklist.map(item => item.text),
    ...nextItem.split('\n'),
  ].filter(text => text.trim());
  const faults: Record<FieldName, boolean> = {
    title: !taskSchema.shape.title.safeParse(draft.title).success,
    offsetMin: draft.anchorMode === 'offset' && invalid.offsetMin !== null,
    durationMin: invalid.durationMin !== null,
    checklist:
      texts.length > TASK_LIMITS.checklistItems || texts.some(isItemTooLong),
    notes: !taskSchema.shape.notes.safeParse(draft.notes).success,
  };
  return (Object.keys(faults) as FieldName[]).filter(name => faults[name]);
}
