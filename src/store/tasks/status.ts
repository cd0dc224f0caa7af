import {heldTimeFor} from '../../domain/schedule/heldTimes';
import {itemsOf, layOutDay} from '../../domain/schedule/layOutDay';
import type {Span} from '../../domain/schedule/spans';
import type {TaskView} from '../../domain/series/recurrence';
import {
  REOPENED,
  changeTask,
  completeTask,
  undoOf,
} from '../../domain/tasks/taskChanges';
import {i18n} from '../../i18n';
import type {Instant} from '../../model/basics';
import {create, patch, type Change} from '../../model/change';
import type {Task} from '../../model/task';
import type {Reader} from '../../services/db/engine/reader';
import {findTask} from '../../services/db/queries/dayQueries';
import {holdLivedTime} from '../day/holdLivedTime';
import type {AppState, AppThunk} from '../index';
import {
  selectAlmanac,
  selectNow,
  selectToday,
  selectUserId,
} from '../selectors';
import {showToast} from '../toast/slice';
import {offerPlannedEnd} from '../tracking/doneTime';
import {resumeTimer, stopTimerOn} from '../tracking/stopTimer';
import {write} from '../write';
import {loadInputs} from './replan';

/** The changes that finish a task and stop its timer; none if it is done. */
export async function finishTask(
  read: Reader,
  view: TaskView,
  at: Instant,
  userId: string | null,
): Promise<Change[]> {
  if (view.task.status === 'done') {
    return [];
  }
  return [
    ...completeTask(view, at, userId),
    ...(await stopTimerOn(read, view.task.id, at)),
  ];
}

/** Null for a task that has no time. */
async function loadPlannedSpan(
  read: Reader,
  state: AppState,
  task: Task,
): Promise<Span | null> {
  if (task.later || !selectAlmanac(state)) {
    return null;
  }
  const layout = layOutDay(
    (await loadInputs(read, state, task.date))(task.date),
  );
  return (
    [...layout.beforeFajr, ...itemsOf(layout)].find(
      item => item.id === task.id,
    ) ?? null
  );
}

interface TickOptions {
  /** The time that its row shows, which saves laying out the day again. */
  planned?: Span | null;
  /** Counts it at its planned end without asking, as the review does. */
  asPlanned?: boolean;
}

/** Ticks a task, which keeps its time from then on, and offers to undo that. */
export const tickTask =
  (
    id: string,
    {planned, asPlanned}: TickOptions = {},
  ): AppThunk<Promise<boolean>> =>
  (dispatch, getState, {now}) =>
    dispatch(
      write(async read => {
        const [state, tickedAt] = [getState(), now()];
        const view = await findTask(read, id);
        if (view?.task.status !== 'open') {
          return [];
        }
        const {task} = view;
        const span =
          planned === undefined
            ? await loadPlannedSpan(read, state, task)
            : planned;
        const [finished, offer] = await Promise.all([
          finishTask(read, view, tickedAt, selectUserId(state)),
          span
            ? offerPlannedEnd(read, state, task, {
                tickedAt,
                plannedEnd: span.end,
              })
            : undefined,
        ]);
        dispatch(
          showToast({
            text: i18n.t('task.complete', {title: task.title}),
            undo: [patch('task', id, REOPENED), ...resumeTimer(finished)],
            offer: asPlanned ? undefined : offer,
          }),
        );
        const start = span?.start ?? null;
        const held = heldTimeFor(
          task,
          start,
          start !== null && start <= selectNow(state),
        );
        return [
          ...finished,
          ...(task.later ? [] : [create('heldTime', held)]),
          ...(asPlanned && offer ? offer.changes : []),
        ];
      }),
    );

const reopen =
  (id: string, restoring: boolean): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(
      write(async read => {
        const view = await findTask(read, id);
        if (view?.task.status !== 'done') {
          return [];
        }
        const state = getState();
        const restored = restoring && {
          carriesOver: true,
          restoredOn: selectToday(state),
        };
        const set = {...REOPENED, ...restored};
        const text = i18n.t(restoring ? 'task.restored' : 'task.reopened', {
          title: view.task.title,
        });
        dispatch(showToast({text, undo: [undoOf(view.task, set)]}));
        return holdLivedTime(read, state, changeTask(view, set));
      }),
    );

export const untickTask = (id: string) => reopen(id, false);

/** Reopens a finished task so that Today shows it, however old it is. */
export const restoreTask = (id: string) => reopen(id, true);

/** Ticks or unticks one item of a task's checklist. */
export const tickChecklistItem = (
  taskId: string,
  itemId: string,
  done: boolean,
) =>
  write(async read => {
    const view = await findTask(read, taskId);
    return view?.checklist.some(item => item.id === itemId)
      ? [...changeTask(view, {}), patch('checklistItem', itemId, {done})]
      : [];
  });
