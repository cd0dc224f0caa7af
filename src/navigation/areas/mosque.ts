import type {StackRoutes} from '../stackRoute';

export const mosqueRoutes: StackRoutes = {};
