import { toDecimal } from '@florin/money';
import type { FastifyInstance } from 'fastify';
import { jobRecords, type JobRecord } from '#jobs/runner';
import type { Context } from '#lib/context';
import { sameSecret } from '#lib/secrets/crypto';
import { listDifferences } from '#service/reconciliation/reconciliation.service';
import { countOpenPayments } from '#service/transfers/transfers.service';
import { readBearerToken } from './access';
import { sendProblem } from './problem';

/** Prometheus figures at `/metrics`, for whoever holds the operator's key. */
export async function serveMetrics(app: FastifyInstance, context: Context, key: string) {
  const { Counter, Gauge, Histogram, Registry, collectDefaultMetrics } = (
    await import('prom-client')
  ).default;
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
      // The other metrics must still be served while the database is down.
      const counts = await countOpenPayments(context).catch(() => ({}));
      this.reset();
      for (const [status, count] of Object.entries<number>(counts)) this.set({ status }, count);
    },
  });

  const perCurrency = (
    name: string,
    help: string,
    read: (position: Awaited<ReturnType<typeof listDifferences>>[number]) => number,
  ) =>
    new Gauge({
      name,
      help,
      labelNames: ['currency'],
      registers: [register],
      async collect() {
        const positions = await listDifferences(context).catch(() => []);
        this.reset();
        for (const position of positions) this.set({ currency: position.currency }, read(position));
      },
    });
  perCurrency(
    'florin_reconciliation_difference',
    "The bank's latest closing balance less the ledger's",
    ({ difference, currency }) => Number(toDecimal(difference, currency)),
  );
  perCurrency('florin_statement_stale', '1 if a newer statement is overdue', ({ stale }) =>
    Number(stale),
  );

  const perJob = (name: string, help: string, read: (record: JobRecord) => number) => ({
    name,
    help,
    labelNames: ['name'],
    registers: [register],
    collect(this: { reset(): void; inc(labels: { name: string }, by: number): void }) {
      this.reset();
      for (const record of jobRecords(context)) this.inc({ name: record.job.name }, read(record));
    },
  });
  new Gauge(
    perJob(
      'florin_job_duration_seconds',
      "How long each job's last run took",
      record => record.lastSeconds,
    ),
  );
  new Counter(
    perJob('florin_job_failures_total', 'Runs of each job that failed', record => record.failures),
  );
  new Gauge(
    perJob(
      'florin_job_last_success_timestamp_seconds',
      'When each job last succeeded, or 0',
      record => record.lastSuccessMs / 1000,
    ),
  );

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
    sameSecret(readBearerToken(request) ?? '', key)
      ? reply.type(register.contentType).send(await register.metrics())
      : sendProblem(reply, {
          code: 'forbidden',
          detail: 'Metrics need the METRICS_KEY as a bearer token.',
        }),
  );
}
