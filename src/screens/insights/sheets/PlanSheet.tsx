import {planBehind} from '../../../domain/insights/lists';
import {
  doneByDayEnd,
  slippedOf,
  tallyPlan,
  type Commitment,
} from '../../../domain/insights/plan';
import {useDayName} from '../../../hooks/useDayName';
import {usePeriodName} from '../../../hooks/usePeriodName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {Prayer} from '../../../model/basics';
import {LineSheet, type DetailSheetProps} from './LineSheet';
import {OpenableLine} from './OpenableLine';

interface PlanSheetProps extends DetailSheetProps {
  /** Without it, the whole plan. */
  prayer?: Prayer;
}

export const planKey = ({task, date, prayer}: Commitment) =>
  `${task.id} ${date} ${prayer}`;

export function PlanLine({
  commitment: {task, date, prayer, outcome},
}: {
  commitment: Commitment;
}) {
  const {t} = useTranslation();
  const dayName = useDayName();
  return (
    <OpenableLine
      task={task}
      detail={`${dayName(date)} · ${t(`prayer.${prayer}`)}`}
      figure={t(`insights.outcome.${outcome}`)}
    />
  );
}

/** What was planned, and what became of it. */
export function PlanSheet({report, prayer, onClose}: PlanSheetProps) {
  const {t} = useTranslation();
  const periodName = usePeriodName();
  const items = planBehind(report.activity, prayer);
  const tally = tallyPlan(items);
  const {planned} = tally;
  return (
    <LineSheet
      title={
        prayer
          ? t('insights.plan.after', {prayer: t(`prayer.${prayer}`)})
          : t('insights.view.plan')
      }
      subtitle={periodName(report.period)}
      summary={
        prayer
          ? t('insights.plan.share', {slipped: slippedOf(tally), planned})
          : t('insights.plan.byDayEnd', {done: doneByDayEnd(tally), planned})
      }
      items={items}
      keyOf={planKey}
      renderItem={each => <PlanLine commitment={each} />}
      onClose={onClose}
    />
  );
}
