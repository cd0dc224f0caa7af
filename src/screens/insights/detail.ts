import type {Cut} from '../../domain/insights/lists';
import type {Occasion} from '../../domain/insights/nextOccasion';
import type {Period} from '../../domain/insights/period';
import type {Report} from '../../domain/insights/report';
import type {Metric} from '../../domain/insights/work';
import type {Prayer} from '../../model/basics';

/** The finished tasks or time entries behind a figure. */
export interface WorkDetail extends Cut {
  kind: 'work';
  metric: Metric;
  /** In place of the period on screen. */
  week?: Period;
  /** Where the list offers to plan a task. */
  occasion?: Occasion;
}

/** What a tap on a figure or a finding opens. */
export type Detail =
  | WorkDetail
  | {kind: 'plan'; prayer?: Prayer}
  | {kind: 'slip'; prayer: Prayer; better: Prayer[]}
  | {kind: 'batch'}
  | {kind: 'timed'; seriesId?: string}
  | {kind: 'prayerDays'; prayer: Prayer; weekday?: number}
  | {kind: 'clash'; prayer: Prayer};

export interface CardProps {
  report: Report;
  onOpen(detail: Detail): void;
}

export interface ChartProps extends CardProps {
  metric: Metric;
}
