import {changeFrom} from '../../domain/practices/routine';
import {create, patch, remove} from '../../model/change';
import {PRACTICE_DEFAULTS, type Practice} from '../../model/worship';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
import {write} from '../write';

export type PracticeDraft = Omit<
  Practice,
  'id' | 'startDate' | keyof typeof PRACTICE_DEFAULTS
>;

/** The caller chooses the id, so that a second tap adds no second practice. */
export const addPractice =
  (id: string, draft: PracticeDraft): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const startDate = selectToday(getState());
    return dispatch(
      write([
        create('practice', {...PRACTICE_DEFAULTS, ...draft, id, startDate}),
      ]),
    );
  };

/** The change holds from today on. */
export const changePractice =
  (id: string, changed: Partial<PracticeDraft>): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const today = selectToday(getState());
    return dispatch(
      write(async read => {
        const practice = await read.find('practice', id);
        return practice
          ? [patch('practice', id, changeFrom(today, practice, changed))]
          : [];
      }),
    );
  };

/** Its logs and badges go with it. */
export const deletePractice = (id: string) =>
  write(async read => {
    const removals = (['practiceLog', 'badge'] as const).map(async kind => {
      const clause = 'WHERE practiceId = ? AND deleted = 0';
      const rows = await read.select(kind, clause, [id]);
      return rows.map(row => remove(kind, row.id));
    });
    return [remove('practice', id), ...(await Promise.all(removals)).flat()];
  });
