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

export const formatRoute = ({ method, path }: Endpoint) => `${method} ${path}`;

export const isForm = ({ consumes }: Endpoint) => consumes?.startsWith('multipart/') ?? false;

export const takesFile = (endpoint: Endpoint) => !!endpoint.consumes && !isForm(endpoint);

/** The routes that the API serves, as rows for `it.each`. */
export const routesWhere = (wanted: (endpoint: Endpoint) => unknown = () => true) =>
  ROUTES.map(({ endpoint }) => endpoint)
    .filter(wanted)
    .map(endpoint => [formatRoute(endpoint), endpoint] as const);

/** Has the database note every table that a commit changes, tables yet to be written included. */
export async function watchChanges({ context: { db } }: TestApi) {
  const tables = await db.introspection.getTables();
  await sql`create table changes (name text)`.execute(db);
  await sql`
    create function note_change() returns trigger language plpgsql as $$
    begin
      -- Any call may note its session's last use.
      if to_jsonb(old) - 'last_used_at' is distinct from to_jsonb(new) - 'last_used_at'
      then insert into changes values (tg_table_name); end if;
      return null;
    end $$`.execute(db);
  for (const { name } of tables.filter(({ schema, isView }) => schema === 'public' && !isView)) {
    // A write's key is claimed before the work and freed by a refusal.
    if (name === 'throttles' || name === 'write_keys') continue;
    await sql`
      create trigger watched after insert or update or delete on ${sql.id(name)}
      for each row execute function note_change()`.execute(db);
  }
}

/**
 * Throttles count refused tries on purpose, so they are not watched. They are emptied here, so that
 * a lock-out cannot hide a later fault.
 */
async function takeChanges({ context: { db } }: TestApi) {
  const rows = await db.read(sql<{ name: string }>`
    with emptied as (delete from throttles), taken as (delete from changes returning name)
    select distinct name from taken`);
  return rows.map(({ name }) => name);
}

const toText = (value: unknown) =>
  Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();

function buildUrl({ endpoint, params, query = {} }: Call) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(toText(params[name])),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((one): [string, string] => [name, toText(one)]),
  );
  return `${path}?${new URLSearchParams(pairs)}`;
}

function buildPayload({ endpoint, body }: Call) {
  if (body === undefined || Buffer.isBuffer(body)) return body;
  if (!isForm(endpoint)) return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of Object.entries(body))
    form.set(name, Buffer.isBuffer(value) ? new Blob([new Uint8Array(value)]) : toText(value));
  return form;
}

export function buildRequest(call: Call) {
  const { endpoint, who } = call;
  const payload = buildPayload(call);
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
    url: buildUrl(call),
    headers: Object.fromEntries(headers),
    payload,
  };
}

/** Makes a call, and tells which tables it changed. */
export async function attempt(api: TestApi, call: Call) {
  await takeChanges(api);
  const reply = await api.app.inject(buildRequest(call));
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
