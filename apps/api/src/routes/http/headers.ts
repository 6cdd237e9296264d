import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

export async function secureHeaders(app: FastifyInstance, publicUrl: string) {
  // Built once, where Fastify's plug-in would build it again for every request.
  const forPages = helmet({
    contentSecurityPolicy: {
      directives: {
        // Over plain http, upgrading would blank the app anywhere but on localhost.
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    const { endpoint } = request.routeOptions.config;
    if (endpoint) reply.header('cache-control', 'no-store');
    if (!endpoint || endpoint.produces) return forPages(request.raw, reply.raw, () => done());
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  // Calls carry a bearer token and no cookie, so another origin gains nothing by being let in.
  await app.register(cors, {
    methods: '*',
    exposedHeaders: ['Retry-After', 'Content-Disposition'],
    maxAge: 600,
  });
}
