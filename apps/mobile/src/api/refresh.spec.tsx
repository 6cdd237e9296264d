import { marketplaceApi, notificationsApi, transfersApi, walletsApi } from '@florin/contract';
import { QueryClient } from '@tanstack/react-query';
import { callApi, makeCustomer, openAs, see } from '@/testing/app';
import { network } from '@/testing/network';
import { ENDPOINTS } from './endpoints';
import { listChangedTopics, listNotifiedTopics, refreshTopics } from './refresh';
import type { Topics } from './topics';
import { buildQueryKey } from './useApi';

/** The paths that these topics make stale, out of every read and one preview. */
async function listStalePaths(topics: Topics) {
  const client = new QueryClient();
  const reads = ENDPOINTS.map(({ endpoint }) => endpoint).filter(({ method }) => method === 'GET');
  for (const read of [...reads, transfersApi.preview]) client.setQueryData(buildQueryKey(read), {});
  refreshTopics(client, topics);
  await new Promise(resolve => setTimeout(resolve));
  const stale = client.getQueryCache().findAll({ predicate: ({ state }) => state.isInvalidated });
  client.clear();
  return stale.map(({ queryKey }) => queryKey[1]);
}

it('refreshes balances and activity after every money call, and no offer or preview', async () => {
  const moneyCalls = ENDPOINTS.filter(({ endpoint }) => endpoint.money);
  expect(moneyCalls.length).toBeGreaterThan(0);
  for (const { endpoint } of moneyCalls) {
    const stale = await listStalePaths(listChangedTopics(endpoint));
    expect(stale).toEqual(expect.arrayContaining(['/wallets', '/transactions']));
    expect(stale).not.toContain(marketplaceApi.list.path);
    expect(stale).not.toContain(transfersApi.preview.path);
  }
});

it('refreshes nothing after a preview, and only the bell after reading the inbox', async () => {
  expect(await listStalePaths(listChangedTopics(transfersApi.preview))).toEqual([]);
  expect(await listStalePaths(listChangedTopics(notificationsApi.markRead))).toEqual([
    notificationsApi.watch.path,
  ]);
});

it.each([null, { kind: 'from_a_newer_api', id: '1' }])(
  'refreshes everything for a notification about %p',
  async (subject: any) => {
    expect(await listStalePaths(listNotifiedTopics({ subject }))).toEqual(
      expect.arrayContaining([walletsApi.list.path, marketplaceApi.list.path, '/me']),
    );
  },
);

it('shows money whose notification came just before one about something else', async () => {
  const ada = await makeCustomer({ balances: { GBP: '10' } });
  const sam = await makeCustomer({ balances: { GBP: '50' } });
  const signInElsewhere = () =>
    callApi(null, 'POST /auth/signin', { email: ada.email, password: ada.password });
  await openAs(ada);
  await see('£10.00');
  // This ends the watch that is open. The next one fails, so two notifications gather.
  await signInElsewhere();
  await see('New sign-in to your account');
  network.mishaps.set(/notifications\/latest/, 'requestLost');
  const payment = { to: { handle: ada.user.handle }, amount: '7.31', currency: 'GBP' };
  await callApi(sam, 'POST /transfers', payment);
  await signInElsewhere();
  network.mishaps.clear();
  await see('£17.31');
});
