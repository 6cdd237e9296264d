import { setMaxListeners } from 'node:events';
import type { Socket } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { RefusalError } from '#lib/refusal';
import { UNREADABLE } from './problem';

const signals = new WeakMap<Socket, AbortSignal>();

/**
 * Aborts when the caller has gone. It watches the connection, because a pipelined call that is
 * still behind another gets no `close` event on its own reply.
 */
export function watchForHangUp({ socket }: FastifyRequest): AbortSignal {
  const known = signals.get(socket);
  if (known) return known;
  const controller = new AbortController();
  const abort = () => controller.abort(new RefusalError(UNREADABLE));
  if (socket.destroyed) abort();
  else socket.once('close', abort);
  setMaxListeners(Infinity, controller.signal);
  signals.set(socket, controller.signal);
  return controller.signal;
}
