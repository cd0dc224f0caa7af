import {PRAYERS, type Instant} from '../../model/basics';
import type {Era} from '../prayer/history';
import {instantOf} from '../time/zones';
import type {PlannedTiming, TaskFact} from './facts';
import {slotAt, type Slot, type Timeline} from './timeline';

type Outcome = 'inWindow' | 'earlier' | 'laterThatDay' | 'laterDay' | 'open';

type Window = Pick<Slot, 'date' | 'prayer'>;

/** One task as it was planned for one window, and what became of it. */
export interface Commitment extends Window {
  task: TaskFact;
  minutes: number;
  outcome: Outcome;
}

/** Negative if `a` comes first. */
export function compareWindows(a: Window, b: Window): number {
  if (a.date !== b.date) {
    return a.date < b.date ? -1 : 1;
  }
  return PRAYERS.indexOf(a.prayer) - PRAYERS.indexOf(b.prayer);
}

interface PlanSetting {
  timeline: Timeline;
  eras: readonly Era[];
  now: Instant;
}

function plannedWindow(timing: PlannedTiming, setting: PlanSetting) {
  const {date, anchorMode, anchorPrayer, fixedTime} = timing;
  if (anchorMode !== 'fixed' || fixedTime === null) {
    return {date, prayer: anchorPrayer};
  }
  // On the day of a journey, the morning's appointments keep the old zone.
  const startIn = (era: Era) => instantOf(date, fixedTime, era.timeZone);
  const era = setting.eras.find(each => startIn(each) < each.to);
  return era && slotAt(setting.timeline, startIn(era));
}

/** Where an instant falls, seen from a window that is on the timeline. */
function relationTo(window: Window, instant: Instant, timeline: Timeline) {
  const slot = slotAt(timeline, instant);
  if (!slot) {
    return instant < (timeline[0]?.start ?? 0) ? 'earlier' : 'laterDay';
  }
  const order = compareWindows(slot, window);
  if (order <= 0) {
    return order === 0 ? 'inWindow' : 'earlier';
  }
  return slot.date === window.date ? 'laterThatDay' : 'laterDay';
}

/**
 * The plan as it stood when each day began. An open task whose window has not
 * ended is left out, as nothing has become of it yet.
 */
export function commitmentsOf(
  tasks: ReadonlyMap<string, TaskFact>,
  pastPlans: readonly (PlannedTiming & {taskId: string})[],
  setting: PlanSetting,
): Commitment[] {
  const commitments: Commitment[] = [];
  const add = (task: TaskFact, timing: PlannedTiming) => {
    const window = plannedWindow(timing, setting);
    if (!window) {
      return;
    }
    const {completedAt} = task;
    const at = relationTo(window, completedAt ?? setting.now, setting.timeline);
    if (completedAt !== null || at === 'laterThatDay' || at === 'laterDay') {
      commitments.push({
        task,
        date: window.date,
        prayer: window.prayer,
        minutes: timing.durationMin,
        outcome: completedAt === null ? 'open' : at,
      });
    }
  };

  const replannedSameDay = new Set<TaskFact>();
  for (const plan of pastPlans) {
    const task = tasks.get(plan.taskId);
    if (task) {
      add(task, plan);
      if (plan.date === task.date) {
        replannedSameDay.add(task);
      }
    }
  }
  for (const task of tasks.values()) {
    if (!replannedSameDay.has(task)) {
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

export const doneByDayEnd = ({planned, laterDay, open}: PlanTally) =>
  planned - laterDay - open;

export function percentOfPlan(tally: PlanTally) {
  return tally.planned === 0
    ? null
    : percentOf(doneByDayEnd(tally), tally.planned);
}
