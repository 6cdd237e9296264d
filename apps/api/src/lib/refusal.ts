import type { RefusalCode } from '@florin/contract';
import { parseAmount, type Asset } from '@florin/money';
import { err, type Err, type Result } from 'neverthrow';

/**
 * An expected failure, such as insufficient funds. The fields of `extra` are added to the problem
 * document, and a `retryAfter` among them also sets the Retry-After header.
 */
export interface Refusal {
  code: RefusalCode;
  detail: string;
  extra?: Record<string, unknown>;
}

export type Outcome<T = void> = Result<T, Refusal>;

export const refuse = (
  code: RefusalCode,
  detail: string,
  extra?: Refusal['extra'],
): Err<never, Refusal> => err({ code, detail, extra });

export const invalidField = (field: string, detail: string) =>
  refuse('invalid_request', detail, { field });

/** Another user's record gets this answer too, so that nobody can tell which ids exist. */
export const notFound = (thing: string) => refuse('not_found', `We could not find that ${thing}.`);

export const readAmount = (text: string, asset: Asset, field = 'amount'): Outcome<bigint> =>
  parseAmount(text, asset).orElse(({ message }) => refuse('invalid_amount', message, { field }));

/** Carries a refusal out of code that cannot return one, such as a stream or a full queue. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.detail);
  }
}

export function orThrow<T>(outcome: Outcome<T>): T {
  if (outcome.isErr()) throw new RefusalError(outcome.error);
  return outcome.value;
}

export const BUSY: Refusal = {
  code: 'unavailable',
  detail: 'Florin is busy or out of reach just now. Try again in a moment.',
  extra: { retryAfter: 1 },
};
