import type { Db, Row } from '@florin/database';
import { formatMoney } from '@florin/money';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/transaction';
import { postAll } from '#service/ledger/ledger.service';
import { credit, outOf } from '#service/ledger/legs';
import { notify, type News } from '#service/notifications/notifications.service';
import { closeApplications } from './applications.repository';
import { POOL_NAME, cashIn, lockPool, pounds, readPool, shareOf } from './pool';
import { closeStakes, findStakesDue, savePool } from './pool.repository';

const BATCH_SIZE = 1000;

type Payout = Row<'stakes'> & { interestPaid: bigint };

const legsOf = ({ userId, amount, interestPaid }: Payout) => [
  credit(userId, pounds(amount + interestPaid), {
    type: 'investment',
    counterparty: POOL_NAME,
    reference: `Includes ${formatMoney(interestPaid, 'GBP')} interest`,
  }),
  outOf('pool', pounds(amount)),
  outOf('interest', pounds(interestPaid)),
];

const newsOf = ({ id, userId, amount, interestPaid }: Payout): News => ({
  userId,
  type: 'investment_returned',
  title: 'Your money is back',
  body: `${formatMoney(amount, 'GBP')} has returned from the lenders’ pool with ${formatMoney(interestPaid, 'GBP')} interest.`,
  subject: { kind: 'loan', id },
});

async function payBatch(context: Context, tx: Db, today: string) {
  const pool = await lockPool(context, tx);
  const payouts: Payout[] = [];
  for (const stake of await findStakesDue(tx, today, cashIn(pool), BATCH_SIZE)) {
    if (stake.amount > cashIn(pool)) continue;
    pool.staked -= stake.amount;
    payouts.push({ ...stake, interestPaid: shareOf(stake, pool) });
  }
  await postAll(context, tx, payouts.map(legsOf));
  await closeStakes(tx, payouts);
  await closeApplications(
    tx,
    payouts.map(({ id }) => ({ id, status: 'repaid', reason: null })),
  );
  await notify(context, tx, payouts.map(newsOf));
  await savePool(tx, pool);
}

/** Pays back each lender whose term has ended, as soon as the pool can pay them whole. */
export async function payLenders(context: Context) {
  const { db, clock } = context;
  const today = londonDay(clock.now());
  const canPaySomeone = async () =>
    (await findStakesDue(db, today, cashIn(await readPool(context, db)), 1)).length > 0;
  while (await canPaySomeone()) await inTransaction(db, tx => payBatch(context, tx, today));
}
