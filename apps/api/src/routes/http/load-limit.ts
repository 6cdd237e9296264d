import { notificationsApi } from '@florin/contract';
import type { FastifyInstance } from 'fastify';
import { BUSY } from '#lib/refusal';
import { sendProblem } from './problem';

/** An upload is held in memory, so it counts as this many ordinary calls. */
const UPLOAD_WEIGHT = 50;

/** Past capacity, refuses at once and before reading the body, so that memory stays bounded. */
export function limitLoad(app: FastifyInstance, capacity: number) {
  let underWay = 0;
  app.addHook('onRequest', (request, reply, done) => {
    const { endpoint } = request.routeOptions.config;
    // Waiting for news costs next to nothing, and has a bound of its own.
    if (!endpoint || endpoint === notificationsApi.watch) return done();
    if (underWay >= capacity) return void sendProblem(reply, BUSY);
    const weight = endpoint.consumes ? UPLOAD_WEIGHT : 1;
    underWay += weight;
    reply.raw.once('close', () => (underWay -= weight));
    done();
  });
}
