import {prayersBehind} from '../../../domain/insights/lists';
import {tallyStatuses} from '../../../domain/insights/prayers';
import {daysBetween} from '../../../domain/time/dates';
import {useTranslation} from '../../../i18n/useTranslation';
import {ChartCard} from '../charts/ChartCard';
import type {Shape} from '../charts/Drawing';
import {tile} from '../charts/shapes';
import {WeekGrid} from '../charts/WeekGrid';
import type {CardProps} from '../detail';
import {useFigures} from '../useFigures';
import {STATUSES, STATUS_LOOKS} from './statusLook';

const DOTS_A_LINE = 4;

/** A dot for each day, in the order of the weeks. An excused day has none. */
export function StatusGrid({report: {activity, period}, onOpen}: CardProps) {
  const {t} = useTranslation();
  const figures = useFigures();
  const weekOf = (date: string) =>
    Math.floor(daysBetween(period.from, date) / 7);
  const lines = Math.ceil((weekOf(period.to) + 1) / DOTS_A_LINE);
  const all = tallyStatuses(activity.prayers);

  return (
    <ChartCard
      title={t('insights.heatMap')}
      legend={STATUSES.filter(status => all[status] > 0).map(status => ({
        label: t(`mark.${status}`),
        ...STATUS_LOOKS[status],
      }))}>
      <WeekGrid
        cellOf={(prayer, weekday, box) => {
          const days = prayersBehind(activity, prayer, weekday);
          const pitch = Math.min(12, (box.width - 4) / DOTS_A_LINE);
          const dots = days.map(({date, status}): Shape => {
            const {tone, shape, scale} = STATUS_LOOKS[status];
            const across = (weekOf(date) % DOTS_A_LINE) - (DOTS_A_LINE - 1) / 2;
            const down =
              Math.floor(weekOf(date) / DOTS_A_LINE) - (lines - 1) / 2;
            const x = box.x + box.width / 2 + across * pitch;
            const y = box.y + box.height / 2 + down * pitch;
            return {tone, outline: shape(x, y, 0.38 * pitch * scale)};
          });
          return {
            shapes: [{outline: tile(box, 7), tone: 'sunken'}, ...dots],
            spoken: figures.statuses(tallyStatuses(days)),
            onPress: () => onOpen({kind: 'prayerDays', prayer, weekday}),
          };
        }}
      />
    </ChartCard>
  );
}
