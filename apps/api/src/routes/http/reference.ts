import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import {
  MAX_KEY_LENGTH,
  Problem,
  takesWriteKey,
  type Access,
  type Endpoint,
} from '@florin/contract';
import { Type } from '@sinclair/typebox';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { PROBLEM_TYPE } from './problem';

const WHO: Record<Access, string> = {
  public: 'Anyone may call this.',
  signedIn: 'For any signed-in user.',
  verified: 'For verified users.',
  uk: 'For verified users in the UK.',
  reviewer: 'For reviewers.',
  sandboxKey: 'For whoever holds the sandbox key.',
};

const FILE = Type.String({ format: 'binary' });

/** Serves the OpenAPI reference at `/docs`, generated from the contract's endpoints. */
export async function serveReference(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Florin API',
        version: '1',
        description: 'Amounts are decimal strings. A refusal is an RFC 9457 problem document.',
      },
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer' },
          sandboxKey: { type: 'apiKey', in: 'header', name: 'Sandbox-Key' },
        },
      },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: route.config?.endpoint
        ? { ...schema, ...describe(route.config.endpoint) }
        : { hide: true },
    }),
  });
  await app.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Florin API' } });
}

function describe(endpoint: Endpoint): FastifySchema {
  const {
    path,
    summary,
    access = 'signedIn',
    money,
    confirm,
    consumes,
    produces,
    body,
    response,
  } = endpoint;
  const content = Object.fromEntries(produces?.map(type => [type, { schema: FILE }]) ?? []);
  return {
    summary,
    description: WHO[access],
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ [access === 'sandboxKey' ? access : 'token']: [] }],
    headers: Type.Object({
      ...(money && { 'Idempotency-Key': Type.String({ maxLength: MAX_KEY_LENGTH }) }),
      ...(takesWriteKey(endpoint) && {
        'Idempotency-Key': Type.Optional(Type.String({ maxLength: MAX_KEY_LENGTH })),
      }),
      ...(confirm && {
        Confirmation: Type.String({
          description: confirm === 'pin' ? '`pin 246810`' : '`pin 246810` or `device KEY`',
        }),
      }),
    }),
    ...(consumes && { consumes: [consumes], body: body ?? FILE }),
    response: {
      ...(produces ? { 200: { content } } : response ? { 200: response } : { 204: Type.Null() }),
      default: { description: 'A refusal', content: { [PROBLEM_TYPE]: { schema: Problem } } },
    },
  };
}
