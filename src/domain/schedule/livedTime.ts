import type {Instant} from '../../model/basics';
import type {HeldTime} from '../../model/livedTime';
import type {Task} from '../../model/task';
import type {LayoutInput} from './dayLayout';
import {heldTimeFor, heldTimeOf} from './heldTimes';
import {itemsOf, layOutDay, noRoomOf} from './layOutDay';

/** What to store of a day so that a change cannot disturb what has happened. */
interface LivedTime {
  heldTimes: HeldTime[];
  /** Null for a day that has not begun. */
  until: Instant | null;
}

/** `finishing` has the ids of the tasks that are being ticked. */
export function livedTimeOf(
  input: LayoutInput,
  now: Instant,
  finishing: ReadonlySet<string> = new Set(),
): LivedTime {
  const layout = layOutDay(input);
  const heldTimes: HeldTime[] = [];

  function hold(task: Task, start: Instant | null) {
    const wanted = heldTimeFor(task, start, start !== null && start < now);
    const held = heldTimeOf(input, task);
    const needed =
      wanted.begun || task.status === 'done' || finishing.has(task.id);
    if (needed && (!held || (wanted.begun && !held.begun))) {
      heldTimes.push(wanted);
    }
  }

  for (const item of itemsOf(layout)) {
    if (item.kind === 'task') {
      hold(item.view.task, item.start);
    }
  }
  noRoomOf(layout).forEach(view => hold(view.task, null));

  const {fajr, isha} = input.day.windows;
  return {heldTimes, until: now > fajr.adhan ? Math.min(now, isha.end) : null};
}

/** The input as a save at `now` would leave it. Lay out previews from this. */
export function withLivedTime(input: LayoutInput, now: Instant): LayoutInput {
  if (now <= input.day.windows.fajr.adhan) {
    return input;
  }
  const {heldTimes, until} = livedTimeOf(input, now);
  return {
    ...input,
    heldTimes: new Map([
      ...input.heldTimes,
      ...heldTimes.map(held => [held.id, held] as const),
    ]),
    livedUntil: new Map(input.livedUntil).set(input.day.date, until ?? 0),
  };
}
