import {perPrayer, type PerPrayer, type Prayer} from '../../model/basics';
import {addDays, dateRange, weekdayOf} from '../time/dates';
import {
  findingsIn,
  isEnoughForFindings,
  timedTasks,
  type Finding,
} from './findings';
import {perMetric, type Ledger, type Metric, type PerMetric} from './ledger';
import {holds, periodBefore, type Period} from './period';
import {percentOfPlan, tallyPlan, type PlanTally} from './plan';
import {sumOf, tallyOf, type Tally} from './tally';
import {
  elapsedIn,
  tallyMarks,
  usualBands,
  type Band,
  type MarkTally,
} from './windows';

/** The figures that are compared from one period to the next. */
export interface Totals extends PerMetric<Tally> {
  percentOfPlan: number | null;
}

interface Week extends Period, PerMetric<number> {}

export interface Report extends Totals {
  period: Period;
  /** Null if nothing was done or tracked in the period before. */
  previous: Totals | null;
  /** The minutes that have passed in each window since use began. */
  windowMinutes: PerPrayer<number>;
  bands: Band[];
  /** The weeks that begin in the period, each one whole. */
  weeks: Week[];
  plans: PerPrayer<PlanTally>;
  marks: PerPrayer<MarkTally>;
  enoughForFindings: boolean;
  findings: Finding[];
}

export function piecesIn(ledger: Ledger, metric: Metric, period: Period) {
  return ledger.pieces[metric].filter(({slot}) => holds(period, slot.date));
}

export function commitmentsIn(ledger: Ledger, period: Period) {
  return ledger.commitments.filter(({date}) => holds(period, date));
}

/** What of the ledger falls in a period, and its totals. */
function sliceOf(ledger: Ledger, period: Period) {
  const pieces = perMetric(metric => piecesIn(ledger, metric, period));
  const commitments = commitmentsIn(ledger, period);
  const totals: Totals = {
    ...perMetric(metric => tallyOf(pieces[metric])),
    percentOfPlan: percentOfPlan(tallyPlan(commitments)),
  };
  return {ticks: pieces.done, commitments, totals};
}

export const isBlank = ({done, minutes}: Totals) =>
  done.total === 0 && minutes.total === 0;

function weeksOf(ledger: Ledger, period: Period, weekStart: number): Week[] {
  const daily = perMetric(metric => {
    const sums = new Map<string, number>();
    for (const {slot, amount} of ledger.pieces[metric]) {
      sums.set(slot.date, (sums.get(slot.date) ?? 0) + amount);
    }
    return sums;
  });
  return dateRange(period.from, period.to)
    .filter(date => weekdayOf(date) === weekStart)
    .map(from => {
      const to = addDays(from, 6);
      const dates = dateRange(from, to);
      const sums = perMetric(metric =>
        sumOf(dates.map(date => daily[metric].get(date) ?? 0)),
      );
      return {from, to, ...sums};
    });
}

/** The ledger must cover `reachOf(period)`. */
export function buildReport(
  ledger: Ledger,
  period: Period,
  weekStart: number,
): Report {
  const previous = sliceOf(ledger, periodBefore(period)).totals;
  const {ticks, commitments, totals} = sliceOf(ledger, period);
  const elapsed = elapsedIn(ledger, period);
  const plans = perPrayer(prayer =>
    tallyPlan(commitments.filter(each => each.prayer === prayer)),
  );
  const timed = timedTasks(ticks, ledger.pieces.minutes);
  return {
    ...totals,
    period,
    previous: isBlank(previous) ? null : previous,
    windowMinutes: elapsed.byPrayer,
    bands: usualBands(ledger, period),
    weeks: weeksOf(ledger, period, weekStart),
    plans,
    marks: tallyMarks(ledger, period),
    enoughForFindings: isEnoughForFindings(ticks),
    findings: findingsIn({ticks, elapsed, plans, timed}),
  };
}

/** Tasks or minutes per hour of window; null until an hour of it has passed. */
export function ratePerHour(report: Report, metric: Metric, prayer: Prayer) {
  const hours = report.windowMinutes[prayer] / 60;
  return hours < 1 ? null : report[metric].byPrayer[prayer] / hours;
}
