import type { Readable } from 'node:stream';
import type { Endpoint, EndpointPart } from '@florin/contract';
import type { FastifyRequest } from 'fastify';
import type { ResultAsync } from 'neverthrow';
import type { Context } from '#lib/context';
import type { Operation } from '#lib/idempotency/operations';
import type { Outcome, Refusal } from '#lib/refusal';
import type { Caller } from '#service/auth/sessions.service';

/** A reply that is not JSON. */
export interface Download {
  contentType: string;
  body: string | Buffer | Readable;
  /** Offers it for saving under this name. */
  filename?: string;
  status?: number;
  headers?: Record<string, string>;
}

/** A request that has passed its endpoint's access rules, schemas and confirmation. */
export interface Call<E extends Endpoint> {
  context: Context;
  caller: E['access'] extends 'public' | 'sandboxKey' ? undefined : Caller;
  params: EndpointPart<E, 'params'>;
  query: EndpointPart<E, 'query'>;
  /** A stream if the endpoint `consumes` a file. It fails past the route's `bodyLimit`. */
  body: E['consumes'] extends string
    ? E['consumes'] extends `multipart/${string}`
      ? EndpointPart<E, 'body'>
      : Readable
    : EndpointPart<E, 'body'>;
  operation: E['money'] extends true ? Operation : undefined;
  request: FastifyRequest;
}

type Answer<E extends Endpoint> = E['produces'] extends readonly string[]
  ? Download
  : EndpointPart<E, 'response'> extends undefined
    ? unknown
    : EndpointPart<E, 'response'>;

type Handler<E extends Endpoint> = (
  call: Call<E>,
) =>
  | Answer<E>
  | Outcome<Answer<E>>
  | Promise<Answer<E> | Outcome<Answer<E>>>
  | ResultAsync<Answer<E>, Refusal>;

export interface Route {
  endpoint: Endpoint;
  handle(call: Record<keyof Call<Endpoint>, unknown>): unknown;
  /** Bytes, for a file or each file of a form. */
  bodyLimit?: number;
}

export const route = <E extends Endpoint>(
  endpoint: E,
  handle: Handler<E>,
  options?: Pick<Route, 'bodyLimit'>,
): Route => ({
  endpoint,
  handle,
  ...options,
});
