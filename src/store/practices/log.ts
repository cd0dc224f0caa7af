import {
  MAKE_UP_DAYS,
  canLog,
  isKept,
  practiceLogId,
} from '../../domain/practices/days';
import {i18n} from '../../i18n';
import type {IsoDate} from '../../model/basics';
import {patch, upsert} from '../../model/change';
import type {PracticeLog} from '../../model/worship';
import {readClock} from '../clock/clock';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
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
    const keptAs = date === today ? 'done' : 'madeUp';
    const state: PracticeLog['state'] = kept ? keptAs : 'missed';
    return dispatch(
      writeWithBadges(async read => {
        const [practice, log] = await Promise.all([
          read.find('practice', practiceId),
          read.find('practiceLog', id),
        ]);
        if (!practice || isKept(log?.state) === kept) {
          return {changes: [], practices: []};
        }
        const entry = {id, practiceId, date, state};
        const changes = [upsert('practiceLog', entry, {state, deleted: false})];
        if (kept && date < practice.startDate) {
          changes.push(patch('practice', practiceId, {startDate: date}));
        }
        return {changes, practices: kept ? [practice] : []};
      }),
    );
  };
