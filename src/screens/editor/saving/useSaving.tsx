import {useState} from 'react';
import {endsSeries} from '../../../domain/series/saveChanges';
import {blankDraft, homeWindow} from '../../../domain/tasks/draft';
import {
  faultyFields,
  finishDraft,
  openEditor,
} from '../../../domain/tasks/editorState';
import {useDayName} from '../../../hooks/useDayName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {TaskDraft} from '../../../model/editorState';
import {createPause} from '../../../queries/pause';
import {useAppDispatch, useServices} from '../../../queries/useStore';
import {requestScreen} from '../../../services/screenRequests';
import {askForNotifications} from '../../../store/reminders/permission';
import {addTasks, saveTask} from '../../../store/tasks/edit';
import {showToast} from '../../../store/toast/slice';
import type {Form} from '../form/createForm';
import {PastedSheet} from './PastedSheet';
import {useSaveQuestions} from './useSaveQuestions';

/** Validates, asks what needs asking, and stores. */
export function useSaving(form: Form, leave: () => void) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dayName = useDayName();
  const {newId} = useServices();
  const {askAll, sheet} = useSaveQuestions();
  const [checked, setChecked] = useState(false);
  const [splitting, setSplitting] = useState(false);
  const [lastSaved, setLastSaved] = useState<string | null>(null);
  // On while a save runs and the screen closes, which no new preview should delay.
  const [busy] = useState(createPause);

  function close() {
    form.forgetDraft();
    leave();
  }

  /** A second tap during the write, or while the screen closes, does nothing. */
  async function once(drafts: TaskDraft[], store: () => Promise<boolean>) {
    if (busy.isPaused()) {
      return false;
    }
    busy.set(true);
    const saved = await store();
    busy.set(saved);
    if (saved && drafts.some(draft => draft.reminderMin !== null)) {
      dispatch(askForNotifications());
    }
    return saved;
  }

  function startNext(saved: TaskDraft) {
    const {almanac, now} = form.context();
    const {date, prayer} = homeWindow(saved, almanac);
    const {projectId, later} = saved;
    const next = {...blankDraft(date, prayer), projectId, later};
    form.edit(() => openEditor(newId(), true, next, now));
    busy.set(false);
    form.focus('title');
  }

  /** Leaves as soon as the task shows, and comes back if it cannot be stored. */
  async function leaveWhile(
    store: (onShown: () => void) => Promise<boolean>,
    text: string | null,
  ) {
    let left = false;
    const saved = await store(() => {
      left = true;
      form.parkDraft();
      if (text) {
        dispatch(showToast({text}));
      }
      leave();
    });
    if (saved) {
      form.forgetDraft();
    } else if (left && form.get().dirty) {
      requestScreen({screen: 'TaskEditor', taskId: form.get().state.id});
    }
  }

  async function submit(addAnother: boolean) {
    const values = form.get();
    const {id, isNew, opened, nextItem, pasted} = values.state;
    const {hijriShift} = form.context().almanac(values.draft.date);
    const [fault] = faultyFields(values.draft, values.state, hijriShift).filter(
      field => field !== 'title' || pasted.length === 0,
    );
    setChecked(fault !== undefined);
    if (fault) {
      return form.focus(fault);
    }
    if (pasted.length > 0) {
      return setSplitting(true);
    }
    if (!isNew && !values.dirty) {
      return close();
    }
    const draft = finishDraft(values.draft, nextItem, newId);
    const answers = await askAll(values, draft);
    const store = (onShown?: () => void) =>
      once([draft], () =>
        dispatch(saveTask({id, opened, draft, ...answers, onShown})),
      );
    const text = t('editor.planned', {
      day: draft.later ? t('editor.later') : dayName(draft.date),
      title: draft.title.trim(),
    });
    if (addAnother) {
      if (await store()) {
        setLastSaved(text);
        startNext(draft);
      }
      return;
    }
    const elsewhere =
      draft.date !== opened.date || draft.later !== opened.later;
    // Ending a series has its own message, with Undo.
    await leaveWhile(
      store,
      elsewhere && !endsSeries(draft, opened) ? text : null,
    );
  }

  async function saveEach(drafts: TaskDraft[]) {
    if (await once(drafts, () => dispatch(addTasks(drafts)))) {
      close();
    }
  }

  return {
    busy,
    close,
    save: () => submit(false),
    saveAndAdd: () => submit(true),
    /** Whether Save has found a fault, so that an empty title shows as one. */
    checked,
    /** What "Add another" has just saved, in words. */
    lastSaved,
    sheets: (
      <>
        {sheet}
        {splitting && (
          <PastedSheet
            form={form}
            onSave={saveEach}
            onClose={() => setSplitting(false)}
          />
        )}
      </>
    ),
  };
}
