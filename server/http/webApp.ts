import {existsSync} from 'node:fs';
import {join, sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/**
 * Serves the browser app, with its page for every address that a browser
 * navigates to and no route knows, such as an invite link.
 */
export async function serveWebApp(app: FastifyInstance, root?: string) {
  const built = root !== undefined && existsSync(join(root, 'index.html'));
  if (built) {
    // The build puts a hash into the name of every file in this folder.
    const hashed = join(root, 'assets') + sep;
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        response.setHeader(
          'cache-control',
          path.startsWith(hashed)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) =>
    built &&
    request.method === 'GET' &&
    !request.url.startsWith('/assets/') &&
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({code: 'notFound', message: 'No such address'}),
  );
}
