import type { Db } from '@florin/database';
import { sum } from '@florin/money';
import { sql } from 'kysely';
import { HOUSE_ID, house } from '#service/ledger/accounts';
import { findProblems } from '#service/ledger/ledger.audit';
import { readBalance } from '#service/ledger/ledger.service';
import { computeInterestShare } from './pool';
import { openStakes, selectPool } from './pool.repository';

const selectBalance = (kind: 'pool' | 'interest') =>
  sql`(select coalesce(sum(balance), 0) from accounts where owner_id = ${HOUSE_ID} and kind = ${kind})`;

const CHECKS = [
  sql`select format('%s is %s but the records give %s', figure, found, expected) as problem
      from lending_pool,
        (select coalesce(sum(principal), 0) as principal, coalesce(sum(interest_paid), 0) as collected from loans) as loans,
        (select coalesce(sum(amount) filter (where interest_paid is null), 0) as open_stakes,
           coalesce(sum(interest_paid), 0) as shared from stakes) as stakes,
        (select coalesce(sum(amount), 0) as undecided from loan_applications
         where status = 'submitted' and product in ('savings', 'investment')) as applications,
        lateral (values
          ('What lenders have in the pool', staked, open_stakes + operator_stake),
          ('What the pool has lent', lent, principal),
          ('The pool''s cash', ${selectBalance('pool')}, open_stakes + operator_stake + undecided - principal),
          ('The interest account', ${selectBalance('interest')}, collected - shared)
        ) as compared (figure, found, expected)
      where found <> expected`,
  sql`select format('User %s has %s of %s locked for loans that pledge %s', owner_id, coalesce(balance, 0), asset, coalesce(pledged, 0)) as problem
      from (select owner_id, asset, balance from accounts where kind = 'collateral') as locked
      full join (
        select user_id as owner_id, asset, sum(collateral) as pledged from loans where principal > 0 group by 1, 2
      ) as pledges using (owner_id, asset)
      where coalesce(balance, 0) <> coalesce(pledged, 0)`,
  sql`select format('Application %s is %s, which its loan or stake does not bear out', id, status) as problem
      from loan_applications left join loans using (id) left join stakes using (id)
      where (status = 'active') <> coalesce(principal > 0, stakes.due_on is not null and stakes.interest_paid is null)`,
];

async function auditShares(tx: Db) {
  const pool = await selectPool(tx).executeTakeFirstOrThrow();
  const stakes = await openStakes(tx).select(['amount', 'yieldAtStart']).execute();
  const owed = sum(stakes.map(stake => computeInterestShare(stake, pool)));
  const held = await readBalance(tx, house('interest', 'GBP'));
  return owed > held ? [`Lenders are owed ${owed} in interest but only ${held} is held`] : [];
}

export async function auditLending(tx: Db) {
  const problems = await auditShares(tx);
  for (const check of CHECKS) problems.push(...(await findProblems(tx, check)));
  return problems;
}
