import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import type {Project} from '../../model/project';
import {ON_PROJECT, radius, softShadow, space, themedStyles} from '../../theme';

interface ProjectCardProps {
  project: Project;
  openTasks: number;
  locked: boolean;
}

export function ProjectCard({project, openTasks, locked}: ProjectCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const kind = project.shared ? 'account-multiple-outline' : 'folder-outline';
  const detail = [
    openTasks > 0
      ? t('projects.openTasks', {count: openTasks})
      : t('projects.nothingOpen'),
    project.shared && t('projects.shared'),
    locked && t('projects.readOnly'),
  ];
  return (
    <Touch
      onPress={() =>
        navigation.navigate('ProjectDetail', {projectId: project.id})
      }
      style={styles.card}>
      <View style={[styles.mark, {backgroundColor: project.color}]}>
        <Icon
          name={project.archived ? 'archive-outline' : kind}
          size={26}
          color={ON_PROJECT}
        />
      </View>
      <View style={styles.words}>
        <AppText variant="strong" tone="heading" numberOfLines={3}>
          {project.name}
        </AppText>
        <AppText variant="small" tone="muted">
          {detail.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name={locked ? 'lock-outline' : 'chevron-right'} tone="muted" />
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    borderRadius: radius.lg,
    backgroundColor: color.surface,
    ...softShadow(color),
  },
  mark: {padding: space.sm, borderRadius: radius.md},
  words: {flex: 1},
}));
