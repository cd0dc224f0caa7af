import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {sql} from 'kysely';
import {HOUR} from '../src/domain/time/dates';
import {SYNC_PROTOCOL} from '../src/model/api/sync';
import {accountHandlers} from './accounts/accountHandlers';
import {PASSWORD_COST} from './accounts/secrets';
import {createAuthenticator} from './accounts/sessions';
import type {Context} from './context';
import type {Storage} from './db/storage';
import {sweep} from './db/sweep';
import {setSecurityHeaders} from './http/headers';
import {createThrottle} from './http/limits';
import {mountRoutes} from './http/mountRoutes';
import {sendRefusal} from './http/refusal';
import {serveWebApp} from './http/webApp';
import {mosqueHandlers} from './mosques/mosqueHandlers';
import {noticeHandlers} from './notices/noticeHandlers';
import {serveStreams} from './notices/streams';
import {inviteHandlers} from './sharing/inviteHandlers';
import {sharingHandlers} from './sharing/sharingHandlers';
import {syncHandler} from './sync/syncHandler';

export type ServerOptions = Partial<Omit<Context, keyof Storage>> & {
  /** Closed with the server. */
  storage: Storage;
  webDir?: string;
  proxies?: number;
};

export async function buildServer(options: ServerOptions) {
  const {storage, webDir, proxies = 0} = options;
  const context: Context = {
    ...storage,
    now: options.now ?? Date.now,
    rateLimits: options.rateLimits ?? true,
    passwordCost: options.passwordCost ?? PASSWORD_COST,
  };
  const app = Fastify({
    logger: {level: 'error', stream: process.stderr},
    trustProxy: (_address, hop) => hop < proxies,
    bodyLimit: 64 * 1024,
    requestTimeout: 120_000,
    routerOptions: {maxParamLength: 2000},
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);

  await setSecurityHeaders(app);
  // No cookie carries rights, so a page on any origin may call the API.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Prayer Day Planner', version: String(SYNC_PROTOCOL)},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  await serveWebApp(app, webDir);

  await app.register(async api => {
    const throttle = createThrottle(context);
    api.addHook('onRequest', async request => throttle(request.ip));
    const authenticate = createAuthenticator(context);
    const health = async () => {
      await sql`select 1`.execute(context.db);
      return {status: 'ok'} as const;
    };
    const handlers = {
      health,
      ...accountHandlers(context),
      ...mosqueHandlers(context),
      ...sharingHandlers(context),
      ...inviteHandlers(context),
      ...noticeHandlers(context),
      sync: syncHandler(context),
    };
    mountRoutes(api, handlers, authenticate);
    serveStreams(api, context, authenticate);
    api.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
  });

  const sweeper = setInterval(
    () => sweep(context).catch(error => app.log.error(error)),
    HOUR,
  ).unref();
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    await storage.close();
  });
  return app;
}
