import type { FastifyInstance } from 'fastify';
import type { Context } from '#lib/context';
import { sameSecret } from '#lib/secrets';
import { countOpenPayments } from '#service/transfers/transfers.service';
import { bearerOf } from './access';
import { sendProblem } from './problem';

/** Prometheus figures at `/metrics`, for whoever holds the operator's key. */
export async function serveMetrics(app: FastifyInstance, context: Context, key: string) {
  const { Gauge, Histogram, Registry, collectDefaultMetrics } = (await import('prom-client'))
    .default;
  const register = new Registry();
  collectDefaultMetrics({ register });

  const calls = new Histogram({
    name: 'florin_call_seconds',
    help: 'How long calls took, by route pattern and status',
    labelNames: ['route', 'status'],
    registers: [register],
  });
  new Gauge({
    name: 'florin_open_payments',
    help: 'Payments that wait for a reviewer or a bank',
    labelNames: ['status'],
    registers: [register],
    async collect() {
      for (const [status, count] of Object.entries(await countOpenPayments(context)))
        this.set({ status }, count);
    },
  });

  app.addHook('onResponse', (request, reply, done) => {
    const { endpoint } = request.routeOptions.config;
    if (endpoint)
      calls.observe(
        { route: `${endpoint.method} ${endpoint.path}`, status: reply.statusCode },
        reply.elapsedTime / 1000,
      );
    done();
  });
  app.get('/metrics', async (request, reply) =>
    sameSecret(bearerOf(request) ?? '', key)
      ? reply.type(register.contentType).send(await register.metrics())
      : sendProblem(reply, {
          code: 'forbidden',
          detail: 'Metrics need the METRICS_KEY as a bearer token.',
        }),
  );
}
