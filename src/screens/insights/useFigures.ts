import {
  lateOrMissed,
  markedOf,
  type PrayerSummary,
  type StatusTally,
} from '../../domain/insights/prayers';
import type {Metric} from '../../domain/insights/work';
import {minutesToClock} from '../../domain/time/dates';
import {useTranslation} from '../../i18n/useTranslation';
import type {Prayer} from '../../model/basics';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {STATUSES} from './views/statusLook';

const HOUR_MIN = 60;
const ROUND_NUMBERS = [1, 10, 100, 1000, 10_000].flatMap(n => [
  n,
  2 * n,
  5 * n,
]);
const ROUND_VALUES: Record<Metric, number[]> = {
  done: ROUND_NUMBERS,
  minutes: [
    1,
    2,
    5,
    10,
    15,
    30,
    ...ROUND_NUMBERS.map(hours => hours * HOUR_MIN),
  ],
};
const MAX_LEVELS = 3;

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

  const listOf = (names: string[]) =>
    names.length > 1
      ? t('insights.and', {
          first: names.slice(0, -1).join(', '),
          last: names[names.length - 1],
        })
      : names.join();

  /** "Monday to Friday" for three or more in a row. */
  function weekdayNames(some: readonly number[]): string {
    const starts = some.filter(weekday => !some.includes((weekday + 6) % 7));
    const [first = weekStart] = starts.length === 1 ? starts : [];
    const names = [...some]
      .sort((a, b) => ((a + 7 - first) % 7) - ((b + 7 - first) % 7))
      .map(weekday => format.weekday(weekday));
    return starts.length === 1 && names.length > 2
      ? t('insights.through', {first: names[0], last: names[names.length - 1]})
      : listOf(names);
  }

  return {
    exact,
    brief,
    /** Per hour awake. */
    rate: (metric: Metric, value: number) =>
      metric === 'done'
        ? value.toLocaleString(format.tag, {
            minimumFractionDigits: 2,
            maximumFractionDigits: 2,
          })
        : t('unit.minutes', {
            minutes: format.number(value < 10 ? value : Math.round(value)),
          }),
    /** Round values up to `top`, for the lines across a chart. */
    levels(metric: Metric, top: number) {
      const step =
        ROUND_VALUES[metric].find(each => top / each < MAX_LEVELS + 1) ?? top;
      return Array.from({length: Math.floor(top / step)}, (_, index) => {
        const value = (index + 1) * step;
        return {value, label: brief(metric, value)};
      });
    },
    /** A bar's name and value, with the period before if there is one. */
    spoken: (metric: Metric, name: string, value: number, before?: number) =>
      t(before === undefined ? 'insights.bar' : 'insights.barAndBefore', {
        name,
        value: exact(metric, value),
        before: exact(metric, before ?? 0),
      }),
    hour: (hour: number) =>
      t('insights.between', {
        from: format.clock(minutesToClock(hour * HOUR_MIN)),
        to: format.clock(minutesToClock((hour + 1) * HOUR_MIN)),
      }),
    /** In the user's order. */
    weekdays: Array.from({length: 7}, (_, index) => (weekStart + index) % 7),
    shortWeekday: (weekday: number) =>
      format.weekday(weekday, 'dayShort').replace('.', ''),
    weekdayNames,
    prayerNames: (prayers: readonly Prayer[]) =>
      listOf(prayers.map(prayer => t(`prayer.${prayer}`))),
    statuses: (tally: StatusTally) =>
      STATUSES.filter(status => tally[status] > 0)
        .map(status =>
          `${t(`mark.${status}`)} ${tally[status]}`.replace(/ /g, '\u00A0'),
        )
        .join(' · ') || t('insights.prayers.none'),
    clash: ({blocked, clear}: PrayerSummary) =>
      t('insights.clash.share', {
        blockedLate: lateOrMissed(blocked),
        blocked: markedOf(blocked),
        clearLate: lateOrMissed(clear),
        clear: markedOf(clear),
      }),
  };
}
