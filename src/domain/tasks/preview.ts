import {PRAYERS} from '../../model/basics';
import type {Task} from '../../model/task';
import {
  itemsOf,
  layOutDay,
  type DayLayout,
  type LayoutInput,
  type PlacedItem,
} from '../schedule/layOutDay';
import type {TaskView} from '../series/recurrence';
import {applyDraft, type EditContext, type TaskFields} from './draft';

/** A day as it would be with one task changed. */
export interface Preview {
  layout: DayLayout;
  item: PlacedItem;
}

/** Null if the task does not fall on the day. */
export function previewTask(input: LayoutInput, task: Task): Preview | null {
  const others = input.tasks.filter(view => view.task.id !== task.id);
  const layout = layOutDay({
    ...input,
    tasks: [...others, {task, checklist: [], stored: true}],
  });
  const item = itemsOf(layout).find(each => each.id === task.id);
  return item ? {layout, item} : null;
}

export const fits = ({overrunMin, overlap}: PlacedItem) =>
  overrunMin === 0 && overlap === null;

/**
 * Where a carried-over task goes today: its own place if that is still ahead
 * and has room, else the first window from now on that has.
 */
export function placeToday(
  view: TaskView,
  input: LayoutInput,
  context: EditContext,
): Partial<TaskFields> {
  const {date, windows} = input.day;
  const ahead = PRAYERS.filter(prayer => windows[prayer].end > context.now);
  const elsewhere = ahead.map(anchorPrayer => ({
    date,
    anchorPrayer,
    anchorMode: 'window' as const,
  }));
  const suits = (move: Partial<TaskFields>) => {
    const item = previewTask(
      input,
      applyDraft(view.task, {...view.task, ...move}, context),
    )?.item;
    return item && item.start >= context.now && fits(item);
  };
  return [{date}, ...elsewhere].find(suits) ?? elsewhere[0] ?? {date};
}
