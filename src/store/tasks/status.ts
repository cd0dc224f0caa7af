import type {TaskView} from '../../domain/series/recurrence';
import {completeTask, reopenTask} from '../../domain/tasks/taskChanges';
import {i18n} from '../../i18n';
import type {Instant} from '../../model/basics';
import type {Change} from '../../model/change';
import {findTask} from '../../services/db/queries/dayQueries';
import type {Reader} from '../../services/db/engine/reader';
import type {AppThunk} from '../index';
import {selectUserId} from '../selectors';
import {showToast} from '../toast/slice';
import {stopTimerOn} from '../tracking/stopTimer';
import {write} from '../write';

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

/** Ticks a task, and offers to undo that. */
export const tickTask =
  (id: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState, {now}) =>
    dispatch(
      write(async read => {
        const view = await findTask(read, id);
        if (!view) {
          return [];
        }
        const text = i18n.t('task.complete', {title: view.task.title});
        dispatch(
          showToast({text, undo: reopenTask(view, view.task.carriesOver)}),
        );
        return finishTask(read, view, now(), selectUserId(getState()));
      }),
    );

const reopen = (id: string, restoring: boolean) =>
  write(async read => {
    const view = await findTask(read, id);
    return view ? reopenTask(view, restoring || view.task.carriesOver) : [];
  });

export const untickTask = (id: string) => reopen(id, false);

/** Reopens a finished task so that Today shows it, whatever its date was. */
export const restoreTask = (id: string) => reopen(id, true);
