import type {LinkingOptions} from '@react-navigation/native';
import type {StackParams} from '../hooks/useAppNavigation';
import {readLaunchLink} from '../services/device/address';
import {STACK_ROUTES} from './stackRoutes';

const paths = Object.entries(STACK_ROUTES).map(([name, {path}]) => [
  name,
  path,
]);

export const linking: LinkingOptions<StackParams> = {
  // The phones hand over https links of the app's own server only.
  prefixes: ['prayerdayplanner://', 'https://*'],
  getInitialURL: readLaunchLink,
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Today: '',
          Ibadat: 'ibadat',
          Projects: 'projects',
          Insights: 'insights',
          More: 'more',
        },
      },
      ...Object.fromEntries(paths),
    },
  },
};
