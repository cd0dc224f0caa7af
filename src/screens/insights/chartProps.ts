import type {Cut} from '../../domain/insights/drillDown';
import type {Metric} from '../../domain/insights/ledger';
import type {Report} from '../../domain/insights/report';

/** A list behind a figure: ticks, entries, the plan, or the timed tasks. */
export interface Drill extends Cut {
  view: Metric | 'plan' | 'timed';
}

export interface CardProps {
  report: Report;
  /** The period is the report's, unless the drill names another. */
  onDrill(drill: Omit<Drill, 'period'> & Partial<Drill>): void;
}

export interface ChartProps extends CardProps {
  metric: Metric;
}
