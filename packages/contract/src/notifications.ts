import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Instant, Page, PageQuery, nullable, oneOf } from './shapes';

const Sequence = Type.String({ pattern: '^\\d{1,18}$' });

/** Types are stored with each notification, so none may be renamed or removed. */
export const NotificationType = oneOf([
  'payment_received',
  'payment_in_review',
  'payment_question',
  'payment_approved',
  'payment_rejected',
  'payment_completed',
  'payment_failed',
  'payment_returned',
  'deposit_received',
  'credit_reversed',
  'request_received',
  'request_reminder',
  'request_declined',
  'request_cancelled',
  'request_settled',
  'standing_order_sent',
  'standing_order_warning',
  'standing_order_retrying',
  'standing_order_failed',
  'direct_debit_set_up',
  'direct_debit_collected',
  'direct_debit_failed',
  'card_issued',
  'card_spend',
  'card_declined',
  'card_charge_refunded',
  'application_approved',
  'application_rejected',
  'loan_due',
  'loan_warning',
  'loan_liquidated',
  'investment_returned',
  'case_message',
  'case_decided',
  'offer_changed',
  'offer_closed',
  'offer_reopened',
  'holding_ending',
  'kyc_passed',
  'kyc_failed',
  'details_changed',
  'details_refused',
  'new_device',
  'email_changed',
  'password_changed',
  'password_reset',
  'pin_changed',
  'pin_reset_requested',
  'pin_reset_refused',
  'recovery_code_changed',
  'recovery_code_issued',
]);
export type NotificationType = Static<typeof NotificationType>;

/** What a notification is about, and so which screen it opens. */
export const SubjectKind = oneOf([
  'transfer',
  'transaction',
  'request',
  'kyc',
  'details',
  'recovery',
  'offer',
  'holding',
  'loan',
  'card',
  'bank_account',
  'standing_order',
  'session',
  'case',
]);
export type SubjectKind = Static<typeof SubjectKind>;

export const Notification = Type.Object({
  id: Type.String(),
  type: NotificationType,
  title: Type.String(),
  body: Type.String(),
  subject: nullable(Type.Object({ kind: SubjectKind, id: Type.String() })),
  read: Type.Boolean(),
  createdAt: Instant,
});
export type Notification = Static<typeof Notification>;

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox',
    query: PageQuery({}),
    response: Page(Notification),
  }),
  watch: endpoint({
    method: 'GET',
    path: '/notifications/latest',
    summary: 'The newest notification. With `after`, waits up to 20 seconds for a newer one',
    query: Type.Object({ after: Type.Optional(Sequence) }),
    response: Type.Object({ latest: nullable(Notification) }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the inbox as read up to a notification',
    body: Type.Object({ upTo: Sequence }),
  }),
};
