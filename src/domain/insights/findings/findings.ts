import type {Figures} from '../figures';
import {clashes, type ClashFinding} from './clashes';
import {
  dailyCounts,
  isEnough,
  leadingPrayers,
  leadingWeekdays,
  type PrayerFinding,
  type WeekdayFinding,
} from './leaders';
import {
  longSeries,
  overruns,
  type OverrunFinding,
  type SeriesFinding,
} from './overruns';
import {
  lateBatches,
  slippingWindow,
  type BatchFinding,
  type SlipFinding,
} from './slips';

export type Finding =
  | ClashFinding
  | BatchFinding
  | SlipFinding
  | SeriesFinding
  | PrayerFinding
  | WeekdayFinding
  | OverrunFinding;

const MAX_SERIES = 2;

/** Those that can change the plan come first. docs/insights.md states the rules. */
export function findingsIn(figures: Figures): Finding[] {
  const {activity} = figures;
  const days = isEnough(activity) && dailyCounts(activity);
  return [
    ...clashes(figures),
    ...lateBatches(figures),
    ...slippingWindow(figures.plans),
    ...longSeries(activity).slice(0, MAX_SERIES),
    ...(days ? leadingPrayers(figures, days) : []),
    ...(days ? leadingWeekdays(figures, days) : []),
    ...overruns(activity),
  ];
}
