import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { runDueWork } from '#jobs/runner';
import { MINUTE_MS } from '#lib/time/clock';
import { ROUTES } from '#routes/index';
import { DEMO_PASSWORD } from '#service/sandbox/demo/demo.service';
import { toEndToEndId } from '#service/settlement/rail-ids';
import { start } from '#start';
import { SANDBOX_KEY, client, sandboxAt, signedIn, succeed, type Customer } from '#testing/client';
import { collectFiles } from '#testing/file-bank';
import { OPERATOR_EUR_IBAN, liveSettings, operate, spawnLive } from '#testing/live';
import { postgresProgram } from '#testing/local-postgres';
import { runFlorin } from '#testing/spawn-florin';
import { emptyDatabase, onPostgres } from '#testing/test-database';

const folder = mkdtempSync(join(tmpdir(), 'florin-live-'));
const outbox = join(folder, 'outbox');
afterAll(() => rmSync(folder, { recursive: true }));

describe('a live service', () => {
  // Settings are checked before anything is opened, so this address is never used.
  const settings = liveSettings(`postgres:///florin?host=${folder}`, outbox);

  it.each(['DATABASE_URL', 'PUBLIC_URL', 'SECRET_KEY', 'OPERATOR_NAME', 'OPERATOR_ADDRESS'])(
    'will not start without %s',
    name => expect(start({ ...settings, [name]: undefined })).rejects.toThrow(name),
  );

  it('ends with one line and a failing code when its secret is short', async () => {
    const { code, stderr } = await runFlorin(['serve', '--api-only'], {
      ...settings,
      SECRET_KEY: 'short',
    });
    expect([code, stderr]).toEqual([1, expect.stringMatching(/^florin: .*SECRET_KEY.*\n$/)]);
  });
});

async function anotherDatabase() {
  const { env, drop } = await emptyDatabase();
  onTestFinished(drop);
  return env.DATABASE_URL!;
}

