import { MAX_KEY_LENGTH } from '@florin/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { MINUTE_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { ROUTES } from '#routes/index';
import { watchers } from '#service/notifications/watchers';
import { MAX_JSON_BYTES, acceptJson } from './bodies';
import { refuseOnWrongClock } from './clock-guard';
import { limitConnections } from './connections';
import { secureHeaders } from './headers';
import { serveMetrics } from './metrics';
import { mount } from './mount';
import { NO_SUCH_PAGE, UNREADABLE, sendError, sendProblem } from './problem';
import { rateLimiter } from './rate-limit';
import { serveReference } from './reference';
import { validatorCompiler } from './validation';
import { serveWebApp } from './web-app';

export async function buildServer(context: Context, webRoot?: string): Promise<FastifyInstance> {
  const { config } = context;
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    return503OnClosing: false,
    // The time for a whole request to arrive, queueing included. A slow body is refused far sooner.
    requestTimeout: 5 * MINUTE_MS,
    trustProxy: config.trustedProxies,
    routerOptions: { maxParamLength: MAX_KEY_LENGTH * 4 },
    frameworkErrors: (_error, _request, reply) => void sendProblem(reply, UNREADABLE),
  });
  app.decorateRequest('caller');
  app.setValidatorCompiler(validatorCompiler());
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) => sendProblem(reply, NO_SUCH_PAGE));
  finishOnClose(app, context);
  limitConnections(app);
  acceptJson(app);
  await secureHeaders(app, config.publicUrl);
  refuseOnWrongClock(app, context);
  if (config.metricsKey) await serveMetrics(app, context, config.metricsKey);
  await serveReference(app);
  if (webRoot) await serveWebApp(app, webRoot);

  const limit = await rateLimiter(app, config);
  for (const route of ROUTES) {
    if (config.sandbox || !route.endpoint.path.startsWith('/sandbox/'))
      mount(app, context, limit, route);
  }
  return app;
}

/** On shutdown, lets calls in progress finish and closes each connection as it becomes idle. */
function finishOnClose(app: FastifyInstance, context: Context) {
  app.addHook('preClose', async () => {
    watchers(context).close();
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once('close', () => clearInterval(sweep));
  });
}
