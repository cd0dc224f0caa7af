import {windowAt} from '../../../domain/prayer/prayerDay';
import {blankDraft, draftOf} from '../../../domain/tasks/draft';
import {openEditor} from '../../../domain/tasks/editorState';
import {
  atPresent,
  keepTitleAsText,
  type ReadingContext,
} from '../../../domain/tasks/titleSyntax';
import type {EditorParams} from '../../../hooks/useAppNavigation';
import {dateSchema, prayerSchema} from '../../../model/basics';
import type {EditorState} from '../../../model/editorState';
import type {Task} from '../../../model/task';
import type {Found} from '../../../queries/editor';
import {NEW_TASK} from '../../../services/drafts';
import {servicesOf, type AppStore} from '../../../store';
import {createForm, readingContext, type Form} from './createForm';

/** What the editor starts from. */
export interface Opening {
  form: Form;
  /** Whether the form holds unsaved work from before. */
  restored: boolean;
  /** The task that is being edited, as it was found. */
  task?: Task;
}

function copyOf({view}: Found, context: ReadingContext, newId: () => string) {
  const {date: today} = windowAt(context.almanac, context.now);
  const draft = draftOf(view);
  const copy = {
    ...draft,
    checklist: draft.checklist.map(({text}) => ({
      id: newId(),
      text,
      done: false,
    })),
    date: draft.date < today ? today : draft.date,
  };
  return keepTitleAsText(openEditor(newId(), true, copy, context.now), context);
}

function blankFor(params: EditorParams, context: ReadingContext, id: string) {
  const running = windowAt(context.almanac, context.now);
  const opened = {
    ...blankDraft(
      dateSchema.safeParse(params.date).data ?? running.date,
      prayerSchema.safeParse(params.prayer).data ?? running.prayer,
    ),
    projectId: params.projectId ?? null,
  };
  return openEditor(id, true, opened, context.now);
}

/** Null if the task no longer exists, and no work on it is left either. */
export function openForm(
  store: AppStore,
  params: EditorParams,
  found: Found | null,
  projects: ReadingContext['projects'],
): Opening | null {
  const {drafts, newId} = servicesOf(store);
  const {taskId} = params;
  const context = readingContext(store, projects);
  const draftKey = taskId ?? NEW_TASK;
  const unsaved = drafts.get(draftKey);

  function firstState(): EditorState | null {
    if (unsaved) {
      // Work on a task that has since been deleted goes on as a new task.
      return !found && !unsaved.isNew
        ? keepTitleAsText({...unsaved, id: newId(), isNew: true}, context)
        : atPresent(unsaved, context);
    }
    if (taskId) {
      return (
        found &&
        openEditor(
          taskId,
          false,
          draftOf(found.view, found.repeat, found.untilDate),
        )
      );
    }
    return found
      ? copyOf(found, context, newId)
      : blankFor(params, context, newId());
  }

  const state = firstState();
  return (
    state && {
      form: createForm(store, draftKey, state, projects),
      restored: unsaved !== undefined,
      task: taskId ? found?.view.task : undefined,
    }
  );
}
