import {PaywallScreen} from '../../screens/paywall/PaywallScreen';
import {TimeScreen} from '../../screens/time/TimeScreen';
import type {StackRoutes} from '../stackRoute';

export const insightsRoutes: StackRoutes = {
  Paywall: {path: 'premium', screen: PaywallScreen},
  Time: {path: 'time', screen: TimeScreen},
};
