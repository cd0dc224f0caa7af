import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {BarChart} from '../charts/BarChart';
import {ChartCard} from '../charts/ChartCard';
import type {ChartProps} from '../detail';
import {useFigures} from '../useFigures';

export function WeekdayChart({report, metric, onOpen}: ChartProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const {byWeekday} = report[metric];
  const finding =
    metric === 'done'
      ? report.findings.find(each => each.kind === 'weekdays')
      : undefined;

  const bars = figures.weekdays.map(weekday => {
    const value = byWeekday[weekday] ?? 0;
    const before = report.previous?.[metric].byWeekday[weekday];
    return {
      name: figures.shortWeekday(weekday),
      value,
      strong:
        finding?.weekdays.includes(weekday) ?? value === Math.max(...byWeekday),
      figure: figures.brief(metric, value),
      spoken: figures.spoken(metric, format.weekday(weekday), value, before),
      onPress: () => onOpen({kind: 'work', metric, weekdays: [weekday]}),
    };
  });

  return (
    <ChartCard title={t('insights.byWeekday')}>
      <BarChart bars={bars} />
    </ChartCard>
  );
}
