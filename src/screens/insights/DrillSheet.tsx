import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {PeriodArrows} from '../../components/layout/PeriodArrows';
import {Segmented} from '../../components/forms/Segmented';
import {Sheet} from '../../components/sheets/Sheet';
import {TaskLine} from '../time/TaskLine';
import {METRICS, type Ledger} from '../../domain/insights/ledger';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePeriodName} from '../../hooks/usePeriodName';
import {useProjects} from '../../queries/projects';
import {useFormat} from '../../queries/useStore';
import type {Drill} from './chartProps';
import {useDrillLines} from './useDrillLines';
import {useFigures} from './useFigures';

interface DrillSheetProps {
  ledger: Ledger;
  drill: Drill;
  onChange(drill: Drill | null): void;
}

const PAGE = 30;

export function DrillSheet({ledger, drill, onChange}: DrillSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const periodName = usePeriodName();
  const navigation = useAppNavigation();
  const {byId} = useProjects();
  const {height} = useWindowDimensions();
  const [limit, setLimit] = useState(PAGE);
  const {total, count, lines} = useDrillLines(ledger, drill, limit);
  const {view, period, prayer, weekday, hour} = drill;

  const names = [
    prayer && t('insights.drill.after', {prayer: t(`prayer.${prayer}`)}),
    weekday !== undefined && format.weekday(weekday),
    hour !== undefined && figures.hour(hour),
    view === 'timed' && t('insights.view.timed'),
  ].filter(Boolean);
  // A plan has windows and days, but no hours.
  const views = hour === undefined ? ([...METRICS, 'plan'] as const) : METRICS;

  return (
    <Sheet
      title={names.join(' · ') || periodName(period)}
      subtitle={names.length > 0 ? periodName(period) : undefined}
      onClose={() => onChange(null)}>
      {hour !== undefined && (
        <PeriodArrows
          label={figures.hour(hour)}
          previousLabel={t('insights.drill.earlierHour')}
          nextLabel={t('insights.drill.laterHour')}
          onStep={step => onChange({...drill, hour: (hour + step + 24) % 24})}
        />
      )}
      {view !== 'timed' && (
        <Segmented
          label={t('insights.show')}
          options={views.map(value => ({
            value,
            label: t(`insights.view.${value}`),
          }))}
          value={view}
          onChange={chosen => onChange({...drill, view: chosen})}
        />
      )}
      <AppText
        role="status"
        aria-live="polite"
        variant="strong"
        tone={count > 0 ? 'heading' : 'muted'}>
        {count > 0 ? total : t(`insights.drill.empty.${view}`)}
      </AppText>
      {/* A full sheet keeps the hour's arrows under the thumb. */}
      <View style={hour !== undefined && {minHeight: height * 0.75}}>
        {lines.map(({task, detail, figure}, index) => (
          <TaskLine
            key={index}
            title={task.title}
            detail={detail}
            figure={figure}
            color={byId.get(task.projectId)?.color}
            onPress={() => navigation.navigate('TaskEditor', {taskId: task.id})}
          />
        ))}
      </View>
      {count > limit && (
        <Button
          look="plain"
          label={t('insights.drill.more', {left: count - limit})}
          onPress={() => setLimit(limit * 2)}
        />
      )}
    </Sheet>
  );
}
