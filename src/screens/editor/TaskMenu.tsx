import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {IconButton} from '../../components/basics/IconButton';
import {TimerButton} from '../time/TimerButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../queries/useStore';
import type {Task} from '../../model/task';
import {removeTask, type Scope} from '../../store/tasks/edit';
import {restoreTask, tickTask} from '../../store/tasks/status';

interface TaskMenuProps {
  task: Task;
  onDeleted(): void;
}

export function useScopeOptions() {
  const {t} = useTranslation();
  return [
    {value: 'one', label: t('editor.scopes.one'), icon: 'calendar-today'},
    {value: 'following', label: t('editor.scopes.following'), icon: 'repeat'},
  ] as const;
}

/** What can be done with a saved task, in the editor's title bar. */
export function TaskMenu({
  task: {id, title, status, seriesId},
  onDeleted,
}: TaskMenuProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const scopeOptions = useScopeOptions();
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const close = () => setSheet(null);
  const done = status === 'done';

  async function erase(scope: Scope) {
    if (await dispatch(removeTask(id, scope))) {
      onDeleted();
    }
  }

  const choices = {
    toggle: () => dispatch(done ? restoreTask(id) : tickTask(id)),
    duplicate: () => navigation.replace('TaskEditor', {copyOf: id}),
    delete: () => setSheet('delete'),
  };

  return (
    <>
      {!done && <TimerButton taskId={id} />}
      <IconButton
        icon="dots-vertical"
        label={t('editor.menu')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ChoiceSheet<keyof typeof choices>
          title={title}
          options={[
            {
              value: 'toggle',
              label: t(done ? 'editor.reopen' : 'editor.markDone'),
              icon: done ? 'restore' : 'check-circle-outline',
            },
            {
              value: 'duplicate',
              label: t('today.duplicate'),
              icon: 'content-copy',
            },
            {
              value: 'delete',
              label: t('common.delete'),
              icon: 'trash-can-outline',
              danger: true,
            },
          ]}
          onChoose={choice => choices[choice]()}
          onClose={close}
        />
      )}
      {sheet === 'delete' && seriesId && (
        <ChoiceSheet
          title={t('editor.deleteTitle', {title})}
          subtitle={t('editor.scopeDelete')}
          options={scopeOptions.map(option => ({...option, danger: true}))}
          onChoose={erase}
          onClose={close}
        />
      )}
      {sheet === 'delete' && !seriesId && (
        <ConfirmSheet
          danger
          title={t('editor.deleteTitle', {title})}
          text={t('editor.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => erase('one')}
          onClose={close}
        />
      )}
    </>
  );
}
