import type {Cut} from '../../domain/insights/drillDown';
import type {Metric} from '../../domain/insights/ledger';
import type {Report} from '../../domain/insights/report';

/** A list behind a figure: ticks, entries, the plan, or the timed tasks. */
export interface Drill extends Cut {
  view: Metric | 'plan' | 'timed';
}

/** Without a period, it is the one on screen. */
export type DrillRequest = Omit<Drill, 'period'> & Partial<Drill>;

export interface CardProps {
  report: Report;
  onDrill(drill: DrillRequest): void;
}

export interface ChartProps extends CardProps {
  metric: Metric;
}
