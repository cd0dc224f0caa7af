import type {StackRoutes} from '../stackRoute';

export const organizeRoutes: StackRoutes = {};
