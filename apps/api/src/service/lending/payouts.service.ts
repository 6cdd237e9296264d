import type { Db, Row } from '@florin/database';
import { formatMoney } from '@florin/money';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { postAll } from '#service/ledger/ledger.service';
import { credit, debitHouse } from '#service/ledger/legs';
import { notify, type NewNotification } from '#service/notifications/notifications.service';
import { closeApplications } from './applications.repository';
import {
  POOL_NAME,
  computePoolCash,
  lockPool,
  pounds,
  readPool,
  computeInterestShare,
} from './pool';
import { closeStakes, findStakesDue, savePool } from './pool.repository';

const BATCH_SIZE = 1000;

type Payout = Row<'stakes'> & { interestPaid: bigint };

const buildPayoutLegs = ({ userId, amount, interestPaid }: Payout) => [
  credit(userId, pounds(amount + interestPaid), {
    type: 'investment',
    counterparty: POOL_NAME,
    reference: `Includes ${formatMoney(interestPaid, 'GBP')} interest`,
  }),
  debitHouse('pool', pounds(amount)),
  debitHouse('interest', pounds(interestPaid)),
];

const buildPayoutNotification = ({
  id,
  userId,
  amount,
  interestPaid,
}: Payout): NewNotification => ({
  userId,
  type: 'investment_returned',
  title: 'Your money is back',
  body: `${formatMoney(amount, 'GBP')} has returned from the lenders’ pool with ${formatMoney(interestPaid, 'GBP')} interest.`,
  subject: { kind: 'loan', id },
});

async function payBatch(context: Context, tx: Db, today: string) {
  const pool = await lockPool(context, tx);
  const payouts: Payout[] = [];
  for (const stake of await findStakesDue(tx, today, computePoolCash(pool), BATCH_SIZE)) {
    if (stake.amount > computePoolCash(pool)) continue;
    pool.staked -= stake.amount;
    payouts.push({ ...stake, interestPaid: computeInterestShare(stake, pool) });
  }
  await postAll(context, tx, payouts.map(buildPayoutLegs));
  await closeStakes(tx, payouts);
  await closeApplications(
    tx,
    payouts.map(({ id }) => ({ id, status: 'repaid', reason: null })),
  );
  await notify(context, tx, payouts.map(buildPayoutNotification));
  await savePool(tx, pool);
}

/**
 * Repays each lender whose term has ended, as soon as the pool has the cash to pay them in full.
 */
export async function payLenders(context: Context) {
  const { db, clock } = context;
  const today = londonDay(clock.now());
  const canPaySomeone = async () =>
    (await findStakesDue(db, today, computePoolCash(await readPool(context, db)), 1)).length > 0;
  while (await canPaySomeone()) await inTransaction(db, tx => payBatch(context, tx, today));
}
