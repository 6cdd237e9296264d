import { Type, type Static } from '@sinclair/typebox';
import { oneOf } from './shapes';

/** Every refusal code, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_request: 400,
  invalid_amount: 400,
  invalid_recipient: 400,
  invalid_file: 400,
  weak_pin: 400,
  unauthenticated: 401,
  session_locked: 401,
  kyc_required: 403,
  forbidden: 403,
  region_not_supported: 403,
  account_restricted: 403,
  feature_unavailable: 403,
  confirmation_required: 403,
  wrong_pin: 403,
  wrong_password: 403,
  not_found: 404,
  recipient_not_found: 404,
  quote_expired: 409,
  quote_used: 409,
  already_decided: 409,
  operation_abandoned: 409,
  already_exists: 409,
  terms_changed: 409,
  case_changed: 409,
  wrong_state: 409,
  too_large: 413,
  insufficient_funds: 422,
  ltv_too_high: 422,
  self_payment: 422,
  idempotency_key_reused: 422,
  limit_exceeded: 422,
  price_unavailable: 422,
  liquidity_short: 422,
  card_declined: 422,
  not_publishable: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** An RFC 9457 problem document. `detail` is fit to show. */
export const Problem = Type.Object(
  {
    type: Type.String(),
    title: Type.String(),
    status: Type.Integer(),
    code: oneOf(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    detail: Type.String(),
    field: Type.Optional(Type.String()),
    attemptsLeft: Type.Optional(Type.Integer()),
    missing: Type.Optional(Type.String({ description: 'How much more the balance needs' })),
  },
  { additionalProperties: true },
);
export type Problem = Static<typeof Problem>;
