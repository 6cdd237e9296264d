import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { CheckPurpose, KycDetails } from './kyc';
import { LogEntry, LogQuery } from './review-log';
import { QueueCounts } from './review-waiting';
import {
  Amount,
  AssetCode,
  ById,
  Id,
  Instant,
  Page,
  PageQuery,
  NonBlankText,
  nullable,
  oneOf,
} from './shapes';
import { ReviewMessage, To } from './transfers';
import { TransactionStatus } from './wallets';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_QUEUE_SEARCH_LENGTH = 140;

const Due = { dueAt: Instant, overdue: Type.Boolean() };
const Customer = { userId: Id, handle: Type.String(), legalName: Type.String() };

export const QueuedCheck = Type.Object({
  id: Id,
  ...Customer,
  ...Due,
  purpose: CheckPurpose,
  country: Type.String(),
  submittedAt: Instant,
  screened: Type.Boolean({ description: 'Whether the name matched the sanctions list' }),
});
export type QueuedCheck = Static<typeof QueuedCheck>;

const Payment = {
  id: Id,
  payeeName: Type.String(),
  amount: Amount,
  currency: AssetCode,
  gbpValue: Amount,
  createdAt: Instant,
};

const FlagRule = oneOf([
  'daily_total',
  'no_price',
  'sanctions',
  'sender_match',
  'sender_restricted',
  'fraud_payee',
]);

export const QueuedTransfer = Type.Object({
  ...Payment,
  ...Customer,
  ...Due,
  rules: Type.Array(FlagRule),
  lastWord: nullable(ReviewMessage.properties.from),
  cancelRequested: Type.Boolean(),
});
export type QueuedTransfer = Static<typeof QueuedTransfer>;

export const QueuedSender = Type.Object({
  ...Customer,
  ...Due,
  payments: Type.Integer(),
  gbpValue: Amount,
});
export type QueuedSender = Static<typeof QueuedSender>;

export type CaseKind = 'kyc' | 'transfer';

export const ScreeningMatch = Type.Object({
  uniqueId: Type.String(),
  listedName: Type.String(),
  regime: Type.String(),
});
export type ScreeningMatch = Static<typeof ScreeningMatch>;

const CaseVersion = Type.String({
  maxLength: 200,
  description: 'Changes with the case. Approving with an older one is refused',
});

const Case = {
  decision: nullable(LogEntry),
  customerSince: Instant,
  accountAgeDays: Type.Integer(),
};

export const CheckCase = Type.Object({
  ...QueuedCheck.properties,
  ...KycDetails.properties,
  ...Case,
  status: oneOf(['pending', 'review', 'passed', 'failed']),
  email: Type.String(),
  age: Type.Integer(),
  version: CaseVersion,
  screeningMatch: nullable(ScreeningMatch),
  earlierFailures: Type.Integer(),
  hasPhotos: Type.Boolean(),
  previous: nullable(
    Type.Object(
      { id: Id, ...KycDetails.properties, hasPhotos: Type.Boolean() },
      { description: 'The passed check to compare this one with' },
    ),
  ),
});
export type CheckCase = Static<typeof CheckCase>;

export const TransferCase = Type.Object({
  ...QueuedTransfer.properties,
  ...Case,
  status: TransactionStatus,
  country: nullable(Type.String()),
  to: To,
  reference: Type.String(),
  fee: Amount,
  recipientGets: Amount,
  recipientCurrency: AssetCode,
  version: CaseVersion,
  screeningMatch: nullable(ScreeningMatch),
  dailyTotal: nullable(
    Type.Object({
      gbpValue: Amount,
      count: Type.Integer(),
      largest: Type.Array(Type.Object(Payment)),
    }),
  ),
  messages: Type.Array(ReviewMessage),
  senderRestricted: Type.Boolean(),
  senderMatch: nullable(ScreeningMatch),
  fraudCaseId: nullable({
    ...Id,
    description: 'A payment to this payee that was rejected as fraud',
  }),
  recentMoney: Type.Object(
    {
      totals: Type.Array(Type.Object({ asset: AssetCode, moneyIn: Amount, moneyOut: Amount })),
      latest: Type.Array(
        Type.Object({
          id: Id,
          asset: AssetCode,
          amount: Amount,
          counterparty: nullable(Type.String()),
          createdAt: Instant,
        }),
      ),
    },
    { description: 'What went in and out of the sender’s wallets in the last 30 days' },
  ),
});
export type TransferCase = Static<typeof TransferCase>;

