import type {ListedTask} from '../../domain/tasks/listedTask';
import {dateAt} from '../../domain/time/zones';
import {useCompact} from '../../hooks/useCompact';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import {useAllMembers} from '../../queries/members';
import {useAppDispatch, useFormat} from '../../queries/useStore';
import {useTaskRows} from '../../hooks/useTaskRows';
import {restoreTask} from '../../store/tasks/status';
import {Chip} from '../../components/forms/Chip';
import {IconButton} from '../../components/basics/IconButton';
import {PlanRow} from '../../components/lists/PlanRow';

interface ResultRowProps {
  view: ListedTask;
}

/** A task outside its day: with its date, and with Restore once it is done. */
export function ResultRow({view}: ResultRowProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const dayName = useDayName();
  const compact = useCompact();
  const taskRow = useTaskRows();
  const members = useAllMembers();

  const {task} = view;

  function whenOf(): string {
    const doneAt = task.doneAt ?? task.completedAt;
    if (task.status === 'done' && doneAt !== null) {
      return dayName(dateAt(doneAt, format.timeZone));
    }
    if (task.later) {
      return t('search.noDate');
    }
    const time =
      task.anchorMode === 'fixed' && task.fixedTime
        ? format.clock(task.fixedTime)
        : t(`prayer.${task.anchorPrayer}`);
    return `${dayName(task.date)}, ${time}`;
  }

  const restore = () => dispatch(restoreTask(task.id));
  const assignee = members?.find(
    ({projectId, userId}) =>
      projectId === task.projectId && userId === task.assigneeId,
  );
  const row = taskRow(
    view,
    assignee ? `${whenOf()} · ${assignee.name}` : whenOf(),
  );
  if (!row.done) {
    return <PlanRow {...row} />;
  }
  const spoken = t('search.restoreSpoken', {title: task.title});
  const action = compact ? (
    <IconButton
      icon="restore"
      tone="primary"
      label={spoken}
      onPress={restore}
    />
  ) : (
    <Chip
      look="action"
      label={t('search.restore')}
      spoken={spoken}
      onPress={restore}
    />
  );
  return <PlanRow {...row} onToggle={restore} action={action} />;
}
