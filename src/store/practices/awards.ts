import {firstOpenDate} from '../../domain/practices/days';
import {badgesReached} from '../../domain/practices/streaks';
import {withChanges} from '../../domain/stamps';
import {i18n} from '../../i18n';
import {create, type Change} from '../../model/change';
import type {Badge, Practice} from '../../model/worship';
import type {Reader} from '../../services/db/engine/reader';
import {loadLogRows} from '../../services/db/queries/worshipQueries';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
import {showToast} from '../toast/slice';
import {write} from '../write';
import {settledStreak} from './settledStreak';

interface StreakEdit {
  changes: Change[];
  /** The practices whose streaks the changes may lengthen. */
  practices: Practice[];
}

/** Writes changes together with the badges that they earn, and says so. */
export const writeWithBadges =
  (plan: (read: Reader) => Promise<StreakEdit>): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {repository, now}) => {
    const today = selectToday(getState());
    const earned: {name: string; badge: Badge}[] = [];
    const stored = await dispatch(
      write(async read => {
        const {changes, practices} = await plan(read);
        for (const {id: practiceId, name} of practices) {
          const [loaded, settled, held] = await Promise.all([
            loadLogRows(read, practiceId, firstOpenDate(today), today),
            settledStreak(repository, read, practiceId, today),
            read.all('badge'),
          ]);
          const rows = withChanges(loaded, changes);
          earned.push(
            ...badgesReached({practiceId, today, rows, settled}, now())
              .filter(badge => !held.some(each => each.id === badge.id))
              .map(badge => ({name, badge})),
          );
        }
        return [...changes, ...earned.map(({badge}) => create('badge', badge))];
      }),
    );
    const newest = earned.at(-1);
    if (stored && newest) {
      const {name, badge} = newest;
      const text = i18n.t('badges.earned', {name, days: badge.threshold});
      dispatch(showToast({text}));
    }
    return stored;
  };
