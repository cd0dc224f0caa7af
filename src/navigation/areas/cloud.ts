import type {StackRoutes} from '../stackRoute';

export const cloudRoutes: StackRoutes = {};
