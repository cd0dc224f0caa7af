import type {FastifyInstance, FastifyRequest} from 'fastify';
import {refusalSchema, type Route} from '../../src/model/api/route';
import {ROUTES} from '../../src/model/api/routes';
import type {Authenticate} from '../accounts/sessions';
import type {Caller, Handlers} from '../context';
import {refuseOtherProtocol} from '../sync/syncHandler';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

const LARGE_BODY = 2 * 1024 * 1024;
const LARGE_ROUTES: Route[] = [ROUTES.sync, ROUTES.publishMosqueDays];

/** Each route needs a session unless it says that it is open. */
export function mountRoutes(
  app: FastifyInstance,
  handlers: Handlers,
  authenticate: Authenticate,
) {
  app.decorateRequest('caller');
  const identify = async (request: FastifyRequest) => {
    request.caller = await authenticate(request.headers.authorization);
  };

  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const {method, url, summary, params, query, body} = route;
    const handler = handlers[name as keyof Handlers] as (
      request: unknown,
    ) => Promise<unknown>;
    app.route({
      method,
      url,
      schema: {
        operationId: name,
        summary,
        security: route.open ? [] : [{bearer: []}],
        ...(params && {params}),
        ...(query && {querystring: query}),
        ...(body && {body}),
        response: {200: route.reply, default: refusalSchema},
      },
      onRequest: route.open ? [] : [identify],
      ...(LARGE_ROUTES.includes(route) && {bodyLimit: LARGE_BODY}),
      ...(route === ROUTES.sync && {
        preValidation: async request => refuseOtherProtocol(request.body),
        // Synced rows were checked on their way in.
        serializerCompiler: () => (data: unknown) => JSON.stringify(data),
      }),
      handler: (request, reply) => {
        reply.header('cache-control', 'no-store');
        return handler(request);
      },
    });
  }
}
