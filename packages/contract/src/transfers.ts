import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, AssetCode, ById, Id, Instant, Words, nullable, oneOf } from './shapes';
import { TransactionStatus } from './wallets';

export const UNDO_SECONDS = 15;
export const QUOTE_SECONDS = 30;

const Detail = Type.Optional(Type.String({ maxLength: 200 }));

export const To = Type.Object(
  { handle: Detail, sortCode: Detail, accountNumber: Detail, iban: Detail, name: Detail },
  { description: '{ handle }, { sortCode, accountNumber, name } or { iban, name }' },
);
export type To = Static<typeof To>;

export const Rail = oneOf(['florin', 'faster_payments', 'sepa', 'international']);
export type Rail = Static<typeof Rail>;

const Instruction = {
  to: To,
  currency: AssetCode,
  reference: Type.Optional(Type.String({ maxLength: 1000 })),
  recipientCurrency: Type.Optional(AssetCode),
};

export const TransferRequest = Type.Object({
  ...Instruction,
  amount: Amount,
  quoteId: Type.Optional(Type.String({ ...Id, description: 'From the preview of a conversion' })),
  expected: Type.Optional(
    Type.Object(
      { fee: Amount, recipientGets: Amount },
      { description: 'What the sender was shown. If it no longer holds: terms_changed' },
    ),
  ),
});
export type TransferRequest = Static<typeof TransferRequest>;

export const PreviewRequest = Type.Object({
  ...Instruction,
  amount: Type.Optional(Amount),
  /** `sent` unless given. `received` is in `recipientCurrency`; `everything` needs no amount. */
  amountIs: Type.Optional(oneOf(['sent', 'received', 'everything'])),
});
export type PreviewRequest = Static<typeof PreviewRequest>;

const Figures = {
  rail: Rail,
  currency: AssetCode,
  amount: Amount,
  fee: Amount,
  total: Amount,
  recipientCurrency: AssetCode,
  recipientGets: Amount,
  rate: nullable(Type.String()),
};

export const PaymentWarning = oneOf([
  'first_payment',
  'repeated_payment',
  'unusual_amount',
  'may_be_checked',
]);
export type PaymentWarning = Static<typeof PaymentWarning>;

export const TransferPreview = Type.Object({
  ...Figures,
  quote: nullable(Type.Object({ id: Id, secondsLeft: Type.Integer() })),
  warnings: Type.Array(PaymentWarning),
});
export type TransferPreview = Static<typeof TransferPreview>;

export const TimelineStep = Type.Object({
  step: oneOf([
    'created',
    'in_review',
    'approved',
    'sent_to_bank',
    'completed',
    'undone',
    'failed',
    'returned',
    'rejected',
  ]),
  at: Instant,
});
export type TimelineStep = Static<typeof TimelineStep>;

export const ReviewMessage = Type.Object({
  from: oneOf(['reviewer', 'customer']),
  text: Type.String(),
  at: Instant,
});
export type ReviewMessage = Static<typeof ReviewMessage>;

export const Transfer = Type.Object({
  id: Id,
  status: TransactionStatus,
  ...Figures,
  transactionId: Type.String({ ...Id, description: "The sender's entry, which has the receipt" }),
  to: To,
  payeeName: Type.String(),
  reference: Type.String(),
  createdAt: Instant,
  undoSecondsLeft: Type.Integer(),
  failureReason: nullable(Type.String()),
  review: nullable(
    Type.Object({
      newsBy: Instant,
      cancelRequested: Type.Boolean(),
      messages: Type.Array(ReviewMessage),
    }),
  ),
  timeline: Type.Array(TimelineStep),
});
export type Transfer = Static<typeof Transfer>;

const ofOneTransfer = { access: 'verified', params: ById, response: Transfer } as const;

export const transfersApi = {
  preview: endpoint({
    method: 'POST',
    path: '/transfers/preview',
    access: 'verified',
    summary: 'What a payment would cost and deliver',
    body: PreviewRequest,
    response: TransferPreview,
  }),
  send: endpoint({
    method: 'POST',
    path: '/transfers',
    access: 'verified',
    money: true,
    confirm: true,
    summary: 'Pay a Florin user or a bank account',
    body: TransferRequest,
    response: Transfer,
  }),
  get: endpoint({
    ...ofOneTransfer,
    method: 'GET',
    path: '/transfers/:id',
    summary: 'A payment that you sent, as it stands now',
  }),
  undo: endpoint({
    ...ofOneTransfer,
    method: 'POST',
    path: '/transfers/:id/undo',
    summary: 'Take back a bank payment that has not left yet',
  }),
  answer: endpoint({
    ...ofOneTransfer,
    method: 'POST',
    path: '/transfers/:id/answer',
    summary: 'Write to the reviewer of a payment',
    body: Type.Object({ text: Words(2000) }),
  }),
  askToCancel: endpoint({
    ...ofOneTransfer,
    method: 'POST',
    path: '/transfers/:id/cancel-request',
    summary: 'Ask the reviewer to cancel a payment',
  }),
};
