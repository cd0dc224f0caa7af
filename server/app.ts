import Fastify from 'fastify';
import {serveWebApp} from './http/webApp';

export async function buildServer({webDir}: {webDir?: string}) {
  const app = Fastify();
  app.get('/health', async () => ({status: 'ok'}));
  await serveWebApp(app, webDir);
  return app;
}
