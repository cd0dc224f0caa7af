import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {IconButton} from '../../components/basics/IconButton';
import {ListRow} from '../../components/lists/ListRow';
import {Pending} from '../../components/layout/Pending';
import {PlanRow} from '../../components/lists/PlanRow';
import {Section} from '../../components/layout/Section';
import {Tag} from '../../components/basics/Tag';
import type {ProjectRights} from '../../domain/projectRights';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import {useMilestoneRows} from '../../queries/projects';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {LAST_DATE} from '../../model/basics';
import type {Milestone, Project} from '../../model/project';
import {deleteMilestone, editMilestone} from '../../store/projects/milestones';
import {selectAccess, selectToday} from '../../store/selectors';
import {MilestoneSheet} from './MilestoneSheet';
import {ReadOnlyMilestone} from './ReadOnlyMilestone';

interface MilestonesProps {
  project: Project;
  rights: ProjectRights;
}

const byDueDate = (a: Milestone, b: Milestone) =>
  (a.dueDate ?? LAST_DATE).localeCompare(b.dueDate ?? LAST_DATE);

export function Milestones({project, rights}: MilestonesProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const dayName = useDayName();
  const today = useAppSelector(selectToday);
  const {premium} = useAppSelector(selectAccess);
  const [editing, setEditing] = useState<Milestone | 'new' | null>(null);
  const [deleting, setDeleting] = useState<Milestone | null>(null);
  const live = useMilestoneRows(project.id);
  const milestones = (live.data?.milestone ?? [])
    .filter(each => !each.deleted && each.projectId === project.id)
    .sort(byDueDate);
  const editable = rights.mayEditMilestones;
  const empty = live.data && milestones.length === 0;
  if (empty && !editable && (project.archived || !rights.owns)) {
    return null;
  }

  const toPaywall = () =>
    navigation.navigate('Paywall', {feature: 'milestones'});

  function rowOf(milestone: Milestone) {
    const {id, title, done, dueDate} = milestone;
    const detail = dueDate
      ? t('milestones.due', {date: dayName(dueDate)})
      : t('milestones.noDate');
    const overdue = dueDate !== null && dueDate < today;
    return editable ? (
      <PlanRow
        key={id}
        {...{id, title, done, detail}}
        color={project.color}
        warning={overdue ? t('milestones.overdue') : null}
        onOpen={() => setEditing(milestone)}
        onToggle={() => dispatch(editMilestone(milestone, {done: !done}))}
      />
    ) : (
      <ReadOnlyMilestone
        key={id}
        title={title}
        done={done}
        detail={detail}
        onDelete={rights.owns ? () => setDeleting(milestone) : undefined}
      />
    );
  }

  return (
    <View role="group" aria-label={t('milestones.title')}>
      <Section
        title={t('milestones.title')}
        action={
          editable && (
            <IconButton
              icon="plus"
              tone="primary"
              label={t('milestones.add')}
              onPress={() => setEditing('new')}
            />
          )
        }>
        <Pending live={live} />
        {milestones.map(rowOf)}
        {empty && editable && (
          <AppText variant="label" tone="muted">
            {t('milestones.empty')}
          </AppText>
        )}
        {!premium && rights.owns && !project.archived && (
          <ListRow
            icon="flag-checkered"
            title={t('milestones.add')}
            end={<Tag label={t('common.premium')} />}
            onPress={toPaywall}
          />
        )}
      </Section>
      {editing && (
        <MilestoneSheet
          projectId={project.id}
          milestone={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
      {deleting && (
        <ConfirmSheet
          danger
          title={t('naming.deleteQuestion', {name: deleting.title})}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(deleteMilestone(deleting))}
          onClose={() => setDeleting(null)}
        />
      )}
    </View>
  );
}
