import type { CaseKind, LogEntry } from '@florin/contract';
import type { GeneratedAlways } from 'kysely';

export interface ReviewTables {
  /** Append-only. */
  reviewLog: {
    id: GeneratedAlways<number>;
    action: LogEntry['action'];
    caseKind: CaseKind;
    caseId: string;
    reviewerId: string;
    customerId: string;
    /** A payment's payee, if they are a Florin user. */
    payeeId: string | null;
    note: string | null;
    createdAt: Date;
  };
}
