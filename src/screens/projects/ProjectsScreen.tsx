import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {IconButton} from '../../components/basics/IconButton';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {FREE_LIMIT} from '../../domain/access';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useOpenTaskCounts, useProjects} from '../../queries/projects';
import {useAppSelector} from '../../queries/useStore';
import type {Project} from '../../model/project';
import {selectToday} from '../../store/selectors';
import {space} from '../../theme';
import {ProjectCard} from './ProjectCard';
import {ProjectSheet} from './ProjectSheet';

export function ProjectsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const {live, projects, mayAdd, lockedIds} = useProjects();
  const counts = useOpenTaskCounts(today).data;
  const [adding, setAdding] = useState(false);
  const active = projects.filter(project => !project.archived);
  const archived = projects.filter(project => project.archived);

  const add = () =>
    mayAdd
      ? setAdding(true)
      : navigation.navigate('Paywall', {feature: 'projects'});

  const cardOf = (project: Project) => (
    <ProjectCard
      key={project.id}
      project={project}
      openTasks={counts?.get(project.id) ?? 0}
      locked={lockedIds.has(project.id)}
    />
  );

  return (
    <Screen
      tab
      title={t('tab.Projects')}
      actions={
        <IconButton
          icon="magnify"
          label={t('more.Search')}
          onPress={() => navigation.navigate('Search')}
        />
      }>
      <Pending live={live} />
      {live.data && active.length === 0 && (
        <EmptyState
          icon="folder-outline"
          title={t('projects.emptyTitle')}
          text={t('projects.emptyText')}>
          <Button icon="plus" label={t('projects.new')} onPress={add} />
        </EmptyState>
      )}
      {active.length > 0 && (
        <>
          <View style={styles.list}>{active.map(cardOf)}</View>
          <Button
            look="outlined"
            icon="plus"
            label={t('projects.new')}
            onPress={add}
          />
        </>
      )}
      {!mayAdd && (
        <AppText variant="small" tone="muted" style={styles.hint}>
          {t('projects.limitHint', {limit: FREE_LIMIT})}
        </AppText>
      )}
      {archived.length > 0 && (
        <Section title={t('projects.archived')}>{archived.map(cardOf)}</Section>
      )}
      {adding && (
        <ProjectSheet projects={projects} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.sm},
  hint: {textAlign: 'center'},
});
