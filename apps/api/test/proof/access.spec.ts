import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@florin/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { UUID } from '#lib/database/paging';
import { succeed, type Customer } from '#testing/client';
import { applicant } from '#testing/identity';
import { attempt, formatRoute, routesWhere, type Call } from '#testing/proof/calls';
import { buildExample } from '#testing/proof/examples';
import { fundedCustomer, useWorld } from '#testing/proof/world';

// What is expected comes from these lists and from a route's path, never from the access that it
// declares. So a new route is presumed closed, and one that is declared too open fails here.
const PUBLIC = [
  'GET /health',
  'GET /service',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/recover',
  'POST /auth/signout-by-hash',
  'GET /r/:token',
  'GET /ask/:token',
  'GET /pay/:reference',
  'GET /fonts/:weight',
  'GET /sandbox/partner-pages/:id',
];
const CUSTOMERS_SANDBOX = /^\/sandbox\/(deposits|card-tokens|card-spends|partner-pages)/;
const CHANGES_OPEN_TO_UNVERIFIED =
  /^\/(auth|me|kyc|cases|notifications|operations|transactions|recipients\/resolve)(\/|$)/;
const UK_ONLY = /^\/(card|market-offers|market-holdings|sandbox\/card-spends)(\/|$)/;
const CONFIRMED = [
  'POST /transfers',
  'POST /standing-orders',
  'PUT /standing-orders/:id/amount',
  'POST /loan-applications',
  'POST /card',
  'POST /card/unfreeze',
  'PUT /card/wallet',
  'POST /me/device-key',
  'DELETE /me/sessions/:id',
  'PUT /me/password',
  'POST /me/recovery-code',
];
/** Records that are every customer's to see. */
const SHARED = /^\/market-offers/;

const isControl = ({ path }: Endpoint) =>
  path.startsWith('/sandbox/') && !CUSTOMERS_SANDBOX.test(path);
const isAdmin = ({ path }: Endpoint) => path.startsWith('/admin/');
const needsToken = (endpoint: Endpoint) =>
  !PUBLIC.includes(formatRoute(endpoint)) && !isControl(endpoint);
const isCustomers = (endpoint: Endpoint) => needsToken(endpoint) && !isAdmin(endpoint);

const world = useWorld();
const { api } = world;
let stranger: Customer;
let signedOut: Customer;
let unverified: Customer[];
let abroad: Customer[];

beforeAll(async () => {
  stranger = await fundedCustomer(api);
  await succeed(stranger.post('/card', { walletId: (await stranger.wallet('GBP')).id }));
  signedOut = await api.reviewer();
  await succeed(signedOut.post('/auth/signout'));
  unverified = [
    await api.newcomer(),
    await applicant(api),
    await applicant(api, { dob: '2020-01-01' }),
  ];
  abroad = [await api.customer({ country: 'FR' }), await api.customer({ country: 'JE' })];
});

async function expectRefused(endpoint: Endpoint, code: string, variants: Partial<Call>[]) {
  const example = await buildExample(world, endpoint);
  for (const variant of variants) {
    const { problem, changed } = await attempt(api, { ...example, ...variant });
    expect({ code: problem?.code, changed }).toEqual({ code, changed: [] });
  }
}

const as = (people: Customer[]) => people.map(who => ({ who }));

describe('the rightful caller', () => {
  it.each(routesWhere())('is served by %s', async (_, endpoint) => {
    const { status, text } = await attempt(api, await buildExample(world, endpoint));
    expect(status, `It may need a sample in testing/proof/samples.ts: ${text}`).toBeLessThan(300);
  });
});

describe('no token, a made-up one or one that was signed out', () => {
  it.each(routesWhere(needsToken))('is refused by %s', (_, endpoint) =>
    expectRefused(endpoint, 'unauthenticated', [
      { who: undefined },
      { who: { ...stranger, token: 'made-up' } },
      { who: signedOut },
    ]),
  );
});

