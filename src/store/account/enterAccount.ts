import {i18n} from '../../i18n';
import type {Session} from '../../model/api/accounts';
import type {AppThunk} from '../index';
import {showToast} from '../toast/slice';

/** Signs in, and says so if that has put another planner aside. */
export const enterAccount =
  (session: Session, syncsPlanner?: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, {cloud}) => {
    const {plannerId} = getState().account;
    await cloud.enter(session, syncsPlanner);
    if (getState().account.aside.some(({id}) => id === plannerId)) {
      dispatch(showToast({text: i18n.t('account.aside.switched')}));
    }
  };
