import {
  credit,
  debit,
  exchangeLegs,
  creditHouse,
  debitHouse,
  type Leg,
  type EntryDetails,
  type Money,
} from '#service/ledger/legs';
import type { Party } from '#service/auth/users.service';
import { house, wallet } from '#service/ledger/accounts';
import { formatCounterparty } from './payee';
import { isConverted, type PricedPayment } from './pricing';
import type { TransferRow } from './transfers.repository';

// The legs of every posting that a payment can make. None of this reads or writes the database.

type Payment = Pick<
  TransferRow,
  | 'id'
  | 'senderId'
  | 'payee'
  | 'payeeName'
  | 'reference'
  | 'asset'
  | 'amount'
  | 'fee'
  | 'receivedAsset'
  | 'receivedAmount'
  | 'rate'
>;

const sent = ({ asset, amount }: Payment): Money => ({ asset, amount });
const fee = ({ asset, fee }: Payment): Money => ({ asset, amount: fee });
const total = ({ asset, amount, fee }: Payment): Money => ({ asset, amount: amount + fee });
const received = (payment: Payment): Money => ({
  asset: payment.receivedAsset,
  amount: payment.receivedAmount,
});

const buildDetails = (
  { id, payee, payeeName, reference, fee, rate }: Payment,
  type: EntryDetails['type'],
): EntryDetails => ({
  type,
  transferId: id,
  counterparty: payee.handle ? `${payeeName} (@${payee.handle})` : payeeName,
  reference,
  fee: type === 'p2p_out' ? fee : 0n,
  rate: type === 'p2p_out' ? rate : null,
});

export const debitSender = (payment: Payment) =>
  debit(payment.senderId, sent(payment), buildDetails(payment, 'p2p_out'));

/** A free payment leaves the fees account out, so that it is neither read nor locked. */
const collectFee = (payment: Payment) =>
  payment.fee > 0n ? [creditHouse('fees', fee(payment))] : [];

const convert = (payment: Payment) =>
  isConverted(payment) ? exchangeLegs(sent(payment), received(payment)) : [];

/** Pays a Florin user what they get, and the operator the fee. */
export const payRecipient = (payment: Payment, sender: Party, recipientId: string) => [
  credit(recipientId, received(payment), {
    type: 'p2p_in',
    transferId: payment.id,
    counterparty: formatCounterparty(sender),
    reference: payment.reference,
  }),
  ...convert(payment),
  ...collectFee(payment),
];

/**
 * Sets the amount and fee aside while a payment is pending or flagged. A conversion's proceeds are
 * set aside too, so that the money is there whether the payment settles or is refunded.
 */
export const hold = (payment: Payment): Leg[] => [
  creditHouse('held', total(payment)),
  ...(isConverted(payment)
    ? [debitHouse('liquidity', received(payment)), creditHouse('held', received(payment))]
    : []),
];

/** Every account that making a payment may touch, whether it goes at once or is held. */
export const listAccounts = ({ request, payee, asset, receivedAsset, fee }: PricedPayment) => [
  wallet(request.sender.id, asset),
  house('held', asset),
  ...(payee.user ? [wallet(payee.user.id, receivedAsset)] : []),
  ...(payee.user && fee > 0n ? [house('fees', asset)] : []),
  ...(payee.user && isConverted(request) ? [house('liquidity', asset)] : []),
  ...(isConverted(request)
    ? [house('liquidity', receivedAsset), house('held', receivedAsset)]
    : []),
];

const release = (payment: Payment) => hold(payment).map(leg => ({ ...leg, change: -leg.change }));

/** A held payment to a Florin user is approved. */
export const delivery = (payment: Payment, sender: Party, recipientId: string) => [
  ...release(payment),
  ...payRecipient(payment, sender, recipientId),
];

/** The bank has paid a held payment. */
export const settlement = (payment: Payment) => [
  ...release(payment),
  ...convert(payment),
  ...collectFee(payment),
  creditHouse('clearing', received(payment)),
];

/** A held payment goes back to its sender, with its fee. */
export const refund = (payment: Payment) => [
  ...release(payment),
  credit(payment.senderId, total(payment), buildDetails(payment, 'deposit')),
];

/** The bank has sent money back, in the currency that arrived. The first return refunds the fee. */
export function bankReturn(
  payment: Payment & Pick<TransferRow, 'returnedAmount'>,
  returned: Money,
) {
  const feeBack = { asset: payment.asset, amount: payment.returnedAmount ? 0n : payment.fee };
  const refunds =
    returned.asset === feeBack.asset
      ? [{ ...returned, amount: returned.amount + feeBack.amount }]
      : [returned, feeBack];
  return [
    debitHouse('clearing', returned),
    debitHouse('fees', feeBack),
    ...refunds.map(money => credit(payment.senderId, money, buildDetails(payment, 'deposit'))),
  ];
}
