import {differences, pick} from '../../domain/fields';
import {layoutInput} from '../../domain/schedule/planDays';
import type {TaskView} from '../../domain/series/recurrence';
import {
  applyDraft,
  homeWindow,
  type TaskFields,
} from '../../domain/tasks/draft';
import {placeToday} from '../../domain/tasks/preview';
import {changeTask, updateTask} from '../../domain/tasks/taskChanges';
import {i18n} from '../../i18n';
import {patch} from '../../model/change';
import type {Task} from '../../model/task';
import {findTask, loadDayRows} from '../../services/db/queries/dayQueries';
import type {Reader} from '../../services/db/engine/reader';
import type {AppThunk} from '../index';
import {selectFormat, selectUserId} from '../selectors';
import {showToast} from '../toast/slice';
import {stopTimerOn} from '../tracking/stopTimer';
import {write} from '../write';
import {editContext} from './edit';

type Move = Partial<TaskFields>;

/** Replans one task or occurrence, and offers to undo that. */
export const moveTask =
  (
    id: string,
    move: Move | ((read: Reader, view: TaskView) => Promise<Move>),
  ): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(
      write(async read => {
        const context = editContext(getState());
        const view = await findTask(read, id);
        if (!view) {
          return [];
        }
        const to = typeof move === 'function' ? await move(read, view) : move;
        const after = applyDraft(view.task, {...view.task, ...to}, context);
        const changed = Object.keys(
          differences(view.task, after),
        ) as (keyof Task)[];
        const prayer = i18n.t(
          `prayer.${homeWindow(after, context.almanac).prayer}`,
        );
        const when = `${selectFormat(getState()).date(after.date)}, ${prayer}`;
        const undo = [patch('task', id, pick(view.task, changed))];
        dispatch(showToast({text: i18n.t('task.moved', {when}), undo}));
        return updateTask(view, after, context.today);
      }),
    );

export const replanForToday =
  (id: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(
      moveTask(id, async (read, view) => {
        const state = getState();
        const context = editContext(state);
        const rows = await loadDayRows(read, context.today, context.today);
        const plan = {
          ...context,
          userId: selectUserId(state),
        };
        return placeToday(
          view,
          layoutInput(rows, context.today, plan),
          context,
        );
      }),
    );

/** Takes one occurrence out of its series, and offers to undo that. */
export const skipOccurrence =
  (id: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {now}) =>
    dispatch(
      write(async read => {
        const view = await findTask(read, id);
        if (!view) {
          return [];
        }
        const text = i18n.t('today.skipped', {title: view.task.title});
        dispatch(
          showToast({text, undo: [patch('task', id, {deleted: false})]}),
        );
        return [
          ...(await stopTimerOn(read, id, now())),
          ...changeTask(view, {deleted: true}),
        ];
      }),
    );
