import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import type {StackRoutes} from '../stackRoute';

export const settingsRoutes: StackRoutes = {
  Settings: {path: 'settings', screen: SettingsScreen},
};
