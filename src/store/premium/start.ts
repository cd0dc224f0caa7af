import {servicesOf, type AppStore} from '../index';
import {premiumChanged} from './slice';

export async function startPremium(store: AppStore): Promise<void> {
  const active = await servicesOf(store).billing.isPremium();
  store.dispatch(premiumChanged({active}));
}
