import type {Billing, PlanId} from '../../services/billing/billing';
import {reportError} from '../../services/errorLog';
import type {AppThunk} from '../index';
import {saveFailed} from '../write';
import {premiumChanged} from './slice';

export type StoreOutcome =
  'purchased' | 'restored' | 'cancelled' | 'nothingToRestore' | 'failed';

/** Null if another call is under way, so that a double tap buys once. */
const askStore =
  (
    busy: 'purchase' | 'restore',
    call: (billing: Billing) => Promise<StoreOutcome>,
  ): AppThunk<Promise<StoreOutcome | null>> =>
  async (dispatch, getState, {billing}) => {
    if (getState().premium.busy) {
      return null;
    }
    dispatch(premiumChanged({busy}));
    try {
      const outcome = await call(billing);
      dispatch(premiumChanged({active: await billing.isPremium()}));
      return outcome;
    } catch (error) {
      reportError('billing', error);
      return 'failed';
    } finally {
      dispatch(premiumChanged({busy: null}));
    }
  };

export const buyPremium = (planId: PlanId) =>
  askStore('purchase', billing => billing.purchase(planId));

export const restorePurchases = () =>
  askStore('restore', async billing =>
    (await billing.restore()) ? 'restored' : 'nothingToRestore',
  );

export const endPremium =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {billing}) => {
    try {
      await billing.endSubscription();
      dispatch(premiumChanged({active: false}));
    } catch (error) {
      reportError('billing', error);
      dispatch(saveFailed());
    }
  };
