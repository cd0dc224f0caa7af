import {projectAllowance} from '../../domain/access';
import {differences} from '../../domain/fields';
import type {TaskView} from '../../domain/series/recurrence';
import {
  applyDraft,
  homeWindow,
  type TaskFields,
} from '../../domain/tasks/draft';
import {changeTask, undoOf, updateTask} from '../../domain/tasks/taskChanges';
import {addDays} from '../../domain/time/dates';
import {i18n} from '../../i18n';
import {patch, type Change} from '../../model/change';
import type {Task} from '../../model/task';
import type {Reader} from '../../services/db/engine/reader';
import {findTask} from '../../services/db/queries/dayQueries';
import {prayerName} from '../background/slotWords';
import {holdLivedTime} from '../day/holdLivedTime';
import type {AppState, AppThunk} from '../index';
import {selectAccess, selectFormat, selectToday} from '../selectors';
import {showToast} from '../toast/slice';
import {resumeTimer, stopTimerOn} from '../tracking/stopTimer';
import {write} from '../write';
import {editContext} from './edit';

export interface Move {
  view: TaskView;
  after: Task;
}

interface MovePlan {
  moves: Move[];
  /** The toast's text, if not where the tasks went. */
  text?: string;
  also?: Change[];
}

/** Of several tasks, those of read-only projects are left out. */
async function movableTasks(
  read: Reader,
  state: AppState,
  ids: readonly string[],
) {
  const found = await Promise.all(ids.map(id => findTask(read, id)));
  const views = found.filter(view => view !== null);
  if (ids.length === 1) {
    return views;
  }
  const {lockedIds} = projectAllowance(
    await read.all('project'),
    selectAccess(state),
  );
  return views.filter(({task}) => !lockedIds.has(task.projectId ?? ''));
}

function movedWords(state: AppState, moves: readonly Move[]): string {
  const [only] = moves;
  if (!only || moves.length > 1) {
    return i18n.t('task.movedSeveral', {count: moves.length});
  }
  if (only.after.later) {
    return i18n.t('task.movedToLater');
  }
  const window = homeWindow(only.after, editContext(state).almanac);
  const day = selectFormat(state).date(only.after.date);
  return i18n.t('task.moved', {when: `${day}, ${prayerName(window)}`});
}

/** Moves tasks as `decide` says, in one write with one undo. */
export const writeMoves =
  (
    ids: readonly string[],
    decide: (
      views: TaskView[],
      state: AppState,
      read: Reader,
    ) => MovePlan | Promise<MovePlan>,
  ): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(
      write(async read => {
        const state = getState();
        const views = await movableTasks(read, state, ids);
        const {moves, text, also = []} = await decide(views, state, read);
        const undo = moves.map(({view, after}) =>
          undoOf(view.task, differences(view.task, after)),
        );
        if (moves.length > 0 || text) {
          dispatch(
            showToast({
              text: text ?? movedWords(state, moves),
              undo: undo.length > 0 ? undo : undefined,
            }),
          );
        }
        const changes = moves.flatMap(({view, after}) =>
          updateTask(view, after, selectToday(state)),
        );
        return [...(await holdLivedTime(read, state, changes)), ...also];
      }),
    );

/** A task that leaves its day gets back the timing that a replan took from it. */
export function moveOf(
  view: TaskView,
  to: Partial<TaskFields>,
  state: AppState,
): Move {
  const {task} = view;
  const leaves = to.later || (to.date ?? task.date) !== task.date;
  const fields = {...task, ...(leaves && task.ownTiming), ...to};
  return {view, after: applyDraft(task, fields, editContext(state))};
}

export const moveTasks = (
  ids: readonly string[],
  to: Partial<TaskFields>,
  text?: string,
) =>
  writeMoves(ids, (views, state) => ({
    moves: views.map(view => moveOf(view, to, state)),
    text,
  }));

export const moveTask = (id: string, to: Partial<TaskFields>) =>
  moveTasks([id], to);

export const toTomorrow = (state: AppState) => ({
  date: addDays(selectToday(state), 1),
  later: false,
});

export const moveToTomorrow = (ids: readonly string[]) =>
  writeMoves(ids, (views, state) => ({
    moves: views.map(view => moveOf(view, toTomorrow(state), state)),
  }));

export const moveToLater = (ids: readonly string[]) =>
  moveTasks(ids, {later: true});

/** Takes one occurrence out of its series. Its tracked time stays. */
export const skipOccurrence =
  (id: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState, {now}) =>
    dispatch(
      write(async read => {
        const view = await findTask(read, id);
        if (!view) {
          return [];
        }
        const {title} = view.task;
        const stopped = await stopTimerOn(read, id, now());
        const entries = (
          await read.selectIn('timeEntry', 'taskId', [id])
        ).filter(entry => !entry.deleted);
        const undo = [
          patch('task', id, {deleted: false}),
          ...entries.map(entry =>
            patch('timeEntry', entry.id, {keptTitle: entry.keptTitle}),
          ),
          ...resumeTimer(stopped),
        ];
        dispatch(showToast({text: i18n.t('today.skipped', {title}), undo}));
        return holdLivedTime(read, getState(), [
          ...stopped,
          ...entries.map(entry =>
            patch('timeEntry', entry.id, {keptTitle: title}),
          ),
          ...changeTask(view, {deleted: true}),
        ]);
      }),
    );
