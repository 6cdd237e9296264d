import { ok } from 'neverthrow';
import { refuse, type Outcome } from '#lib/refusal';

/**
 * Refuses a case that concerns the reviewer, because a customer is never told why they were
 * checked, and nobody judges their own case.
 */
export const requireImpartial = (
  reviewerId: string,
  { customerId, payeeId }: { customerId?: string | null; payeeId?: string | null },
): Outcome =>
  reviewerId === customerId || reviewerId === payeeId
    ? refuse('forbidden', 'This case concerns you, so another reviewer must take it.')
    : ok();
