import type {Instant} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {Task, Timing} from '../../model/task';
import type {TimeEntry} from '../../model/timeEntry';
import type {PrayerLog} from '../../model/worship';
import type {Period} from './period';

export type PlannedTiming = Pick<
  Timing,
  'date' | 'anchorPrayer' | 'anchorMode' | 'fixedTime' | 'durationMin'
>;

/** What insights read of a task that is not deleted. */
export type TaskFact = PlannedTiming &
  Pick<Task, 'id' | 'title' | 'projectId' | 'completedAt'> & {
    /** Ticked by another member, which makes it neither my tick nor my plan. */
    tickedByOther: boolean;
    assignedToOther: boolean;
  };

/** All that is stored about some days. Deleted rows are left out. */
export interface Facts extends Rows<
  'pastPlan' | 'pause' | 'placePeriod' | 'mosqueDay'
> {
  reach: Period;
  /** The tasks and occurrences planned, done or timed in those days. */
  tasks: TaskFact[];
  entries: TimeEntry[];
  marks: Pick<PrayerLog, 'date' | 'prayer' | 'status'>[];
  /** The first tick or time entry ever. */
  firstActivity: Instant | null;
}
