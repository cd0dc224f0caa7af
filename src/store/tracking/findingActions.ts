import {intoWindow} from '../../domain/insights/comingDays';
import {i18n} from '../../i18n';
import type {Instant, Prayer} from '../../model/basics';
import {patch} from '../../model/change';
import type {AppThunk} from '../index';
import {selectFormat} from '../selectors';
import {changeFollowing} from '../tasks/edit';
import {moveTasks} from '../tasks/move';
import {showToast} from '../toast/slice';
import {write} from '../write';

/* What findings offer to do. Each is one write with one undo. */

export const moveToWindow = (ids: readonly string[], prayer: Prayer) =>
  moveTasks(
    ids,
    intoWindow(prayer),
    i18n.t('insights.move.done', {
      count: ids.length,
      prayer: i18n.t(`prayer.${prayer}`),
    }),
  );

/** From this occurrence on. */
export const lengthenSeries =
  (id: string, durationMin: number): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const duration = selectFormat(getState()).duration(durationMin);
    return dispatch(
      changeFollowing(
        id,
        {durationMin},
        i18n.t('insights.timed.done', {duration}),
      ),
    );
  };

/** Takes each task's id and the end that was planned for it. */
export const countAtPlannedTimes =
  (ends: ReadonlyMap<string, Instant>): AppThunk<Promise<boolean>> =>
  dispatch =>
    dispatch(
      write(async read => {
        const tasks = (
          await read.selectIn('task', 'id', [...ends.keys()])
        ).filter(task => task.status === 'done' && task.doneAt === null);
        dispatch(
          showToast({
            text: i18n.t('insights.batch.done', {count: tasks.length}),
            undo: tasks.map(({id}) => patch('task', id, {doneAt: null})),
          }),
        );
        return tasks.map(({id}) => patch('task', id, {doneAt: ends.get(id)}));
      }),
    );
