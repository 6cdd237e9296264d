import { Type, type Static } from '@sinclair/typebox';
import { Correction } from './corrections';
import { endpoint } from './endpoint';
import { MAX_NOTE_LENGTH, MAX_QUEUE_SEARCH_LENGTH } from './review';
import { LogEntry } from './review-log';
import {
  Amount,
  AssetCode,
  ById,
  Id,
  Instant,
  NonBlankText,
  Page,
  PageQuery,
  nullable,
  oneOf,
} from './shapes';
import { ReviewMessage } from './transfers';
import { TRANSACTION_TYPES } from './wallets';

export const PAYMENT_PROBLEMS = ['scam', 'wrong_payee', 'not_arrived', 'not_me'] as const;
export const HELP_TOPICS = ['question', 'complaint'] as const;

const SupportCaseKind = oneOf([...PAYMENT_PROBLEMS, ...HELP_TOPICS]);
export type SupportCaseKind = Static<typeof SupportCaseKind>;

/** How many weekdays the desk has for its final answer. */
export const BUSINESS_DAYS_TO_ANSWER: Record<SupportCaseKind, number> = {
  scam: 5,
  wrong_payee: 5,
  not_arrived: 5,
  not_me: 1,
  question: 5,
  complaint: 15,
};

const SupportCaseSummary = Type.Object({
  id: Id,
  kind: SupportCaseKind,
  status: oneOf(['open', 'answered', 'declined', 'reimbursed']),
  transaction: nullable(
    Type.Object({
      id: Id,
      type: oneOf(TRANSACTION_TYPES),
      amount: { ...Amount, description: 'Negative for money out. It leaves out the fee' },
      currency: AssetCode,
      counterparty: nullable(Type.String()),
      reference: nullable(Type.String()),
      createdAt: Instant,
    }),
  ),
  lastWord: ReviewMessage.properties.from,
  createdAt: Instant,
  dueAt: Instant,
  overdue: Type.Boolean(),
  decidedAt: nullable(Instant),
});
export type SupportCaseSummary = Static<typeof SupportCaseSummary>;

const messages = Type.Array(ReviewMessage);

const SupportCase = Type.Object({ ...SupportCaseSummary.properties, messages });
export type SupportCase = Static<typeof SupportCase>;

const text = NonBlankText(MAX_NOTE_LENGTH);

const NewSupportCase = Type.Object({
  kind: SupportCaseKind,
  text,
  transactionId: Type.Optional(Id),
});
export type NewSupportCase = Static<typeof NewSupportCase>;

const SupportCaseQuery = PageQuery({ transactionId: Type.Optional(Id) });
export type SupportCaseQuery = Static<typeof SupportCaseQuery>;

export const supportApi = {
  open: endpoint({
    method: 'POST',
    path: '/cases',
    summary: 'Report a payment, ask a question or complain',
    body: NewSupportCase,
    response: SupportCase,
  }),
  list: endpoint({
    method: 'GET',
    path: '/cases',
    summary: 'Your reports, questions and complaints',
    query: SupportCaseQuery,
    response: Page(SupportCaseSummary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/cases/:id',
    summary: 'One of your cases and its conversation, open or decided',
    params: ById,
    response: SupportCase,
  }),
  write: endpoint({
    method: 'POST',
    path: '/cases/:id/messages',
    summary: 'Add a message to an open case',
    params: ById,
    body: Type.Object({ text }),
    response: SupportCase,
  }),
};

const QueuedReport = Type.Object({
  ...SupportCaseSummary.properties,
  userId: Id,
  handle: Type.String(),
  legalName: nullable(Type.String({ description: 'Null until the customer is verified' })),
  payeeReports: Type.Integer({ description: 'Reports about the same payee, this one included' }),
});
export type QueuedReport = Static<typeof QueuedReport>;

const ReportCase = Type.Object({
  ...QueuedReport.properties,
  messages,
  version: Type.String({ description: 'Changes with each message' }),
  otherParty: nullable(
    Type.Object(
      { id: Id, handle: Type.String(), legalName: nullable(Type.String()) },
      { description: 'The Florin user at the other end of the payment' },
    ),
  ),
  samePayee: Type.Array(QueuedReport, { description: 'The newest other reports about its payee' }),
  reimbursements: Type.Array(Correction),
});
export type ReportCase = Static<typeof ReportCase>;

const version = Type.Optional(
  Type.String({ maxLength: 200, description: 'Refused if the case has changed since' }),
);

const FinalAnswer = Type.Object({ text, version });
export type FinalAnswer = Static<typeof FinalAnswer>;

const ReimbursementProposal = Type.Object({
  amount: Type.Optional({ ...Amount, description: 'All that is still lost, unless given' }),
  note: text,
  version,
});
export type ReimbursementProposal = Static<typeof ReimbursementProposal>;

const acting = { method: 'POST', access: 'reviewer', params: ById, response: LogEntry } as const;

export const reportsApi = {
  queue: endpoint({
    method: 'GET',
    path: '/admin/queues/reports',
    access: 'reviewer',
    summary: "Customers' open reports, questions and complaints, by when they fall due",
    query: PageQuery({ q: Type.Optional(Type.String({ maxLength: MAX_QUEUE_SEARCH_LENGTH })) }),
    response: Page(QueuedReport),
  }),
  get: endpoint({
    method: 'GET',
    path: '/admin/cases/:id',
    access: 'reviewer',
    summary: "A customer's case, with other reports about the same payee",
    params: ById,
    response: ReportCase,
  }),
  write: endpoint({
    ...acting,
    path: '/admin/cases/:id/messages',
    summary: 'Write to the customer, and leave the case open',
    body: Type.Object({ text }),
  }),
  answer: endpoint({
    ...acting,
    path: '/admin/cases/:id/answer',
    summary: 'Close a case with a final answer',
    body: FinalAnswer,
  }),
  decline: endpoint({
    ...acting,
    path: '/admin/cases/:id/decline',
    summary: 'Decline a case. The customer reads the reason',
    body: FinalAnswer,
  }),
  reimburse: endpoint({
    ...acting,
    path: '/admin/cases/:id/reimburse',
    summary: "Propose to repay the customer. A second reviewer's approval closes the case",
    body: ReimbursementProposal,
    response: Correction,
  }),
};
