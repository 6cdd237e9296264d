import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import {
  Amount,
  AssetCode,
  ById,
  FiatCode,
  Id,
  Instant,
  NonBlankText,
  Page,
  PageQuery,
  nullable,
  oneOf,
} from './shapes';
import { To, ToFields } from './transfers';

const Customer = Type.Object({ id: Id, handle: Type.String(), legalName: Type.String() });

export const Correction = Type.Object({
  id: Id,
  kind: oneOf([
    'return_to_payer',
    'reverse_credit',
    'pay_out_fees',
    'reimburse',
    'opening_balance',
  ]),
  status: oneOf(['proposed', 'approved', 'rejected']),
  amount: Amount,
  currency: AssetCode,
  customer: nullable(Customer),
  to: nullable(To),
  subjectId: nullable(Type.String({ description: 'The bank exception or the transaction' })),
  caseId: nullable(Id),
  note: Type.String(),
  proposedBy: Type.String({ description: "The reviewer's handle" }),
  proposedAt: Instant,
  decision: nullable(Type.Object({ by: Type.String(), at: Instant, note: Type.String() })),
  payoutStatus: nullable(oneOf(['pending', 'paid', 'refused'])),
});
export type Correction = Static<typeof Correction>;

const note = NonBlankText(2000);

const ReturnProposal = Type.Object({
  note,
  to: Type.Optional({
    ...ToFields,
    description: "Only if the bank did not give the payer's account",
  }),
});
export type ReturnProposal = Static<typeof ReturnProposal>;

const ReversalProposal = Type.Object({ transactionId: Id, amount: Type.Optional(Amount), note });
export type ReversalProposal = Static<typeof ReversalProposal>;

const FeePayoutProposal = Type.Object({ currency: FiatCode, amount: Amount, to: ToFields, note });
export type FeePayoutProposal = Static<typeof FeePayoutProposal>;

const OpeningBalanceProposal = Type.Object({ currency: FiatCode, note });
export type OpeningBalanceProposal = Static<typeof OpeningBalanceProposal>;

const CorrectionQuery = PageQuery({ status: Type.Optional(oneOf(['waiting', 'decided'])) });
export type CorrectionQuery = Static<typeof CorrectionQuery>;

const acting = { method: 'POST', access: 'reviewer', response: Correction } as const;
const deciding = {
  ...acting,
  params: ById,
  body: Type.Object({ note: Type.Optional(Type.String({ maxLength: 2000 })) }),
} as const;

export const correctionsApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/corrections',
    access: 'reviewer',
    summary: 'Corrections that wait, oldest first, or those decided, newest first',
    query: CorrectionQuery,
    response: Page(Correction),
  }),
  get: endpoint({
    method: 'GET',
    path: '/admin/corrections/:id',
    access: 'reviewer',
    summary: 'A correction',
    params: ById,
    response: Correction,
  }),
  credit: endpoint({
    method: 'GET',
    path: '/admin/corrections/credits/:id',
    access: 'reviewer',
    summary: 'A credit, by its Receipt ID, before reversing it',
    params: ById,
    response: Type.Object({
      customer: Customer,
      payer: Type.String(),
      createdAt: Instant,
      currency: AssetCode,
      left: { ...Amount, description: 'What has not been reversed' },
      balance: { ...Amount, description: "What the customer's wallet holds" },
    }),
  }),
  proposeReturn: endpoint({
    ...acting,
    path: '/admin/bank-exceptions/:id/return',
    summary: 'Propose to send money in suspense back to its payer',
    params: ById,
    body: ReturnProposal,
  }),
  proposeReversal: endpoint({
    ...acting,
    path: '/admin/corrections/reversals',
    summary: 'Propose to take a credit, or part of it, back from a wallet into suspense',
    body: ReversalProposal,
  }),
  proposeFeePayout: endpoint({
    ...acting,
    path: '/admin/corrections/fee-payouts',
    summary: "Propose to pay earned fees to the operator's own bank account",
    body: FeePayoutProposal,
  }),
  proposeOpeningBalance: endpoint({
    ...acting,
    path: '/admin/corrections/opening-balances',
    summary: "Propose to book what the first statement opens with as the operator's own money",
    body: OpeningBalanceProposal,
  }),
  approve: endpoint({
    ...deciding,
    path: '/admin/corrections/:id/approve',
    summary: "Approve another reviewer's correction, which posts it",
  }),
  reject: endpoint({
    ...deciding,
    path: '/admin/corrections/:id/reject',
    summary: 'Reject a correction, or withdraw your own',
  }),
};
