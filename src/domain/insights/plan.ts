import type {Instant} from '../../model/basics';
import type {Timing} from '../../model/task';
import type {Facts, TaskFact} from './facts';
import type {LivedTimes} from './livedTimes';
import {
  compareWindows,
  segmentAt,
  type DayWindow,
  type Segments,
} from './segments';
import type {Completion} from './work';

/** `inBatch` was ticked later that day along with others, so its time is unknown. */
type Outcome =
  'inWindow' | 'earlier' | 'inBatch' | 'laterThatDay' | 'laterDay' | 'open';

/** One task as it was planned for one window, and what became of it. */
export interface Commitment extends DayWindow {
  task: TaskFact;
  minutes: number;
  isAppointment: boolean;
  outcome: Outcome;
}

/** The windows in which a task was to begin and to end. */
function plannedWindows(timing: Timing, times: LivedTimes) {
  const span = times.pinnedSpan(timing);
  if (!span) {
    const window = {date: timing.date, prayer: timing.anchorPrayer};
    return {first: window, last: window};
  }
  const first = segmentAt(times.segments, span.start);
  return first && {first, last: segmentAt(times.segments, span.end) ?? first};
}

function relationTo(
  {first, last}: Record<'first' | 'last', DayWindow>,
  instant: Instant,
  segments: Segments,
) {
  const segment = segmentAt(segments, instant);
  if (!segment) {
    return instant < (segments[0]?.start ?? 0) ? 'earlier' : 'laterDay';
  }
  if (compareWindows(segment, last) <= 0) {
    return compareWindows(segment, first) < 0 ? 'earlier' : 'inWindow';
  }
  return segment.date === last.date ? 'laterThatDay' : 'laterDay';
}

/**
 * The plan as it stood when each day began. An open task whose window has not
 * ended is left out, as nothing has become of it yet.
 */
export function commitmentsOf(
  facts: Facts,
  completions: ReadonlyMap<TaskFact, Completion>,
  times: LivedTimes,
  now: Instant,
): Commitment[] {
  const commitments: Commitment[] = [];

  function add(task: TaskFact, timing: Timing) {
    const windows = plannedWindows(timing, times);
    if (!windows) {
      return;
    }
    const done = completions.get(task);
    const when = relationTo(windows, done?.at ?? now, times.segments);
    if (done || when === 'laterThatDay' || when === 'laterDay') {
      const unknown =
        done?.inBatch && when === 'laterThatDay' && timing === task;
      commitments.push({
        task,
        date: windows.first.date,
        prayer: windows.first.prayer,
        minutes: timing.durationMin,
        isAppointment: timing.anchorMode === 'fixed',
        outcome: unknown ? 'inBatch' : done ? when : 'open',
      });
    }
  }

  const mine = new Map<string, TaskFact>();
  for (const task of facts.tasks) {
    if (!task.deleted && !task.tickedByOther && !task.assignedToOther) {
      mine.set(task.id, task);
    }
  }
  const replannedSameDay = new Set<TaskFact>();
  for (const plan of facts.pastPlan) {
    const task = mine.get(plan.taskId);
    if (task) {
      add(task, plan);
      if (plan.date === task.date) {
        replannedSameDay.add(task);
      }
    }
  }
  for (const task of mine.values()) {
    if (!task.later && !replannedSameDay.has(task)) {
      add(task, task);
    }
  }
  return commitments;
}

export type PlanTally = Record<Outcome | 'planned' | 'minutes', number>;

export function tallyPlan(commitments: readonly Commitment[]): PlanTally {
  const tally = {
    planned: commitments.length,
    minutes: 0,
    inWindow: 0,
    earlier: 0,
    inBatch: 0,
    laterThatDay: 0,
    laterDay: 0,
    open: 0,
  };
  for (const {outcome, minutes} of commitments) {
    tally[outcome] += 1;
    tally.minutes += minutes;
  }
  return tally;
}

/** A whole percentage that says 0 or 100 only when it is exactly that. */
export function percentOf(part: number, whole: number): number {
  if (part <= 0 || part >= whole) {
    return part <= 0 ? 0 : 100;
  }
  return Math.min(99, Math.max(1, Math.round((100 * part) / whole)));
}

/** Those that were not done by the next prayer, as far as is known. */
export const slippedOf = ({laterThatDay, laterDay, open}: PlanTally) =>
  laterThatDay + laterDay + open;

export const doneByDayEnd = ({planned, laterDay, open}: PlanTally) =>
  planned - laterDay - open;

export function percentOfPlan(tally: PlanTally) {
  return tally.planned === 0
    ? null
    : percentOf(doneByDayEnd(tally), tally.planned);
}
