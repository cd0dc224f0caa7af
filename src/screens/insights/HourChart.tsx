import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from './charts/BarChart';
import {ChartText} from './charts/ChartText';
import {leaderOf} from '../../domain/insights/tally';
import {minutesToClock} from '../../domain/time/dates';
import {useFormat} from '../../queries/useStore';
import {space} from '../../theme';
import {ChartCard, useComparisonLegend} from './ChartCard';
import type {ChartProps} from './chartProps';
import {BandBackdrop, BandStrip} from './PrayerBands';
import {useFigures} from './useFigures';

const AXIS_HOURS = [0, 6, 12, 18];

export function HourChart({report, metric, onDrill}: ChartProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const {byHour} = report[metric];
  const leader = leaderOf(byHour);

  const bars = byHour.map((value, hour) => {
    const before = report.previous?.[metric].byHour[hour];
    return {
      value,
      before,
      strong: value === Math.max(...byHour),
      spoken: figures.spoken(metric, figures.hour(hour), value, before),
      onPress: () => onDrill({view: metric, hour}),
    };
  });
  const peak =
    leader !== null &&
    t('insights.peakHour', {
      hour: figures.hour(leader),
      value: figures.exact(metric, byHour[leader] ?? 0),
    });

  return (
    <ChartCard
      title={t('insights.byHour')}
      note={[peak, t('insights.legendBands')].filter(Boolean).join('\n')}
      legend={useComparisonLegend(report.previous !== null)}>
      <View>
        <View style={styles.plot}>
          <BandBackdrop bands={report.bands} />
          <BarChart label={t('insights.byHour')} bars={bars} />
        </View>
        <BandStrip bands={report.bands} />
        <View aria-hidden style={styles.axis}>
          {AXIS_HOURS.map(hour => (
            <ChartText key={hour} style={styles.tick}>
              {format.clock(minutesToClock(hour * 60)).replace(':00 ', ' ')}
            </ChartText>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  plot: {paddingTop: space.sm},
  axis: {flexDirection: 'row', marginTop: space.xs},
  tick: {flex: 1},
});
