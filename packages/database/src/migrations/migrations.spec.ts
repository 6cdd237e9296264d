import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { IN_MEMORY, connect } from '../index';
import { MIGRATIONS } from './index';

/** Stores `rows` under the schema as it was before the named migration, then runs the rest. */
async function upgrade(name: string, rows: string) {
  const { db, close } = await connect({ dataDir: IN_MEMORY });
  onTestFinished(close);
  for (const [next, statements] of Object.entries(MIGRATIONS)) {
    if (next === name) await sql.raw(rows).execute(db);
    await sql.raw(statements).execute(db);
  }
  return db;
}

it('logs the decisions already made on bank exceptions', { timeout: 120_000 }, async () => {
  const [reviewer, decided, open] = [1, 2, 3].map(n => `00000000-0000-7000-8000-00000000000${n}`);
  const db = await upgrade(
    '0011-bank-safeguards',
    `insert into users (id, email, handle, created_at) values ('${reviewer}', 'r@example.com', 'rev', now());
    insert into bank_exceptions (id, kind, why, currency, amount, counterparty, reference, created_at,
      action, note, resolved_by, resolved_at)
    values ('${decided}', 'unmatched_credit', '', 'GBP', 100, '', '', now(), 'dismiss', 'Ours', '${reviewer}', '2027-01-02Z'),
      ('${open}', 'unmatched_credit', '', 'GBP', 200, '', '', now(), null, null, null, null)`,
  );
  expect(await db.selectFrom('reviewLog').selectAll().execute()).toMatchObject([
    { caseId: decided, reviewerId: reviewer, note: 'Ours', createdAt: new Date('2027-01-02Z') },
  ]);
  expect(await db.selectFrom('bankExceptions').select('amount').execute()).toHaveLength(2);
});
