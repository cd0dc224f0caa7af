import {useTranslation} from 'react-i18next';
import {BarChart} from './charts/BarChart';
import {ChartText} from './charts/ChartText';
import {leaderOf} from '../../domain/insights/tally';
import {useFormat} from '../../queries/useStore';
import {ChartCard, useComparisonLegend} from './ChartCard';
import type {ChartProps} from './chartProps';
import {useFigures} from './useFigures';

export function WeekdayChart({report, metric, onDrill}: ChartProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const {byWeekday} = report[metric];
  const leader = leaderOf(byWeekday);

  const bars = figures.weekdays.map(weekday => {
    const value = byWeekday[weekday] ?? 0;
    const before = report.previous?.[metric].byWeekday[weekday];
    return {
      value,
      before,
      strong: value === Math.max(...byWeekday),
      figure: figures.brief(metric, value),
      foot: <ChartText tone="label">{figures.shortWeekday(weekday)}</ChartText>,
      spoken: figures.spoken(metric, format.weekday(weekday), value, before),
      onPress: () => onDrill({view: metric, weekday}),
    };
  });

  return (
    <ChartCard
      title={t('insights.byWeekday')}
      note={
        leader === null
          ? t('insights.dayFromFajr')
          : t('insights.weekdayLeads', {weekday: format.weekday(leader)})
      }
      legend={useComparisonLegend(report.previous !== null)}>
      <BarChart label={t('insights.byWeekday')} bars={bars} height={84} />
    </ChartCard>
  );
}
