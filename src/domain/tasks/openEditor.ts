import type {EditorState, TaskDraft} from '../../model/editorState';

/** Apart from the other rules, so that reading drafts at the start loads no parser. */
export function openEditor(
  id: string,
  isNew: boolean,
  opened: TaskDraft,
  typedAt: number | null = null,
): EditorState {
  return {
    id,
    isNew,
    typedAt,
    opened,
    draft: opened,
    ignored: [],
    pasted: [],
    remindsByDefault: isNew && opened.title === '',
    nextItem: '',
    invalid: {offsetMin: null, durationMin: null},
  };
}
