import {Banner} from '../../components/basics/Banner';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import type {Task} from '../../model/task';
import {useStoredTask} from '../../queries/editor';
import {useProjects} from '../../queries/projects';
import {useAppDispatch} from '../../queries/useStore';
import {restoreTask} from '../../store/tasks/status';
import {DoneTimeField} from '../time/DoneTimeField';

interface TaskBannersProps {
  opened: Task;
}

/** Says above the form that a task is finished, or that its project is read-only. */
export function TaskBanners({opened}: TaskBannersProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {id, status, projectId} = useStoredTask(opened) ?? opened;
  const {lockedIds} = useProjects();
  return (
    <>
      {lockedIds.has(projectId ?? '') && (
        <Banner
          text={t('editor.readOnly')}
          action={{
            label: t('editor.unlock'),
            onPress: () =>
              navigation.navigate('Paywall', {feature: 'projects'}),
          }}
        />
      )}
      {status === 'done' && (
        <>
          <Banner
            text={t('editor.finished')}
            action={{
              label: t('editor.reopen'),
              onPress: () => dispatch(restoreTask(id)),
            }}
          />
          <DoneTimeField taskId={id} />
        </>
      )}
    </>
  );
}
