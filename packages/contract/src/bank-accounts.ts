import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { FiatCode, Id, Instant, Page, nullable, oneOf } from './shapes';

export const AccountCurrency = oneOf(['GBP', 'EUR']);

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

export const PayInDetails = Type.Object({
  reference: Type.String({ description: 'A payment that quotes it reaches your wallet' }),
  accounts: Type.Array(
    Type.Object({
      currency: FiatCode,
      name: Type.String(),
      ...Type.Pick(BankAccount, ['sortCode', 'accountNumber', 'iban']).properties,
    }),
  ),
});
export type PayInDetails = Static<typeof PayInDetails>;

export const bankAccountsApi = {
  payInDetails: endpoint({
    method: 'GET',
    path: '/pay-in-details',
    access: 'verified',
    summary: "Your personal reference, and the operator's accounts that take payments with it",
    response: PayInDetails,
  }),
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
