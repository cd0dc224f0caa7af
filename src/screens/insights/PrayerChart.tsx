import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {BarChart} from './charts/BarChart';
import {ChartText} from './charts/ChartText';
import {ratePerHour} from '../../domain/insights/report';
import {leaderOf} from '../../domain/insights/tally';
import {useFormat} from '../../queries/useStore';
import {PRAYERS} from '../../model/basics';
import {radius, space, themedStyles} from '../../theme';
import {ChartCard, useComparisonLegend} from './ChartCard';
import type {ChartProps} from './chartProps';
import {useFigures} from './useFigures';

export function PrayerChart({report, metric, onDrill}: ChartProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const figures = useFigures();
  const {tag} = useFormat();
  const {byPrayer} = report[metric];
  const top = Math.max(...Object.values(byPrayer));
  const rates = PRAYERS.map(prayer => ratePerHour(report, metric, prayer));
  const fastest = leaderOf(rates.map(rate => rate ?? 0));
  const digits = metric === 'done' ? 2 : 1;
  const numbers = new Intl.NumberFormat(tag, {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  const rateTexts = rates.map(rate =>
    rate === null ? null : numbers.format(rate),
  );

  const bars = PRAYERS.map((prayer, index) => {
    const name = t(`prayer.${prayer}`);
    const value = byPrayer[prayer];
    const before = report.previous?.[metric].byPrayer[prayer];
    const rate = rateTexts[index];
    const spoken = [
      figures.spoken(metric, name, value, before),
      rate && t(`insights.spokenRate.${metric}`, {rate}),
    ];
    return {
      value,
      before,
      strong: value === top,
      figure: figures.brief(metric, value),
      foot: (
        <>
          <ChartText tone="label">{name}</ChartText>
          {before !== undefined && (
            <ChartText>{figures.change(metric, value - before)}</ChartText>
          )}
        </>
      ),
      spoken: spoken.filter(Boolean).join(', '),
      onPress: () => onDrill({view: metric, prayer}),
    };
  });

  return (
    <ChartCard
      title={t('insights.byPrayer')}
      note={t(`insights.tapHint.${metric}`)}
      legend={useComparisonLegend(report.previous !== null)}>
      <BarChart label={t('insights.byPrayer')} bars={bars} height={104} />
      <View aria-hidden style={styles.rates}>
        <AppText variant="caption" tone="muted" style={styles.ratesTitle}>
          {t(`insights.rate.${metric}`)}
        </AppText>
        <View style={styles.row}>
          {rateTexts.map((text, index) => (
            <ChartText
              key={index}
              strong={index === fastest}
              tone={index === fastest ? 'primary' : 'label'}
              style={styles.rate}>
              {text ?? '–'}
            </ChartText>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const useStyles = themedStyles(color => ({
  rates: {
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: color.tint,
  },
  ratesTitle: {textAlign: 'center', paddingHorizontal: space.sm},
  row: {flexDirection: 'row'},
  rate: {flex: 1, textAlign: 'center'},
}));
