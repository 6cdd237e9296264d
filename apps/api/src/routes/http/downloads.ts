import { finished } from 'node:stream/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MINUTE_MS } from '#lib/time/clock';
import { watchForHangUp } from './hang-up';

const IDLE_CHECK_MS = 15_000;
const MAX_DOWNLOAD_MS = 10 * MINUTE_MS;

/**
 * Waits until the client has received a download, which holds memory, and so its slot in the queue,
 * until then. A client that stalls or takes too long is disconnected.
 */
export async function waitForDownload(request: FastifyRequest, reply: FastifyReply) {
  const cutOff = () => reply.raw.destroy();
  const deadline = setTimeout(cutOff, MAX_DOWNLOAD_MS);
  let bytesBefore = -1;
  const idleCheck = setInterval(() => {
    if (request.socket.bytesWritten === bytesBefore) cutOff();
    bytesBefore = request.socket.bytesWritten;
  }, IDLE_CHECK_MS);
  // If the download broke off, there is no client left to send an error to.
  await finished(reply.raw, { signal: watchForHangUp(request), cleanup: true }).catch(cutOff);
  clearTimeout(deadline);
  clearInterval(idleCheck);
}
