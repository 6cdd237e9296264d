import { formatMoney } from '@florin/money';
import type { Party } from '#service/auth/users.repository';
import type { News } from '#service/notifications/notifications.service';
import { labelOf } from './payee';
import type { TransferRow } from './transfers.repository';

const SENDER_NEWS = {
  payment_in_review: ['Payment in review', 'is in review. Expect news within 24 hours.'],
  payment_question: ['A question about your payment', 'is waiting for your answer.'],
  payment_approved: ['Payment approved', 'has been approved.'],
  payment_rejected: ['Payment not made', 'could not be made. Your money is back in your wallet.'],
  payment_completed: ['Payment arrived', 'has reached their bank.'],
  payment_failed: ['Payment failed', 'did not go through. Your money is back in your wallet.'],
  payment_returned: [
    'Payment returned',
    'was sent back by their bank. It is in your wallet, with the fee.',
  ],
} as const;

export function tellSender(
  type: keyof typeof SENDER_NEWS,
  { id, senderId, amount, asset, payeeName }: TransferRow,
): News {
  const [title, ending] = SENDER_NEWS[type];
  const body = `Your payment of ${formatMoney(amount, asset)} to ${payeeName} ${ending}`;
  return { userId: senderId, type, title, body, subject: { kind: 'transfer', id } };
}

export const tellRecipient = (
  { amount, asset, reference }: TransferRow,
  sender: Party,
  userId: string,
  entryId: string,
): News => ({
  userId,
  type: 'payment_received',
  title: `You received ${formatMoney(amount, asset)}`,
  body: `From ${labelOf(sender)}${reference && `: ${reference}`}`,
  subject: { kind: 'transaction', id: entryId },
});
