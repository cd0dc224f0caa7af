import type {Instant, IsoDate, Locale} from '../../model/basics';
import type {EditorState, TaskDraft} from '../../model/editorState';
import {LAST, type Repeat} from '../../model/repeat';
import {dayAt, type Almanac} from '../prayer/prayerDay';
import {
  readQuickEntry,
  type QuickEntryContext,
  type QuickFields,
  type QuickPart,
  type QuickRefusal,
} from '../quickEntry/readQuickEntry';
import {movedRepeat, repeatOn, startOf} from '../series/pattern';
import {clockAt, dateAt} from '../time/zones';
import {nextDateAhead} from './draft';
import {atTime} from './timing';

/** Far past the title's limit, even with every part of the syntax. */
export const LONGEST_READ = 1000;

export interface ReadingContext {
  almanac: Almanac;
  now: Instant;
  locale: Locale;
  projects: QuickEntryContext['projects'];
  appointmentReminderMin: number | null;
}

/** The draft with the title's short syntax applied. */
export interface Reading {
  draft: TaskDraft;
  parts: QuickPart[];
  /** Phrases that were meant as fields, but that no task can hold. */
  refused: QuickRefusal[];
}

const UNITS = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
} as const;

function repeatOf(fields: QuickFields, date: IsoDate): Repeat | null {
  const {recurrence, interval = 1, weekdays, nth, monthDay} = fields;
  if (!recurrence) {
    return null;
  }
  const repeat = {
    ...repeatOn(nth ? 'monthByWeekday' : UNITS[recurrence], date),
    interval,
    ramadanOnly: fields.ramadanOnly ?? false,
  };
  switch (repeat.unit) {
    case 'week':
      return {...repeat, weekdays: weekdays ?? repeat.weekdays};
    case 'month':
      return {...repeat, day: monthDay ?? repeat.day};
    case 'monthByWeekday':
      return {...repeat, nth: nth === LAST ? LAST : repeat.nth};
    case 'day':
    case 'year':
      return repeat;
  }
}

/** A repeat that was taken from a date, as "Weekly" is, goes with that date. */
export function followingDate(
  {repeat, date}: Pick<TaskDraft, 'repeat' | 'date'>,
  to: IsoDate,
): Repeat | null {
  const several = repeat?.unit === 'week' && repeat.weekdays.length > 1;
  return repeat && !several && startOf(repeat, date) === date
    ? movedRepeat(repeat, date, to)
    : repeat;
}

/** The fields that a part decides besides those that it names. */
const ALSO_SET: Record<string, (keyof TaskDraft)[]> = {
  recurrence: ['repeat', 'untilDate', 'later'],
  anchorMode: ['anchorPoint', 'later'],
  date: ['later', 'repeat'],
  later: ['date', 'repeat'],
};

/** The fields of a draft that these parts decide. */
export const fieldsSetBy = (parts: readonly QuickPart[]): string[] =>
  parts
    .flatMap(part => Object.keys(part.fields))
    .flatMap(field => [field, ...(ALSO_SET[field] ?? [])]);

/** A time that is typed without a date means its next coming. */
function impliedDate(
  preset: TaskDraft,
  read: TaskDraft,
  almanac: Almanac,
  now: Instant,
): IsoDate {
  if (preset.date === dayAt(almanac, now).date) {
    return nextDateAhead(read, {almanac, now});
  }
  return read.anchorMode === 'fixed' && read.fixedTime
    ? atTime(preset, read.fixedTime, almanac).date
    : read.date;
}

/**
 * Only a new task's title is read: a saved one is text for good, and pasted
 * lines are read one by one.
 */
export function readEditor(
  state: EditorState,
  {almanac, locale, projects, ...context}: ReadingContext,
): Reading {
  const {draft, isNew, ignored, pasted} = state;
  if (!isNew || pasted.length > 0 || draft.title.length > LONGEST_READ) {
    return {draft, parts: [], refused: []};
  }
  const now = state.typedAt ?? context.now;
  const {date: today, timeZone} = dayAt(almanac, now);
  const {parts, refused, ...fields} = readQuickEntry(draft.title, {
    today,
    calendarToday: dateAt(now, timeZone),
    clock: clockAt(now, timeZone),
    durationMin: draft.durationMin,
    locale,
    projects,
    ignore: ignored,
  });
  const planned = fields.date ?? fields.anchorMode ?? fields.recurrence;
  const read: TaskDraft = {
    ...draft,
    ...(fields.anchorMode && {anchorPoint: 'adhan'}),
    ...(planned && {later: false}),
    ...Object.fromEntries(
      Object.entries(fields).filter(([field]) => field in draft),
    ),
  };
  const date =
    fields.anchorMode && !fields.date
      ? impliedDate(draft, read, almanac, now)
      : read.date;
  const repeat = repeatOf(fields, date) ?? followingDate(draft, date);
  const usualReminder =
    read.anchorMode === 'fixed' ? context.appointmentReminderMin : null;
  const reminderMin = state.remindsByDefault
    ? (fields.reminderMin ?? usualReminder)
    : read.reminderMin;
  return {
    draft: {...read, date, reminderMin, repeat: read.later ? null : repeat},
    parts,
    refused,
  };
}

/** Marks the title's parts as text, so that only what is added is read. */
export function keepTitleAsText(
  state: EditorState,
  context: ReadingContext,
  found = (reading: Reading): {text: string}[] => [
    ...reading.parts,
    ...reading.refused,
  ],
): EditorState {
  const fresh = found(readEditor(state, context))
    .map(part => part.text)
    .filter(text => !state.ignored.includes(text));
  const ignored = [...state.ignored, ...fresh];
  return fresh.length > 0
    ? keepTitleAsText({...state, ignored}, context, found)
    : state;
}

/** Moves the syntax out of the title and into the fields. */
export function settleSyntax(
  state: EditorState,
  context: ReadingContext,
): EditorState {
  const {draft, parts} = readEditor(state, context);
  const remindsByDefault =
    state.remindsByDefault && !fieldsSetBy(parts).includes('reminderMin');
  return keepTitleAsText(
    {...state, draft, remindsByDefault},
    context,
    reading => reading.parts,
  );
}

/**
 * Moves the title's clock on to now. What was typed on an earlier day keeps
 * the dates that it meant then, and a task for "today" stays for today.
 */
export function atPresent(
  state: EditorState,
  context: ReadingContext,
): EditorState {
  const {almanac, now} = context;
  // Drafts of version 1 do not say when they were typed.
  const typedAt =
    state.typedAt ??
    Math.min(now, almanac(state.opened.date).windows.dhuhr.adhan);
  const [then, present] = [dayAt(almanac, typedAt), dayAt(almanac, now)];
  const sameDay =
    then.date === present.date &&
    dateAt(typedAt, then.timeZone) === dateAt(now, present.timeZone);
  if (sameDay || !state.isNew) {
    return {...state, typedAt: now};
  }
  const old = {...state, typedAt};
  const dated = readEditor(old, context).parts.some(part => part.fields.date);
  const settled = dated ? settleSyntax(old, context) : old;
  const date =
    !dated && settled.draft.date === then.date
      ? present.date
      : settled.draft.date;
  return {...settled, typedAt: now, draft: {...settled.draft, date}};
}
