import type { TransactionStatus } from '@florin/contract';
import { sql } from 'kysely';

/** A column for a query on `entries`. A sent payment has its transfer's status; all else is final. */
export const ENTRY_STATUS = sql<TransactionStatus>`coalesce(
  (select status from transfers where id = entries.transfer_id and entries.type = 'p2p_out'),
  'completed')`;
