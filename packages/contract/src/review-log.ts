import { Type, type Static } from '@sinclair/typebox';
import { BANK_ACTIONS } from './settlement';
import { Amount, AssetCode, Id, Instant, PageQuery, nullable, oneOf } from './shapes';

export const LogEntry = Type.Object({
  id: Type.String(),
  action: oneOf([
    'approved',
    'rejected',
    'asked',
    'warned',
    'wrote',
    'answered',
    'declined',
    'reimbursed',
    'proposed',
    'signed_off',
    'set_prices',
    'held_price',
    'confirmed_price',
    'discarded_price',
    'issued_recovery_code',
    'viewed_document',
    'viewed_selfie',
    'viewed_customer',
    'restricted',
    'lifted',
    'cleared_match',
    ...BANK_ACTIONS,
  ]),
  caseKind: oneOf([
    'kyc',
    'transfer',
    'report',
    'bank_exception',
    'correction',
    'reconciliation',
    'customer',
    'recovery',
    'price',
  ]),
  caseId: Id,
  reviewerHandle: nullable(Type.String({ description: "Null for the operator's command" })),
  customerHandle: nullable(Type.String({ description: 'A bank exception may have no customer' })),
  money: nullable(
    Type.Object(
      { amount: Amount, currency: AssetCode, counterparty: nullable(Type.String()) },
      { description: 'The money that the case is about, and its payee or payer', default: null },
    ),
  ),
  note: nullable(Type.String()),
  at: Instant,
});
export type LogEntry = Static<typeof LogEntry>;

export const LOG_TOPICS = ['cases', 'prices'] as const;

export const LogQuery = PageQuery({
  caseId: Type.Optional(Id),
  about: Type.Optional(oneOf(LOG_TOPICS)),
});
export type LogQuery = Static<typeof LogQuery>;
