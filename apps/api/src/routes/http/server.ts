import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { MAX_KEY_LENGTH } from '@florin/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '#lib/context';
import { ROUTES } from '#routes/index';
import { watchers } from '#service/notifications/watchers';
import { MAX_JSON_BYTES, acceptJson } from './bodies';
import { mount } from './mount';
import { NO_SUCH_PAGE, UNREADABLE, sendError, sendProblem } from './problem';
import { rateLimiter } from './rate-limit';
import { serveReference } from './reference';
import { validatorCompiler } from './validation';
import { serveWebApp } from './web-app';

export async function buildServer(context: Context, webRoot?: string): Promise<FastifyInstance> {
  const { config } = context;
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    trustProxy: config.trustedProxies,
    routerOptions: { maxParamLength: MAX_KEY_LENGTH * 4 },
    frameworkErrors: (_error, _request, reply) => void sendProblem(reply, UNREADABLE),
  });
  app.decorateRequest('caller');
  app.setValidatorCompiler(validatorCompiler());
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) => sendProblem(reply, NO_SUCH_PAGE));
  app.addHook('preClose', async () => watchers(context).close());
  acceptJson(app);
  await secureHeaders(app, config.publicUrl);
  await serveReference(app);
  if (webRoot) await serveWebApp(app, webRoot);

  const limit = await rateLimiter(app, config);
  for (const route of ROUTES) {
    if (config.sandbox || !route.endpoint.path.startsWith('/sandbox/'))
      mount(app, context, limit, route);
  }
  return app;
}

async function secureHeaders(app: FastifyInstance, publicUrl: string) {
  await app.register(helmet, {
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
  // Calls carry a bearer token and no cookie, so another origin gains nothing by being let in.
  await app.register(cors, {
    methods: '*',
    exposedHeaders: ['Retry-After', 'Content-Disposition'],
    maxAge: 600,
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.endpoint) reply.header('cache-control', 'no-store');
    done();
  });
}
