import {holds} from '../../../domain/insights/period';
import {usePeriodName} from '../../../hooks/usePeriodName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {ChartCard} from '../charts/ChartCard';
import {DenseChart} from '../charts/DenseChart';
import type {ChartProps} from '../detail';
import {useFigures} from '../useFigures';

interface WeekChartProps extends ChartProps {
  /** 0 for none. */
  goalMin: number;
}

const AXIS_LABELS = 4;

export function WeekChart({report, metric, goalMin, onOpen}: WeekChartProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const periodName = usePeriodName();
  const {weeks, activity} = report;
  const hasGoal = metric === 'minutes' && goalMin > 0;
  const reached = weeks.filter(week => week.minutes >= goalMin);
  // The running week can still reach the goal, so it counts only once it has.
  const decided = weeks.filter(
    week => reached.includes(week) || week.to < activity.today,
  );
  const stride = Math.ceil(weeks.length / AXIS_LABELS);
  if (weeks.length === 0) {
    return null;
  }

  return (
    <ChartCard
      title={t(hasGoal ? 'insights.weekly.goalTitle' : 'insights.weekly.title')}
      note={
        hasGoal && decided.length > 0
          ? t('insights.weekly.goal', {
              goal: format.duration(goalMin),
              reached: reached.length,
              count: decided.length,
            })
          : null
      }>
      <DenseChart
        bars={weeks.map(week => ({
          name: holds(week, activity.today)
            ? t('insights.weekly.running')
            : periodName(week),
          value: week[metric],
          figure: figures.exact(metric, week[metric]),
          onOpen: () => onOpen({kind: 'work', metric, week}),
        }))}
        initial={weeks.length - 1}
        levels={
          hasGoal
            ? [
                {
                  value: goalMin,
                  label: figures.brief(metric, goalMin),
                  strong: true,
                },
              ]
            : figures.levels(
                metric,
                Math.max(...weeks.map(week => week[metric])),
              )
        }
        axis={weeks.flatMap(({from}, index) =>
          index % stride === 0 && index + stride <= weeks.length
            ? {index, label: format.date(from, 'short')}
            : [],
        )}
        previousLabel={t('time.earlierWeek')}
        nextLabel={t('time.laterWeek')}
      />
    </ChartCard>
  );
}
