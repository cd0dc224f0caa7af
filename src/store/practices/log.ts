import {
  MAKE_UP_DAYS,
  canLog,
  isKept,
  practiceLogId,
} from '../../domain/practices/days';
import {i18n} from '../../i18n';
import type {IsoDate} from '../../model/basics';
import {create, patch, upsert} from '../../model/change';
import type {PracticeLog} from '../../model/worship';
import {readClock} from '../clock/clock';
import type {AppThunk} from '../index';
import {selectFormat, selectToday} from '../selectors';
import {showToast} from '../toast/slice';
import {writeWithBadges} from './awards';

/** Ticks or unticks a day. Ticking an earlier day makes it up. */
export const logPractice =
  (
    practiceId: string,
    date: IsoDate,
    kept: boolean,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    dispatch(readClock());
    const today = selectToday(getState());
    if (!canLog(date, today)) {
      const text = i18n.t(date > today ? 'ibadat.tooEarly' : 'ibadat.tooLate', {
        days: MAKE_UP_DAYS,
      });
      dispatch(showToast({text}));
      return false;
    }
    const id = practiceLogId(practiceId, date);
    return dispatch(
      writeWithBadges(async read => {
        const [practice, [log]] = await Promise.all([
          read.find('practice', practiceId),
          read.selectIn('practiceLog', 'id', [id]),
        ]);
        const wasKept = log && !log.deleted && isKept(log.state);
        if (!practice || Boolean(wasKept) === kept) {
          return null;
        }
        if (wasKept) {
          // A past day's row remembers "done", so that a slip costs nothing.
          const state = date === today ? 'missed' : log.state;
          const text = i18n.t('ibadat.unticked', {
            name: practice.name,
            date: selectFormat(getState()).date(date),
          });
          return {
            changes: [patch('practiceLog', id, {state, deleted: true})],
            practices: [practice],
            toast: {text, undo: [create('practiceLog', log)]},
          };
        }
        const state =
          date === today || log?.state === 'done' ? 'done' : 'madeUp';
        const entry: PracticeLog = {id, practiceId, date, state};
        return {
          changes: [upsert('practiceLog', entry, {state, deleted: false})],
          practices: [practice],
        };
      }),
    );
  };
