import {
  PRAYERS,
  type Instant,
  type IsoDate,
  type Prayer,
} from '../../model/basics';
import type {Task} from '../../model/task';
import type {
  DayLayout,
  LayoutInput,
  PlacedEvent,
  PlacedTask,
} from '../schedule/dayLayout';
import {itemsOf, layOutDay, noRoomOf} from '../schedule/layOutDay';
import {withLivedTime} from '../schedule/livedTime';
import {
  layoutInputs,
  type DayRows,
  type PlanContext,
} from '../schedule/planDays';
import {addDays} from '../time/dates';
import type {ProjectFilter} from './activity';
import type {DayWindow} from './segments';
import {NO_PROJECT} from './tally';

/** Today and the six days after it, which findings can change. */
export const COMING_DAYS = 7;

interface ComingDays {
  days: {input: LayoutInput; layout: DayLayout}[];
  now: Instant;
}

export function layOutComingDays(
  rows: DayRows,
  context: PlanContext,
  today: IsoDate,
  now: Instant,
): ComingDays {
  const last = addDays(today, COMING_DAYS - 1);
  const days = layoutInputs(rows, today, last, context).map(planned => {
    const input = withLivedTime(planned, now);
    return {input, layout: layOutDay(input)};
  });
  return {days, now};
}

export interface ComingClash extends DayWindow {
  across: PlacedTask | PlacedEvent;
  /** Null where no time is left for the prayer. */
  prayAt: Instant | null;
}

/** The prayers still ahead that an appointment or an event lies across. */
export function comingClashes({days, now}: ComingDays, only?: Prayer) {
  return days.flatMap(({layout}) =>
    (only ? [only] : PRAYERS).flatMap((prayer): ComingClash[] => {
      const {slot} = layout.blocks[prayer];
      const across = slot.inTheWay.find(
        item => item.kind === 'event' || item.view.task.anchorMode === 'fixed',
      );
      const prayAt = slot.state === 'noTime' ? null : slot.start;
      return across && across.end > now
        ? [{date: layout.day.date, prayer, across, prayAt}]
        : [];
    }),
  );
}

export interface ProposedMove {
  task: Task;
  /** Null for a task that has no room where it is. */
  start: Instant | null;
  /** Null for a task that stays. */
  newStart: Instant | null;
  refusal: 'noRoom' | 'begun' | null;
}

interface MoveRequest {
  from: Prayer;
  to: Prayer;
  project: ProjectFilter;
  /** The ids of the tasks that the user leaves where they are. */
  staying: readonly string[];
}

/** What a move changes of a task. */
export const intoWindow = (anchorPrayer: Prayer) =>
  ({
    anchorPrayer,
    anchorMode: 'window',
    anchorPoint: 'adhan',
    offsetMin: 0,
  }) as const;

function movableIn(
  layout: DayLayout,
  {from, project}: MoveRequest,
  now: Instant,
) {
  const {items, noRoom, window} = layout.blocks[from];
  return [
    ...items.flatMap(item =>
      item.kind === 'task' && item.start > now
        ? {task: item.view.task, start: item.start}
        : [],
    ),
    ...(window.end > now ? noRoom : []).map(({task}) => ({task, start: null})),
  ].filter(
    ({task}) =>
      task.status === 'open' &&
      task.anchorMode !== 'fixed' &&
      task.date === layout.day.date &&
      (project === null || project === (task.projectId ?? NO_PROJECT)),
  );
}

/** The ids of the tasks that overrun their window or have no room in it. */
const misfitsOf = (layout: DayLayout) => [
  ...itemsOf(layout).flatMap(item => (item.overruns ? item.id : [])),
  ...noRoomOf(layout).map(view => view.task.id),
];

function previewDay(
  {input, layout}: ComingDays['days'][number],
  request: MoveRequest,
  now: Instant,
): ProposedMove[] {
  const movable = movableIn(layout, request, now);
  const begun = layout.day.windows[request.to].adhan <= now;
  const refusals = new Map<Task, ProposedMove['refusal']>();
  const moved = new Set<string>();
  let result = layout;

  for (const {task} of movable.filter(
    each => !request.staying.includes(each.task.id),
  )) {
    if (begun) {
      refusals.set(task, 'begun');
      continue;
    }
    const tasks = input.tasks.map(view =>
      view.task === task || moved.has(view.task.id)
        ? {
            ...view,
            task: {...view.task, ...intoWindow(request.to), notBefore: null},
          }
        : view,
    );
    const tried = layOutDay({...input, tasks});
    const before = misfitsOf(result);
    if (misfitsOf(tried).every(id => id !== task.id && before.includes(id))) {
      moved.add(task.id);
      result = tried;
    } else {
      refusals.set(task, 'noRoom');
    }
  }

  const starts = new Map(itemsOf(result).map(item => [item.id, item.start]));
  return movable.map(({task, start}) => ({
    task,
    start,
    newStart: moved.has(task.id) ? (starts.get(task.id) ?? null) : null,
    refusal: refusals.get(task) ?? null,
  }));
}

/**
 * Where one window's coming tasks would stand in another of the same day. A
 * task moves only if it fits there and takes the room of no other.
 */
export function previewMoves({days, now}: ComingDays, request: MoveRequest) {
  return days.flatMap(day => previewDay(day, request, now));
}
