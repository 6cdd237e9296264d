import { describeRecipient } from '@florin/banking';
import type { Receipt } from '@florin/contract';
import type { Db } from '@florin/database';
import { abs, toDecimal, type Asset } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { issuerOf } from '#lib/documents/wording';
import { notFound, type Outcome } from '#lib/refusal';
import { inSnapshot } from '#lib/transaction';
import type { Entry } from '#service/activity/activity.repository';
import { toTransaction } from '#service/activity/activity.service';
import type { Caller } from '#service/auth/sessions.service';
import { shortName } from '#service/auth/users.service';
import { timelineOf } from '#service/transfers/transfer-view';
import { linkOf } from './links.service';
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
    const plain = plainReceipt(entry, caller);
    if (!entry.transferId) return ok({ ...plain, ...(await ofPosting(tx, entry, plain)) });
    const payment = await findPayment(tx, entry.transferId);
    if (entry.type === 'p2p_out') return ok({ ...plain, ...(await ofSender(tx, payment)) });
    if (entry.type === 'p2p_in') return ok({ ...plain, ...ofPayee(payment) });
    return ok({ ...plain, ...(await ofRefund(tx, entry, payment)) });
  });

export async function getReceiptPdf(context: Context, caller: Caller, id: string) {
  const { receiptPdf } = await import('./receipt-pdf');
  return (await getReceipt(context, caller, id)).asyncMap(async receipt => {
    const { transferId, link } = receipt;
    const url =
      transferId && link === 'live'
        ? linkOf(context, await findPayment(context.db, transferId))
        : undefined;
    return receiptPdf(receipt, issuerOf(context.config), url);
  });
}

const money = (asset: Asset, minor: bigint) => ({ asset, amount: toDecimal(abs(minor), asset) });

/** What the entry says by itself. */
function plainReceipt(entry: Entry, { legalName, handle }: Caller): Receipt {
  const owner = { name: legalName ?? handle, detail: describeRecipient({ handle }) };
  const other = { name: entry.counterparty ?? 'Florin', detail: null };
  const [from, to] = entry.change < 0n ? [owner, other] : [other, owner];
  return {
    ...toTransaction(entry),
    outcome: 'completed',
    failureReason: null,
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

async function ofPosting(tx: Db, entry: Entry, plain: Receipt): Promise<Partial<Receipt>> {
  const related = (await findSiblings(tx, entry)).map(toTransaction);
  const legs = entry.rate ? await findConversionLegs(tx, entry) : [];
  const taken = legs.find(leg => leg.change > 0n);
  const given = legs.find(leg => leg.change < 0n && leg.asset !== taken?.asset);
  if (!entry.rate || !taken || !given) return { related };
  // The entry's own side is what the customer paid or got, without what the operator made up.
  const sideOf = ({ asset, change }: typeof taken) =>
    money(asset, asset === entry.asset ? entry.change + entry.fee : change);
  const conversion = { from: sideOf(taken), to: sideOf(given), rate: entry.rate };
  const [owner, other] = entry.change < 0n ? [plain.from, plain.to] : [plain.to, plain.from];
  const walletOf = ({ asset }: typeof taken) => ({ ...owner, detail: `${asset} wallet` });
  const ends: Partial<Record<Entry['type'], Partial<Receipt>>> = {
    exchange: { from: walletOf(taken), to: walletOf(given) },
    card_buy: { from: other, to: walletOf(given) },
  };
  return { related, conversion, ...ends[entry.type] };
}

async function ofSender(tx: Db, payment: Payment): Promise<Partial<Receipt>> {
  const { status, asset, amount, receivedAsset, receivedAmount, rate, payee } = payment;
  const refunds = payment.failure ? await findRefunds(tx, payment) : [];
  return {
    outcome: payment.failure ?? status,
    failureReason: payment.failureReason,
    to: { name: payment.payeeName, detail: describeRecipient(payee) },
    conversion: rate
      ? { from: money(asset, amount), to: money(receivedAsset, receivedAmount), rate }
      : null,
    timeline: timelineOf(payment),
    related: refunds.map(toTransaction),
    repeat: repeatOf(payment, payee),
    link: payment.sealedToken ? 'live' : status === 'completed' ? 'possible' : 'unavailable',
  };
}

/** Nothing of what happened before the money arrived, such as a review. */
function ofPayee(payment: Payment): Partial<Receipt> {
  const sender = { handle: payment.senderHandle };
  return {
    from: { name: shortName(payment.senderName), detail: describeRecipient(sender) },
    repeat: repeatOf(payment, sender),
  };
}

async function ofRefund(tx: Db, entry: Entry, payment: Payment): Promise<Partial<Receipt>> {
  const sent = await findOwnEntry(tx, entry.userId, payment.entryId);
  const related = [...(sent ? [sent] : []), ...(await findSiblings(tx, entry))];
  return { related: related.map(toTransaction) };
}

const repeatOf = (payment: Payment, to: Payment['payee']) => ({
  to,
  currency: payment.asset,
  amount: toDecimal(payment.amount, payment.asset),
  reference: payment.reference,
  recipientCurrency: payment.receivedAsset,
});
