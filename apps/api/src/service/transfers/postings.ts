import {
  credit,
  debit,
  exchangeLegs,
  into,
  outOf,
  type Leg,
  type Line,
  type Money,
} from '#service/ledger/legs';
import type { Party } from '#service/auth/users.repository';
import { labelOf } from './payee';
import { converts } from './terms';
import type { TransferRow } from './transfers.repository';

/** Every way in which a payment moves money. */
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

const lineOf = ({ id, payee, payeeName, reference }: Payment) => ({
  transferId: id,
  counterparty: payee.handle ? `${payeeName} (@${payee.handle})` : payeeName,
  reference,
});

const refundLine = (payment: Payment): Line => ({ ...lineOf(payment), type: 'deposit' });

export const fromSender = (payment: Payment) =>
  debit(payment.senderId, sent(payment), {
    ...lineOf(payment),
    type: 'p2p_out',
    fee: payment.fee,
    rate: payment.rate,
  });

export const toRecipient = (payment: Payment, sender: Party, recipientId: string) =>
  credit(recipientId, sent(payment), {
    ...lineOf(payment),
    type: 'p2p_in',
    counterparty: labelOf(sender),
  });

/** Sets both sides of a conversion aside, so that neither settling nor refunding can fall short. */
export const hold = (payment: Payment): Leg[] => [
  into('held', total(payment)),
  ...(converts(payment)
    ? [outOf('liquidity', received(payment)), into('held', received(payment))]
    : []),
];

const release = (payment: Payment) => hold(payment).map(leg => ({ ...leg, change: -leg.change }));

export const delivery = (payment: Payment, sender: Party, recipientId: string) => [
  ...release(payment),
  toRecipient(payment, sender, recipientId),
];

export const settlement = (payment: Payment) => [
  ...release(payment),
  ...(converts(payment) ? exchangeLegs(sent(payment), received(payment)) : []),
  into('fees', fee(payment)),
  into('clearing', received(payment)),
];

export const refund = (payment: Payment) => [
  ...release(payment),
  credit(payment.senderId, total(payment), refundLine(payment)),
];

/** What the bank sent back, in the currency that it came back in, and our fee. */
export function bankReturn(payment: Payment, cameBack: bigint) {
  const returned = { asset: payment.receivedAsset, amount: cameBack };
  const refunds = converts(payment)
    ? [returned, fee(payment)]
    : [{ ...returned, amount: cameBack + payment.fee }];
  return [
    outOf('clearing', returned),
    outOf('fees', fee(payment)),
    ...refunds.map(money => credit(payment.senderId, money, refundLine(payment))),
  ];
}
