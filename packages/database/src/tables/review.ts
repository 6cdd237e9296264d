import type { LogEntry } from '@florin/contract';
import type { GeneratedAlways } from 'kysely';

export interface ReviewTables {
  /** Append-only. */
  reviewLog: {
    id: GeneratedAlways<number>;
    action: LogEntry['action'];
    caseKind: LogEntry['caseKind'];
    caseId: string;
    /** Null for the operator's command. */
    reviewerId: string | null;
    customerId: string | null;
    /** A payment's payee, if they are a Florin user. */
    payeeId: string | null;
    note: string | null;
    createdAt: Date;
  };
}
