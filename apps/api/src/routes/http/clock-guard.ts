import type { FastifyInstance } from 'fastify';
import { checkClock } from '#lib/time/clock-check';
import type { Context } from '#lib/context';

/** With a wrong clock, a process would misjudge sessions, quotes and prices, so it serves no call. */
export function refuseOnWrongClock(app: FastifyInstance, context: Context) {
  app.addHook('onRequest', (request, _reply, done) => {
    if (!request.routeOptions.config.endpoint) return done();
    checkClock(context).then(() => done(), done);
  });
}
