import { Type } from '@sinclair/typebox';
import { DirectDebit } from './recurring-payments';
import { StatementReport } from './settlement';
import { endpoint } from './endpoint';
import { Amount, ById, FiatCode, Id, NonBlankText } from './shapes';
import { ToFields } from './transfers';

export const sandboxBankApi = {
  payIn: endpoint({
    method: 'POST',
    path: '/sandbox/incoming-payments',
    access: 'sandboxKey',
    summary: 'Another bank pays a sort code and account number, or an IBAN',
    body: Type.Object({
      to: Type.Pick(ToFields, ['sortCode', 'accountNumber', 'iban']),
      amount: Amount,
      currency: FiatCode,
      payerName: NonBlankText(140),
      from: Type.Optional(Type.Pick(ToFields, ['sortCode', 'accountNumber', 'iban'])),
      reference: Type.Optional(Type.String({ maxLength: 140 })),
    }),
    response: StatementReport,
  }),
  plantShortfall: endpoint({
    method: 'PUT',
    path: '/sandbox/bank-shortfalls/:currency',
    access: 'sandboxKey',
    summary: 'The bank holds this much less than it should. Zero puts it right',
    params: Type.Object({ currency: FiatCode }),
    body: Type.Object({ amount: Amount }),
  }),
  setUpDirectDebit: endpoint({
    method: 'POST',
    path: '/sandbox/direct-debits',
    access: 'sandboxKey',
    summary: 'A firm sets up a direct debit',
    body: Type.Object({
      bankAccountId: Id,
      originator: NonBlankText(140),
      reference: NonBlankText(35),
    }),
    response: DirectDebit,
  }),
  collectDirectDebit: endpoint({
    method: 'POST',
    path: '/sandbox/direct-debits/:id/collections',
    access: 'sandboxKey',
    summary: 'A firm collects on its direct debit, once for each collectionId',
    params: ById,
    body: Type.Object({ amount: Amount, collectionId: Type.Optional(NonBlankText(35)) }),
    response: DirectDebit,
  }),
};
