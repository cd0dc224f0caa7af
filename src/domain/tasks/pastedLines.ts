import type {EditorState} from '../../model/editorState';
import {finishDraft} from './editorState';
import {readEditor, type Reading, type ReadingContext} from './titleSyntax';

export const MAX_PASTED_TASKS = 100;

/**
 * Each pasted line as a task, read like a typed title over the form's other
 * fields. The notes and the checklist go to the first.
 */
export function readPasted(
  state: EditorState,
  context: ReadingContext,
  newId: () => string,
): Reading[] {
  const form = finishDraft(state.draft, state.nextItem, newId);
  return state.pasted.map((title, at) => {
    const draft = {...form, title, ...(at > 0 && {notes: '', checklist: []})};
    return readEditor({...state, draft, ignored: [], pasted: []}, context);
  });
}
