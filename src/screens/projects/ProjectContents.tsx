import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Pending} from '../../components/layout/Pending';
import {List} from '../../components/lists/List';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import type {ProjectRights} from '../../domain/projectRights';
import {useTranslation} from '../../i18n/useTranslation';
import type {Row} from '../../model/entities';
import type {Milestone} from '../../model/project';
import type {TaskStatus} from '../../model/task';
import {useMilestones} from '../../queries/projects';
import {useTaskSearch} from '../../queries/search';
import {useAppDispatch} from '../../queries/useStore';
import {deleteMilestone} from '../../store/projects/milestones';
import {space} from '../../theme';
import {
  renderResult,
  taskItems,
  underHeading,
  type ResultItem,
} from '../search/resultItems';
import {SharingSection} from '../sharing/SharingSection';
import {MilestoneRow} from './MilestoneRow';
import {MilestoneSheet} from './MilestoneSheet';
import {MilestonesHead} from './MilestonesHead';

interface ProjectContentsProps {
  project: Row<'project'>;
  rights: ProjectRights;
  header: ReactElement;
}

type Item =
  | (ResultItem & {group: string})
  | {type: 'milestone'; key: string; milestone: Milestone}
  | {type: 'milestonesHead'; key: string}
  | {type: 'members'; key: string};

/** Short, so that the milestones and members are near. */
const FIRST_PAGE = {open: 8, done: 3};
const HEAD: Item = {type: 'milestonesHead', key: 'milestonesHead'};
const MEMBERS: Item = {type: 'members', key: 'members'};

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
  const dispatch = useAppDispatch();
  const open = useProjectTasks(project.id, 'open');
  const done = useProjectTasks(project.id, 'done');
  const {milestones} = useMilestones(project.id);
  const [opened, setOpened] = useState<Milestone | null>(null);
  const pending = done.live.failed ? done.live : open.live;
  const nothingOpen = open.live.data?.views.length === 0;

  function section(status: TaskStatus, items: ResultItem[]): Item[] {
    const group = t(`search.status.${status}`);
    return underHeading(group, items).map(item => ({...item, group}));
  }

  function renderItem(item: Item) {
    switch (item.type) {
      case 'milestonesHead':
        return (
          <View style={styles.head}>
            <Pending live={pending} />
            {nothingOpen && (
              <AppText variant="label" tone="muted">
                {t('projects.noTasks')}
              </AppText>
            )}
            <MilestonesHead project={project} rights={rights} />
          </View>
        );
      case 'milestone':
        return (
          <View role="group" aria-label={t('milestones.title')}>
            <MilestoneRow
              milestone={item.milestone}
              color={project.color}
              rights={rights}
              onOpen={setOpened}
            />
          </View>
        );
      case 'members':
        return (
          <View style={styles.members}>
            <SharingSection project={project} />
          </View>
        );
      default:
        return (
          <View role="group" aria-label={item.group}>
            {renderResult(item)}
          </View>
        );
    }
  }

  return (
    <>
      <List<Item>
        items={[
          ...section('open', taskItems('open', open)),
          HEAD,
          ...milestones.map(milestone => ({
            type: 'milestone' as const,
            key: `milestone/${milestone.id}`,
            milestone,
          })),
          MEMBERS,
          ...section('done', taskItems('done', done)),
        ]}
        keyOf={item => item.key}
        typeOf={item => item.type}
        renderItem={renderItem}
        // They hold the state of their sheets.
        keepDrawn={[HEAD.key, MEMBERS.key]}
        gap={space.sm}
        header={header}
      />
      {opened &&
        (rights.mayEditMilestones ? (
          <MilestoneSheet
            projectId={project.id}
            milestone={opened}
            onClose={() => setOpened(null)}
          />
        ) : (
          <ConfirmSheet
            danger
            title={t('naming.deleteQuestion', {name: opened.title})}
            confirmLabel={t('common.delete')}
            onConfirm={() => dispatch(deleteMilestone(opened))}
            onClose={() => setOpened(null)}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  head: {gap: space.md, paddingTop: space.sm},
  members: {paddingVertical: space.sm},
});
