import type {Task} from '../../model/task';
import type {TimeEntry} from '../../model/timeEntry';
import {MINUTE} from '../time/dates';
import type {Scene} from './scene';

/**
 * Exactly `count` time entries, if any task is done. Each task's entries end
 * with its tick, and no two overlap, as only one timer runs at a time.
 */
export function sampleEntries(
  {dice}: Scene,
  tasks: readonly Task[],
  count: number,
): TimeEntry[] {
  const done = tasks.flatMap(task =>
    task.completedAt === null ? [] : [{task, end: task.completedAt}],
  );
  const timed = done
    .map(each => ({...each, rank: each.task.durationMin * dice.between(0, 1)}))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, count)
    .map((each, index, all) => ({
      ...each,
      parts: Math.ceil((count - index) / all.length),
    }))
    .sort((a, b) => a.end - b.end);

  return timed.flatMap(({task, end, parts}, index) => {
    const wanted = task.durationMin * dice.between(0.8, 1.6) * MINUTE;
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
