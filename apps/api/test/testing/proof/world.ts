import type { DestinationStream } from 'pino';
import { beforeAll } from 'vitest';
import type { Env } from '#lib/settings/config';
import { watchers } from '#service/notifications/watchers';
import { succeed, type Customer } from '#testing/client';
import { useTestApi, type TestApi } from '#testing/test-api';
import { watchChanges } from './calls';

export interface World {
  api: Omit<TestApi, 'app' | 'stop'>;
  /** Whose records the example calls are about. */
  owner: Customer;
  payee: Customer;
  reviewer: Customer;
}

const PLENTY = { GBP: '1000000', EUR: '1000000', ETH: '1000' };

export async function fundedCustomer(api: World['api'], options = {}) {
  const customer = await api.customer({ balances: PLENTY, ...options });
  await succeed(customer.post('/bank-accounts', { currency: 'GBP' }));
  return customer;
}

/** An API with the demo's catalogue and history, and three people of its own. */
export function useWorld(env?: Env, logTo?: DestinationStream) {
  const api = useTestApi({ DEMO_DATA: 'true', ...env }, logTo);
  const world = { api } as World & { api: TestApi };
  beforeAll(async () => {
    world.owner = await fundedCustomer(api, { legalName: 'Ottoline Ownerton' });
    world.payee = await api.customer();
    world.reviewer = await api.reviewer();
    await watchChanges(api);
    // Otherwise the long poll for notifications would take its full 20 seconds.
    watchers(api.context).close();
  });
  return world;
}
