import type { Endpoint } from '@florin/contract';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { err, ok } from 'neverthrow';
import { advanceOffset } from '#lib/time/clock';
import { perContext, type Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { digest } from '#lib/secrets/crypto';
import { followClock } from '#service/sandbox/clock.service';
import { authorise, readBearerToken, identify, requirePassedPin } from './access';
import { watchForHangUp } from './hang-up';
import { workQueues } from './load-limit';
import type { RateLimiter } from './rate-limit';

/**
 * Hashes of recently valid tokens. These skip the `newToken` queue, but are still authenticated.
 */
const seenTokens = perContext(() => new LRUCache<string, true>({ max: 50_000 }));

/** Authenticates and authorises a request. With `limit`, it also counts towards the rate limit. */
export async function admit(
  context: Context,
  endpoint: Endpoint,
  request: FastifyRequest,
  limit?: RateLimiter,
): Promise<Outcome> {
  const identified = await identifyFairly(context, endpoint, request);
  request.caller = identified.unwrapOr(undefined);
  const holdsSandboxKey = endpoint.access === 'sandboxKey' && identified.isOk();
  const counted = limit && !holdsSandboxKey ? await limit(endpoint, request) : ok();
  if (counted.isErr()) return counted;
  if (identified.isErr()) return err(identified.error);
  if (request.caller) advanceOffset(context.clock, request.caller.clockOffsetMs);
  else await followClock(context);
  const allowed = authorise(context, endpoint, request.caller);
  return allowed.isErr() ? allowed : requirePassedPin(context, endpoint, request);
}

/**
 * Tokens not seen before are queued by IP address, so a flood of fake ones cannot delay the rest.
 */
async function identifyFairly(context: Context, endpoint: Endpoint, request: FastifyRequest) {
  const lookUp = () => identify(context, endpoint, request);
  const token = endpoint.access !== 'public' && readBearerToken(request);
  if (!token) return lookUp();
  const [seen, tokenHash] = [seenTokens(context), digest(token)];
  const identified = await (seen.get(tokenHash)
    ? lookUp()
    : workQueues(context).newToken.add(request.ip, lookUp, watchForHangUp(request)));
  if (identified.isOk()) seen.set(tokenHash, true);
  else seen.delete(tokenHash);
  return identified;
}
