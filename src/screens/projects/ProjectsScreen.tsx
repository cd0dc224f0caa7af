import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {IconButton} from '../../components/basics/IconButton';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {List} from '../../components/lists/List';
import {FREE_LIMIT} from '../../domain/access';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useOpenTaskCounts, useProjects} from '../../queries/projects';
import {useAppSelector} from '../../queries/useStore';
import type {Project} from '../../model/project';
import {selectToday} from '../../store/selectors';
import {space} from '../../theme';
import {ProjectCard} from './ProjectCard';
import {ProjectSheet} from './ProjectSheet';

type Item =
  | {type: 'project'; project: Project; openTasks: number; locked: boolean}
  | {type: 'add'}
  | {type: 'archived'};

export function ProjectsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const {live, projects, mayAdd, excess, lockedIds} = useProjects();
  const counts = useOpenTaskCounts(today).data;
  const [adding, setAdding] = useState(false);
  const active = projects.filter(project => !project.archived);
  const archived = projects.filter(project => project.archived);

  const add = () =>
    mayAdd
      ? setAdding(true)
      : navigation.navigate('Paywall', {feature: 'projects'});

  const cardOf = (project: Project): Item => ({
    type: 'project',
    project,
    openTasks: counts?.get(project.id) ?? 0,
    locked: lockedIds.has(project.id),
  });
  const items: Item[] = [
    ...active.map(cardOf),
    {type: 'add'},
    ...(archived.length > 0 ? [{type: 'archived'} as const] : []),
    ...archived.map(cardOf),
  ];

  function renderItem(item: Item) {
    if (item.type === 'project') {
      return <ProjectCard {...item} />;
    }
    if (item.type === 'archived') {
      return <Section title={t('projects.archived')}>{null}</Section>;
    }
    return (
      <View style={styles.add}>
        {active.length === 0 ? (
          <EmptyState
            icon="folder-outline"
            title={t('projects.emptyTitle')}
            text={t('projects.emptyText')}>
            <Button icon="plus" label={t('projects.new')} onPress={add} />
          </EmptyState>
        ) : (
          <Button
            look="outlined"
            icon="plus"
            label={t('projects.new')}
            onPress={add}
          />
        )}
        {!mayAdd && (
          <AppText variant="small" tone="muted" style={styles.hint}>
            {t('projects.limitHint', {limit: FREE_LIMIT, count: excess})}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Screen
      tab
      scrolls={false}
      title={t('tab.Projects')}
      actions={
        <IconButton
          icon="magnify"
          label={t('more.Search')}
          onPress={() => navigation.navigate('Search')}
        />
      }>
      <List
        items={live.data ? items : []}
        keyOf={item => (item.type === 'project' ? item.project.id : item.type)}
        typeOf={item => item.type}
        renderItem={renderItem}
        gap={space.sm}
        header={
          <View style={styles.header}>
            <Pending live={live} />
          </View>
        }
      />
      {adding && (
        <ProjectSheet projects={projects} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: space.xs},
  add: {gap: space.md, paddingVertical: space.sm},
  hint: {textAlign: 'center'},
});
