import {useMemo} from 'react';
import {windowAt} from '../../domain/prayer/prayerDay';
import {blankDraft, draftOf} from '../../domain/tasks/draft';
import {keepTitleAsText, openEditor} from '../../domain/tasks/editorState';
import type {EditorParams} from '../../hooks/useAppNavigation';
import {useTaskToEdit, type Found} from '../../queries/editor';
import {useAppStore} from '../../queries/useStore';
import {dateSchema, prayerSchema} from '../../model/basics';
import type {EditorState} from '../../model/editorState';
import type {Task} from '../../model/task';
import {NEW_TASK} from '../../services/drafts';
import {servicesOf, type AppStore} from '../../store';
import {selectAlmanac, selectNow, selectToday} from '../../store/selectors';

/** What the editor starts from. */
export interface Opening {
  state: EditorState;
  /** Where its unsaved work is kept. */
  draftKey: string;
  /** Whether `state` is unsaved work from before. */
  restored: boolean;
  /** The task that is being edited, as it was found. */
  task?: Task;
}

function newTaskState(
  store: AppStore,
  params: EditorParams,
  original: Found | null,
) {
  const {newId} = servicesOf(store);
  const state = store.getState();
  const today = selectToday(state);
  if (original) {
    const draft = draftOf(original.view);
    const checklist = draft.checklist.map(({text}) => ({
      id: newId(),
      text,
      done: false,
    }));
    const copy = {
      ...draft,
      checklist,
      date: draft.date < today ? today : draft.date,
    };
    const context = {today, locale: state.settings.locale, projects: []};
    return keepTitleAsText(openEditor(newId(), true, copy), context);
  }
  const almanac = selectAlmanac(state);
  const running = almanac ? windowAt(almanac, selectNow(state)).prayer : 'fajr';
  const draft = blankDraft(
    dateSchema.safeParse(params.date).data ?? today,
    prayerSchema.safeParse(params.prayer).data ?? running,
  );
  return openEditor(newId(), true, {
    ...draft,
    projectId: params.projectId ?? null,
  });
}

function openingOf(
  store: AppStore,
  params: EditorParams,
  found: Found | null,
): Opening | null {
  const {drafts, newId} = servicesOf(store);
  const draftKey = params.taskId ?? NEW_TASK;
  const task = params.taskId ? found?.view.task : undefined;
  const unsaved = drafts.get(draftKey);
  if (unsaved) {
    // Work on a task that has since been deleted goes on as a new task.
    const orphan = params.taskId && !found && {id: newId(), isNew: true};
    return {draftKey, task, restored: true, state: {...unsaved, ...orphan}};
  }
  const state = params.taskId
    ? found &&
      openEditor(
        params.taskId,
        false,
        draftOf(found.view, found.repeat, found.untilDate),
      )
    : newTaskState(store, params, found);
  return state && {draftKey, task, restored: false, state};
}

/** Undefined while the task loads, and null if it no longer exists. */
export function useOpening(params: EditorParams) {
  const store = useAppStore();
  const source = params.taskId ?? params.copyOf;
  const live = useTaskToEdit(source);
  const loaded = live.current ? live.data : undefined;
  const found = source ? loaded : null;
  const key = JSON.stringify(params);
  const opening = useMemo(
    () =>
      found === undefined
        ? undefined
        : openingOf(store, JSON.parse(key), found),
    [store, key, found],
  );
  return {opening, live};
}
