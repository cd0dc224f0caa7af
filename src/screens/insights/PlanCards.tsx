import {useTranslation} from 'react-i18next';
import {ShareBar} from './charts/ShareBar';
import {percentOf} from '../../domain/insights/plan';
import {PRAYERS} from '../../model/basics';
import {ChartCard} from './ChartCard';
import type {CardProps} from './chartProps';
import {PrayerRow} from './PrayerRow';
import {useFigures} from './useFigures';

/** What became of the tasks that were planned for each window. */
export function KeptPlanCard({report, onDrill}: CardProps) {
  const {t} = useTranslation();
  return (
    <ChartCard
      title={t('insights.kept.title')}
      note={t('insights.kept.note')}
      legend={[
        {label: t('insights.outcome.inWindow'), tone: 'primary'},
        {label: t('insights.kept.otherTime'), tone: 'softGreen'},
        {label: t('insights.outcome.open'), tone: 'outline'},
      ]}>
      {PRAYERS.map(prayer => {
        const {planned, inWindow, open} = report.plans[prayer];
        const share = {
          count: inWindow,
          total: planned,
          percent: percentOf(inWindow, planned),
        };
        return (
          <PrayerRow
            key={prayer}
            prayer={prayer}
            figure={
              planned > 0
                ? t('insights.kept.share', share)
                : t('insights.kept.none')
            }
            onPress={() => onDrill({view: 'plan', prayer})}>
            <ShareBar
              whole={planned}
              parts={[
                {value: inWindow, tone: 'primary'},
                {value: planned - inWindow - open, tone: 'softGreen'},
                {value: open, tone: 'outline'},
              ]}
            />
          </PrayerRow>
        );
      })}
    </ChartCard>
  );
}

export function PlannedTimeCard({
  report: {plans, minutes},
  onDrill,
}: CardProps) {
  const {t} = useTranslation();
  const figures = useFigures();
  const shortly = (value: number) =>
    value < 60
      ? figures.exact('minutes', value)
      : figures.brief('minutes', value, 100);
  const whole = Math.max(
    ...PRAYERS.flatMap(prayer => [
      plans[prayer].minutes,
      minutes.byPrayer[prayer],
    ]),
  );
  return (
    <ChartCard
      title={t('insights.time.title')}
      note={t('insights.time.note')}
      legend={[
        {label: t('insights.view.minutes'), tone: 'primary'},
        {label: t('insights.view.plan'), tone: 'softGreen'},
      ]}>
      {PRAYERS.map(prayer => {
        const [tracked, planned] = [
          minutes.byPrayer[prayer],
          plans[prayer].minutes,
        ];
        const figure = t('insights.time.share', {
          tracked: shortly(tracked),
          planned: shortly(planned),
        });
        return (
          <PrayerRow
            key={prayer}
            prayer={prayer}
            figure={figure}
            onPress={() => onDrill({view: 'minutes', prayer})}>
            <ShareBar
              height={7}
              whole={whole}
              parts={[{value: tracked, tone: 'primary'}]}
            />
            <ShareBar
              height={7}
              whole={whole}
              parts={[{value: planned, tone: 'softGreen'}]}
            />
          </PrayerRow>
        );
      })}
    </ChartCard>
  );
}
