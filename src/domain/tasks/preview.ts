import type {IsoDate} from '../../model/basics';
import type {Task, Timing} from '../../model/task';
import type {Almanac} from '../prayer/prayerDay';
import {pinnedStart} from '../schedule/anchors';
import type {
  Block,
  DayLayout,
  LayoutInput,
  PlacedItem,
} from '../schedule/dayLayout';
import {itemsOf, layOutDay, noRoomOf} from '../schedule/layOutDay';
import {withLivedTime} from '../schedule/livedTime';
import {
  layoutInput,
  type DayRows,
  type PlanContext,
} from '../schedule/planDays';
import type {TaskView} from '../series/recurrence';
import {takesPlaceOf} from '../series/saveChanges';
import {addDays} from '../time/dates';
import type {EditContext} from './draft';

/** The days around the task that is being edited. */
export interface Surroundings extends EditContext {
  inputOn(date: IsoDate): LayoutInput;
}

/** `rowsFor` gives the rows that hold a date. */
export function surroundingsOf(
  rowsFor: (date: IsoDate) => DayRows,
  context: PlanContext,
  now: number,
): Surroundings {
  const inputs = new Map<IsoDate, LayoutInput>();
  return {
    now,
    almanac: context.almanac,
    inputOn(date) {
      const input =
        inputs.get(date) ??
        withLivedTime(
          layoutInput({...rowsFor(date), checklistItem: []}, date, context),
          now,
        );
      inputs.set(date, input);
      return input;
    },
  };
}

/** The same days without a series, whose dates are about to change. */
export function withoutSeries(around: Surroundings, seriesId: string) {
  const stays = ({task}: TaskView) =>
    task.seriesId !== seriesId || task.status === 'done';
  return {
    ...around,
    inputOn(date: IsoDate) {
      const input = around.inputOn(date);
      return {...input, tasks: input.tasks.filter(stays)};
    },
  };
}

/** A day as it would be with one task changed. */
export interface Preview {
  layout: DayLayout;
  block: Block;
  /** Null if its window has no room for it. */
  item: PlacedItem | null;
}

export interface Outlook extends Preview {
  /** The titles of other tasks that no longer fit, only because of this one. */
  displaced: string[];
  past: boolean;
}

/** The Fajr-to-Fajr day that a task starts in. */
export function standingDate(task: Timing, almanac: Almanac): IsoDate {
  const day = almanac(task.date);
  const start = pinnedStart(day, task) ?? Infinity;
  return start < day.windows.fajr.adhan ? addDays(task.date, -1) : task.date;
}

const othersIn = ({tasks}: LayoutInput, task: Task) =>
  tasks.filter(view => view.task.id !== task.id && !takesPlaceOf(task, view));

export const layoutWithout = (input: LayoutInput, task: Task) =>
  layOutDay({...input, tasks: othersIn(input, task)});

export function previewTask(input: LayoutInput, task: Task): Preview {
  const layout = layOutDay({
    ...input,
    tasks: [...othersIn(input, task), {task, checklist: [], stored: true}],
  });
  const item = itemsOf(layout).find(each => each.id === task.id) ?? null;
  return {
    layout,
    item,
    block: layout.blocks[item?.prayer ?? task.anchorPrayer],
  };
}

const misfitsIn = (layout: DayLayout) => [
  ...itemsOf(layout).filter(item => item.overrunMin > 0),
  ...noRoomOf(layout).map(view => view.task),
];

export function outlookOf(task: Task, around: Surroundings): Outlook {
  const input = around.inputOn(standingDate(task, around.almanac));
  const preview = previewTask(input, task);
  const misfits = misfitsIn(preview.layout).filter(({id}) => id !== task.id);
  const before =
    misfits.length > 0 ? misfitsIn(layoutWithout(input, task)) : [];
  const idsBefore = new Set(before.map(each => each.id));
  const end = preview.item?.end ?? preview.block.window.end;
  return {
    ...preview,
    displaced: misfits
      .filter(each => !idsBefore.has(each.id))
      .map(each => each.title),
    past: task.status === 'open' && end <= around.now,
  };
}

/** Whether it has a time that is ahead, and troubles nothing. */
export const fits = ({item, displaced, past}: Outlook) =>
  item !== null &&
  !past &&
  displaced.length === 0 &&
  item.noTimeFor.length === 0 &&
  item.overrunMin === 0 &&
  item.overlap === null;

/** What is over before the task starts, and what starts after it, in its block. */
export function neighboursOf({block: {items}, item}: Preview) {
  const over = items.filter(each => item && each.end <= item.start);
  const coming = items.filter(each => item && each.start >= item.end);
  return {before: over.at(-1)?.title, after: coming[0]?.title};
}
