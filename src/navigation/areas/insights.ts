import type {StackRoutes} from '../stackRoute';

export const insightsRoutes: StackRoutes = {};
