import {useTranslation} from 'react-i18next';
import {HeatGrid} from './charts/HeatGrid';
import {useCompact} from '../../hooks/useCompact';
import {useFormat} from '../../queries/useStore';
import {PRAYERS} from '../../model/basics';
import {ChartCard} from './ChartCard';
import type {ChartProps} from './chartProps';
import {useFigures} from './useFigures';

export function HeatMap({report, metric, onDrill}: ChartProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const compact = useCompact();
  // A cell has no room for a unit, so it shows hours and the note says so.
  const inHours = (minutes: number) => {
    const hours = Math.max(0.1, minutes / 60);
    return format.number(hours < 10 ? hours : Math.round(hours));
  };

  const rows = PRAYERS.map(prayer => ({
    label: t(`prayer.${prayer}`),
    cells: figures.weekdays.map(weekday => {
      const value = report[metric].byPrayerAndWeekday[prayer][weekday] ?? 0;
      return {
        value,
        figure: metric === 'done' ? String(value) : inHours(value),
        spoken: figures.spoken(
          metric,
          `${t(`prayer.${prayer}`)}, ${format.weekday(weekday)}`,
          value,
        ),
        onPress: () => onDrill({view: metric, prayer, weekday}),
      };
    }),
  }));
  const columns = figures.weekdays.map(weekday =>
    figures.shortWeekday(weekday).slice(0, compact ? 2 : 3),
  );

  return (
    <ChartCard
      title={t('insights.heatMap')}
      note={t(`insights.heatNote.${metric}`)}>
      <HeatGrid label={t('insights.heatMap')} columns={columns} rows={rows} />
    </ChartCard>
  );
}
