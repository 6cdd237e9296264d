import type { ReviewMessage, SupportCaseKind, SupportCaseSummary } from '@florin/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface SupportTables {
  supportCases: {
    id: string;
    userId: string;
    kind: SupportCaseKind;
    status: Generated<SupportCaseSummary['status']>;
    /** The customer's own entry, if the case is about one. */
    transactionId: string | null;
    /** The same for every report about money that went to one payee. */
    payeeKey: string | null;
    /** The Florin user at the other end of the payment. */
    otherPartyId: string | null;
    createdAt: Date;
    dueAt: Date;
    decidedAt: Date | null;
  };
  caseMessages: {
    /** A flagged payment or a support case. */
    caseId: string;
    id: GeneratedAlways<number>;
    author: ReviewMessage['from'];
    text: string;
    createdAt: Date;
  };
}
