import { setTimeout as sleep } from 'node:timers/promises';
import { IN_MEMORY, connect } from '@florin/database';
import { sum, toDecimal, toMinor } from '@florin/money';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { toEndToEndId } from '#service/settlement/rail-ids';
import { client, succeed, type Customer, type Reply } from '#testing/client';
import { startFragileService } from '#testing/fragile-service';
import { operate } from '#testing/live';

const SEED = Number(process.env.SEED ?? 6);
const CUSTOMERS = 8;
const PAID_IN = '50000';
const BANK_PAYEE = { sortCode: '089999', accountNumber: '66374958', name: 'Example Shop' };
const FAULTS = {
  killProcess: 10,
  crashDatabase: 6,
  loseCommit: 7,
  loseCommitReply: 12,
  loseHandOver: 3,
  loseHttpReply: 12,
};

interface Attempt {
  key: string;
  from: Customer;
  to?: Customer;
  /** What the API last said: the payment, or nothing if its key was abandoned. */
  transfer?: any;
  wasInDoubt: boolean;
}

const unlessLost = (call: Promise<Reply>) =>
  call.then(
    reply => (reply.status < 500 ? reply : undefined),
    () => undefined,
  );

const untilAnswered = (call: () => Promise<Reply>) =>
  succeed(vi.waitUntil(() => unlessLost(call()), { timeout: 60_000, interval: 100 }));

/** With no answer, half of the payers repeat the call, and half abandon it as the app does. */
async function pay(
  from: Customer,
  to: Customer | undefined,
  key: string,
  count: number,
): Promise<Attempt> {
  const amount = toDecimal(BigInt(1 + (count % 99)), 'GBP');
  const send = () =>
    from.pay(to ?? BANK_PAYEE, amount, { reference: key }, { 'idempotency-key': key });
  const reply = await unlessLost(send());
  const attempt = { key, from, to, wasInDoubt: !reply };
  if (reply) return { ...attempt, transfer: await succeed(Promise.resolve(reply)) };
  if (count % 2) return { ...attempt, transfer: await untilAnswered(send) };
  const { result } = await untilAnswered(() => from.post(`/operations/${key}/abandon`));
  return { ...attempt, transfer: result };
}

async function survivesFaults() {
  const service = await startFragileService(3);
  onTestFinished(service.stop);
  await service.allStarted();
  const { reviewer, book, customer } = await operate(service.address, service.settings);
  const customers = await Promise.all(Array.from({ length: CUSTOMERS }, () => customer(PAID_IN)));

  const attempts: Attempt[] = [];
  let paying = true;
  const load = Promise.all(
    [...customers, ...customers].map(async (from, payer) => {
      const others = [...customers.filter(other => other !== from), undefined, undefined];
      for (let count = payer; paying; count += 1) {
        attempts.push(await pay(from, others[count % others.length], `${payer}-${count}`, count));
        await sleep(20);
      }
    }),
  );

  const kinds = Object.entries(FAULTS).flatMap(([kind, times]) => Array(times).fill(kind));
  const [order] = fc.sample(fc.shuffledSubarray(kinds, { minLength: 50 }), {
    seed: SEED,
    numRuns: 1,
  });
  try {
    for (const kind of order as (keyof typeof FAULTS)[]) {
      await Promise.race([load, service.faults[kind]()]);
      const before = attempts.length;
      await Promise.race([
        load,
        vi.waitUntil(() => attempts.length > before + 30, { timeout: 60_000 }),
      ]);
    }
  } finally {
    paying = false;
  }
  await load;

  for (const { address } of await service.allStarted())
    await succeed(client(address).get('/health'));
  const made = attempts.filter(({ transfer }) => transfer);
  const inDoubt = attempts.filter(({ wasInDoubt }) => wasInDoubt);
  expect(inDoubt.length).toBeGreaterThanOrEqual(FAULTS.loseHttpReply);

  const { db, close } = await connect({ url: service.databaseUrl, dataDir: IN_MEMORY });
  onTestFinished(close);
  const stored = await db.selectFrom('transfers').select(['reference', 'id']).execute();
  expect(stored.map(({ reference, id }) => `${reference} ${id}`).sort()).toEqual(
    made.map(({ key, transfer }) => `${key} ${transfer.id}`).sort(),
  );

  const toBank = made.filter(({ to }) => !to).map(({ transfer }) => transfer);
  const reachedBank = () =>
    service.collected.flatMap(xml => [...xml.matchAll(/<EndToEndId>(\w+)/g)].map(([, id]) => id));
  const unfinished = db.selectFrom('railBatches').select('id').where('submitAt', 'is not', null);
  await vi.waitUntil(
    async () => reachedBank().length >= toBank.length && !(await unfinished.executeTakeFirst()),
    { timeout: 90_000, interval: 500 },
  );
  service.collect();
  expect(reachedBank().sort()).toEqual(toBank.map(({ id }) => toEndToEndId(id)).sort());

  const debits = toBank.map(({ id, amount }) => ({
    amount,
    mark: 'DBIT' as const,
    endToEndId: toEndToEndId(id),
  }));
  expect(await book(debits)).toMatchObject({ settled: toBank.length, unmatched: 0 });
  for (const who of customers) {
    const changes = made.map(({ from, to, transfer: { amount, total } }) =>
      from === who ? -toMinor(total, 'GBP') : to === who ? toMinor(amount, 'GBP') : 0n,
    );
    expect(await who.balance()).toBe(toDecimal(toMinor(PAID_IN, 'GBP') + sum(changes), 'GBP'));
  }
  expect(await succeed(reviewer.get('/admin/audit'))).toEqual({ ok: true, problems: [] });
  console.info(
    `${made.length} payments, ${toBank.length} to a bank. ${inDoubt.length} calls got no answer, of which ${attempts.length - made.length} were abandoned. The bank took ${service.collected.length} files.`,
  );
}

it(`loses and doubles nothing through 50 faults (SEED=${SEED})`, survivesFaults, 600_000);
