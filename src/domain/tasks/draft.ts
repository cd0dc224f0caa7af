import type {Instant, IsoDate, Prayer} from '../../model/basics';
import type {TaskDraft} from '../../model/editorState';
import {NEW_PLACEMENT} from '../../model/placement';
import type {Repeat} from '../../model/repeat';
import type {Task, Timing} from '../../model/task';
import {differences, pick} from '../fields';
import {keepBoth} from '../mergeText';
import {dayAt, windowAt, type Almanac} from '../prayer/prayerDay';
import {pinnedStart} from '../schedule/anchors';
import {USUAL_DURATION_MIN} from '../schedule/windowTasks';
import type {TaskView} from '../series/recurrence';
import {MINUTE, addDays} from '../time/dates';
import {instantOf} from '../time/zones';

export const TIMING_FIELDS = [
  'date',
  'anchorPrayer',
  'anchorMode',
  'anchorPoint',
  'offsetMin',
  'fixedTime',
  'durationMin',
] as const;

export const EDITED_FIELDS = [
  ...TIMING_FIELDS,
  'title',
  'notes',
  'priority',
  'later',
  'canPrayDuring',
  'reminderMin',
  'projectId',
  'assigneeId',
] as const;

export type TaskFields = Pick<Task, (typeof EDITED_FIELDS)[number]>;
export type DraftItem = TaskDraft['checklist'][number];

/** The moment of an edit. `now` is a whole minute. */
export interface EditContext {
  now: Instant;
  almanac: Almanac;
}

export function blankDraft(date: IsoDate, anchorPrayer: Prayer): TaskDraft {
  return {
    title: '',
    notes: '',
    date,
    anchorPrayer,
    anchorMode: 'window',
    anchorPoint: 'adhan',
    offsetMin: 15,
    fixedTime: null,
    durationMin: USUAL_DURATION_MIN,
    priority: 'none',
    later: false,
    canPrayDuring: false,
    reminderMin: null,
    repeat: null,
    untilDate: null,
    projectId: null,
    assigneeId: null,
    checklist: [],
  };
}

export function draftOf(
  {task, checklist}: TaskView,
  repeat: Repeat | null = null,
  untilDate: IsoDate | null = null,
): TaskDraft {
  return {
    ...pick(task, EDITED_FIELDS),
    repeat,
    untilDate,
    checklist: checklist.map(({id, text, done}) => ({id, text, done})),
  };
}

export const hasOffset = ({anchorMode}: Pick<Timing, 'anchorMode'>) =>
  anchorMode === 'before' || anchorMode === 'offset';

/** The window that a task belongs to. An appointment's is the one at its time. */
export function homeWindow(
  timing: Pick<Task, 'date' | 'anchorPrayer' | 'anchorMode' | 'fixedTime'>,
  almanac: Almanac,
) {
  const day = almanac(timing.date);
  return timing.anchorMode === 'fixed' && timing.fixedTime
    ? windowAt(almanac, instantOf(timing.date, timing.fixedTime, day.timeZone))
    : day.windows[timing.anchorPrayer];
}

/** The first date, from the task's own on, on which it is not yet over. */
export function nextDateAhead(
  timing: Timing,
  {now, almanac}: EditContext,
): IsoDate {
  const endOn = (date: IsoDate) => {
    const day = almanac(date);
    const start = pinnedStart(day, timing);
    return start === null
      ? day.windows[timing.anchorPrayer].end
      : start + timing.durationMin * MINUTE;
  };
  const eve = addDays(dayAt(almanac, now).date, -1);
  let date = timing.date < eve ? eve : timing.date;
  while (endOn(date) <= now) {
    date = addDays(date, 1);
  }
  return date;
}

/** A new, open one-off task. */
export function newTask(
  id: string,
  fields: TaskFields,
  createdAt: Instant,
): Task {
  return {
    ...NEW_PLACEMENT,
    ...fields,
    id,
    createdAt,
    repeat: null,
    status: 'open',
    completedAt: null,
    doneAt: null,
    completedBy: null,
    seriesId: null,
    occurrenceDate: null,
    untilDate: null,
    editedAt: null,
    ownTiming: null,
  };
}

/**
 * The task as it is after the edit. The preview and Save both use this, which
 * is why they agree.
 */
export function applyDraft(
  original: Task | {id: string; createdAt: Instant},
  draft: TaskFields,
  {now, almanac}: EditContext,
): Task {
  const before = 'title' in original ? original : null;
  const window = homeWindow(draft, almanac);
  const fields: TaskFields = {
    ...pick(draft, EDITED_FIELDS),
    title: draft.title.trim(),
    anchorPoint: hasOffset(draft) ? draft.anchorPoint : 'adhan',
    fixedTime: draft.anchorMode === 'fixed' ? draft.fixedTime : null,
  };
  const stays =
    before?.date === draft.date &&
    before.later === draft.later &&
    before.anchorMode === draft.anchorMode &&
    before.anchorPrayer === draft.anchorPrayer &&
    before.fixedTime === fields.fixedTime;
  if (stays) {
    return {...before, ...fields};
  }
  const running = !draft.later && now >= window.adhan && now < window.end;
  return {
    ...(before ?? newTask(original.id, fields, original.createdAt)),
    ...fields,
    anchorPrayer: window.prayer,
    ownTiming: null,
    notBefore: draft.anchorMode === 'window' && running ? now : null,
    carriesOver: !before || before.carriesOver || before.date !== draft.date,
  };
}

/**
 * The user's edits laid over the task as it is now, which a sync may have
 * changed since the editor opened.
 */
export function rebaseDraft(
  typed: TaskDraft,
  opened: TaskDraft,
  view: TaskView,
): TaskDraft {
  const current = draftOf(view, typed.repeat, typed.untilDate);
  const byId = (draft: TaskDraft) =>
    new Map(draft.checklist.map(item => [item.id, item]));
  const [atOpening, mine, theirs] = [byId(opened), byId(typed), byId(current)];
  const kept = typed.checklist.flatMap(item => {
    const [base, latest] = [atOpening.get(item.id), theirs.get(item.id)];
    if (base && latest) {
      return [{...latest, ...differences(base, item)}];
    }
    return base?.text === item.text && base.done === item.done ? [] : [item];
  });
  const added = current.checklist.filter(
    item => !atOpening.has(item.id) && !mine.has(item.id),
  );
  const bothWroteNotes =
    typed.notes !== opened.notes && current.notes !== opened.notes;
  return {
    ...current,
    ...differences(opened, typed),
    ...(bothWroteNotes && {notes: keepBoth(typed.notes, current.notes)}),
    checklist: [...kept, ...added],
  };
}
