import type {Instant} from '../../model/basics';
import {TASK_LIMITS, type Task} from '../../model/task';
import type {TimeEntry} from '../../model/timeEntry';
import {MINUTE} from '../time/dates';
import type {Scene} from './scene';
import {minutesSpent} from './tasks';

/**
 * Exactly `count` time entries, if any task is done. Each task's entries end
 * with its tick, and no two overlap, as only one timer runs at a time.
 */
export function sampleEntries(
  scene: Scene,
  tasks: readonly Task[],
  count: number,
): TimeEntry[] {
  const done = tasks.flatMap(task =>
    task.completedAt === null ? [] : [{task, end: task.completedAt}],
  );
  // Meetings are always timed, and nothing else is while they last.
  const meetings = done.filter(({task}) => task.anchorMode === 'fixed');
  const inMeeting = (instant: Instant) =>
    meetings.some(
      ({task, end}) =>
        instant < end && instant > end - 1.5 * task.durationMin * MINUTE,
    );
  const rankOf = (task: Task) =>
    task.anchorMode === 'fixed'
      ? TASK_LIMITS.maxDuration
      : task.durationMin * scene.dice.between(0, 1);
  const timed = done
    .filter(({end}) => !inMeeting(end))
    .map(each => ({...each, rank: rankOf(each.task)}))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, count)
    .map((each, index, all) => ({
      ...each,
      parts: Math.ceil((count - index) / all.length),
    }))
    .sort((a, b) => a.end - b.end);

  return timed.flatMap(({task, end, parts}, index) => {
    const wanted = minutesSpent(scene, task) * MINUTE;
    const start = Math.max(end - wanted, timed[index - 1]?.end ?? 0);
    const boundary = (part: number) =>
      Math.round(start + ((end - start) * part) / parts);
    return Array.from({length: parts}, (_, part) => ({
      id: `${task.id}-time-${part}`,
      taskId: task.id,
      start: boundary(part),
      end: boundary(part + 1),
      keptTitle: null,
      forgottenAt: null,
    }));
  });
}
