import type {IsoDate, Locale} from '../../model/basics';
import type {TaskDraft} from '../../model/editorState';
import {TASK_LIMITS} from '../../model/task';
import type {Almanac} from '../prayer/prayerDay';
import {blankDraft} from '../tasks/draft';
import {openEditor} from '../tasks/editorState';
import {readEditor} from '../tasks/titleSyntax';
import {addDays} from '../time/dates';

export interface PlannedLine {
  draft: TaskDraft;
  /** Whether the line leaves open when in the day it is to be done. */
  anyTime: boolean;
}

interface LineContext {
  almanac: Almanac;
  locale: Locale;
  projects: {id: string; name: string}[];
}

/**
 * A line as a task of the next day, read like a title that was typed on the
 * review's evening. Null if it gives no title that a task can have.
 */
export function draftOfLine(
  line: string,
  reviewDate: IsoDate,
  context: LineContext,
): PlannedLine | null {
  const now = context.almanac(reviewDate).windows.maghrib.adhan;
  const typed = {...blankDraft(addDays(reviewDate, 1), 'fajr'), title: line};
  const {draft, parts} = readEditor(openEditor('', true, typed), {
    ...context,
    now,
    appointmentReminderMin: null,
  });
  const anyTime = !parts.some(
    ({fields}) => fields.anchorMode ?? fields.anchorPrayer,
  );
  const fits = draft.title !== '' && draft.title.length <= TASK_LIMITS.title;
  return fits ? {draft, anyTime} : null;
}
