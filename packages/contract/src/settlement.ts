import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import {
  Amount,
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
import { ToFields } from './transfers';

export const BankExceptionKind = oneOf([
  'unmatched_credit',
  'unmatched_debit',
  'listed_payer',
  'reversed_credit',
  'unsettled',
  'unsettled_payout',
  'late_rejection',
  'unbalanced_statement',
  'statement_gap',
]);
export type BankExceptionKind = Static<typeof BankExceptionKind>;

export const BANK_ACTIONS = [
  'credit_customer',
  'fund_conversions',
  'dismiss',
  'write_off',
  'freeze',
  'reopen',
  'return_to_payer',
  'confirm_paid',
  'refund',
  'cancel_payout',
] as const;
export const BankAction = oneOf(BANK_ACTIONS);
export type BankAction = Static<typeof BankAction>;

export const BankException = Type.Object({
  id: Id,
  kind: BankExceptionKind,
  why: Type.String(),
  amount: Amount,
  currency: FiatCode,
  counterparty: Type.String(),
  counterpartyAccount: nullable(ToFields),
  customerHandle: nullable(Type.String({ description: 'Whom it was meant for, or taken from' })),
  reference: Type.String(),
  endToEndId: nullable(Type.String()),
  createdAt: Instant,
  actions: Type.Array(BankAction, { description: '`return_to_payer` has a route of its own' }),
  correctionId: nullable(Type.String({ description: 'Its return, proposed or approved' })),
  resolution: nullable(
    Type.Object({
      action: BankAction,
      note: Type.String(),
      by: nullable(Type.String()),
      at: Instant,
    }),
  ),
});
export type BankException = Static<typeof BankException>;

export const BankResolution = Type.Object({
  action: BankAction,
  note: NonBlankText(2000),
  handle: Type.Optional(Type.String({ maxLength: 200, description: 'For credit_customer' })),
});
export type BankResolution = Static<typeof BankResolution>;

export const StatementReport = Type.Object({
  settled: Type.Integer(),
  credited: Type.Integer(),
  returned: Type.Integer(),
  rejected: Type.Integer(),
  unmatched: Type.Integer(),
  alreadyBooked: Type.Integer(),
  discrepancies: Type.Integer({ description: 'Statements that do not add up or follow on' }),
  skippedAccounts: Type.Array(Type.String(), { description: 'Accounts that are not ours' }),
  unknownRejections: Type.Array(Type.String(), {
    description: 'The first 100 rejected ids that Florin did not send',
  }),
});
export type StatementReport = Static<typeof StatementReport>;

export const settlementApi = {
  importStatement: endpoint({
    method: 'POST',
    path: '/admin/bank-statements',
    access: 'reviewer',
    summary: "Book a camt.053 statement or a pain.002 status report from the operator's bank",
    consumes: 'application/xml',
    response: StatementReport,
  }),
  exceptions: endpoint({
    method: 'GET',
    path: '/admin/bank-exceptions',
    access: 'reviewer',
    summary: 'Bank entries that match nobody and payments that never settled, oldest first',
    query: PageQuery({ status: Type.Optional(oneOf(['open', 'resolved'])) }),
    response: Page(BankException),
  }),
  exception: endpoint({
    method: 'GET',
    path: '/admin/bank-exceptions/:id',
    access: 'reviewer',
    summary: 'A bank exception',
    params: ById,
    response: BankException,
  }),
  customerToCredit: endpoint({
    method: 'GET',
    path: '/admin/bank-exceptions/customer',
    access: 'reviewer',
    summary: 'Whose handle this is, before crediting them',
    query: Type.Object({ handle: Type.String({ maxLength: 200 }) }),
    response: Type.Object({ id: Id, handle: Type.String(), legalName: Type.String() }),
  }),
  resolve: endpoint({
    method: 'POST',
    path: '/admin/bank-exceptions/:id/resolve',
    access: 'reviewer',
    summary: 'Decide what becomes of a bank exception',
    params: ById,
    body: BankResolution,
    response: BankException,
  }),
};