export const FAILURE_REASONS = ['unconfirmed', 'unclear', 'expired', 'selfie', 'details'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

const Verdict = Type.Object({
  note: Type.Optional(
    Type.String({ maxLength: MAX_NOTE_LENGTH, description: 'For reviewers only' }),
  ),
  reason: Type.Optional({
    ...oneOf(FAILURE_REASONS),
    description: 'What the customer is told when an identity check is rejected',
  }),
  fraud: Type.Optional(
    Type.Boolean({
      description:
        'Flag every later payment to this payee. Unless given, it is true if the note mentions fraud or a scam',
    }),
  ),
  restrict: Type.Optional(Type.Boolean({ description: 'Also restrict the sender or applicant' })),
});
export type Verdict = Static<typeof Verdict>;

const Search = { q: Type.Optional(Type.String({ maxLength: MAX_QUEUE_SEARCH_LENGTH })) };
const QueueQuery = PageQuery(Search);
export type QueueQuery = Static<typeof QueueQuery>;

const TransferQueueQuery = PageQuery({
  ...Search,
  userId: Type.Optional(Id),
  replied: Type.Optional(
    Type.Boolean({ description: 'Only those whose sender wrote last or asks to cancel' }),
  ),
});
export type TransferQueueQuery = Static<typeof TransferQueueQuery>;

const reading = { method: 'GET', access: 'reviewer' } as const;
const acting = { method: 'POST', access: 'reviewer', params: ById, response: LogEntry } as const;

export const reviewApi = {
  queues: endpoint({
    ...reading,
    path: '/admin/queues',
    summary: 'Identity checks and flagged payments, oldest first. A cursor continues its own list',
    query: QueueQuery,
    response: Type.Object({ kyc: Page(QueuedCheck), transfers: Page(QueuedTransfer) }),
  }),
  checks: endpoint({
    ...reading,
    path: '/admin/queues/kyc',
    summary: 'Identity checks that wait for a reviewer',
    query: QueueQuery,
    response: Page(QueuedCheck),
  }),
  transfers: endpoint({
    ...reading,
    path: '/admin/queues/transfers',
    summary: 'Flagged payments, by when they fall due',
    query: TransferQueueQuery,
    response: Page(QueuedTransfer),
  }),
  senders: endpoint({
    ...reading,
    path: '/admin/queues/senders',
    summary: 'Flagged payments, grouped by sender',
    query: QueueQuery,
    response: Page(QueuedSender),
  }),
  counts: endpoint({
    ...reading,
    path: '/admin/queues/counts',
    summary: 'How much of each kind of work is waiting',
    response: QueueCounts,
  }),
  check: endpoint({
    ...reading,
    path: '/admin/kyc/:id',
    summary: 'An identity check, in full',
    params: ById,
    response: CheckCase,
  }),
  photo: endpoint({
    ...reading,
    path: '/admin/kyc/:id/photos/:kind',
    summary: 'An identity photo. Each view is logged',
    params: Type.Object({ id: Id, kind: oneOf(['document', 'selfie']) }),
    produces: ['image/jpeg'],
  }),
  transfer: endpoint({
    ...reading,
    path: '/admin/transfers/:id',
    summary: 'A payment that was flagged, and why',
    params: ById,
    response: TransferCase,
  }),
  approve: endpoint({
    ...acting,
    path: '/admin/:id/approve',
    summary: 'Pass an identity check, or release a flagged payment',
    body: Type.Object({
      note: Verdict.properties.note,
      version: Type.Optional(CaseVersion),
      clearPayee: Type.Optional(
        Type.Boolean({ description: 'Stop flagging payments to this payee as fraud' }),
      ),
    }),
  }),
  reject: endpoint({
    ...acting,
    path: '/admin/:id/reject',
    summary: 'Fail an identity check, or refund a flagged payment',
    body: Verdict,
  }),
  ask: endpoint({
    ...acting,
    path: '/admin/:id/ask',
    summary: 'Put a question to the sender of a flagged payment',
    body: Type.Object({ text: NonBlankText(MAX_NOTE_LENGTH) }),
  }),
  log: endpoint({
    ...reading,
    path: '/admin/log',
    summary: 'Every decision, question, view of a photo and fed price, newest first',
    query: LogQuery,
    response: Page(LogEntry),
  }),
};
