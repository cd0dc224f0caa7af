import {shallowEqual} from 'react-redux';
import {pick} from '../../../domain/fields';
import {sameRepeat} from '../../../domain/series/pattern';
import {TIMING_FIELDS} from '../../../domain/tasks/draft';
import {
  changeFields,
  hasChanges,
  typeTitle,
  type FieldName,
} from '../../../domain/tasks/editorState';
import {
  readEditor,
  type Reading,
  type ReadingContext,
} from '../../../domain/tasks/titleSyntax';
import type {EditorState, TaskDraft} from '../../../model/editorState';
import {servicesOf, type AppStore} from '../../../store';
import {editContext} from '../../../store/tasks/edit';

const PLACING_FIELDS = [
  ...TIMING_FIELDS,
  'priority',
  'later',
  'canPrayDuring',
  'repeat',
  'untilDate',
] as const;

/** The fields that decide where a task stands. */
export type Placing = Pick<TaskDraft, (typeof PLACING_FIELDS)[number]>;

export interface FormValues extends Reading {
  state: EditorState;
  /** It keeps its identity while other fields are typed. */
  placing: Placing;
  dirty: boolean;
}

export type Form = ReturnType<typeof createForm>;
type Projects = ReadingContext['projects'];

export function readingContext(store: AppStore, projects: Projects) {
  const app = store.getState();
  const {locale, appointmentReminderMin} = app.settings;
  return {...editContext(app), locale, appointmentReminderMin, projects};
}

function valuesOf(
  state: EditorState,
  context: ReadingContext,
  last?: FormValues,
): FormValues {
  const reading = readEditor(state, context);
  const kept = last && sameRepeat(last.draft.repeat, reading.draft.repeat);
  const draft = kept
    ? {...reading.draft, repeat: last.draft.repeat}
    : reading.draft;
  const placing = pick(draft, PLACING_FIELDS);
  return {
    ...reading,
    state,
    draft,
    placing:
      last && shallowEqual(last.placing, placing) ? last.placing : placing,
    dirty: hasChanges(state),
  };
}

/**
 * The editor's values, outside React so that each field subscribes to its own.
 * Every change is stored under `draftKey`, to survive a kill.
 */
export function createForm(
  store: AppStore,
  draftKey: string,
  initial: EditorState,
  initialProjects: Projects,
) {
  const {drafts} = servicesOf(store);
  const listeners = new Set<() => void>();
  const inputs = new Map<FieldName, {focus(): void} | null>();
  let projects = initialProjects;
  let closed = false;
  let key = draftKey;
  const context = () => readingContext(store, projects);
  let values = valuesOf(initial, context());

  function edit(
    make: (state: EditorState, context: ReadingContext) => EditorState,
  ) {
    const current = context();
    values = valuesOf(make(values.state, current), current, values);
    if (!closed) {
      drafts.set(key, values.dirty ? values.state : null);
    }
    listeners.forEach(listener => listener());
  }

  return {
    get: () => values,
    context,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    edit,
    change: (fields: Partial<TaskDraft>) =>
      edit((state, current) => changeFields(state, fields, current)),
    typeTitle: (text: string) =>
      edit((state, current) => typeTitle(state, text, current)),
    update: (parts: Partial<EditorState>) =>
      edit(state => ({...state, ...parts})),
    /** The projects that "#name" can mean. */
    offerProjects(offered: Projects) {
      if (!shallowEqual(projects, offered)) {
        projects = offered;
        edit(state => state);
      }
    },
    /** Says what takes the focus when a field has an error. */
    register(field: FieldName, input: {focus(): void} | null) {
      inputs.set(field, input);
    },
    focus: (field: FieldName) => inputs.get(field)?.focus(),
    /** While its task is stored, the work waits under that id, out of the next task's way. */
    parkDraft() {
      closed = true;
      drafts.set(key, null);
      key = values.state.id;
      drafts.set(key, values.dirty ? values.state : null);
    },
    /** Call it once the work is saved, or is given up. */
    forgetDraft() {
      closed = true;
      drafts.set(key, null);
    },
  };
}
