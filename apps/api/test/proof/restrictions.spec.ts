import type { Endpoint } from '@florin/contract';
import { expect, it } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { attempt, formatRoute, routesWhere } from '#testing/proof/calls';
import { buildExample } from '#testing/proof/examples';
import { useWorld } from '#testing/proof/world';

// A money route is presumed to take money out, unless it is named here.
const MONEY_IN = ['POST /sandbox/deposits'];
const OTHER_WAYS_OUT = ['POST /me/closure', 'POST /sandbox/direct-debits/:id/collections'];

const isWayOut = (endpoint: Endpoint) =>
  endpoint.access !== 'reviewer' &&
  (endpoint.money
    ? !MONEY_IN.includes(formatRoute(endpoint))
    : OTHER_WAYS_OUT.includes(formatRoute(endpoint)));

const isCustomers = ({ access }: Endpoint) =>
  !['public', 'sandboxKey', 'reviewer'].includes(access ?? '');

const NOTE = 'Suspected of being a mule';

const world = useWorld();
const { api } = world;

const act = (action: string, { id }: Customer) =>
  succeed(world.reviewer.post(`/admin/customers/${id}/${action}`, { note: NOTE }));

const readBalances = async (userId: string) =>
  api.context.db
    .selectFrom('accounts')
    .select(['id', 'balance'])
    .where('ownerId', '=', userId)
    .where('kind', '=', 'wallet')
    .execute();

async function attemptRestricted(endpoint: Endpoint) {
  const call = await buildExample(world, endpoint);
  const customer = (call.who ?? world.owner) as Customer;
  await act('restrict', customer);
  const before = await readBalances(customer.id);
  const reply = await attempt(api, call);
  const after = await readBalances(customer.id);
  await act('lift', customer);
  const debited = before.filter(({ id, balance }) =>
    after.some(wallet => wallet.id === id && wallet.balance < balance),
  );
  return { call, debited, ...reply };
}

it.each(routesWhere(isWayOut))(
  '%s is refused until the restriction is lifted',
  async (_, endpoint) => {
    const { call, status, problem, changed, text } = await attemptRestricted(endpoint);
    expect({ status, code: problem?.code }).toEqual({ status: 403, code: 'account_restricted' });
    expect(changed.filter(table => table !== 'notifications')).toEqual([]);
    expect(text).not.toContain('mule');
    expect((await attempt(api, call)).problem).toBeUndefined();
  },
);

it.each(routesWhere(endpoint => isCustomers(endpoint) && !isWayOut(endpoint)))(
  '%s takes no money from a restricted account, and never says why',
  async (_, endpoint) => {
    const { problem, debited, text } = await attemptRestricted(endpoint);
    expect(debited).toEqual([]);
    expect(text).not.toMatch(/mule|sender_restricted/);
    if (endpoint.method === 'GET' || endpoint.money) expect(problem).toBeUndefined();
  },
);
