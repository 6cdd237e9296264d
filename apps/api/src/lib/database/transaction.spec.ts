import { defineColumns } from '@florin/database';
import { sql } from 'kysely';
import { err } from 'neverthrow';
import { beforeEach, expect, it } from 'vitest';
import { useTestApi } from '#testing/test-api';
import { newId } from './ids';
import { inTransaction } from './transaction';

const lines: string[] = [];
const api = useTestApi({ LOG_LEVEL: 'info' }, { write: line => lines.push(JSON.parse(line).msg) });
const db = () => api.context.db;
const add = n => sql`insert into numbers values (${n})`;
const stored = async () =>
  (await db().read(sql`select n from numbers order by n`)).map(row => row.n);

beforeEach(async () => {
  await sql`drop table if exists numbers; create table numbers (n integer primary key)`.execute(
    db(),
  );
});

it('runs reads in the order asked, and the last writes after all else', async () => {
  const seen = await inTransaction(db(), async (tx, writeLast) => {
    writeLast([sql`insert into numbers select max(n) + 1 from numbers`]);
    const [, rows] = await Promise.all([tx.read(add(7)), tx.read(sql`select n from numbers`)]);
    return rows;
  });
  expect(seen).toEqual([{ n: 7 }]);
  expect(await stored()).toEqual([7, 8]);
});

it.each([
  ['the database refuses one', add(1), /duplicate key/],
  ['one cannot be sent', add({ cannotBeJson: 1n }), /BigInt/],
])('keeps none of the writes that go with the commit if %s', async (_, bad, cause) => {
  const attempt = inTransaction(db(), async (tx, writeLast) => {
    await tx.write([add(1)]);
    writeLast([add(2), bad, sql`insert into numbers values (3)`]);
  });
  await expect(attempt).rejects.toThrow(cause);
  expect(await stored()).toEqual([]);

  // The third was first met in a failed transaction, and so was never prepared.
  await db().write([sql`insert into numbers values (3)`]);
  expect(await stored()).toEqual([3]);
});

it('does not report a commit after a failure that the work swallowed', async () => {
  const attempt = inTransaction(db(), tx => tx.write([add(1), add(1)]).catch(() => 'carried on'));
  await expect(attempt).rejects.toThrow('duplicate key');
});

it('undoes only the nested work that refuses or fails', async () => {
  await inTransaction(db(), async tx => {
    await inTransaction(tx, async (_, writeLast) => writeLast([add(1)]));
    await inTransaction(tx, (inner, writeLast) => {
      writeLast([add(2)]);
      return inner.write([add(3)]).then(() => err('refused'));
    });
    const failing = inTransaction(tx, async (_, writeLast) => writeLast([add(4), add(1)]));
    await expect(failing).rejects.toThrow('duplicate key');
    await tx.write([add(5)]);
  });
  expect(await stored()).toEqual([1, 5]);
});

it('logs only what was committed, and only then', async () => {
  lines.length = 0;
  const refuseAfterLogging = async tx => err(tx.logAfterCommit({}, 'undone'));
  await inTransaction(db(), refuseAfterLogging);
  await inTransaction(db(), async tx => {
    tx.logAfterCommit({}, 'kept');
    await inTransaction(tx, refuseAfterLogging);
    expect(lines).toEqual([]);
  });
  expect(lines).toEqual(['kept']);
});

it('refuses to be used once it has ended', async () => {
  const tx = await inTransaction(db(), async tx => tx);
  await expect(tx.read(add(1))).rejects.toThrow('has ended');
  await expect(tx.write([add(1)])).rejects.toThrow('has ended');
  await expect(add(1).execute(tx)).rejects.toThrow('has ended');
  expect(await stored()).toEqual([]);
});

it('keeps nothing from work that runs on after its sibling has failed', async () => {
  let straggler;
  const attempt = inTransaction(db(), tx => {
    straggler = (async () => {
      for (const n of [1, 2, 3]) await tx.write([add(n)]);
    })();
    return Promise.all([
      straggler,
      tx.read(sql`select 1`).then(() => Promise.reject(new Error('No'))),
    ]);
  });
  await expect(attempt).rejects.toThrow('No');
  await expect(straggler).rejects.toThrow('has ended');
  expect(await stored()).toEqual([]);
});

it('refuses a Kysely transaction inside it, whose commit would end it', async () => {
  await expect(inTransaction(db(), async tx => tx.transaction())).rejects.toThrow('atomically');
});

it('fails only the read whose value cannot be parsed', async () => {
  await expect(db().read(sql`select 0.5 as amount`)).rejects.toThrow('BigInt');
  expect(await db().read(sql`select 5::numeric as whole_amount`)).toEqual([{ wholeAmount: 5n }]);
});

it('carries any text, amount or gap in a list unchanged', async () => {
  const rows = [
    { id: newId(), note: 'Żółć 😀 "a", \\ {b} NULL', amount: -(10n ** 37n) },
    { id: null, note: '', amount: 0n },
    { id: newId(), note: null, amount: null },
  ];
  const listed = defineColumns({ id: 'uuid', note: 'text', amount: 'numeric' });
  expect(await db().read(sql`select ${listed(rows)}`)).toEqual(rows);
  expect(await db().read(sql`select ${listed([])}`)).toEqual([]);
  for (const id of ['nonsense', newId().slice(2), `${newId()}00`])
    await expect(db().read(sql`select ${listed([{ id }, rows[0]])}`)).rejects.toThrow();
});

it('stops scanning a table that was empty when its statement was planned', async () => {
  await sql`analyze numbers`.execute(db());
  const scans = await inTransaction(db(), async tx => {
    async function lookUp(times) {
      while (times-- > 0) await tx.read(sql`select n from numbers where n = ${1}`);
      const [{ seqScan }] = await tx.read(
        sql`select seq_scan from pg_stat_xact_user_tables where relname = 'numbers'`,
      );
      return seqScan;
    }
    await lookUp(40);
    await sql`insert into numbers select generate_series(1, 20000)`.execute(tx);
    const before = await lookUp(40);
    return (await lookUp(40)) - before;
  });
  expect(scans).toBe(0);
});
