import type {Piece} from '../../../domain/insights/work';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useTranslation} from '../../../i18n/useTranslation';
import {useProjects} from '../../../queries/projects';
import {TaskLine} from '../../time/TaskLine';

interface OpenableLineProps {
  task: Piece['task'];
  detail: string;
  figure?: string;
}

/** A task's line, which opens the editor while the task exists. */
export function OpenableLine({task, ...line}: OpenableLineProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {byId} = useProjects();
  const {id: taskId} = task;
  return (
    <TaskLine
      {...line}
      title={task.title || t('time.deletedTask')}
      color={byId.get(task.projectId)?.color}
      onPress={
        taskId ? () => navigation.navigate('TaskEditor', {taskId}) : undefined
      }
    />
  );
}
