import type {IsoDate} from '../../model/basics';
import {create, patch} from '../../model/change';
import {loadRunningPauses} from '../../services/db/queries/worshipQueries';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
import {write} from '../write';
import {writeWithBadges} from './awards';

/** Excusing past days can join two streaks, and so earn a badge. */
export const startPause =
  (startDate: IsoDate): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {newId}) =>
    dispatch(
      writeWithBadges(async read =>
        (await loadRunningPauses(read)).pause.length > 0
          ? {changes: [], practices: []}
          : {
              changes: [
                create('pause', {id: newId(), startDate, endDate: null}),
              ],
              practices: await read.all('practice'),
            },
      ),
    );

/** Today stays excused, as part of it lay in the pause. */
export const endPause =
  (): AppThunk<Promise<boolean>> => (dispatch, getState) => {
    const today = selectToday(getState());
    return dispatch(
      write(async read =>
        (await loadRunningPauses(read)).pause.map(({id, startDate}) =>
          // After a flight west, today can lie before the start.
          patch('pause', id, {endDate: startDate > today ? startDate : today}),
        ),
      ),
    );
  };
