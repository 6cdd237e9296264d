import { IN_MEMORY, connect } from '@florin/database';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { jobRecords, startJobs } from '#jobs/runner';
import { DAY_MS } from '#lib/time/clock';
import { inLongTransaction, inTransaction, lockUsers } from '#lib/database/transaction';
import { audit } from '#service/audit/audit.service';
import { wallet } from '#service/ledger/accounts';
import { LedgerBatch } from '#service/ledger/ledger-batch';
import { addPlayMoney } from '#service/sandbox/play-money.service';
import { start } from '#start';
import { sandboxAt, succeed, type Customer } from '#testing/client';
import { cuttingProxy } from '#testing/cutting-proxy';
import { TEST_ENV } from '#testing/test-api';
import { emptyDatabase } from '#testing/test-database';

const TIMEOUT_SECONDS = 4;
const PATIENTLY = { timeout: 60_000, interval: 200 };

const database = await emptyDatabase();
const direct = new URL(database.env.DATABASE_URL!);
const proxy = await cuttingProxy(() => Number(direct.port));
const lines: string[] = [];
const { context, address, stop } = await start(
  {
    ...TEST_ENV,
    DATA_DIR: IN_MEMORY,
    DATABASE_URL: Object.assign(new URL(direct), { port: proxy.port }).href,
    DATABASE_TIMEOUT_SECONDS: String(TIMEOUT_SECONDS),
  },
  { jobs: false, logTo: { write: line => void lines.push(line) } },
);
const api = sandboxAt(address);
const expectHealth = (status: number) =>
  expect.poll(async () => (await api.anonymous.get('/health')).status, PATIENTLY).toBe(status);

let ada: Customer;
let ben: Customer;
beforeAll(async () => {
  [ada, ben] = [await api.customer({ balances: { GBP: '100' } }), await api.customer()];
});
afterEach(async () => {
  vi.restoreAllMocks();
  await expectHealth(200);
  await succeed(ada.pay(ben, '1'));
  expect((await audit(context)).problems).toEqual([]);
});
afterAll(() => stop().then(proxy.close).then(database.drop));

/** Another process, which takes locks in a transaction and then does nothing until it is woken. */
async function freezeSibling(timeoutSeconds: number, takeLocks: (tx) => Promise<unknown>) {
  const { db, close } = await connect({ url: direct.href, dataDir: IN_MEMORY, timeoutSeconds });
  onTestFinished(close);
  let resume, committed;
  await new Promise(frozen => {
    committed = inTransaction(db, async tx => {
      await takeLocks(tx);
      await new Promise(wake => frozen((resume = wake)));
    });
  });
  return () => (resume(), committed);
}

it('gives up on every connection when one goes silent, and says so', async () => {
  await Promise.all([1, 2, 3, 4].map(() => context.db.read(sql`select pg_sleep(0.1)::text`)));
  proxy.silence();
  await succeed(ada.pay(ben, '1'));
  await succeed(ada.get('/me'));
  expect(lines.filter(line => line.includes('went silent'))).toHaveLength(1);
});

it('takes the locks of a frozen process from it, and pays', async () => {
  const wake = await freezeSibling(TIMEOUT_SECONDS, async tx => {
    await lockUsers(tx, [ada.id]);
    await LedgerBatch.open(context, tx, [wallet(ben.id, 'GBP')]);
  });
  await succeed(ada.pay(ben, '1'));
  await expect(wake()).rejects.toThrow();
});

it('refuses payments, and fails its health check, while their table stays locked', async () => {
  const before = await ada.balance();
  const wake = await freezeSibling(3600, tx => tx.write([sql`lock entries in share mode`]));
  const [reply] = await Promise.all([ada.pay(ben, '1'), expectHealth(503)]);
  await wake();
  expect([reply.status, await ada.balance()]).toEqual([503, before]);
});

it('fails its health check while the database is read-only', async () => {
  const name = direct.pathname.slice(1);
  const { db, close } = await connect({ url: direct.href, dataDir: IN_MEMORY, poolSize: 1 });
  onTestFinished(close);
  const setReadOnly = (value: string) =>
    sql.raw(`alter database ${name} set default_transaction_read_only = ${value}`).execute(db);
  await setReadOnly('on');
  await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = ${name} and pid <> pg_backend_pid()`.execute(db);
  await expectHealth(503);
  expect((await ada.pay(ben, '1')).status).toBe(503);
  await setReadOnly('off');
});

it('cancels a slow statement, unless it is part of long work', async () => {
  const slow = sql`select pg_sleep(${TIMEOUT_SECONDS + 3})::text`;
  const [ordinary, long] = await Promise.allSettled([
    context.db.read(slow),
    inLongTransaction(context.db, tx => tx.read(slow)),
  ]);
  expect(ordinary).toMatchObject({ reason: { code: '57014' } });
  expect(long.status).toBe('fulfilled');
});

describe.each([28, -28])('with a clock that is %i days out', days => {
  const { now } = Date;
  const shiftClock = () => vi.spyOn(Date, 'now').mockImplementation(() => now() + days * DAY_MS);

  it('serves no call, runs no job and writes no entry', async () => {
    const before = await ada.balance();
    const records = jobRecords(context);
    const failures = records.map(record => record.failures);
    shiftClock();
    for (const call of [ada.pay(ben, '1'), ada.get('/me'), api.anonymous.get('/health')])
      expect((await call).status).toBe(503);
    await startJobs(context)();
    expect(records.map(record => record.failures - 1)).toEqual(failures);
    await expect(
      inTransaction(context.db, tx =>
        addPlayMoney(context, tx, ada.id, { asset: 'GBP', amount: 1n }),
      ),
    ).rejects.toThrow("clock differs from the database's");
    vi.restoreAllMocks();
    expect(await ada.balance()).toBe(before);
  });
});
