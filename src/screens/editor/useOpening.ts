import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {windowAt} from '../../domain/prayer/prayerDay';
import {ruleOn, type TaskView} from '../../domain/series/recurrence';
import {blankDraft, draftOf} from '../../domain/tasks/draft';
import {keepTitleAsText, openEditor} from '../../domain/tasks/editorState';
import type {EditorParams} from '../../hooks/useAppNavigation';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppStore} from '../../hooks/useStore';
import {dateSchema, prayerSchema} from '../../model/basics';
import type {EditorState} from '../../model/editorState';
import type {Recurrence, Task} from '../../model/task';
import {findTask, loadRules} from '../../services/db/queries/dayQueries';
import type {Reader} from '../../services/db/engine/reader';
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

interface Found {
  view: TaskView;
  recurrence: Recurrence;
}

async function findWithRule(read: Reader, id?: string): Promise<Found | null> {
  const view = id ? await findTask(read, id) : null;
  const {seriesId, occurrenceDate} = view?.task ?? {};
  const rules = seriesId ? await loadRules(read, seriesId) : [];
  const rule = occurrenceDate
    ? (ruleOn(rules, occurrenceDate) ?? rules.at(-1))
    : null;
  return view && {view, recurrence: rule?.recurrence ?? 'none'};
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
      openEditor(params.taskId, false, draftOf(found.view, found.recurrence))
    : newTaskState(store, params, found);
  return state && {draftKey, task, restored: false, state};
}

/** Undefined while the task loads, and null if it no longer exists. */
export function useOpening(params: EditorParams) {
  const store = useAppStore();
  const source = params.taskId ?? params.copyOf;
  const live = useLiveQuery(source ?? NEW_TASK, [], read =>
    findWithRule(read, source),
  );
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

/** Follows the task while it is edited, and keeps its identity until it changes. */
export function useStoredTask(opened: Task | undefined): Task | undefined {
  const {data} = useLiveQuery(opened?.id ?? NEW_TASK, ['task'], async read => {
    const latest = opened && (await findTask(read, opened.id))?.task;
    return latest && !shallowEqual(latest, opened) ? latest : opened;
  });
  return data ?? opened;
}