describe('a reviewer without the sandbox key', () => {
  it.each(routesWhere(isControl))('is refused by %s', (_, endpoint) =>
    expectRefused(
      endpoint,
      'forbidden',
      [undefined, '', 'made-up'].map(key => ({
        who: world.reviewer,
        headers: { 'sandbox-key': key },
      })),
    ),
  );
});

describe('anyone but a reviewer', () => {
  it.each(routesWhere(isAdmin))('is refused by %s', (_, endpoint) =>
    expectRefused(endpoint, 'forbidden', as([world.owner, ...unverified])),
  );
});

describe('a user whose identity check is missing, waiting or failed', () => {
  const isClosed = ({ method, path, access }: Endpoint) =>
    method === 'GET'
      ? access === 'verified' || UK_ONLY.test(path)
      : !CHANGES_OPEN_TO_UNVERIFIED.test(path);

  it.each(routesWhere(endpoint => isCustomers(endpoint) && isClosed(endpoint)))(
    'is refused by %s',
    (_, endpoint) => expectRefused(endpoint, 'kyc_required', as(unverified)),
  );
});

describe('a resident of France or Jersey', () => {
  it.each(routesWhere(({ path, access }) => access === 'uk' || UK_ONLY.test(path)))(
    'is refused by %s',
    (_, endpoint) => expectRefused(endpoint, 'region_not_supported', as(abroad)),
  );
});

describe('a token without a confirmation', () => {
  it.each(routesWhere(endpoint => endpoint.confirm || CONFIRMED.includes(formatRoute(endpoint))))(
    'is refused by %s',
    (_, endpoint) =>
      expectRefused(endpoint, 'confirmation_required', [{ headers: { confirmation: undefined } }]),
  );
});

describe('another customer', () => {
  const idFields = (schema: any) =>
    Object.keys(schema?.properties ?? {}).filter(name => schema.properties[name].format === 'uuid');
  const takesIds = (endpoint: Endpoint) =>
    isCustomers(endpoint) &&
    !SHARED.test(endpoint.path) &&
    [endpoint.params, endpoint.query, endpoint.body].flatMap(idFields).length > 0;

  const withIds = (part: object | undefined, swap: (id: string) => string) =>
    part &&
    Object.fromEntries(
      Object.entries(part).map(([name, value]) => [name, UUID.test(value) ? swap(value) : value]),
    );

  it.each(routesWhere(takesIds))(
    "cannot tell the owner's ids from unknown ones at %s",
    async (_, endpoint) => {
      const { params, query, body } = await exampleWithIds(endpoint);
      const reply = async (swap: (id: string) => string) => {
        const parts = {
          params: withIds(params, swap),
          query: withIds(query, swap),
          body: withIds(body, swap),
        };
        const { status, text, changed } = await attempt(api, { endpoint, who: stranger, ...parts });
        return { status, text, changed };
      };
      expect(await reply(id => id)).toEqual({ ...(await reply(() => randomUUID())), changed: [] });
    },
  );

  /** With its optional ids filled in too. */
  async function exampleWithIds(endpoint: Endpoint) {
    const insist = (schema: any) =>
      schema && { ...schema, required: [...(schema.required ?? []), ...idFields(schema)] };
    return buildExample(world, {
      ...endpoint,
      query: insist(endpoint.query),
      body: insist(endpoint.body),
    });
  }

  it.each(routesWhere(endpoint => isCustomers(endpoint) && endpoint.method === 'GET'))(
    'reads nothing of the owner at %s',
    async (_, endpoint) => {
      const { owner } = world;
      const { text } = await attempt(api, {
        ...(await buildExample(world, endpoint)),
        who: stranger,
      });
      const records = await Promise.all(
        [
          '/wallets',
          '/bank-accounts',
          '/transactions',
          '/payees',
          '/payment-requests',
          '/standing-orders',
          '/direct-debits',
          '/loan-applications',
        ].map(list => succeed(owner.get(list))),
      );
      const owners = [
        owner.id,
        owner.email,
        owner.user.legalName,
        ...records.flatMap(({ items }) => items.map(({ id }) => id)),
      ];
      expect(owners.filter(trace => text.includes(trace))).toEqual([]);
    },
  );
});
