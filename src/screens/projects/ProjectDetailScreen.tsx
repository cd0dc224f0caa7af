import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {IconButton} from '../../components/basics/IconButton';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {FREE_LIMIT} from '../../domain/access';
import {projectRights} from '../../domain/projectRights';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useProjects} from '../../queries/projects';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {deleteProject, setArchived} from '../../store/projects/projects';
import {selectAccess} from '../../store/selectors';
import {showToast} from '../../store/toast/slice';
import {space} from '../../theme';
import {ProjectContents} from './ProjectContents';
import {ProjectOptions} from './ProjectOptions';

export function ProjectDetailScreen({route}: ScreenProps<'ProjectDetail'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const access = useAppSelector(selectAccess);
  const {live, projects, byId} = useProjects();
  const [choosing, setChoosing] = useState(false);
  const {projectId} = route.params;
  const project = byId.get(projectId);

  const toList = () => navigation.popTo('Home', {screen: 'Projects'});
  const toPaywall = () => navigation.navigate('Paywall', {feature: 'projects'});

  async function archive(archived: boolean) {
    if ((await dispatch(setArchived(projectId, archived))) === 'refused') {
      toPaywall();
    }
  }

  async function discard() {
    toList();
    if ((await dispatch(deleteProject(projectId))) === 'saved') {
      dispatch(showToast({text: t('projects.deleted')}));
    }
  }

  if (!project) {
    return (
      <Screen title={t('projects.one')}>
        <Pending live={live} />
        {live.data && (
          <EmptyState
            icon="folder-off-outline"
            title={t('projects.goneTitle')}
            text={t('projects.goneText')}>
            <Button label={t('projects.toList')} onPress={toList} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const rights = projectRights(project, projects, access);
  const unarchive = {
    label: t('projects.unarchive'),
    onPress: () => archive(false),
  };
  return (
    <Screen
      scrolls={false}
      title={project.name}
      actions={
        rights.owns && (
          <IconButton
            icon="dots-vertical"
            label={t('projects.options')}
            onPress={() => setChoosing(true)}
          />
        )
      }
      footer={
        rights.mayAddTasks && (
          <Button
            icon="plus"
            label={t('projects.addTask')}
            onPress={() => navigation.navigate('TaskEditor', {projectId})}
          />
        )
      }>
      <ProjectContents
        project={project}
        rights={rights}
        header={
          <View style={styles.header}>
            {rights.locked && (
              <Banner
                kind="warning"
                text={t('projects.lockedText', {
                  limit: FREE_LIMIT,
                  count: rights.inTheWay,
                })}
                action={{label: t('projects.seePremium'), onPress: toPaywall}}
              />
            )}
            {project.archived && (
              <Banner
                text={t('projects.archivedText')}
                action={rights.owns ? unarchive : undefined}
              />
            )}
          </View>
        }
      />
      {choosing && (
        <ProjectOptions
          project={project}
          mayRename={rights.mayRename}
          onArchive={archive}
          onDelete={discard}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: space.md, paddingBottom: space.xs},
});
