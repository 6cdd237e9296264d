import { Readable } from 'node:stream';
import { MAX_KEY_LENGTH, type Endpoint } from '@florin/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Err, Ok, ok } from 'neverthrow';
import { catchUp } from '#lib/clock';
import type { Context } from '#lib/context';
import { operationOf } from '#lib/idempotency';
import { invalidField, type Outcome, type Refusal } from '#lib/refusal';
import { confirm } from '#service/auth/confirmation.service';
import type { Caller } from '#service/auth/sessions.service';
import { followClock } from '#service/sandbox/clock.service';
import { takeFault } from '#service/sandbox/faults.service';
import { authorise, headerOf, identify } from './access';
import { MAX_JSON_BYTES, acceptFile, acceptForm } from './bodies';
import { withFault } from './faults';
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

/** A client can hold its body back until after a sign-out, so an older caller is looked up again. */
export const CALLER_FRESH_MS = 250;

const isForm = ({ consumes }: Endpoint) => consumes?.startsWith('multipart/');
const isFile = (endpoint: Endpoint) => endpoint.consumes !== undefined && !isForm(endpoint);

/** Serves a route. Who is calling is settled before the body is read, and the PIN checked last. */
export function mount(app: FastifyInstance, context: Context, limit: RateLimiter, route: Route) {
  const { endpoint, bodyLimit = MAX_JSON_BYTES } = route;

  async function admit(request: FastifyRequest, reply: FastifyReply) {
    const identified = await identify(context, endpoint, request);
    if (identified.isErr()) return sendProblem(reply, identified.error);
    request.caller = identified.value;
    if (request.caller) catchUp(context.clock, request.caller.clockOffsetMs);
    else await followClock(context);
    const admitted = (await limit(endpoint, request)).andThen(() =>
      authorise(context, endpoint, request.caller),
    );
    if (admitted.isErr()) return sendProblem(reply, admitted.error);
  }

  const serve = (scope: FastifyInstance) =>
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { endpoint },
      schema: schemaOf(endpoint),
      onRequest: admit,
      preValidation(request, _reply, done) {
        request.body ??= isFile(endpoint) ? Readable.from([]) : {};
        done();
      },
      async handler(request, reply) {
        if (request.caller && reply.elapsedTime > CALLER_FRESH_MS) {
          const current = (await identify(context, endpoint, request)).andThrough(caller =>
            authorise(context, endpoint, caller),
          );
          if (current.isErr()) return sendProblem(reply, current.error);
          request.caller = current.value;
        }
        return send(reply, endpoint, await answer(context, route, request));
      },
    });

  if (!endpoint.consumes) return serve(app);
  return app.register(async scope => {
    await (isForm(endpoint) ? acceptForm : acceptFile)(scope, bodyLimit);
    serve(scope);
  });
}

function schemaOf(endpoint: Endpoint) {
  const { params, query, body, response } = endpoint;
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && !isFile(endpoint) && { body }),
    ...(response && { response: { 200: response } }),
  };
}

async function answer(context: Context, { endpoint, handle }: Route, request: FastifyRequest) {
  const { caller, params, query, body } = request;
  const operation = checkStorable([params, query, isFile(endpoint) ? null : body]).andThen(() =>
    readOperation(endpoint, request),
  );
  if (operation.isErr()) return operation;
  if (endpoint.confirm && caller) {
    const confirmed = await confirm(
      context,
      caller,
      headerOf(request, 'confirmation'),
      endpoint.confirm,
    );
    if (confirmed.isErr()) return confirmed;
  }
  const work = () =>
    handle({ context, caller, params, query, body, operation: operation.value, request });
  const fault = takeFault(context, endpoint.method, endpoint.path);
  return fault ? withFault(fault, work) : work();
}

function readOperation(
  { money, method, path }: Endpoint,
  request: FastifyRequest,
): Outcome<unknown> {
  if (!money || !request.caller) return ok(undefined);
  const key = headerOf(request, 'idempotency-key');
  if (!key || key.length > MAX_KEY_LENGTH) {
    return invalidField(
      'Idempotency-Key',
      `This call needs an Idempotency-Key of 1 to ${MAX_KEY_LENGTH} characters.`,
    );
  }
  return ok(
    operationOf(request.caller.id, key, `${method} ${path}`, [request.params, request.body]),
  );
}

function send(reply: FastifyReply, endpoint: Endpoint, result: unknown) {
  if (result instanceof Err) return sendProblem(reply, result.error as Refusal);
  const value: unknown = result instanceof Ok ? result.value : result;
  if (!endpoint.produces) return endpoint.response ? reply.send(value) : reply.code(204).send();

  const { contentType, body, filename, status = 200, headers = {} } = value as Download;
  if (filename)
    reply.header(
      'content-disposition',
      `attachment; filename="${filename.replace(/[^\w.-]/g, '-')}"`,
    );
  return reply.code(status).headers(headers).type(contentType).send(body);
}
