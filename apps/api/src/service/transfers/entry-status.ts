import type { TransactionOutcome } from '@florin/contract';
import { sql } from 'kysely';

/** A column for a query on `entries`. A sender's entry has its payment's outcome. Any other is completed. */
export const ENTRY_OUTCOME = sql<TransactionOutcome>`coalesce(
  (select coalesce(failure, status) from transfers
    where id = entries.transfer_id and entries.type = 'p2p_out'),
  'completed')`;
