import { Type, type Static } from '@sinclair/typebox';
import { Email, Secret, User } from './accounts';
import { endpoint } from './endpoint';
import { Amount, AssetCode, Instant, nullable, oneOf } from './shapes';

export const RETENTION_YEARS = 5;

const OPEN_ITEM_KINDS = [
  'payments',
  'standingOrders',
  'requests',
  'directDebits',
  'loans',
  'investments',
  'applications',
  'cardPurchases',
  'identityChecks',
  'cases',
] as const;
export type OpenItemKind = (typeof OPEN_ITEM_KINDS)[number];

export const ClosureCheck = Type.Object({
  canClose: Type.Boolean(),
  balances: Type.Array(Type.Object({ asset: AssetCode, balance: Amount })),
  open: Type.Array(Type.Object({ kind: oneOf(OPEN_ITEM_KINDS), count: Type.Integer() })),
});
export type ClosureCheck = Static<typeof ClosureCheck>;

export const ownAccountApi = {
  changeEmail: endpoint({
    method: 'PUT',
    path: '/me/email',
    work: 'hash',
    confirm: 'pin',
    summary: 'Change the email that signs in',
    body: Type.Object({ email: Email, password: Secret }),
    response: User,
  }),
  exportData: endpoint({
    method: 'GET',
    path: '/me/data',
    summary: "The customer's details and history, as one JSON file",
    work: 'export',
    produces: ['application/json'],
  }),
  checkClosure: endpoint({
    method: 'GET',
    path: '/me/closure',
    summary: 'What must be emptied or finished before the account can close',
    response: ClosureCheck,
  }),
  close: endpoint({
    method: 'POST',
    path: '/me/closure',
    work: 'hash',
    confirm: 'pin',
    summary: 'Close the account for good, and end every session',
    body: Type.Object({ password: Secret }),
  }),
  recoveries: endpoint({
    method: 'GET',
    path: '/me/recoveries',
    summary: 'The ways back into this account that are under way, which the owner can stop',
    response: Type.Object({
      pinReset: nullable(Type.Object({ submittedAt: Instant })),
      issuedCode: nullable(Type.Object({ issuedAt: Instant, usableAt: Instant })),
    }),
  }),
  stopIssuedCode: endpoint({
    method: 'DELETE',
    path: '/me/issued-recovery-code',
    summary: 'Stop the recovery code that the operator has issued',
  }),
};
