import { formatMoney } from '@florin/money';
import type { Party } from '#service/auth/users.service';
import type { Money } from '#service/ledger/legs';
import type { NewNotification } from '#service/notifications/notifications.service';
import { formatCounterparty } from './payee';
import type { TransferRow } from './transfers.repository';

const SENDER_NOTIFICATIONS = {
  payment_in_review: ['Payment in review', 'is in review. Expect news within 24 hours.'],
  payment_question: ['A question about your payment', 'is waiting for your answer.'],
  payment_approved: ['Payment approved', 'has been approved.'],
  payment_rejected: ['Payment not made', 'could not be made. Your money is back in your wallet.'],
  payment_completed: ['Payment arrived', 'has reached their bank.'],
  payment_failed: ['Payment failed', 'did not go through. Your money is back in your wallet.'],
} as const;

export function buildSenderNotification(
  type: keyof typeof SENDER_NOTIFICATIONS,
  { id, senderId, amount, asset, payeeName }: TransferRow,
): NewNotification {
  const [title, ending] = SENDER_NOTIFICATIONS[type];
  const body = `Your payment of ${formatMoney(amount, asset)} to ${payeeName} ${ending}`;
  return { userId: senderId, type, title, body, subject: { kind: 'transfer', id } };
}

/** Names each amount that came back and its wallet. `transfer` is as it stood before this return. */
export function buildReturnNotification(
  transfer: TransferRow,
  cameBack: bigint,
  credited: Money,
): NewNotification {
  const { id, senderId, asset, receivedAsset, receivedAmount, returnedAmount, payeeName } =
    transfer;
  const show = (amount: bigint) => formatMoney(amount, receivedAsset);
  const missing = receivedAmount - (returnedAmount ?? 0n) - cameBack;
  const part = returnedAmount ? (missing ? 'More' : 'The rest') : missing ? 'Part' : 'All';
  const sentences = [
    `${part} of your payment of ${show(receivedAmount)} to ${payeeName} was sent back by their bank.`,
    `${formatMoney(credited.amount, credited.asset)} is in your ${credited.asset} wallet.`,
    !returnedAmount &&
      `The ${formatMoney(transfer.fee, asset)} fee is back in your ${asset} wallet.`,
    missing > 0n && `${show(missing)} has not come back.`,
  ];
  return {
    userId: senderId,
    type: 'payment_returned',
    title: missing ? 'Payment partly returned' : 'Payment returned',
    body: sentences.filter(Boolean).join(' '),
    subject: { kind: 'transfer', id },
  };
}

export const buildRecipientNotification = (
  { receivedAmount, receivedAsset, reference }: TransferRow,
  sender: Party,
  userId: string,
  entryId: string,
): NewNotification => ({
  userId,
  senderId: sender.id,
  type: 'payment_received',
  title: `You received ${formatMoney(receivedAmount, receivedAsset)}`,
  body: `From ${formatCounterparty(sender)}${reference && `: ${reference}`}`,
  subject: { kind: 'transaction', id: entryId },
});
