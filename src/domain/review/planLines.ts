import type {Instant} from '../../model/basics';
import type {Task} from '../../model/task';
import {foldText} from '../fold';

const BULLET = /^(?:[-–*•]|\d{1,2}[.)])\s+/;

/** The different lines of a review's plan, without their bullets. */
export function planLines(plan: string): string[] {
  const lines = plan.split('\n').map(line => line.trim().replace(BULLET, ''));
  return [...new Set(lines)].filter(Boolean);
}

const wordsOf = (text: string) => foldText(text).split(' ');

/**
 * The lines that have not been made tasks since `since`. A task's title is its
 * line less the short syntax, so all of its words are in the line.
 */
export function linesWithoutTask(
  lines: readonly string[],
  tasks: readonly Pick<Task, 'title' | 'createdAt'>[],
  since: Instant,
): string[] {
  const titles = tasks
    .filter(task => task.createdAt >= since)
    .map(task => wordsOf(task.title));
  return lines.filter(line => {
    const words = wordsOf(line);
    return !titles.some(title => title.every(word => words.includes(word)));
  });
}
