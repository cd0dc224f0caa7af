import type {IsoDate, Prayer} from '../../model/basics';
import type {Task} from '../../model/task';
import type {LayoutInput} from '../schedule/dayLayout';
import {datesFrom, type Schedule} from '../series/recurrence';
import {addDays} from '../time/dates';
import type {Almanac} from '../prayer/prayerDay';
import {previewTask, standingDate} from './preview';
import {minutesLeavingTime} from './remedies';

const FORECAST_DAYS = 366;

/** How a series will fare as the prayer times move with the seasons. */
export interface Forecast {
  noTime?: {
    date: IsoDate;
    prayer: Prayer;
    isJumuah: boolean;
    /** The longest duration that leaves time on every such day. */
    longestMin: number;
  };
  /** `past` is null where its window has no room at all. */
  misfit?: {date: IsoDate; past: Prayer | 'bedtime' | null};
}

/**
 * Lays out a series' dates within a year, beside the other series. It yields
 * after each, so that its caller can let the user type in between.
 */
export function* forecastOf(
  task: Task,
  schedule: Schedule,
  almanac: Almanac,
  inputOn: (date: IsoDate) => LayoutInput,
): Generator<void, Forecast> {
  const forecast: Forecast = {};
  const last = addDays(task.date, FORECAST_DAYS);
  const {hijriShift} = almanac(task.date);
  const matters = (other: Task) =>
    (!task.seriesId || other.seriesId !== task.seriesId) &&
    other.id !== task.id &&
    (other.anchorMode !== 'window' ||
      (task.anchorMode === 'window' &&
        other.anchorPrayer === task.anchorPrayer));

  for (const date of datesFrom(schedule, addDays(task.date, 1), hijriShift)) {
    if (date > last) {
      break;
    }
    const later = {...task, date, notBefore: null, status: 'open' as const};
    const input = inputOn(standingDate(later, almanac));
    const tasks = input.tasks.filter(view => matters(view.task));
    const preview = previewTask({...input, tasks}, later);
    const {item} = preview;
    const [prayer] = item?.noTimeFor ?? [];
    if (prayer) {
      const {isJumuah} = preview.layout.day.windows[prayer];
      const first = forecast.noTime ?? {
        date,
        prayer,
        isJumuah,
        longestMin: Infinity,
      };
      const longestMin = Math.min(
        first.longestMin,
        minutesLeavingTime(preview),
      );
      forecast.noTime = {...first, longestMin};
    }
    // An appointment that crosses an adhan moves the prayer, which is no misfit.
    if (!item || (item.overruns && task.anchorMode !== 'fixed')) {
      forecast.misfit ??= {date, past: item?.overruns ?? null};
    }
    yield;
  }
  return forecast;
}
