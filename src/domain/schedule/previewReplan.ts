import type {Instant} from '../../model/basics';
import type {Task} from '../../model/task';
import type {TaskView} from '../series/recurrence';
import type {DayLayout, LayoutInput} from './dayLayout';
import {itemsOf} from './layOutDay';
import {fitIntoDay, isToDo, recursNextDay, tasksBehind} from './replan';

interface ReplanChoice {
  input: LayoutInput;
  layout: DayLayout;
  now: Instant;
  carried: readonly TaskView[];
  later: readonly TaskView[];
  /** Read-only projects, whose tasks cannot move. */
  lockedIds: ReadonlySet<string>;
  /** The tasks that are chosen to begin with, and stand first. */
  chosenFirst: 'behind' | 'carried' | 'later';
  /** The ids whose choice the user has reversed. */
  flipped: readonly string[];
}

interface ReplanStep {
  task: Task;
  chosen: boolean;
  /** Its start today, if it has one. */
  from: Instant | null;
  to: Instant | 'tomorrow' | 'stays';
  /** Whether its series comes again tomorrow. */
  comesAgain: boolean;
}

/** Every task that could be fitted into the rest of today, and where it would go. */
export function previewReplan(choice: ReplanChoice): ReplanStep[] {
  const {input, layout, now, carried, later, lockedIds, chosenFirst, flipped} =
    choice;
  const lists = {behind: tasksBehind(layout, now), carried, later};
  const preset = new Set(
    lists[chosenFirst]
      .filter(({task}) => isToDo(task))
      .map(({task}) => task.id),
  );
  const all = [lists[chosenFirst], ...Object.values(lists)].flat();
  const views = [
    ...new Map(all.map(view => [view.task.id, view])).values(),
  ].filter(
    ({task}) => task.status === 'open' && !lockedIds.has(task.projectId ?? ''),
  );
  const isChosen = ({task}: TaskView) =>
    preset.has(task.id) !== flipped.includes(task.id);

  const startsNow = new Map(
    [...layout.beforeFajr, ...itemsOf(layout)].map(item => [
      item.id,
      item.start,
    ]),
  );
  const fittings = fitIntoDay(input, now, views.filter(isChosen));
  const starts = new Map(
    fittings.map(({view, fitted}) => [view.task.id, fitted?.start]),
  );
  return views.map(view => {
    const {task} = view;
    const comesAgain = recursNextDay(input, task);
    return {
      task,
      chosen: isChosen(view),
      from: startsNow.get(task.id) ?? null,
      to: starts.get(task.id) ?? (comesAgain ? 'stays' : 'tomorrow'),
      comesAgain,
    };
  });
}
