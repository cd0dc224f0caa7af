import {TaskEditorScreen} from '../screens/editor/TaskEditorScreen';
import {TimesSetupScreen} from '../screens/setup/TimesSetupScreen';
import {cloudRoutes} from './areas/cloud';
import {insightsRoutes} from './areas/insights';
import {mosqueRoutes} from './areas/mosque';
import {organizeRoutes} from './areas/organize';
import {settingsRoutes} from './areas/settings';
import {worshipRoutes} from './areas/worship';
import type {StackRoutes} from './stackRoute';

export const STACK_ROUTES: StackRoutes = {
  TaskEditor: {path: 'task', screen: TaskEditorScreen},
  TimesSetup: {path: 'prayer-times', screen: TimesSetupScreen},
  ...insightsRoutes,
  ...worshipRoutes,
  ...organizeRoutes,
  ...settingsRoutes,
  ...cloudRoutes,
  ...mosqueRoutes,
};
