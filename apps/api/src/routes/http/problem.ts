import { STATUS_CODES } from 'node:http';
import { REFUSAL_STATUS } from '@florin/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '#lib/database/errors';
import { BUSY, RefusalError, type Refusal } from '#lib/refusal';
import { toValidationRefusal } from './validation';

export const PROBLEM_TYPE = 'application/problem+json';

export function buildProblem({ code, detail, extra }: Refusal) {
  const status = REFUSAL_STATUS[code];
  return { ...extra, type: 'about:blank', title: STATUS_CODES[status], status, code, detail };
}

export function sendProblem(reply: FastifyReply, refusal: Refusal) {
  const problem = buildProblem(refusal);
  if (refusal.extra?.retryAfter) reply.header('retry-after', refusal.extra.retryAfter);
  if (refusal === TOO_SLOW) reply.header('connection', 'close');
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(problem.status).type(PROBLEM_TYPE).send(JSON.stringify(problem));
}

export const TOO_LARGE: Refusal = { code: 'too_large', detail: 'That is too large to accept.' };
export const UNREADABLE: Refusal = {
  code: 'invalid_request',
  detail: 'The request could not be read.',
};
export const TOO_SLOW: Refusal = {
  code: 'invalid_request',
  detail: 'The request arrived too slowly. Check your connection and try again.',
};
export const NO_SUCH_PAGE: Refusal = {
  code: 'not_found',
  detail: 'There is nothing at this address.',
};

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error);
  if (!(error instanceof RefusalError) && REFUSAL_STATUS[refusal.code] >= 500) {
    // Log the route's pattern and not the URL, which can hold a receipt link or a key.
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      'A call failed',
    );
  }
  return sendProblem(reply, refusal);
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  if (error.validation) return toValidationRefusal(error);
  if (error.statusCode === 413) return TOO_LARGE;
  if (error.statusCode === 415)
    return { ...UNREADABLE, detail: 'This route does not take that Content-Type.' };
  if (error.statusCode && error.statusCode < 500) return UNREADABLE;
  if (isDatabaseUnavailable(error)) return BUSY;
  return { code: 'internal_error', detail: 'Something went wrong on our side. Try again.' };
}
