import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from './charts/BarChart';
import {ChartText} from './charts/ChartText';
import {holds} from '../../domain/insights/period';
import {usePeriodName} from '../../hooks/usePeriodName';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {selectToday} from '../../store/selectors';
import {ChartCard, type LegendKey} from './ChartCard';
import type {ChartProps} from './chartProps';
import {useFigures} from './useFigures';

interface TrendChartProps extends ChartProps {
  /** 0 for none. */
  goalMin: number;
}

const AXIS_LABELS = 4;

export function TrendChart({
  report: {weeks, period},
  metric,
  goalMin,
  onDrill,
}: TrendChartProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const periodName = usePeriodName();
  const today = useAppSelector(selectToday);
  const goal = metric === 'minutes' ? goalMin : 0;
  const few = weeks.length <= AXIS_LABELS;
  const top = Math.max(...weeks.map(week => week[metric]));

  const bars = weeks.map(week => {
    const value = week[metric];
    const reached = goal > 0 && value >= goal;
    const spoken = [
      figures.spoken(metric, periodName(week), value),
      holds(week, today) && t('insights.trend.soFar'),
      reached && t('insights.trend.reached'),
    ];
    return {
      value,
      strong: goal > 0 ? reached : value === top,
      figure:
        few || (metric === 'done' && top < 100) || value === top
          ? figures.brief(metric, value, 100)
          : undefined,
      spoken: spoken.filter(Boolean).join(', '),
      onPress: () => onDrill({view: metric, period: week}),
    };
  });

  const running = weeks.some(week => holds(week, today));
  const reachedWeeks = weeks.filter(week => week.minutes >= goal).length;
  const note = [
    goal > 0
      ? t('insights.trend.goal', {
          goal: format.duration(goal),
          reached: reachedWeeks,
          weeks: weeks.length,
        })
      : t(`insights.trend.${metric}`),
    running && t('insights.trend.running'),
    weeks[0]?.from !== period.from && t('insights.trend.unaligned'),
  ];
  const title = t(
    goal > 0 ? 'insights.trend.goalTitle' : 'insights.trend.title',
  );
  const legend: LegendKey[] = [
    {label: t('insights.trend.reached'), tone: 'primary'},
  ];

  return (
    <ChartCard
      title={title}
      note={note.filter(Boolean).join(' ')}
      legend={goal > 0 ? legend : undefined}>
      <View>
        <BarChart
          label={title}
          bars={bars}
          height={84}
          target={goal || undefined}
        />
        <View aria-hidden style={styles.axis}>
          {weeks
            .filter((_, index) => index % (weeks.length / AXIS_LABELS) === 0)
            .map(({from}) => (
              <ChartText
                key={from}
                tone="label"
                style={[styles.tick, few && styles.centred]}>
                {format.date(from, 'short')}
              </ChartText>
            ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', marginTop: 6},
  tick: {flex: 1},
  centred: {textAlign: 'center'},
});
