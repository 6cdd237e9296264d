import rateLimit from '@fastify/rate-limit';
import { serviceApi, type Endpoint } from '@florin/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ok } from 'neverthrow';
import { MINUTE_MS } from '#lib/clock';
import type { Config } from '#lib/config';
import { refuse, type Outcome } from '#lib/refusal';

export type RateLimiter = (endpoint: Endpoint, request: FastifyRequest) => Promise<Outcome>;

/** Counts each user's calls to this process, or each address's where nobody is signed in. */
export async function rateLimiter(app: FastifyInstance, config: Config): Promise<RateLimiter> {
  await app.register(rateLimit, { global: false });
  const options = {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: 100_000,
    keyGenerator: (request: FastifyRequest) => request.caller?.id ?? request.ip,
  };
  const count = app.createRateLimit(options);
  return async (endpoint, request) => {
    if (endpoint.access === 'sandboxKey' || endpoint === serviceApi.health) return ok();
    const limit = await count(request);
    return limit.isAllowed || !limit.isExceeded
      ? ok()
      : refuse('rate_limited', 'Too many requests. Try again shortly.', {
          retryAfter: Math.max(1, limit.ttlInSeconds),
        });
  };
}
