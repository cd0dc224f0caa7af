import type {PlannedLine} from '../../domain/review/draftOfLine';
import {fitIntoDay} from '../../domain/schedule/replan';
import {newTask} from '../../domain/tasks/draft';
import {PRAYERS} from '../../model/basics';
import {reportError} from '../../services/errorLog';
import type {AppThunk} from '../index';
import {selectNow} from '../selectors';
import {saveTask} from '../tasks/edit';
import {loadInputs} from '../tasks/replan';

/** Saves a line of the plan. With no time of its own, it takes the first window with room. */
export const addPlannedTask =
  ({draft, anyTime}: PlannedLine): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {repository, newId}) => {
    const id = newId();
    const now = selectNow(getState());
    const view = {task: newTask(id, draft, now), checklist: [], stored: false};
    const roomAt = () =>
      repository.read(async read => {
        const inputOn = await loadInputs(read, getState(), draft.date);
        return fitIntoDay(inputOn(draft.date), now, [view], PRAYERS)[0]?.fitted
          ?.task.anchorPrayer;
      });
    const prayer = anyTime
      ? await roomAt().catch(error => reportError('plan line', error))
      : undefined;
    const placed = {...draft, anchorPrayer: prayer ?? draft.anchorPrayer};
    return dispatch(
      saveTask({id, draft: placed, opened: placed, scope: 'one'}),
    );
  };
