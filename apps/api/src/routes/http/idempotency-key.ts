import { randomUUID } from 'node:crypto';
import { MAX_KEY_LENGTH, takesWriteKey, type Endpoint } from '@florin/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { buildOperation } from '#lib/idempotency/operations';
import { invalidField, type Outcome } from '#lib/refusal';
import { runIdempotentWrite } from '#lib/idempotency/write-keys';
import { readHeader } from './access';
import { isLongList } from './long-list';

const BAD_KEY = invalidField(
  'Idempotency-Key',
  `This call needs an Idempotency-Key of 1 to ${MAX_KEY_LENGTH} characters.`,
);

/**
 * Reads the Idempotency-Key that a money call must carry. The handler records it in the transaction
 * that moves the money.
 */
export function readOperation(
  { money, method, path }: Endpoint,
  request: FastifyRequest,
): Outcome<unknown> {
  if (!money || !request.caller) return ok(undefined);
  const key = readHeader(request, 'idempotency-key');
  if (!key || key.length > MAX_KEY_LENGTH) return BAD_KEY;
  return ok(
    buildOperation(request.caller.id, key, `${method} ${path}`, [request.params, request.body]),
  );
}

/** For any other write the Idempotency-Key is optional. With one, the write runs at most once. */
export function withWriteKey(
  context: Context,
  endpoint: Endpoint,
  reply: FastifyReply,
  work: () => unknown,
) {
  const { caller, params, query, body } = reply.request;
  const key = takesWriteKey(endpoint) && readHeader(reply.request, 'idempotency-key');
  if (!key || !caller) return work();
  if (key.length > MAX_KEY_LENGTH) return BAD_KEY;
  // An upload is not read here, so it never counts as the same request as an earlier one.
  const request = [
    endpoint.method,
    endpoint.path,
    params,
    query,
    endpoint.consumes ? randomUUID() : body,
  ];
  const serialise = (value: unknown) =>
    isLongList(value) ? undefined : String(reply.serialize(value));
  return runIdempotentWrite(
    context,
    { userId: caller.id, key, request, endpoint, serialise },
    work,
  );
}
