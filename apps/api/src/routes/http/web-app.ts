import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { NO_SUCH_PAGE, sendProblem } from './problem';

/** Serves the app's web build at `/app/`. Any path without a file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  await app.register(
    async scope => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        // Built files have a content hash in their name, except index.html, which must not be
        // cached.
        setHeaders: (response, path) =>
          response.setHeader(
            'cache-control',
            /[\da-f]{32}/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      scope.setNotFoundHandler((request, reply) => {
        const isScreen = request.method === 'GET' && !extname(request.url.split('?')[0] ?? '');
        return isScreen ? reply.code(200).sendFile('index.html') : sendProblem(reply, NO_SUCH_PAGE);
      });
    },
    { prefix: '/app' },
  );
}
