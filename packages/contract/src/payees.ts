import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, AssetCode, ById, Id, Instant, nullable, oneOf } from './shapes';
import { To, ToFields } from './transfers';

const PayeeBody = Type.Object({ to: ToFields });

export const PayeeCheck = Type.Object({
  to: To,
  /** `florin` is a verified user. The rest say how `to.name` compares with the account's. */
  result: oneOf(['florin', 'match', 'close_match', 'no_match', 'unavailable']),
  name: Type.String({ description: "A Florin user's shortened name, or else the name as given" }),
  accountName: nullable(Type.String({ description: "The bank's own spelling of a close match" })),
  onFlorin: Type.Optional(
    Type.Boolean({ description: "The name is in doubt, and the account is a Florin user's" }),
  ),
});
export type PayeeCheck = Static<typeof PayeeCheck>;

export const Payee = Type.Object({
  savedId: nullable(Id),
  to: To,
  name: Type.String(),
  lastReference: Type.String(),
  lastPaidAt: nullable(Instant),
});
export type Payee = Static<typeof Payee>;

export const payeesApi = {
  resolve: endpoint({
    method: 'POST',
    path: '/recipients/resolve',
    repeatable: true,
    summary: 'Find a handle, bank details or a payment link in some text. Looks nobody up',
    body: Type.Object({ text: Type.String() }),
    response: Type.Object({
      to: ToFields,
      amount: Type.Optional(Amount),
      currency: Type.Optional(AssetCode),
      reference: Type.Optional(Type.String()),
    }),
  }),
  check: endpoint({
    method: 'POST',
    path: '/recipients/check',
    repeatable: true,
    access: 'verified',
    summary: 'Confirm who a payment would reach',
    body: PayeeBody,
    response: PayeeCheck,
  }),
  list: endpoint({
    method: 'GET',
    path: '/payees',
    access: 'verified',
    summary: 'Saved payees by name, then the others paid lately, newest first',
    response: Type.Object({ items: Type.Array(Payee), nextCursor: Type.Null() }),
  }),
  save: endpoint({
    method: 'POST',
    path: '/payees',
    access: 'verified',
    summary: 'Save a payee, or update the name of a saved one',
    body: PayeeBody,
    response: Type.Object({ id: Id }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/payees/:id',
    access: 'verified',
    summary: 'Remove a saved payee',
    params: ById,
  }),
};
