import {useDeferredValue} from 'react';
import {Banner} from '../../../components/basics/Banner';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useTranslation} from '../../../i18n/useTranslation';
import type {ChartProps} from '../detail';
import {HeatMap} from './HeatMap';
import {HourChart} from './HourChart';
import {PrayerChart} from './PrayerChart';
import {ProjectChart} from './ProjectChart';
import {WeekChart} from './WeekChart';
import {WeekdayChart} from './WeekdayChart';

interface WorkViewProps extends ChartProps {
  goalMin: number;
}

type Shown = Pick<ChartProps, 'report' | 'metric'>;

/** The Tasks view and the Time view, which differ only in what they count. */
export function WorkView({report, metric, goalMin, onOpen}: WorkViewProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  // The cards that begin below the screen's edge are drawn after those in sight.
  const later = useDeferredValue<Shown | null>({report, metric}, null);

  if (report[metric].total === 0) {
    const openTime = {
      label: t('more.Time'),
      onPress: () => navigation.navigate('Time'),
    };
    return (
      <Banner
        text={t(`insights.nothing.${metric}`)}
        action={metric === 'minutes' ? openTime : undefined}
      />
    );
  }
  return (
    <>
      <PrayerChart report={report} metric={metric} onOpen={onOpen} />
      <WeekdayChart report={report} metric={metric} onOpen={onOpen} />
      {later && (
        <>
          <HourChart {...later} onOpen={onOpen} />
          <HeatMap {...later} onOpen={onOpen} />
          <ProjectChart {...later} onOpen={onOpen} />
          <WeekChart {...later} goalMin={goalMin} onOpen={onOpen} />
        </>
      )}
    </>
  );
}
