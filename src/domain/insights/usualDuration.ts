import {TASK_LIMITS} from '../../model/task';
import {medianOf} from './tally';

/** How many of a title's latest finished, timed tasks count. */
export const DURATION_SAMPLES = 10;
const MIN_SAMPLES = 3;
const STEP_MIN = 5;

export interface UsualDuration {
  minutes: number;
  samples: number;
}

/** The median of tracked times, as a duration that a task can have. */
export function usualDuration(
  trackedMinutes: readonly number[],
): UsualDuration | null {
  const timed = trackedMinutes.filter(minutes => minutes >= 1);
  const median = medianOf(timed);
  if (median === undefined || timed.length < MIN_SAMPLES) {
    return null;
  }
  const {minDuration, maxDuration} = TASK_LIMITS;
  const rounded = Math.round(median / STEP_MIN) * STEP_MIN;
  return {
    minutes: Math.min(maxDuration, Math.max(minDuration, rounded)),
    samples: timed.length,
  };
}
