import {PlanRow} from '../../components/lists/PlanRow';
import type {ProjectRights} from '../../domain/projectRights';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import type {Milestone} from '../../model/project';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {editMilestone} from '../../store/projects/milestones';
import {selectToday} from '../../store/selectors';
import {ReadOnlyMilestone} from './ReadOnlyMilestone';

interface MilestoneRowProps {
  milestone: Milestone;
  color: string;
  rights: ProjectRights;
  /** To edit it or, where the owner can do no more, to delete it. */
  onOpen(milestone: Milestone): void;
}

export function MilestoneRow({
  milestone,
  color,
  rights,
  onOpen,
}: MilestoneRowProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dayName = useDayName();
  const today = useAppSelector(selectToday);
  const {id, title, done, dueDate} = milestone;
  const detail = dueDate
    ? t('milestones.due', {date: dayName(dueDate)})
    : t('milestones.noDate');
  const overdue = dueDate !== null && dueDate < today;
  const open = () => onOpen(milestone);

  return rights.mayEditMilestones ? (
    <PlanRow
      {...{id, title, done, detail, color}}
      warning={overdue ? t('milestones.overdue') : null}
      onOpen={open}
      onToggle={() => dispatch(editMilestone(milestone, {done: !done}))}
    />
  ) : (
    <ReadOnlyMilestone
      {...{title, done, detail}}
      onDelete={rights.owns ? open : undefined}
    />
  );
}
