import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Segmented} from '../../components/Segmented';
import {METRICS, type Metric} from '../../domain/insights/ledger';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {PRAYERS} from '../../model/basics';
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

export function ReportCards({goalMin, ...findings}: ReportCardsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {report, onDrill} = findings;
  const [chosen, setChosen] = useState<Metric | null>(null);
  const metric =
    chosen ??
    (report.done.total === 0 && report.minutes.total > 0 ? 'minutes' : 'done');
  const card = {report, onDrill};
  const chart = {...card, metric};
  const planned = PRAYERS.some(prayer => report.plans[prayer].planned > 0);
  const openTime = {
    label: t('more.Time'),
    onPress: () => navigation.navigate('Time'),
  };

  return (
    <>
      <Headlines {...card} />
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
        <>
          <PrayerChart {...chart} />
          <WeekdayChart {...chart} />
          <HourChart {...chart} />
          <HeatMap {...chart} />
          <TrendChart {...chart} goalMin={goalMin} />
        </>
      ) : (
        <Banner
          text={t(`insights.nothing.${metric}`)}
          action={metric === 'minutes' ? openTime : undefined}
        />
      )}
      {metric === 'done' && goalMin > 0 && report.minutes.total > 0 && (
        <TrendChart {...card} metric="minutes" goalMin={goalMin} />
      )}
      {planned && <KeptPlanCard {...card} />}
      {planned && <PlannedTimeCard {...card} />}
      <MarksCard report={report} />
    </>
  );
}
