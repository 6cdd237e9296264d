import { connectOperator, explain } from '@florin/token';
import { startLocalChain } from '@florin/token/testing';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { takeLoan } from '#testing/lending';
import { useTestApi } from '#testing/test-api';
import { auditToken } from './token.audit';
import { syncChain } from './token.service';

const api = useTestApi();

it('counts pledged FLN, and backs part of a penny with a whole one', async () => {
  const ada = await api.customer({ balances: { FLN: '100.001' } });
  await takeLoan(ada, '10', { collateralAmount: '60' }, 'FLN');
  expect((await ada.get('/token')).body).toEqual({
    issued: '100.00100000',
    reserve: '100.01',
    contract: null,
  });
});

it('finds a reserve that is a penny short', async () => {
  await api.customer({ balances: { FLN: '5' } });
  const { db } = api.context;
  const shift = (by: number) =>
    sql`update accounts set balance = balance + ${by} where kind = 'reserve'`.execute(db);
  await shift(-1);
  expect(await auditToken(db)).toEqual([expect.stringContaining('The reserve is')]);
  await shift(1);
});

it('deploys once, then keeps the chain matched to the ledger', { timeout: 120_000 }, async () => {
  const chain = await startLocalChain();
  onTestFinished(chain.stop);
  const steps: string[] = [];
  const connect = async () =>
    connectOperator({ rpcUrl: chain.rpcUrl, privateKey: await chain.fundedKey() }, step =>
      steps.push(step),
    );
  const operator = await connect();
  await api.customer({ balances: { FLN: '1' } });
  const { address } = await syncChain(api.context, operator);
  const ada = await api.customer({ balances: { FLN: '20' } });
  const refused = await syncChain(api.context, await connect()).catch(explain);
  expect(refused).toEqual(new Error('That key does not own the contract.'));
  await syncChain(api.context, operator);

  expect(steps).toEqual(['deploy', 'attest', 'mint', 'attest', 'mint']);
  const { issued, contract } = (await ada.get('/token')).body;
  expect(contract).toMatchObject({ address, supply: issued });
});
