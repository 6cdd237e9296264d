import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { IN_MEMORY, connect } from '../index';
import { MIGRATIONS } from './index';

const { db, close } = await connect({ dataDir: IN_MEMORY });
afterAll(close);

/** Stores `rows` under the schema as it was before the named migration, then runs the rest. */
async function upgrade(name: string, rows: string) {
  await sql`drop schema public cascade; create schema public`.execute(db);
  for (const [next, statements] of Object.entries(MIGRATIONS)) {
    if (next === name) await sql.raw(rows).execute(db);
    await sql.raw(statements).execute(db);
  }
}

it(
  'keeps what came back of a payment, and the id that its bank has',
  { timeout: 120_000 },
  async () => {
    const [sent, waiting, account] = [1, 2, 3].map(n => `00000000-0000-7000-8000-0000000000${n}f`);
    await upgrade(
      '0012-bank-files',
      `set session_replication_role = replica;
    insert into transfers (id, sender_id, entry_id, rail, payee, payee_key, payee_name, reference, asset, amount,
      fee, received_asset, received_amount, gbp_value, running_gbp, status, failure, created_at)
    select id::uuid, id::uuid, id::uuid, 'faster_payments', '{}', '', '', '', 'GBP', 30000, 150, 'GBP', 30000, 30000,
      30000, status, failure, now()
    from (values ('${sent}', 'failed', 'returned'), ('${waiting}', 'pending', null)) as given (id, status, failure);
    insert into entries (id, posting_id, account_id, asset, change, balance_after, type, fee, transfer_id, created_at)
    values ('${sent}', '${sent}', '${account}', 'GBP', 27650, 27650, 'deposit', 0, '${sent}', now());
    insert into rail_batches values ('${sent}', now(), null), ('${waiting}', now(), now());
    insert into rail_payments (transfer_id, batch_id, payer_name) select id, id, 'Ada' from transfers;
    reset session_replication_role`,
    );
    const payments = db.selectFrom('transfers').innerJoin('railPayments', 'transferId', 'id');
    expect(await payments.select(['returnedAmount', 'endToEndId']).orderBy('id').execute()).toEqual(
      [
        { returnedAmount: 27500n, endToEndId: '0000000000007000800000000000001f' },
        { returnedAmount: null, endToEndId: '0000000000007000800000000000002' },
      ],
    );
  },
);

