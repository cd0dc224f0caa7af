import type {StackRoutes} from '../stackRoute';

export const settingsRoutes: StackRoutes = {};
