import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Labelled} from '../../components/forms/Labelled';
import {NameSheet} from '../../components/sheets/NameSheet';
import {Touch} from '../../components/basics/Touch';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch} from '../../queries/useStore';
import {nameSchema, type Project} from '../../model/project';
import {
  createProject,
  editProject,
  unusedColor,
} from '../../store/projects/projects';
import {ON_PROJECT, PROJECT_COLORS, radius, space} from '../../theme';

interface ProjectSheetProps {
  /** The project to edit. Without one, the sheet makes a project. */
  project?: Project;
  /** The projects whose colours a new one avoids. */
  projects?: readonly Project[];
  onClose(): void;
}

const COLOR_NAMES = Object.keys(
  PROJECT_COLORS,
) as (keyof typeof PROJECT_COLORS)[];

export function ProjectSheet({
  project,
  projects = [],
  onClose,
}: ProjectSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [color, setColor] = useState(project?.color ?? unusedColor(projects));

  async function save(name: string) {
    const result = project
      ? await dispatch(editProject(project.id, name, color))
      : await dispatch(createProject(name, color));
    if (result === 'limit' || result === 'refused') {
      navigation.navigate('Paywall', {feature: 'projects'});
    }
    return result !== 'failed';
  }

  return (
    <NameSheet
      title={t(project ? 'projects.edit' : 'projects.new')}
      label={t('naming.name')}
      initial={project?.name}
      schema={nameSchema}
      onSave={save}
      onClose={onClose}>
      <Labelled label={t('projects.color')}>
        <View
          role="radiogroup"
          aria-label={t('projects.color')}
          style={styles.colors}>
          {COLOR_NAMES.map(name => {
            const own = PROJECT_COLORS[name];
            return (
              <Touch
                key={name}
                role="radio"
                aria-checked={own === color}
                aria-label={t(`projects.colors.${name}`)}
                onPress={() => setColor(own)}
                style={styles.target}>
                <View style={[styles.swatch, {backgroundColor: own}]}>
                  {own === color && <Icon name="check" color={ON_PROJECT} />}
                </View>
              </Touch>
            );
          })}
        </View>
      </Labelled>
    </NameSheet>
  );
}

const styles = StyleSheet.create({
  colors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.xs,
    marginBottom: space.xs,
  },
  target: {width: '25%', padding: space.xs},
  swatch: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
