import { notificationsApi, type Endpoint, type WorkKind } from '@florin/contract';
import type { FastifyRequest } from 'fastify';
import { MINUTE_MS } from '#lib/time/clock';
import { perContext, type Context } from '#lib/context';
import { FairQueue, type QueueLimits } from '#lib/concurrency/queues';
import { BUSY, RefusalError } from '#lib/refusal';
import { watchForHangUp } from './hang-up';
import { getCallerKey } from './rate-limit';

/** Ordinary calls that one caller can have under way before the rest wait in the `burst` queue. */
export const CALLS_PER_CALLER = 64;

export const QUEUE_LIMITS = {
  // Each holds up to 20 MB. A waiting upload holds nothing, since its body has not been read.
  upload: {
    running: { total: 4, perCaller: 1 },
    accepted: { total: 200, perCaller: 4 },
    maxWaitMs: 2 * MINUTE_MS,
  },
  // Node hashes on four threads, so two are always free for the PINs that confirm payments.
  hash: {
    running: { total: 2, perCaller: 2 },
    accepted: { total: 1000, perCaller: 250 },
    maxWaitMs: 30_000,
  },
  search: {
    running: { total: 2, perCaller: 1 },
    accepted: { total: 500, perCaller: 32 },
    maxWaitMs: 30_000,
  },
  plan: {
    running: { total: 2, perCaller: 1 },
    accepted: { total: 500, perCaller: 32 },
    maxWaitMs: 30_000,
  },
  export: {
    running: { total: 8, perCaller: 2 },
    accepted: { total: 500, perCaller: 32 },
    maxWaitMs: MINUTE_MS,
  },
  import: {
    running: { total: 1, perCaller: 1 },
    accepted: { total: 32, perCaller: 8 },
    maxWaitMs: 2 * MINUTE_MS,
  },
  burst: {
    running: { total: 128, perCaller: 64 },
    accepted: { total: 4000, perCaller: 2000 },
    maxWaitMs: 30_000,
  },
  // Look-ups of tokens that this process has not yet accepted, which may be made up.
  newToken: {
    running: { total: 500, perCaller: 250 },
    accepted: { total: 4000, perCaller: 2000 },
    maxWaitMs: 30_000,
  },
} satisfies Record<WorkKind | 'burst' | 'newToken', QueueLimits>;

type QueueName = keyof typeof QUEUE_LIMITS;

export const workQueues = perContext(
  () =>
    Object.fromEntries(
      Object.entries(QUEUE_LIMITS).map(([name, limits]) => [name, new FairQueue(limits)]),
    ) as Record<QueueName, FairQueue>,
);

/** Calls in progress. Money calls have their own limit, so other work cannot crowd them out. */
const inProgress = perContext(() => ({ money: 0, other: 0, byCaller: new Map<string, number>() }));

export function chooseWorkKind({ work, consumes }: Endpoint, query: unknown): WorkKind | undefined {
  if (work === 'search') return (query as { q?: string }).q ? work : undefined;
  if (work || !consumes) return work;
  return consumes.startsWith('multipart/') ? 'upload' : 'import';
}

/**
 * Runs a call, queues it or refuses it, by the limits above. It holds a slot until `serve` settles.
 */
export async function runWithinLimits(
  context: Context,
  endpoint: Endpoint,
  request: FastifyRequest,
  serve: () => Promise<void>,
) {
  // A long poll for notifications is cheap, and has a limit of its own.
  if (endpoint === notificationsApi.watch) return serve();
  const caller = getCallerKey(request);
  const enqueue = (name: QueueName, task: typeof serve) =>
    workQueues(context)[name].add(caller, task, watchForHangUp(request));

  const kind = chooseWorkKind(endpoint, request.query);
  if (kind) return enqueue(kind, serve);

  const counts = inProgress(context);
  const { byCaller } = counts;
  const pool = endpoint.money ? 'money' : 'other';
  function count(change: 1 | -1) {
    counts[pool] += change;
    const calls = (byCaller.get(caller) ?? 0) + change;
    if (calls > 0) byCaller.set(caller, calls);
    else byCaller.delete(caller);
  }
  async function serveCounted() {
    if (counts[pool] >= context.config.maxCallsAtOnce) throw new RefusalError(BUSY);
    count(1);
    await serve().finally(() => count(-1));
  }
  const isBurst = (byCaller.get(caller) ?? 0) >= CALLS_PER_CALLER;
  return isBurst ? enqueue('burst', serveCounted) : serveCounted();
}
