import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {pick} from '../../domain/fields';
import {blankDraft} from '../../domain/tasks/draft';
import {
  changesOnlyTicks,
  faultyFields,
  finishDraft,
  openEditor,
  type FieldName,
} from '../../domain/tasks/editorState';
import {useDayName} from '../../hooks/useDayName';
import {useAppDispatch, useServices} from '../../queries/useStore';
import {saveTask, type Scope} from '../../store/tasks/edit';
import {showToast} from '../../store/toast/slice';
import type {useEditorState} from './useEditorState';

/** Validates, asks about the series where that matters, and stores. */
export function useSaving(
  editor: ReturnType<typeof useEditorState>,
  inSeries: boolean,
  close: () => void,
) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dayName = useDayName();
  const {newId} = useServices();
  const {state, draft, dirty, actions} = editor;
  const [checked, setChecked] = useState(false);
  const [askingScope, setAskingScope] = useState(false);
  const busy = useRef(false);
  const [inputs] = useState(() => {
    const input = () => ({current: null as TextInput | null});
    return {
      title: input(),
      offsetMin: input(),
      durationMin: input(),
      checklist: input(),
      notes: input(),
    } satisfies Record<FieldName, unknown>;
  });

  async function store(scope: Scope, addAnother = false) {
    if (busy.current) {
      return;
    }
    busy.current = true;
    const {id, opened} = state;
    const finished = finishDraft(draft, state.nextItem, newId);
    const saved = await dispatch(
      saveTask({id, opened, draft: finished, scope}),
    );
    busy.current = saved && !addAnother;
    if (saved && (addAnother || draft.date !== opened.date)) {
      dispatch(
        showToast({
          text: t('editor.planned', {
            day: dayName(draft.date),
            title: draft.title.trim(),
          }),
        }),
      );
    }
    if (saved && addAnother) {
      const next = {
        ...blankDraft(draft.date, draft.anchorPrayer),
        ...pick(draft, ['projectId']),
      };
      actions.reset(openEditor(newId(), true, next));
      setChecked(false);
      inputs.title.current?.focus();
    } else if (saved) {
      close();
    }
  }

  function save(addAnother = false) {
    const [firstFault] = faultyFields(draft, state);
    setChecked(firstFault !== undefined);
    if (firstFault) {
      inputs[firstFault].current?.focus();
    } else if (!state.isNew && !dirty) {
      close();
    } else if (
      !inSeries ||
      changesOnlyTicks(finishDraft(draft, state.nextItem, newId), state.opened)
    ) {
      store('one', addAnother);
    } else if (draft.repeat?.unit === state.opened.repeat?.unit) {
      setAskingScope(true);
    } else {
      store('following');
    }
  }

  return {
    save,
    store,
    inputs,
    checked,
    askingScope,
    closeScope: () => setAskingScope(false),
  };
}
