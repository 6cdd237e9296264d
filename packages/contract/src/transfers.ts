import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, AssetCode, ById, Id, Instant, NonBlankText, nullable, oneOf } from './shapes';
import { TransactionStatus } from './wallets';

export const UNDO_SECONDS = 15;
export const QUOTE_SECONDS = 30;

const Detail = Type.Optional(Type.String({ maxLength: 200 }));

/**
 * A recipient as a client writes it. Any mix of fields passes this schema, so that the server can
 * refuse a wrong one as `invalid_recipient`, with a message that says what is missing.
 */
export const ToFields = Type.Object(
  {
    handle: Detail,
    sortCode: Detail,
    accountNumber: Detail,
    iban: Detail,
    routingNumber: Detail,
    bsb: Detail,
    bic: Detail,
    name: Detail,
    town: Detail,
  },
  {
    description:
      '{ handle }, { sortCode, accountNumber, name }, { iban, name } with an optional town, or { accountNumber, name, town } with one of routingNumber, bsb and bic',
  },
);
export type ToFields = Static<typeof ToFields>;

type Only<Field extends keyof ToFields> = Record<Field, string> &
  Partial<Record<Exclude<keyof ToFields, Field>, never>>;

/** A recipient that the server has checked: a handle or one kind of bank account, never a mix. */
export type To =
  | Only<'handle'>
  | Only<'sortCode' | 'accountNumber' | 'name'>
  | Only<'iban' | 'name'>
  | Only<'iban' | 'name' | 'town'>
  | Only<'routingNumber' | 'accountNumber' | 'name' | 'town'>
  | Only<'bsb' | 'accountNumber' | 'name' | 'town'>
  | Only<'bic' | 'accountNumber' | 'name' | 'town'>;
export const To = Type.Unsafe<To>(ToFields);

export const Rail = oneOf(['florin', 'faster_payments', 'sepa', 'international']);
export type Rail = Static<typeof Rail>;

const PaymentFields = {
  to: ToFields,
  currency: AssetCode,
  reference: Type.Optional(Type.String({ maxLength: 1000 })),
  recipientCurrency: Type.Optional({
    ...AssetCode,
    description: 'Unless given: the only currency that the account takes, or else `currency`',
  }),
};

export const TransferRequest = Type.Object({
  ...PaymentFields,
  amount: Amount,
  quoteId: Type.Optional(Type.String({ ...Id, description: 'From the preview of a conversion' })),
  requestId: Type.Optional(Type.String({ ...Id, description: 'The request that this pays' })),
  fixedSide: Type.Optional({
    ...oneOf(['sent', 'received']),
    description: 'The side of a conversion that Pay again keeps. `amount` is always what is sent',
  }),
  expected: Type.Optional(
    Type.Object(
      { fee: Amount, recipientGets: Amount },
      { description: 'What the sender was shown. If it no longer holds: terms_changed' },
    ),
  ),
});
export type TransferRequest = Static<typeof TransferRequest>;

export const PreviewRequest = Type.Object({
  ...PaymentFields,
  amount: Type.Optional(Amount),
  /** `sent` unless given. `received` is in `recipientCurrency`; `everything` needs no amount. */
  amountIs: Type.Optional(oneOf(['sent', 'received', 'everything'])),
  later: Type.Optional(
    Type.Boolean({
      description: 'For a standing order: funds are not checked, and no rate is held',
    }),
  ),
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
  returned: nullable(
    Type.String({
      ...Amount,
      description: 'What the bank has sent back so far, valued in recipientCurrency',
      // An answer that an earlier version stored for its idempotency key has no such field.
      default: null,
    }),
  ),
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
    repeatable: true,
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
    body: Type.Object({ text: NonBlankText(2000) }),
  }),
  askToCancel: endpoint({
    ...ofOneTransfer,
    method: 'POST',
    path: '/transfers/:id/cancel-request',
    summary: 'Ask the reviewer to cancel a payment',
  }),
};
