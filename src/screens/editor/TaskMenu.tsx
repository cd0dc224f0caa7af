import {IconButton} from '../../components/basics/IconButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import type {Task} from '../../model/task';
import {useStoredTask} from '../../queries/editor';
import {useAppDispatch} from '../../queries/useStore';
import {removeTask} from '../../store/tasks/edit';
import {restoreTask, tickTask} from '../../store/tasks/status';
import {TimerButton} from '../time/TimerButton';
import {useQuestions} from './saving/useQuestions';

interface TaskMenuProps {
  opened: Task;
  onDeleted(): void;
}

/** What can be done with a saved task, in the editor's title bar. */
export function TaskMenu({opened, onDeleted}: TaskMenuProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {ask, confirm, askScope, askOwnDays, sheet} = useQuestions();
  const {id, title, status, seriesId} = useStoredTask(opened) ?? opened;
  const done = status === 'done';

  async function erase() {
    const question = {title: t('editor.deleteTitle', {title}), danger: true};
    const scope = seriesId
      ? await askScope({...question, subtitle: t('editor.scopeDelete')})
      : await confirm({
          ...question,
          subtitle: t('editor.deleteText'),
          yes: t('common.delete'),
          no: t('common.cancel'),
        }).then(() => 'one' as const);
    const ownDays = scope === 'following' ? await askOwnDays(id) : 'keep';
    if (await dispatch(removeTask(id, scope, ownDays))) {
      onDeleted();
    }
  }

  async function openMenu() {
    const act = await ask<() => void>({
      title,
      options: [
        {
          value: () => dispatch(done ? restoreTask(id) : tickTask(id)),
          label: t(done ? 'editor.reopen' : 'editor.markDone'),
          icon: done ? 'restore' : 'check-circle-outline',
        },
        {
          value: () => navigation.replace('TaskEditor', {copyOf: id}),
          label: t('today.duplicate'),
          icon: 'content-copy',
        },
        {
          value: erase,
          label: t('common.delete'),
          icon: 'trash-can-outline',
          danger: true,
        },
      ],
    });
    act();
  }

  return (
    <>
      {!done && <TimerButton taskId={id} />}
      <IconButton
        icon="dots-vertical"
        label={t('editor.menu')}
        onPress={openMenu}
      />
      {sheet}
    </>
  );
}
