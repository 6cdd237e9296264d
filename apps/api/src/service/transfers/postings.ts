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
import { house, wallet } from '#service/ledger/accounts';
import { labelOf } from './payee';
import { converts, type Terms } from './terms';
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

const lineOf = (
  { id, payee, payeeName, reference, fee, rate }: Payment,
  type: Line['type'],
): Line => ({
  type,
  transferId: id,
  counterparty: payee.handle ? `${payeeName} (@${payee.handle})` : payeeName,
  reference,
  fee: type === 'p2p_out' ? fee : 0n,
  rate: type === 'p2p_out' ? rate : null,
});

export const fromSender = (payment: Payment) =>
  debit(payment.senderId, sent(payment), lineOf(payment, 'p2p_out'));

export const toRecipient = (payment: Payment, sender: Party, recipientId: string) =>
  credit(recipientId, sent(payment), {
    type: 'p2p_in',
    transferId: payment.id,
    counterparty: labelOf(sender),
    reference: payment.reference,
  });

/** Sets both sides of a conversion aside, so that neither settling nor refunding can fall short. */
export const hold = (payment: Payment): Leg[] => [
  into('held', total(payment)),
  ...(converts(payment)
    ? [outOf('liquidity', received(payment)), into('held', received(payment))]
    : []),
];

/** Every account that making a payment may touch, whether it goes at once or is held. */
export const accountsOf = (senderId: string, terms: Terms) => [
  wallet(senderId, terms.asset),
  house('held', terms.asset),
  ...(terms.payee.user ? [wallet(terms.payee.user.id, terms.asset)] : []),
  ...(converts(terms)
    ? [house('liquidity', terms.receivedAsset), house('held', terms.receivedAsset)]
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
  credit(payment.senderId, total(payment), lineOf(payment, 'deposit')),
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
    ...refunds.map(money => credit(payment.senderId, money, lineOf(payment, 'deposit'))),
  ];
}
