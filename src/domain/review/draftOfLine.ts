import type {IsoDate} from '../../model/basics';
import type {TaskDraft} from '../../model/editorState';
import {TASK_LIMITS} from '../../model/task';
import {blankDraft} from '../tasks/draft';
import {openEditor} from '../tasks/editorState';
import {readEditor, type ReadingContext} from '../tasks/titleSyntax';
import {addDays} from '../time/dates';

export interface PlannedLine {
  draft: TaskDraft;
  /** Whether the line leaves open when in the day it is to be done. */
  anyTime: boolean;
}

/**
 * A line as a task of the next day, read like a title that was typed on the
 * review's evening. Null if it gives no title that a task can have.
 */
export function draftOfLine(
  line: string,
  reviewDate: IsoDate,
  context: Omit<ReadingContext, 'now'>,
): PlannedLine | null {
  const now = context.almanac(reviewDate).windows.maghrib.adhan;
  const blank = blankDraft(addDays(reviewDate, 1), 'fajr');
  const typed = {
    ...openEditor('', true, blank),
    draft: {...blank, title: line},
  };
  const {draft, parts} = readEditor(typed, {
    ...context,
    now,
  });
  const anyTime = !parts.some(
    ({fields}) => fields.anchorMode ?? fields.anchorPrayer,
  );
  const fits = draft.title !== '' && draft.title.length <= TASK_LIMITS.title;
  return fits ? {draft, anyTime} : null;
}
