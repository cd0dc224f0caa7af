import {isExcused} from '../../domain/practices/days';
import {windowIn} from '../../domain/prayer/prayerDay';
import type {DayLayout} from '../../domain/schedule/dayLayout';
import {
  firstWithRoom,
  itemsOf,
  layOutDay,
  noRoomOf,
} from '../../domain/schedule/layOutDay';
import {
  layoutInput,
  markOf,
  type DayRows,
  type PlanContext,
} from '../../domain/schedule/planDays';
import {tasksBehind} from '../../domain/schedule/replan';
import {USUAL_DURATION_MIN} from '../../domain/schedule/windowTasks';
import {useClashWords} from '../../hooks/useTaskRows';
import type {Instant, IsoDate} from '../../model/basics';
import type {Task} from '../../model/task';
import {useRestoredTasks, useRowsAround} from '../../queries/day';
import {useProjects} from '../../queries/projects';
import {useAppSelector} from '../../queries/useStore';
import {selectNow, selectToday} from '../../store/selectors';
import type {OpenParts} from './openParts';
import {listEntries} from './listEntries';

function newestTask(layout: DayLayout): Task | undefined {
  const timed = [...layout.beforeFajr, ...itemsOf(layout)].filter(
    item => item.kind === 'task',
  );
  return [...timed.map(item => item.view), ...noRoomOf(layout)].reduce<
    Task | undefined
  >(
    (newest, {task}) =>
      newest && newest.createdAt >= task.createdAt ? newest : task,
    undefined,
  );
}

/** The running prayer's slot, unless that prayer is marked or excused. */
function unmarkedSlot({day, blocks}: DayLayout, rows: DayRows, now: Instant) {
  const {prayer} = windowIn(day, now);
  const waiting =
    markOf(rows, day.date, prayer) === 'unset' && !isExcused(rows, day.date);
  return waiting ? blocks[prayer].slot : undefined;
}

/** A day's rows, laid out and turned into what Today shows. */
export function useDayPlan(
  date: IsoDate,
  context: PlanContext,
  {unfolded, expanded}: OpenParts,
) {
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const live = useRowsAround(date);
  const restoredToday = useRestoredTasks();
  const projects = useProjects().byId;
  const clashWords = useClashWords();
  const rows = live.data;
  const isToday = date === today;
  const input = rows && layoutInput(rows, date, context);
  const layout = input && layOutDay(input);
  const restored = isToday ? restoredToday : [];
  const newest = layout && newestTask(layout);

  return {
    live,
    input,
    layout,
    isToday,
    newest,
    /** Where "+" puts a task: the first block that still has room. */
    nextBlock:
      (layout && firstWithRoom(layout, now, USUAL_DURATION_MIN)) ??
      windowIn(context.almanac(date), now).prayer,
    entries:
      rows &&
      layout &&
      listEntries({
        layout,
        rows,
        restored,
        now,
        today,
        projects,
        clashWords,
        unfolded,
        expanded,
      }),
    isEmpty: live.current && date >= today && !newest,
    behind:
      isToday && layout !== undefined && tasksBehind(layout, now).length > 0,
    slot:
      isToday && rows && layout ? unmarkedSlot(layout, rows, now) : undefined,
  };
}
