import type {StackRoutes} from '../stackRoute';

export const worshipRoutes: StackRoutes = {};
