import {createLocalBilling} from '../../services/billing/localBilling';
import {SLOW_MS} from '../../services/billing/localBilling';
import {memoryStorage, openPlanner} from '../testing/openPlanner';
import {buyPremium, endPremium, restorePurchases} from './purchases';
import {startPremium} from './start';

async function open(storage = memoryStorage()) {
  const planner = await openPlanner({
    storage,
    extend: () => ({billing: createLocalBilling(storage)}),
  });
  await startPremium(planner.store);
  const premium = () => planner.store.getState().premium;
  return {...planner, billing: planner.services.billing, premium};
}

afterEach(() => jest.useRealTimers());

test('both plans can be bought, and Premium outlasts a restart', async () => {
  const plans = await (await open()).billing.getPlans();
  expect(plans.map(plan => plan.id).sort()).toEqual(['monthly', 'yearly']);
  for (const {id} of plans) {
    const {dispatch, storage} = await open();
    expect(await dispatch(buyPremium(id))).toBe('purchased');
    expect((await open(storage)).premium().active).toBe(true);
  }
});

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
])('a store set to %s leaves the user free', async (behaviour, outcome) => {
  const {dispatch, billing, premium, storage} = await open();
  billing.behaviour = behaviour;
  expect(await dispatch(buyPremium('monthly'))).toBe(outcome);
  expect(premium()).toEqual({active: false, busy: null});
  expect((await open(storage)).premium().active).toBe(false);
});

test('a slow purchase is busy, and a second tap does nothing', async () => {
  const {dispatch, billing, premium} = await open();
  jest.useFakeTimers();
  billing.behaviour = 'slow';
  const first = dispatch(buyPremium('yearly'));
  expect(await dispatch(buyPremium('yearly'))).toBeNull();
  expect(premium()).toEqual({active: false, busy: 'purchase'});
  jest.advanceTimersByTime(SLOW_MS);
  expect(await first).toBe('purchased');
  expect(premium()).toEqual({active: true, busy: null});
});

test('restoring finds a purchase only while there is one', async () => {
  const {dispatch, billing, premium} = await open();
  expect(await dispatch(restorePurchases())).toBe('nothingToRestore');
  await billing.purchase('monthly');
  expect(await dispatch(restorePurchases())).toBe('restored');
  billing.behaviour = 'fail';
  expect(await dispatch(restorePurchases())).toBe('failed');
  expect(premium().active).toBe(true);
  await dispatch(endPremium());
  expect([premium().active, await billing.isPremium()]).toEqual([false, false]);
});
