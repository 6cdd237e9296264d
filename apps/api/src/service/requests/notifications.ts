import { formatMoney } from '@florin/money';
import { shortName } from '#service/auth/users.service';
import type { NewNotification } from '#service/notifications/notifications.service';
import { formatCounterparty } from '#service/transfers/payee';
import { isLink } from './request-view';
import type { StoredRequest } from './requests.repository';

const TITLES = {
  request_received: (name: string, amount: string) => `${name} asks for ${amount}`,
  request_reminder: (name: string, amount: string) => `Reminder: ${name} asks for ${amount}`,
  request_cancelled: (name: string, amount: string) => `${name} no longer asks for ${amount}`,
  request_settled: (name: string, amount: string) => `${name} marked ${amount} as settled`,
  request_declined: (name: string, amount: string) => `${name} declined to pay ${amount}`,
};

export type RequestEvent = keyof typeof TITLES;

/** Tells the other side what happened. A link has no other side to tell. */
export function buildRequestNotifications(
  type: RequestEvent,
  request: StoredRequest,
): NewNotification[] {
  const { id, payerId, payerHandle, payerLegalName, reference } = request;
  if (isLink(request) || !payerId || !payerHandle || !payerLegalName) return [];
  const payer = { id: payerId, handle: payerHandle, legalName: payerLegalName };
  const asker = {
    id: request.askerId,
    handle: request.askerHandle,
    legalName: request.askerLegalName,
  };
  const [sender, user] = type === 'request_declined' ? [payer, asker] : [asker, payer];
  return [
    {
      userId: user.id,
      senderId: sender.id,
      type,
      title: TITLES[type](shortName(sender.legalName), formatMoney(request.amount, request.asset)),
      body: `From ${formatCounterparty(sender)}${reference && `: ${reference}`}`,
      subject: { kind: 'request', id },
    },
  ];
}
