import {useDeferredValue, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {Screen} from '../../components/layout/Screen';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useTranslation} from '../../i18n/useTranslation';
import {PauseContext} from '../../queries/pause';
import {useAppStore} from '../../queries/useStore';
import {hideToast} from '../../store/toast/slice';
import {space} from '../../theme';
import {createScrollPosition} from './checklist/scrollPosition';
import type {Opening} from './form/openForm';
import {useField} from './form/useField';
import {OtherFields} from './OtherFields';
import {LeaveSheet} from './saving/LeaveSheet';
import {useSaving} from './saving/useSaving';
import {TaskMenu} from './TaskMenu';
import {TaskBanners} from './TaskBanners';
import {TitleField} from './title/TitleField';

export function TaskForm({form, restored, task}: Opening) {
  const {t} = useTranslation();
  const store = useAppStore();
  const dirty = useField(form, values => values.dirty);
  const isNew = useField(form, values => values.state.isNew);
  const {asking, answered, stay, leave} = useLeaveGuard(dirty);
  const [scroll] = useState(createScrollPosition);
  // The title comes first, so the keyboard is on its way while the rest is drawn.
  const whole = useDeferredValue(true, false);

  // A toast from the screen before would cover the form. An error stays, as it
  // may say why the work has come back.
  useEffect(() => {
    if (!store.getState().toast.current?.isError) {
      store.dispatch(hideToast());
    }
  }, [store]);

  const {busy, close, save, saveAndAdd, checked, lastSaved, sheets} = useSaving(
    form,
    leave,
  );

  return (
    <Screen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      actions={task && whole && <TaskMenu opened={task} onDeleted={close} />}
      onScroll={scroll.set}
      footer={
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
            <Button label={t('common.save')} onPress={save} />
          </View>
        </View>
      }>
      <View style={styles.form}>
        {restored && !lastSaved && <Banner text={t('editor.restored')} />}
        {task && <TaskBanners opened={task} />}
        <TitleField
          form={form}
          checked={checked}
          lastSaved={lastSaved}
          onSubmit={save}
        />
        {whole && (
          <PauseContext value={busy}>
            <OtherFields form={form} task={task} scroll={scroll} />
          </PauseContext>
        )}
        {sheets}
        {asking && (
          <LeaveSheet
            onSave={() => {
              answered();
              // A field cannot take the focus until the sheet is gone.
              setTimeout(save);
            }}
            onDiscard={close}
            onStay={stay}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {gap: space.sm},
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  save: {flexGrow: 1},
});
