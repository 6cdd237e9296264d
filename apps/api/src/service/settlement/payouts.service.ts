import { selectDefaultRail } from '@florin/banking';
import type { Db, Row } from '@florin/database';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { orThrow } from '#lib/refusal';
import type { RailPayment } from '#partners/bank-rail/bank-rail';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { post } from '#service/ledger/ledger.service';
import { creditHouse, debitHouse } from '#service/ledger/legs';
import { markResolved, raiseExceptions } from './exceptions.repository';
import { describePayout } from './payment-views';
import {
  findPayouts,
  insertPayout,
  lockPayout,
  updatePayout,
  type Payout,
} from './payouts.repository';
import { toEndToEndId } from './rail-ids';
import { explainReturn } from './return-reasons';

// A payout is a bank payment that comes from no wallet: a return to a payer, or the operator's fees.

type NewPayout = Pick<Row<'payouts'>, 'id' | 'source' | 'payee' | 'currency' | 'amount'>;

const REFERENCES = { suspense: 'Returned payment', fees: 'Fees earned' };

const toMoney = ({ currency, amount }: NewPayout) => ({ asset: currency, amount });

/** Sets the money aside, and queues the payout for the bank. */
export async function startPayout(context: Context, tx: Db, payout: NewPayout) {
  const money = toMoney(payout);
  const createdAt = context.clock.now();
  orThrow(
    await post(context, tx, [debitHouse(payout.source, money), creditHouse('payouts', money)]),
  );
  await insertPayout(tx, {
    ...payout,
    endToEndId: toEndToEndId(payout.id),
    payerName: context.config.operator.name,
    reference: REFERENCES[payout.source],
    createdAt,
    enquireAt: configuredRail(context)?.enquire ? createdAt : null,
  });
}

/** A batch's payouts, as the bank sees them. */
export const listRailPayouts = async (db: Db, batchId: string): Promise<RailPayment[]> =>
  (await findPayouts(db, batchId)).map(payout => ({
    ...payout,
    rail: selectDefaultRail(payout.payee, payout.currency),
  }));

/** The account that has a payout's money now. */
const locateMoney = ({ status, source }: Payout) =>
  (({ pending: 'payouts', paid: 'clearing', refused: source }) as const)[status];

export const payoutLegs = (payout: Payout) => [
  debitHouse(locateMoney(payout), toMoney(payout)),
  creditHouse('clearing', toMoney(payout)),
];

/** The bank has made a pending or cancelled payout, which the caller has locked. */
export async function settlePayout(context: Context, tx: Db, payout: Payout) {
  await markResolved(tx, [payout.id], 'confirm_paid', context.clock.now());
  orThrow(await post(context, tx, payoutLegs(payout)));
  await updatePayout(tx, payout.id, { status: 'paid' });
}

/** The bank will not make a payout, so the money goes back to where it was taken from. */
export async function cancelPayout(context: Context, tx: Db, payout: Payout, reason: string) {
  const now = context.clock.now();
  await markResolved(tx, [payout.id], 'cancel_payout', now);
  const money = toMoney(payout);
  const legs = [debitHouse(locateMoney(payout), money), creditHouse(payout.source, money)];
  orThrow(await post(context, tx, legs));
  await updatePayout(tx, payout.id, { status: 'refused' });
  if (payout.source !== 'suspense') return;
  const why = `It could not be returned to its payer. ${reason}`;
  await raiseExceptions(tx, [{ ...describePayout(payout, now), kind: 'unmatched_credit', why }]);
}

/** Records the rail's answer about a pending payout: refused if there is a code, and otherwise paid. */
export const endPayout = (context: Context, endToEndId: string, refusalCode?: string) =>
  inTransaction(context.db, async tx => {
    const payout = await lockPayout(tx, endToEndId);
    if (payout?.status !== 'pending') return;
    if (refusalCode === undefined) await settlePayout(context, tx, payout);
    else await cancelPayout(context, tx, payout, explainReturn(refusalCode));
  });
