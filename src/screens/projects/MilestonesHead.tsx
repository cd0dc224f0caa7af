import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {IconButton} from '../../components/basics/IconButton';
import {Tag} from '../../components/basics/Tag';
import {Pending} from '../../components/layout/Pending';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import type {ProjectRights} from '../../domain/projectRights';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import type {Project} from '../../model/project';
import {useMilestones} from '../../queries/projects';
import {useAppSelector} from '../../queries/useStore';
import {selectAccess} from '../../store/selectors';
import {MilestoneSheet} from './MilestoneSheet';

interface MilestonesHeadProps {
  project: Project;
  rights: ProjectRights;
}

/** The heading over a project's milestones, and the way to add one. */
export function MilestonesHead({project, rights}: MilestonesHeadProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {premium} = useAppSelector(selectAccess);
  const [adding, setAdding] = useState(false);
  const {live, milestones} = useMilestones(project.id);
  const editable = rights.mayEditMilestones;
  const empty = live.data && milestones.length === 0;
  if (empty && !editable && (project.archived || !rights.owns)) {
    return null;
  }

  return (
    <Section
      title={t('milestones.title')}
      action={
        editable && (
          <IconButton
            icon="plus"
            tone="primary"
            label={t('milestones.add')}
            onPress={() => setAdding(true)}
          />
        )
      }>
      <Pending live={live} />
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
          onPress={() =>
            navigation.navigate('Paywall', {feature: 'milestones'})
          }
        />
      )}
      {adding && (
        <MilestoneSheet
          projectId={project.id}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
