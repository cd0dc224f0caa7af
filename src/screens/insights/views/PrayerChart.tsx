import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/forms/Chip';
import {ratePerHour} from '../../../domain/insights/figures';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRAYERS} from '../../../model/basics';
import {BarChart} from '../charts/BarChart';
import {ChartCard} from '../charts/ChartCard';
import type {ChartProps} from '../detail';
import {useFigures} from '../useFigures';

export function PrayerChart({report, metric, onOpen}: ChartProps) {
  const {t} = useTranslation();
  const figures = useFigures();
  const [hourly, setHourly] = useState(false);
  const finding =
    metric === 'done'
      ? report.findings.find(each => each.kind === 'prayers')
      : undefined;

  const values = PRAYERS.map(prayer =>
    hourly
      ? ratePerHour(report, metric, prayer)
      : report[metric].byPrayer[prayer],
  );
  const top = Math.max(...values.map(value => value ?? 0));
  const bars = PRAYERS.map((prayer, index) => {
    const name = t(`prayer.${prayer}`);
    const value = values[index] ?? null;
    const figure =
      value === null
        ? '–'
        : hourly
          ? figures.rate(metric, value)
          : figures.brief(metric, value);
    return {
      name,
      figure,
      value: value ?? 0,
      strong:
        finding && !hourly ? finding.prayers.includes(prayer) : value === top,
      spoken: hourly
        ? `${name}: ${t(`insights.spokenRate.${metric}`, {rate: figure})}`
        : figures.spoken(
            metric,
            name,
            value ?? 0,
            report.previous?.[metric].byPrayer[prayer],
          ),
      onPress: () => onOpen({kind: 'work', metric, prayers: [prayer]}),
    };
  });

  const pace = finding?.pace;
  const note = [
    finding &&
      t('insights.note.most', {prayers: figures.prayerNames(finding.prayers)}),
    pace &&
      t(pace.leads ? 'insights.note.leads' : 'insights.note.keepsUp', {
        prayer: t(`prayer.${pace.prayer}`),
      }),
  ];
  return (
    <ChartCard
      title={t('insights.byPrayer')}
      note={note.filter(Boolean).join(' ')}
      actions={
        <View style={styles.chips}>
          <Chip
            label={t('insights.total')}
            selected={!hourly}
            onPress={() => setHourly(false)}
          />
          <Chip
            label={t('insights.perHour')}
            selected={hourly}
            onPress={() => setHourly(true)}
          />
        </View>
      }>
      <BarChart bars={bars} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 6,
    marginVertical: -4,
  },
});
