import { describeRecipient } from '@florin/banking';
import type { Receipt } from '@florin/contract';
import type { Db } from '@florin/database';
import { abs, toDecimal, type Asset } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { describeIssuer } from '#lib/documents/wording';
import { notFound, type Outcome } from '#lib/refusal';
import { inSnapshot } from '#lib/database/transaction';
import { findAwaitingAnswer, toTransaction } from '#service/activity/activity.service';
import type { Entry } from '#service/activity/customer-entries';
import type { Caller } from '#service/auth/sessions.service';
import { shortName } from '#service/auth/users.service';
import { buildTimeline } from '#service/transfers/transfer-view';
import { readLinkUrl } from './links.service';
import {
  findConversionLegs,
  findOwnEntry,
  findPayment,
  findRefunds,
  findSiblings,
  type Payment,
} from './receipts.repository';

export const getReceipt = (
  { db }: Context,
  caller: Caller,
  id: string,
): Promise<Outcome<Receipt>> =>
  inSnapshot(db, async tx => {
    const entry = await findOwnEntry(tx, caller.id, id);
    if (!entry) return notFound('receipt');
    const base = buildBaseReceipt(entry, caller);
    if (!entry.transferId) return ok({ ...base, ...(await describePosting(tx, entry, base)) });
    const payment = await findPayment(tx, entry.transferId);
    if (entry.type === 'p2p_out')
      return ok({ ...base, ...(await describeSentPayment(tx, payment)) });
    if (entry.type === 'p2p_in')
      return ok({
        ...base,
        ...describeReceivedPayment({ ...payment, reference: base.reference ?? '' }),
      });
    return ok({ ...base, ...(await describeRefund(tx, entry, payment)) });
  });

export async function getReceiptPdf(context: Context, caller: Caller, id: string) {
  const { renderReceiptPdf } = await import('./receipt-pdf');
  return (await getReceipt(context, caller, id)).asyncMap(async receipt => {
    const { transferId, link } = receipt;
    const url =
      transferId && link === 'live'
        ? readLinkUrl(context, await findPayment(context.db, transferId))
        : undefined;
    return renderReceiptPdf(receipt, describeIssuer(context.config), url);
  });
}

const money = (asset: Asset, minor: bigint) => ({ asset, amount: toDecimal(abs(minor), asset) });

/** The parts of a receipt that come from the entry alone. */
function buildBaseReceipt(entry: Entry, { legalName, handle }: Caller): Receipt {
  const owner = { name: legalName ?? handle, detail: describeRecipient({ handle }) };
  const other = { name: entry.counterparty ?? 'Florin', detail: null };
  const [from, to] = entry.change < 0n ? [owner, other] : [other, owner];
  return {
    ...toTransaction(entry),
    failureReason: null,
    refundReason: null,
    total: toDecimal(entry.change, entry.asset),
    from,
    to,
    conversion: null,
    timeline: [{ step: 'completed', at: entry.createdAt.toISOString() }],
    related: [],
    repeat: null,
    link: 'unavailable',
  };
}

async function describePosting(tx: Db, entry: Entry, base: Receipt): Promise<Partial<Receipt>> {
  const related = (await findSiblings(tx, entry)).map(toTransaction);
  const legs = entry.rate ? await findConversionLegs(tx, entry) : [];
  const taken = legs.find(leg => leg.change > 0n);
  const given = legs.find(leg => leg.change < 0n && leg.asset !== taken?.asset);
  if (!entry.rate || !taken || !given) return { related };
  // The entry's own side shows what the customer paid or got, without any part the operator
  // covered.
  const describeSide = ({ asset, change }: typeof taken) =>
    money(asset, asset === entry.asset ? entry.change + entry.fee : change);
  const conversion = { from: describeSide(taken), to: describeSide(given), rate: entry.rate };
  const [owner, other] = entry.change < 0n ? [base.from, base.to] : [base.to, base.from];
  const describeWallet = ({ asset }: typeof taken) => ({ ...owner, detail: `${asset} wallet` });
  const ends: Partial<Record<Entry['type'], Partial<Receipt>>> = {
    exchange: { from: describeWallet(taken), to: describeWallet(given) },
    card_buy: { from: other, to: describeWallet(given) },
  };
  return { related, conversion, ...ends[entry.type] };
}

async function describeSentPayment(tx: Db, payment: Payment): Promise<Partial<Receipt>> {
  const { status, asset, amount, receivedAsset, receivedAmount, rate, payee } = payment;
  const refunds = payment.failure ? await findRefunds(tx, payment) : [];
  const answerOwed = status === 'flagged' && (await findAwaitingAnswer(tx, [payment.id])).size > 0;
  return {
    answerOwed,
    failureReason: payment.failureReason,
    to: { name: payment.payeeName, detail: describeRecipient(payee) },
    conversion: rate
      ? { from: money(asset, amount), to: money(receivedAsset, receivedAmount), rate }
      : null,
    timeline: buildTimeline(payment),
    related: refunds.map(toTransaction),
    repeat: buildRepeat(payment, payee),
    link: payment.sealedToken ? 'live' : status === 'completed' ? 'possible' : 'unavailable',
  };
}

/** Leaves out whatever happened before the money arrived, such as a review. */
function describeReceivedPayment(payment: Payment): Partial<Receipt> {
  const sender = { handle: payment.senderHandle };
  return {
    from: { name: shortName(payment.senderName), detail: describeRecipient(sender) },
    // What goes back is what arrived, in the currency that it arrived in.
    repeat: buildRepeat(
      { ...payment, asset: payment.receivedAsset, amount: payment.receivedAmount },
      sender,
    ),
  };
}

const REFUND_CAUSES = {
  undone: 'was undone',
  failed: 'failed',
  rejected: 'was rejected',
  returned: 'was returned',
} as const;

/** A refund never comes from the payee, who may not have had the money at all. */
async function describeRefund(tx: Db, entry: Entry, payment: Payment): Promise<Partial<Receipt>> {
  const sent = await findOwnEntry(tx, entry.userId, payment.entryId);
  const related = [...(sent ? [sent] : []), ...(await findSiblings(tx, entry))];
  const { failure, failureReason, payeeName } = payment;
  const cause = failure && `Your payment to ${payeeName} ${REFUND_CAUSES[failure]}.`;
  return {
    from: { name: 'Florin', detail: null },
    refundReason: failure === 'undone' ? cause : [cause, failureReason].filter(Boolean).join(' '),
    related: related.map(toTransaction),
  };
}

const buildRepeat = (payment: Payment, to: Payment['payee']) => ({
  to,
  currency: payment.asset,
  amount: toDecimal(payment.amount, payment.asset),
  reference: payment.reference,
  recipientCurrency: payment.receivedAsset,
  ...(payment.fixedSide === 'received' &&
    payment.asset !== payment.receivedAsset && {
      recipientGets: toDecimal(payment.receivedAmount, payment.receivedAsset),
    }),
});
