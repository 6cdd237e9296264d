import { expect, it } from 'vitest';
import { DAY, advanceToNoon, takeLoan } from '../apps/api/test/testing/lending';
import { useTestApi } from '../apps/api/test/testing/test-api';
import { referenceRows } from './reference-file';

const api = useTestApi();

it('warns on 11 May 2022, liquidates on 18 May and returns the surplus', async () => {
  const [first, ...later] = referenceRows('eth-crash.csv');
  const ada = await api.customer({ balances: { ETH: '1' } });
  await advanceToNoon(api);
  await api.holdPrice('ETH', first.ETH_close);
  const loan = await takeLoan(ada, '1727.60');

  const events: string[] = [];
  for (const { date, ETH_close } of later) {
    await api.advance(DAY);
    await api.holdPrice('ETH', ETH_close);
    const news = (await ada.notifications()).filter(({ type }) => type.startsWith('loan_'));
    events.push(
      ...news
        .reverse()
        .slice(events.length)
        .map(({ type }) => `${date} ${type}`),
    );
  }

  expect(events).toEqual(['2022-05-11 loan_warning', '2022-05-18 loan_liquidated']);
  expect(await loan.now()).toMatchObject({ status: 'liquidated', interest: '20.02' });
  // The 1,727.60 borrowed, and the 167.49 by which the sale at 1,915.11 exceeded the debt.
  expect(await ada.balance()).toBe('1895.09');
  expect((await (await api.reviewer()).get('/admin/audit')).body).toEqual({
    ok: true,
    problems: [],
  });
});