function onItsDatabase() {
  let database: Awaited<ReturnType<typeof emptyDatabase>>;
  let settings: ReturnType<typeof liveSettings>;
  let florin: Awaited<ReturnType<typeof start>>;
  let operator: Awaited<ReturnType<typeof operate>>;
  let ada: Customer;

  beforeAll(async () => {
    database = await emptyDatabase();
    settings = liveSettings(database.env.DATABASE_URL!, outbox);
    florin = await start(
      { ...settings, PORT: '0', SANDBOX_KEY, DEMO_DATA: 'true' },
      { jobs: false },
    );
    operator = await operate(florin.address, settings);
    ada = await operator.customer('1000');
  });
  afterAll(() => florin.stop().then(database.drop));

  async function dispatch() {
    florin.context.clock.offsetMs += MINUTE_MS;
    await runDueWork(florin.context);
    return collectFiles(outbox).join();
  }

  it('serves no sandbox route, even with the sandbox key set', async () => {
    const controls = ROUTES.map(({ endpoint }) => endpoint).filter(
      ({ path, access }) => path.startsWith('/sandbox/') || access === 'sandboxKey',
    );
    expect(controls.length).toBeGreaterThan(5);
    for (const { method, path } of controls) {
      const headers = { 'sandbox-key': SANDBOX_KEY, authorization: `Bearer ${ada.token}` };
      expect((await fetch(florin.address + path, { method, headers })).status, path).toBe(404);
    }
  });

  it('has no demo account, and no offers or prices of its own making', async () => {
    const demo = { email: 'amara@example.com', password: DEMO_PASSWORD };
    expect((await client(florin.address).post('/auth/signin', demo)).status).toBeGreaterThanOrEqual(
      400,
    );
    await runDueWork(florin.context);
    expect((await succeed(ada.get('/market-offers'))).items).toEqual([]);
    expect(
      (await ada.post('/quotes', { fromAsset: 'GBP', toAsset: 'EUR', fromAmount: '1' })).body.code,
    ).toBe('price_unavailable');
  });

  it('refuses what it has no partner for', async () => {
    const replies = await Promise.all([
      ada.post('/quotes', { fromAsset: 'GBP', toAsset: 'BTC', fromAmount: '1' }),
      ada.pay({ iban: OPERATOR_EUR_IBAN, name: 'Jo' }, '1', { currency: 'USD' }),
      ada.get('/direct-debits'),
      ada.get('/loan-applications'),
    ]);
    expect(replies.map(({ body }) => body.code)).toEqual(Array(4).fill('feature_unavailable'));
  });

  it('pays a customer and a bank, with only the money that a statement showed', async () => {
    const [bob, cy] = [await operator.customer('100'), await operator.customer('1')];
    await succeed(bob.pay(cy, '40'));
    const { id } = await succeed(
      bob.pay({ sortCode: '089999', accountNumber: '66374958', name: 'Jo' }, '10'),
    );
    expect(await dispatch()).toContain(toEndToEndId(id));
    await operator.book([{ amount: '10', mark: 'DBIT', endToEndId: toEndToEndId(id) }]);

    expect((await succeed(bob.get(`/transfers/${id}`))).status).toBe('completed');
    expect([await bob.balance(), await cy.balance()]).toEqual(['49.50', '41.00']);
  });

  it('converts only once the operator has given a price and funds', async () => {
    const { reviewer, book } = operator;
    const abroad = () =>
      ada.pay({ iban: 'DE89370400440532013000', name: 'Jo' }, '80', { recipientCurrency: 'EUR' });
    await succeed(reviewer.put('/admin/prices/EUR', { gbp: '0.80' }));
    expect((await abroad()).body.code).toBe('liquidity_short');

    await book([{ amount: '500', currency: 'EUR' }], OPERATOR_EUR_IBAN);
    const [{ id }] = (await succeed(reviewer.get('/admin/bank-exceptions'))).items;
    await succeed(
      reviewer.post(`/admin/bank-exceptions/${id}/resolve`, {
        action: 'fund_conversions',
        note: 'Ours',
      }),
    );

    expect((await succeed(abroad())).recipientGets).toBe('100.00');
    expect(await dispatch()).toContain('<InstdAmt Ccy="EUR">100.00</InstdAmt>');
  });

  it("opens neither the other mode's database nor its own with another secret", async () => {
    const asSandbox = (DATABASE_URL: string) =>
      start({ DATABASE_URL, DATA_DIR: folder, PORT: '0', DEMO_DATA: 'false' }, { jobs: false });
    await expect(asSandbox(settings.DATABASE_URL)).rejects.toThrow('This is a live database');
    await expect(start({ ...settings, PORT: '0', SECRET_KEY: 'x'.repeat(32) })).rejects.toThrow(
      'SECRET_KEY',
    );

    const DATABASE_URL = await anotherDatabase();
    await (await asSandbox(DATABASE_URL)).stop();
    await expect(start({ ...settings, PORT: '0', DATABASE_URL })).rejects.toThrow(
      'This is a sandbox database',
    );
  });

  it('comes back from a backup with clean books, its sessions and its spent keys', async () => {
    const run = (program: string, ...args: string[]) =>
      promisify(execFile)(postgresProgram(program), args);
    const bob = await operator.customer('1');
    const payOnce = (payer: Customer) =>
      succeed(payer.pay(bob, '5', {}, { 'idempotency-key': 'before' }));
    const [payment, balance] = [await payOnce(ada), await ada.balance()];
    const restored = { ...settings, DATABASE_URL: await anotherDatabase() };
    const dump = join(folder, 'florin.dump');

    await run('pg_dump', '--format=custom', `--file=${dump}`, settings.DATABASE_URL);
    await run(
      'pg_restore',
      '--single-transaction',
      '--no-owner',
      `--dbname=${restored.DATABASE_URL}`,
      dump,
    );

    expect(await runFlorin(['audit'], restored)).toMatchObject({
      code: 0,
      stdout: 'The books are in order.\n',
    });
    const { address, stop } = await spawnLive(restored);
    onTestFinished(() => stop());
    const again = signedIn(address, ada);
    expect([await payOnce(again), await again.balance()]).toEqual([payment, balance]);
    await succeed(again.pay(bob, '1'));
    await succeed(
      sandboxAt(address).anonymous.post('/auth/signin', {
        email: ada.email,
        password: ada.password,
      }),
    );
  });
}

if (onPostgres) describe('a live service on its database', onItsDatabase);
