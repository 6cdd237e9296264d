import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import {
  Amount,
  ById,
  Day,
  FiatCode,
  Id,
  Instant,
  Page,
  PageQuery,
  Words,
  nullable,
  oneOf,
} from './shapes';
import { To } from './transfers';

const AccountCurrency = oneOf(['GBP', 'EUR']);
const Reference = Type.Optional(Type.String({ maxLength: 1000 }));
const ArrangementStatus = oneOf(['active', 'cancelled']);
const OfAccount = PageQuery({ bankAccountId: Type.Optional(Id) });

export const BankAccount = Type.Object({
  id: Id,
  userId: Id,
  currency: AccountCurrency,
  sortCode: nullable(Type.String()),
  accountNumber: nullable(Type.String()),
  iban: Type.String(),
  status: oneOf(['opening', 'open', 'closed']),
  openedAt: Instant,
});
export type BankAccount = Static<typeof BankAccount>;

export const bankAccountsApi = {
  list: endpoint({
    method: 'GET',
    path: '/bank-accounts',
    summary: 'Your GBP and EUR accounts',
    response: Page(BankAccount),
  }),
  open: endpoint({
    method: 'POST',
    path: '/bank-accounts',
    access: 'verified',
    summary: 'Open an account, or get the one that is already open in that currency',
    body: Type.Object({ currency: AccountCurrency }),
    response: BankAccount,
  }),
};

export const FREQUENCIES = ['weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const StandingOrder = Type.Object({
  id: Id,
  bankAccountId: Id,
  payee: Type.String(),
  to: To,
  amount: Amount,
  fee: Type.String({ ...Amount, description: 'On top of each payment' }),
  currency: AccountCurrency,
  reference: Type.String(),
  frequency: oneOf(FREQUENCIES),
  nextDate: Day,
  status: ArrangementStatus,
  lastProblem: nullable(Type.String({ description: 'Why the latest payment was not made' })),
});
export type StandingOrder = Static<typeof StandingOrder>;

export const NewStandingOrder = Type.Object({
  bankAccountId: Id,
  to: To,
  amount: Amount,
  reference: Reference,
  frequency: oneOf(FREQUENCIES),
  nextDate: Type.Optional(
    Type.String({ ...Day, description: 'The first payment, in London. Today unless given' }),
  ),
});
export type NewStandingOrder = Static<typeof NewStandingOrder>;

export const standingOrdersApi = {
  list: endpoint({
    method: 'GET',
    path: '/standing-orders',
    access: 'verified',
    summary: 'Standing orders',
    query: OfAccount,
    response: Page(StandingOrder),
  }),
  preview: endpoint({
    method: 'POST',
    path: '/standing-orders/preview',
    access: 'verified',
    summary: 'Check a standing order, and what each payment would cost',
    body: NewStandingOrder,
    response: Type.Pick(StandingOrder, ['payee', 'amount', 'fee', 'currency', 'nextDate']),
  }),
  create: endpoint({
    method: 'POST',
    path: '/standing-orders',
    access: 'verified',
    money: true,
    confirm: true,
    summary: 'Pay someone every week or month',
    body: NewStandingOrder,
    response: StandingOrder,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/standing-orders/:id/cancel',
    access: 'verified',
    summary: 'Stop a standing order',
    params: ById,
    response: StandingOrder,
  }),
};

export const DirectDebit = Type.Object({
  id: Id,
  bankAccountId: Id,
  originator: Type.String(),
  reference: Type.String(),
  status: ArrangementStatus,
  currency: AccountCurrency,
  lastCollection: nullable(Type.Object({ amount: Amount, at: Instant })),
});
export type DirectDebit = Static<typeof DirectDebit>;

export const directDebitsApi = {
  list: endpoint({
    method: 'GET',
    path: '/direct-debits',
    access: 'verified',
    feature: 'directDebits',
    summary: 'Direct debits',
    query: OfAccount,
    response: Page(DirectDebit),
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/direct-debits/:id/cancel',
    access: 'verified',
    feature: 'directDebits',
    summary: 'Refuse every further collection',
    params: ById,
    response: DirectDebit,
  }),
};

export const BankExceptionKind = oneOf(['unmatched_credit', 'unmatched_debit', 'unsettled']);
export type BankExceptionKind = Static<typeof BankExceptionKind>;

export const BANK_ACTIONS = [
  'credit_customer',
  'fund_conversions',
  'dismiss',
  'confirm_paid',
  'refund',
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
  reference: Type.String(),
  endToEndId: nullable(Type.String()),
  createdAt: Instant,
  actions: Type.Array(BankAction),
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
  note: Words(2000),
  handle: Type.Optional(Type.String({ maxLength: 200, description: 'For credit_customer' })),
});
export type BankResolution = Static<typeof BankResolution>;

export const StatementReport = Type.Object({
  settled: Type.Integer(),
  credited: Type.Integer(),
  returned: Type.Integer(),
  unmatched: Type.Integer(),
  alreadyBooked: Type.Integer(),
});
export type StatementReport = Static<typeof StatementReport>;

export const settlementApi = {
  importStatement: endpoint({
    method: 'POST',
    path: '/admin/bank-statements',
    access: 'reviewer',
    summary: "Book the entries of a camt.053 statement from the operator's bank",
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

export const SanctionsList = Type.Object({
  designations: Type.Integer(),
  names: Type.Integer(),
  importedAt: nullable(Instant),
});
export type SanctionsList = Static<typeof SanctionsList>;

export const sanctionsApi = {
  get: endpoint({
    method: 'GET',
    path: '/admin/sanctions',
    access: 'reviewer',
    summary: 'The size and age of the sanctions list in use',
    response: SanctionsList,
  }),
  import: endpoint({
    method: 'POST',
    path: '/admin/sanctions/import',
    access: 'reviewer',
    summary: "Replace the sanctions list with a file in the UK Sanctions List's layout",
    consumes: 'text/csv',
    response: SanctionsList,
  }),
};

export const sandboxBankApi = {
  payIn: endpoint({
    method: 'POST',
    path: '/sandbox/incoming-payments',
    access: 'sandboxKey',
    summary: 'Another bank pays a sort code and account number, or an IBAN',
    body: Type.Object({
      to: Type.Pick(To, ['sortCode', 'accountNumber', 'iban']),
      amount: Amount,
      currency: FiatCode,
      payerName: Words(140),
      reference: Type.Optional(Type.String({ maxLength: 140 })),
    }),
    response: StatementReport,
  }),
  setUpDirectDebit: endpoint({
    method: 'POST',
    path: '/sandbox/direct-debits',
    access: 'sandboxKey',
    summary: 'A firm sets up a direct debit',
    body: Type.Object({ bankAccountId: Id, originator: Words(140), reference: Words(35) }),
    response: DirectDebit,
  }),
  collectDirectDebit: endpoint({
    method: 'POST',
    path: '/sandbox/direct-debits/:id/collections',
    access: 'sandboxKey',
    summary: 'A firm collects on its direct debit, once for each collectionId',
    params: ById,
    body: Type.Object({ amount: Amount, collectionId: Type.Optional(Words(35)) }),
    response: DirectDebit,
  }),
};
