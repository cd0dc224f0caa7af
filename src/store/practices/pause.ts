import {differences} from '../../domain/fields';
import {i18n} from '../../i18n';
import type {IsoDate} from '../../model/basics';
import {create, patch, remove} from '../../model/change';
import type {Pause} from '../../model/worship';
import {loadRunningPauses} from '../../services/db/queries/worshipQueries';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
import {writeWithBadges} from './awards';

/** Excusing past days can join two streaks, and so earn a badge. */
export const startPause =
  (startDate: IsoDate): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {newId}) =>
    dispatch(
      writeWithBadges(async read => {
        const id = newId();
        return (await loadRunningPauses(read)).pause.length > 0
          ? null
          : {
              changes: [create('pause', {id, startDate, endDate: null})],
              practices: await read.all('practice'),
              toast: {
                text: i18n.t('pause.started'),
                undo: [remove('pause', id)],
              },
            };
      }),
    );

/** Today stays excused, as part of it lay in the pause. */
export const endPause =
  (): AppThunk<Promise<boolean>> => (dispatch, getState) => {
    const today = selectToday(getState());
    return dispatch(
      writeWithBadges(async read => {
        const {pause: running} = await loadRunningPauses(read);
        const undo = running.map(({id}) => patch('pause', id, {endDate: null}));
        return {
          changes: running.map(({id, startDate}) =>
            // After a flight west, today can lie before the start.
            patch('pause', id, {
              endDate: startDate > today ? startDate : today,
            }),
          ),
          practices: [],
          toast:
            running.length > 0
              ? {text: i18n.t('pause.ended'), undo}
              : undefined,
        };
      }),
    );
  };

const editPause = (
  id: string,
  set: Partial<Pause & {deleted: boolean}>,
  said: 'pause.corrected' | 'pause.deleted',
) =>
  writeWithBadges(async read => {
    const pause = await read.find('pause', id);
    return pause
      ? {
          changes: [patch('pause', id, differences(pause, set))],
          practices: await read.all('practice'),
          toast: {text: i18n.t(said), undo: [create('pause', pause)]},
        }
      : null;
  });

export const correctPause = ({id, startDate, endDate}: Pause) =>
  editPause(id, {startDate, endDate}, 'pause.corrected');

export const deletePause = (id: string) =>
  editPause(id, {deleted: true}, 'pause.deleted');
