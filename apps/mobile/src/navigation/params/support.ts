import type { HELP_TOPICS } from '@florin/contract';

export type SupportParams = {
  Help: undefined;
  /** Without a `topic`, the customer chooses what went wrong with the transaction. */
  NewCase: { topic?: (typeof HELP_TOPICS)[number]; transactionId?: string };
  Case: { id: string };
  ReviewReport: { id: string };
};
