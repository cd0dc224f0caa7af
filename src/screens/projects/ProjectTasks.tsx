import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Pending} from '../../components/layout/Pending';
import {Section} from '../../components/layout/Section';
import {useResultRow} from '../../components/lists/useResultRow';
import {useTaskSearch} from '../../queries/search';
import type {TaskStatus} from '../../model/task';

interface ProjectTasksProps {
  projectId: string;
  status: TaskStatus;
}

/** Short, so that the milestones and members are near. */
const FIRST_PAGE = {open: 8, done: 3};

export function ProjectTasks({projectId, status}: ProjectTasksProps) {
  const {t} = useTranslation();
  const resultRow = useResultRow();
  const {live, views, more, showMore} = useTaskSearch(
    '',
    {projectIds: [projectId], priorities: [], status},
    FIRST_PAGE[status],
  );
  if (status === 'done' && views.length === 0 && !live.failed) {
    return null;
  }
  const title = t(`search.status.${status}`);
  return (
    <View role="group" aria-label={title}>
      <Section title={title}>
        <Pending live={live} />
        {views.map(resultRow)}
        {live.data && views.length === 0 && (
          <AppText variant="label" tone="muted">
            {t('projects.noTasks')}
          </AppText>
        )}
        {more && (
          <Button look="plain" label={t('search.more')} onPress={showMore} />
        )}
      </Section>
    </View>
  );
}
