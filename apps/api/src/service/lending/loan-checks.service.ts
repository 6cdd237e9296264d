import type { Db } from '@florin/database';
import { CRYPTO_ASSETS, type Priced } from '@florin/money';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { postAll } from '#service/ledger/ledger.service';
import { notify } from '#service/notifications/notifications.service';
import { readPrices } from '#service/prices/prices.service';
import { closeApplications } from './applications.repository';
import { computeCheckDates, planLoanAction } from './loan-actions';
import { findLoanIdsToCheck, findLoans, updateLoans } from './loans.repository';
import { collectRepayment, lockPool } from './pool';
import { savePool } from './pool.repository';

const BATCH_SIZE = 250;

async function readFreshPrices(context: Context, db: Db): Promise<Priced[]> {
  const board = await readPrices(context, db);
  return CRYPTO_ASSETS.flatMap(asset => board.fresh(asset).unwrapOr([]));
}

async function planLoanActions(context: Context, db: Db, ids: string[]) {
  const prices = new Map((await readFreshPrices(context, db)).map(price => [price.asset, price]));
  const dates = computeCheckDates(context.clock.now());
  const loans = await findLoans(db, ids);
  return loans.flatMap(loan => planLoanAction(loan, prices.get(loan.asset), dates) ?? []);
}

async function applyLoanActions(context: Context, tx: Db, ids: string[]) {
  const pool = await lockPool(context, tx);
  const actions = await planLoanActions(context, tx, ids);
  const sales = actions.flatMap(({ sale }) => sale ?? []);
  await postAll(
    context,
    tx,
    sales.map(({ legs }) => legs),
  );
  await updateLoans(
    tx,
    actions.map(({ loan }) => loan),
  );
  await closeApplications(
    tx,
    sales.map(({ repayment, reason }) => ({ id: repayment.loan.id, status: 'liquidated', reason })),
  );
  await notify(
    context,
    tx,
    actions.flatMap(({ notifications }) => notifications),
  );
  await savePool(tx, sales.map(({ repayment }) => repayment).reduce(collectRepayment, pool));
}

/** Sends warnings and due notices, and liquidates. Each batch of loans is one transaction. */
export async function checkLoans(context: Context) {
  const { db, clock } = context;
  const { noticeIfDueBy } = computeCheckDates(clock.now());
  const near = await findLoanIdsToCheck(db, await readFreshPrices(context, db), noticeIfDueBy);
  for (let start = 0; start < near.length; start += BATCH_SIZE) {
    const ids = near.slice(start, start + BATCH_SIZE);
    // Look before locking: most checks find nothing to do, and the pool's lock blocks borrowers.
    const isDue = (await planLoanActions(context, db, ids)).length > 0;
    if (isDue) await inTransaction(db, tx => applyLoanActions(context, tx, ids));
  }
}
