import {DAY_MIN, usualBands} from '../../../domain/insights/bands';
import {minutesToClock} from '../../../domain/time/dates';
import {useTranslation} from '../../../i18n/useTranslation';
import type {PerPrayer} from '../../../model/basics';
import {useFormat} from '../../../queries/useStore';
import type {Tone} from '../../../theme';
import {ChartCard} from '../charts/ChartCard';
import {DenseChart} from '../charts/DenseChart';
import type {ChartProps} from '../detail';
import {useFigures} from '../useFigures';

const AXIS_HOURS = [0, 6, 12, 18];
/** Neighbours never share a tone. */
const TONES: PerPrayer<Tone> = {
  fajr: 'accent',
  dhuhr: 'heading',
  asr: 'accent',
  maghrib: 'warningFill',
  isha: 'heading',
};

export function HourChart({report, metric, onOpen}: ChartProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const {byHour} = report[metric];
  const top = Math.max(...byHour);
  return (
    <ChartCard title={t('insights.byHour')}>
      <DenseChart
        bars={byHour.map((value, hour) => ({
          name: figures.hour(hour),
          value,
          figure: figures.exact(metric, value),
          onOpen: () => onOpen({kind: 'work', metric, hour}),
        }))}
        initial={byHour.indexOf(top)}
        levels={figures.levels(metric, top)}
        axis={AXIS_HOURS.map(index => ({
          index,
          label: format.clock(minutesToClock(index * 60)).replace(':00 ', ' '),
        }))}
        stretches={usualBands(report.activity.segments).map(band => ({
          label: t(`prayer.${band.prayer}`),
          from: band.from / DAY_MIN,
          to: band.to / DAY_MIN,
          tone: TONES[band.prayer],
        }))}
        previousLabel={t('insights.earlierHour')}
        nextLabel={t('insights.laterHour')}
      />
    </ChartCard>
  );
}
