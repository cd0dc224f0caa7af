import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/basics/Banner';
import {Segmented} from '../../components/forms/Segmented';
import {METRICS, type Metric} from '../../domain/insights/ledger';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {PRAYERS} from '../../model/basics';
import type {ChartProps} from './chartProps';
import {FindingList} from './FindingList';
import {Headlines} from './Headlines';
import {HeatMap} from './HeatMap';
import {HourChart} from './HourChart';
import {MarksCard} from './MarksCard';
import {KeptPlanCard, PlannedTimeCard} from './PlanCards';
import {PrayerChart} from './PrayerChart';
import {TrendChart} from './TrendChart';
import {WeekdayChart} from './WeekdayChart';

interface ReportCardsProps extends ComponentProps<typeof FindingList> {
  goalMin: number;
}

function LowerCards({goalMin, ...chart}: ChartProps & {goalMin: number}) {
  const {report, metric} = chart;
  const planned = PRAYERS.some(prayer => report.plans[prayer].planned > 0);
  return (
    <>
      {report[metric].total > 0 && (
        <>
          <WeekdayChart {...chart} />
          <HourChart {...chart} />
          <HeatMap {...chart} />
          <TrendChart {...chart} goalMin={goalMin} />
        </>
      )}
      {metric === 'done' && goalMin > 0 && report.minutes.total > 0 && (
        <TrendChart {...chart} metric="minutes" goalMin={goalMin} />
      )}
      {planned && <KeptPlanCard {...chart} />}
      {planned && <PlannedTimeCard {...chart} />}
      <MarksCard report={report} />
    </>
  );
}

/** Give it stable handlers: it is memoised. */
export const ReportCards = memo(function Cards({
  goalMin,
  ...findings
}: ReportCardsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {report, onDrill} = findings;
  const [chosen, setChosen] = useState<Metric | null>(null);
  const metric =
    chosen ??
    (report.done.total === 0 && report.minutes.total > 0 ? 'minutes' : 'done');
  const openTime = {
    label: t('more.Time'),
    onPress: () => navigation.navigate('Time'),
  };
  // The cards that begin below the screen's edge are drawn after those in sight.
  const lower = useDeferredValue<ReactNode>(
    useMemo(
      () => (
        <LowerCards
          report={report}
          metric={metric}
          goalMin={goalMin}
          onDrill={onDrill}
        />
      ),
      [report, metric, goalMin, onDrill],
    ),
    null,
  );

  return (
    <>
      <Headlines report={report} onDrill={onDrill} />
      <FindingList {...findings} />
      <Segmented<Metric>
        label={t('insights.show')}
        options={METRICS.map(value => ({
          value,
          label: t(`insights.metric.${value}`),
        }))}
        value={metric}
        onChange={setChosen}
      />
      {report[metric].total > 0 ? (
        <PrayerChart report={report} metric={metric} onDrill={onDrill} />
      ) : (
        <Banner
          text={t(`insights.nothing.${metric}`)}
          action={metric === 'minutes' ? openTime : undefined}
        />
      )}
      {lower}
    </>
  );
});
