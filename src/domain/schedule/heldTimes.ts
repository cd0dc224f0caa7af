import type {Instant} from '../../model/basics';
import type {HeldTime} from '../../model/livedTime';
import type {Task} from '../../model/task';
import type {LayoutInput} from './dayLayout';

/** Leaves room for the timing within the length of an id. */
const ID_TAIL = 120;

function heldTimeId(task: Task): string {
  const {date, anchorMode, anchorPrayer, anchorPoint, offsetMin} = task;
  const timing = {
    window: `${anchorPrayer}/${task.notBefore ?? ''}`,
    fixed: task.fixedTime,
    offset: `${anchorPrayer}/${anchorPoint}+${offsetMin}`,
    before: `${anchorPrayer}/${anchorPoint}-${offsetMin}`,
  }[anchorMode];
  return `${task.id.slice(-ID_TAIL)}#${date}/${timing}`;
}

export function heldTimeFor(
  task: Task,
  start: Instant | null,
  begun: boolean,
): HeldTime {
  // Only a window task's start can drift while it is open.
  const drifts = task.anchorMode === 'window';
  return {id: heldTimeId(task), date: task.date, start, begun: begun && drifts};
}

/** The time that a task keeps, if it has begun or is finished. */
export function heldTimeOf({heldTimes}: LayoutInput, task: Task) {
  const held = heldTimes.size > 0 ? heldTimes.get(heldTimeId(task)) : undefined;
  return held && (held.begun || task.status === 'done') ? held : undefined;
}
