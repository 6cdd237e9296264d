import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Instant, Page, PageQuery, nullable, oneOf } from './shapes';

const Sequence = Type.String({ pattern: '^\\d{1,18}$' });

/** What a notification is about, and so which screen it opens. */
export const SubjectKind = oneOf([
  'transfer',
  'transaction',
  'kyc',
  'offer',
  'loan',
  'card',
  'bank_account',
]);
export type SubjectKind = Static<typeof SubjectKind>;

export const Notification = Type.Object({
  id: Type.String(),
  type: Type.String({ description: 'Such as payment_received or loan_warning' }),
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
