import type {Instant} from '../../model/basics';
import type {TaskView} from '../series/recurrence';
import type {DayLayout, PlacedTask} from './dayLayout';
import {itemsOf, noRoomOf} from './layOutDay';

interface Leftover {
  view: TaskView;
  /** Null if it has no room. */
  planned: PlacedTask | null;
}

/** The day's open tasks, less those whose time is still to come. */
export function leftoversOf(layout: DayLayout, now: Instant): Leftover[] {
  const begun = [...layout.beforeFajr, ...itemsOf(layout)]
    .filter(item => item.kind === 'task')
    // A shift that is still going on has not been left over.
    .filter(
      ({start, end, view}) =>
        (view.task.anchorMode === 'fixed' ? end : start) <= now,
    );
  return [
    ...begun.map(item => ({view: item.view, planned: item})),
    ...noRoomOf(layout).map(view => ({view, planned: null})),
  ].filter(
    ({view: {task}}) => task.status === 'open' && task.date === layout.day.date,
  );
}
