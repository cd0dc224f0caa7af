import {
  DAYS_WITH_TASKS,
  MAX_TASKS_A_DAY,
  buildSnapshot,
} from '../../domain/companion/buildSnapshot';
import {addDays, dateRange} from '../../domain/time/dates';
import type {Snapshot} from '../../model/companion';
import type {CompanionLink} from '../../services/companion/companionLink';
import {loadTickIds} from '../../services/companion/tickLedger';
import {loadCarried} from '../../services/db/queries/backlogQueries';
import {loadDayRows} from '../../services/db/queries/dayQueries';
import {reportError} from '../../services/errorLog';
import {latestOnly} from '../../services/latestOnly';
import {selectPlannerId} from '../background/selectPlanSources';
import type {AppThunk} from '../index';
import {selectPlanContext, selectToday, selectUserId} from '../selectors';
import {wordingOf} from './wording';

export const loadSnapshot =
  (): AppThunk<Promise<Snapshot>> =>
  async (_dispatch, getState, {repository}) =>
    // It is built after the read, so that no write waits for the layout.
    buildSnapshot(
      await repository.read(async read => {
        const state = getState();
        const today = selectToday(state);
        const last = addDays(today, DAYS_WITH_TASKS - 1);
        const [rows, carried, confirmed] = await Promise.all([
          loadDayRows(read, today, last),
          loadCarried(
            read,
            today,
            selectUserId(state),
            // One more than is shown tells whether any are left out.
            MAX_TASKS_A_DAY + 1,
            state.settings.hijriShift,
            last,
          ),
          loadTickIds(read),
        ]);
        return {
          planner: selectPlannerId(state),
          today,
          context: selectPlanContext(state),
          rows,
          carried: dateRange(today, last).map(() => carried),
          confirmed,
          wording: wordingOf(state),
        };
      }),
    );

const publishers = new WeakMap<CompanionLink, () => Promise<void>>();

/** If it fails, the last snapshot stays until the next change or resume. */
export const publishSnapshot =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {companion: link}) => {
    if (link) {
      const publish =
        publishers.get(link) ??
        latestOnly(async () =>
          link.publish(JSON.stringify(await dispatch(loadSnapshot()))),
        );
      publishers.set(link, publish);
      await publish().catch(error => reportError('publish snapshot', error));
    }
  };
