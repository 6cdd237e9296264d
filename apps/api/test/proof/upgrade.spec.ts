import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, migrate } from '@florin/database';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { audit } from '#service/audit/audit.service';
import { screenName } from '#service/sanctions/sanctions.service';
import { start } from '#start';
import { sandboxAt, signedIn, succeed } from '#testing/client';
import { TEST_ENV } from '#testing/test-api';
import { emptyDatabase } from '#testing/test-database';

const readReleased = (name: string) =>
  readFileSync(new URL(`../testing/released/${name}`, import.meta.url), 'utf8');
const released = JSON.parse(readReleased('0011.json'));

const dataDir = mkdtempSync(join(tmpdir(), 'florin-upgrade-'));
const database = await emptyDatabase();

async function fillAsReleased() {
  const { db, close } = await connect({ url: database.env.DATABASE_URL, dataDir });
  await migrate(db, '0011-bank-safeguards');
  // The dump brings its own copies of the rows that migrations add.
  await sql`truncate market_catalogue, lending_pool`.execute(db);
  await sql.raw(readReleased('0011.sql')).execute(db);
  // Whenever the test runs, the sandbox carries on from the moment that it was stopped.
  await sql`update instance set clock_offset_ms = ${Date.parse(released.recordedAt) - Date.now()}`.execute(
    db,
  );
  await sql`update sessions set started_at = now(), expires_at = now() + interval '1 day'`.execute(
    db,
  );
  await close();
}

await fillAsReleased();
const { context, address, stop } = await start(
  { ...TEST_ENV, ...database.env, DATA_DIR: dataDir, SECRET_KEY: released.secretKey },
  { jobs: false },
);
const api = sandboxAt(address);
const [ada, ben, rita] = ['ada', 'ben', 'rita'].map(name =>
  signedIn(address, released.people[name]),
);
const readStatus = async (id: string) => (await succeed(ada.get(`/transfers/${id}`))).status;

afterAll(async () => {
  const { problems } = await audit(context);
  await stop().then(database.drop);
  rmSync(dataDir, { recursive: true });
  expect(problems).toEqual([]);
});

it('keeps sessions, balances and history, and the books in order', async () => {
  expect({
    ada: { GBP: await ada.balance(), ETH: await ada.balance('ETH') },
    ben: { GBP: await ben.balance() },
  }).toEqual(released.balances);
  expect((await succeed(ada.get('/transactions'))).items).toMatchObject(released.history);
  expect(await succeed(rita.get('/admin/audit'))).toEqual({ ok: true, problems: [] });
});

it('serves the notifications that were stored', async () => {
  const types = (await ada.notifications()).map(({ type }: { type: string }) => type);
  expect(types).toEqual(
    expect.arrayContaining(['payment_completed', 'payment_returned', 'payment_in_review']),
  );
});

it('answers a used key as before, and keeps an abandoned one dead', async () => {
  const payWith = (key: string) =>
    ada.pay(ben, '12.34', { reference: 'Lunch' }, { 'idempotency-key': key });
  expect(await succeed(payWith('paid'))).toMatchObject(released.paid);
  expect((await payWith('called-off')).body.code).toBe('operation_abandoned');
  expect(await ben.balance()).toBe(released.balances.ben.GBP);
});

it('books no line of a statement twice', async () => {
  const report = await succeed(rita.post('/admin/bank-statements', released.statement));
  expect(report).toMatchObject({ alreadyBooked: 3, credited: 0, unmatched: 0 });
  expect(await ada.balance()).toBe(released.balances.ada.GBP);
});

it('holds the credit that matched nobody in suspense', async () => {
  const { items } = await succeed(rita.get('/admin/reconciliation'));
  expect(items.find(({ currency }) => currency === 'GBP').suspense).toBe('7.00');
});

it('still opens a receipt link', async () => {
  expect(await succeed(api.anonymous.get(released.link, { accept: 'text/html' }))).toContain(
    '12.34',
  );
  const { url } = await succeed(ada.post(`/transactions/${released.paid.transactionId}/link`));
  expect(url).toBe(address + released.link);
});

it('keeps saved offers and the sanctions list', async () => {
  expect(JSON.stringify(await succeed(ada.get('/market-offers/saved')))).toContain(
    released.offerId,
  );
  expect(await screenName(context, 'Edith Morvane')).toMatchObject({ uniqueId: 'F1' });
});

it('takes the same password, PIN and device key', async () => {
  const { email, password, pin } = ben;
  await succeed(api.anonymous.post('/auth/signin', { email, password }));
  await succeed(ben.pay(ada, '1'));
  await succeed(ben.pay(ada, '1', {}, { confirmation: `pin ${pin}` }));
});

it('finishes the flagged payment and the one at the bank', async () => {
  const { flaggedId, atBankId, returnedId } = released;
  const readAll = () => Promise.all([flaggedId, atBankId, returnedId].map(readStatus));
  expect(await readAll()).toEqual(['flagged', 'pending', 'failed']);
  await succeed(rita.post(`/admin/${flaggedId}/approve`, { note: 'Known payee' }));
  await api.advance(3 * 3600);
  expect(await readAll()).toEqual(['completed', 'completed', 'failed']);
});
