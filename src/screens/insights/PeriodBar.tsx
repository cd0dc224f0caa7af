import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {ChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {Icon} from '../../components/basics/Icon';
import {PeriodArrows} from '../../components/layout/PeriodArrows';
import {Touch} from '../../components/basics/Touch';
import type {ProjectFilter} from '../../domain/insights/activity';
import type {Period} from '../../domain/insights/period';
import {NO_PROJECT} from '../../domain/insights/tally';
import {useCompact} from '../../hooks/useCompact';
import {usePeriodName} from '../../hooks/usePeriodName';
import {useTranslation} from '../../i18n/useTranslation';
import {useProjects} from '../../queries/projects';
import {space} from '../../theme';

interface PeriodBarProps {
  period: Period;
  atStart: boolean;
  atEnd: boolean;
  onStep(direction: 1 | -1): void;
  project: ProjectFilter;
  onFilter(project: ProjectFilter): void;
}

export function PeriodBar({
  period,
  project,
  onFilter,
  ...arrows
}: PeriodBarProps) {
  const {t} = useTranslation();
  const periodName = usePeriodName();
  const {projects} = useProjects();
  const compact = useCompact();
  const [choosing, setChoosing] = useState(false);
  const options = [
    {value: null, label: t('insights.allProjects')},
    ...projects.map(({id, name, color}) => ({
      value: id,
      label: name,
      icon: 'circle' as const,
      iconColor: color,
    })),
    {value: NO_PROJECT, label: t('common.noProject')},
  ];
  const chosen = options.find(option => option.value === project)?.label;
  const tone = project === null ? 'muted' : 'primary';

  return (
    <View style={styles.bar}>
      <PeriodArrows
        label={periodName(period)}
        previousLabel={t('insights.earlier')}
        nextLabel={t('insights.later')}
        {...arrows}
      />
      <Touch
        aria-label={`${t('insights.filter')}: ${chosen}`}
        onPress={() => setChoosing(true)}
        style={styles.filter}>
        {compact && project === null ? (
          <Icon name="folder-multiple-outline" size={20} tone={tone} />
        ) : (
          <AppText
            variant={project === null ? 'small' : 'smallStrong'}
            tone={tone}
            numberOfLines={1}
            style={styles.name}>
            {chosen}
          </AppText>
        )}
        <Icon name="chevron-down" size={18} tone={tone} />
      </Touch>
      {choosing && (
        <ChoiceSheet<ProjectFilter>
          title={t('insights.filter')}
          options={options}
          value={project}
          onChoose={onFilter}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginLeft: -space.md,
    marginVertical: -space.sm,
  },
  filter: {
    flexGrow: 1,
    flexBasis: 80,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: {flexShrink: 1},
});
