import {addDays, dateRange, weekdayOf} from '../time/dates';
import {within, type Activity} from './activity';
import {figuresOf, totalsOf, type Figures, type Totals} from './figures';
import {findingsIn, type Finding} from './findings/findings';
import {covers, periodBefore, type Period} from './period';
import {sumOf} from './tally';
import {perMetric, type PerMetric} from './work';

interface Week extends Period, PerMetric<number> {}

export interface Report extends Figures {
  period: Period;
  /** Null if nothing was done or tracked then, and undefined until it is read. */
  previous: Totals | null | undefined;
  /** The weeks since the first use that begin in the period, each one whole. */
  weeks: Week[];
  findings: Finding[];
}

function weeksOf(activity: Activity, period: Period, weekStart: number) {
  const daily = perMetric(metric => {
    const sums = new Map<string, number>();
    for (const {segment, amount} of activity[metric]) {
      sums.set(segment.date, (sums.get(segment.date) ?? 0) + amount);
    }
    return sums;
  });
  return dateRange(period.from, period.to)
    .filter(date => weekdayOf(date) === weekStart)
    .map(from => ({from, to: addDays(from, 6)}))
    .filter(({to}) => to >= (activity.firstDate ?? activity.today))
    .map(({from, to}): Week => {
      const dates = dateRange(from, to);
      const sums = perMetric(metric =>
        sumOf(dates.map(date => daily[metric].get(date) ?? 0)),
      );
      return {from, to, ...sums};
    });
}

function totalsBefore(activity: Activity, period: Period) {
  const before = periodBefore(period);
  if (!covers(activity.reach, before)) {
    return undefined;
  }
  const totals = totalsOf(within(activity, before));
  return totals.done.total + totals.minutes.total > 0 ? totals : null;
}

/** The activity must cover `ownDaysOf(period)`. */
export function buildReport(
  activity: Activity,
  period: Period,
  weekStart: number,
): Report {
  const figures = figuresOf(within(activity, period));
  return {
    ...figures,
    period,
    previous: totalsBefore(activity, period),
    weeks: weeksOf(activity, period, weekStart),
    findings: findingsIn(figures),
  };
}
