import type {Instant, IsoDate} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {Task, Timing} from '../../model/task';
import type {TimeEntry} from '../../model/timeEntry';
import type {CalendarEvent} from '../../model/workCalendar';
import type {PrayerLog} from '../../model/worship';
import type {Period} from './period';

/** What insights read of a task. */
export type TaskFact = Timing &
  Pick<
    Task,
    | 'id'
    | 'title'
    | 'projectId'
    | 'seriesId'
    | 'later'
    | 'canPrayDuring'
    | 'completedAt'
    | 'doneAt'
  > & {
    /** A deleted task is read only for the time that was tracked on it. */
    deleted: boolean;
    /** Ticked by another member, which makes it neither my work nor my plan. */
    tickedByOther: boolean;
    assignedToOther: boolean;
  };

/** All that is stored about some days. */
export interface Facts extends Rows<
  'pastPlan' | 'pause' | 'placePeriod' | 'mosqueDay'
> {
  reach: Period;
  /** The tasks and occurrences planned, done or timed in those days. */
  tasks: TaskFact[];
  /** Those of the days, and all others of the tasks that are finished. */
  entries: TimeEntry[];
  events: CalendarEvent[];
  prayerLogs: Pick<PrayerLog, 'date' | 'prayer' | 'status'>[];
  /** The rules that hold in those days or later. */
  rules: Pick<
    Task,
    'seriesId' | 'title' | 'date' | 'untilDate' | 'durationMin'
  >[];
  /** The first finished task or time entry ever. */
  firstWork: Instant | null;
  /** The first day on which a prayer was marked. */
  firstPrayerLog: IsoDate | null;
}
