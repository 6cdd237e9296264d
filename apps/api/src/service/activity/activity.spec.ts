import { expect, test } from 'vitest';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();

test('lists a deposit, by wallet id or asset code', async () => {
  const ada = await api.customer({ balances: { GBP: '100', BTC: '0.5' } });
  const { id } = await ada.wallet('GBP');
  for (const query of [`wallet=${id}`, 'wallet=gbp', 'q=£100', 'q=PLÄY+mon&wallet=GBP']) {
    expect((await ada.get(`/transactions?${query}`)).body).toMatchObject({
      items: [{ walletId: id, type: 'deposit', amount: '100.00', status: 'completed' }],
      nextCursor: null,
    });
  }
});
