import type {TaskView} from '../../domain/series/recurrence';
import {applyDraft, rebaseDraft} from '../../domain/tasks/draft';
import {
  deleteFollowing,
  saveFollowing,
  saveOne,
  startSeries,
} from '../../domain/series/seriesChanges';
import {deleteTask} from '../../domain/tasks/taskChanges';
import type {TaskDraft} from '../../model/editorState';
import {findTask} from '../../services/db/queries/dayQueries';
import type {Reader} from '../../services/db/engine/reader';
import {loadEntriesOf, loadSeries} from '../../services/db/queries/taskQueries';
import type {AppState, AppThunk} from '../index';
import {selectAlmanac, selectNow, selectToday} from '../selectors';
import {stopTimerOn} from '../tracking/stopTimer';
import {write} from '../write';

/** Which occurrences of a series an edit reaches. */
export type Scope = 'one' | 'following';

export function editContext(state: AppState) {
  const almanac = selectAlmanac(state);
  if (!almanac) {
    throw new Error('Tasks cannot be planned without a place');
  }
  return {almanac, now: selectNow(state), today: selectToday(state)};
}

function seriesOf(read: Reader, {task}: TaskView, newDate = task.date) {
  const {seriesId, occurrenceDate: slot} = task;
  return seriesId && slot
    ? loadSeries(read, seriesId, slot, newDate < slot ? newDate : slot)
    : null;
}

export interface SaveRequest {
  /** A new task's id is chosen beforehand, so saving twice makes one task. */
  id: string;
  draft: TaskDraft;
  /** The draft as the editor opened it. What is unchanged is not written. */
  opened: TaskDraft;
  scope: Scope;
}

export const saveTask =
  ({
    id,
    draft: typed,
    opened,
    scope,
  }: SaveRequest): AppThunk<Promise<boolean>> =>
  (dispatch, getState, {newId, now}) =>
    dispatch(
      write(async read => {
        const context = editContext(getState());
        const view = await findTask(read, id);
        const draft = view ? rebaseDraft(typed, opened, view) : typed;
        const after = applyDraft(
          view?.task ?? {id, createdAt: now()},
          draft,
          context,
        );
        const entries = view ? await loadEntriesOf(read, id) : [];
        const edit = {view, after, draft, entries, today: context.today, newId};
        if (!view?.task.seriesId) {
          return draft.repeat === null ? saveOne(edit) : startSeries(edit);
        }
        const series =
          scope === 'following' && (await seriesOf(read, view, draft.date));
        return series ? saveFollowing(edit, view, series) : saveOne(edit);
      }),
    );

export const removeTask =
  (id: string, scope: Scope): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {now}) =>
    dispatch(
      write(async read => {
        const view = await findTask(read, id);
        if (!view) {
          return [];
        }
        const series = scope === 'following' && (await seriesOf(read, view));
        return [
          ...(await stopTimerOn(read, id, now())),
          ...(series ? deleteFollowing(view, series) : deleteTask(view)),
        ];
      }),
    );
