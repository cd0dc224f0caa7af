import {z} from 'zod';
import {ACCOUNT_ROUTES} from './accounts';
import {MOSQUE_ROUTES} from './mosques';
import {NOTICE_ROUTES} from './notices';
import type {Route} from './route';
import {INVITE_ROUTES, SHARING_ROUTES} from './sharing';
import {SYNC_ROUTE} from './sync';

/** The whole API, from which both the server and its client are built. */
export const ROUTES = {
  health: {
    method: 'GET',
    url: '/health',
    summary: 'Check that the server and its database answer',
    open: true,
    reply: z.object({status: z.literal('ok')}),
  },
  ...ACCOUNT_ROUTES,
  ...MOSQUE_ROUTES,
  ...SHARING_ROUTES,
  ...INVITE_ROUTES,
  ...NOTICE_ROUTES,
  sync: SYNC_ROUTE,
} as const satisfies Record<string, Route>;
export type Routes = typeof ROUTES;