it('logs the decisions already made on bank exceptions', { timeout: 120_000 }, async () => {
  const [reviewer, decided, open] = [1, 2, 3].map(n => `00000000-0000-7000-8000-00000000000${n}`);
  await upgrade(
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

it('counts an open session as having passed the PIN', { timeout: 120_000 }, async () => {
  const user = '00000000-0000-7000-8000-000000000001';
  await upgrade(
    '0015-known-devices',
    `insert into users (id, email, handle, created_at) values ('${user}', 'a@example.com', 'ada', now());
    insert into credentials values ('${user}', 'password', 'code', 'pin', 3);
    insert into sessions values ('open', '${user}', 'key', false, '2027-01-02Z', '2027-02-01Z'),
      ('shut', '${user}', null, true, '2027-01-02Z', '2027-02-01Z')`,
  );
  expect(await db.selectFrom('sessions').selectAll().orderBy('tokenHash').execute()).toMatchObject([
    { pinPassed: true, wrongPins: 3, deviceKeyHash: 'key', lastUsedAt: new Date('2027-01-02Z') },
    { locked: true },
  ]);
});

it('cleans stored emails whose plain address is free', { timeout: 120_000 }, async () => {
  const emails = [
    'pat@example.org\u200B',
    '<kim@example.org>',
    'kim@example.org;',
    'jo@example.org,',
    'jo@example.org',
  ];
  const rows = emails.map(
    (email, n) => `(gen_random_uuid(), '${email}', 'user${n}', '202${n}-01-01Z')`,
  );
  await upgrade(
    '0016-account',
    `insert into users (id, email, handle, created_at) values ${rows.join()}`,
  );
  const users = await db.selectFrom('users').select('email').orderBy('handle').execute();
  expect(users.map(({ email }) => email)).toEqual([
    'pat@example.org',
    'kim@example.org',
    'kim@example.org;',
    'jo@example.org,',
    'jo@example.org',
  ]);
});

it('has loans that were already warned checked for recovery', { timeout: 120_000 }, async () => {
  const [user, warned, safe] = [1, 2, 3].map(n => `00000000-0000-7000-8000-00000000000${n}`);
  await upgrade(
    '0013-desk',
    `insert into users (id, email, handle, created_at) values ('${user}', 'a@example.com', 'ada', now());
    insert into loan_applications (id, user_id, product, currency, amount, term_months, status, created_at)
    select id, '${user}', 'crypto_backed', 'GBP', 100, 12, 'active', now()
    from unnest('{${warned}, ${safe}}'::uuid[]) as id;
    insert into loans select id, user_id, id, 'ETH', 1, 100, 0, now(), 0, now(), id = '${warned}', null, 5
    from loan_applications`,
  );
  expect(await db.selectFrom('loans').selectAll().orderBy('id').execute()).toMatchObject([
    { warned: true, watchPrice: 5, recoveryPrice: 0 },
    { warned: false, watchPrice: 5, recoveryPrice: null },
  ]);
});

it('posts open and dismissed bank exceptions to suspense', { timeout: 120_000 }, async () => {
  const house = '00000000-0000-0000-0000-000000000000';
  await upgrade(
    '0023-corrections',
    `insert into accounts (id, owner_id, kind, asset, balance, may_go_negative)
    values (gen_random_uuid(), '${house}', 'clearing', 'GBP', -1000, true);
    insert into bank_exceptions (id, kind, why, currency, amount, counterparty, reference, created_at, action, resolved_at)
    select gen_random_uuid(), kind, '', currency, amount, '', '', day::timestamptz, action,
      case when action is not null then now() end
    from (values
      ('unmatched_credit', 'GBP', 700, '2027-01-01Z', null),
      ('unmatched_credit', 'GBP', 200, '2027-01-02Z', 'dismiss'),
      ('unmatched_debit', 'GBP', 30, '2027-01-03Z', 'dismiss'),
      ('unmatched_credit', 'GBP', 1000, '2027-01-04Z', 'credit_customer'),
      ('unsettled', 'GBP', 5000, '2027-01-05Z', null),
      ('unmatched_debit', 'EUR', 45, '2027-01-06Z', null)
    ) as given (kind, currency, amount, day, action)`,
  );
  const { rows } = await sql`
    select kind, accounts.asset, balance, string_agg(balance_after::text, ' ' order by seq) as running
    from accounts join entries on account_id = accounts.id group by 1, 2, 3 order by 1, 2`.execute(
    db,
  );
  expect(rows).toEqual([
    { kind: 'clearing', asset: 'EUR', balance: 45n, running: '45' },
    { kind: 'clearing', asset: 'GBP', balance: -1870n, running: '-1700 -1900 -1870' },
    { kind: 'suspense', asset: 'EUR', balance: -45n, running: '-45' },
    { kind: 'suspense', asset: 'GBP', balance: 870n, running: '700 900 870' },
  ]);
});

it('marks the payees of payments already rejected as fraud', { timeout: 120_000 }, async () => {
  const [fraud, mistake] = [1, 2].map(n => `00000000-0000-7000-8000-00000000000${n}`);
  await upgrade(
    '0021-restrictions',
    `insert into transfers (id, sender_id, entry_id, rail, payee, payee_key, payee_name, reference, asset, amount,
      fee, received_asset, received_amount, gbp_value, running_gbp, status, created_at)
    select id::uuid, id::uuid, id::uuid, 'sepa', '{}', key, '', note, 'GBP', 1, 0, 'GBP', 1, 1, 1, 'rejected', now()
    from (values ('${fraud}', 'mule', 'Suspected Fraud'), ('${mistake}', 'shop', 'Sent twice')) as given (id, key, note);
    insert into review_log (action, case_kind, case_id, note, created_at)
    select 'rejected', 'transfer', id, reference, now() from transfers`,
  );
  expect(await db.selectFrom('fraudPayees').selectAll().execute()).toEqual([
    { payeeKey: 'mule', transferId: fraud },
  ]);
});
