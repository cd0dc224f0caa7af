import {
  DAYS_WITH_TASKS,
  MAX_TASKS_A_DAY,
  buildSnapshot,
} from '../../domain/companion/buildSnapshot';
import {addDays, dateRange} from '../../domain/time/dates';
import type {Snapshot} from '../../model/companion';
import {loadTickIds} from '../../services/companion/tickLedger';
import {loadCarried} from '../../services/db/queries/backlogQueries';
import {loadDayRows} from '../../services/db/queries/dayQueries';
import type {AppThunk} from '../index';
import {selectPlanContext, selectToday, selectUserId} from '../selectors';
import {wordingOf} from './wording';

export const loadSnapshot =
  (): AppThunk<Promise<Snapshot>> =>
  (_dispatch, getState, {repository}) =>
    repository.read(async read => {
      const state = getState();
      const today = selectToday(state);
      const last = addDays(today, DAYS_WITH_TASKS - 1);
      // One more than is shown tells whether any are left out.
      const carriedTo = (date: string) =>
        loadCarried(read, date, selectUserId(state), MAX_TASKS_A_DAY + 1);
      const [rows, carried, confirmed] = await Promise.all([
        loadDayRows(read, today, last),
        Promise.all(dateRange(today, last).map(carriedTo)),
        loadTickIds(read),
      ]);
      const context = selectPlanContext(state);
      const wording = wordingOf(state);
      return buildSnapshot({today, context, rows, carried, confirmed, wording});
    });
