import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Pending} from '../../components/layout/Pending';
import {List} from '../../components/lists/List';
import type {ProjectRights} from '../../domain/projectRights';
import {useTranslation} from '../../i18n/useTranslation';
import type {Row} from '../../model/entities';
import type {TaskStatus} from '../../model/task';
import {useTaskSearch} from '../../queries/search';
import {space} from '../../theme';
import {
  renderResult,
  taskItems,
  underHeading,
  type ResultItem,
} from '../search/resultItems';
import {SharingSection} from '../sharing/SharingSection';
import {Milestones} from './Milestones';

interface ProjectContentsProps {
  project: Row<'project'>;
  rights: ProjectRights;
  header: ReactElement;
}

type Item = (ResultItem & {group: string}) | {type: 'between'; key: string};

/** Short, so that the milestones and members are near. */
const FIRST_PAGE = {open: 8, done: 3};
const BETWEEN: Item = {type: 'between', key: 'between'};

const useProjectTasks = (projectId: string, status: TaskStatus) =>
  useTaskSearch({
    text: '',
    filter: {projectIds: [projectId], priorities: [], status},
    firstPage: FIRST_PAGE[status],
  });

/** A project's open tasks, its milestones and members, and its finished tasks. */
export function ProjectContents({
  project,
  rights,
  header,
}: ProjectContentsProps) {
  const {t} = useTranslation();
  const open = useProjectTasks(project.id, 'open');
  const done = useProjectTasks(project.id, 'done');
  const pending = done.live.failed ? done.live : open.live;
  const nothingOpen = open.live.data?.views.length === 0;

  function section(status: TaskStatus, items: ResultItem[]): Item[] {
    const group = t(`search.status.${status}`);
    return underHeading(group, items).map(item => ({...item, group}));
  }

  const renderItem = (item: Item) =>
    item.type === 'between' ? (
      <View style={styles.between}>
        <Pending live={pending} />
        {nothingOpen && (
          <AppText variant="label" tone="muted">
            {t('projects.noTasks')}
          </AppText>
        )}
        <Milestones project={project} rights={rights} />
        <SharingSection project={project} />
      </View>
    ) : (
      <View role="group" aria-label={item.group}>
        {renderResult(item)}
      </View>
    );

  return (
    <List
      items={[
        ...section('open', taskItems('open', open)),
        BETWEEN,
        ...section('done', taskItems('done', done)),
      ]}
      keyOf={item => item.key}
      typeOf={item => item.type}
      renderItem={renderItem}
      // It holds the state of its sheets.
      keepDrawn={[BETWEEN.key]}
      gap={space.sm}
      header={header}
    />
  );
}

const styles = StyleSheet.create({
  between: {gap: space.md, paddingVertical: space.sm},
});
