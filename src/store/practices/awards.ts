import {firstOpenDate} from '../../domain/practices/days';
import {
  longestRecentStreak,
  longestStreak,
} from '../../domain/practices/streaks';
import {withChanges} from '../../domain/stamps';
import {i18n} from '../../i18n';
import type {IsoDate} from '../../model/basics';
import {create, remove, type Change} from '../../model/change';
import {BADGE_THRESHOLDS, type Badge, type Practice} from '../../model/worship';
import type {Reader} from '../../services/db/engine/reader';
import type {Repository} from '../../services/db/engine/repository';
import {
  loadAllLogRows,
  loadBadges,
  loadLogRows,
} from '../../services/db/queries/worshipQueries';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
import {showToast} from '../toast/slice';
import {write} from '../write';
import {settledStreak} from './settledStreak';

export interface StreakEdit {
  changes: Change[];
  /** The practices whose streaks the changes may lengthen or shorten. */
  practices: Practice[];
  /** Says what was done, and offers to take it back. */
  toast?: {text: string; undo: Change[]};
}

/** The longest streak before a write and after it. */
type Longest = [before: number, after: number];

const restsOnChange = ({threshold}: Badge, [before, after]: Longest) =>
  after < threshold && threshold <= before;

/** A tick reads only the open days, unless it may cost a badge. */
async function longestStreaks(
  {
    repository,
    read,
    today,
  }: {repository: Repository; read: Reader; today: IsoDate},
  practice: Practice,
  held: Badge[],
  changes: Change[],
): Promise<Longest> {
  if (changes.every(change => change.kind === 'practiceLog')) {
    const [rows, settled] = await Promise.all([
      loadLogRows(read, practice.id, firstOpenDate(today), today),
      settledStreak(repository, read, practice, today),
    ]);
    const recent = [rows, withChanges(rows, changes)].map(each =>
      longestRecentStreak({practice, today, rows: each, settled}),
    ) as Longest;
    if (!held.some(badge => restsOnChange(badge, recent))) {
      return recent;
    }
  }
  const rows = await loadAllLogRows(read, practice.id);
  return [
    longestStreak(practice, rows),
    longestStreak(practice, withChanges(rows, changes)),
  ];
}

/** Writes changes together with the badges that they earn or take back. */
export const writeWithBadges =
  (
    plan: (read: Reader) => Promise<StreakEdit | null>,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {repository, now}) => {
    const today = selectToday(getState());
    const earned: {name: string; badge: Badge}[] = [];
    const lost: Badge[] = [];
    let toast: StreakEdit['toast'];
    const stored = await dispatch(
      write(async read => {
        const edit = await plan(read);
        if (!edit) {
          return [];
        }
        toast = edit.toast;
        for (const practice of edit.practices) {
          const {id: practiceId, name} = practice;
          const held = await loadBadges(read, practiceId);
          const longest = await longestStreaks(
            {repository, read, today},
            practice,
            held,
            edit.changes,
          );
          lost.push(...held.filter(badge => restsOnChange(badge, longest)));
          for (const threshold of BADGE_THRESHOLDS) {
            const id = `${practiceId}/${threshold}`;
            if (threshold <= longest[1] && !held.some(each => each.id === id)) {
              earned.push({
                name,
                badge: {id, practiceId, threshold, earnedAt: now()},
              });
            }
          }
        }
        return [
          ...edit.changes,
          ...earned.map(({badge}) => create('badge', badge)),
          ...lost.map(badge => remove('badge', badge.id)),
        ];
      }),
    );
    const newest = earned.at(-1);
    const text = newest
      ? i18n.t('badges.earned', {
          name: newest.name,
          days: newest.badge.threshold,
        })
      : toast?.text;
    if (stored && text) {
      const undo = toast && [
        ...toast.undo,
        ...earned.map(({badge}) => remove('badge', badge.id)),
        ...lost.map(badge => create('badge', badge)),
      ];
      dispatch(showToast({text, undo}));
    }
    return stored;
  };
