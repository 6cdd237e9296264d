import { Type, type Static } from '@sinclair/typebox';
import { Transaction } from './activity';
import { endpoint } from './endpoint';
import { Amount, AssetCode, ById, nullable, oneOf } from './shapes';
import { TimelineStep, To } from './transfers';

const Party = Type.Object({
  name: Type.String(),
  detail: nullable(Type.String({ description: 'A handle, bank details or a wallet' })),
});

const Money = Type.Object({ asset: AssetCode, amount: Amount });

export const Receipt = Type.Object({
  ...Transaction.properties,
  failureReason: nullable(Type.String()),
  refundReason: nullable(Type.String({ description: 'Why this money came back, on a refund' })),
  total: { ...Amount, description: 'What the balance moved by: the amount and the fee' },
  from: Party,
  to: Party,
  conversion: nullable(Type.Object({ from: Money, to: Money, rate: Type.String() })),
  timeline: Type.Array(TimelineStep),
  /** The other side of an exchange; a payment and its refund. */
  related: Type.Array(Transaction),
  /** The payment that would repeat a sent one, or return a received one. */
  repeat: nullable(
    Type.Object({
      to: To,
      currency: AssetCode,
      amount: Amount,
      reference: Type.String(),
      recipientCurrency: AssetCode,
      recipientGets: Type.Optional({
        ...Amount,
        description: 'Given if the sender fixed this side',
      }),
    }),
  ),
  /** Whether a link that anyone can check is `live`, `possible`, or `unavailable`. */
  link: oneOf(['live', 'possible', 'unavailable']),
});
export type Receipt = Static<typeof Receipt>;

export const receiptsApi = {
  get: endpoint({
    method: 'GET',
    path: '/transactions/:id',
    summary: "A transaction's receipt",
    params: ById,
    response: Receipt,
  }),
  pdf: endpoint({
    method: 'GET',
    path: '/transactions/:id/pdf',
    work: 'export',
    summary: "A transaction's receipt as a PDF",
    params: ById,
    produces: ['application/pdf'],
  }),
  makeLink: endpoint({
    method: 'POST',
    path: '/transactions/:id/link',
    secretReply: true,
    summary: 'A link on which anyone can check a completed payment: the live one, or a new one',
    params: ById,
    body: Type.Object({
      showsDetails: Type.Optional(
        Type.Boolean({ description: 'Show your full name and the reference. Off on a new link' }),
      ),
    }),
    response: Type.Object({ url: Type.String(), showsDetails: Type.Boolean() }),
  }),
  revokeLink: endpoint({
    method: 'DELETE',
    path: '/transactions/:id/link',
    summary: "Make a payment's link stop working for good",
    params: ById,
  }),
  check: endpoint({
    method: 'GET',
    path: '/r/:token',
    access: 'public',
    summary: 'The page that a receipt link opens',
    params: Type.Object({ token: Type.String() }),
    produces: ['text/html'],
  }),
};
