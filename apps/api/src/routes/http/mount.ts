import { Readable } from 'node:stream';
import type { Endpoint } from '@florin/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Err, Ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { orThrow, type Refusal } from '#lib/refusal';
import { confirm } from '#service/auth/confirmation.service';
import type { Caller } from '#service/auth/sessions.service';
import { takeFault } from '#service/sandbox/faults.service';
import { readHeader } from './access';
import { admit } from './admission';
import { MAX_JSON_BYTES, acceptFile, acceptForm, guardJson, readForm } from './bodies';
import { waitForDownload } from './downloads';
import { withFault } from './faults';
import { readOperation, withWriteKey } from './idempotency-key';
import { runWithinLimits } from './load-limit';
import { isLongList, sendLongList } from './long-list';
import { sendProblem } from './problem';
import type { RateLimiter } from './rate-limit';
import type { Download, Route } from './route';
import { checkStorable } from './validation';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/**
 * A request older than this is authenticated again before its handler runs, because a client could
 * delay its body until after the session was signed out.
 */
export const CALLER_FRESH_MS = 250;

const isForm = ({ consumes }: Endpoint) => consumes?.startsWith('multipart/');
const isFile = (endpoint: Endpoint) => endpoint.consumes !== undefined && !isForm(endpoint);

/**
 * Registers a route. The caller is authenticated before the body is read, and the Confirmation
 * header is checked last, just before the handler.
 */
export function mount(app: FastifyInstance, context: Context, limit: RateLimiter, route: Route) {
  const { endpoint, bodyLimit = MAX_JSON_BYTES } = route;

  async function serve(request: FastifyRequest, reply: FastifyReply) {
    if (isForm(endpoint) && endpoint.body)
      request.body = await readForm(request, endpoint.body, bodyLimit);
    if (request.caller && reply.elapsedTime > CALLER_FRESH_MS)
      orThrow(await admit(context, endpoint, request));
    void send(reply, endpoint, await answer(context, route, reply));
    if (endpoint.work === 'export') await waitForDownload(request, reply);
  }

  const addRoute = (scope: FastifyInstance) =>
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { endpoint },
      schema: buildSchema(endpoint),
      async onRequest(request, reply) {
        const admitted = await admit(context, endpoint, request, limit);
        if (admitted.isErr()) return sendProblem(reply, admitted.error);
      },
      preParsing: endpoint.consumes || endpoint.method === 'GET' ? [] : guardJson,
      preValidation(request, _reply, done) {
        request.body ??= isFile(endpoint) ? Readable.from([]) : {};
        done();
      },
      async handler(request, reply) {
        try {
          await runWithinLimits(context, endpoint, request, () => serve(request, reply));
        } finally {
          // A connection that is kept alive can hold on to its last request, photos and all.
          request.body = undefined;
        }
        return reply;
      },
    });

  if (!endpoint.consumes) return addRoute(app);
  return app.register(async scope => {
    if (isForm(endpoint)) await acceptForm(scope, bodyLimit);
    else acceptFile(scope, bodyLimit);
    addRoute(scope);
  });
}

function buildSchema(endpoint: Endpoint) {
  const { params, query, body, response } = endpoint;
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && !endpoint.consumes && { body }),
    ...(response && { response: { 200: response } }),
  };
}

async function answer(context: Context, { endpoint, handle }: Route, reply: FastifyReply) {
  const { request } = reply;
  const { caller, params, query, body } = request;
  const operation = checkStorable([params, query, isFile(endpoint) ? null : body]).andThen(() =>
    readOperation(endpoint, request),
  );
  if (operation.isErr()) return operation;
  if (endpoint.confirm && caller) {
    const confirmed = await confirm(
      context,
      caller,
      readHeader(request, 'confirmation'),
      endpoint.confirm,
    );
    if (confirmed.isErr()) return confirmed;
  }
  const work = () =>
    withWriteKey(context, endpoint, reply, () =>
      handle({ context, caller, params, query, body, operation: operation.value, request }),
    );
  const fault = takeFault(context, endpoint.method, endpoint.path);
  return fault ? withFault(fault, work) : work();
}

function send(reply: FastifyReply, endpoint: Endpoint, result: unknown) {
  if (result instanceof Err) return sendProblem(reply, result.error as Refusal);
  const value: unknown = result instanceof Ok ? result.value : result;
  if (isLongList(value)) return sendLongList(reply, value);
  if (!endpoint.produces) return endpoint.response ? reply.send(value) : reply.code(204).send();

  const { contentType, body, filename, status = 200, headers = {} } = value as Download;
  if (filename)
    reply.header(
      'content-disposition',
      `attachment; filename="${filename.replace(/[^\w.-]/g, '-')}"`,
    );
  return reply.code(status).headers(headers).type(contentType).send(body);
}
