import {isStarterId} from '../../domain/practices/list';
import {changeFrom} from '../../domain/practices/routine';
import {i18n} from '../../i18n';
import {create, patch, remove, upsert, type Change} from '../../model/change';
import {PRACTICE_DEFAULTS, type PracticeRoutine} from '../../model/worship';
import {
  loadAllLogRows,
  loadBadges,
} from '../../services/db/queries/worshipQueries';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
import {showToast} from '../toast/slice';
import {write} from '../write';

export type PracticeDraft = PracticeRoutine & {name: string};

/** The caller chooses the id, so that a second tap adds no second practice. */
export const addPractice =
  (
    id: string,
    draft: Omit<PracticeDraft, keyof typeof PRACTICE_DEFAULTS> &
      Partial<PracticeDraft>,
  ): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const startDate = selectToday(getState());
    const practice = {...PRACTICE_DEFAULTS, ...draft, id, startDate};
    return dispatch(
      write(async read => {
        const [known] = await read.selectIn('practice', 'id', [id]);
        if (known && !known.deleted) {
          return [];
        }
        // Another device may have had this starter for long; its routine stays.
        return isStarterId(id) && !known
          ? [upsert('practice', practice, {name: draft.name, deleted: false})]
          : [create('practice', practice)];
      }),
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
export const deletePractice =
  (id: string): AppThunk<Promise<boolean>> =>
  async dispatch => {
    let undo: Change[] = [];
    const deleted = await dispatch(
      write(async read => {
        const [practice, {practiceLog}, badges] = await Promise.all([
          read.find('practice', id),
          loadAllLogRows(read, id),
          loadBadges(read, id),
        ]);
        undo = [
          ...(practice ? [create('practice', practice)] : []),
          ...practiceLog
            .filter(log => !log.deleted)
            .map(log => create('practiceLog', log)),
          ...badges.map(badge => create('badge', badge)),
        ];
        return undo.map(change => remove(change.kind, change.id));
      }),
    );
    if (deleted) {
      dispatch(showToast({text: i18n.t('ibadat.deleted'), undo}));
    }
    return deleted;
  };
