import { LONGEST_TERM_MONTHS, fundsPool, type LoanEnquiry } from '@florin/contract';
import { ok } from 'neverthrow';
import { invalidField, type Outcome } from '#lib/refusal';

/** The rules that every product shares. */
export function checkTermAndCurrency({
  product,
  termMonths,
  currency = 'GBP',
}: LoanEnquiry): Outcome {
  const longest = LONGEST_TERM_MONTHS[product];
  if (termMonths > longest) {
    return invalidField('termMonths', `The term can be at most ${longest} months.`);
  }
  return currency !== 'GBP' && (product === 'crypto_backed' || fundsPool(product))
    ? invalidField('currency', 'The lenders’ pool takes and lends GBP only.')
    : ok();
}

/** For a field that only some products need. */
export const requireField = (
  field: string,
  value: string | undefined,
  what: string,
): Outcome<string> =>
  value === undefined ? invalidField(field, `Give ${what} (${field}).`) : ok(value);
