import {perPrayer, type PerPrayer, type Prayer} from '../../model/basics';
import type {Activity} from './activity';
import {percentOfPlan, tallyPlan, type PlanTally} from './plan';
import {summarisePrayers, type PrayerSummary} from './prayers';
import {tallyOf, type Tally} from './tally';
import {perMetric, type Metric, type PerMetric} from './work';

/** The figures that are compared from one period to the next. */
export interface Totals extends PerMetric<Tally> {
  percentOfPlan: number | null;
}

/** What the charts show of one period. Findings are drawn from the same. */
export interface Figures extends Totals {
  activity: Activity;
  awakeMinutes: PerPrayer<number>;
  plans: PerPrayer<PlanTally>;
  prayers: PerPrayer<PrayerSummary>;
}

export function totalsOf(activity: Activity): Totals {
  return {
    ...perMetric(metric => tallyOf(activity[metric])),
    percentOfPlan: percentOfPlan(tallyPlan(activity.commitments)),
  };
}

/** Without appointments, which cannot be moved to a better window. */
export const plansByPrayer = ({commitments}: Activity) =>
  perPrayer(prayer =>
    tallyPlan(
      commitments.filter(each => each.prayer === prayer && !each.isAppointment),
    ),
  );

export function figuresOf(activity: Activity): Figures {
  return {
    ...totalsOf(activity),
    activity,
    awakeMinutes: tallyOf(activity.awake).byPrayer,
    plans: plansByPrayer(activity),
    prayers: summarisePrayers(activity.prayers),
  };
}

/** Tasks or minutes per hour awake; null until the window has had such an hour. */
export function ratePerHour(figures: Figures, metric: Metric, prayer: Prayer) {
  const hours = figures.awakeMinutes[prayer] / 60;
  return hours < 1 ? null : figures[metric].byPrayer[prayer] / hours;
}
