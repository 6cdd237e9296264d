import type { Db } from '@florin/database';
import { CRYPTO_ASSETS, type Priced } from '@florin/money';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/transaction';
import { postAll } from '#service/ledger/ledger.service';
import { notify } from '#service/notifications/notifications.service';
import { readPrices } from '#service/prices/prices.service';
import { closeApplications } from './applications.repository';
import { momentOf, stepFor } from './loan-steps';
import { findLoanIdsToCheck, findLoans, updateLoans } from './loans.repository';
import { collect, lockPool } from './pool';
import { savePool } from './pool.repository';

const BATCH_SIZE = 250;

async function freshPrices(context: Context, db: Db): Promise<Priced[]> {
  const board = await readPrices(context, db);
  return CRYPTO_ASSETS.flatMap(asset => board.fresh(asset).unwrapOr([]));
}

async function stepsFor(context: Context, db: Db, ids: string[]) {
  const prices = new Map((await freshPrices(context, db)).map(price => [price.asset, price]));
  const moment = momentOf(context.clock.now());
  const loans = await findLoans(db, ids);
  return loans.flatMap(loan => stepFor(loan, prices.get(loan.asset), moment) ?? []);
}

async function takeSteps(context: Context, tx: Db, ids: string[]) {
  const pool = await lockPool(context, tx);
  const steps = await stepsFor(context, tx, ids);
  const sales = steps.flatMap(({ sale }) => sale ?? []);
  await postAll(
    context,
    tx,
    sales.map(({ legs }) => legs),
  );
  await updateLoans(
    tx,
    steps.map(({ loan }) => loan),
  );
  await closeApplications(
    tx,
    sales.map(({ repayment, reason }) => ({ id: repayment.loan.id, status: 'liquidated', reason })),
  );
  await notify(
    context,
    tx,
    steps.flatMap(({ news }) => news),
  );
  await savePool(tx, sales.map(({ repayment }) => repayment).reduce(collect, pool));
}

/** Warns, gives notice and liquidates, a batch of loans to each transaction. */
export async function checkLoans(context: Context) {
  const { db, clock } = context;
  const { noticeIfDueBy } = momentOf(clock.now());
  const near = await findLoanIdsToCheck(db, await freshPrices(context, db), noticeIfDueBy);
  for (let start = 0; start < near.length; start += BATCH_SIZE) {
    const ids = near.slice(start, start + BATCH_SIZE);
    // Most checks find nothing to do, and should not hold up borrowers to learn it.
    const isDue = (await stepsFor(context, db, ids)).length > 0;
    if (isDue) await inTransaction(db, tx => takeSteps(context, tx, ids));
  }
}
