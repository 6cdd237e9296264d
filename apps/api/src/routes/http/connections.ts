import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';

/** Calls that one connection may send ahead of their replies. */
export const MAX_PIPELINED_CALLS = 100;

/** All unwanted bodies together are read at one chunk a millisecond, so they cannot fill a core. */
const discards = new PQueue({ concurrency: 1 });

/** Stops one connection from hogging the event loop with pipelined calls or an unwanted body. */
export function limitConnections(app: FastifyInstance) {
  const pipelined = new WeakMap<Socket, number>();
  const count = (socket: Socket, change: 1 | -1) =>
    pipelined.set(socket, (pipelined.get(socket) ?? 0) + change);

  app.addHook('onRequest', ({ socket }, reply, done) => {
    // A reply is given the socket once the replies before it have been written.
    if (reply.raw.socket) return done();
    count(socket, 1);
    reply.raw.once('socket', () => count(socket, -1));
    if ((pipelined.get(socket) ?? 0) > MAX_PIPELINED_CALLS) {
      socket.destroy();
      reply.hijack();
    }
    done();
  });

  app.addHook('onSend', ({ raw }, _reply, _payload, done) => {
    if (!raw.complete) discardBody(raw);
    // A form's parser stops at the last boundary. Until its end is read, the request stays in memory.
    else if (raw.isPaused()) raw.unpipe().resume();
    done();
  });
}

/**
 * Reads and discards the rest of a body, slowly. Many clients do not look at the reply until they
 * have sent all of it.
 */
function discardBody(body: IncomingMessage) {
  // Node would drain, at full speed, a body that nobody has begun to read.
  body.unpipe().read();
  body.pipe(
    new Writable({
      write: (_chunk, _encoding, next) => void discards.add(() => sleep(1)).then(() => next()),
    }),
  );
}
