import {useTranslation} from '../../../i18n/useTranslation';
import {ChartCard} from '../charts/ChartCard';
import {tile} from '../charts/shapes';
import {WeekGrid} from '../charts/WeekGrid';
import type {ChartProps} from '../detail';
import {useFigures} from '../useFigures';

/** No text colour has enough contrast on the strengths between the last two. */
const STRENGTHS = [0.13, 0.26, 0.4, 0.55, 1];
const EMPTY = 0.05;

export function HeatMap({report, metric, onOpen}: ChartProps) {
  const {t} = useTranslation();
  const figures = useFigures();
  const values = report[metric].byPrayerAndWeekday;
  const top = Math.max(...Object.values(values).flat());
  return (
    <ChartCard title={t('insights.heatMap')}>
      <WeekGrid
        cellOf={(prayer, weekday, box) => {
          const value = values[prayer][weekday] ?? 0;
          const opacity =
            STRENGTHS[Math.ceil((value / top) * STRENGTHS.length) - 1] ?? EMPTY;
          const full = opacity === 1;
          return {
            shapes: [
              {
                outline: tile(box, 7),
                tone: full ? 'primary' : 'accent',
                opacity,
              },
            ],
            figure:
              value > 0
                ? {
                    text: figures.brief(metric, value),
                    tone: full ? 'onPrimary' : 'text',
                  }
                : undefined,
            spoken: figures.exact(metric, value),
            onPress: () =>
              onOpen({
                kind: 'work',
                metric,
                prayers: [prayer],
                weekdays: [weekday],
              }),
          };
        }}
      />
    </ChartCard>
  );
}
