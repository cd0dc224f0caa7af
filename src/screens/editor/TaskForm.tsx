import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {ChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {Screen} from '../../components/layout/Screen';
import {Sheet} from '../../components/sheets/Sheet';
import type {PlanContext} from '../../domain/schedule/planDays';
import {useStoredTask} from '../../queries/editor';
import {useAppDispatch} from '../../queries/useStore';
import {hideToast} from '../../store/toast/slice';
import {space} from '../../theme';
import {AssigneeField} from './AssigneeField';
import {Checklist} from './checklist/Checklist';
import {DateChips} from './fields/DateChips';
import {NotesField} from './fields/NotesField';
import {PriorityField} from './fields/PriorityField';
import {ProjectField} from './fields/ProjectField';
import {RepeatField} from './fields/RepeatField';
import {TimingFields} from './fields/TimingFields';
import {TitleField} from './fields/TitleField';
import {FinishedNote} from './FinishedNote';
import {PreviewCard} from './preview/PreviewCard';
import {TaskMenu, useScopeOptions} from './TaskMenu';
import {useEditorState} from './useEditorState';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {Opening} from './useOpening';
import {usePlanned} from './usePlanned';
import {useSaving} from './useSaving';
import {UsualDuration} from './UsualDuration';

interface TaskFormProps {
  opening: Opening;
  context: PlanContext;
}

export function TaskForm({opening, context}: TaskFormProps) {
  const {t} = useTranslation();
  const editor = useEditorState(opening);
  const {state, draft, actions} = editor;
  const {change} = actions;
  const {id, isNew} = state;
  const stored = useStoredTask(opening.task);
  const planned = usePlanned(id, stored, draft, context);
  const guard = useLeaveGuard(editor.dirty);
  const scopeOptions = useScopeOptions();
  const [scrolled, setScrolled] = useState(false);
  const [restored, setRestored] = useState(opening.restored);

  // A toast from the screen before would cover the form.
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(hideToast());
  }, [dispatch]);

  function close() {
    editor.forgetDraft();
    guard.leave();
  }

  const saving = useSaving(
    editor,
    !isNew && state.opened.repeat !== null,
    close,
  );
  const {inputs, checked} = saving;

  function saveAndAdd() {
    setRestored(false);
    saving.save(true);
  }

  const footer = (
    <View style={styles.footer}>
      {isNew && (
        <Button
          look="outlined"
          label={t('editor.another')}
          spoken={t('editor.saveAndAdd')}
          onPress={saveAndAdd}
        />
      )}
      <View style={styles.save}>
        <Button label={t('common.save')} onPress={saving.save} />
      </View>
    </View>
  );

  return (
    <Screen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      actions={stored && <TaskMenu task={stored} onDeleted={close} />}
      onScroll={() => setScrolled(true)}
      footer={footer}>
      {restored && <Banner text={t('editor.restored')} />}
      {stored?.completedAt ? (
        <FinishedNote id={id} at={stored.completedAt} />
      ) : null}
      <TitleField
        editor={editor}
        inputRef={inputs.title}
        checked={checked}
        onSubmit={saving.save}
      />
      <TimingFields
        planned={planned}
        almanac={context.almanac}
        invalid={state.invalid}
        inputs={inputs}
        actions={actions}
      />
      <UsualDuration
        title={draft.title}
        durationMin={draft.durationMin}
        onUse={durationMin => change({durationMin})}
      />
      <PreviewCard
        planned={planned}
        repeat={draft.repeat}
        color={editor.projects.byId.get(draft.projectId)?.color}
        onChange={change}
      />
      <View>
        <DateChips date={draft.date} onChange={change} />
        <ProjectField projectId={draft.projectId} onChange={change} />
        <PriorityField priority={draft.priority} onChange={change} />
        <RepeatField
          date={draft.date}
          repeat={draft.repeat}
          onChange={change}
        />
      </View>
      <AssigneeField
        projectId={draft.projectId}
        assigneeId={draft.assigneeId}
        onChange={assigneeId => change({assigneeId})}
      />
      <Checklist
        key={id}
        items={draft.checklist}
        wanted={scrolled || checked}
        nextItem={state.nextItem}
        faultRef={inputs.checklist}
        update={actions.update}
      />
      <NotesField
        notes={draft.notes}
        inputRef={inputs.notes}
        onChange={change}
      />

      {saving.askingScope && (
        <ChoiceSheet
          title={t('editor.scopeTitle')}
          subtitle={t('editor.scopeSave')}
          options={scopeOptions}
          onChoose={saving.store}
          onClose={saving.closeScope}
        />
      )}
      {guard.asking && (
        <Sheet title={t('editor.leaveTitle')} onClose={guard.stay}>
          <Button
            label={t('common.save')}
            onPress={() => {
              guard.answered();
              // A field cannot take the focus until the sheet is gone.
              setTimeout(saving.save);
            }}
          />
          <Button look="danger" label={t('editor.discard')} onPress={close} />
          <Button
            look="plain"
            label={t('editor.keepEditing')}
            onPress={guard.stay}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  save: {flexGrow: 1},
});
