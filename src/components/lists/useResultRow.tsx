import {useTranslation} from 'react-i18next';
import {pick} from '../../domain/fields';
import type {TaskView} from '../../domain/series/recurrence';
import {dateAt} from '../../domain/time/zones';
import {useCompact} from '../../hooks/useCompact';
import {useDayName} from '../../hooks/useDayName';
import {useAllMembers} from '../../queries/members';
import {useAppDispatch, useFormat} from '../../queries/useStore';
import {useTaskRows} from '../../hooks/useTaskRows';
import {patch} from '../../model/change';
import type {Task} from '../../model/task';
import {restoreTask} from '../../store/tasks/status';
import {showToast} from '../../store/toast/slice';
import {Chip} from '../forms/Chip';
import {IconButton} from '../basics/IconButton';
import {PlanRow} from './PlanRow';

const FINISHED = [
  'status',
  'completedAt',
  'completedBy',
  'carriesOver',
] as const;

/** Draws a task outside its day: with its date, and with Restore once done. */
export function useResultRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const dayName = useDayName();
  const compact = useCompact();
  const taskRow = useTaskRows();
  const members = useAllMembers();

  function leadOf(task: Task) {
    const time =
      task.anchorMode === 'fixed' && task.fixedTime
        ? format.clock(task.fixedTime)
        : t(`prayer.${task.anchorPrayer}`);
    const when =
      task.status === 'done' && task.completedAt !== null
        ? dayName(dateAt(task.completedAt, format.timeZone))
        : `${dayName(task.date)}, ${time}`;
    const assignee = members?.find(
      ({projectId, userId}) =>
        projectId === task.projectId && userId === task.assigneeId,
    );
    return assignee ? `${when} · ${assignee.name}` : when;
  }

  async function restore(task: Task) {
    if (await dispatch(restoreTask(task.id))) {
      const text = t('search.restored', {title: task.title});
      const undo = [patch('task', task.id, pick(task, FINISHED))];
      dispatch(showToast({text, undo}));
    }
  }

  return (view: TaskView) => {
    const {task} = view;
    const row = taskRow(view, leadOf(task));
    if (!row.done) {
      return <PlanRow key={task.id} {...row} />;
    }
    const onPress = () => restore(task);
    const spoken = t('search.restoreSpoken', {title: task.title});
    const action = compact ? (
      <IconButton
        icon="restore"
        tone="primary"
        label={spoken}
        onPress={onPress}
      />
    ) : (
      <Chip
        look="action"
        label={t('search.restore')}
        spoken={spoken}
        onPress={onPress}
      />
    );
    return (
      <PlanRow key={task.id} {...row} onToggle={onPress} action={action} />
    );
  };
}
