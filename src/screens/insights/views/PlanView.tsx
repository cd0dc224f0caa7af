import {Banner} from '../../../components/basics/Banner';
import {overrunShare} from '../../../domain/insights/findings/overruns';
import {timedBehind} from '../../../domain/insights/lists';
import {slippedOf} from '../../../domain/insights/plan';
import {sumOf} from '../../../domain/insights/tally';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRAYERS, perPrayer} from '../../../model/basics';
import {usePalette} from '../../../theme';
import {ChartCard, type LegendKey} from '../charts/ChartCard';
import {ShareRow} from '../charts/ShareRow';
import type {CardProps} from '../detail';
import {useFigures} from '../useFigures';

function SlipCard({report: {plans, findings}, onOpen}: CardProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const slip = findings.find(each => each.kind === 'slip');
  const legend: LegendKey[] = [
    {label: t('insights.plan.kept'), tone: 'primary'},
    {label: t('insights.outcome.inBatch'), tone: 'softGreen'},
    {label: t('insights.plan.slipped'), tone: 'warningFill'},
  ];
  const batched = PRAYERS.some(prayer => plans[prayer].inBatch > 0);
  return (
    <ChartCard
      title={t('insights.plan.title')}
      legend={legend.filter(key => batched || key.tone !== 'softGreen')}>
      {PRAYERS.map(prayer => {
        const {planned, inWindow, earlier, inBatch} = plans[prayer];
        const slipped = slippedOf(plans[prayer]);
        return (
          <ShareRow
            key={prayer}
            name={t(`prayer.${prayer}`)}
            figure={
              planned > 0
                ? t('insights.plan.share', {slipped, planned})
                : t('insights.plan.none')
            }
            whole={planned}
            bars={[
              [
                {value: inWindow + earlier, color: palette.primary},
                {value: inBatch, color: palette.softGreen},
                {value: slipped, color: palette.warningFill},
              ],
            ]}
            onPress={() =>
              onOpen(slip?.prayer === prayer ? slip : {kind: 'plan', prayer})
            }
          />
        );
      })}
    </ChartCard>
  );
}

function DurationCard({report: {activity}, onOpen}: CardProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {count, total} = overrunShare(timedBehind(activity));
  return (
    total > 0 && (
      <ChartCard title={t('insights.timed.card')}>
        <ShareRow
          name={t('insights.timed.title')}
          figure={t('insights.timed.share', {over: count, total})}
          whole={total}
          bars={[
            [
              {value: total - count, color: palette.primary},
              {value: count, color: palette.warningFill},
            ],
          ]}
          onPress={() => onOpen({kind: 'timed'})}
        />
      </ChartCard>
    )
  );
}

function PlannedTimeCard({report: {activity, minutes}, onOpen}: CardProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const figures = useFigures();
  const shortly = (value: number) =>
    value < 60
      ? figures.exact('minutes', value)
      : figures.brief('minutes', value, 100);
  const planned = perPrayer(prayer =>
    sumOf(
      activity.commitments.map(each =>
        each.prayer === prayer ? each.minutes : 0,
      ),
    ),
  );
  const whole = Math.max(
    ...Object.values(planned),
    ...Object.values(minutes.byPrayer),
  );
  return (
    <ChartCard
      title={t('insights.time.title')}
      legend={[
        {label: t('insights.time.tracked'), tone: 'primary'},
        {label: t('insights.time.planned'), tone: 'softGreen'},
      ]}>
      {PRAYERS.map(prayer => (
        <ShareRow
          key={prayer}
          name={t(`prayer.${prayer}`)}
          figure={t('insights.time.share', {
            tracked: shortly(minutes.byPrayer[prayer]),
            planned: shortly(planned[prayer]),
          })}
          whole={whole}
          bars={[
            [{value: minutes.byPrayer[prayer], color: palette.primary}],
            [{value: planned[prayer], color: palette.softGreen}],
          ]}
          onPress={() =>
            onOpen({kind: 'work', metric: 'minutes', prayers: [prayer]})
          }
        />
      ))}
    </ChartCard>
  );
}

export function PlanView({report, onOpen}: CardProps) {
  const {t} = useTranslation();
  if (report.percentOfPlan === null) {
    return <Banner text={t('insights.nothing.plan')} />;
  }
  return (
    <>
      <SlipCard report={report} onOpen={onOpen} />
      <DurationCard report={report} onOpen={onOpen} />
      {report.minutes.total > 0 && (
        <PlannedTimeCard report={report} onOpen={onOpen} />
      )}
    </>
  );
}
