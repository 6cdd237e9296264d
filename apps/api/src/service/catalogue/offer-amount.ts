import { MAX_OFFER_PENCE } from '@florin/contract';
import { ok } from 'neverthrow';
import { readAmount, refuse, type Outcome } from '#lib/refusal';

/** An amount of pounds that is small enough for offers to be priced with. */
export const readOfferAmount = (text: string, field = 'amount'): Outcome<bigint> =>
  readAmount(text, 'GBP', field).andThen(pence =>
    pence > MAX_OFFER_PENCE
      ? refuse('invalid_amount', 'That amount is too large.', { field })
      : ok(pence),
  );
