import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@florin/contract';
import { sql } from 'kysely';
import { ROUTES } from '#routes/index';
import { SANDBOX_KEY, type Customer } from '#testing/client';
import type { TestApi } from '#testing/test-api';

export interface Call {
  endpoint: Endpoint;
  who?: Pick<Customer, 'token' | 'pin' | 'deviceKey'>;
  params?: any;
  query?: any;
  /** A Buffer is sent as it is. */
  body?: any;
  /** One set to undefined is left out. */
  headers?: Record<string, string | undefined>;
}

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

export const isForm = ({ consumes }: Endpoint) => consumes?.startsWith('multipart/') ?? false;

export const takesFile = (endpoint: Endpoint) => !!endpoint.consumes && !isForm(endpoint);

/** The routes that the API serves, as rows for `it.each`. */
export const routesWhere = (wanted: (endpoint: Endpoint) => unknown = () => true) =>
  ROUTES.map(({ endpoint }) => endpoint)
    .filter(wanted)
    .map(endpoint => [nameOf(endpoint), endpoint] as const);

/** Has the database note every table that a commit changes, tables yet to be written included. */
export async function watchChanges({ context: { db } }: TestApi) {
  const tables = await db.introspection.getTables();
  await sql`create table changes (name text)`.execute(db);
  await sql`
    create function note_change() returns trigger language plpgsql as $$
    begin
      if old::text is distinct from new::text then insert into changes values (tg_table_name); end if;
      return null;
    end $$`.execute(db);
  for (const { name } of tables.filter(({ schema, isView }) => schema === 'public' && !isView)) {
    if (name === 'throttles') continue;
    await sql`
      create trigger watched after insert or update or delete on ${sql.id(name)}
      for each row execute function note_change()`.execute(db);
  }
}

/** Throttles count refused tries on purpose, so are not watched. Emptied, they hide no later fault. */
async function takeChanges({ context: { db } }: TestApi) {
  const { rows } = await sql<{ name: string }>`
    with emptied as (delete from throttles), taken as (delete from changes returning name)
    select distinct name from taken`.execute(db);
  return rows.map(({ name }) => name);
}

const textOf = (value: unknown) =>
  Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();

function urlOf({ endpoint, params, query = {} }: Call) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(textOf(params[name])),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((one): [string, string] => [name, textOf(one)]),
  );
  return `${path}?${new URLSearchParams(pairs)}`;
}

function payloadOf({ endpoint, body }: Call) {
  if (body === undefined || Buffer.isBuffer(body)) return body;
  if (!isForm(endpoint)) return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of Object.entries(body))
    form.set(name, Buffer.isBuffer(value) ? new Blob([new Uint8Array(value)]) : textOf(value));
  return form;
}

export function requestOf(call: Call) {
  const { endpoint, who } = call;
  const payload = payloadOf(call);
  const isTyped = payload !== undefined && !(payload instanceof FormData);
  const headers = Object.entries({
    'content-type': isTyped ? (endpoint.consumes ?? 'application/json') : undefined,
    authorization: who && `Bearer ${who.token}`,
    confirmation: who && (endpoint.confirm === true ? `device ${who.deviceKey}` : `pin ${who.pin}`),
    'idempotency-key': randomUUID(),
    'sandbox-key': endpoint.access === 'sandboxKey' ? SANDBOX_KEY : undefined,
    ...call.headers,
  }).filter((header): header is [string, string] => header[1] !== undefined);
  return {
    method: endpoint.method,
    url: urlOf(call),
    headers: Object.fromEntries(headers),
    payload,
  };
}

/** Makes a call, and tells which tables it changed. */
export async function attempt(api: TestApi, call: Call) {
  await takeChanges(api);
  const reply = await api.app.inject(requestOf(call));
  const isProblem = String(reply.headers['content-type']).startsWith('application/problem+json');
  return {
    status: reply.statusCode,
    headers: reply.headers,
    text: reply.body,
    problem: isProblem ? reply.json() : undefined,
    changed: await takeChanges(api),
  };
}

export type Attempt = Awaited<ReturnType<typeof attempt>>;
