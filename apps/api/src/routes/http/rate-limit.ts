import rateLimit from '@fastify/rate-limit';
import { serviceApi, type Endpoint } from '@florin/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ok } from 'neverthrow';
import { MINUTE_MS } from '#lib/time/clock';
import type { Config } from '#lib/settings/config';
import { refuse, type Outcome } from '#lib/refusal';

export type RateLimiter = (endpoint: Endpoint, request: FastifyRequest) => Promise<Outcome>;

/**
 * The key that limits count a call under: the user's id, or else the IP address. Many people can
 * share an address, so it has a separate allowance for each public route, and one more for all its
 * calls with a bad token or key.
 */
export function getCallerKey({ caller, ip, routeOptions }: FastifyRequest) {
  if (caller) return caller.id;
  const { endpoint } = routeOptions.config;
  return endpoint?.access === 'public' ? `${ip} ${endpoint.path}` : ip;
}

/** Counts each caller's calls to this process. */
export async function rateLimiter(app: FastifyInstance, config: Config): Promise<RateLimiter> {
  await app.register(rateLimit, { global: false });
  const options = {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: 100_000,
    keyGenerator: getCallerKey,
  };
  const count = app.createRateLimit(options);
  return async (endpoint, request) => {
    if (endpoint === serviceApi.health) return ok();
    const limit = await count(request);
    return limit.isAllowed || !limit.isExceeded
      ? ok()
      : refuse('rate_limited', 'Too many requests. Try again shortly.', {
          retryAfter: Math.max(1, limit.ttlInSeconds),
        });
  };
}
