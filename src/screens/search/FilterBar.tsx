import {StyleSheet, View} from 'react-native';
import {ChipRow} from '../../components/forms/Chip';
import {Segmented} from '../../components/forms/Segmented';
import type {TaskFilter} from '../../domain/search/filter';
import {useTranslation} from '../../i18n/useTranslation';
import {useProjects} from '../../queries/projects';
import {PRIORITIES, TASK_STATUSES} from '../../model/task';
import {space} from '../../theme';
import {FilterChip} from './FilterChip';
import {SavedFilters} from './SavedFilters';

interface FilterBarProps {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}

const STATUSES = ['all', ...TASK_STATUSES] as const;

export function FilterBar({filter, onChange}: FilterBarProps) {
  const {t} = useTranslation();
  const {projects} = useProjects();
  const activeFirst = [...projects].sort(
    (a, b) => Number(a.archived) - Number(b.archived),
  );
  return (
    <View style={styles.bar}>
      <Segmented
        label={t('search.statusLabel')}
        options={STATUSES.map(value => ({
          value,
          label: t(`search.status.${value}`),
        }))}
        value={filter.status ?? 'all'}
        onChange={status =>
          onChange({...filter, status: status === 'all' ? null : status})
        }
      />
      <ChipRow>
        {projects.length > 0 && (
          <FilterChip
            icon="folder-outline"
            title={t('search.project')}
            options={activeFirst.map(({id, name, color}) => ({
              value: id,
              label: name,
              dot: color,
            }))}
            chosen={filter.projectIds}
            onChange={projectIds => onChange({...filter, projectIds})}
          />
        )}
        <FilterChip
          icon="flag-outline"
          title={t('search.priority')}
          options={[...PRIORITIES]
            .reverse()
            .map(value => ({value, label: t(`priority.${value}`)}))}
          chosen={filter.priorities}
          onChange={priorities => onChange({...filter, priorities})}
        />
      </ChipRow>
      <SavedFilters filter={filter} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({bar: {gap: space.xs}});
