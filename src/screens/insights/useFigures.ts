import {useTranslation} from 'react-i18next';
import type {Metric} from '../../domain/insights/ledger';
import {minutesToClock} from '../../domain/time/dates';
import {useAppSelector, useFormat} from '../../queries/useStore';

const HOUR_MIN = 60;

/** The words for a metric's values, and for the things that charts count by. */
export function useFigures() {
  const {t} = useTranslation();
  const format = useFormat();
  const weekStart = useAppSelector(state => state.settings.weekStart);

  const exact = (metric: Metric, value: number) =>
    metric === 'done'
      ? t('insights.tasks', {count: value})
      : format.duration(value);

  /** Hours lose their decimal from `wholeFrom` on, to fit a narrow column. */
  function brief(metric: Metric, value: number, wholeFrom = 10): string {
    if (metric === 'done' || value === 0) {
      return String(value);
    }
    const hours = value / HOUR_MIN;
    return value < HOUR_MIN
      ? t('insights.briefMinutes', {minutes: value})
      : t('insights.briefHours', {
          hours: format.number(hours < wholeFrom ? hours : Math.round(hours)),
        });
  }

  return {
    exact,
    brief,
    /** A bar's name and value, with the period before if there is one. */
    spoken: (metric: Metric, name: string, value: number, before?: number) =>
      t(before === undefined ? 'insights.bar' : 'insights.barAndBefore', {
        name,
        value: exact(metric, value),
        before: exact(metric, before ?? 0),
      }),
    change: (metric: Metric, difference: number) =>
      `${['−', '±', '+'][Math.sign(difference) + 1]}${brief(metric, Math.abs(difference))}`,
    hour: (hour: number) =>
      t('insights.between', {
        from: format.clock(minutesToClock(hour * HOUR_MIN)),
        to: format.clock(minutesToClock((hour + 1) * HOUR_MIN)),
      }),
    /** In the user's order. */
    weekdays: Array.from({length: 7}, (_, index) => (weekStart + index) % 7),
    shortWeekday: (weekday: number) =>
      format.weekday(weekday, 'dayShort').replace('.', ''),
  };
}
